import { fitCircle } from './fitCircle';
import type { CreepDetection, SwingContext, SwingEstimate, SwingSample } from './types';

export interface SwingHistory {
  readonly startTimeMs: number;
  readonly samples: readonly SwingSample[];
}

export interface SwingAnalysis {
  readonly history: SwingHistory;
  readonly estimate: SwingEstimate | null;
  readonly creep: CreepDetection | null;
}

const WINDOW_MS = 3_600_000;
const MIN_ELAPSED_MS = 1_800_000;

export function createSwingHistory(startTimeMs: number): SwingHistory {
  return { startTimeMs, samples: [] };
}

export function restartSwingHistory(_history: SwingHistory, timeMs: number): SwingHistory {
  return createSwingHistory(timeMs);
}

export function analyseSwing(
  history: SwingHistory,
  newSamples: readonly SwingSample[],
  context: SwingContext,
): SwingAnalysis {
  const samples = [...history.samples, ...newSamples].filter(({ timeMs }) => timeMs > context.timeMs - WINDOW_MS);
  const fit =
    context.timeMs - history.startTimeMs >= MIN_ELAPSED_MS && samples.length >= 20 ? fitCircle(samples) : null;
  const isValid = fit && fit.sweepDeg >= 90 && fit.residualM <= 5 && fit.fitRadiusM >= 8 * Math.max(1, fit.residualM);
  return { history: { ...history, samples }, estimate: isValid ? { ...fit, isOfferable: true } : null, creep: null };
}
