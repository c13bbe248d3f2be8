import type { Clock } from '../../src/services/devices';

export interface FakeClock extends Clock {
  /** Time that has really passed; a clock step leaves it unchanged. */
  getElapsedMs(): number;
  advanceTime(durationMs: number): void;
  /** Changes the device time as a user or the network would, with no time passing. */
  stepClock(stepMs: number): void;
}

export function createFakeClock(startTimeMs: number): FakeClock {
  let elapsedMs = 0;
  let offsetMs = startTimeMs;
  return {
    getTimeMs: () => offsetMs + elapsedMs,
    getElapsedMs: () => elapsedMs,
    advanceTime(durationMs) {
      elapsedMs += durationMs;
    },
    stepClock(stepMs) {
      offsetMs += stepMs;
    },
  };
}
