import { DAY_MS, HOUR_MS, MINUTE_MS } from '../lib/time';

const SECOND_MS = 1_000;
const COUNTDOWN_SECONDS_LIMIT_MS = 5 * MINUTE_MS;

export interface DurationPart {
  readonly count: number;
  readonly unit: 'seconds' | 'minutes' | 'hours' | 'days';
}

/** The largest unit, and the next one unless it is zero or finer than `resolution`. Below a minute, the seconds. */
export function splitDuration(durationMs: number, resolution: 'seconds' | 'minutes'): DurationPart[] {
  const totalMs = Math.max(0, durationMs);
  const days: DurationPart = { count: Math.floor(totalMs / DAY_MS), unit: 'days' };
  const hours: DurationPart = { count: Math.floor(totalMs / HOUR_MS) % 24, unit: 'hours' };
  const minutes: DurationPart = { count: Math.floor(totalMs / MINUTE_MS) % 60, unit: 'minutes' };
  const seconds: DurationPart = { count: Math.floor(totalMs / SECOND_MS) % 60, unit: 'seconds' };
  const omitZeros = (parts: DurationPart[]): DurationPart[] => parts.filter(({ count }) => count > 0);

  if (days.count > 0) return omitZeros([days, hours]);
  if (hours.count > 0) return omitZeros([hours, minutes]);
  if (minutes.count > 0) return omitZeros(resolution === 'seconds' ? [minutes, seconds] : [minutes]);
  return [seconds];
}

export function roundUpCountdownMs(remainingMs: number): number {
  const stepMs = remainingMs > COUNTDOWN_SECONDS_LIMIT_MS ? MINUTE_MS : SECOND_MS;
  return Math.ceil(remainingMs / stepMs) * stepMs;
}
