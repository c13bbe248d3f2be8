import * as Battery from 'expo-battery';

import { createPowerSource } from '../../src/services/adapters/powerSource';

jest.mock('expo-battery', () => ({
  BatteryState: jest.requireActual('expo-battery').BatteryState,
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
  isBatteryOptimizationEnabledAsync: async () => true,
  isLowPowerModeEnabledAsync: async () => false,
}));

function readStatus(stateName, level) {
  Battery.getBatteryStateAsync.mockResolvedValue(Battery.BatteryState[stateName]);
  Battery.getBatteryLevelAsync.mockResolvedValue(level);
  return createPowerSource().getBatteryStatus();
}

test.each([
  ['CHARGING', 0.1, true],
  ['FULL', 1, true],
  ['NOT_CHARGING', 0.8, true],
  ['NOT_CHARGING', 0.2, false],
  ['UNPLUGGED', 1, false],
  ['UNKNOWN', 0.5, false],
])('maps %s at level %d to isCharging %s', async (stateName, level, isCharging) => {
  expect(await readStatus(stateName, level)).toMatchObject({ isCharging });
});

test('rounds a single-precision level to whole percent', async () => {
  expect(await readStatus('UNPLUGGED', Math.fround(0.2))).toMatchObject({ levelPct: 20 });
});

test('reports an unknown level as null', async () => {
  expect(await readStatus('UNKNOWN', -1)).toMatchObject({ levelPct: null });
});

test('reports battery optimisation and low-power mode separately', async () => {
  expect(await createPowerSource().getPowerSaving()).toEqual({ isOptimised: true, isLowPowerMode: false });
});
