import { z } from 'zod';

import { computeDistanceM, latLonSchema, projectToLatLon, projectToPlane, type LatLon } from '../../geo/geodesy';
import { analyseSwing, createSettlingSwingHistory } from '../../swing/analyseSwing';
import { roundToHundredths } from '../../swing/track';
import type { CreepDetection, SwingEstimate } from '../../swing/types';
import { MINUTE_MS } from '../../time';
import { raiseAlarm, resetAlarm } from '../alarms';
import { computeScopeM } from '../circle';
import { createRecordId, updateGroup } from '../draft';
import { getMovementAlarm } from '../selectors';
import type { WatchDraft, WatchState } from '../types';

export const ANALYSIS_INTERVAL_MS = 5 * MINUTE_MS;
export const MIN_OFFER_OFFSET_M = 5;
export const MIN_REPEAT_OFFER_SHIFT_M = 10;
const MIN_RESTART_DISPLACEMENT_M = 10;

const estimateSchema = z.object({
  id: z.string(),
  timeMs: z.number(),
  position: latLonSchema,
  fitRadiusM: z.number(),
  sweepDeg: z.number(),
  residualM: z.number(),
});

export const swingSchema = z.object({
  nextAnalysisTimeMs: z.number(),
  /** Samples since the last analysis. */
  samples: z.array(z.object({ timeMs: z.number(), x: z.number(), y: z.number() })),
  estimate: estimateSchema.nullable(),
  offer: estimateSchema.nullable(),
  lastOfferPosition: latLonSchema.nullable(),
  creep: z.object({ from: latLonSchema, to: latLonSchema, durationMs: z.number() }).nullable(),
});

export function createSwing(nowMs: number): WatchState['swing'] {
  return {
    nextAnalysisTimeMs: nowMs + ANALYSIS_INTERVAL_MS,
    samples: [],
    estimate: null,
    offer: null,
    lastOfferPosition: null,
    creep: null,
  };
}

/** After re-anchoring or more chain, the earlier swing no longer applies. */
export function restartSwing(draft: WatchDraft): void {
  draft.swingHistory = createSettlingSwingHistory(draft.nowMs);
  draft.swing = createSwing(draft.nowMs);
  resetAlarm(draft, 'creep');
}

export function restartSwingIfMoved(draft: WatchDraft, earlierPosition: LatLon): void {
  if (computeDistanceM(earlierPosition, draft.fix) > MIN_RESTART_DISPLACEMENT_M) restartSwing(draft);
}

export function addSwingSample(draft: WatchDraft): void {
  const { x, y } = projectToPlane(draft.startPosition, draft.fix);
  const sample = { timeMs: draft.fix.timeMs, x: roundToHundredths(x), y: roundToHundredths(y) };
  updateGroup(draft, 'swing', { samples: [...draft.swing.samples, sample] });
}

export function evaluateSwing(draft: WatchDraft): void {
  if (draft.nowMs < draft.swing.nextAnalysisTimeMs || draft.pause || draft.suspension || draft.away) return;
  const nextAnalysisTimeMs =
    draft.nowMs - ((draft.nowMs - draft.startedAtMs) % ANALYSIS_INTERVAL_MS) + ANALYSIS_INTERVAL_MS;

  const { chainM, depthM } = draft.anchoring;
  const { history, estimate, creep } = analyseSwing(draft.swingHistory, draft.swing.samples, {
    timeMs: draft.nowMs,
    boatLengthM: draft.settings.boatLengthM,
    scopeM: chainM === null || depthM === null ? null : computeScopeM(chainM, depthM),
  });
  draft.swingHistory = history;
  updateGroup(draft, 'swing', { samples: [], nextAnalysisTimeMs });

  if (estimate) applyEstimate(draft, estimate);
  // A running drag alarm already reports that the anchor is moving.
  if (creep && !draft.alarms.drag) applyCreep(draft, creep);
}

/** Offers the current estimate again after the user declined it. */
export function reopenOffer(draft: WatchDraft): void {
  if (!getMovementAlarm(draft)) updateGroup(draft, 'swing', { offer: draft.swing.estimate });
}

function applyEstimate(draft: WatchDraft, { centre, isOfferable, ...fitQuality }: SwingEstimate): void {
  const position = projectToLatLon(draft.startPosition, centre);
  const estimate = { id: createRecordId(draft), timeMs: draft.nowMs, position, ...fitQuality };
  const isOffered = isOfferable && isNewCentre(draft, position);
  draft.records.push({ type: 'estimate', estimate, isOffered });
  if (isOfferable) updateGroup(draft, 'swing', { estimate });
  if (isOffered) updateGroup(draft, 'swing', { offer: estimate, lastOfferPosition: position });
}

function isNewCentre({ circle, swing: { lastOfferPosition } }: WatchState, position: LatLon): boolean {
  if (computeDistanceM(circle.centre, position) <= MIN_OFFER_OFFSET_M) return false;
  return lastOfferPosition === null || computeDistanceM(lastOfferPosition, position) > MIN_REPEAT_OFFER_SHIFT_M;
}

function applyCreep(draft: WatchDraft, { from, to, durationMs }: CreepDetection): void {
  const origin = draft.startPosition;
  const creep = { from: projectToLatLon(origin, from), to: projectToLatLon(origin, to), durationMs };
  // The estimate shows where the anchor was before it moved.
  updateGroup(draft, 'swing', { creep, estimate: null });
  raiseAlarm(draft, 'creep', draft.nowMs);
}
