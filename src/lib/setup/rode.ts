import { clampToRange, LIMITS } from '../limits';
import { computeScopeM } from '../watch/circle';

export interface Rode {
  readonly chainM: number;
  /** The current depth. */
  readonly depthM: number;
  /** The current depth minus the depth at low water. */
  readonly tideFallM: number;
}

/** Null without a chain length. An unknown depth counts as zero, which gives the widest swing. */
export function createRode(chainM: number | null, depthM: number | null, tideFallM = 0): Rode | null {
  return chainM === null ? null : { chainM, depthM: depthM ?? 0, tideFallM };
}

/** The stern's greatest distance from the anchor, which it reaches at low water with a straight chain. */
export function computeSwingRadiusM({ chainM, depthM, tideFallM }: Rode, boatLengthM: number): number {
  return clampToRange(computeScopeM(chainM, Math.max(depthM - tideFallM, 0)) + boatLengthM, LIMITS.radiusM);
}
