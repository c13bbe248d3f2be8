import { computeDestination, computeDistanceM } from '../../../src/lib/geo/geodesy';
import { locateClassicAnchor, locateDropAnchor } from '../../../src/lib/setup/anchorPosition';
import { CENTRE } from '../../support/watchConstants';

const BOAT = { boatLengthM: 10, bowOffsetM: 6 };

function expectPosition(position, distanceM, bearingDeg) {
  expect(computeDistanceM(position, computeDestination(CENTRE, distanceM, bearingDeg))).toBeCloseTo(0, 1);
}

describe('the Classic anchor', () => {
  test('lies one span away without a bow offset', () => {
    expectPosition(locateClassicAnchor(CENTRE, 28, 90, { ...BOAT, bowOffsetM: null }), 28, 90);
  });

  test('lies farther along the bearing by the bow offset', () => {
    expectPosition(locateClassicAnchor(CENTRE, 28, 90, BOAT), 34, 90);
  });

  test('has a valid longitude across the antimeridian', () => {
    expect(locateClassicAnchor({ lat: -16.8, lon: 179.9999 }, 40, 90, BOAT).lon).toBeCloseTo(-179.9997, 4);
  });

  test('is corrected by at most the boat length', () => {
    expectPosition(locateClassicAnchor(CENTRE, 28, 90, { ...BOAT, bowOffsetM: 15 }), 38, 90);
  });
});

describe('the dropped anchor', () => {
  test('lies beyond the drop position by the bow offset', () => {
    expectPosition(locateDropAnchor(CENTRE, computeDestination(CENTRE, 30, 200), BOAT), 6, 20);
  });

  test('lies at the drop position without a bow offset', () => {
    expect(locateDropAnchor(CENTRE, computeDestination(CENTRE, 30, 200), { ...BOAT, bowOffsetM: null })).toEqual(
      CENTRE,
    );
  });

  test('lies at the drop position until the boat has moved far enough to give a bearing', () => {
    expect(locateDropAnchor(CENTRE, computeDestination(CENTRE, 4, 200), BOAT)).toEqual(CENTRE);
  });
});
