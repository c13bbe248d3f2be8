// Reduces samples to the two series that the analysis reads: 20-second points and 5-minute blocks.
import type { PlanePoint } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { computePlaneDistanceM, subtractPoints } from './plane';
import { computeCentroid, computeCovariance, computeMean, computeMedian, type Covariance } from './statistics';
import type { SwingSample } from './types';

export const BLOCK_DURATION_MS = 5 * MINUTE_MS;

/** Short enough to resolve the yaw, whose period is 100 s or more. */
const POINT_DURATION_MS = 20_000;
const MIN_BLOCK_POINT_COUNT = 5;
/** A multipath spike lasts up to 20 s, or 4 samples, so it cannot move the median of 9. */
const MEDIAN_SAMPLE_COUNT = 9;
const MIN_SPIKE_M = 6;
/** A fast boat is also far from the median where it turns. */
const MIN_SPIKE_STEPS = 3;

/** The boat's mean position over 20 seconds. */
export interface MeanPoint extends SwingSample {
  /** Root mean square distance of the samples from their mean. */
  readonly spreadM: number;
}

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

function listSteps(points: readonly PlanePoint[]): PlanePoint[] {
  return points.slice(1).map((point, index) => subtractPoints(point, points[index] ?? point));
}

function removeSpikes(samples: readonly SwingSample[]): SwingSample[] {
  const medianStepM = samples.length > 1 ? computeMedian(listSteps(samples).map(({ x, y }) => Math.hypot(x, y))) : 0;
  const maxDistanceM = Math.max(MIN_SPIKE_M, MIN_SPIKE_STEPS * medianStepM);
  return samples.filter((sample, index) => {
    const centredStart = index - (MEDIAN_SAMPLE_COUNT - 1) / 2;
    const start = Math.max(0, Math.min(centredStart, samples.length - MEDIAN_SAMPLE_COUNT));
    const neighbours = samples.slice(start, start + MEDIAN_SAMPLE_COUNT);
    const median = { x: computeMedian(neighbours.map(({ x }) => x)), y: computeMedian(neighbours.map(({ y }) => y)) };
    return computePlaneDistanceM(median, sample) <= maxDistanceM;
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

function createPoint(samples: readonly SwingSample[]): MeanPoint {
  const { xx, yy } = computeCovariance(samples);
  return { ...computeMeanSample(samples), spreadM: roundToHundredths(Math.sqrt(xx + yy)) };
}

function createBlock(points: readonly SwingSample[]): TrackBlock {
  const { xx, xy, yy } = computeCovariance(listSteps(points));
  return {
    ...computeMeanSample(points),
    steps: { xx: roundToHundredths(xx), xy: roundToHundredths(xy), yy: roundToHundredths(yy) },
  };
}

export function reduceToPoints(samples: readonly SwingSample[]): MeanPoint[] {
  return splitByDuration(removeSpikes(samples), POINT_DURATION_MS).map(createPoint);
}

export function reduceToBlocks(points: readonly SwingSample[]): TrackBlock[] {
  return splitByDuration(points, BLOCK_DURATION_MS)
    .filter((group) => group.length >= MIN_BLOCK_POINT_COUNT)
    .map(createBlock);
}
