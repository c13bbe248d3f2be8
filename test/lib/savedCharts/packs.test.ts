import { estimateAreaBytes, findRefusal, listPackRequests, RESERVED_BYTES } from '../../../src/lib/savedCharts/packs';
import { containsPosition } from '../../../src/lib/savedCharts/savedChart';

const FREE_BYTES = 10e9;

/** A square of `sideNm` nautical miles at 54° north. */
const createArea = (sideNm, hasImagery = false) => ({
  bounds: { west: 12, south: 54, east: 12 + sideNm / 35.3, north: 54 + sideNm / 60 },
  hasImagery,
});

describe('findRefusal', () => {
  test.each([
    ['80 NM of chart', createArea(80)],
    ['8 NM with imagery', createArea(8, true)],
  ])('accepts %s', (_name, area) => {
    expect(findRefusal(area, [], FREE_BYTES)).toBeNull();
  });

  test.each([
    ['150 NM of chart', createArea(150)],
    ['12 NM with imagery', createArea(12, true)],
    ['the world', { bounds: { west: -170, south: -85, east: 190, north: 85 }, hasImagery: true }],
  ])('refuses %s as too large', (_name, area) => {
    expect(findRefusal(area, [], FREE_BYTES)).toBe('tooLarge');
  });

  test('refuses an area that exceeds the limit together with the saved ones', () => {
    expect(findRefusal(createArea(8, true), [createArea(8, true)], FREE_BYTES)).toBe('totalLimit');
  });

  test('refuses an area that would use the reserve of the watch', () => {
    const area = createArea(2);
    expect(findRefusal(area, [], RESERVED_BYTES + estimateAreaBytes(area) - 1)).toBe('diskFull');
  });
});

describe('an area across the antimeridian', () => {
  const bounds = { west: 179.5, south: -17, east: 180.25, north: -16.5 };

  test('has a pack on each side', () => {
    expect(listPackRequests({ id: 'a', name: '', bounds, hasImagery: false })).toMatchObject([
      { id: 'a-0', bounds: { west: 179.5, east: 180 } },
      { id: 'a-1', bounds: { west: -180, east: -179.75 } },
    ]);
  });

  test.each([
    [179.9, true],
    [-179.9, true],
    [-179.5, false],
    [0, false],
  ])('contains longitude %d: %s', (lon, isExpected) => {
    expect(containsPosition(bounds, { lat: -16.8, lon })).toBe(isExpected);
  });
});
