import { useLayoutEffect } from 'react';

import { isSunDown } from '../lib/sun';
import { useDeviceModel, useSettingsModel, useWatch } from '../store/hooks';
import { useServices } from '../store/ServicesContext';

/**
 * Sets `isNightMode` at sunset and sunrise, and when the position becomes known. Between those times the user's own
 * choice stands.
 */
export function useSunsetNightMode(): void {
  const { settings } = useServices();
  const isEnabled = useSettingsModel((model) => model.settings.isNightModeFromSunset);
  const watchFix = useWatch((watch) => (isEnabled ? watch.fix : null));
  const isNight = useDeviceModel(({ fix, nowMs }) => {
    const position = watchFix ?? fix;
    return isEnabled && position ? isSunDown(nowMs, position) : null;
  });

  useLayoutEffect(() => {
    if (isNight === null || isNight === settings.getSettings().isNightMode) return;
    // The theme changes even if the write fails, and the next launch computes it again.
    settings
      .updateSettings({ isNightMode: isNight })
      .catch((error: unknown) => console.error('saving isNightMode failed', error));
  }, [isNight, settings]);
}
