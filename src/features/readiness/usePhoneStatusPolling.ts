import { useEffect } from 'react';

import { useServices } from '../../store/ServicesContext';

const POLL_INTERVAL_MS = 2_000;

/**
 * Keeps the phone's status current while the caller is mounted. The charger, the mute switch and the volume keys change
 * without the app leaving the foreground.
 */
export function usePhoneStatusPolling(): void {
  const { phoneStatus, devices } = useServices();
  useEffect(() => {
    function pollStatus(): void {
      // iOS runs timers all night while the location task runs.
      if (devices.system.isAppActive()) void phoneStatus.refreshStatus();
    }
    pollStatus();
    const interval = setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [phoneStatus, devices]);
}
