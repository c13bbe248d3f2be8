import { MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import { selectTrackIndices } from './simplifyTrack';

const MAX_OLDER_COUNT = 2_760;
/** The recent part is cut back to these limits when it reaches twice either of them. */
const RECENT_COUNT = 120;
const RECENT_DURATION_MS = 5 * MINUTE_MS;
export const MAX_JOINED_INTERVAL_MS = 2 * MINUTE_MS;

export interface TrackVertex extends TimedPosition {
  /** Increases after each gap in the positions. Only vertices of the same segment are joined by a line. */
  readonly segmentIndex: number;
}

/** A track of any duration, reduced to at most 3,000 vertices in order of time. */
export interface DisplayTrack {
  /** Simplified. Its identity changes only when the recent part is cut back. */
  readonly older: readonly TrackVertex[];
  /** The last few minutes. Empty only if the whole track is. */
  readonly recent: readonly TrackVertex[];
}

function isGap(previous: TimedPosition | undefined, point: TimedPosition): boolean {
  return previous !== undefined && point.timeMs - previous.timeMs > MAX_JOINED_INTERVAL_MS;
}

function createVertex({ timeMs, lat, lon }: TimedPosition, segmentIndex: number): TrackVertex {
  return { timeMs, lat, lon, segmentIndex };
}

function findRecentStartIndex(points: readonly TimedPosition[]): number {
  const startTimeMs = (points.at(-1)?.timeMs ?? 0) - RECENT_DURATION_MS;
  let index = Math.max(0, points.length - RECENT_COUNT);
  while (index < points.length && points[index]!.timeMs < startTimeMs) index++;
  return index;
}

function splitTrack(points: readonly TimedPosition[], getVertex: (index: number) => TrackVertex): DisplayTrack {
  const startIndex = findRecentStartIndex(points);
  const olderIndices = selectTrackIndices(
    points.slice(0, startIndex),
    MAX_OLDER_COUNT,
    (index) => points[index]!.timeMs,
  );
  return {
    older: olderIndices.map(getVertex),
    recent: points.slice(startIndex).map((_, offset) => getVertex(startIndex + offset)),
  };
}

function splitVertices(vertices: readonly TrackVertex[]): DisplayTrack {
  return splitTrack(vertices, (index) => vertices[index]!);
}

/** `points` must be in order of time. */
export function createDisplayTrack(points: readonly TimedPosition[]): DisplayTrack {
  let segmentIndex = 0;
  const segmentIndices = points.map((point, index) =>
    isGap(points[index - 1], point) ? ++segmentIndex : segmentIndex,
  );
  return splitTrack(points, (index) => createVertex(points[index]!, segmentIndices[index]!));
}

export function appendToDisplayTrack(track: DisplayTrack, point: TimedPosition): DisplayTrack {
  const previous = track.recent.at(-1);
  const segmentIndex = (previous?.segmentIndex ?? 0) + (isGap(previous, point) ? 1 : 0);
  const recent = [...track.recent, createVertex(point, segmentIndex)];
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
