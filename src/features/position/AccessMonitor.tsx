import type { ReactElement } from 'react';

import { usePhoneStatusPolling } from '../readiness/usePhoneStatusPolling';
import { useLivePosition } from './useLivePosition';

/**
 * Polls the location access while there is no current fix, because the quick settings can switch location off without
 * the app leaving the foreground. It renders nothing.
 */
export function AccessMonitor(): ReactElement | null {
  return useLivePosition().currentFix ? null : <StatusPoller />;
}

function StatusPoller(): null {
  usePhoneStatusPolling();
  return null;
}
