import type { PlanePoint } from '../geo/geodesy';

/** A usable fix on the plane around the watch's start position. */
export interface SwingSample extends PlanePoint {
  readonly timeMs: number;
}

export interface SwingContext {
  readonly timeMs: number;
  readonly boatLengthM: number;
  /** Horizontal scope of the chain; null in Simple mode. */
  readonly scopeM: number | null;
}

export interface SwingEstimate {
  readonly centre: PlanePoint;
  readonly fitRadiusM: number;
  readonly sweepDeg: number;
  readonly residualM: number;
  /** False if the estimate is valid but too doubtful to be offered as the centre. */
  readonly isOfferable: boolean;
}

/** `from` and `to` are two anchor estimates or, in steady wind, two mean positions of the boat. */
export interface CreepDetection {
  readonly from: PlanePoint;
  readonly to: PlanePoint;
  readonly durationMs: number;
}
