import { MINUTE_MS } from '../../time';
import { raiseAlarm, recordChange, resetAlarm } from '../draft';
import { FIX_INTERVAL_MS, isFixCurrent, type Fix } from '../fix';
import { isBoatOutside } from '../geometry';
import type { WatchDraft, WatchState } from '../types';
import { restartApproach } from './approach';

export const STEP_WINDOW_MS = 20_000;
const MIN_STEP_COUNT = 15;
const MIN_WALKING_SPEED_M_PER_S = 0.7;
const MAX_WALKING_SPEED_M_PER_S = 2.5;
const MIN_WALKING_DURATION_MS = 30_000;
const NO_STEP_TIMEOUT_MS = 120_000;
const MAX_SUSPENSION_MS = 30 * MINUTE_MS;

/** Call it while `draft.fix` is still the previous fix: the speed during a gap is unknown. */
export function trackWalkingSpeed(draft: WatchDraft, { speedMps, timeMs }: Fix): void {
  if (!isFixCurrent(draft.fix.timeMs, timeMs)) draft.walkingSpeedSinceMs = null;
  const isWalkingSpeed =
    speedMps !== null && speedMps >= MIN_WALKING_SPEED_M_PER_S && speedMps <= MAX_WALKING_SPEED_M_PER_S;
  draft.walkingSpeedSinceMs = isWalkingSpeed ? (draft.walkingSpeedSinceMs ?? timeMs) : null;
}

/** `recentStepCount` covers the last `STEP_WINDOW_MS`. */
export function evaluateSteps(draft: WatchDraft, recentStepCount: number): void {
  if (recentStepCount <= 0) return;
  // The window is polled once per fix, so the last poll that sees a step has it in its oldest fix interval.
  draft.lastStepTimeMs = draft.nowMs - STEP_WINDOW_MS + FIX_INTERVAL_MS;

  const walkingDurationMs = draft.fix.timeMs - (draft.walkingSpeedSinceMs ?? draft.fix.timeMs);
  const isCarried = recentStepCount >= MIN_STEP_COUNT || walkingDurationMs >= MIN_WALKING_DURATION_MS;
  if (!isCarried || !canSuspend(draft)) return;

  draft.suspension = { startedAtMs: draft.nowMs, isRecentreRequested: false };
  draft.outsideCount = 0;
  restartApproach(draft);
  recordChange(draft, 'suspended', draft.nowMs);
  raiseAlarm(draft, 'suspended', draft.nowMs);
}

/** During a drag or creep alarm and its silence, the skipper walks to the bow and the watch must keep counting. */
function canSuspend({ pause, suspension, alarms, silencedUntilMs }: WatchState): boolean {
  const isAlarmInProgress = Boolean(alarms.drag ?? alarms.creep ?? silencedUntilMs.drag ?? silencedUntilMs.creep);
  return !pause && !suspension && !isAlarmInProgress;
}

export function evaluateSuspension(draft: WatchDraft): void {
  const { suspension, lastStepTimeMs, nowMs } = draft;
  if (!suspension) return;

  if (suspension.isRecentreRequested) {
    if (draft.alarms.suspended?.isAcknowledged && !isBoatOutside(draft)) endSuspension(draft);
    return;
  }

  const hasStepTimeoutElapsed = nowMs >= (lastStepTimeMs ?? suspension.startedAtMs) + NO_STEP_TIMEOUT_MS;
  if (!hasStepTimeoutElapsed && nowMs < suspension.startedAtMs + MAX_SUSPENSION_MS) return;

  if (isBoatOutside(draft)) {
    draft.suspension = { ...suspension, isRecentreRequested: true };
    resetAlarm(draft, 'suspended');
    raiseAlarm(draft, 'suspended', nowMs);
  } else {
    endSuspension(draft);
  }
}

export function endSuspension(draft: WatchDraft): void {
  if (!draft.suspension) return;
  draft.suspension = null;
  draft.countStartTimeMs = draft.nowMs;
  resetAlarm(draft, 'suspended');
  restartApproach(draft);
  recordChange(draft, 'resumed', draft.nowMs);
}
