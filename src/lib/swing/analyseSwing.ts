// Locates the anchor and detects creep from the boat's track. docs/swing-and-creep.md explains the method.
import { z } from 'zod/v3';

import { MINUTE_MS } from '../time';
import { createTimedFit, detectCentreShift, timedFitSchema } from './detectCentreShift';
import { detectRodeTrend } from './detectRodeTrend';
import type { CircleFit } from './fitCircle';
import { FIT_WINDOW_MS, fitRecentSwing, fitSlowSwing, isChainSlack, isOfferableFit } from './locateAnchor';
import { meanPointSchema, reduceToBlocks, reduceToPoints, selectAfter, trackBlockSchema } from './track';
import type { CreepDetection, SwingContext, SwingEstimate, TimedPoint } from './types';

export const MIN_ELAPSED_MS = 30 * MINUTE_MS;
/** One tidal cycle. */
const BLOCK_RETENTION_MS = 750 * MINUTE_MS;
const FIT_RETENTION_MS = 120 * MINUTE_MS;
/** Time to let out chain and fall back on it. */
const SETTLING_DURATION_MS = 15 * MINUTE_MS;

/** Each series has a retention time, so the size is bounded. */
export const swingHistorySchema = z.object({
  /** Earlier samples are ignored. */
  startTimeMs: z.number(),
  points: z.array(meanPointSchema),
  blocks: z.array(trackBlockSchema),
  /** The valid 60-minute fits. */
  fits: z.array(timedFitSchema),
});
export type SwingHistory = Readonly<z.infer<typeof swingHistorySchema>>;

export interface SwingAnalysis {
  readonly history: SwingHistory;
  readonly estimate: SwingEstimate | null;
  readonly creep: CreepDetection | null;
}

export function createSwingHistory(startTimeMs: number): SwingHistory {
  return { startTimeMs, points: [], blocks: [], fits: [] };
}

/** For a possible change of chain length, which invalidates the whole history and the next minutes of the track. */
export function createSettlingSwingHistory(timeMs: number): SwingHistory {
  return createSwingHistory(timeMs + SETTLING_DURATION_MS);
}

export function appendSamples(history: SwingHistory, samples: readonly TimedPoint[], timeMs: number): SwingHistory {
  const points = reduceToPoints(samples.filter((sample) => sample.timeMs >= history.startTimeMs));
  return {
    startTimeMs: history.startTimeMs,
    points: selectAfter([...history.points, ...points], timeMs - FIT_WINDOW_MS),
    blocks: selectAfter([...history.blocks, ...reduceToBlocks(points)], timeMs - BLOCK_RETENTION_MS),
    fits: selectAfter(history.fits, timeMs - FIT_RETENTION_MS),
  };
}

function toEstimate(fit: CircleFit | null, { blocks }: SwingHistory, context: SwingContext): SwingEstimate | null {
  if (!fit) return null;
  const { centre, fitRadiusM, sweepDeg, residualM } = fit;
  return { centre, fitRadiusM, sweepDeg, residualM, isOfferable: isOfferableFit(fit, blocks, context) };
}

/** Prefers an offerable estimate, then the recent one. */
function selectEstimate(
  history: SwingHistory,
  recentFit: CircleFit | null,
  context: SwingContext,
): SwingEstimate | null {
  const recent = toEstimate(recentFit, history, context);
  if (recent?.isOfferable) return recent;
  // A watch can start above the anchor, and that position is not on the circle.
  const settledBlocks = selectAfter(history.blocks, history.startTimeMs + SETTLING_DURATION_MS);
  const slow = toEstimate(fitSlowSwing(settledBlocks, context), history, context);
  return slow?.isOfferable ? slow : (recent ?? slow);
}

/** Call it every 5 minutes with the chronological samples since the last call. */
export function analyseSwing(
  previousHistory: SwingHistory,
  newSamples: readonly TimedPoint[],
  context: SwingContext,
): SwingAnalysis {
  const { timeMs } = context;
  const history = appendSamples(previousHistory, newSamples, timeMs);
  if (newSamples.length === 0 || timeMs - history.startTimeMs < MIN_ELAPSED_MS) {
    return { history, estimate: null, creep: null };
  }

  const canLocateAnchor = !isChainSlack(history.blocks, timeMs);
  const recentFit = canLocateAnchor ? fitRecentSwing(history.points, context) : null;
  const estimate = canLocateAnchor ? selectEstimate(history, recentFit, context) : null;
  const timedFit = recentFit && createTimedFit(recentFit, history.points, timeMs);
  const creep =
    (timedFit && detectCentreShift(history.fits, timedFit, context)) ?? detectRodeTrend(history.blocks, context.anchor);

  if (creep) {
    // The history describes an anchor that has since moved. Clearing it makes the next detection need new movement.
    return { history: createSwingHistory(timeMs), estimate: estimate && { ...estimate, isOfferable: false }, creep };
  }
  return { history: timedFit ? { ...history, fits: [...history.fits, timedFit] } : history, estimate, creep };
}
