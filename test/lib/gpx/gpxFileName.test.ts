import { createGpxFileName } from '../../../src/lib/gpx/gpxFileName';

const TIME_MS = new Date(2026, 6, 1, 23, 30).getTime();

test.each([
  ['Cala Mondragó', '2026-07-01 Cala Mondragó.gpx'],
  [`Ö'Neil <Bay> & "%_" 锚地/..`, "2026-07-01 Ö'Neil Bay & %_ 锚地.gpx"],
  ['../..', '2026-07-01.gpx'],
  ['a\\b:c\nd', '2026-07-01 abcd.gpx'],
])('turns %j into %j', (name, expectedFileName) => {
  expect(createGpxFileName(name, TIME_MS)).toBe(expectedFileName);
});

test('stays within 255 bytes for the longest name', () => {
  expect(new TextEncoder().encode(createGpxFileName('🐟'.repeat(200), TIME_MS)).length).toBeLessThanOrEqual(255);
});
