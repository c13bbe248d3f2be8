import type { PlanePoint } from '../geo/geodesy';
import { subtractPoints } from './plane';
import { computeMean, computePrincipalAxes } from './statistics';
import type { TrackBlock } from './track';

/** A boat under load sails from side to side, at right angles to its rode. */
export interface Yaw {
  /** Direction of the side-to-side movement, in [-π/2, π/2]. */
  readonly axisRad: number;
  /** Root mean square of the 20-second steps along the axis, less the noise. It grows with the load on the chain. */
  readonly strengthM: number;
  /** Root mean square of the steps across the axis. */
  readonly noiseM: number;
}

/** Swell and GPS noise alone reach this strength, so a weaker yaw does not show a load. */
export const MIN_LOADED_YAW_M = 1.1;

export function measureYaw(blocks: readonly TrackBlock[]): Yaw {
  const { major, minor, axisRad } = computePrincipalAxes({
    xx: computeMean(blocks, ({ steps }) => steps.xx),
    xy: computeMean(blocks, ({ steps }) => steps.xy),
    yy: computeMean(blocks, ({ steps }) => steps.yy),
  });
  return { axisRad, strengthM: Math.sqrt(major - minor), noiseM: Math.sqrt(minor) };
}

/** Returns the variance of the steps towards and away from `centre`, which is 0 for any arc around it. */
export function computeRadialStepVariance(block: TrackBlock, centre: PlanePoint): number {
  const { x, y } = subtractPoints(block, centre);
  const { xx, xy, yy, xw, yw, ww } = block.steps;
  return (ww + 2 * (x * xw + y * yw) + x * x * xx + 2 * x * y * xy + y * y * yy) / (x * x + y * y);
}
