import * as Battery from 'expo-battery';

import type { PowerSource } from '../devices';

/** Battery protection holds a charge at about 80%. Far below that, a charger that does not charge has failed. */
const MIN_HELD_LEVEL_PCT = 50;

function isOnWorkingCharger(state: Battery.BatteryState, levelPct: number | null): boolean {
  if (state === Battery.BatteryState.NOT_CHARGING) return levelPct !== null && levelPct >= MIN_HELD_LEVEL_PCT;
  return state === Battery.BatteryState.CHARGING || state === Battery.BatteryState.FULL;
}

export function createPowerSource(): PowerSource {
  return {
    // Polled, because Android's battery events stop in the background.
    async getBatteryStatus() {
      const [level, state] = await Promise.all([Battery.getBatteryLevelAsync(), Battery.getBatteryStateAsync()]);
      // The level is a single-precision fraction, or -1 if unknown.
      const levelPct = level < 0 ? null : Math.round(level * 100);
      return { levelPct, isCharging: isOnWorkingCharger(state, levelPct) };
    },
    async getPowerSaving() {
      const [isOptimised, isLowPowerMode] = await Promise.all([
        // Always false on iOS.
        Battery.isBatteryOptimizationEnabledAsync(),
        Battery.isLowPowerModeEnabledAsync(),
      ]);
      return { isOptimised, isLowPowerMode };
    },
  };
}
