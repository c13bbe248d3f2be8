// Feeds the swing analysis and applies its results.
import { projectToLatLon, projectToPlane, type LatLon } from '../../geo/geodesy';
import { analyseSwing, createSettlingSwingHistory } from '../../swing/analyseSwing';
import { computeSweepDeg } from '../../swing/fitCircle';
import { findHoldingStartMs } from '../../swing/holding';
import { findOutwardLimit } from '../../swing/outwardRun';
import { computePlaneDistanceM, subtractPoints } from '../../swing/plane';
import { RECENT_TRACK_DURATION_MS } from '../../swing/recentTrack';
import { roundToHundredths, selectAfter } from '../../swing/track';
import type { CreepDetection } from '../../swing/types';
import { MINUTE_MS } from '../../time';
import { raiseAlarm, resetAlarm } from '../alarms';
import { updateGroup } from '../draft';
import type { WatchDraft, WatchState } from '../types';
import { applyEstimate, discardRefutedEstimate } from './offer';
import { addAnchorMovement, getSwingContext, listUnanalysedSamples } from './swingState';

export const ANALYSIS_INTERVAL_MS = 5 * MINUTE_MS;
/** After a pause, a boat this far from its recent track may lie to another anchor or on more chain. */
const MIN_RESTART_DISTANCE_M = 6;
/** A movement of the anchor clears the history. The earlier limit applies while the new history is this short. */
const LIMIT_RETENTION_MS = 30 * MINUTE_MS;

export function createSwing(nowMs: number): WatchState['swing'] {
  return {
    nextAnalysisTimeMs: nowMs + ANALYSIS_INTERVAL_MS,
    samples: [],
    analysedUntilMs: nowMs,
    estimate: null,
    offer: null,
    lastOfferPosition: null,
    outwardLimit: null,
    runAdvancedAtMs: null,
    creep: null,
    movement: null,
    holding: null,
  };
}

/** After re-anchoring or more chain, the earlier swing no longer applies. */
export function restartSwing(draft: WatchDraft): void {
  draft.swingHistory = createSettlingSwingHistory(draft.nowMs);
  draft.swing = createSwing(draft.nowMs);
  resetAlarm(draft, 'creep');
}

export function restartSwingIfMoved(draft: WatchDraft, earlierPosition: LatLon): void {
  const { startPosition, fix, swing, swingHistory } = draft;
  const boat = projectToPlane(startPosition, fix);
  const track = [projectToPlane(startPosition, earlierPosition), ...swing.samples, ...swingHistory.points];
  if (track.every((point) => computePlaneDistanceM(point, boat) > MIN_RESTART_DISTANCE_M)) restartSwing(draft);
}

export function addSwingSample(draft: WatchDraft): void {
  const { timeMs, accuracyM } = draft.fix;
  const { x, y } = projectToPlane(draft.startPosition, draft.fix);
  const sample = { timeMs, x: roundToHundredths(x), y: roundToHundredths(y), accuracyM: roundToHundredths(accuracyM) };
  const startMs = Math.min(draft.swing.analysedUntilMs, timeMs - RECENT_TRACK_DURATION_MS);
  updateGroup(draft, 'swing', { samples: [...selectAfter(draft.swing.samples, startMs), sample] });
}

export function evaluateSwing(draft: WatchDraft): void {
  if (draft.nowMs < draft.swing.nextAnalysisTimeMs || draft.pause || draft.suspension || draft.away) return;
  const nextAnalysisTimeMs =
    draft.nowMs - ((draft.nowMs - draft.startedAtMs) % ANALYSIS_INTERVAL_MS) + ANALYSIS_INTERVAL_MS;
  const samples = listUnanalysedSamples(draft);
  const { history, estimate, creep } = analyseSwing(draft.swingHistory, samples, getSwingContext(draft));
  const analysedUntilMs = samples.at(-1)?.timeMs ?? draft.swing.analysedUntilMs;
  draft.swingHistory = history;
  updateGroup(draft, 'swing', { nextAnalysisTimeMs, analysedUntilMs });

  discardRefutedEstimate(draft);
  if (estimate) applyEstimate(draft, estimate);
  if (creep) applyCreep(draft, creep);
  updateOutwardLimit(draft);
  updateHolding(draft);
}

function applyCreep(draft: WatchDraft, { from, to, durationMs }: CreepDetection): void {
  const origin = draft.startPosition;
  const creep = { from: projectToLatLon(origin, from), to: projectToLatLon(origin, to), durationMs };
  updateGroup(draft, 'swing', { creep });
  addAnchorMovement(draft, 'crept', draft.nowMs, subtractPoints(to, from));
  // A running drag alarm already reports that the anchor is moving.
  if (!draft.alarms.drag) raiseAlarm(draft, 'creep', draft.nowMs);
}

function updateOutwardLimit(draft: WatchDraft): void {
  const { swing, swingHistory, nowMs } = draft;
  if (swing.runAdvancedAtMs !== null) return;
  const earlierLimit = nowMs - swingHistory.startTimeMs < LIMIT_RETENTION_MS ? swing.outwardLimit : null;
  const outwardLimit = findOutwardLimit(swingHistory.blocks, getSwingContext(draft)) ?? earlierLimit;
  updateGroup(draft, 'swing', { outwardLimit });
}

function updateHolding(draft: WatchDraft): void {
  const context = getSwingContext(draft);
  const sinceMs = findHoldingStartMs(draft.swingHistory, draft.swing.holding?.sinceMs ?? null, context);
  if (sinceMs === null) return updateGroup(draft, 'swing', { holding: null });
  const sweepDeg = context.anchor && computeSweepDeg(draft.swingHistory.blocks, context.anchor.position);
  updateGroup(draft, 'swing', { holding: { sinceMs, sweepDeg } });
}
