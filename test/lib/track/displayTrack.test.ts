import { computeDestination, computeDistanceM } from '../../../src/lib/geo/geodesy';
import { DAY_MS } from '../../../src/lib/time';
import {
  appendToDisplayTrack,
  createDisplayTrack,
  listTrackPoints,
  sliceDisplayTrack,
} from '../../../src/lib/track/displayTrack';
import { simplifyTrack } from '../../../src/lib/track/simplifyTrack';
import { CENTRE } from '../../support/watchConstants';

function createSwing(count, anchor = CENTRE) {
  return Array.from({ length: count }, (_, index) => ({
    ...computeDestination(anchor, 30 + 3 * Math.sin(index / 7), index / 20),
    timeMs: index * 5_000,
  }));
}

/** Moves one point radially, to `distanceM` from the anchor. */
function addExcursion(points, index, anchor = CENTRE, distanceM = 38) {
  return points.with(index, { ...points[index], ...computeDestination(anchor, distanceM, index / 20) });
}

const findMaxDistanceM = (points, anchor = CENTRE) =>
  Math.max(...points.map((point) => computeDistanceM(anchor, point)));
const week = addExcursion(createSwing(120_000), 8_105);

describe('a seven-day track', () => {
  const builders = {
    created: () => createDisplayTrack(week),
    appended: () => week.reduce(appendToDisplayTrack, createDisplayTrack([])),
  };

  describe.each(Object.keys(builders))('%s', (name) => {
    let points;
    beforeAll(() => {
      points = listTrackPoints(builders[name]());
    });

    test('has at most 3,000 vertices', () => {
      expect(points.length).toBeLessThanOrEqual(3_000);
    });

    test('keeps a single outermost position that lies on neither axis', () => {
      expect(findMaxDistanceM(points)).toBeCloseTo(38, 3);
    });

    test('keeps its first and last positions', () => {
      expect(points[0].timeMs).toBe(0);
      expect(points.at(-1).timeMs).toBe(week.at(-1).timeMs);
    });

    test('keeps as much of the first day as of the others', () => {
      expect(points.filter((point) => point.timeMs < DAY_MS).length).toBeGreaterThan(points.length / 9);
    });

    test('does not treat simplification as a gap', () => {
      expect(points.at(-1).segmentIndex).toBe(0);
    });
  });
});

describe.each([
  ['created', createDisplayTrack],
  ['appended', (points) => points.reduce(appendToDisplayTrack, createDisplayTrack([]))],
])('spikes in a track that is %s', (_name, buildTrack) => {
  const addSpike = (pointCount, anchor = CENTRE) =>
    Array.from({ length: pointCount }, (_, offset) => 50 + offset).reduce(
      (points, index) => addExcursion(points, index, anchor, 70),
      createSwing(100, anchor),
    );

  test.each([1, 4])('omits a spike of %i points', (pointCount) => {
    expect(findMaxDistanceM(listTrackPoints(buildTrack(addSpike(pointCount))))).toBeLessThan(34);
  });

  test('omits a spike across the antimeridian at 80° north', () => {
    const anchor = { lat: 80, lon: 180 };
    expect(findMaxDistanceM(listTrackPoints(buildTrack(addSpike(1, anchor))), anchor)).toBeLessThan(34);
  });

  test('keeps a displacement that lasts half a minute', () => {
    expect(listTrackPoints(buildTrack(addSpike(6)))).toHaveLength(100);
  });

  test('keeps every point of a boat under way', () => {
    const points = Array.from({ length: 50 }, (_, index) => ({
      ...computeDestination(CENTRE, 12 * index, 90),
      timeMs: index * 5_000,
    }));
    expect(listTrackPoints(buildTrack(points))).toHaveLength(50);
  });
});

describe('appendToDisplayTrack', () => {
  test('replaces the older part about every five minutes', () => {
    let track = createDisplayTrack(week.slice(0, 5_000));
    const olderParts = new Set();
    for (const point of week.slice(5_000, 5_720)) {
      track = appendToDisplayTrack(track, point);
      olderParts.add(track.older);
    }
    expect(olderParts.size).toBe(12);
  });

  test('starts a new segment after a gap', () => {
    const track = appendToDisplayTrack(createDisplayTrack(week.slice(0, 2)), week[50]);
    expect(listTrackPoints(track).map((point) => point.segmentIndex)).toEqual([0, 0, 1]);
  });
});

describe('createDisplayTrack', () => {
  test('keeps every point of a short track', () => {
    expect(listTrackPoints(createDisplayTrack(week.slice(0, 500)))).toMatchObject(week.slice(0, 500));
  });

  test('starts a new segment after a gap', () => {
    const track = createDisplayTrack([week[0], week[6], week[50]]);
    expect(listTrackPoints(track).map((point) => point.segmentIndex)).toEqual([0, 0, 1]);
  });
});

describe('sliceDisplayTrack', () => {
  const track = createDisplayTrack(week.slice(0, 2_000));

  test('makes the five minutes up to the end time the recent part', () => {
    const { recent } = sliceDisplayTrack(track, 3_600_000);
    expect(recent[0].timeMs).toBe(3_300_000);
    expect(recent.at(-1).timeMs).toBe(3_600_000);
  });

  test('is empty before the first point', () => {
    expect(listTrackPoints(sliceDisplayTrack(track, -1))).toEqual([]);
  });
});

describe('simplifyTrack', () => {
  test.each([0, 2, 10, 200])('returns at most %i points', (maxCount) => {
    expect(simplifyTrack(week.slice(0, 5_000), maxCount).length).toBeLessThanOrEqual(maxCount);
  });

  test('keeps the outermost position across the antimeridian at 80° north', () => {
    const anchor = { lat: 80, lon: 180 };
    const points = addExcursion(createSwing(8_000, anchor), 4_500, anchor);
    expect(findMaxDistanceM(simplifyTrack(points, 100), anchor)).toBeCloseTo(38, 3);
  });
});
