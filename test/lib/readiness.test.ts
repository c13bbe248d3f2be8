import { READY_PHONE_STATE } from '../../dev/fakes/phoneState';
import { getReadinessChecks, listCaveats, updateBatteryTrend } from '../../src/lib/readiness';

const charging = (levelPct) => ({ levelPct, isCharging: true });
const unplugged = (levelPct) => ({ levelPct, isCharging: false });

function findChargerProblem(readings) {
  const battery = readings.reduce(updateBatteryTrend, null);
  return getReadinessChecks({ ...READY_PHONE_STATE, battery }, true).find(({ id }) => id === 'charger').problem;
}

describe('the charger check', () => {
  test.each([
    ['passes at a steady level', [charging(50), charging(50)], null],
    ['passes when the level is unknown', [charging(null)], null],
    ['tolerates a drop of one point', [charging(50), charging(49)], null],
    ['fails when the level falls on the charger', [charging(50), charging(49), charging(48)], 'batteryDraining'],
    ['passes again once the level rises', [charging(50), charging(45), charging(46)], null],
    ['ignores what was lost while unplugged', [charging(60), unplugged(50), charging(49)], null],
    ['tolerates battery protection', [charging(100), charging(80)], null],
    ['fails at a low level on the charger', [charging(8), charging(9)], 'batteryLow'],
    ['fails when unplugged', [unplugged(100)], 'notCharging'],
  ])('%s', (_name, readings, expected) => {
    expect(findChargerProblem(readings)).toBe(expected);
  });
});

describe('listCaveats', () => {
  test.each([
    ['android', ['doNotDisturb', 'forceStop', 'reboot']],
    ['ios', ['ringer', 'focus', 'swipeAway', 'reboot']],
  ])('lists only the limits of %s', (platform, expected) => {
    expect(listCaveats(platform, READY_PHONE_STATE)).toEqual(expected);
  });

  test.each(['blocked', 'unavailable'])('warns about a carried phone when motion is %s', (motionPermission) => {
    expect(listCaveats('ios', { ...READY_PHONE_STATE, motionPermission })).toContain('noStepCount');
  });
});
