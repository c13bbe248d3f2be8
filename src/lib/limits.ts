export interface Range {
  readonly min: number;
  readonly max: number;
}

/** The allowed range of every numeric input. */
export const LIMITS = {
  radiusM: { min: 10, max: 300 },
  bearingDeg: { min: 0, max: 360 },
  chainM: { min: 1, max: 200 },
  depthM: { min: 0.5, max: 100 },
  tideM: { min: 0, max: 20 },
  boatLengthM: { min: 3, max: 40 },
  bowHeightM: { min: 0, max: 6 },
  draughtM: { min: 0.1, max: 8 },
  chainOnBoardM: { min: 1, max: 500 },
  approachPct: { min: 50, max: 95 },
  consecutiveFixes: { min: 3, max: 10 },
} as const satisfies Record<string, Range>;

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
