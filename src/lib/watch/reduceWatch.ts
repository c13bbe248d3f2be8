import { advanceClock } from './clock';
import { recordChange } from './draft';
import { evaluateFixes } from './evaluateFixes';
import type { RawFix } from './fix';
import { acknowledgeAlarms, expireSilences } from './rules/acknowledgement';
import { evaluateBattery } from './rules/battery';
import { evaluateBlind, evaluateLocationAccess, NO_FIX_TIMEOUT_MS } from './rules/blind';
import { evaluateSteps, evaluateSuspension } from './rules/carried';
import { answerOffer, changeCircle, resetCentre, undoCircleChange } from './rules/circle';
import { clearAllAlarms, endPause, expirePause, startPause } from './rules/pause';
import { evaluateSwing } from './rules/swing';
import type {
  AccessProblem,
  Circle,
  PauseReason,
  WatchDraft,
  WatchSettings,
  WatchState,
  WatchTransition,
} from './types';

export type WatchEvent =
  | { readonly type: 'tick' }
  | { readonly type: 'fixes'; readonly fixes: readonly RawFix[] }
  | { readonly type: 'steps'; readonly recentStepCount: number }
  | { readonly type: 'battery'; readonly levelPct: number; readonly isCharging: boolean }
  | { readonly type: 'locationAccess'; readonly problem: AccessProblem | null }
  | { readonly type: 'changeSettings'; readonly settings: WatchSettings }
  | { readonly type: 'acknowledge' }
  | { readonly type: 'pause'; readonly reason: PauseReason }
  | { readonly type: 'resume' }
  | { readonly type: 'editCircle'; readonly circle: Circle }
  | { readonly type: 'resetCentre' }
  | { readonly type: 'undoCircleChange' }
  | { readonly type: 'answerOffer'; readonly estimateId: string; readonly isAccepted: boolean }
  | { readonly type: 'stop' };

/** The watch engine. It is pure: it has no clock, timer or storage, and it never changes `state`. */
export function reduceWatch(state: WatchState, event: WatchEvent, deviceTimeMs: number): WatchTransition {
  if (state.endedAtMs !== null) return { state, records: [] };

  const draft: WatchDraft = { ...state, records: [] };
  advanceClock(draft, deviceTimeMs);

  if (event.type === 'fixes') {
    // A gap is logged before the fix that ends it, also one that outlasted a pause. A fix at the deadline is in time.
    expirePause(draft, draft.nowMs - NO_FIX_TIMEOUT_MS);
    evaluateBlind(draft, draft.nowMs - 1);
    evaluateFixes(draft, event.fixes);
  } else {
    evaluateDeadlines(draft);
    applyEvent(draft, event);
  }

  if (draft.endedAtMs === null) {
    evaluateDeadlines(draft);
    evaluateSwing(draft);
  }

  const { records, ...nextState } = draft;
  return { state: nextState, records };
}

function evaluateDeadlines(draft: WatchDraft): void {
  expirePause(draft, draft.nowMs);
  expireSilences(draft, draft.nowMs);
  evaluateBlind(draft, draft.nowMs);
  evaluateSuspension(draft);
}

function applyEvent(draft: WatchDraft, event: Exclude<WatchEvent, { type: 'fixes' }>): void {
  switch (event.type) {
    case 'tick':
      return;
    case 'steps':
      return evaluateSteps(draft, event.recentStepCount);
    case 'battery':
      return evaluateBattery(draft, event.levelPct, event.isCharging);
    case 'locationAccess':
      return evaluateLocationAccess(draft, event.problem);
    case 'changeSettings':
      draft.settings = event.settings;
      return;
    case 'acknowledge':
      return acknowledgeAlarms(draft);
    case 'pause':
      return startPause(draft, event.reason);
    case 'resume':
      return endPause(draft, draft.nowMs);
    case 'editCircle':
      return changeCircle(draft, event.circle, 'circleEdited');
    case 'resetCentre':
      return resetCentre(draft);
    case 'undoCircleChange':
      return undoCircleChange(draft);
    case 'answerOffer':
      return answerOffer(draft, event.estimateId, event.isAccepted);
    case 'stop':
      return endWatch(draft);
  }
}

function endWatch(draft: WatchDraft): void {
  clearAllAlarms(draft);
  draft.endedAtMs = draft.nowMs;
  draft.pause = null;
  draft.offer = null;
  recordChange(draft, 'ended', draft.nowMs);
}
