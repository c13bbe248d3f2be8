import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { getAlarmMarginM } from '../../../src/lib/watch/boundary';
import { computeClassicCircle } from '../../../src/lib/watch/circle';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE } from '../../support/watchConstants';

const METRES_PER_DEGREE = 111_195;

/** Independent of the app's geodesy. */
function offsetPositionEast({ lat, lon }, distanceM) {
  const eastLon = lon + distanceM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat, lon: ((eastLon + 540) % 360) - 180 };
}

describe.each([
  { lat: -16.8, lon: 179.9999 },
  { lat: 80, lon: 15 },
  { lat: -80, lon: 179.9999 },
  { lat: 0, lon: -0.0001 },
])('at latitude $lat and longitude $lon', (centre) => {
  test.each([
    [49.5, []],
    [50.5, ['drag']],
  ])('fixes %d m east sound %p', (distanceM, expectedKinds) => {
    const watch = createTestWatch({ centre });
    watch.feedFixes(5, 0, offsetPositionEast(centre, distanceM));
    expect(watch.listSoundingKinds()).toEqual(expectedKinds);
  });

  test('puts a Classic centre on bearing 90° to the east, with a valid longitude', () => {
    const circle = computeClassicCircle(centre, { bearingDeg: 90, chainM: 50, depthM: 30 }, 10);
    expect(circle.centre.lon).toBeCloseTo(offsetPositionEast(centre, 40).lon, 5);
  });
});

test('adds the boat length to the horizontal scope for the Classic radius', () => {
  expect(computeClassicCircle(CENTRE, { bearingDeg: 0, chainM: 30, depthM: 10 }, 12).radiusM).toBeCloseTo(40.28, 2);
});

test.each([10, 5])('centres the Classic circle on the boat with %i m of chain in 10 m', (chainM) => {
  const { centre } = computeClassicCircle(CENTRE, { bearingDeg: 45, chainM, depthM: 10 }, 10);
  expect(computeDistanceM(CENTRE, centre)).toBeCloseTo(0);
});

test('computes the alarm margin as the effective radius minus the distance', () => {
  const watch = createTestWatch({ settings: { boatLengthM: 14 } });
  watch.feedFixes(1, 30, { accuracyM: 8 });
  expect(getAlarmMarginM(watch.state)).toBeCloseTo(40 + 7 + 8 - 30);
});
