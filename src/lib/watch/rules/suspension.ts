// A carried phone. A suspension changes what an exit from the boundary is called, never whether it sounds.
import { z } from 'zod/v3';

import { HOUR_MS, MINUTE_MS } from '../../time';
import { ALARM_POLICIES } from '../alarmPolicy';
import { endSilence, raiseAlarm, resetAlarm } from '../alarms';
import { recordChange, updateGroup } from '../draft';
import { FIX_INTERVAL_MS, fixSchema, isFixCurrent, type Fix } from '../fix';
import { listAlarms } from '../selectors';
import type { Suspension, WatchDraft, WatchState } from '../types';
import { restartApproach } from './approach';
import { countFixesBeyond, isBackWithinLimit, isLimitBreached } from './breach';
import { raiseZoneAlarm, registerZoneBreach } from './zone';

export const STEP_WINDOW_MS = 20_000;
const MIN_STEP_COUNT = 15;
/** Fewer steps in the window are noise, which must not keep the swing analysis suspended. */
const MIN_WALKING_STEP_COUNT = 3;
const MIN_WALKING_SPEED_MPS = 0.7;
const MAX_WALKING_SPEED_MPS = 2.5;
const MIN_WALKING_DURATION_MS = 30_000;
/** Inside the boundary and without steps for this long, the watch resumes. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;
/** Swell can be counted as steps all night, and the swing analysis does not run during a suspension. */
const MAX_SUSPENSION_MS = 30 * MINUTE_MS;
const MIN_CHIME_INTERVAL_MS = HOUR_MS;
const BLOCK_DURATION_MS = 5 * MINUTE_MS;
/** Steps that lasted a whole suspension are the swell's. */
const SWELL_BLOCK_DURATION_MS = 6 * HOUR_MS;

export const suspensionSchema = z.object({
  startedAtMs: z.number(),
  /** The last fix before the suspension. */
  boatFix: fixSchema,
  /** Time of the latest fix beyond a limit, or of the start. */
  lastOutsideAtMs: z.number(),
});

export const carryingSchema = z.object({
  lastStepTimeMs: z.number().nullable(),
  walkingSpeedSinceMs: z.number().nullable(),
  lastChimeAtMs: z.number().nullable(),
  blockedUntilMs: z.number().nullable(),
});

export const INITIAL_CARRYING: WatchState['carrying'] = {
  lastStepTimeMs: null,
  walkingSpeedSinceMs: null,
  lastChimeAtMs: null,
  blockedUntilMs: null,
};

/** The phone has left the boundary, and the `suspended` alarm asks whether the boat has too. */
export function isSuspensionBreached({ alarms }: WatchState): boolean {
  return alarms.suspended?.sound === 'repeating';
}

/** Call it while `draft.fix` is still the previous fix: the speed during a gap is unknown. */
export function trackWalkingSpeed(draft: WatchDraft, { speedMps, timeMs }: Fix): void {
  const isWalkingSpeed = speedMps !== null && speedMps >= MIN_WALKING_SPEED_MPS && speedMps <= MAX_WALKING_SPEED_MPS;
  const earlierSinceMs = isFixCurrent(draft.fix.timeMs, timeMs) ? draft.carrying.walkingSpeedSinceMs : null;
  updateGroup(draft, 'carrying', { walkingSpeedSinceMs: isWalkingSpeed ? (earlierSinceMs ?? timeMs) : null });
}

/** For the next minutes, steps are those of a skipper on deck. */
export function blockSuspension(draft: WatchDraft, durationMs = BLOCK_DURATION_MS): void {
  const blockedUntilMs = Math.max(draft.carrying.blockedUntilMs ?? 0, draft.nowMs + durationMs);
  updateGroup(draft, 'carrying', { blockedUntilMs });
}

function canSuspend(state: WatchState): boolean {
  const hasBlockingAlarm = listAlarms(state).some(
    ({ kind, sound }) => ALARM_POLICIES[kind].blocksSuspension && sound !== 'none',
  );
  const isBlocked = hasBlockingAlarm || state.nowMs < (state.carrying.blockedUntilMs ?? 0);
  return !state.pause && !state.away && !state.suspension && !isBlocked;
}

/** `recentStepCount` covers the last `STEP_WINDOW_MS`. */
export function evaluateSteps(draft: WatchDraft, recentStepCount: number): void {
  if (recentStepCount <= 0) return;
  const { fix, nowMs } = draft;
  const walkingDurationMs = fix.timeMs - (draft.carrying.walkingSpeedSinceMs ?? fix.timeMs);
  const isCarried = recentStepCount >= MIN_STEP_COUNT || walkingDurationMs >= MIN_WALKING_DURATION_MS;
  if (!isCarried && recentStepCount < MIN_WALKING_STEP_COUNT) return;
  // The window is polled once per fix, so the last poll that sees a step has it in its oldest fix interval.
  updateGroup(draft, 'carrying', { lastStepTimeMs: nowMs - STEP_WINDOW_MS + FIX_INTERVAL_MS });
  if (!isCarried || !canSuspend(draft)) return;

  draft.suspension = { startedAtMs: nowMs, boatFix: fix, lastOutsideAtMs: nowMs };
  restartApproach(draft);
  recordChange(draft, 'suspended', nowMs);
  const isChimeDue = nowMs - (draft.carrying.lastChimeAtMs ?? -Infinity) >= MIN_CHIME_INTERVAL_MS;
  if (isChimeDue) updateGroup(draft, 'carrying', { lastChimeAtMs: nowMs });
  raiseAlarm(draft, 'suspended', nowMs, isChimeDue ? 'chime' : 'none');
}

export function evaluateSuspendedFix(draft: WatchDraft, suspension: Suspension): void {
  if (countFixesBeyond(draft, 'ring') + countFixesBeyond(draft, 'zone') > 0) {
    draft.suspension = { ...suspension, lastOutsideAtMs: draft.fix.timeMs };
  }
  const isZoneBreached = isLimitBreached(draft, 'zone');
  if (isZoneBreached && registerZoneBreach(draft)) endSilence(draft, 'suspended');
  if (isZoneBreached || isLimitBreached(draft, 'ring')) raiseAlarm(draft, 'suspended', draft.fix.timeMs);
}

export function evaluateSuspension(draft: WatchDraft): void {
  const { suspension, nowMs } = draft;
  if (!suspension || !isBackWithinLimit(draft, 'ring') || !isBackWithinLimit(draft, 'zone')) return;
  const hasLeft = isSuspensionBreached(draft) || suspension.lastOutsideAtMs > suspension.startedAtMs;
  if (hasLeft && nowMs - suspension.lastOutsideAtMs < RESUME_DELAY_MS) return;

  const hasStoppedWalking = nowMs - (draft.carrying.lastStepTimeMs ?? suspension.startedAtMs) >= RESUME_DELAY_MS;
  const hasTimedOut = nowMs - suspension.startedAtMs >= MAX_SUSPENSION_MS;
  if (hasTimedOut && !hasStoppedWalking) blockSuspension(draft, SWELL_BLOCK_DURATION_MS);
  // Steps aboard must not keep the repeating alarm sounding.
  if (hasStoppedWalking || hasTimedOut || isSuspensionBreached(draft)) endSuspension(draft);
}

/** The user says that the boat is moving. */
export function confirmDrag(draft: WatchDraft): void {
  if (!draft.suspension) return;
  const isOnlyZoneBreached = isLimitBreached(draft, 'zone') && !isLimitBreached(draft, 'ring');
  endSuspension(draft);
  if (isOnlyZoneBreached) raiseZoneAlarm(draft);
  else raiseAlarm(draft, 'drag', draft.nowMs, 'repeating', { cause: 'outside' });
}

export function endSuspension(draft: WatchDraft): void {
  if (!draft.suspension) return;
  draft.suspension = null;
  resetAlarm(draft, 'suspended');
  restartApproach(draft);
  recordChange(draft, 'resumed', draft.nowMs);
}
