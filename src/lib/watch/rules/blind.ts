// Both deadlines run on delivery time, not on fix timestamps: an undelivered fix cannot raise a drag alarm.
import { z } from 'zod/v3';

import { raiseAlarm, resetAlarm } from '../alarms';
import { updateGroup } from '../draft';
import type { AccessProblem, BlindCause, WatchDraft, WatchState } from '../types';

export const NO_FIX_TIMEOUT_MS = 60_000;
export const UNUSABLE_FIX_TIMEOUT_MS = 120_000;

export const blindSchema = z.object({
  noFixDeadlineMs: z.number(),
  /** Set while only unusable fixes arrive. */
  unusableDeadlineMs: z.number().nullable(),
  cause: z.enum(['noFix', 'poorAccuracy', 'jump', 'permissionRevoked', 'locationOff']),
});

export function createBlind(nowMs: number): WatchState['blind'] {
  return { noFixDeadlineMs: nowMs + NO_FIX_TIMEOUT_MS, unusableDeadlineMs: null, cause: 'noFix' };
}

export function getBlindDeadlineMs({ blind }: WatchState): number {
  return Math.min(blind.noFixDeadlineMs, blind.unusableDeadlineMs ?? Infinity);
}

export function restartBlindDeadlines(draft: WatchDraft, timeMs: number): void {
  const noFixDeadlineMs = Math.max(draft.blind.noFixDeadlineMs, timeMs + NO_FIX_TIMEOUT_MS);
  updateGroup(draft, 'blind', { noFixDeadlineMs, unusableDeadlineMs: null });
}

export function handleUsableFix(draft: WatchDraft): void {
  restartBlindDeadlines(draft, draft.nowMs);
  // Fixes that count again after a jump do not show that the position is right.
  const isJumpUnanswered = draft.blind.cause === 'jump' && draft.alarms.blind?.isAcknowledged === false;
  if (!isJumpUnanswered) resetAlarm(draft, 'blind');
}

export function handleUnusableFix(draft: WatchDraft): void {
  const { unusableDeadlineMs, cause } = draft.blind;
  updateGroup(draft, 'blind', {
    noFixDeadlineMs: draft.nowMs + NO_FIX_TIMEOUT_MS,
    unusableDeadlineMs: unusableDeadlineMs ?? draft.nowMs + UNUSABLE_FIX_TIMEOUT_MS,
    cause: cause === 'noFix' ? 'poorAccuracy' : cause,
  });
}

function getUnusableCause({ intake }: WatchState): BlindCause {
  return intake.jump ? 'jump' : 'poorAccuracy';
}

/** The alarm carries the time of the deadline, however late the engine next runs. */
export function evaluateBlind(draft: WatchDraft): void {
  const deadlineMs = getBlindDeadlineMs(draft);
  if (draft.alarms.blind || draft.nowMs < deadlineMs) return;
  raiseBlindAlarm(draft, deadlineMs === draft.blind.noFixDeadlineMs ? 'noFix' : getUnusableCause(draft), deadlineMs);
}

/** `problem` is null when location access is intact. */
export function evaluateLocationAccess(draft: WatchDraft, problem: AccessProblem | null): void {
  if (problem) return raiseBlindAlarm(draft, problem, draft.nowMs);
  const { cause } = draft.blind;
  if (cause === 'permissionRevoked' || cause === 'locationOff') updateGroup(draft, 'blind', { cause: 'noFix' });
}

/** Does nothing during a pause or while the phone is ashore. */
export function raiseBlindAlarm(draft: WatchDraft, cause: BlindCause, timeMs: number): void {
  if (draft.pause || draft.away) return;
  updateGroup(draft, 'blind', { cause });
  raiseAlarm(draft, 'blind', timeMs);
}
