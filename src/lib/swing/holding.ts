// The time since which the track shows that the anchor has held. The absence of an alarm alone does not show it.
import { MINUTE_MS } from '../time';
import type { SwingHistory } from './analyseSwing';
import { computePlaneDistanceM, projectOntoDirection, subtractPoints } from './plane';
import { computeMeanPoint, listBlockRuns, selectAfter } from './track';
import type { KnownAnchor, SwingContext, TimedPoint } from './types';
import { MIN_LOADED_YAW_M, measureYaw, type Yaw } from './yaw';

/** Means of 15 minutes. */
const MEAN_BLOCK_COUNT = 3;
const RECENT_DURATION_MS = 30 * MINUTE_MS;
/** The boat may still be falling back on its chain when the track starts. */
const START_TOLERANCE_MS = 15 * MINUTE_MS;
const MAX_ALONG_M = 8;
/** A veer of the wind moves the boat this far along its yaw axis. */
const MAX_ACROSS_M = 20;
/** A boat that has moved since the start must stay for longer than a creep of 8 m/h takes to cover `MAX_ALONG_M`. */
const MIN_STAY_DURATION_MS = 90 * MINUTE_MS;
/** A position this far out lies on the swing circle of a located anchor. One further in may precede a drag. */
const MIN_SWING_REACH_FRACTION = 0.6;

function isSamePosition(first: TimedPoint, second: TimedPoint, { axisRad, strengthM }: Yaw): boolean {
  const offset = subtractPoints(second, first);
  const maxAcrossM = strengthM >= MIN_LOADED_YAW_M ? MAX_ACROSS_M : MAX_ALONG_M;
  const alongFraction = projectOntoDirection(offset, axisRad + Math.PI / 2) / MAX_ALONG_M;
  return Math.hypot(alongFraction, projectOntoDirection(offset, axisRad) / maxAcrossM) <= 1;
}

/** Returns the distance from the anchor divided by its reach, or Infinity if either is unknown. */
function computeReachFraction(point: TimedPoint, anchor: KnownAnchor | null): number {
  return anchor?.reachM ? computePlaneDistanceM(anchor.position, point) / anchor.reachM : Infinity;
}

/**
 * A dragged boat does not come back, so the anchor has held since the boat first lay where it lies now, or on the circle
 * on which it now swings. Within reach of the position that the user gave, it has held since the start of the history.
 * Returns null if the track shows none of these.
 * `earlierStartMs` is the previous result, which can be older than the blocks that the history still holds.
 */
export function findHoldingStartMs(
  { blocks, startTimeMs }: SwingHistory,
  earlierStartMs: number | null,
  { timeMs, anchor }: SwingContext,
): number | null {
  const recentBlocks = selectAfter(blocks, timeMs - RECENT_DURATION_MS);
  const means = listBlockRuns(blocks, MEAN_BLOCK_COUNT).map(computeMeanPoint);
  const earlierMeans = means.slice(0, -MEAN_BLOCK_COUNT);
  const [oldest] = earlierMeans;
  const latest = means.at(-1);
  if (!oldest || !latest || recentBlocks.length < MEAN_BLOCK_COUNT) return null;
  const isWithinReach = computeReachFraction(latest, anchor) <= 1;
  if (isWithinReach && !anchor?.isLocated) return startTimeMs;

  const yaw = measureYaw(recentBlocks);
  const first = earlierMeans.find(
    (mean) =>
      isSamePosition(mean, latest, yaw) ||
      (isWithinReach && computeReachFraction(mean, anchor) >= MIN_SWING_REACH_FRACTION),
  );
  if (!first) return null;
  const isOldest = first.timeMs - oldest.timeMs <= START_TOLERANCE_MS;
  const hasWholeTrack = oldest.timeMs - startTimeMs <= START_TOLERANCE_MS;
  if (isOldest && hasWholeTrack) return startTimeMs;
  if (!isWithinReach && latest.timeMs - first.timeMs < MIN_STAY_DURATION_MS) return null;
  return isOldest ? Math.min(first.timeMs, earlierStartMs ?? Infinity) : first.timeMs;
}
