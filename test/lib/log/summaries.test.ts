import { groupByMonth } from '../../../src/lib/log/groupByMonth';
import { getOutcome } from '../../../src/lib/log/outcome';
import { computeTotals, countNights } from '../../../src/lib/log/totals';
import { HOUR_MS } from '../../../src/lib/time';
import { CENTRE } from '../../support/watchConstants';

const getTimeMs = (day, hour) => new Date(2026, 6, day, hour).getTime();
const createEntry = (fields) => ({
  placeName: '',
  startPosition: CENTRE,
  startedAtMs: getTimeMs(1, 18),
  endedAtMs: getTimeMs(2, 8),
  alarmKinds: [],
  ...fields,
});

test.each([
  ['an evening to a morning', getTimeMs(1, 18), getTimeMs(2, 8), 1],
  ['a watch set after midnight', getTimeMs(2, 1), getTimeMs(2, 8), 1],
  ['a lunch stop', getTimeMs(1, 11), getTimeMs(1, 15), 0],
  ['a week', getTimeMs(1, 18), getTimeMs(8, 9), 7],
])('counts the nights of %s', (_description, startedAtMs, endedAtMs, expectedCount) => {
  expect(countNights(createEntry({ startedAtMs, endedAtMs }), 0)).toBe(expectedCount);
});

test('counts the running watch up to the current time', () => {
  expect(computeTotals([createEntry({ endedAtMs: null })], getTimeMs(1, 20)).durationMs).toBe(2 * HOUR_MS);
});

test('counts a place once, however its name is capitalised', () => {
  const entries = ['Sælø', 'SÆLØ', '', ''].map((placeName) => createEntry({ placeName }));
  expect(computeTotals(entries, 0).placeCount).toBe(2);
});

test.each([
  [{}, 'noAlarmsOvernight', 0],
  [{ endedAtMs: getTimeMs(1, 20) }, 'noAlarms', 0],
  [{ endedAtMs: null, alarmKinds: ['drag'] }, 'running', 0],
  [{ alarmKinds: ['blind', 'drag', 'creep', 'drag'] }, 'drag', 2],
  [{ alarmKinds: ['battery', 'blind'] }, 'blind', 1],
])('gives %j the outcome %s', (fields, kind, count) => {
  expect(getOutcome(createEntry(fields))).toEqual({ kind, count });
});

test('keeps the same month of different years apart', () => {
  const entries = [2026, 2026, 2025].map((year) => createEntry({ startedAtMs: new Date(year, 6, 1).getTime() }));
  expect(groupByMonth(entries).map((group) => group.data.length)).toEqual([2, 1]);
});
