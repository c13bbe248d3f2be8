import { greatest, pairs } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { findChangeAt } from '../history/watchHistory';
import { listTrackPoints } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { EntryRecord, LogEntry, LoggedChange } from './types';

/** The values that were armed at `timeMs`. Before the start, they are the first ones. */
export function getChangeAt({ changes }: Pick<EntryRecord, 'changes'>, timeMs: number): LoggedChange {
  return findChangeAt(changes, timeMs) ?? changes[0];
}

/** The end of the watch or, while it runs, its latest record. */
export function getLastTimeMs({ startedAtMs, endedAtMs, track, changes, alarms }: LogEntry): number {
  return endedAtMs ?? Math.max(...[track.recent, changes, alarms].map((list) => list.at(-1)?.timeMs ?? startedAtMs));
}

/** Where the anchor lay before each re-anchoring, with the time of that re-anchoring. */
export function listFailedPositions({ changes }: EntryRecord): TimedPosition[] {
  return pairs(changes)
    .filter(([, change]) => change.kind === 'reanchored')
    .map(([previousChange, { timeMs }]) => ({ ...previousChange.circle.centre, timeMs }));
}

/** The position of the track or the drop track that lies farthest from the final centre. */
export function findOutermostPosition({ circle: { centre }, track, dropTrack }: LogEntry): LatLon {
  return (
    greatest([...dropTrack, ...listTrackPoints(track)], (point: LatLon) => computeDistanceM(centre, point)) ?? centre
  );
}
