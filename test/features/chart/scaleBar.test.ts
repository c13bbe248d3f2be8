import { computeScaleBar } from '../../../src/features/chart/scaleBar';

describe('computeScaleBar', () => {
  test('picks the longest round length in metres', () => {
    expect(computeScaleBar(0.25, 'metres')).toMatchObject({ value: 20, widthPx: 80 });
  });

  test('picks the longest round length in feet', () => {
    expect(computeScaleBar(0.3048, 'feet')).toMatchObject({ value: 100, widthPx: 100 });
  });

  test('uses nautical miles once one fits', () => {
    expect(computeScaleBar(37.04, 'feet')).toEqual({ value: 2, widthPx: 100, isNautical: true });
  });
});
