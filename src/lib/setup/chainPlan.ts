// The calculation behind "How much chain?".
import { LIMITS } from '../limits';
import type { Settings } from '../settings';
import { convertToMetres, type Units } from '../units';
import { computeSwingRadiusM } from './rode';

export const DEFAULT_BOW_HEIGHT_M = 1;
const MIN_KEEL_CLEARANCE_M = 0.5;
/** Without a draught, a low-water depth below this value may be too shallow for a cruising yacht. */
const MIN_DEPTH_WITHOUT_DRAUGHT_M = 2.5;
const CHAIN_STEPS: Readonly<Record<Units, number>> = { metres: 1, feet: 5 };
/** Absorbs floating-point error in sums of decimal inputs. */
const EPSILON = 1e-6;

export interface ChainPlanInput {
  readonly depthM: number;
  readonly tideRiseM: number;
  readonly tideFallM: number;
  /** Chain length divided by the height of the bow above the seabed at high water. */
  readonly scopeRatio: number;
}

export type DepthWarning = 'aground' | 'lowClearance' | 'shallow';
/** The limit that `requiredChainM` exceeds. */
export type ChainWarning = 'chainOnBoard' | 'inputLimit';

export interface ChainPlan {
  readonly highWaterDepthM: number;
  /** Zero if the seabed dries. */
  readonly lowWaterDepthM: number;
  readonly requiredChainM: number;
  /** `requiredChainM`, limited to the chain on board and to `LIMITS.chainM`. */
  readonly chainM: number;
  /** The scope ratio that `chainM` gives at high water. */
  readonly actualScopeRatio: number;
  readonly swingRadiusM: number;
  /** At low water; negative when aground, and null without a draught. */
  readonly keelClearanceM: number | null;
  readonly depthWarning: DepthWarning | null;
  readonly chainWarning: ChainWarning | null;
}

type PlanSettings = Pick<Settings, 'boatLengthM' | 'bowHeightM' | 'draughtM' | 'chainOnBoardM' | 'units'>;

/** The divisor of the scope ratio. */
export function computeBowAboveSeabedM(highWaterDepthM: number, bowHeightM: number | null): number {
  return highWaterDepthM + (bowHeightM ?? DEFAULT_BOW_HEIGHT_M);
}

export function computeChainPlan(input: ChainPlanInput, settings: PlanSettings): ChainPlan {
  const { depthM, tideRiseM, tideFallM, scopeRatio } = input;
  const { boatLengthM, bowHeightM, draughtM, chainOnBoardM, units } = settings;
  const highWaterDepthM = depthM + tideRiseM;
  const lowWaterDepthM = Math.max(depthM - tideFallM, 0);
  const bowAboveSeabedM = computeBowAboveSeabedM(highWaterDepthM, bowHeightM);

  const stepM = convertToMetres(CHAIN_STEPS[units], units);
  const requiredChainM = Math.ceil((bowAboveSeabedM * scopeRatio) / stepM - EPSILON) * stepM;
  const chainM = Math.min(requiredChainM, chainOnBoardM ?? Infinity, LIMITS.chainM.max);
  const limit = chainM === chainOnBoardM ? 'chainOnBoard' : 'inputLimit';
  const keelClearanceM = draughtM === null ? null : lowWaterDepthM - draughtM;

  return {
    highWaterDepthM,
    lowWaterDepthM,
    requiredChainM,
    chainM,
    actualScopeRatio: chainM / bowAboveSeabedM,
    swingRadiusM: computeSwingRadiusM({ chainM, depthM, tideFallM }, boatLengthM),
    keelClearanceM,
    depthWarning: getDepthWarning(lowWaterDepthM, keelClearanceM),
    chainWarning: requiredChainM - chainM > EPSILON ? limit : null,
  };
}

function getDepthWarning(lowWaterDepthM: number, keelClearanceM: number | null): DepthWarning | null {
  if ((keelClearanceM ?? lowWaterDepthM) < EPSILON) return 'aground';
  if (keelClearanceM === null) return lowWaterDepthM < MIN_DEPTH_WITHOUT_DRAUGHT_M ? 'shallow' : null;
  return keelClearanceM < MIN_KEEL_CLEARANCE_M - EPSILON ? 'lowClearance' : null;
}
