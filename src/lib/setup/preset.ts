import { clampToRange, LIMITS } from '../limits';
import type { StaySetup } from '../log/places';
import type { ChainPlanInput } from './chainPlan';
import { createRode, type Rode } from './rode';

/** The values that "Use" fills in, from the chain helper or from an earlier stay. */
export interface SetupPreset {
  readonly chainM: number | null;
  readonly depthM: number | null;
  /** For a circle centred on the boat. */
  readonly boatRadiusM: number | null;
  /** For a circle centred on the anchor. */
  readonly anchorRadiusM: number | null;
  /** Null for a preset from an earlier stay. */
  readonly planInput: ChainPlanInput | null;
}

export function createPlanPreset(planInput: ChainPlanInput, chainM: number): SetupPreset {
  return { chainM, depthM: planInput.depthM, boatRadiusM: null, anchorRadiusM: null, planInput };
}

export function createStayPreset({ chainM, depthM, radiusM, isAnchorCentred }: StaySetup): SetupPreset {
  const rodeValues = { chainM, depthM, planInput: null };
  if (!isAnchorCentred) return { ...rodeValues, boatRadiusM: radiusM, anchorRadiusM: null };
  // Around the boat, the same swing needs its diameter. A known chain length gives that value directly.
  const boatRadiusM = chainM === null ? clampToRange(2 * radiusM, LIMITS.radiusM) : null;
  return { ...rodeValues, boatRadiusM, anchorRadiusM: radiusM };
}

export function getPresetRode(preset: SetupPreset | null): Rode | null {
  return preset && createRode(preset.chainM, preset.depthM, preset.planInput?.tideFallM);
}
