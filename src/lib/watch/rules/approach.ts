import { z } from 'zod';

import { clearAlarm, raiseAlarm } from '../alarms';
import { getCentreDistanceM } from '../boundary';
import { updateGroup } from '../draft';
import type { WatchDraft, WatchState } from '../types';

const REQUIRED_FIX_COUNT = 3;
const REARM_HYSTERESIS_PCT = 10;
/** A normal swing crosses the threshold many times a night, so only a new extreme chimes again. */
const MIN_CHIME_INCREMENT_M = 3;

export const approachSchema = z.object({
  isArmed: z.boolean(),
  fixCount: z.int(),
  lastChimeDistanceM: z.number().nullable(),
});

export const INITIAL_APPROACH: WatchState['approach'] = { isArmed: false, fixCount: 0, lastChimeDistanceM: null };

export function getApproachDistanceM({ circle, settings }: WatchState): number {
  return (circle.radiusM * settings.approachPct) / 100;
}

/** The warning starts disarmed if the boat already lies beyond the threshold. */
export function restartApproach(draft: WatchDraft): void {
  updateGroup(draft, 'approach', { isArmed: getCentreDistanceM(draft) <= getApproachDistanceM(draft), fixCount: 0 });
  clearAlarm(draft, 'approach');
}

/** Earlier warnings belong to the earlier threshold. */
export function handleApproachThresholdChange(draft: WatchDraft): void {
  updateGroup(draft, 'approach', { isArmed: true, fixCount: 0, lastChimeDistanceM: null });
  clearAlarm(draft, 'approach');
}

export function evaluateApproach(draft: WatchDraft): void {
  const distanceM = getCentreDistanceM(draft);
  const thresholdM = getApproachDistanceM(draft);
  if (distanceM < thresholdM - (draft.circle.radiusM * REARM_HYSTERESIS_PCT) / 100) restartApproach(draft);
  if (!draft.approach.isArmed) return;

  updateGroup(draft, 'approach', { fixCount: distanceM > thresholdM ? draft.approach.fixCount + 1 : 0 });
  if (draft.approach.fixCount < REQUIRED_FIX_COUNT) return;

  updateGroup(draft, 'approach', { isArmed: false });
  const { lastChimeDistanceM } = draft.approach;
  if (draft.settings.isApproachRepeated) {
    raiseAlarm(draft, 'approach', draft.fix.timeMs);
  } else if (lastChimeDistanceM === null || distanceM >= lastChimeDistanceM + MIN_CHIME_INCREMENT_M) {
    updateGroup(draft, 'approach', { lastChimeDistanceM: distanceM });
    raiseAlarm(draft, 'approach', draft.fix.timeMs, 'chime');
  } else {
    raiseAlarm(draft, 'approach', draft.fix.timeMs, 'none');
  }
}
