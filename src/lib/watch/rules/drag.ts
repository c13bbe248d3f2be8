// The drag alarm and its cause: the boat has left the circle (`outside`, or `swing` on a clean arc), or it runs away
// from its anchor (`outward`).
import { appendSamples } from '../../swing/analyseSwing';
import type { CircleFit } from '../../swing/fitCircle';
import { fitSwingExit } from '../../swing/swingExit';
import { clearAlarm, raiseAlarm, resetAlarm } from '../alarms';
import type { Alarm, WatchDraft, WatchState } from '../types';
import { isBackWithinLimit, isLimitBreached } from './breach';
import { applyEstimate, discardEstimate, isBoatBeyondEstimate } from './offer';
import { isOutwardRunActive, trackOutwardRun } from './outwardRun';
import { getSwingContext, listRecentSamples, listUnanalysedSamples } from './swingState';

export function evaluateDrag(draft: WatchDraft): void {
  trackOutwardRun(draft);
  if (draft.alarms.drag?.cause === 'swing') reviewSwingCause(draft);

  if (draft.alarms.drag) clearResolvedDragAlarm(draft);
  else if (isLimitBreached(draft, 'ring')) raiseExitAlarm(draft);
  else if (isOutwardRunActive(draft)) raiseDragAlarm(draft, 'outward');
}

/** The user was told that the track is a swing. If it no longer is, the episode ends, and a new one sounds at once. */
function reviewSwingCause(draft: WatchDraft): void {
  const { estimate } = draft.swing;
  if (estimate && !isBoatBeyondEstimate(draft, estimate)) return;
  if (!isLimitBreached(draft, 'ring') && !isOutwardRunActive(draft)) return;
  const fit = fitExitArc(draft);
  if (fit) applyEstimate(draft, { ...fit, isOfferable: true });
  else resetAlarm(draft, 'drag');
}

function fitExitArc(state: WatchState): CircleFit | null {
  if (state.swing.movement) return null;
  const track = appendSamples(state.swingHistory, listUnanalysedSamples(state), state.nowMs);
  return fitSwingExit(track, listRecentSamples(state), getSwingContext(state));
}

function raiseDragAlarm(draft: WatchDraft, cause: Alarm['cause']): void {
  raiseAlarm(draft, 'drag', draft.fix.timeMs, 'repeating', { cause });
}

function raiseExitAlarm(draft: WatchDraft): void {
  const { estimate } = draft.swing;
  const fit = estimate && isBoatBeyondEstimate(draft, estimate) ? null : fitExitArc(draft);
  raiseDragAlarm(draft, fit ? 'swing' : 'outside');
  if (fit) applyEstimate(draft, { ...fit, isOfferable: true }, true);
  else discardEstimate(draft);
}

/** A drag alarm ends only when it is acknowledged and the boat lies still inside: swinging back proves nothing. */
export function clearResolvedDragAlarm(draft: WatchDraft): void {
  const isResolved = isBackWithinLimit(draft, 'ring') && !isOutwardRunActive(draft);
  if (draft.alarms.drag?.isAcknowledged && isResolved) clearAlarm(draft, 'drag');
}
