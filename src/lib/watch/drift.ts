import { computeVectorBearingDeg } from '../swing/plane';
import { measureVelocity } from '../swing/recentTrack';
import { hasCurrentFix } from './selectors';
import type { WatchState } from './types';

export interface Drift {
  readonly speedMps: number;
  /** The true bearing towards which the boat moves. */
  readonly bearingDeg: number;
}

/** The boat's movement over the last minute. Null if it is within the GPS noise or the boat has no current position. */
export function getDrift(watch: WatchState): Drift | null {
  if (!hasCurrentFix(watch) || watch.pause || watch.suspension || watch.away) return null;
  const velocity = measureVelocity(watch.swing.samples, watch.fix.timeMs);
  return velocity && { speedMps: Math.hypot(velocity.x, velocity.y), bearingDeg: computeVectorBearingDeg(velocity) };
}
