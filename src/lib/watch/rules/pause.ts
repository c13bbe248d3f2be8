import { MINUTE_MS } from '../../time';
import { recordChange } from '../draft';
import type { PauseReason, WatchDraft } from '../types';
import { restartApproach } from './approach';
import { restartBlindDeadlines } from './blind';

const MAX_PAUSE_MS = 30 * MINUTE_MS;

export function clearAllAlarms(draft: WatchDraft): void {
  draft.alarms = {};
  draft.silencedUntilMs = {};
  draft.suspension = null;
  draft.outsideCount = 0;
}

export function startPause(draft: WatchDraft, reason: PauseReason): void {
  if (draft.pause?.reason === reason) return;
  draft.pause = { reason, untilMs: draft.nowMs + MAX_PAUSE_MS };
  clearAllAlarms(draft);
  recordChange(draft, reason === 'pause' ? 'paused' : 'weighingStarted', draft.nowMs);
}

export function endPause(draft: WatchDraft, timeMs: number): void {
  if (!draft.pause) return;
  draft.pause = null;
  draft.countStartTimeMs = timeMs;
  restartApproach(draft);
  restartBlindDeadlines(draft, timeMs);
  recordChange(draft, 'resumed', timeMs);
}

export function expirePause(draft: WatchDraft, timeMs: number): void {
  if (draft.pause && timeMs >= draft.pause.untilMs) endPause(draft, draft.pause.untilMs);
}
