import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { findNearestZoneLimit } from '../watch/boundary';
import type { Zone } from '../watch/zone';
import { getCorner, isSelfIntersecting } from './polygon';

export const MAX_ZONE_NAME_LENGTH = 40;
/** Keeps the plane projection accurate, and catches a corner that was dragged on a chart zoomed far out. */
export const MAX_ZONE_WIDTH_M = 5_000;

export type ShapeFault = 'selfIntersecting' | 'tooWide';

export function findShapeFault({ corners }: Zone): ShapeFault | null {
  const origin = getCorner(corners, 0);
  if (corners.some((corner) => computeDistanceM(origin, corner) > MAX_ZONE_WIDTH_M)) return 'tooWide';
  return isSelfIntersecting(corners) ? 'selfIntersecting' : null;
}

/** Returns the zone whose alarm a boat at `position` would raise. */
export function findTouchedZone(zones: readonly Zone[], position: LatLon, boatLengthM: number): Zone | null {
  const limit = findNearestZoneLimit(zones, boatLengthM, position);
  return limit && limit.marginM <= 0 ? limit.zone : null;
}
