import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

const UNUSABLE_ACCURACIES_M = [50.1, 0, -1, null, undefined, NaN];

test.each([
  { lat: NaN },
  { lon: NaN },
  { lat: Infinity },
  { lat: null },
  { lat: 90.1 },
  { lat: -90.1 },
  { lon: 180.1 },
  { lon: -180.1 },
  { timeMs: NaN },
  { timeMs: Infinity },
])('drops a fix with %p', (overrides) => {
  const watch = createTestWatch();
  watch.feedFixes(5, OUTSIDE_M, overrides);
  expect(watch.records).toEqual([]);
});

test('does not let malformed fixes postpone the blind alarm', () => {
  const watch = createTestWatch();
  watch.feedFixes(12, INSIDE_M, { lat: NaN });
  expect(watch.getStatus()).toBe('blind');
});

test('drops a fix from before the start', () => {
  const watch = createTestWatch();
  watch.feedFixes(1, OUTSIDE_M, { timeMs: START_TIME_MS - 1 });
  expect(watch.records).toEqual([]);
});

test.each([0, 5000])('drops a fix dated %i ms before the last accepted one', (ageMs) => {
  const watch = createTestWatch();
  watch.feedFixes(2, INSIDE_M);
  watch.feedFixes(1, OUTSIDE_M, { timeMs: watch.getTimeMs() - ageMs });
  expect(watch.listRecords('trackPoint')).toHaveLength(2);
});

test('accepts an empty batch', () => {
  const watch = createTestWatch();
  watch.deliverFixes([]);
  expect(watch.getStatus()).toBe('active');
});

test.each(UNUSABLE_ACCURACIES_M)('does not count an outside fix with accuracy %p', (accuracyM) => {
  const watch = createTestWatch();
  watch.feedFixes(10, 500, { accuracyM });
  expect(watch.listSoundingKinds()).toEqual([]);
});

test.each(UNUSABLE_ACCURACIES_M)('keeps the outside count across an inside fix with accuracy %p', (accuracyM) => {
  const watch = createTestWatch();
  watch.feedFixes(4, OUTSIDE_M);
  watch.feedFixes(1, INSIDE_M, { accuracyM });
  watch.feedFixes(1, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('keeps an unusable fix out of the track and the swing samples', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, INSIDE_M, { accuracyM: 51 });
  expect([...watch.records, ...watch.state.swing.samples]).toEqual([]);
});

test('counts a fix with an accuracy of exactly 50 m', () => {
  const watch = createTestWatch();
  watch.feedFixes(5, 96, { accuracyM: 50 });
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('records a negative speed as unknown', () => {
  const watch = createTestWatch();
  watch.feedFixes(1, INSIDE_M, { speedMps: -1 });
  expect(watch.listRecords('trackPoint')[0].fix.speedMps).toBeNull();
});
