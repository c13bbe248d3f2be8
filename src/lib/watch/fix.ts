import { z } from 'zod/v3';

import { computeDistanceM, latLonSchema, type LatLon } from '../geo/geodesy';

export const FIX_INTERVAL_MS = 5_000;
const MAX_ACCURACY_M = 50;
export const MAX_FIX_AGE_MS = 15_000;
export const MIN_JUMP_M = 100;
const MAX_BOAT_SPEED_MPS = 10;

/** A position as the receiver reports it. Any value can be implausible. */
export interface RawFix extends LatLon {
  readonly timeMs: number;
  readonly accuracyM: number | null;
  readonly speedMps: number | null;
}

/** A fix that is accurate enough to be counted, drawn and recorded. */
export const fixSchema = latLonSchema.extend({
  timeMs: z.number(),
  accuracyM: z.number().positive(),
  speedMps: z.number().nullable(),
});
export type Fix = Readonly<z.infer<typeof fixSchema>>;

export interface TimedPosition extends LatLon {
  readonly timeMs: number;
}

export function isWellFormedFix({ lat, lon, timeMs }: RawFix): boolean {
  return [lat, lon, timeMs].every(Number.isFinite) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns null if the accuracy is missing, not positive or above `MAX_ACCURACY_M`. A negative speed is unknown. */
export function toUsableFix({ timeMs, lat, lon, accuracyM, speedMps }: RawFix): Fix | null {
  if (accuracyM === null || !(accuracyM > 0 && accuracyM <= MAX_ACCURACY_M)) return null;
  return {
    timeMs,
    lat,
    lon,
    accuracyM,
    speedMps: speedMps !== null && speedMps >= 0 && speedMps < Infinity ? speedMps : null,
  };
}

/** A fix that is far ahead of `nowMs` precedes a backward clock step, so its age is unknown. */
export function isFixCurrent(fixTimeMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - fixTimeMs) <= MAX_FIX_AGE_MS;
}

/** `fix` is too far from `previousFix` for a boat, and the receiver's own speed does not explain the distance. */
export function isJump(previousFix: Fix, fix: Fix): boolean {
  const distanceM = computeDistanceM(previousFix, fix);
  const impliedSpeedMps = distanceM / Math.max(0, (fix.timeMs - previousFix.timeMs) / 1000);
  const isSpeedSupported = fix.speedMps !== null && fix.speedMps >= impliedSpeedMps / 2;
  return distanceM > MIN_JUMP_M && impliedSpeedMps > MAX_BOAT_SPEED_MPS && !isSpeedSupported;
}
