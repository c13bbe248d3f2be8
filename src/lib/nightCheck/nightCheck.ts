// The first-night check. It counts fixes while the phone is locked, then withholds them until the watchdog has fired and
// its action has arrived. The state holds no position.
import { z } from 'zod/v3';

import { MINUTE_MS } from '../time';
import { FIX_INTERVAL_MS, isWellFormedFix, toUsableFix, type RawFix } from '../watch/fix';
import { NO_FIX_TIMEOUT_MS } from '../watch/rules/blind';

export const REQUIRED_LOCKED_DURATION_MS = 10 * MINUTE_MS;
/** Ends a check whose phone was not locked for long enough. */
const FIXES_PHASE_TIMEOUT_MS = 30 * MINUTE_MS;
/** Counted from the watchdog's due time. */
const WATCHDOG_PHASE_TIMEOUT_MS = 3 * MINUTE_MS;
/** iOS delivers a fix each second. Like the watch, the check counts one per interval, with a tolerance for jitter. */
const MIN_FIX_SPACING_MS = FIX_INTERVAL_MS - 500;

export const nightCheckSchema = z.object({
  phase: z.enum(['fixes', 'watchdog', 'finished']),
  appVersion: z.string(),
  deviceDescription: z.string(),
  startedAtMs: z.number(),
  /** When the watchdog was last postponed: at the start, or on the delivery of a counted fix. */
  postponedAtMs: z.number(),
  /** The receiver's timestamp of the last counted fix. */
  lastFixTimeMs: z.number().nullable(),
  lockedDurationMs: z.number(),
  lockedFixCount: z.number(),
  longestGapMs: z.number(),
  hasWatchdogFired: z.boolean(),
  /** For how long after its due time the watchdog was observed to be absent. */
  watchdogDelayMs: z.number(),
  hasActionArrived: z.boolean(),
});

export type NightCheck = Readonly<z.infer<typeof nightCheckSchema>>;

export function createNightCheck(
  nowMs: number,
  { appVersion, deviceDescription }: Pick<NightCheck, 'appVersion' | 'deviceDescription'>,
): NightCheck {
  return {
    appVersion,
    deviceDescription,
    phase: 'fixes',
    startedAtMs: nowMs,
    postponedAtMs: nowMs,
    lastFixTimeMs: null,
    lockedDurationMs: 0,
    lockedFixCount: 0,
    longestGapMs: 0,
    hasWatchdogFired: false,
    watchdogDelayMs: 0,
    hasActionArrived: false,
  };
}

export function isNightCheckRunning(check: NightCheck | null): boolean {
  return check !== null && check.phase !== 'finished';
}

export function getWatchdogDueTimeMs({ postponedAtMs }: NightCheck): number {
  return postponedAtMs + NO_FIX_TIMEOUT_MS;
}

export function finishNightCheck(check: NightCheck): NightCheck {
  return { ...check, phase: 'finished' };
}

/** Apply it before every other event. A gap that reaches the watchdog's timeout ends the counting of fixes. */
export function endCountingIfDue(check: NightCheck, nowMs: number): NightCheck {
  if (check.phase !== 'fixes') return check;
  if (nowMs >= getWatchdogDueTimeMs(check))
    return { ...check, phase: 'watchdog', longestGapMs: nowMs - check.postponedAtMs };
  return Math.abs(nowMs - check.startedAtMs) >= FIXES_PHASE_TIMEOUT_MS ? finishNightCheck(check) : check;
}

/** Gaps are measured between deliveries, because a fix that the phone delivers late cannot raise an alarm in time. */
export function countFixes(check: NightCheck, fixes: readonly RawFix[], nowMs: number, isLocked: boolean): NightCheck {
  if (check.phase !== 'fixes') return check;
  let { lastFixTimeMs } = check;
  let fixCount = 0;
  for (const { timeMs } of fixes.filter((fix) => isWellFormedFix(fix) && toUsableFix(fix))) {
    if (lastFixTimeMs !== null && Math.abs(timeMs - lastFixTimeMs) < MIN_FIX_SPACING_MS) continue;
    lastFixTimeMs = timeMs;
    fixCount += 1;
  }
  if (fixCount === 0) return check;

  // The difference is negative after a backward clock step.
  const gapMs = Math.max(0, nowMs - check.postponedAtMs);
  const lockedDurationMs = check.lockedDurationMs + (isLocked ? gapMs : 0);
  return {
    ...check,
    phase: lockedDurationMs >= REQUIRED_LOCKED_DURATION_MS ? 'watchdog' : 'fixes',
    postponedAtMs: nowMs,
    lastFixTimeMs,
    lockedDurationMs,
    lockedFixCount: check.lockedFixCount + (isLocked ? fixCount : 0),
    longestGapMs: Math.max(check.longestGapMs, gapMs),
  };
}

export function isWatchdogDue(check: NightCheck, nowMs: number): boolean {
  return check.phase === 'watchdog' && nowMs >= getWatchdogDueTimeMs(check);
}

/** Call it only while `isWatchdogDue`. */
export function recordWatchdogAbsence(check: NightCheck, nowMs: number): NightCheck {
  return { ...check, watchdogDelayMs: nowMs - getWatchdogDueTimeMs(check) };
}

/** Also finishes after a backward clock step, which would keep the action from being accepted. */
export function finishIfUnanswered(check: NightCheck, nowMs: number): NightCheck {
  const isTimedOut = Math.abs(nowMs - getWatchdogDueTimeMs(check)) >= WATCHDOG_PHASE_TIMEOUT_MS;
  return check.phase === 'watchdog' && isTimedOut ? finishNightCheck(check) : check;
}

/** The action also proves that the watchdog fired. Before the due time, it comes from another notification. */
export function recordAction(check: NightCheck, nowMs: number): NightCheck {
  if (!isWatchdogDue(check, nowMs)) return check;
  return finishNightCheck({ ...check, hasWatchdogFired: true, hasActionArrived: true });
}
