// The early warning. It is a silent banner while a swing explains the boat's position, and one chime otherwise.
import { z } from 'zod/v3';

import { projectToPlane } from '../../geo/geodesy';
import { computeAdvanceM, computeOvershootM } from '../../swing/outwardRun';
import { computePlaneDistanceM } from '../../swing/plane';
import { computeFilteredPosition, computeSustainedValue } from '../../swing/recentTrack';
import type { KnownAnchor } from '../../swing/types';
import { clearAlarm, raiseAlarm } from '../alarms';
import { getCentreDistanceM } from '../boundary';
import { updateGroup } from '../draft';
import type { WatchDraft, WatchState } from '../types';
import { getSwingContext, listRecentSamples } from './swingState';

const REQUIRED_FIX_COUNT = 3;
const REARM_HYSTERESIS_PCT = 10;
/** A normal swing crosses the threshold many times a night, so only a new extreme chimes again. */
const MIN_CHIME_INCREMENT_M = 3;
/** Beyond the outward limit by this much, the boat may be starting to drag. */
const MAX_SWING_OVERSHOOT_M = 4;

export const approachSchema = z.object({
  /** Stays true during a silent banner, which can still become a chime. */
  isArmed: z.boolean(),
  hasShownBanner: z.boolean(),
  fixCount: z.number().int(),
  lastChimeDistanceM: z.number().nullable(),
});

export const INITIAL_APPROACH: WatchState['approach'] = {
  isArmed: false,
  hasShownBanner: false,
  fixCount: 0,
  lastChimeDistanceM: null,
};

export function getApproachDistanceM({ circle, settings }: WatchState): number {
  return (circle.radiusM * settings.approachPct) / 100;
}

/** The warning starts disarmed if the boat already lies beyond the threshold. */
export function restartApproach(draft: WatchDraft): void {
  const isArmed = getCentreDistanceM(draft) <= getApproachDistanceM(draft);
  updateGroup(draft, 'approach', { isArmed, hasShownBanner: false, fixCount: 0 });
  clearAlarm(draft, 'approach');
}

/** Earlier warnings belong to the earlier threshold. */
export function handleApproachThresholdChange(draft: WatchDraft): void {
  draft.approach = { ...INITIAL_APPROACH, isArmed: true };
  clearAlarm(draft, 'approach');
}

export function evaluateApproach(draft: WatchDraft): void {
  // A drag alarm supersedes the warning.
  if (draft.alarms.drag) return restartApproach(draft);
  const distanceM = getCentreDistanceM(draft);
  const thresholdM = getApproachDistanceM(draft);
  if (distanceM < thresholdM - (draft.circle.radiusM * REARM_HYSTERESIS_PCT) / 100) restartApproach(draft);
  if (!draft.approach.isArmed) return;

  const fixCount = distanceM > thresholdM ? Math.min(draft.approach.fixCount + 1, REQUIRED_FIX_COUNT) : 0;
  updateGroup(draft, 'approach', { fixCount });
  if (fixCount < REQUIRED_FIX_COUNT) return;

  if (draft.settings.isApproachRepeated) return soundWarning(draft, 'repeating');
  if (isNewExtreme(draft) && !isOnlySwinging(draft)) return soundWarning(draft, 'chime');
  if (draft.approach.hasShownBanner) return;
  updateGroup(draft, 'approach', { hasShownBanner: true });
  raiseAlarm(draft, 'approach', draft.fix.timeMs, 'none');
}

function soundWarning(draft: WatchDraft, sound: 'chime' | 'repeating'): void {
  const centre = projectToPlane(draft.startPosition, draft.circle.centre);
  // The filtered position keeps a spike from raising the distance that the next chime must exceed.
  const filteredDistanceM = computePlaneDistanceM(centre, computeFilteredPosition(listRecentSamples(draft)));
  const { lastChimeDistanceM: earlierDistanceM } = draft.approach;
  const leastDistanceM = earlierDistanceM === null ? 0 : earlierDistanceM + MIN_CHIME_INCREMENT_M;
  const lastChimeDistanceM = Math.max(getApproachDistanceM(draft), leastDistanceM, filteredDistanceM);
  updateGroup(draft, 'approach', { isArmed: false, lastChimeDistanceM });
  raiseAlarm(draft, 'approach', draft.fix.timeMs, sound);
}

function isNewExtreme(state: WatchState): boolean {
  const { lastChimeDistanceM } = state.approach;
  if (lastChimeDistanceM === null) return true;
  const centre = projectToPlane(state.startPosition, state.circle.centre);
  const distanceM = computeSustainedValue(state.swing.samples, (sample) => computePlaneDistanceM(centre, sample));
  return distanceM >= lastChimeDistanceM + MIN_CHIME_INCREMENT_M;
}

/** A drop mark gives the reach without a chain length: the boat has fallen back to it. */
function getReachM(
  { anchoring, circle, swing, swingHistory, settings }: WatchState,
  anchor: KnownAnchor,
): number | null {
  if (anchor.reachM !== null || anchoring.centreSource !== 'drop') return anchor.reachM;
  const firstPoint = swingHistory.blocks[0] ?? swing.samples[0];
  const distanceM = firstPoint ? computePlaneDistanceM(anchor.position, firstPoint) : Infinity;
  return Math.min(circle.radiusM, distanceM + settings.boatLengthM);
}

function isOnlySwinging(state: WatchState): boolean {
  const { anchor, boatLengthM } = getSwingContext(state);
  const reachM = anchor && getReachM(state, anchor);
  if (!anchor || reachM === null) return false;

  // The filtered position decides, because a multipath spike can last for three fixes.
  const samples = listRecentSamples(state);
  const excessM =
    computePlaneDistanceM(anchor.position, computeFilteredPosition(samples)) - state.fix.accuracyM - reachM;
  const { outwardLimit } = state.swing;
  if (!outwardLimit) return excessM <= 0;
  const overshootM = Math.min(computeOvershootM(outwardLimit, samples), computeAdvanceM(outwardLimit, samples));
  // A centre that was measured from the phone's position, and not the bow's, is off by up to a boat length.
  return excessM <= boatLengthM && overshootM <= MAX_SWING_OVERSHOOT_M;
}
