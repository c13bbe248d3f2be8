import { getAlarmMarginM } from '../../../src/lib/watch/boundary';
import { createTestWatch } from '../../support/testWatch';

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
});

test('computes the alarm margin as the effective radius minus the distance', () => {
  const watch = createTestWatch({ settings: { boatLengthM: 14 } });
  watch.feedFixes(1, 30, { accuracyM: 8 });
  expect(getAlarmMarginM(watch.state)).toBeCloseTo(40 + 7 + 8 - 30);
});
