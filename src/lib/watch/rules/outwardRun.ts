// Follows an outward run from its detection until the boat stops.
import { createSwingHistory } from '../../swing/analyseSwing';
import { computeAdvanceM, isRunningOutward, type OutwardLimit } from '../../swing/outwardRun';
import { offsetPoint, projectOntoDirection } from '../../swing/plane';
import { measureVelocity } from '../../swing/recentTrack';
import { MINUTE_MS } from '../../time';
import { updateGroup } from '../draft';
import type { WatchDraft, WatchState } from '../types';
import { addAnchorMovement, listRecentSamples } from './swingState';

const MIN_ADVANCE_M = 5;
const ADVANCE_TIMEOUT_MS = 2 * MINUTE_MS;
/** Three fixes before the alarm would sound again. */
const SILENCE_END_MARGIN_MS = 15_000;
const MIN_RUN_SPEED_MPS = 0.05;

export function isOutwardRunActive({ swing }: WatchState): boolean {
  return swing.runAdvancedAtMs !== null;
}

/** Moves the limit to the boat. The history describes the anchor's earlier position, so it starts again. */
function advanceRun(draft: WatchDraft, { directionRad, alongM }: OutwardLimit, advanceM: number): void {
  const { fix, swing } = draft;
  const startTimeMs = isOutwardRunActive(draft) && swing.movement ? swing.movement.timeMs : fix.timeMs;
  addAnchorMovement(draft, 'dragged', startTimeMs, offsetPoint({ x: 0, y: 0 }, directionRad, advanceM));
  updateGroup(draft, 'swing', {
    outwardLimit: { directionRad, alongM: alongM + advanceM },
    runAdvancedAtMs: fix.timeMs,
  });
  draft.swingHistory = createSwingHistory(fix.timeMs);
}

/** A slow run pauses as the boat yaws, so the speed alone decides only when a silence is about to end. */
function hasRunStopped({ fix, swing, silencedUntilMs }: WatchState, { directionRad }: OutwardLimit): boolean {
  if (fix.timeMs - (swing.runAdvancedAtMs ?? fix.timeMs) >= ADVANCE_TIMEOUT_MS) return true;
  if (fix.timeMs < (silencedUntilMs.drag ?? Infinity) - SILENCE_END_MARGIN_MS) return false;
  const velocity = measureVelocity(swing.samples, fix.timeMs);
  return !velocity || projectOntoDirection(velocity, directionRad) < MIN_RUN_SPEED_MPS;
}

export function trackOutwardRun(draft: WatchDraft): void {
  const limit = draft.swing.outwardLimit;
  if (!limit) return;
  const samples = listRecentSamples(draft);
  if (!isOutwardRunActive(draft) && !isRunningOutward(limit, samples)) return;

  const advanceM = computeAdvanceM(limit, samples);
  if (advanceM >= MIN_ADVANCE_M) advanceRun(draft, limit, advanceM);
  else if (hasRunStopped(draft, limit)) updateGroup(draft, 'swing', { runAdvancedAtMs: null });
}
