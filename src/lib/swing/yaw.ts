import { computeMean, computePrincipalAxes } from './statistics';
import type { TrackBlock } from './track';

/** A boat under load sails from side to side, at right angles to its rode. */
export interface Yaw {
  /** Direction of the side-to-side movement, in [-π/2, π/2]. */
  readonly axisRad: number;
  /** Root mean square of the 20-second steps along the axis, less the noise. It grows with the load on the chain. */
  readonly strengthM: number;
}

/** Swell and GPS noise alone reach this strength, so a weaker yaw does not show a load. */
export const MIN_LOADED_YAW_M = 1.1;

export function measureYaw(blocks: readonly TrackBlock[]): Yaw {
  const { major, minor, axisRad } = computePrincipalAxes({
    xx: computeMean(blocks, ({ steps }) => steps.xx),
    xy: computeMean(blocks, ({ steps }) => steps.xy),
    yy: computeMean(blocks, ({ steps }) => steps.yy),
  });
  return { axisRad, strengthM: Math.sqrt(major - minor) };
}
