// Every change of the circle, and what is known about the anchor that it surrounds.
import { z } from 'zod/v3';

import { computeDistanceM, latLonSchema, type LatLon } from '../../geo/geodesy';
import { LIMITS } from '../../limits';
import { resetAlarm } from '../alarms';
import { isBoatOutside } from '../boundary';
import { centreSourceSchema, circleSchema, computeScopeM } from '../circle';
import { recordChange, updateGroup } from '../draft';
import { getAnchorPosition, hasCurrentFix } from '../selectors';
import type { Circle, CircleChangeKind, WatchDraft, WatchSetup, WatchState } from '../types';
import { restartApproach } from './approach';
import { endPause } from './pause';
import { endSuspension, isSuspensionBreached } from './suspension';
import { restartSwing } from './swing';

/** A radius that grows by this much may follow more chain. */
const MIN_RESTART_GROWTH_M = 5;
const MAX_FAILED_POSITION_COUNT = 10;
const MIN_CENTRE_MOVE_M = 0.01;

const undoableSchema = z.object({ centreSource: centreSourceSchema, chainM: z.number().nullable() });

export const anchoringSchema = undoableSchema.extend({
  depthM: z.number().nullable(),
  /** Time of the start, or of the latest re-anchoring or reset of the centre. */
  sinceMs: z.number(),
  /** Where the anchor lay before each re-anchoring. */
  failedPositions: z.array(latLonSchema),
  /** The mark of "Anchor down" while re-anchoring. It outlasts a pause that expires. */
  pendingDrop: z.object({ position: latLonSchema, timeMs: z.number() }).nullable(),
  /** What an undo restores. */
  undo: undoableSchema.extend({ circle: circleSchema }).nullable(),
});

type Anchoring = WatchState['anchoring'];

export function createAnchoring({ centreSource, chainM, depthM }: WatchSetup, nowMs: number): Anchoring {
  return { centreSource, chainM, depthM, sinceMs: nowMs, failedPositions: [], pendingDrop: null, undo: null };
}

function changeCircle(draft: WatchDraft, kind: CircleChangeKind, circle: Circle, changes: Partial<Anchoring>): void {
  const { centreSource, chainM } = draft.anchoring;
  updateGroup(draft, 'anchoring', {
    undo: { circle: draft.circle, centreSource, chainM },
    pendingDrop: null,
    ...changes,
  });
  draft.circle = circle;
  updateGroup(draft, 'breaches', { countStartTimeMs: draft.nowMs });
  updateGroup(draft, 'swing', { offer: null });
  updateGroup(draft, 'approach', { lastChimeDistanceM: null });
  restartApproach(draft);
  recordChange(draft, kind, draft.nowMs);

  if (isBoatOutside(draft)) return;
  updateGroup(draft, 'breaches', { ring: [] });
  resetAlarm(draft, 'drag');
  if (isSuspensionBreached(draft)) endSuspension(draft);
}

function isSamePosition(first: LatLon, second: LatLon): boolean {
  return computeDistanceM(first, second) < MIN_CENTRE_MOVE_M;
}

export function editCircle(draft: WatchDraft, circle: Circle): void {
  if (circle.radiusM - draft.circle.radiusM >= MIN_RESTART_GROWTH_M) restartSwing(draft);
  const centreSource = isSamePosition(circle.centre, draft.circle.centre) ? draft.anchoring.centreSource : 'hand';
  changeCircle(draft, 'circleEdited', circle, { centreSource });
}

/** The radius after `lengthM` more chain. Without a known chain and depth, all of it is taken as horizontal. */
function computeRadiusWithChainM({ circle, anchoring: { chainM, depthM } }: WatchState, lengthM: number): number {
  const isKnown = chainM !== null && depthM !== null;
  const growthM = isKnown ? computeScopeM(chainM + lengthM, depthM) - computeScopeM(chainM, depthM) : lengthM;
  return Math.max(circle.radiusM, Math.min(circle.radiusM + growthM, LIMITS.radiusM.max));
}

export function addChain(draft: WatchDraft, lengthM: number): void {
  const { chainM } = draft.anchoring;
  const circle = { ...draft.circle, radiusM: computeRadiusWithChainM(draft, lengthM) };
  restartSwing(draft);
  changeCircle(draft, 'chainAdded', circle, { chainM: chainM === null ? null : chainM + lengthM });
}

/** Does nothing without a current fix of the boat. */
export function resetCentre(draft: WatchDraft): void {
  if (!hasCurrentFix(draft) || draft.away) return;
  const circle = { centre: { lat: draft.fix.lat, lon: draft.fix.lon }, radiusM: draft.circle.radiusM };
  restartSwing(draft);
  changeCircle(draft, 'centreReset', circle, { centreSource: 'boat', sinceMs: draft.nowMs });
  endSuspension(draft);
}

/** A later mark replaces an earlier one. */
export function markAnchorDrop(draft: WatchDraft, { lat, lon }: LatLon): void {
  updateGroup(draft, 'anchoring', { pendingDrop: { position: { lat, lon }, timeMs: draft.nowMs } });
}

/** Ends the re-anchoring pause with a new circle. It also applies if that pause has expired meanwhile. */
export function completeReanchoring(draft: WatchDraft, circle: Circle): void {
  const drop = draft.anchoring.pendingDrop;
  if (!drop && isSamePosition(circle.centre, draft.circle.centre)) return endPause(draft, draft.nowMs);
  if (drop) draft.records.push({ type: 'anchorDrop', ...drop });
  // The correction for the phone's distance from the bow moves the centre by less than a boat length.
  const isAtDrop = drop !== null && computeDistanceM(drop.position, circle.centre) <= draft.settings.boatLengthM;
  const failedPosition = getAnchorPosition(draft) ?? draft.circle.centre;
  restartSwing(draft);
  changeCircle(draft, 'reanchored', circle, {
    centreSource: isAtDrop ? 'drop' : 'hand',
    chainM: null,
    depthM: null,
    sinceMs: draft.nowMs,
    failedPositions: [...draft.anchoring.failedPositions, failedPosition].slice(-MAX_FAILED_POSITION_COUNT),
    undo: null,
  });
  endPause(draft, draft.nowMs);
}

export function undoCircleChange(draft: WatchDraft): void {
  if (!draft.anchoring.undo) return;
  const { circle, ...changes } = draft.anchoring.undo;
  changeCircle(draft, 'changeUndone', circle, { ...changes, undo: null });
}

interface OfferAnswer {
  readonly estimateId: string;
  readonly isAccepted: boolean;
  readonly radiusM?: number;
}

/** Does nothing if `estimateId` is no longer on offer: consent applies only to the position that was shown. */
export function answerOffer(draft: WatchDraft, { estimateId, isAccepted, radiusM }: OfferAnswer): void {
  const { offer } = draft.swing;
  if (offer?.id !== estimateId) return;
  updateGroup(draft, 'swing', { offer: null });
  draft.records.push({ type: 'offerAnswered', estimateId, isAccepted });
  if (!isAccepted) return;
  const circle = { centre: offer.position, radiusM: radiusM ?? draft.circle.radiusM };
  changeCircle(draft, 'offerAccepted', circle, { centreSource: 'estimate' });
}
