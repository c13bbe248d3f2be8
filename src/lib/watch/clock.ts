// Watch time is device time plus an offset that absorbs backward steps of the device clock. It never decreases, so a
// stepped clock neither extends a deadline nor makes new fixes look old. A forward step only ends deadlines early.
import { FIX_INTERVAL_MS } from './fix';
import type { WatchDraft, WatchState } from './types';

/** Network time corrections below this size leave the offset unchanged. */
const MAX_CLOCK_JITTER_MS = 2_000;

export function toWatchTimeMs(state: WatchState, deviceTimeMs: number): number {
  return deviceTimeMs + state.clockOffsetMs;
}

export function toDeviceTimeMs(state: WatchState, watchTimeMs: number): number {
  return watchTimeMs - state.clockOffsetMs;
}

export function advanceClock(draft: WatchDraft, deviceTimeMs: number): void {
  const timeMs = toWatchTimeMs(draft, deviceTimeMs);
  if (timeMs >= draft.nowMs - MAX_CLOCK_JITTER_MS) {
    draft.nowMs = Math.max(draft.nowMs, timeMs);
    return;
  }
  // The time that elapsed across the step is unknown; events normally arrive one fix interval apart.
  draft.nowMs += FIX_INTERVAL_MS;
  draft.clockOffsetMs = draft.nowMs - deviceTimeMs;
}
