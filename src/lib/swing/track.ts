// Reduces samples to the two series that the analysis reads: 20-second points and 5-minute blocks.
import { median, pairs } from 'd3-array';
import { z } from 'zod/v3';

import type { PlanePoint } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { computePlaneDistanceM, subtractPoints } from './plane';
import { computeCentroid, computeCovariance, computeMean, computeMedianPoint } from './statistics';
import { timedPointSchema, type TimedPoint } from './types';

export const BLOCK_DURATION_MS = 5 * MINUTE_MS;

/** Short enough to resolve the yaw, whose period is 100 s or more. */
const POINT_DURATION_MS = 20_000;
const MIN_BLOCK_POINT_COUNT = 5;
/** A multipath spike lasts up to 20 s, or 4 samples, so it cannot move the median of 9. */
export const MEDIAN_SAMPLE_COUNT = 9;
const MIN_SPIKE_M = 6;
/** A fast boat is also far from the median where it turns. */
const MIN_SPIKE_STEPS = 3;

/** The boat's mean position over 20 seconds. */
export const meanPointSchema = timedPointSchema.extend({
  /** Root mean square distance of the samples from their mean. */
  spreadM: z.number(),
});

/** The boat's mean position over 5 minutes. */
export const trackBlockSchema = timedPointSchema.extend({
  /**
   * Covariances of the steps between points, in `x`, `y` and `w`, which is half the squared distance from the block's
   * mean position. Differencing removes the slow GPS wander. `x` and `y` give the yaw's axis, and `w` its curvature.
   */
  steps: z.object({ xx: z.number(), xy: z.number(), yy: z.number(), xw: z.number(), yw: z.number(), ww: z.number() }),
});

export type MeanPoint = Readonly<z.infer<typeof meanPointSchema>>;
export type TrackBlock = Readonly<z.infer<typeof trackBlockSchema>>;

/** Two decimals keep the stored history short. */
export function roundToHundredths(value: number): number {
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return Math.round(value * 100) / 100 + 0;
}

export function computeMeanPoint(samples: readonly TimedPoint[]): TimedPoint {
  const { x, y } = computeCentroid(samples);
  const timeMs = Math.round(computeMean(samples, (sample) => sample.timeMs));
  return { timeMs, x: roundToHundredths(x), y: roundToHundredths(y) };
}

export function selectAfter<Item extends { readonly timeMs: number }>(items: readonly Item[], startMs: number): Item[] {
  return items.filter(({ timeMs }) => timeMs > startMs);
}

function removeSpikes(samples: readonly TimedPoint[]): TimedPoint[] {
  const medianStepM = median(pairs(samples, computePlaneDistanceM)) ?? 0;
  const maxDistanceM = Math.max(MIN_SPIKE_M, MIN_SPIKE_STEPS * medianStepM);
  return samples.filter((sample, index) => {
    const centredStart = index - (MEDIAN_SAMPLE_COUNT - 1) / 2;
    const start = Math.max(0, Math.min(centredStart, samples.length - MEDIAN_SAMPLE_COUNT));
    const neighbours = samples.slice(start, start + MEDIAN_SAMPLE_COUNT);
    return computePlaneDistanceM(computeMedianPoint(neighbours), sample) <= maxDistanceM;
  });
}

/** Splits chronological samples into consecutive groups that each span less than `durationMs`. */
function splitByDuration(samples: readonly TimedPoint[], durationMs: number): TimedPoint[][] {
  const groups: TimedPoint[][] = [];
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

function createPoint(samples: readonly TimedPoint[]): MeanPoint {
  const { xx, yy } = computeCovariance(samples);
  return { ...computeMeanPoint(samples), spreadM: roundToHundredths(Math.sqrt(xx + yy)) };
}

function createBlock(points: readonly TimedPoint[]): TrackBlock {
  const mean = computeMeanPoint(points);
  const getW = (point: PlanePoint): number => computePlaneDistanceM(mean, point) ** 2 / 2;
  const steps = pairs(points, (from, to) => ({ ...subtractPoints(to, from), w: getW(to) - getW(from) }));
  const { xx, xy, yy } = computeCovariance(steps);
  const { xy: xw, yy: ww } = computeCovariance(steps.map(({ x, w }) => ({ x, y: w })));
  const { xy: yw } = computeCovariance(steps.map(({ y, w }) => ({ x: y, y: w })));
  const round = roundToHundredths;
  return {
    ...mean,
    steps: { xx: round(xx), xy: round(xy), yy: round(yy), xw: round(xw), yw: round(yw), ww: round(ww) },
  };
}

export function reduceToPoints(samples: readonly TimedPoint[]): MeanPoint[] {
  return splitByDuration(removeSpikes(samples), POINT_DURATION_MS).map(createPoint);
}

export function reduceToBlocks(points: readonly TimedPoint[]): TrackBlock[] {
  return splitByDuration(points, BLOCK_DURATION_MS)
    .filter((group) => group.length >= MIN_BLOCK_POINT_COUNT)
    .map(createBlock);
}

/** Returns each run of `blockCount` consecutive blocks. */
export function listBlockRuns(blocks: readonly TrackBlock[], blockCount: number): TrackBlock[][] {
  return blocks.slice(blockCount - 1).map((_, index) => blocks.slice(index, index + blockCount));
}
