// The parts of a watch in which the recorded positions are those of the boat at anchor.
import { pairs, sort } from 'd3-array';

import { computeDistanceM } from '../geo/geodesy';
import { listInterruptions } from '../history/watchHistory';
import type { TimedPosition } from '../watch/fix';
import { getChangeAt } from './replay';
import type { EntryRecord, TrackPeriod } from './types';

type PeriodSource = Pick<EntryRecord, 'changes' | 'startedAtMs' | 'endedAtMs'>;

/** After a jump out of the circle, positions are false until one jumps back or the user moves the circle to them. */
function isDisplacedAt(entry: PeriodSource, jumps: readonly TimedPosition[], timeMs: number): boolean {
  const jump = jumps.findLast((candidate) => candidate.timeMs <= timeMs);
  const { centre, radiusM } = getChangeAt(entry, timeMs).circle;
  return (
    jump !== undefined &&
    computeDistanceM(centre, jump) > radiusM &&
    computeDistanceM(centre, getChangeAt(entry, jump.timeMs).circle.centre) < radiusM
  );
}

/** Leaves out pauses, suspensions, the time ashore and false positions. `jumps` has the first position after each jump. */
export function listAnchoredPeriods(entry: PeriodSource, jumps: readonly TimedPosition[]): TrackPeriod[] {
  const { changes, startedAtMs, endedAtMs } = entry;
  const interruptions = listInterruptions(changes);
  // A change takes effect after the fix that has the same time.
  const changeTimesMs = changes.slice(1).map(({ timeMs }) => timeMs + 1);
  const endTimeMs = (endedAtMs ?? Infinity) + 1;
  const boundariesMs = new Set([startedAtMs, ...changeTimesMs, ...jumps.map(({ timeMs }) => timeMs), endTimeMs]);

  const periods: TrackPeriod[] = [];
  for (const [startMs, endMs] of pairs(sort(boundariesMs))) {
    const isInterrupted = interruptions.some((range) => range.startMs < startMs && startMs <= range.endMs);
    if (isInterrupted || isDisplacedAt(entry, jumps, startMs)) continue;
    periods.push({ startMs, endMs, centre: getChangeAt(entry, startMs).circle.centre });
  }
  return periods;
}
