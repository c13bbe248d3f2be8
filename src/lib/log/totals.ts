import { sum } from 'd3-array';

import { DAY_MS, HOUR_MS } from '../time';
import type { EntrySummary } from './types';

/** In mean solar time at the anchorage, which needs only its longitude. */
const NIGHT_START_MS = 22 * HOUR_MS;
const NIGHT_DURATION_MS = 8 * HOUR_MS;
/** A night counts if the watch ran for this much of it. */
const MIN_NIGHT_OVERLAP_MS = 3 * HOUR_MS;

export interface LogTotals {
  readonly nightCount: number;
  readonly durationMs: number;
}

/** The running watch lasts until `nowMs`. */
export function getDurationMs({ startedAtMs, endedAtMs }: EntrySummary, nowMs: number): number {
  return Math.max(0, (endedAtMs ?? nowMs) - startedAtMs);
}

export function countNights(entry: EntrySummary, nowMs: number): number {
  const durationMs = getDurationMs(entry, nowMs);
  if (durationMs < MIN_NIGHT_OVERLAP_MS) return 0;
  // On this time axis, night N starts at N days.
  const startMs = entry.startedAtMs + (entry.startPosition.lon / 360) * DAY_MS - NIGHT_START_MS;
  const firstNightIndex = Math.ceil((startMs + MIN_NIGHT_OVERLAP_MS - NIGHT_DURATION_MS) / DAY_MS);
  const lastNightIndex = Math.floor((startMs + durationMs - MIN_NIGHT_OVERLAP_MS) / DAY_MS);
  return lastNightIndex - firstNightIndex + 1;
}

export function computeTotals(entries: readonly EntrySummary[], nowMs: number): LogTotals {
  return {
    nightCount: sum(entries, (entry) => countNights(entry, nowMs)),
    durationMs: sum(entries, (entry) => getDurationMs(entry, nowMs)),
  };
}
