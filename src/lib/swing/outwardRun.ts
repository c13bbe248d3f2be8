// A drag inside the circle. A boat on a straight rode is already as far from its anchor as it can be in that direction,
// so no swing or wind reversal takes it across a line at right angles to the rode, just beyond its track.
import { max, pairs } from 'd3-array';
import { z } from 'zod/v3';

import { computeDirectionRad, computePlaneDistanceM, projectOntoDirection } from './plane';
import { computeFilteredPosition, computeSustainedValue } from './recentTrack';
import { estimateRode, type Rode } from './rode';
import { computeMedian } from './statistics';
import { MEDIAN_SAMPLE_COUNT, type TrackBlock } from './track';
import type { SwingContext, SwingSample } from './types';

/** The line that the boat cannot cross while its anchor holds. */
export const outwardLimitSchema = z.object({
  /** From the anchor towards the boat. */
  directionRad: z.number(),
  /** Position of the line along `directionRad`. */
  alongM: z.number(),
});
export type OutwardLimit = Readonly<z.infer<typeof outwardLimitSchema>>;

/** The latest block may hold the start of a slow run, so the limit excludes it. */
const EXCLUDED_BLOCK_COUNT = 1;
/** In a calm the boat circles a point on its chain, a boat length or two away. */
const MIN_RADIUS_BOAT_LENGTHS = 2;
/** A boat that stays this close to one position has not swung, and its chain lies as it was set. */
const MAX_STATIONARY_DISTANCE_M = 25;
/** After a swing, a lighter load leaves a bend in the chain. */
const MIN_STRAIGHTENING_YAW_M = 1.5;
/** A weak yaw can be swell, so it needs more evidence. */
const MIN_WEAK_YAW_SIGNIFICANCE = 2.5;
/** Half an hour. */
const ADVANCE_BLOCK_COUNT = 6;
const ADVANCE_FACTOR = 1.5;

/** A gust lifts the chain and stretches the snubber by less than this. The reported accuracy is added to it. */
const MIN_RUN_M = 12;
/** The filtered position lags the boat by 20 s, so it has to show only a part of the run. */
const MIN_FILTERED_RUN_M = 10;
/** A boat at anchor does not accelerate to this speed, so a faster step is a jump of the GPS position. */
const MAX_RUN_SPEED_MPS = 2.5;

function isChainStraight(rode: Rode, blocks: readonly TrackBlock[], latest: TrackBlock, boatLengthM: number): boolean {
  if (rode.radiusM < MIN_RADIUS_BOAT_LENGTHS * boatLengthM) return false;
  if (rode.yawStrengthM >= MIN_STRAIGHTENING_YAW_M) return true;
  const hasSwung = blocks.some((block) => computePlaneDistanceM(block, latest) > MAX_STATIONARY_DISTANCE_M);
  return !hasSwung && rode.significance >= MIN_WEAK_YAW_SIGNIFICANCE;
}

/** A boat that has advanced in the last half hour may be straightening its chain, and is allowed to advance further. */
function createTrackLimit(blocks: readonly TrackBlock[], directionRad: number): OutwardLimit {
  const positionsM = blocks.map((block) => projectOntoDirection(block, directionRad));
  const extentM = Math.max(...positionsM);
  const advanceM = extentM - (max(positionsM.slice(0, -ADVANCE_BLOCK_COUNT)) ?? extentM);
  return { directionRad, alongM: extentM + ADVANCE_FACTOR * advanceM };
}

/** Returns null if neither the yaw nor a known anchor shows a straight rode. */
export function findOutwardLimit(allBlocks: readonly TrackBlock[], context: SwingContext): OutwardLimit | null {
  const blocks = allBlocks.slice(0, -EXCLUDED_BLOCK_COUNT);
  const latest = blocks.at(-1);
  if (!latest) return null;

  const { anchor, boatLengthM } = context;
  const rode = estimateRode(blocks);
  if (rode && isChainStraight(rode, blocks, latest, boatLengthM)) return createTrackLimit(blocks, rode.directionRad);
  if (!anchor || anchor.reachM === null) return null;

  const { directionRad, alongM } = createTrackLimit(blocks, computeDirectionRad(anchor.position, latest));
  return {
    directionRad,
    alongM: Math.max(alongM, projectOntoDirection(anchor.position, directionRad) + anchor.reachM),
  };
}

/** Returns how far the boat has stayed beyond `limit`, less the usual accuracy. */
export function computeOvershootM({ directionRad, alongM }: OutwardLimit, samples: readonly SwingSample[]): number {
  const positionM = computeSustainedValue(samples, (sample) => projectOntoDirection(sample, directionRad));
  return positionM - alongM - computeMedian(samples.slice(-MEDIAN_SAMPLE_COUNT).map(({ accuracyM }) => accuracyM));
}

/** Returns how far the filtered position lies beyond `limit`. */
export function computeAdvanceM({ directionRad, alongM }: OutwardLimit, samples: readonly SwingSample[]): number {
  return projectOntoDirection(computeFilteredPosition(samples), directionRad) - alongM;
}

/** True if one step took the position farther out than it had been, faster than a boat moves. */
function hasOutwardJump(samples: readonly SwingSample[], directionRad: number): boolean {
  let farthestM = -Infinity;
  return pairs(samples).some(([from, to]) => {
    farthestM = Math.max(farthestM, projectOntoDirection(from, directionRad));
    return projectOntoDirection(to, directionRad) - farthestM > (MAX_RUN_SPEED_MPS * (to.timeMs - from.timeMs)) / 1000;
  });
}

/** `samples` are those of the last few minutes. A jump among them postpones the result until it has left them. */
export function isRunningOutward(limit: OutwardLimit, samples: readonly SwingSample[]): boolean {
  return (
    computeOvershootM(limit, samples) > MIN_RUN_M &&
    computeAdvanceM(limit, samples) > MIN_FILTERED_RUN_M &&
    !hasOutwardJump(samples, limit.directionRad)
  );
}
