import { magvar } from 'magvar';

import { normaliseBearing, type LatLon } from './geodesy';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(bearingDeg: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normaliseBearing(bearingDeg) / 45) % COMPASS_POINTS.length] ?? 'n';
}

/** Today's magnetic variation by the World Magnetic Model; east is positive. */
export function computeVariationDeg({ lat, lon }: LatLon): number {
  return magvar(lat, lon);
}
