import { clearAlarm, raiseAlarm } from '../draft';
import { getCentreDistanceM } from '../geometry';
import type { WatchDraft, WatchState } from '../types';

const REQUIRED_FIX_COUNT = 3;
const REARM_HYSTERESIS_PCT = 10;
/** A normal swing crosses the threshold many times a night, so only a new extreme chimes again. */
const MIN_CHIME_INCREMENT_M = 3;

export function getApproachDistanceM({ circle, settings }: WatchState): number {
  return (circle.radiusM * settings.approachPct) / 100;
}

/** The warning starts disarmed if the boat already lies beyond the threshold. */
export function restartApproach(draft: WatchDraft): void {
  draft.isApproachArmed = getCentreDistanceM(draft) <= getApproachDistanceM(draft);
  draft.approachCount = 0;
  clearAlarm(draft, 'approach');
}

export function evaluateApproach(draft: WatchDraft): void {
  const distanceM = getCentreDistanceM(draft);
  const thresholdM = getApproachDistanceM(draft);
  if (distanceM < thresholdM - (draft.circle.radiusM * REARM_HYSTERESIS_PCT) / 100) restartApproach(draft);
  if (!draft.isApproachArmed) return;

  draft.approachCount = distanceM > thresholdM ? draft.approachCount + 1 : 0;
  if (draft.approachCount < REQUIRED_FIX_COUNT) return;

  draft.isApproachArmed = false;
  if (draft.settings.isApproachRepeated) {
    raiseAlarm(draft, 'approach', draft.fix.timeMs);
  } else if (draft.lastChimeDistanceM === null || distanceM >= draft.lastChimeDistanceM + MIN_CHIME_INCREMENT_M) {
    draft.lastChimeDistanceM = distanceM;
    raiseAlarm(draft, 'approach', draft.fix.timeMs, 'chime');
  } else {
    raiseAlarm(draft, 'approach', draft.fix.timeMs, 'none');
  }
}
