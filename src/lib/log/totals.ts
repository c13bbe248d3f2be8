import { HOUR_MS, MINUTE_MS } from '../time';
import type { EntrySummary } from './types';

/** A stay includes a night if it includes this hour of local time, so a watch set after midnight counts too. */
const NIGHT_HOUR = 3;

export interface LogTotals {
  readonly nightCount: number;
  readonly durationMs: number;
  readonly placeCount: number;
}

/** The running watch lasts until `nowMs`. */
export function getDurationMs({ startedAtMs, endedAtMs }: EntrySummary, nowMs: number): number {
  return Math.max(0, (endedAtMs ?? nowMs) - startedAtMs);
}

function getNightIndex(timeMs: number): number {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return Math.floor((localTimeMs / HOUR_MS - NIGHT_HOUR) / 24);
}

export function countNights(entry: EntrySummary, nowMs: number): number {
  return getNightIndex(entry.startedAtMs + getDurationMs(entry, nowMs)) - getNightIndex(entry.startedAtMs);
}

/** Entries are at one place if they share a name or, unnamed, a cell of 0.01°. */
function getPlaceKey({ placeName, startPosition: { lat, lon } }: EntrySummary): string {
  return placeName.toUpperCase() || `${lat.toFixed(2)},${lon.toFixed(2)}`;
}

export function computeTotals(entries: readonly EntrySummary[], nowMs: number): LogTotals {
  return {
    nightCount: entries.reduce((sum, entry) => sum + countNights(entry, nowMs), 0),
    durationMs: entries.reduce((sum, entry) => sum + getDurationMs(entry, nowMs), 0),
    placeCount: new Set(entries.map(getPlaceKey)).size,
  };
}
