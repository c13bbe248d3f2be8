import { isSunDown } from '../../src/lib/sun';

const KIEL = { lat: 54.32, lon: 10.14 };
const SVALBARD = { lat: 79, lon: 12 };
const FIJI = { lat: -16.8, lon: -179.9 };

test.each([
  ['before sunset in Kiel', KIEL, '2026-06-21T21:50+02:00', false],
  ['after sunset in Kiel', KIEL, '2026-06-21T22:10+02:00', true],
  ['before sunrise in Kiel', KIEL, '2026-06-22T04:35+02:00', true],
  ['after sunrise in Kiel', KIEL, '2026-06-22T04:55+02:00', false],
  ['at midnight in a polar day', SVALBARD, '2026-06-21T23:15Z', false],
  ['at noon in a polar night', SVALBARD, '2026-12-21T11:10Z', true],
  ['at noon on the antimeridian', FIJI, '2026-06-21T12:00+12:00', false],
  ['at midnight on the antimeridian', FIJI, '2026-06-21T00:00+12:00', true],
])('isSunDown %s', (_name, position, time, isExpected) => {
  expect(isSunDown(Date.parse(time), position)).toBe(isExpected);
});
