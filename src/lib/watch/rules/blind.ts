// Both deadlines run on delivery time, not on fix timestamps: an undelivered fix cannot raise a drag alarm.
import { raiseAlarm, resetAlarm } from '../draft';
import type { AccessProblem, BlindCause, WatchDraft } from '../types';

export const NO_FIX_TIMEOUT_MS = 60_000;
const POOR_ACCURACY_TIMEOUT_MS = 120_000;

export function restartBlindDeadlines(draft: WatchDraft, timeMs: number): void {
  draft.noFixDeadlineMs = Math.max(draft.noFixDeadlineMs, timeMs + NO_FIX_TIMEOUT_MS);
  draft.poorAccuracyDeadlineMs = null;
}

export function handleUsableFix(draft: WatchDraft): void {
  restartBlindDeadlines(draft, draft.nowMs);
  resetAlarm(draft, 'blind');
}

export function handleUnusableFix(draft: WatchDraft): void {
  draft.noFixDeadlineMs = draft.nowMs + NO_FIX_TIMEOUT_MS;
  draft.poorAccuracyDeadlineMs ??= draft.nowMs + POOR_ACCURACY_TIMEOUT_MS;
  if (draft.blindCause === 'noFix') draft.blindCause = 'poorAccuracy';
}

/** The alarm carries the time of the deadline, however late the engine next runs. */
export function evaluateBlind(draft: WatchDraft, timeMs: number): void {
  const deadlineMs = Math.min(draft.noFixDeadlineMs, draft.poorAccuracyDeadlineMs ?? Infinity);
  if (draft.pause || draft.alarms.blind || timeMs < deadlineMs) return;
  raiseBlindAlarm(draft, deadlineMs === draft.noFixDeadlineMs ? 'noFix' : 'poorAccuracy', deadlineMs);
}

/** `problem` is null when location access is intact. */
export function evaluateLocationAccess(draft: WatchDraft, problem: AccessProblem | null): void {
  if (problem && !draft.pause) raiseBlindAlarm(draft, problem, draft.nowMs);
  else if (draft.blindCause !== 'poorAccuracy') draft.blindCause = 'noFix';
}

function raiseBlindAlarm(draft: WatchDraft, cause: BlindCause, timeMs: number): void {
  draft.blindCause = cause;
  raiseAlarm(draft, 'blind', timeMs);
}
