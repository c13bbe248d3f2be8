// A track that is too long to read whole is cut into windows. Most are represented by one sample.
import { median, range, sum } from 'd3-array';

import { unwrapLongitude } from '../track/longitude';
import type { TimedPosition } from '../watch/fix';
import type { TrackPeriod } from './types';

/** Cuts `periods` into about `windowCount` windows of equal duration. No window spans two periods. */
export function splitPeriods(periods: readonly TrackPeriod[], windowCount: number): TrackPeriod[] {
  const stepMs = Math.ceil(sum(periods, ({ startMs, endMs }) => endMs - startMs) / windowCount);
  return periods.flatMap(({ startMs, endMs, centre }) =>
    range(startMs, endMs, stepMs).map((timeMs) => ({
      startMs: timeMs,
      endMs: Math.min(timeMs + stepMs, endMs),
      centre,
    })),
  );
}

/** The median position of consecutive `points`, which a spike of fewer than half of them does not move. */
export function computeMedianPoint(points: readonly [TimedPosition, ...TimedPosition[]]): TimedPosition {
  const [{ timeMs, lat, lon }] = points;
  return {
    timeMs,
    lat: median(points, (point) => point.lat) ?? lat,
    lon: unwrapLongitude(median(points, (point) => unwrapLongitude(point.lon, lon)) ?? lon, 0),
  };
}
