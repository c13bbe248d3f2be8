import { getDisplayedAlarm } from '../../../src/lib/watch/selectors';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M } from '../../support/watchConstants';

const listSounds = (watch) => watch.listAlarms('approach').map(({ sound }) => sound);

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
  feedApproaches(watch, [33, 35, 35.9, 36.1, 38]);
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
