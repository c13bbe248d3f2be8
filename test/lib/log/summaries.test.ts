import { computeDestination } from '../../../src/lib/geo/geodesy';
import { groupByMonth } from '../../../src/lib/log/groupByMonth';
import { getOutcome } from '../../../src/lib/log/outcome';
import { countPlaces } from '../../../src/lib/log/places';
import { computeTotals, countNights } from '../../../src/lib/log/totals';
import { HOUR_MS } from '../../../src/lib/time';
import { CENTRE } from '../../support/watchConstants';

const TAHITI = { lat: -17.52, lon: -149.57 };
const getTimeMs = (day, time, offset = '+02:00') => Date.parse(`2026-07-${day}T${time}${offset}`);
const createEntry = (fields) => ({
  startPosition: CENTRE,
  startedAtMs: getTimeMs('01', '18:00'),
  endedAtMs: getTimeMs('02', '08:00'),
  audibleAlarms: [],
  ...fields,
});
const createAlarms = (sound, ...kinds) => ({ audibleAlarms: kinds.map((kind) => ({ kind, sound })) });

test.each([
  ['an evening to a morning', getTimeMs('01', '18:00'), getTimeMs('02', '08:00'), 1],
  ['a watch set after midnight', getTimeMs('02', '01:00'), getTimeMs('02', '08:00'), 1],
  ['a lunch stop', getTimeMs('01', '11:00'), getTimeMs('01', '15:00'), 0],
  ['a long evening', getTimeMs('01', '16:00'), getTimeMs('01', '23:50'), 0],
  ['two minutes across 03:00', getTimeMs('02', '02:59'), getTimeMs('02', '03:01'), 0],
  ['a week', getTimeMs('01', '18:00'), getTimeMs('08', '09:00'), 7],
])('counts the nights of %s', (_description, startedAtMs, endedAtMs, expectedCount) => {
  expect(countNights(createEntry({ startedAtMs, endedAtMs }), 0)).toBe(expectedCount);
});

test('counts a night in Tahiti, whatever the time zone of the phone', () => {
  const times = { startedAtMs: getTimeMs('01', '19:00', '-10:00'), endedAtMs: getTimeMs('02', '07:00', '-10:00') };
  expect(countNights(createEntry({ startPosition: TAHITI, ...times }), 0)).toBe(1);
});

test('counts the running watch up to the current time', () => {
  expect(computeTotals([createEntry({ endedAtMs: null })], getTimeMs('01', '20:00')).durationMs).toBe(2 * HOUR_MS);
});

test('counts the stays within 500 m as one place, whatever their names', () => {
  const createStay = (placeName, distanceM) => ({
    placeName,
    circle: { centre: computeDestination(CENTRE, distanceM, 80) },
  });
  const stays = [createStay('Sælø', 0), createStay('', 60), createStay('North end', 200), createStay('', 2_000)];
  expect(countPlaces(stays)).toBe(2);
});

test.each([
  [{}, { type: 'noAlarmsOvernight' }],
  [{ endedAtMs: getTimeMs('01', '20:00') }, { type: 'noAlarms' }],
  [{ endedAtMs: null, ...createAlarms('repeating', 'drag') }, { type: 'running' }],
  [createAlarms('repeating', 'blind', 'drag', 'creep', 'drag'), { type: 'alarms', kind: 'drag', count: 2 }],
  [createAlarms('chime', 'approach'), { type: 'alarms', kind: 'approach', count: 1 }],
  [createAlarms('chime', 'suspended', 'overdue'), { type: 'noAlarmsOvernight' }],
  [createAlarms('repeating', 'suspended'), { type: 'alarms', kind: 'suspended', count: 1 }],
])('gives %j the outcome %j', (fields, expectedOutcome) => {
  expect(getOutcome(createEntry(fields))).toEqual(expectedOutcome);
});

test('keeps the same month of different years apart', () => {
  const entries = [2026, 2026, 2025].map((year) => createEntry({ startedAtMs: Date.UTC(year, 6, 10) }));
  expect(groupByMonth(entries).map((group) => group.key)).toEqual(['2026-07', '2025-07']);
});

test('files the last evening of July in Tahiti under July', () => {
  const entry = createEntry({ startPosition: TAHITI, startedAtMs: getTimeMs('31', '19:00', '-10:00') });
  expect(groupByMonth([entry])[0].key).toBe('2026-07');
});
