import { MINUTE_MS } from '../../../src/lib/time';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M } from '../../support/watchConstants';

function reportLevels(watch, levelsPct, isCharging = false) {
  for (const levelPct of levelsPct) watch.sendEvent('battery', { levelPct, isCharging });
}

const listSounds = (watch) =>
  watch.records.filter(({ alarm }) => alarm?.kind === 'battery').map(({ alarm }) => alarm.sound);

test.each([
  [[21], []],
  [[21, 20, 19, 11], ['chime']],
  [
    [20, 10, 9],
    ['chime', 'repeating'],
  ],
  [[8], ['repeating']],
])('levels of %p percent raise %p', (levelsPct, expectedSounds) => {
  const watch = createTestWatch();
  reportLevels(watch, levelsPct);
  expect(listSounds(watch)).toEqual(expectedSounds);
});

test.each([[[5, 6, 7]], [[9, 9, 9]], [[9, 8, 9, 8]]])('raises nothing for the levels %p on a charger', (levelsPct) => {
  const watch = createTestWatch();
  reportLevels(watch, levelsPct, true);
  expect(listSounds(watch)).toEqual([]);
});

test('stops when the charger is connected', () => {
  const watch = createTestWatch();
  reportLevels(watch, [9]);
  reportLevels(watch, [9], true);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test.each([
  [8, []],
  [7, ['battery']],
])('acknowledged at 10 percent, %i percent sounds %p', (levelPct, expectedKinds) => {
  const watch = createTestWatch();
  reportLevels(watch, [10]);
  watch.acknowledge();
  watch.feedFixesFor(5 * MINUTE_MS, INSIDE_M);
  reportLevels(watch, [levelPct]);
  expect(watch.listSoundingKinds()).toEqual(expectedKinds);
});

test('sounds at 10 percent after the chime was acknowledged at 11', () => {
  const watch = createTestWatch();
  reportLevels(watch, [11]);
  watch.acknowledge();
  reportLevels(watch, [10]);
  expect(watch.listSoundingKinds()).toEqual(['battery']);
});

test.each([
  [19, ['chime']],
  [60, ['chime', 'chime']],
])('after charging to %i percent the chimes are %p', (chargedLevelPct, expectedSounds) => {
  const watch = createTestWatch();
  reportLevels(watch, [19]);
  reportLevels(watch, [chargedLevelPct], true);
  reportLevels(watch, [19]);
  expect(listSounds(watch)).toEqual(expectedSounds);
});

test('keeps detecting a drag during a battery alarm', () => {
  const watch = createTestWatch();
  reportLevels(watch, [5]);
  watch.feedFixes(5, 60);
  expect(watch.listSoundingKinds()).toEqual(['drag', 'battery']);
});

test('chimes and then sounds when the level falls on a charger', () => {
  const watch = createTestWatch();
  reportLevels(watch, [30, 25, 20, 15, 10], true);
  expect(listSounds(watch)).toEqual(['chime', 'repeating']);
});

test('stops when the level rises again on a charger', () => {
  const watch = createTestWatch();
  reportLevels(watch, [12, 9, 10, 11], true);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('keeps an acknowledgement while the level falls on a charger', () => {
  const watch = createTestWatch();
  reportLevels(watch, [14, 10], true);
  watch.acknowledge();
  reportLevels(watch, [9, 8], true);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('warns again after the phone has charged while it was off', () => {
  const watch = createTestWatch();
  reportLevels(watch, [1]);
  watch.acknowledge();
  reportLevels(watch, [70, 20, 10]);
  expect(listSounds(watch)).toEqual(['repeating', 'chime', 'repeating']);
});
