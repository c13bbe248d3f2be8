import { FIX_INTERVAL_MS } from '../watch/fix';
import { NO_FIX_TIMEOUT_MS } from '../watch/rules/blind';
import { REQUIRED_LOCKED_DURATION_MS, type NightCheck } from './nightCheck';

/** At this mean interval, a drag alarm takes three times as long as it should. */
const MAX_MEAN_FIX_INTERVAL_MS = 3 * FIX_INTERVAL_MS;
const MAX_WATCHDOG_DELAY_MS = 30_000;

export const NIGHT_CHECK_STEPS = ['fixes', 'watchdog', 'action'] as const;

export type NightCheckStep = (typeof NIGHT_CHECK_STEPS)[number];
export type NightCheckResult = 'passed' | 'failed' | 'incomplete';

export interface NightCheckScore extends Readonly<Record<NightCheckStep, NightCheckResult>> {
  readonly verdict: NightCheckResult;
}

/** A step of a running check is `incomplete` until its result is certain. */
export function scoreNightCheck(check: NightCheck): NightCheckScore {
  const steps = { fixes: scoreFixes(check), watchdog: scoreWatchdog(check), action: scoreAction(check) };
  const results = Object.values(steps);
  if (results.includes('failed')) return { ...steps, verdict: 'failed' };
  return { ...steps, verdict: results.includes('incomplete') ? 'incomplete' : 'passed' };
}

function scoreFixes({ longestGapMs, lockedDurationMs, lockedFixCount }: NightCheck): NightCheckResult {
  if (longestGapMs >= NO_FIX_TIMEOUT_MS) return 'failed';
  if (lockedDurationMs < REQUIRED_LOCKED_DURATION_MS) return 'incomplete';
  return lockedDurationMs / lockedFixCount > MAX_MEAN_FIX_INTERVAL_MS ? 'failed' : 'passed';
}

function scoreWatchdog({ hasWatchdogFired, watchdogDelayMs }: NightCheck): NightCheckResult {
  if (watchdogDelayMs > MAX_WATCHDOG_DELAY_MS) return 'failed';
  return hasWatchdogFired ? 'passed' : 'incomplete';
}

function scoreAction({ phase, hasWatchdogFired, hasActionArrived }: NightCheck): NightCheckResult {
  if (hasActionArrived) return 'passed';
  return phase === 'finished' && hasWatchdogFired ? 'failed' : 'incomplete';
}
