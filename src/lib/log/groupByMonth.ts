import { groups } from 'd3-array';

import { DAY_MS } from '../time';
import { findTimeZone, formatIsoDate } from './timeZone';
import type { EntrySummary } from './types';

export interface MonthGroup {
  /** The year and month, as `2026-07`. */
  readonly key: string;
  /** The middle of the month, which lies in that month in every time zone. */
  readonly timeMs: number;
  readonly data: EntrySummary[];
}

function getMonthKey({ startedAtMs, startPosition }: EntrySummary): string {
  // Formatting in a time zone is slow in Hermes, and matters only within a day of the month's end.
  const isMidMonth = new Date(startedAtMs - DAY_MS).getUTCMonth() === new Date(startedAtMs + DAY_MS).getUTCMonth();
  const date = isMidMonth
    ? new Date(startedAtMs).toISOString()
    : formatIsoDate(startedAtMs, findTimeZone(startPosition));
  return date.slice(0, 'YYYY-MM'.length);
}

/** Groups by the month in which each watch started at its anchorage, and keeps the order of `entries`. */
export function groupByMonth(entries: readonly EntrySummary[]): MonthGroup[] {
  return groups(entries, getMonthKey).map(([key, data]) => ({ key, timeMs: Date.parse(`${key}-15`), data }));
}
