// The located anchor, and the offer to centre the circle on it.
import { computeDistanceM, projectToLatLon, projectToPlane, type LatLon } from '../../geo/geodesy';
import { LIMITS, clampToRange } from '../../limits';
import { containsTrack } from '../../swing/locateAnchor';
import { computeFilteredPosition } from '../../swing/recentTrack';
import { isBeyondCircle } from '../../swing/swingExit';
import type { SwingCircle, SwingEstimate } from '../../swing/types';
import { createRecordId, updateGroup } from '../draft';
import { getMovementAlarm } from '../selectors';
import type { AnchorEstimate, WatchDraft, WatchState } from '../types';
import { getSwingContext, listRecentSamples } from './swingState';

export const MIN_OFFER_OFFSET_M = 5;
export const MIN_REPEAT_OFFER_SHIFT_M = 10;
const RADIUS_STEP_M = 5;
const MIN_RADIUS_REDUCTION_M = 10;

function toSwingCircle({ startPosition }: WatchState, { position, fitRadiusM }: AnchorEstimate): SwingCircle {
  return { centre: projectToPlane(startPosition, position), fitRadiusM };
}

export function isBoatBeyondEstimate(state: WatchState, estimate: AnchorEstimate): boolean {
  return isBeyondCircle(computeFilteredPosition(listRecentSamples(state)), toSwingCircle(state, estimate));
}

/** During a movement alarm an estimate applies only if it explains why the boat is outside the circle. */
function isCompatibleWithAlarms(state: WatchState, estimate: AnchorEstimate): boolean {
  const alarm = getMovementAlarm(state);
  return !alarm || (alarm.kind === 'drag' && alarm.cause !== 'outward' && !isBoatBeyondEstimate(state, estimate));
}

function isAwayFromCentre({ circle }: WatchState, position: LatLon): boolean {
  return computeDistanceM(circle.centre, position) > MIN_OFFER_OFFSET_M;
}

function isNewCentre(state: WatchState, position: LatLon): boolean {
  const { lastOfferPosition } = state.swing;
  const isNew = lastOfferPosition === null || computeDistanceM(lastOfferPosition, position) > MIN_REPEAT_OFFER_SHIFT_M;
  return isNew && isAwayFromCentre(state, position);
}

/** Logs the estimate and, if it is offerable, adopts it. With `isOfferForced`, also a declined position is offered. */
export function applyEstimate(draft: WatchDraft, swingEstimate: SwingEstimate, isOfferForced = false): void {
  const { centre, fitRadiusM, sweepDeg, residualM, isOfferable } = swingEstimate;
  const position = projectToLatLon(draft.startPosition, centre);
  const estimate = { id: createRecordId(draft), timeMs: draft.nowMs, position, fitRadiusM, sweepDeg, residualM };
  const isAdopted = isOfferable && isCompatibleWithAlarms(draft, estimate);
  const isOffered = isAdopted && (isOfferForced || isNewCentre(draft, position));
  draft.records.push({ type: 'estimate', estimate, isOffered });
  if (isAdopted) updateGroup(draft, 'swing', { estimate });
  if (isOffered) updateGroup(draft, 'swing', { offer: estimate, lastOfferPosition: position });
}

export function discardEstimate(draft: WatchDraft): void {
  updateGroup(draft, 'swing', { estimate: null, offer: null, holding: null });
}

export function discardRefutedEstimate(draft: WatchDraft): void {
  const { estimate } = draft.swing;
  if (estimate && !containsTrack(toSwingCircle(draft, estimate), draft.swingHistory.blocks)) discardEstimate(draft);
}

/**
 * The radius that holds the swing around `estimate`, if it is much smaller than the circle's, or if the circle's is too
 * small for that swing. The user accepts it apart from the centre.
 */
export function getSuggestedRadiusM(state: WatchState, { fitRadiusM }: AnchorEstimate): number | null {
  const { scopeM, boatLengthM } = getSwingContext(state);
  const reachM = Math.max(fitRadiusM, scopeM ?? 0) + boatLengthM;
  const radiusM = clampToRange(Math.ceil(reachM / RADIUS_STEP_M) * RADIUS_STEP_M, LIMITS.radiusM);
  const isTighter = radiusM <= state.circle.radiusM - MIN_RADIUS_REDUCTION_M;
  return isTighter || state.circle.radiusM < fitRadiusM ? radiusM : null;
}

/** The estimate that `reopenOffer` would offer, or null if accepting it would change nothing or it no longer holds. */
export function getReopenableEstimate(state: WatchState): AnchorEstimate | null {
  const { estimate } = state.swing;
  if (!estimate || state.pause || state.away || !isCompatibleWithAlarms(state, estimate)) return null;
  return isAwayFromCentre(state, estimate.position) || getSuggestedRadiusM(state, estimate) !== null ? estimate : null;
}

export function reopenOffer(draft: WatchDraft): void {
  updateGroup(draft, 'swing', { offer: draft.swing.offer ?? getReopenableEstimate(draft) });
}
