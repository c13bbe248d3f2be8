import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';
import { clampToRange, LIMITS } from '../limits';

/** A circle around the boat must include the far side of the swing: twice a rode of 4.5 boat lengths. */
const DEFAULT_RADIUS_BOAT_LENGTHS = 9;

/** A smaller move of the centre counts as none, and would be displayed as 0 m. */
export const MIN_CENTRE_MOVE_M = 0.5;

export const circleSchema = z.object({ centre: latLonSchema, radiusM: z.number().positive() });

/** Where the centre came from. */
export const centreSourceSchema = z.enum(['boat', 'classic', 'drop', 'hand', 'estimate']);

/** Only then may the centre be called the anchor. */
export function isAnchorSource(centreSource: z.infer<typeof centreSourceSchema>): boolean {
  return centreSource !== 'boat';
}

/** Horizontal distance that a straight chain spans. */
export function computeScopeM(chainM: number, depthM: number): number {
  return Math.sqrt(Math.max(chainM ** 2 - depthM ** 2, 0));
}

/** For a circle that is centred on the boat. */
export function computeDefaultRadiusM(boatLengthM: number): number {
  return clampToRange(Math.round(DEFAULT_RADIUS_BOAT_LENGTHS * boatLengthM), LIMITS.radiusM);
}
