import type { TimeRange } from './types';

export function isInRange({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return startMs <= timeMs && timeMs < endMs;
}
