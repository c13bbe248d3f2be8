import { DEFAULT_SETUP } from '../../../src/lib/lastSetup';
import { createStayPreset } from '../../../src/lib/setup/preset';
import { getRadiusAdvice, suggestRadiusM } from '../../../src/lib/setup/radius';

const ON_BOAT = { boatLengthM: 10, anchorDistanceM: null };
const ON_ANCHOR = { boatLengthM: 10, anchorDistanceM: 31 };
/** Spans 40 m, so the swing radius is 50 m. */
const RODE = { chainM: 41, depthM: 9, tideFallM: 0 };

describe('the suggested radius', () => {
  test.each([
    ['9 boat lengths around the boat', { ...ON_BOAT, boatLengthM: 12 }, 108],
    ['at most 300 m around the boat', { ...ON_BOAT, boatLengthM: 40 }, 300],
    ['the distance plus a boat length around the anchor, rounded up to 5 m', ON_ANCHOR, 45],
    ['at least 10 m around the anchor', { boatLengthM: 3, anchorDistanceM: 0 }, 10],
  ])('is %s', (_name, context, expectedRadiusM) => {
    expect(suggestRadiusM(context, null, DEFAULT_SETUP)).toBe(expectedRadiusM);
  });

  test('contains the boat even if the remembered radius does not', () => {
    expect(suggestRadiusM(ON_ANCHOR, null, { ...DEFAULT_SETUP, anchorRadiusM: 20 })).toBe(45);
  });

  test.each([
    ['around the anchor is its radius', ON_ANCHOR, RODE, 55],
    ['around the boat is the diameter of its swing', ON_BOAT, RODE, 100],
    ['around the boat is twice its radius without a chain length', ON_BOAT, { chainM: null, depthM: null }, 110],
  ])('from an earlier anchor-centred stay %s', (_name, context, rode, expectedRadiusM) => {
    const preset = createStayPreset({ ...rode, radiusM: 55, isAnchorCentred: true });
    expect(suggestRadiusM(context, preset, DEFAULT_SETUP)).toBe(expectedRadiusM);
  });
});

test.each([
  ['holdsWindShift', 90, ON_BOAT, null],
  ['smallForWindShift', 89, ON_BOAT, null],
  ['smallForWindShift', 90, ON_BOAT, RODE],
  ['holdsChain', 50, ON_ANCHOR, RODE],
  ['smallForChain', 45, ON_ANCHOR, RODE],
  ['anchorDistance', 45, ON_ANCHOR, null],
])('the advice is %s for %d m with %j and rode %j', (expectedKind, radiusM, context, rode) => {
  expect(getRadiusAdvice(radiusM, context, rode).kind).toBe(expectedKind);
});
