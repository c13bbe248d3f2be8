import { parseNumber } from '../../src/lib/parseNumber';

test.each([
  ['12', 12],
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12 , 5\u00a0', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['045', 45],
  ['１２．５', 12.5],
  ['١٢٫٥', 12.5],
  ['१२.५', 12.5],
  ['−3', -3],
])('reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', ' ', '.', '-', 'twelve', '1 2', '1,2,3', '1e3', '0x10', 'Infinity'])('rejects "%s"', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test("accepts the field's own unit", () => {
  expect(parseNumber('30 m', 'm')).toBe(30);
});

test('rejects another unit', () => {
  expect(parseNumber('30 ft', 'm')).toBeNull();
});
