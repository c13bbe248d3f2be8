import type { LatLon } from '../geo/geodesy';
import { applyClockCorrection } from './applyClockCorrection';
import { advanceClock, findClockCorrection } from './clock';
import { recordChange, updateGroup } from './draft';
import { evaluateFixes } from './evaluateFixes';
import type { RawFix } from './fix';
import { acknowledgeAlarms, expireSilences } from './rules/acknowledgement';
import {
  addChain,
  answerOffer,
  completeReanchoring,
  editCircle,
  markAnchorDrop,
  resetCentre,
  undoCircleChange,
} from './rules/anchoring';
import { handleApproachThresholdChange } from './rules/approach';
import { disarmWatch } from './rules/arming';
import { endAway, evaluateAway, extendAway, getAutomaticReturnMs, goAshore } from './rules/away';
import { evaluateBattery } from './rules/battery';
import { evaluateBlind, evaluateLocationAccess, getBlindDeadlineMs, NO_FIX_TIMEOUT_MS } from './rules/blind';
import { reopenOffer } from './rules/offer';
import { endPause, expirePause, startPause } from './rules/pause';
import { confirmDrag, evaluateSteps, evaluateSuspension } from './rules/suspension';
import { evaluateSwing } from './rules/swing';
import { editZones } from './rules/zone';
import type {
  AccessProblem,
  AlarmKind,
  Circle,
  PauseReason,
  WatchDraft,
  WatchSettings,
  WatchState,
  WatchTransition,
} from './types';
import type { Zone } from './zone';

/** What the user does. */
export type WatchCommand =
  /** `kinds` are those that the user was shown. */
  | { readonly type: 'acknowledge'; readonly kinds: readonly AlarmKind[] }
  | { readonly type: 'pause'; readonly reason: PauseReason }
  /** Ends a pause or the time ashore. */
  | { readonly type: 'resume' }
  | { readonly type: 'goAshore'; readonly durationMs: number }
  | { readonly type: 'extendAway'; readonly durationMs: number }
  /** Answers the `suspended` alarm: the boat is moving, not the phone. */
  | { readonly type: 'confirmDrag' }
  | { readonly type: 'editCircle'; readonly circle: Circle }
  | { readonly type: 'editZones'; readonly zones: readonly Zone[] }
  | { readonly type: 'addChain'; readonly lengthM: number }
  | { readonly type: 'markAnchorDrop'; readonly position: LatLon }
  | { readonly type: 'reanchor'; readonly circle: Circle }
  | { readonly type: 'resetCentre' }
  | { readonly type: 'undoCircleChange' }
  /** With `radiusM`, accepting also sets the radius. */
  | {
      readonly type: 'answerOffer';
      readonly estimateId: string;
      readonly isAccepted: boolean;
      readonly radiusM?: number;
    }
  | { readonly type: 'reopenOffer' }
  | { readonly type: 'stop' };

export type WatchEvent =
  | WatchCommand
  | { readonly type: 'tick' }
  | { readonly type: 'fixes'; readonly fixes: readonly RawFix[] }
  | { readonly type: 'steps'; readonly recentStepCount: number }
  | { readonly type: 'battery'; readonly levelPct: number; readonly isCharging: boolean }
  | { readonly type: 'locationAccess'; readonly problem: AccessProblem | null }
  | { readonly type: 'changeSettings'; readonly settings: WatchSettings };

/** The watch engine. It is pure: it has no clock, timer or storage, and it never changes `state`. */
export function reduceWatch(state: WatchState, event: WatchEvent, deviceTimeMs: number): WatchTransition {
  if (state.endedAtMs !== null) return { state, records: [] };

  const draft: WatchDraft = { ...state, records: [] };
  const correction = findClockCorrection(draft, deviceTimeMs);
  if (correction) applyClockCorrection(draft, correction);
  advanceClock(draft, deviceTimeMs);

  // Fixes that arrive in time are evaluated before the deadlines, which they postpone. Late ones end a gap, and the
  // gap is logged first.
  if (event.type !== 'fixes' || draft.nowMs > getNextFixDeadlineMs(draft)) evaluateDeadlines(draft);
  applyEvent(draft, event);
  if (draft.endedAtMs === null) {
    evaluateDeadlines(draft);
    evaluateSwing(draft);
  }

  const { records, ...nextState } = draft;
  return { state: nextState, records };
}

/** When the blind alarm is due if no further event arrives. Infinity while the phone is ashore. */
export function getNextFixDeadlineMs(state: WatchState): number {
  if (state.pause) return state.pause.untilMs + NO_FIX_TIMEOUT_MS;
  if (state.away) return getAutomaticReturnMs(state.away) + NO_FIX_TIMEOUT_MS;
  return getBlindDeadlineMs(state);
}

function evaluateDeadlines(draft: WatchDraft): void {
  expirePause(draft, draft.nowMs);
  evaluateAway(draft);
  expireSilences(draft, draft.nowMs);
  evaluateBlind(draft);
  evaluateSuspension(draft);
}

function applyEvent(draft: WatchDraft, event: WatchEvent): void {
  switch (event.type) {
    case 'tick':
      return;
    case 'fixes':
      return evaluateFixes(draft, event.fixes);
    case 'steps':
      return evaluateSteps(draft, event.recentStepCount);
    case 'battery':
      return evaluateBattery(draft, event);
    case 'locationAccess':
      return evaluateLocationAccess(draft, event.problem);
    case 'changeSettings':
      return changeSettings(draft, event.settings);
    case 'acknowledge':
      return acknowledgeAlarms(draft, event.kinds);
    case 'pause':
      return startPause(draft, event.reason);
    case 'resume':
      return resumeWatch(draft);
    case 'goAshore':
      return goAshore(draft, event.durationMs);
    case 'extendAway':
      return extendAway(draft, event.durationMs);
    case 'confirmDrag':
      return confirmDrag(draft);
    case 'editCircle':
      return editCircle(draft, event.circle);
    case 'editZones':
      return editZones(draft, event.zones);
    case 'addChain':
      return addChain(draft, event.lengthM);
    case 'markAnchorDrop':
      return markAnchorDrop(draft, event.position);
    case 'reanchor':
      return completeReanchoring(draft, event.circle);
    case 'resetCentre':
      return resetCentre(draft);
    case 'undoCircleChange':
      return undoCircleChange(draft);
    case 'answerOffer':
      return answerOffer(draft, event);
    case 'reopenOffer':
      return reopenOffer(draft);
    case 'stop':
      return endWatch(draft);
    default:
      throw new TypeError(`unknown watch event ${JSON.stringify(event satisfies never)}`);
  }
}

function resumeWatch(draft: WatchDraft): void {
  updateGroup(draft, 'anchoring', { pendingDrop: null });
  if (draft.away) endAway(draft, draft.away, draft.nowMs);
  else endPause(draft, draft.nowMs);
}

function changeSettings(draft: WatchDraft, settings: WatchSettings): void {
  const previousSettings = draft.settings;
  draft.settings = settings;
  if (settings.boatLengthM !== previousSettings.boatLengthM) recordChange(draft, 'boatLengthChanged', draft.nowMs);
  if (settings.approachPct !== previousSettings.approachPct) handleApproachThresholdChange(draft);
}

function endWatch(draft: WatchDraft): void {
  disarmWatch(draft, 'ended');
  draft.endedAtMs = draft.nowMs;
}
