import { computeDestination } from '../../../src/lib/geo/geodesy';
import { computeBinDurationMs, computeDistanceBins, MAX_BIN_COUNT } from '../../../src/lib/history/distanceBins';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { CENTRE } from '../../support/watchConstants';

const createVertex = (timeMs, distanceM) => ({ ...computeDestination(CENTRE, distanceM, 90), timeMs, segmentIndex: 0 });
const createChange = (kind, timeMs, centre = CENTRE) => ({ kind, timeMs, circle: { centre, radiusM: 40 } });
const START = createChange('started', 0);

test.each([HOUR_MS, 7 * DAY_MS, 70 * DAY_MS])('a watch of %i ms has a bounded number of bins', (durationMs) => {
  expect(durationMs / computeBinDurationMs(durationMs)).toBeLessThanOrEqual(MAX_BIN_COUNT);
});

test('a bin holds the least and the greatest distance', () => {
  const [bin] = computeDistanceBins(
    [createVertex(0, 20), createVertex(5, 35), createVertex(10, 12)],
    [START],
    MINUTE_MS,
  );
  expect(bin.minDistanceM).toBeCloseTo(12);
  expect(bin.maxDistanceM).toBeCloseTo(35);
});

test('a distance is measured from the centre that was armed at the time', () => {
  const changes = [START, createChange('circleEdited', MINUTE_MS, computeDestination(CENTRE, 15, 90))];
  const [before, after] = computeDistanceBins([createVertex(0, 20), createVertex(MINUTE_MS, 20)], changes, MINUTE_MS);
  expect(before.maxDistanceM).toBeCloseTo(20);
  expect(after.maxDistanceM).toBeCloseTo(5);
});

describe('a pause', () => {
  const changes = [START, createChange('paused', 10), createChange('resumed', 20)];
  const bins = computeDistanceBins(
    [createVertex(5, 20), createVertex(15, 300), createVertex(25, 20)],
    changes,
    MINUTE_MS,
  );

  test('contributes no distance', () => {
    expect(Math.max(...bins.map((bin) => bin.maxDistanceM))).toBeCloseTo(20);
  });

  test('breaks the line', () => {
    expect(bins[0].segmentKey).not.toBe(bins[1].segmentKey);
  });
});
