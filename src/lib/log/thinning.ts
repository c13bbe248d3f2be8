import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { DAY_MS, MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';

export const THINNING_AGE_MS = DAY_MS;
export const THINNED_INTERVAL_MS = 30_000;
/** Every fix this close to an alarm is kept, before it and after it. */
export const ALARM_WINDOW_MS = 5 * MINUTE_MS;

/** Returns the start of the 30 s interval that contains `timeMs`. */
export function getIntervalStartMs(timeMs: number): number {
  return Math.floor(timeMs / THINNED_INTERVAL_MS) * THINNED_INTERVAL_MS;
}

/**
 * Returns the points to delete. Each interval keeps its point farthest from `centre`, so that the extent of the swing
 * survives. `points` must consist of whole intervals.
 */
export function selectSurplusPoints<Point extends TimedPosition>(
  points: readonly Point[],
  centre: LatLon,
  alarmTimesMs: readonly number[],
): Point[] {
  const farthestByInterval = new Map<number, { point: Point; distanceM: number }>();
  for (const point of points) {
    const intervalStartMs = getIntervalStartMs(point.timeMs);
    const distanceM = computeDistanceM(centre, point);
    const farthestDistanceM = farthestByInterval.get(intervalStartMs)?.distanceM ?? -1;
    if (distanceM > farthestDistanceM) farthestByInterval.set(intervalStartMs, { point, distanceM });
  }
  return points.filter(
    (point) =>
      farthestByInterval.get(getIntervalStartMs(point.timeMs))?.point !== point &&
      alarmTimesMs.every((alarmTimeMs) => Math.abs(point.timeMs - alarmTimeMs) > ALARM_WINDOW_MS),
  );
}
