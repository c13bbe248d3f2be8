// Watch time is device time plus an offset that absorbs backward steps of the device clock, so a stepped clock neither
// extends a deadline nor makes new fixes look old. A forward step cannot be distinguished from a gap in the events: it ends
// deadlines early, and is taken out of the record only when a backward step reverses it.
import { z } from 'zod/v3';

import { MINUTE_MS } from '../time';
import { updateGroup } from './draft';
import { FIX_INTERVAL_MS } from './fix';
import type { ClockCorrection, WatchDraft, WatchState } from './types';

/** Network time corrections below this size leave the offset unchanged. */
const MAX_CLOCK_JITTER_MS = 2_000;
/** Smaller steps distort the log too little to be worth a correction. */
const MIN_CORRECTED_STEP_MS = 10 * MINUTE_MS;
/** Covers the real time that passes between the events before and after each of the two steps. */
const REVERSAL_TOLERANCE_MS = 5 * MINUTE_MS;

export const clockSchema = z.object({
  offsetMs: z.number(),
  /** The longest interval without events, if it is long enough to be a forward step. */
  gap: z.object({ startMs: z.number(), durationMs: z.number() }).nullable(),
});

export function toWatchTimeMs(state: WatchState, deviceTimeMs: number): number {
  return deviceTimeMs + state.clock.offsetMs;
}

export function toDeviceTimeMs(state: WatchState, watchTimeMs: number): number {
  return watchTimeMs - state.clock.offsetMs;
}

export function correctTimeMs(timeMs: number, { afterMs, shiftMs }: ClockCorrection): number {
  return timeMs <= afterMs ? timeMs : Math.max(afterMs, timeMs - shiftMs);
}

/** Returns the correction that takes a forward step out again, if `deviceTimeMs` reverses one. */
export function findClockCorrection(state: WatchState, deviceTimeMs: number): ClockCorrection | null {
  const { gap } = state.clock;
  const stepBackMs = state.nowMs + FIX_INTERVAL_MS - toWatchTimeMs(state, deviceTimeMs);
  if (!gap || stepBackMs < MIN_CORRECTED_STEP_MS) return null;
  return {
    afterMs: gap.startMs,
    shiftMs: Math.min(stepBackMs, gap.durationMs - FIX_INTERVAL_MS),
    isExactReversal: Math.abs(gap.durationMs - stepBackMs) <= REVERSAL_TOLERANCE_MS,
  };
}

export function advanceClock(draft: WatchDraft, deviceTimeMs: number): void {
  const elapsedMs = toWatchTimeMs(draft, deviceTimeMs) - draft.nowMs;
  if (elapsedMs < -MAX_CLOCK_JITTER_MS) {
    // The time that elapsed across the step is unknown; events normally arrive one fix interval apart.
    draft.nowMs += FIX_INTERVAL_MS;
    return updateGroup(draft, 'clock', { offsetMs: draft.nowMs - deviceTimeMs });
  }
  if (elapsedMs >= Math.max(MIN_CORRECTED_STEP_MS, draft.clock.gap?.durationMs ?? 0)) {
    updateGroup(draft, 'clock', { gap: { startMs: draft.nowMs, durationMs: elapsedMs } });
  }
  draft.nowMs += Math.max(0, elapsedMs);
}
