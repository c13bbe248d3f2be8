// Going ashore. The phone's fixes are kept apart, so `WatchState.fix` stays where the boat was left.
import { z } from 'zod/v3';

import { HOUR_MS, MINUTE_MS } from '../../time';
import { clearAlarm, raiseAlarm, resetAlarm } from '../alarms';
import { isBoatOutside } from '../boundary';
import { updateGroup } from '../draft';
import { fixSchema, isFixCurrent, type Fix } from '../fix';
import type { Away, WatchDraft } from '../types';
import { disarmWatch, rearmWatch } from './arming';
import { addBreachSamples, countFixesBeyond, createBreaches, isLimitBreached } from './breach';
import { evaluateDrag } from './drag';
import { blockSuspension } from './suspension';
import { evaluateZone } from './zone';

export const DEFAULT_AWAY_MS = 3 * HOUR_MS;
export const MAX_AWAY_MS = 12 * HOUR_MS;
/** From the chime at the chosen time to the repeating alarm. */
export const OVERDUE_TIMEOUT_MS = 10 * MINUTE_MS;
const DEPARTURE_TIMEOUT_MS = 15 * MINUTE_MS;
const RETURN_DURATION_MS = 2 * MINUTE_MS;
const REARMED_NOTICE_DURATION_MS = 2 * MINUTE_MS;

export const awaySchema = z.object({
  /** The time from which `returnByMs` was counted. An extension that comes after `returnByMs` moves it. */
  startedAtMs: z.number(),
  returnByMs: z.number(),
  /** The phone's latest usable fix, and its delivery time. */
  fix: fixSchema,
  fixReceivedAtMs: z.number(),
  hasLeft: z.boolean(),
  /** Time of the first of the consecutive fixes inside the alarm ring. */
  insideSinceMs: z.number().nullable(),
});

/** When the watch re-arms without a further fix: never, once the phone has left the circle. */
export function getAutomaticReturnMs({ hasLeft, startedAtMs }: Away): number {
  return hasLeft ? Infinity : startedAtMs + DEPARTURE_TIMEOUT_MS;
}

export function goAshore(draft: WatchDraft, durationMs: number): void {
  if (draft.away) return;
  const { fix, suspension, pause, nowMs } = draft;
  const fixReceivedAtMs = draft.intake.receivedAtMs;
  const hasLeft = isLimitBreached(draft, 'ring') || (pause !== null && isBoatOutside(draft));
  // The phone may already be far from the boat. Without a position from before it left, the centre is used.
  if (suspension) {
    draft.fix = suspension.boatFix;
    updateGroup(draft, 'intake', { receivedAtMs: suspension.startedAtMs });
  }
  if (hasLeft && pause) draft.fix = { ...fix, ...pause.boatPosition };
  if (hasLeft && isBoatOutside(draft)) draft.fix = { ...draft.fix, ...draft.circle.centre };
  disarmWatch(draft, 'wentAshore');
  const returnByMs = nowMs + Math.min(durationMs, MAX_AWAY_MS);
  draft.away = { startedAtMs: nowMs, returnByMs, fix, fixReceivedAtMs, hasLeft, insideSinceMs: null };
}

export function extendAway(draft: WatchDraft, durationMs: number): void {
  const { away, nowMs } = draft;
  if (!away) return;
  const returnByMs = Math.min(Math.max(away.returnByMs, nowMs) + durationMs, nowMs + MAX_AWAY_MS);
  draft.away = { ...away, returnByMs, startedAtMs: nowMs > away.returnByMs ? nowMs : away.startedAtMs };
  resetAlarm(draft, 'overdue');
}

export function trackPhoneAway(draft: WatchDraft, away: Away, fix: Fix): void {
  addBreachSamples(draft, fix);
  const hasLeft = away.hasLeft || isLimitBreached(draft, 'ring');
  // The position during a gap in the fixes is unknown.
  const earlierInsideSinceMs = fix.timeMs - away.fix.timeMs < RETURN_DURATION_MS ? away.insideSinceMs : null;
  const insideSinceMs = countFixesBeyond(draft, 'ring') > 0 ? null : (earlierInsideSinceMs ?? fix.timeMs);
  draft.away = { ...away, fix, fixReceivedAtMs: draft.nowMs, hasLeft, insideSinceMs };

  const isBack = hasLeft && insideSinceMs !== null && fix.timeMs - insideSinceMs >= RETURN_DURATION_MS;
  if (isBack) rearmAutomatically(draft, draft.away, fix.timeMs);
}

export function evaluateAway(draft: WatchDraft): void {
  const { away, nowMs } = draft;
  if (nowMs >= (draft.alarms.rearmed?.raisedAtMs ?? Infinity) + REARMED_NOTICE_DURATION_MS)
    clearAlarm(draft, 'rearmed');
  if (!away) return;
  if (nowMs >= getAutomaticReturnMs(away)) return rearmAutomatically(draft, away, getAutomaticReturnMs(away));
  if (nowMs >= away.returnByMs) raiseAlarm(draft, 'overdue', away.returnByMs, 'chime');
  const alarmTimeMs = away.returnByMs + OVERDUE_TIMEOUT_MS;
  if (nowMs >= alarmTimeMs) raiseAlarm(draft, 'overdue', alarmTimeMs, 'repeating');
}

function rearmAutomatically(draft: WatchDraft, away: Away, timeMs: number): void {
  endAway(draft, away, timeMs);
  raiseAlarm(draft, 'rearmed', timeMs, 'chime');
}

/** The phone is aboard again, so its recent fixes are the boat's: if they lie beyond a limit, that alarm sounds now. */
export function endAway(draft: WatchDraft, away: Away, timeMs: number): void {
  draft.away = null;
  if (isFixCurrent(away.fixReceivedAtMs, draft.nowMs)) {
    draft.fix = away.fix;
    updateGroup(draft, 'intake', { receivedAtMs: away.fixReceivedAtMs });
  } else {
    draft.breaches = createBreaches(timeMs);
  }
  resetAlarm(draft, 'overdue');
  // Climbing aboard takes steps.
  blockSuspension(draft);
  rearmWatch(draft, timeMs);
  evaluateDrag(draft);
  evaluateZone(draft);
}
