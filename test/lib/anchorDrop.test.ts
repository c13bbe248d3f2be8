import { appendDropFix, computeMaxDropDistanceM, listDropRecords, selectNearbyDrop } from '../../src/lib/anchorDrop';
import { computeDestination } from '../../src/lib/geo/geodesy';
import { CENTRE } from '../support/watchConstants';

const createFix = (timeS, distanceM) => ({
  ...computeDestination(CENTRE, distanceM, 180),
  timeMs: timeS * 1000,
  accuracyM: 5,
  speedMps: 0.5,
});

function createDrop(distancesM) {
  const dropFix = createFix(0, 0);
  const fixes = distancesM.map((distanceM, index) => createFix(5 * (index + 1), distanceM));
  return fixes.reduce(appendDropFix, { dropFix, fixes: [dropFix] });
}

test('appends each fix of a 5 s source', () => {
  expect(createDrop([5, 10, 15]).fixes).toHaveLength(4);
});

test.each([
  ['a second after the last', 6],
  ['before the last', 2],
  ['30 minutes after the mark', 1800],
])('ignores a fix %s', (_name, timeS) => {
  const drop = createDrop([5]);
  expect(appendDropFix(drop, createFix(timeS, 10))).toBe(drop);
});

test.each([
  ['is that of the current fix', [10, 20, 31], 31],
  ['remains after the boat has moved forward again', [20, 38, 39, 38, 20], 38],
  ['ignores a single outlier', [10, 200, 18, 19], 19],
])('the greatest distance from the mark %s', (_name, distancesM, expectedDistanceM) => {
  const drop = createDrop(distancesM);
  expect(computeMaxDropDistanceM(drop, drop.fixes.at(-1))).toBeCloseTo(expectedDistanceM);
});

describe('a mark with a 30 m drop track', () => {
  const drop = createDrop([30, 30, 30]);

  test.each([
    { ageH: 0.2, distanceM: 120 },
    { ageH: 6, distanceM: 45 },
  ])('is used after $ageH h at $distanceM m', ({ ageH, distanceM }) => {
    expect(selectNearbyDrop(drop, createFix(ageH * 3600, distanceM))).toBe(drop);
  });

  test.each([
    { ageH: 0.2, distanceM: 220 },
    { ageH: 6, distanceM: 120 },
    { ageH: 20, distanceM: 30 },
  ])('is not used after $ageH h at $distanceM m', ({ ageH, distanceM }) => {
    expect(selectNearbyDrop(drop, createFix(ageH * 3600, distanceM))).toBeNull();
  });
});

test('lists the mark and the fixes before the start of the watch', () => {
  expect(listDropRecords(createDrop([5, 10]), 10_000)).toMatchObject([
    { type: 'anchorDrop', timeMs: 0 },
    { type: 'trackPoint', fix: { timeMs: 0 } },
    { type: 'trackPoint', fix: { timeMs: 5000 } },
  ]);
});
