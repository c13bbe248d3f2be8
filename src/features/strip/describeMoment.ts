import type { Translator } from '../../i18n/translator';
import { computeDistanceM } from '../../lib/geo/geodesy';
import { findChangeAt, isInterruptedAt, listInterruptions, type WatchHistory } from '../../lib/history/watchHistory';
import { listTrackPoints, MAX_JOINED_INTERVAL_MS, type DisplayTrack } from '../../lib/track/displayTrack';

/** The boat's distance from the centre at `timeMs`, or the reason why there is none. */
export function describeMoment(
  { t, formatLength }: Translator,
  track: DisplayTrack,
  { changes }: WatchHistory,
  timeMs: number,
): string {
  if (isInterruptedAt(listInterruptions(changes), timeMs)) return t('strip.notWatched');
  const vertices = listTrackPoints(track);
  const index = vertices.findLastIndex((vertex) => vertex.timeMs <= timeMs);
  const vertex = vertices[Math.max(0, index)];
  const centre = findChangeAt(changes, timeMs)?.circle.centre;
  if (!vertex || !centre) return t('strip.noPosition');

  const isWithinSegment = index >= 0 && vertices[index + 1]?.segmentIndex === vertex.segmentIndex;
  if (!isWithinSegment && Math.abs(timeMs - vertex.timeMs) > MAX_JOINED_INTERVAL_MS) return t('strip.noPosition');
  return t('alarm.fromCentre', { distance: formatLength(computeDistanceM(centre, vertex)) });
}
