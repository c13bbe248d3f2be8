// An anchor drop is the mark that "Anchor down" sets, with the fall-back that follows it. No alarm rule applies yet.
import { z } from 'zod';

import { computeDistanceM, type LatLon } from './geo/geodesy';
import { clampToRange, LIMITS } from './limits';
import { computeMedian } from './swing/statistics';
import { DAY_MS, MINUTE_MS } from './time';
import { FIX_INTERVAL_MS, fixSchema, type Fix } from './watch/fix';
import type { WatchRecord } from './watch/types';

export const DROP_REMINDER_DELAY_MS = 10 * MINUTE_MS;
/** Background location stops after this time, so that a forgotten mark does not drain the battery. */
const MAX_DROP_RECORDING_MS = 30 * MINUTE_MS;
const MAX_DROP_AGE_MS = DAY_MS;

/** `fixes` starts with `dropFix`. */
export const anchorDropSchema = z.object({ dropFix: fixSchema, fixes: z.array(fixSchema).readonly() });
export type AnchorDrop = Readonly<z.infer<typeof anchorDropSchema>>;

export function isDropRecording({ dropFix }: AnchorDrop, nowMs: number): boolean {
  return nowMs - dropFix.timeMs < MAX_DROP_RECORDING_MS;
}

export function isDropExpired({ dropFix }: AnchorDrop, nowMs: number): boolean {
  return nowMs - dropFix.timeMs > MAX_DROP_AGE_MS;
}

/** Returns null if `position` is beyond the largest radius from the mark, which then belongs to an earlier anchorage. */
export function selectNearbyDrop(drop: AnchorDrop | null, position: LatLon | null): AnchorDrop | null {
  return drop && position && computeDistanceM(drop.dropFix, position) > LIMITS.radiusM.max ? null : drop;
}

/** Returns `drop` itself if `fix` is too early to be recorded. */
export function appendDropFix(drop: AnchorDrop, fix: Fix): AnchorDrop {
  const lastFix = drop.fixes.at(-1) ?? drop.dropFix;
  if (fix.timeMs - lastFix.timeMs < FIX_INTERVAL_MS / 2 || !isDropRecording(drop, fix.timeMs)) return drop;
  return { ...drop, fixes: [...drop.fixes, fix] };
}

/** The distance run from the mark plus a boat length, as in Classic mode, rounded up to 5 m. */
export function suggestRadiusM(drop: AnchorDrop, currentFix: Fix, boatLengthM: number): number {
  // The median of three neighbours ignores a single bad fix and keeps the run at which the anchor was set.
  const distancesM = drop.fixes.map((fix) => computeDistanceM(drop.dropFix, fix));
  const mediansM = distancesM.slice(2).map((_, index) => computeMedian(distancesM.slice(index, index + 3)));
  const runM = Math.max(computeDistanceM(drop.dropFix, currentFix), ...mediansM);
  return clampToRange(Math.ceil((runM + boatLengthM) / 5) * 5, LIMITS.radiusM);
}

/** The log rows of the manoeuvre, all before `startedAtMs`. */
export function listDropRecords({ dropFix, fixes }: AnchorDrop, startedAtMs: number): WatchRecord[] {
  const position = { lat: dropFix.lat, lon: dropFix.lon };
  return [
    { type: 'anchorDrop', timeMs: Math.min(dropFix.timeMs, startedAtMs), position },
    ...fixes.filter((fix) => fix.timeMs < startedAtMs).map((fix) => ({ type: 'trackPoint' as const, fix })),
  ];
}
