// Reduces samples to the two series that the analysis reads: 20-second points and 5-minute blocks.
import { computePlaneDistanceM, subtractPoints } from './plane';
import { computeCentroid, computeCovariance, computeMean, computeMedian, type Covariance } from './statistics';
import type { SwingSample } from './types';

export const MINUTE_MS = 60_000;
export const BLOCK_DURATION_MS = 5 * MINUTE_MS;

/** Short enough to resolve the yaw, whose period is 100 s or more. */
const POINT_DURATION_MS = 20_000;
const MIN_BLOCK_POINT_COUNT = 5;
/** A multipath spike lasts up to 20 s, or 4 samples, so it cannot move the median of 9. */
const MEDIAN_SAMPLE_COUNT = 9;
const MAX_MEDIAN_DISTANCE_M = 6;

/** The boat's mean position over 5 minutes. */
export interface TrackBlock extends SwingSample {
  /** Covariance of the steps between points. Differencing removes the slow GPS wander and leaves the yaw. */
  readonly steps: Covariance;
}

/** Two decimals keep the stored history short. */
export function roundToHundredths(value: number): number {
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(value * 100) / 100 + 0;
}

export function computeMeanSample(samples: readonly SwingSample[]): SwingSample {
  const { x, y } = computeCentroid(samples);
  const timeMs = Math.round(computeMean(samples, (sample) => sample.timeMs));
  return { timeMs, x: roundToHundredths(x), y: roundToHundredths(y) };
}

export function selectAfter<Item extends { readonly timeMs: number }>(items: readonly Item[], startMs: number): Item[] {
  return items.filter(({ timeMs }) => timeMs > startMs);
}

function removeSpikes(samples: readonly SwingSample[]): SwingSample[] {
  return samples.filter((sample, index) => {
    const centredStart = index - (MEDIAN_SAMPLE_COUNT - 1) / 2;
    const start = Math.max(0, Math.min(centredStart, samples.length - MEDIAN_SAMPLE_COUNT));
    const neighbours = samples.slice(start, start + MEDIAN_SAMPLE_COUNT);
    const median = { x: computeMedian(neighbours.map(({ x }) => x)), y: computeMedian(neighbours.map(({ y }) => y)) };
    return computePlaneDistanceM(median, sample) <= MAX_MEDIAN_DISTANCE_M;
  });
}

/** Splits chronological samples into consecutive groups that each span less than `durationMs`. */
function splitByDuration(samples: readonly SwingSample[], durationMs: number): SwingSample[][] {
  const groups: SwingSample[][] = [];
  let groupEndMs = -Infinity;
  for (const sample of samples) {
    if (sample.timeMs >= groupEndMs) {
      groups.push([]);
      groupEndMs = sample.timeMs + durationMs;
    }
    groups[groups.length - 1]?.push(sample);
  }
  return groups;
}

function createBlock(points: readonly SwingSample[]): TrackBlock {
  const steps = points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? [subtractPoints(point, previous)] : [];
  });
  const { xx, xy, yy } = computeCovariance(steps);
  return {
    ...computeMeanSample(points),
    steps: { xx: roundToHundredths(xx), xy: roundToHundredths(xy), yy: roundToHundredths(yy) },
  };
}

export function reduceToPoints(samples: readonly SwingSample[]): SwingSample[] {
  return splitByDuration(removeSpikes(samples), POINT_DURATION_MS).map(computeMeanSample);
}

export function reduceToBlocks(points: readonly SwingSample[]): TrackBlock[] {
  return splitByDuration(points, BLOCK_DURATION_MS)
    .filter((group) => group.length >= MIN_BLOCK_POINT_COUNT)
    .map(createBlock);
}
