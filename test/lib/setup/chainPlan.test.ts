import { computeChainPlan } from '../../../src/lib/setup/chainPlan';
import { convertFromMetres, convertToMetres } from '../../../src/lib/units';

const BOAT = { boatLengthM: 10, bowHeightM: 1, draughtM: 1.8, chainOnBoardM: 60, units: 'metres' };
const TIDAL_BAY = { depthM: 6, tideRiseM: 3, tideFallM: 1, scopeRatio: 5 };

const computePlan = (input = {}, boat = {}) => computeChainPlan({ ...TIDAL_BAY, ...input }, { ...BOAT, ...boat });

describe('the chain', () => {
  test.each([
    { depthM: 6, tideRiseM: 3, bowHeightM: 1, scopeRatio: 5, expectedChainM: 50 },
    { depthM: 4, tideRiseM: 0, bowHeightM: 1.5, scopeRatio: 4, expectedChainM: 22 },
    { depthM: 3.2, tideRiseM: 0.4, bowHeightM: 1.2, scopeRatio: 7, expectedChainM: 34 },
    { depthM: 2.1, tideRiseM: 2.2, bowHeightM: 0.7, scopeRatio: 3, expectedChainM: 15 },
  ])(
    'is $expectedChainM m for ($depthM + $tideRiseM + $bowHeightM) m at $scopeRatio:1',
    ({ bowHeightM, expectedChainM, ...input }) => {
      expect(computePlan(input, { bowHeightM }).chainM).toBe(expectedChainM);
    },
  );

  test('assumes a bow height of 1 m when none is given', () => {
    expect(computePlan({}, { bowHeightM: null }).chainM).toBe(50);
  });

  test('is rounded up to 5 ft in feet', () => {
    const input = { depthM: convertToMetres(20, 'feet'), tideRiseM: convertToMetres(4, 'feet'), scopeRatio: 4 };
    const { chainM } = computePlan(input, { bowHeightM: convertToMetres(4, 'feet'), units: 'feet' });
    expect(convertFromMetres(chainM, 'feet')).toBeCloseTo(115);
  });

  test('raises no warning when it equals the chain on board', () => {
    expect(computePlan({}, { chainOnBoardM: 50 }).chainWarning).toBeNull();
  });

  test('is limited to the chain on board, with the scope that results', () => {
    expect(computePlan({ scopeRatio: 7 })).toMatchObject({
      requiredChainM: 70,
      chainM: 60,
      actualScopeRatio: 6,
      chainWarning: 'chainOnBoard',
    });
  });

  test('is limited to 200 m', () => {
    expect(computePlan({ depthM: 46 }, { chainOnBoardM: null })).toMatchObject({
      requiredChainM: 250,
      chainM: 200,
      chainWarning: 'inputLimit',
    });
  });
});

describe('at low water', () => {
  test('the swing is the span of the chain plus the boat length', () => {
    // 30 m of chain in 9 - 6 = 3 m spans 29.85 m. In the current depth it spans 28.62 m.
    const plan = computePlan({ depthM: 9, tideRiseM: 0, tideFallM: 6, scopeRatio: 3 });
    expect(plan.swingRadiusM).toBeCloseTo(39.85);
  });

  test('the keel clearance is the depth minus the fall and the draught', () => {
    expect(computePlan().keelClearanceM).toBeCloseTo(3.2);
  });

  test('a seabed that dries has a depth of zero', () => {
    expect(computePlan({ tideFallM: 8 }).lowWaterDepthM).toBe(0);
  });

  test.each([
    { tideFallM: 3.7, draughtM: 1.8, expectedWarning: null },
    { tideFallM: 3.8, draughtM: 1.8, expectedWarning: 'lowClearance' },
    { tideFallM: 4.2, draughtM: 1.8, expectedWarning: 'aground' },
    { tideFallM: 3.5, draughtM: null, expectedWarning: null },
    { tideFallM: 4, draughtM: null, expectedWarning: 'shallow' },
    { tideFallM: 7, draughtM: null, expectedWarning: 'aground' },
  ])(
    'the warning is $expectedWarning when 6 m fall by $tideFallM m with draught $draughtM',
    ({ tideFallM, draughtM, expectedWarning }) => {
      expect(computePlan({ tideFallM }, { draughtM }).depthWarning).toBe(expectedWarning);
    },
  );
});
