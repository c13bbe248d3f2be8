import { listSeriesDelaysS, MIN_PERIOD_S } from '../../src/services/adapters/notifications/alarmSeries';

test('a delay of one period needs a single notification', () => {
  expect(listSeriesDelaysS(60, MIN_PERIOD_S)).toEqual([60]);
});

test('a delay that is too short to repeat is followed by a series', () => {
  expect(listSeriesDelaysS(20, MIN_PERIOD_S)).toEqual([20, 82, 144]);
});

test.each([1860, 11_410, 43_810])(
  'the series for a delay of %i s has 30 notifications below twice that delay',
  (delayS) => {
    const delaysS = listSeriesDelaysS(delayS, MIN_PERIOD_S);
    expect(delaysS).toHaveLength(30);
    expect(delaysS.at(-1)).toBeLessThan(2 * delayS);
  },
);
