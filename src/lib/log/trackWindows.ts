// A track that is too long to read whole is cut into windows. Most are represented by one sample.
import { max, median, range, sum } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { unwrapLongitude } from '../track/longitude';
import type { TimedPosition } from '../watch/fix';
import type { TrackPeriod } from './types';

export interface BoundingBox {
  readonly minLat: number;
  readonly maxLat: number;
  readonly minLon: number;
  readonly maxLon: number;
}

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

/** No point in the box lies farther from `centre`. A box across the antimeridian has no useful limit. */
export function computeDistanceLimitM(centre: LatLon, { minLat, maxLat, minLon, maxLon }: BoundingBox): number {
  if (maxLon - minLon > 180) return Infinity;
  const corners = [minLat, maxLat].flatMap((lat) => [minLon, maxLon].map((lon) => ({ lat, lon })));
  return max(corners, (corner) => computeDistanceM(centre, corner)) ?? 0;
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
