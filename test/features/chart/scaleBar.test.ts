import { computeScaleBar } from '../../../src/features/chart/scaleBar';

describe('computeScaleBar', () => {
  test('picks the longest round length in metres', () => {
    expect(computeScaleBar(0.25, 'metres')).toEqual({ value: 20, widthPx: 80 });
  });

  test('picks the longest round length in feet', () => {
    expect(computeScaleBar(0.3048, 'feet')).toEqual({ value: 100, widthPx: 100 });
  });
});
