// An anchor drop is the mark that "Anchor down" sets, with the drop track that follows it. No alarm rule applies yet.
import { median } from 'd3-array';
import { z } from 'zod/v3';

import { computeDistanceM, type LatLon } from './geo/geodesy';
import { LIMITS } from './limits';
import { locateDropAnchor, type BoatGeometry } from './setup/anchorPosition';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import { FIX_INTERVAL_MS, fixSchema, isJump, type Fix } from './watch/fix';
import type { WatchRecord } from './watch/types';

export const DROP_REMINDER_DELAY_MS = 10 * MINUTE_MS;
/** Background location stops after this time, so that a forgotten mark does not drain the battery. */
const MAX_DROP_RECORDING_MS = 30 * MINUTE_MS;
const MAX_DROP_AGE_MS = DAY_MS;
/** An older mark is from the previous night, also if the boat has returned to the same bay. */
const MAX_USABLE_DROP_AGE_MS = 12 * HOUR_MS;
/** On the far side of the swing, the distance from the mark grows by twice the bow offset, plus GPS error. */
const SWING_TOLERANCE_M = 25;

/** `fixes` starts with `dropFix`. */
export const anchorDropSchema = z.object({ dropFix: fixSchema, fixes: z.array(fixSchema).readonly() });
export type AnchorDrop = Readonly<z.infer<typeof anchorDropSchema>>;

export function isDropRecording({ dropFix }: AnchorDrop, nowMs: number): boolean {
  return nowMs - dropFix.timeMs < MAX_DROP_RECORDING_MS;
}

export function isDropExpired({ dropFix }: AnchorDrop, nowMs: number): boolean {
  return nowMs - dropFix.timeMs > MAX_DROP_AGE_MS;
}

/**
 * Returns null if the mark belongs to an earlier anchoring: `fix` is beyond the longest chain or, after the recording,
 * outside the recorded swing, or the mark is older than `MAX_USABLE_DROP_AGE_MS`.
 */
export function selectNearbyDrop(drop: AnchorDrop | null, fix: Fix | null): AnchorDrop | null {
  if (!drop || !fix) return drop;
  const distanceM = computeDistanceM(drop.dropFix, fix);
  if (distanceM > LIMITS.chainM.max || fix.timeMs - drop.dropFix.timeMs > MAX_USABLE_DROP_AGE_MS) return null;
  if (isDropRecording(drop, fix.timeMs)) return drop;
  return distanceM <= computeMaxDropDistanceM(drop, null) + SWING_TOLERANCE_M ? drop : null;
}

/** Returns `drop` itself if `fix` is too early to be recorded, or a jump. */
export function appendDropFix(drop: AnchorDrop, fix: Fix): AnchorDrop {
  const lastFix = drop.fixes.at(-1) ?? drop.dropFix;
  if (fix.timeMs - lastFix.timeMs < FIX_INTERVAL_MS / 2 || !isDropRecording(drop, fix.timeMs)) return drop;
  return isJump(lastFix, fix) ? drop : { ...drop, fixes: [...drop.fixes, fix] };
}

/** The greatest distance from the mark, over the drop track and `currentFix`. */
export function computeMaxDropDistanceM({ dropFix, fixes }: AnchorDrop, currentFix: Fix | null): number {
  // The median of three consecutive distances rejects a single outlier.
  const distancesM = fixes.map((fix) => computeDistanceM(dropFix, fix));
  const mediansM = distancesM.slice(2).map((_, index) => median(distancesM.slice(index, index + 3)) ?? 0);
  return Math.max(computeDistanceM(dropFix, currentFix ?? dropFix), ...mediansM);
}

/** The mark, corrected for the phone's distance from the bow along the direction of the drop track. */
export function locateMarkedAnchor({ dropFix, fixes }: AnchorDrop, boat: BoatGeometry): LatLon {
  return locateDropAnchor(dropFix, fixes.at(-1) ?? dropFix, boat);
}

/** The log rows of the manoeuvre, all before `startedAtMs`. */
export function listDropRecords({ dropFix, fixes }: AnchorDrop, startedAtMs: number): WatchRecord[] {
  const position = { lat: dropFix.lat, lon: dropFix.lon };
  return [
    { type: 'anchorDrop', timeMs: Math.min(dropFix.timeMs, startedAtMs), position },
    ...fixes.filter((fix) => fix.timeMs < startedAtMs).map((fix) => ({ type: 'trackPoint' as const, fix })),
  ];
}
