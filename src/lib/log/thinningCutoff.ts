// A gap in the observed device time may be a clock that was set ahead, so it ages no track until a day after its end.
import { greatest } from 'd3-array';
import { z } from 'zod/v3';

import { DAY_MS } from '../time';
import { clockSchema } from '../watch/clock';
import { getIntervalStartMs } from './thinning';

export const THINNING_AGE_MS = DAY_MS;

export const maintenanceClockSchema = z.object({
  lastRunAtMs: z.number(),
  /** The interval without observations that delays thinning most. */
  gap: clockSchema.shape.gap,
});

type MaintenanceClock = Readonly<z.infer<typeof maintenanceClockSchema>>;

type Gap = MaintenanceClock['gap'];

/** Watch times of the running watch. */
export interface WatchProgress {
  readonly startedAtMs: number;
  /** The time that its track points account for, which no clock step advances. */
  readonly recordedUntilMs: number;
  readonly nowMs: number;
}

function getUnconfirmedDurationMs(gap: Gap, nowMs: number): number {
  if (!gap) return 0;
  const elapsedMs = nowMs - gap.startMs;
  // After the clock has been set back again, less than the gap has elapsed.
  return elapsedMs < gap.durationMs + THINNING_AGE_MS ? Math.max(0, Math.min(elapsedMs, gap.durationMs)) : 0;
}

/** `clock` is null before the first run. From the start of the running `watch`, its track points measure the time. */
export function advanceMaintenanceClock(
  clock: MaintenanceClock | null,
  deviceTimeMs: number,
  watch: WatchProgress | null,
): MaintenanceClock {
  const nowMs = Math.min(deviceTimeMs, watch?.nowMs ?? Infinity);
  const startMs = clock?.lastRunAtMs ?? nowMs;
  const durationMs = (watch?.startedAtMs ?? nowMs) - startMs;
  const idleGap = durationMs >= THINNING_AGE_MS ? { startMs, durationMs } : null;
  const watchGap = watch && { startMs: watch.recordedUntilMs, durationMs: nowMs - watch.recordedUntilMs };
  const gaps = [idleGap, watchGap, clock?.gap ?? null];
  return { lastRunAtMs: nowMs, gap: greatest(gaps, (gap: Gap) => getUnconfirmedDurationMs(gap, nowMs)) ?? null };
}

/** Points before the result are old enough to be thinned. */
export function computeThinningCutoffMs({ lastRunAtMs, gap }: MaintenanceClock): number {
  return getIntervalStartMs(lastRunAtMs - getUnconfirmedDurationMs(gap, lastRunAtMs) - THINNING_AGE_MS);
}
