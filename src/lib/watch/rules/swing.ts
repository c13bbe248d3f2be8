import { computeDistanceM, projectToLatLon, projectToPlane, type LatLon } from '../../geo/geodesy';
import { analyseSwing } from '../../swing/analyseSwing';
import { roundToHundredths } from '../../swing/track';
import type { CreepDetection, SwingEstimate } from '../../swing/types';
import { MINUTE_MS } from '../../time';
import { createRecordId, raiseAlarm } from '../draft';
import { computeScopeM } from '../geometry';
import type { WatchDraft, WatchState } from '../types';

export const ANALYSIS_INTERVAL_MS = 5 * MINUTE_MS;
export const MIN_OFFER_OFFSET_M = 5;
export const MIN_REPEAT_OFFER_SHIFT_M = 10;

export function addSwingSample(draft: WatchDraft): void {
  const { x, y } = projectToPlane(draft.startPosition, draft.fix);
  const sample = { timeMs: draft.fix.timeMs, x: roundToHundredths(x), y: roundToHundredths(y) };
  draft.swingSamples = [...draft.swingSamples, sample];
}

export function evaluateSwing(draft: WatchDraft): void {
  if (draft.nowMs < draft.nextAnalysisTimeMs || draft.pause || draft.suspension) return;
  draft.nextAnalysisTimeMs =
    draft.nowMs - ((draft.nowMs - draft.startedAtMs) % ANALYSIS_INTERVAL_MS) + ANALYSIS_INTERVAL_MS;

  const { chainM, depthM } = draft.setup;
  const { history, estimate, creep } = analyseSwing(draft.swingHistory, draft.swingSamples, {
    timeMs: draft.nowMs,
    boatLengthM: draft.settings.boatLengthM,
    scopeM: chainM === null || depthM === null ? null : computeScopeM(chainM, depthM),
  });
  draft.swingHistory = history;
  draft.swingSamples = [];

  if (estimate) applyEstimate(draft, estimate);
  // A running drag alarm already reports that the anchor is moving.
  if (creep && !draft.alarms.drag) applyCreep(draft, creep);
}

function applyEstimate(draft: WatchDraft, { centre, isOfferable, ...fitQuality }: SwingEstimate): void {
  const position = projectToLatLon(draft.startPosition, centre);
  const estimate = { id: createRecordId(draft), timeMs: draft.nowMs, position, ...fitQuality };
  const isOffered = isOfferable && isNewCentre(draft, position);
  draft.records.push({ type: 'estimate', estimate, isOffered });
  if (isOfferable) draft.estimate = estimate;
  if (isOffered) {
    draft.offer = estimate;
    draft.lastOfferPosition = position;
  }
}

function isNewCentre({ circle, lastOfferPosition }: WatchState, position: LatLon): boolean {
  if (computeDistanceM(circle.centre, position) <= MIN_OFFER_OFFSET_M) return false;
  return lastOfferPosition === null || computeDistanceM(lastOfferPosition, position) > MIN_REPEAT_OFFER_SHIFT_M;
}

function applyCreep(draft: WatchDraft, { from, to, durationMs }: CreepDetection): void {
  const origin = draft.startPosition;
  draft.creep = { from: projectToLatLon(origin, from), to: projectToLatLon(origin, to), durationMs };
  // Both show where the anchor was before it moved.
  draft.estimate = null;
  draft.offer = null;
  raiseAlarm(draft, 'creep', draft.nowMs);
}
