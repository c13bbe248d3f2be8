import { formatPosition } from '../../../src/lib/geo/formatPosition';

test.each([
  ['north and east', 54.470083, 11.985117, '54° 28.205′ N 011° 59.107′ E'],
  ['south and west', -33.5, -151.25, '33° 30.000′ S 151° 15.000′ W'],
  ['leading zeros', 5.05, 3.001, '05° 03.000′ N 003° 00.060′ E'],
  ['minutes that round up to the next degree', 54.9999999, 179.9999999, '55° 00.000′ N 180° 00.000′ E'],
  ['a fraction of a degree below zero', -0.5, -0.5, '00° 30.000′ S 000° 30.000′ W'],
  ['the origin', 0, 0, '00° 00.000′ N 000° 00.000′ E'],
])('formats %s', (_name, lat, lon, expectedText) => {
  expect(formatPosition({ lat, lon })).toBe(expectedText);
});

test('rounds the minutes to fractionDigits', () => {
  expect(formatPosition({ lat: 54.470083, lon: 11.0851 }, 1)).toBe('54° 28.2′ N 011° 05.1′ E');
});
