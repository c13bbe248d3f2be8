import type { EntrySummary } from './types';

export interface MonthGroup {
  readonly key: string;
  /** Any time in the month. */
  readonly timeMs: number;
  readonly data: EntrySummary[];
}

/** Groups by the local month in which each watch started, and keeps the order of `entries`. */
export function groupByMonth(entries: readonly EntrySummary[]): MonthGroup[] {
  const groups = new Map<string, MonthGroup>();
  for (const entry of entries) {
    const date = new Date(entry.startedAtMs);
    const key = `${date.getFullYear()}-${date.getMonth() + 1}`;
    const group = groups.get(key) ?? { key, timeMs: entry.startedAtMs, data: [] };
    group.data.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}
