// Detects whether the battery level falls although a charger is connected.
import { z } from 'zod/v3';

import { MINUTE_MS } from './time';

/** A reported level fluctuates by one point. */
const MIN_LEVEL_CHANGE_PCT = 2;
const STEADY_DURATION_MS = 30 * MINUTE_MS;

export const chargeTrendSchema = z.object({
  isLevelFalling: z.boolean(),
  /** The lowest level while `isLevelFalling`, and otherwise the highest. */
  extremeLevelPct: z.number(),
  extremeAtMs: z.number(),
});

export type ChargeTrend = Readonly<z.infer<typeof chargeTrendSchema>>;

export interface BatteryReading {
  readonly levelPct: number;
  readonly isCharging: boolean;
}

/** Returns null without a charger. */
export function updateChargeTrend(
  trend: ChargeTrend | null,
  reading: BatteryReading,
  nowMs: number,
): ChargeTrend | null {
  if (!reading.isCharging) return null;
  const createTrend = (isLevelFalling: boolean): ChargeTrend => ({
    isLevelFalling,
    extremeLevelPct: reading.levelPct,
    extremeAtMs: nowMs,
  });
  if (!trend) return createTrend(false);

  const changePct = reading.levelPct - trend.extremeLevelPct;
  if (!trend.isLevelFalling) {
    if (changePct <= -MIN_LEVEL_CHANGE_PCT) return createTrend(true);
    return changePct > 0 ? createTrend(false) : trend;
  }
  if (changePct < 0) return createTrend(true);
  const isSteady = nowMs - trend.extremeAtMs >= STEADY_DURATION_MS;
  return changePct >= MIN_LEVEL_CHANGE_PCT || isSteady ? createTrend(false) : trend;
}
