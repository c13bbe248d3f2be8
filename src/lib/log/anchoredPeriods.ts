import { pairs, sort } from 'd3-array';

import { listInterruptions } from '../history/watchHistory';
import { getChangeAt } from './replay';
import { isInRange } from './timeRange';
import type { EntryRecord, TimeRange, TrackPeriod } from './types';

/**
 * The parts of a watch in which the recorded positions are those of the boat at anchor: all but pauses, suspensions,
 * the time ashore and `jumpRanges`.
 */
export function listAnchoredPeriods(entry: EntryRecord, jumpRanges: readonly TimeRange[]): TrackPeriod[] {
  const { changes, startedAtMs, endedAtMs } = entry;
  // A change takes effect after the fix that has the same time.
  const changeTimesMs = changes.slice(1).map(({ timeMs }) => timeMs + 1);
  const interruptions = listInterruptions(changes).map(({ startMs, endMs }) => ({
    startMs: startMs + 1,
    endMs: endMs + 1,
  }));
  const omittedRanges = [...interruptions, ...jumpRanges];
  const jumpTimesMs = jumpRanges.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const boundariesMs = new Set([startedAtMs, ...changeTimesMs, ...jumpTimesMs, (endedAtMs ?? Infinity) + 1]);

  return pairs(sort(boundariesMs))
    .filter(([timeMs]) => !omittedRanges.some((range) => isInRange(range, timeMs)))
    .map(([startMs, endMs]) => ({ startMs, endMs, centre: getChangeAt(entry, startMs).circle.centre }));
}
