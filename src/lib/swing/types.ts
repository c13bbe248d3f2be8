import { z } from 'zod/v3';

import type { PlanePoint } from '../geo/geodesy';

export const planePointSchema = z.object({ x: z.number(), y: z.number() });
export const timedPointSchema = planePointSchema.extend({ timeMs: z.number() });
export const swingSampleSchema = timedPointSchema.extend({ accuracyM: z.number() });

/** A position on the plane around the watch's start position. */
export type TimedPoint = Readonly<z.infer<typeof timedPointSchema>>;
/** A usable fix on that plane. */
export type SwingSample = Readonly<z.infer<typeof swingSampleSchema>>;

export interface KnownAnchor {
  readonly position: PlanePoint;
  /** The greatest distance from `position` at which the phone can lie while the anchor holds; null if unknown. */
  readonly reachM: number | null;
  /** True if a circle fit gave the position and the reach, false if the user did. */
  readonly isLocated: boolean;
}

export interface SwingContext {
  readonly timeMs: number;
  readonly boatLengthM: number;
  /** Horizontal scope of the chain; null unless the user gave the chain and the depth. */
  readonly scopeM: number | null;
  readonly anchor: KnownAnchor | null;
}

export interface SwingCircle {
  readonly centre: PlanePoint;
  readonly fitRadiusM: number;
}

export interface SwingEstimate extends SwingCircle {
  readonly sweepDeg: number;
  readonly residualM: number;
  /** False if the estimate is valid but too uncertain to be offered as the centre. */
  readonly isOfferable: boolean;
}

/** `from` and `to` are two anchor estimates or, in steady wind, two mean positions of the boat. */
export interface CreepDetection {
  readonly from: PlanePoint;
  readonly to: PlanePoint;
  readonly durationMs: number;
}
