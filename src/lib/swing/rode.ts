// The direction of the rode, from the yaw alone. The yaw is an arc around the anchor, so its axis is at right angles to
// the rode and its ends bend towards the anchor. Swell also moves the boat along an axis, but in a straight line.
import { greatest, sum } from 'd3-array';

import type { PlanePoint } from '../geo/geodesy';
import { projectOntoDirection } from './plane';
import type { TrackBlock } from './track';
import { measureYaw } from './yaw';

export interface Rode {
  /** From the anchor towards the boat. */
  readonly directionRad: number;
  /** The arc's curvature divided by its standard error. Below about 2, `directionRad` may be reversed. */
  readonly significance: number;
  /** Radius of the arc. It is about 1.3 times the length of the chain that moves, plus the distance to the phone. */
  readonly radiusM: number;
  readonly yawStrengthM: number;
}

const BLOCK_STEP_COUNT = 14;
/** Least variance of a step, in square metres. It keeps a smoothed or interpolated track from seeming exact. */
const MIN_STEP_VARIANCE = 0.04;
/** No rode is this long, so a flatter arc is a straight oscillation. */
const MAX_RADIUS_M = 250;
/** From 15 minutes to 4 hours: a strong yaw shows its curvature in a short window, a weak one in a long window. */
const WINDOW_BLOCK_COUNTS = [3, 6, 12, 24, 48] as const;
const CONCLUSIVE_SIGNIFICANCE = 3.5;
export const MIN_SIGNIFICANCE = 2;

/** Returns the covariance of a block's steps along the unit vectors `first` and `second`. */
function projectCovariance({ steps }: TrackBlock, first: PlanePoint, second: PlanePoint): number {
  return (
    steps.xx * first.x * second.x + steps.xy * (first.x * second.y + first.y * second.x) + steps.yy * first.y * second.y
  );
}

/**
 * Regresses the steps along the rode (`u`) on the steps of half the squared position across it (`v`). On an arc of
 * radius R, `u = -v² / 2R`, so the slope is the curvature. Each block's `w` is moved to the common origin of `v`.
 */
export function measureRode(blocks: readonly TrackBlock[]): Rode {
  const { axisRad, strengthM } = measureYaw(blocks);
  const across = { x: Math.cos(axisRad), y: Math.sin(axisRad) };
  const along = { x: -across.y, y: across.x };
  const moments = blocks.map((block) => ({
    v: projectOntoDirection(block, axisRad),
    uu: Math.max(MIN_STEP_VARIANCE, projectCovariance(block, along, along)),
    uv: projectCovariance(block, along, across),
    vv: projectCovariance(block, across, across),
    uw: block.steps.xw * along.x + block.steps.yw * along.y,
    vw: block.steps.xw * across.x + block.steps.yw * across.y,
    ww: block.steps.ww,
  }));
  // With this origin, an error in the axis does not affect the slope.
  const originM = sum(moments, ({ v, vv, vw }) => v * vv + vw) / sum(moments, ({ vv }) => vv);
  const terms = moments.map(({ v, uu, uv, vv, uw, vw, ww }) => ({
    covariance: uw + (v - originM) * uv,
    variance: ww + 2 * (v - originM) * vw + (v - originM) ** 2 * vv,
    noise: uu / BLOCK_STEP_COUNT,
  }));
  const covariance = sum(terms, (term) => term.covariance);
  const radiusM = sum(terms, ({ variance }) => variance) / Math.abs(covariance);
  const standardError = Math.sqrt(sum(terms, ({ variance, noise }) => variance * noise));
  return {
    directionRad: axisRad + (covariance < 0 ? Math.PI / 2 : -Math.PI / 2),
    significance: radiusM > 0 && radiusM <= MAX_RADIUS_M ? Math.abs(covariance) / standardError : 0,
    radiusM,
    yawStrengthM: strengthM,
  };
}

/** Returns the rode from the shortest conclusive window of the latest blocks, or else from the most significant one. */
export function estimateRode(blocks: readonly TrackBlock[]): Rode | null {
  if (blocks.length < WINDOW_BLOCK_COUNTS[0]) return null;
  const rodes = WINDOW_BLOCK_COUNTS.map((count) => measureRode(blocks.slice(-count)));
  const rode =
    rodes.find(({ significance }) => significance >= CONCLUSIVE_SIGNIFICANCE) ??
    greatest(rodes, ({ significance }) => significance);
  return rode && rode.significance >= MIN_SIGNIFICANCE ? rode : null;
}
