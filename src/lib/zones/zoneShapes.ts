// A zone's "vertices" are what the user can move: the corners of an area, or the two outer ends of a sector.
import { greatest, min } from 'd3-array';

import { computeBearingDeg, computeDestination, computeDistanceM, normaliseBearing, type LatLon } from '../geo/geodesy';
import type { Circle } from '../watch/types';
import type { Zone } from '../watch/zone';
import { computeCentroid, createSquare, getCorner, movePolygon } from './polygon';
import { getSideBearingDeg, listSectorCorners, turnSector, type Sector } from './sector';

/** In order of preference. The lower half of the chart is in thumb reach and free of buttons. */
const PLACEMENT_BEARINGS_DEG = [225, 135, 315, 45, 180, 270, 90, 0];
const AREA_HALF_SIDE_PER_RADIUS = 0.4;
const MIN_AREA_HALF_SIDE_M = 8;
const INITIAL_SWEEP_DEG = 60;
/** A sector starts this many boat lengths out, so a boat that yaws about the centre does not touch it. */
const INNER_RADIUS_BOAT_LENGTHS = 1.5;

/** What a new zone is placed around. */
export interface Anchorage {
  readonly circle: Circle;
  readonly boatPosition: LatLon | null;
  readonly boatLengthM: number;
}

/** Returns the bearing at which the rim is farthest from the boat and from `zones`. */
function findFreeBearingDeg({ circle, boatPosition }: Anchorage, zones: readonly Zone[]): number {
  const obstacles = [boatPosition ?? circle.centre, ...zones.map(({ corners }) => computeCentroid(corners))];
  const computeClearanceM = (bearingDeg: number): number => {
    const rimPosition = computeDestination(circle.centre, circle.radiusM, bearingDeg);
    const clearanceM = min(obstacles, (obstacle) => computeDistanceM(obstacle, rimPosition)) ?? 0;
    // Every sufficient clearance scores the same, so the order of preference decides between them.
    return Math.min(clearanceM, 0.9 * circle.radiusM);
  };
  return greatest(PLACEMENT_BEARINGS_DEG, computeClearanceM) ?? 0;
}

/** Returns a square across the rim, clear of the boat. */
export function createArea(id: string, anchorage: Anchorage, zones: readonly Zone[]): Zone {
  const { circle, boatLengthM } = anchorage;
  const halfSideM = Math.max(MIN_AREA_HALF_SIDE_M, AREA_HALF_SIDE_PER_RADIUS * circle.radiusM);
  const distanceM = Math.max(circle.radiusM, Math.SQRT2 * halfSideM + boatLengthM);
  const centre = computeDestination(circle.centre, distanceM, findFreeBearingDeg(anchorage, zones));
  return { id, name: '', corners: createSquare(centre, halfSideM) };
}

/** Returns a sector that points away from the boat and reaches about as far as the alarm ring. */
export function createSector(id: string, anchorage: Anchorage, zones: readonly Zone[]): Zone {
  const { circle, boatLengthM } = anchorage;
  const sector = {
    centre: { lat: circle.centre.lat, lon: circle.centre.lon },
    innerRadiusM: Math.min(INNER_RADIUS_BOAT_LENGTHS * boatLengthM, circle.radiusM / 2),
    outerRadiusM: circle.radiusM + boatLengthM,
    startDeg: normaliseBearing(findFreeBearingDeg(anchorage, zones) - INITIAL_SWEEP_DEG / 2),
    sweepDeg: INITIAL_SWEEP_DEG,
  };
  return { id, name: '', sector, corners: listSectorCorners(sector) };
}

export function listVertices({ corners, sector }: Zone): readonly LatLon[] {
  if (!sector) return corners;
  return [0, 1].map((index) =>
    computeDestination(sector.centre, sector.outerRadiusM, getSideBearingDeg(sector, index)),
  );
}

/** Returns the position of a vertex, or of the whole zone if `vertexIndex` is null. */
export function getPartPosition(zone: Zone, vertexIndex: number | null): LatLon {
  if (vertexIndex !== null) return getCorner(listVertices(zone), vertexIndex);
  if (!zone.sector) return computeCentroid(zone.corners);
  const { centre, outerRadiusM, startDeg, sweepDeg } = zone.sector;
  return computeDestination(centre, outerRadiusM, startDeg + sweepDeg / 2);
}

export function turnSectorPart(zone: Zone, sector: Sector, vertexIndex: number | null, angleDeg: number): Zone {
  const turnedSector = turnSector(sector, vertexIndex, angleDeg);
  return { ...zone, sector: turnedSector, corners: listSectorCorners(turnedSector) };
}

/** Moves a vertex, or the whole zone if `vertexIndex` is null. A sector takes only the bearing of `position`. */
export function movePart(zone: Zone, vertexIndex: number | null, position: LatLon): Zone {
  const { sector, corners } = zone;
  if (sector) {
    const fromDeg = computeBearingDeg(sector.centre, getPartPosition(zone, vertexIndex));
    const angleDeg = normaliseBearing(computeBearingDeg(sector.centre, position) - fromDeg + 180) - 180;
    return turnSectorPart(zone, sector, vertexIndex, angleDeg);
  }
  if (vertexIndex === null) return { ...zone, corners: movePolygon(corners, position) };
  return { ...zone, corners: corners.map((corner, index) => (index === vertexIndex ? position : corner)) };
}
