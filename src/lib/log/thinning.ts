import { greatest, groups } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import { findFarthestPair } from './farthestPair';
import { removeSpikes } from './removeSpikes';
import { isInRange } from './timeRange';
import type { TimeRange, TrackPeriod } from './types';

export const THINNED_INTERVAL_MS = 30_000;
/** Every fix this close to an alarm is kept, before it and after it. */
const ALARM_WINDOW_MS = 5 * MINUTE_MS;
/** A smaller loss of distance is not worth two more points. */
const MAX_DISTANCE_LOSS_M = 0.01;

export interface ThinningContext {
  getCentre(timeMs: number): LatLon;
  readonly alarmTimesMs: readonly number[];
  readonly anchoredPeriods: readonly TrackPeriod[];
}

/** Returns the start of the 30 s interval that contains `timeMs`. */
export function getIntervalStartMs(timeMs: number): number {
  return Math.floor(timeMs / THINNED_INTERVAL_MS) * THINNED_INTERVAL_MS;
}

function selectFarthestPerInterval(points: readonly TimedPosition[], { getCentre }: ThinningContext): TimedPosition[] {
  const getDistanceM = (point: TimedPosition): number => computeDistanceM(getCentre(point.timeMs), point);
  const intervals = groups(points, ({ timeMs }) => getIntervalStartMs(timeMs));
  return intervals.flatMap(([, intervalPoints]) => greatest(intervalPoints, getDistanceM) ?? []);
}

/** The farthest pair of `period`, if `keptPoints` alone would give a smaller distance. */
function selectLostPair(
  points: readonly TimedPosition[],
  keptPoints: ReadonlySet<TimedPosition>,
  period: TrackPeriod,
): readonly TimedPosition[] {
  const periodPoints = points.filter(({ timeMs }) => isInRange(period, timeMs));
  const pair = findFarthestPair(period.centre, periodPoints);
  const keptPair = findFarthestPair(
    period.centre,
    periodPoints.filter((point) => keptPoints.has(point)),
  );
  return pair && pair.distanceM - (keptPair?.distanceM ?? 0) > MAX_DISTANCE_LOSS_M ? pair.points : [];
}

/**
 * Returns the points to delete. Each interval of `range` keeps its point farthest from the centre, so that the extent of
 * the swing survives. A spike could not be recognised afterwards, so it is deleted, also in the margin after `range`.
 * `range` must consist of whole intervals, and `recordedPoints` must extend `SPIKE_MARGIN_MS` beyond it.
 */
export function selectSurplusPoints<Point extends TimedPosition>(
  recordedPoints: readonly Point[],
  range: TimeRange,
  context: ThinningContext,
): Point[] {
  const cleanPoints = new Set(removeSpikes(recordedPoints));
  const rangePoints = [...cleanPoints].filter(({ timeMs }) => isInRange(range, timeMs));
  const alarmPoints = recordedPoints.filter(({ timeMs }) =>
    context.alarmTimesMs.some((alarmTimeMs) => Math.abs(timeMs - alarmTimeMs) <= ALARM_WINDOW_MS),
  );
  const keptPoints = new Set([...selectFarthestPerInterval(rangePoints, context), ...alarmPoints]);
  const pairPoints = context.anchoredPeriods.flatMap((period) => selectLostPair(rangePoints, keptPoints, period));
  return recordedPoints
    .filter((point) => point.timeMs >= range.startMs && (point.timeMs < range.endMs || !cleanPoints.has(point)))
    .filter((point) => !keptPoints.has(point) && !pairPoints.includes(point));
}
