import { MINUTE_MS } from '../../../src/lib/time';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

describe.each([3, 5, 10])('with %i consecutive fixes required', (consecutiveFixes) => {
  test('stays silent one fix short of the count', () => {
    const watch = createTestWatch({ settings: { consecutiveFixes } });
    watch.feedFixes(consecutiveFixes - 1, 51);
    expect(watch.listSoundingKinds()).toEqual([]);
  });

  test('sounds at the count', () => {
    const watch = createTestWatch({ settings: { consecutiveFixes } });
    watch.feedFixes(consecutiveFixes, 51);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });
});

test('resets the outside count when a fix is inside the alarm radius', () => {
  const watch = createTestWatch();
  watch.feedFixes(4, 51);
  watch.feedFixes(1, 49);
  watch.feedFixes(4, 51);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('widens the alarm radius by the accuracy of the current fix', () => {
  const watch = createTestWatch();
  watch.feedFixes(10, 64, { accuracyM: 20 });
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('widens the alarm radius by half the boat length', () => {
  const watch = createTestWatch({ settings: { boatLengthM: 30 } });
  watch.feedFixes(10, 59);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('keeps the outside count across a gap in the fixes', () => {
  const watch = createTestWatch();
  watch.feedFixes(4, OUTSIDE_M);
  watch.tickAfter(5 * MINUTE_MS);
  watch.feedFixes(1, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('keeps sounding when the boat swings back in', () => {
  const watch = createDraggingWatch();
  watch.feedFixesFor(10 * MINUTE_MS, INSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('logs the distance to the centre with the alarm', () => {
  const record = createDraggingWatch()
    .listRecords('alarmRaised')
    .find(({ alarm }) => alarm.kind === 'drag');
  expect(record.distanceM).toBeCloseTo(OUTSIDE_M);
});

test('applies a lowered count to the running watch', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, OUTSIDE_M);
  watch.sendEvent('changeSettings', { settings: { ...watch.state.settings, consecutiveFixes: 3 } });
  watch.feedFixes(1, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});
