import { getDisplayedAlarm } from '../../../src/lib/watch/selectors';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';
import {
  computeRamp,
  createSlip,
  createTrack,
  createTrackWatch,
  createWindShift,
  getYawAngleDeg,
} from '../swing/tracks';

const listSounds = (watch) =>
  watch.records
    .filter(({ type, alarm }) => ['alarmRaised', 'alarmEscalated'].includes(type) && alarm.kind === 'approach')
    .map(({ alarm }) => alarm.sound);

const setThreshold = (watch, approachPct) =>
  watch.sendEvent('changeSettings', { settings: { ...watch.state.settings, approachPct } });

function feedApproaches(watch, distancesM) {
  for (const distanceM of distancesM) {
    watch.feedFixes(1, INSIDE_M);
    watch.feedFixes(3, distanceM);
  }
}

test('chimes at the third consecutive fix beyond 80% of the radius', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, 32.5);
  expect(listSounds(watch)).toEqual(['chime']);
});

test('resets the approach count when a fix is within the threshold', () => {
  const watch = createTestWatch();
  watch.feedFixes(2, 33);
  watch.feedFixes(1, 31.5);
  watch.feedFixes(2, 33);
  expect(listSounds(watch)).toEqual([]);
});

test('uses the configured threshold', () => {
  const watch = createTestWatch({ settings: { approachPct: 50 } });
  watch.feedFixes(3, 21);
  expect(listSounds(watch)).toEqual(['chime']);
});

test('leaves the watch active', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, 33);
  expect(watch.getStatus()).toBe('active');
});

test('does not re-arm above 70% of the radius', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, 33);
  watch.acknowledge();
  watch.feedFixes(3, 28.5);
  watch.feedFixes(40, 39);
  expect(listSounds(watch)).toEqual(['chime']);
});

test('closes the warning below 70% of the radius', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, 33);
  watch.feedFixes(1, 27.5);
  expect(getDisplayedAlarm(watch.state)).toBeNull();
});

test('chimes again only 3 m farther out than at the last chime', () => {
  const watch = createTestWatch();
  feedApproaches(watch, [33, 35, 35.9, 36.1, 37.5]);
  expect(listSounds(watch)).toEqual(['chime', 'none', 'none', 'chime', 'none']);
});

test('starts disarmed when the boat is beyond the threshold', () => {
  const watch = createTestWatch({ startDistanceM: 35 });
  watch.feedFixes(10, 36);
  expect(listSounds(watch)).toEqual([]);
});

test('arms after a disarmed start once the boat has come in', () => {
  const watch = createTestWatch({ startDistanceM: 35 });
  feedApproaches(watch, [35]);
  expect(listSounds(watch)).toEqual(['chime']);
});

test('repeats like an alarm at every approach when the setting is on', () => {
  const watch = createTestWatch({ settings: { isApproachRepeated: true } });
  feedApproaches(watch, [33, 33]);
  expect(listSounds(watch)).toEqual(['repeating', 'repeating']);
});

test('does not bring an acknowledged repeating warning back after 2 minutes', () => {
  const watch = createTestWatch({ settings: { isApproachRepeated: true } });
  watch.feedFixes(3, 33);
  watch.acknowledge();
  watch.feedFixes(40, 33);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('turns a silent warning into a chime when the boat goes on outwards', () => {
  const watch = createTestWatch();
  feedApproaches(watch, [33, 33]);
  watch.feedFixes(3, 37);
  expect(listSounds(watch)).toEqual(['chime', 'none', 'chime']);
});

test('ends when the drag alarm sounds', () => {
  const watch = createTestWatch();
  watch.feedFixes(5, OUTSIDE_M);
  expect(Object.keys(watch.state.alarms)).toEqual(['drag']);
});

test('does not let a spike raise the distance of the next chime', () => {
  const watch = createTestWatch();
  watch.feedFixes(10, INSIDE_M);
  feedApproaches(watch, [48, 36]);
  expect(listSounds(watch)).toEqual(['chime', 'chime']);
});

test('does not show a dismissed banner again during the same approach', () => {
  const watch = createTestWatch();
  feedApproaches(watch, [33, 33]);
  watch.acknowledge();
  watch.feedFixes(10, 33);
  expect(watch.state.alarms.approach).toBeUndefined();
});

describe('after a change of the threshold', () => {
  test('warns at a raised threshold that the boat had not reached', () => {
    const watch = createTestWatch();
    watch.feedFixes(3, 34);
    setThreshold(watch, 90);
    watch.feedFixes(3, 34);
    watch.feedFixes(3, 36.5);
    expect(listSounds(watch)).toEqual(['chime', 'chime']);
  });

  test('chimes at a lowered threshold', () => {
    const watch = createTestWatch();
    feedApproaches(watch, [33, INSIDE_M]);
    setThreshold(watch, 60);
    watch.feedFixes(3, 25);
    expect(listSounds(watch)).toEqual(['chime', 'chime']);
  });
});

describe('with a known reach', () => {
  /** The boat settles from 30 m to 35 m, and so crosses the threshold of 32 m. */
  const getRadiusM = (minute) => 30 + 5 * computeRamp(minute, 1, 3);

  test.each([
    ['in Classic mode', { chainM: 36 }],
    ['from a drop mark', { centreSource: 'drop' }],
  ])('is silent through a wind shift %s', (_name, setup) => {
    const track = createTrack({ getAngleDeg: createWindShift(180, 20, 30), getRadiusM });
    expect(listSounds(createTrackWatch(track, { radiusM: 40, ...setup }).runUntil(60))).toEqual(['none']);
  });

  test('is silent through a spike of 20 s', () => {
    const getAnchor = (minute) => ({ x: minute > 30 && minute < 30.35 ? 30 : 0, y: 0 });
    const track = createTrack({ getAngleDeg: getYawAngleDeg, getRadiusM, getAnchor });
    expect(listSounds(createTrackWatch(track, { radiusM: 40, chainM: 36 }).runUntil(35))).toEqual(['none']);
  });

  test('chimes before the drag alarm when the anchor drags', () => {
    const track = createTrack({ getAngleDeg: getYawAngleDeg, getRadiusM, getAnchor: createSlip(40, 30, 5) });
    const watch = createTrackWatch(track, { radiusM: 42, chainM: 36 }).runUntilAlarm(40);
    expect(listSounds(watch)).toEqual(['none', 'chime']);
  });

  test('chimes for a centre that was only placed by hand', () => {
    const track = createTrack({ getAngleDeg: getYawAngleDeg, getRadiusM });
    expect(listSounds(createTrackWatch(track, { radiusM: 40, centreSource: 'hand' }).runUntil(5))).toEqual(['chime']);
  });
});
