import { countFixesBeyond } from '../../../src/lib/watch/rules/breach';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

function feedAtIntervals(watch, intervalsMs, distanceM, overrides = {}) {
  for (const intervalMs of intervalsMs) {
    watch.moveClock(intervalMs);
    watch.deliverFixes([watch.createFix(distanceM, overrides)]);
  }
}

const repeatIntervals = (count, ...intervalsMs) => Array(count).fill(intervalsMs).flat();

test('records one fix per 5 s from a 1 Hz source', () => {
  const watch = createTestWatch();
  feedAtIntervals(watch, repeatIntervals(600, 1000), INSIDE_M);
  expect(Math.abs(watch.listRecords('trackPoint').length - 120)).toBeLessThanOrEqual(1);
});

test('raises no drag alarm for 15 s outside at 1 Hz', () => {
  const watch = createTestWatch();
  feedAtIntervals(watch, repeatIntervals(15, 1000), OUTSIDE_M);
  expect(watch.listAlarms('drag')).toEqual([]);
});

test('raises the drag alarm within 25 s outside at 1 Hz', () => {
  const watch = createTestWatch();
  feedAtIntervals(watch, repeatIntervals(60, 1000), OUTSIDE_M);
  expect(watch.listAlarms('drag')[0].raisedAtMs - START_TIME_MS).toBeLessThanOrEqual(25_000);
});

test.each([
  [4900, 5100],
  [4000, 6000],
  [6000, 3000, 6000],
])('loses no fix of a 5 s source with intervals of %i and %i ms', (...intervalsMs) => {
  const watch = createTestWatch();
  feedAtIntervals(watch, repeatIntervals(50, ...intervalsMs), INSIDE_M);
  expect(watch.listRecords('trackPoint')).toHaveLength(50 * intervalsMs.length);
});

test('counts a burst of fixes within one second once', () => {
  const watch = createTestWatch();
  feedAtIntervals(watch, [5000, ...repeatIntervals(9, 100)], OUTSIDE_M);
  expect(countFixesBeyond(watch.state, 'ring')).toBe(1);
});

test('detects a drag at 1 Hz when only every fifth fix is usable', () => {
  const watch = createTestWatch();
  for (let index = 0; index < 5; index += 1) {
    feedAtIntervals(watch, repeatIntervals(4, 1000), OUTSIDE_M, { accuracyM: 80 });
    feedAtIntervals(watch, [1000], OUTSIDE_M);
  }
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});
