// The radius that setup suggests, and its assessment of the radius that the user has set.
import type { LastSetup } from '../lastSetup';
import { clampToRange, LIMITS } from '../limits';
import { computeDefaultRadiusM } from '../watch/circle';
import { getPresetRode, type SetupPreset } from './preset';
import { computeSwingRadiusM, type Rode } from './rode';

const SUGGESTION_STEP_M = 5;
/** Radii are displayed as whole numbers, so a smaller shortfall is not visible. */
const RADIUS_TOLERANCE_M = 0.5;
/** Around an anchor, a radius below this many boat lengths leaves no room for a usual length of chain. */
const MIN_ANCHOR_RADIUS_BOAT_LENGTHS = 3;

export interface RadiusContext {
  readonly boatLengthM: number;
  /** The boat's distance from the anchor; null if the circle is centred on the boat. */
  readonly anchorDistanceM: number | null;
  /** The distance from the centre to the far side of the swing, if the track has located the anchor. */
  readonly locatedReachM?: number;
}

export type RadiusAdvice =
  | { readonly kind: 'holdsWindShift' | 'smallForWindShift'; readonly requiredRadiusM: number }
  | { readonly kind: 'holdsChain' | 'smallForChain'; readonly requiredRadiusM: number; readonly chainM: number }
  | { readonly kind: 'nearAnchor' | 'anchorDistance'; readonly distanceM: number };

/** The boat's distance from the anchor plus its length, rounded up. */
export function suggestAnchorRadiusM(distanceM: number, boatLengthM: number): number {
  return clampToRange(Math.ceil((distanceM + boatLengthM) / SUGGESTION_STEP_M) * SUGGESTION_STEP_M, LIMITS.radiusM);
}

/** A circle centred on the boat must contain the far side of the swing. The result can exceed `LIMITS.radiusM`. */
function computeWindShiftRadiusM(rode: Rode | null, boatLengthM: number): number {
  return rode ? 2 * computeSwingRadiusM(rode, boatLengthM) : computeDefaultRadiusM(boatLengthM);
}

/** The Simple radius until the user sets one. `preset` takes precedence over `lastSetup`. */
export function suggestRadiusM(
  { boatLengthM, anchorDistanceM }: RadiusContext,
  preset: SetupPreset | null,
  lastSetup: LastSetup,
): number {
  const rode = getPresetRode(preset);
  if (anchorDistanceM === null) {
    const knownRadiusM = preset?.boatRadiusM ?? (rode ? null : lastSetup.boatRadiusM);
    return clampToRange(knownRadiusM ?? computeWindShiftRadiusM(rode, boatLengthM), LIMITS.radiusM);
  }
  const knownRadiusM =
    preset?.anchorRadiusM ?? (rode ? computeSwingRadiusM(rode, boatLengthM) : lastSetup.anchorRadiusM);
  return Math.max(knownRadiusM ?? 0, suggestAnchorRadiusM(anchorDistanceM, boatLengthM));
}

export function getRadiusAdvice(
  radiusM: number,
  { boatLengthM, anchorDistanceM, locatedReachM = 0 }: RadiusContext,
  rode: Rode | null,
): RadiusAdvice {
  const isSmallerThan = (requiredRadiusM: number): boolean => radiusM < requiredRadiusM - RADIUS_TOLERANCE_M;
  if (anchorDistanceM === null) {
    const requiredRadiusM = Math.max(computeWindShiftRadiusM(rode, boatLengthM), locatedReachM);
    return { kind: isSmallerThan(requiredRadiusM) ? 'smallForWindShift' : 'holdsWindShift', requiredRadiusM };
  }
  if (rode) {
    const requiredRadiusM = computeSwingRadiusM(rode, boatLengthM);
    return {
      kind: isSmallerThan(requiredRadiusM) ? 'smallForChain' : 'holdsChain',
      requiredRadiusM,
      chainM: rode.chainM,
    };
  }
  const isChainSlack = anchorDistanceM < boatLengthM && isSmallerThan(MIN_ANCHOR_RADIUS_BOAT_LENGTHS * boatLengthM);
  return { kind: isChainSlack ? 'nearAnchor' : 'anchorDistance', distanceM: anchorDistanceM };
}
