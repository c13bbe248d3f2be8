import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import { removeSpikes } from './removeSpikes';

export const THINNED_INTERVAL_MS = 30_000;
/** Every fix this close to an alarm is kept, before it and after it. */
const ALARM_WINDOW_MS = 5 * MINUTE_MS;

/** Returns the start of the 30 s interval that contains `timeMs`. */
export function getIntervalStartMs(timeMs: number): number {
  return Math.floor(timeMs / THINNED_INTERVAL_MS) * THINNED_INTERVAL_MS;
}

/**
 * Returns the points to delete. Each interval keeps its point farthest from the centre, so that the extent of the swing
 * survives, but no spike, which could not be recognised afterwards. `points` must consist of whole intervals.
 */
export function selectSurplusPoints<Point extends TimedPosition>(
  points: readonly Point[],
  getCentre: (timeMs: number) => LatLon,
  alarmTimesMs: readonly number[],
): Point[] {
  const farthestByInterval = new Map<number, { point: Point; distanceM: number }>();
  for (const point of removeSpikes(points)) {
    const intervalStartMs = getIntervalStartMs(point.timeMs);
    const distanceM = computeDistanceM(getCentre(point.timeMs), point);
    const farthestDistanceM = farthestByInterval.get(intervalStartMs)?.distanceM ?? -1;
    if (distanceM > farthestDistanceM) farthestByInterval.set(intervalStartMs, { point, distanceM });
  }
  return points.filter(
    (point) =>
      farthestByInterval.get(getIntervalStartMs(point.timeMs))?.point !== point &&
      alarmTimesMs.every((alarmTimeMs) => Math.abs(point.timeMs - alarmTimeMs) > ALARM_WINDOW_MS),
  );
}
