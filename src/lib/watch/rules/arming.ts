// What a pause, the time ashore and Stop have in common.
import { recordChange, updateGroup } from '../draft';
import type { InterruptionKind, WatchDraft } from '../types';
import { restartApproach } from './approach';
import { restartBlindDeadlines } from './blind';
import { createBreaches } from './breach';

/** Ends every alarm and any earlier interruption. */
export function disarmWatch(draft: WatchDraft, kind: InterruptionKind | 'ended'): void {
  draft.alarms = {};
  draft.silencedUntilMs = {};
  draft.pause = null;
  draft.suspension = null;
  draft.away = null;
  draft.breaches = createBreaches(draft.nowMs);
  updateGroup(draft, 'swing', { offer: null });
  recordChange(draft, kind, draft.nowMs);
}

export function rearmWatch(draft: WatchDraft, timeMs: number): void {
  updateGroup(draft, 'breaches', { countStartTimeMs: timeMs });
  restartApproach(draft);
  restartBlindDeadlines(draft, timeMs);
  recordChange(draft, 'resumed', timeMs);
}
