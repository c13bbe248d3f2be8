import { useMemo } from 'react';

import { findAccessGap, getReadinessChecks, type AccessGap, type ReadinessCheck } from '../../lib/readiness';
import { useDeviceModel, useSettings } from '../../store/hooks';

/** Null until the phone has been asked. */
export function useReadinessChecks(): ReadinessCheck[] | null {
  const status = useDeviceModel((model) => model.status);
  const { isVolumeOverridden } = useSettings();
  return useMemo(() => status && getReadinessChecks(status, isVolumeOverridden), [status, isVolumeOverridden]);
}

export function useAccessGap(): AccessGap | null {
  return useDeviceModel(({ status }) => (status?.access ? findAccessGap(status.access) : null));
}
