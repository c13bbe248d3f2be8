import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { listTrackPoints } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { Circle } from '../watch/types';
import type { EntryRecord, LogEntry, LoggedAlarm } from './types';

/** The circle that was armed at `timeMs`. Before the start, it is the first one. */
export function getCircleAt({ changes, circle }: EntryRecord, timeMs: number): Circle {
  return (changes.filter((change) => change.timeMs <= timeMs).at(-1) ?? changes[0])?.circle ?? circle;
}

/** The end of the watch or, while it runs, its latest record. */
export function getLastTimeMs({ startedAtMs, endedAtMs, track, changes, alarms }: LogEntry): number {
  return endedAtMs ?? Math.max(...[track.recent, changes, alarms].map((list) => list.at(-1)?.timeMs ?? startedAtMs));
}

/**
 * The greatest distance from the centre that was armed at the time. Only a distance that two consecutive points reach
 * counts, so that a single bad fix does not. `points` must be in order of time.
 */
export function computeMaxDistanceM(entry: EntryRecord, points: readonly TimedPosition[]): number {
  let maxDistanceM = 0;
  let previousDistanceM = points.length === 1 ? Infinity : 0;
  let centre = entry.circle.centre;
  let nextChangeTimeMs = -Infinity;
  for (const point of points) {
    if (point.timeMs >= nextChangeTimeMs) {
      centre = getCircleAt(entry, point.timeMs).centre;
      nextChangeTimeMs = entry.changes.find((change) => change.timeMs > point.timeMs)?.timeMs ?? Infinity;
    }
    const distanceM = computeDistanceM(centre, point);
    maxDistanceM = Math.max(maxDistanceM, Math.min(previousDistanceM, distanceM));
    previousDistanceM = distanceM;
  }
  return maxDistanceM;
}

/** The position of the track or the fall-back that lies farthest from the final centre. */
export function findOutermostPosition({ circle: { centre }, track, dropTrack }: LogEntry): LatLon {
  let outermost = { position: centre, distanceM: 0 };
  for (const position of [...dropTrack, ...listTrackPoints(track)]) {
    const distanceM = computeDistanceM(centre, position);
    if (distanceM > outermost.distanceM) outermost = { position, distanceM };
  }
  return outermost.position;
}

/** The alarms that get a marker. Approach warnings are too frequent, and the other kinds say nothing about a position. */
export function listMarkedAlarms({ alarms }: EntryRecord): LoggedAlarm[] {
  return alarms.filter(({ kind }) => kind === 'drag' || kind === 'creep' || kind === 'blind');
}
