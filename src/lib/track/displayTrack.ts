import { MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import { selectTrackIndices } from './simplifyTrack';
import { countSpikePoints } from './spikes';

const MAX_OLDER_COUNT = 2_760;
/** The recent part is cut back to these limits when it reaches twice either of them. */
const RECENT_COUNT = 120;
const RECENT_DURATION_MS = 5 * MINUTE_MS;
export const MAX_JOINED_INTERVAL_MS = 2 * MINUTE_MS;

export interface TrackVertex extends TimedPosition {
  /** Increases after each gap in the positions. Only vertices of the same segment are joined by a line. */
  readonly segmentIndex: number;
}

/** A track of any duration, without its spikes, reduced to at most 3,000 vertices in order of time. */
export interface DisplayTrack {
  /** Simplified. Its identity changes only when the recent part is cut back. */
  readonly older: readonly TrackVertex[];
  /** The last few minutes. Empty only if the whole track is. */
  readonly recent: readonly TrackVertex[];
}

/** Appends `point` to `vertices` in place, after removing a spike from which it returns. */
function pushVertex(vertices: TrackVertex[], point: TimedPosition): void {
  const { timeMs, lat, lon } = point;
  const previous = vertices.at(-1);
  const isGap = previous !== undefined && timeMs - previous.timeMs > MAX_JOINED_INTERVAL_MS;
  vertices.length -= countSpikePoints(vertices, point);
  vertices.push({ timeMs, lat, lon, segmentIndex: (previous?.segmentIndex ?? 0) + (isGap ? 1 : 0) });
}

function findRecentStartIndex(points: readonly TimedPosition[]): number {
  const startTimeMs = (points.at(-1)?.timeMs ?? 0) - RECENT_DURATION_MS;
  let index = Math.max(0, points.length - RECENT_COUNT);
  while (index < points.length && points[index]!.timeMs < startTimeMs) index++;
  return index;
}

function splitVertices(vertices: readonly TrackVertex[]): DisplayTrack {
  const startIndex = findRecentStartIndex(vertices);
  const older = vertices.slice(0, startIndex);
  const olderIndices = selectTrackIndices(older, MAX_OLDER_COUNT, (index) => older[index]!.timeMs);
  return { older: olderIndices.map((index) => older[index]!), recent: vertices.slice(startIndex) };
}

/** `points` must be in order of time. */
export function createDisplayTrack(points: readonly TimedPosition[]): DisplayTrack {
  const vertices: TrackVertex[] = [];
  for (const point of points) pushVertex(vertices, point);
  return splitVertices(vertices);
}

export function appendToDisplayTrack(track: DisplayTrack, point: TimedPosition): DisplayTrack {
  const recent = [...track.recent];
  pushVertex(recent, point);
  const isFull = recent.length > 2 * RECENT_COUNT || point.timeMs - recent[0]!.timeMs > 2 * RECENT_DURATION_MS;
  return isFull ? splitVertices([...track.older, ...recent]) : { older: track.older, recent };
}

export function listTrackPoints(track: DisplayTrack): TrackVertex[] {
  return [...track.older, ...track.recent];
}

/** Returns the track as far as `endTimeMs`, inclusive, with the minutes before that time as its recent part. */
export function sliceDisplayTrack(track: DisplayTrack, endTimeMs: number): DisplayTrack {
  return splitVertices(listTrackPoints(track).filter((vertex) => vertex.timeMs <= endTimeMs));
}
