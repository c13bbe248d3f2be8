import { max, pairs } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';

/** Only a distance from `centre` that two consecutive points reach counts, so that a single bad fix does not. */
export function computeMaxDistanceM(centre: LatLon, points: readonly LatLon[]): number {
  const distancesM = points.map((point) => computeDistanceM(centre, point));
  return max(pairs(distancesM, (firstM, secondM) => Math.min(firstM, secondM))) ?? 0;
}
