// Derives from the swing analysis whether the anchor holds or has moved.
import { computeVectorBearingDeg } from '../swing/plane';
import { getWatchStatus } from './selectors';
import type { WatchState } from './types';

/** Times are watch times. */
export type HoldingVerdict =
  /** The track is too short, or the boat has moved too recently, to show that the anchor holds. */
  | { readonly kind: 'tooEarly' }
  /** `sweepDeg` is the angle through which the boat has swung; null if the anchor's position is unknown. */
  | { readonly kind: 'holding'; readonly sinceMs: number; readonly sweepDeg: number | null }
  /** `distanceM` is a lower bound of the whole movement, and `timeMs` is the time of the latest detection. */
  | {
      readonly kind: 'crept' | 'dragged';
      readonly distanceM: number;
      readonly bearingDeg: number;
      readonly timeMs: number;
    };

/**
 * A detected movement is reported until the user re-anchors, lets out chain or resets the centre. Otherwise the result
 * is null while the boat is not watched or is beyond a limit, because the track then supports no claim.
 */
export function getHoldingVerdict(watch: WatchState): HoldingVerdict | null {
  const { movement, holding } = watch.swing;
  if (movement) {
    const { kind, timeMs, offset } = movement;
    return { kind, timeMs, distanceM: Math.hypot(offset.x, offset.y), bearingDeg: computeVectorBearingDeg(offset) };
  }
  if (getWatchStatus(watch) !== 'active') return null;
  return holding ? { kind: 'holding', ...holding } : { kind: 'tooEarly' };
}
