import { appendDropFix, listDropRecords, suggestRadiusM } from '../../src/lib/anchorDrop';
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
  ['the run plus a boat length, rounded up to 5 m', [10, 20, 31], 45],
  ['the longest run after the boat has come forward again', [20, 38, 39, 38, 20], 50],
  ['the run without a single outlier', [10, 200, 18, 19], 30],
  ['the maximum radius for a very long run', [900], 300],
])('suggests %s', (_name, distancesM, expectedRadiusM) => {
  const drop = createDrop(distancesM);
  expect(suggestRadiusM(drop, drop.fixes.at(-1), 10)).toBe(expectedRadiusM);
});

test('suggests at least the minimum radius', () => {
  const drop = createDrop([]);
  expect(suggestRadiusM(drop, drop.dropFix, 3)).toBe(10);
});

test('lists the mark and the fixes before the start of the watch', () => {
  expect(listDropRecords(createDrop([5, 10]), 10_000)).toMatchObject([
    { type: 'change', kind: 'anchorDropped', timeMs: 0 },
    { type: 'trackPoint', fix: { timeMs: 0 } },
    { type: 'trackPoint', fix: { timeMs: 5000 } },
  ]);
});
