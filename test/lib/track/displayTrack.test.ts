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

function addExcursion(points, index, bearingDeg, anchor = CENTRE) {
  return points.with(index, { ...points[index], ...computeDestination(anchor, 38, bearingDeg) });
}

const findMaxDistanceM = (points, anchor = CENTRE) =>
  Math.max(...points.map((point) => computeDistanceM(anchor, point)));
const week = addExcursion(createSwing(120_000), 12_345, 45);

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
      expect([points[0].timeMs, points.at(-1).timeMs]).toEqual([0, week.at(-1).timeMs]);
    });

    test('keeps as much of the first day as of the others', () => {
      expect(points.filter((point) => point.timeMs < DAY_MS).length).toBeGreaterThan(points.length / 9);
    });

    test('does not treat simplification as a gap', () => {
      expect(points.at(-1).segmentIndex).toBe(0);
    });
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
    expect([recent[0].timeMs, recent.at(-1).timeMs]).toEqual([3_300_000, 3_600_000]);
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
    const points = addExcursion(createSwing(8_000, anchor), 777, 225, anchor);
    expect(findMaxDistanceM(simplifyTrack(points, 100), anchor)).toBeCloseTo(38, 3);
  });
});
