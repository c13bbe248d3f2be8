import { greatest, pairs } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';

/** Only a distance from the centre that two consecutive points reach counts, so that a single bad fix does not. */
export interface PointPair<Point> {
  readonly points: readonly [Point, Point];
  /** Of the nearer point. */
  readonly distanceM: number;
}

export function listPointPairs<Point extends LatLon>(centre: LatLon, points: readonly Point[]): PointPair<Point>[] {
  const measuredPoints = points.map((point) => ({ point, distanceM: computeDistanceM(centre, point) }));
  return pairs(measuredPoints, (first, second) => ({
    points: [first.point, second.point],
    distanceM: Math.min(first.distanceM, second.distanceM),
  }));
}

/** Returns undefined for fewer than two points. */
export function findFarthestPair<Point extends LatLon>(
  centre: LatLon,
  points: readonly Point[],
): PointPair<Point> | undefined {
  return greatest(listPointPairs(centre, points), ({ distanceM }: PointPair<Point>) => distanceM);
}
