import { READY_PHONE_STATE } from '../../dev/fakes/phoneState';
import { getReadinessChecks, listCaveats } from '../../src/lib/readiness';

describe('the charger check', () => {
  test.each([
    ['passes on a working charger', { levelPct: 50 }, null],
    ['passes when the level is unknown', { levelPct: null }, null],
    ['fails when the level falls on the charger', { levelPct: 48, isDraining: true }, 'batteryDraining'],
    ['tolerates battery protection', { levelPct: 80, isDraining: true }, null],
    ['fails at a low level on the charger', { levelPct: 9 }, 'batteryLow'],
    ['fails when unplugged', { levelPct: 100, isCharging: false }, 'notCharging'],
  ])('%s', (_name, values, expected) => {
    const battery = { isCharging: true, isDraining: false, ...values };
    const checks = getReadinessChecks({ ...READY_PHONE_STATE, battery }, true);
    expect(checks).toContainEqual({ id: 'charger', problem: expected });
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
