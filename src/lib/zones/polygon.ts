// Each operation works in a plane around the polygon, so the antimeridian and high latitudes need no special case.
import { kinks } from '@turf/kinks';
import { polygon } from '@turf/helpers';
import { maxIndex, mean } from 'd3-array';

import { computeDistanceM, projectToLatLon, projectToPlane, type LatLon, type PlanePoint } from '../geo/geodesy';

/** Splitting a shorter edge again and again would make its corners coincide. */
const MIN_SPLIT_EDGE_LENGTH_M = 2;

/** An open ring: the first corner is not repeated. */
export type Corners = readonly LatLon[];

export function getCorner(corners: Corners, index: number): LatLon {
  const corner = corners[index % corners.length];
  if (!corner) throw new RangeError(`no corner at index ${index} of ${corners.length}`);
  return corner;
}

/** Returns the mean of the corners. */
export function computeCentroid(corners: Corners): LatLon {
  const origin = getCorner(corners, 0);
  const points = corners.map((corner) => projectToPlane(origin, corner));
  return projectToLatLon(origin, { x: mean(points, ({ x }) => x) ?? 0, y: mean(points, ({ y }) => y) ?? 0 });
}

export function createSquare(centre: LatLon, halfSideM: number): Corners {
  const offsets: PlanePoint[] = [
    { x: -halfSideM, y: halfSideM },
    { x: halfSideM, y: halfSideM },
    { x: halfSideM, y: -halfSideM },
    { x: -halfSideM, y: -halfSideM },
  ];
  return offsets.map((offset) => projectToLatLon(centre, offset));
}

/** Keeps the shape, and moves its centroid to `position`. */
export function movePolygon(corners: Corners, position: LatLon): Corners {
  const centroid = computeCentroid(corners);
  return corners.map((corner) => projectToLatLon(position, projectToPlane(centroid, corner)));
}

/** Returns the edge that starts at `cornerIndex`, or the longest if that is null or its edge too short. */
export function selectEdgeToSplit(corners: Corners, cornerIndex: number | null): number {
  const lengthsM = corners.map((corner, index) => computeDistanceM(corner, getCorner(corners, index + 1)));
  if (cornerIndex !== null && (lengthsM[cornerIndex] ?? 0) >= MIN_SPLIT_EDGE_LENGTH_M) return cornerIndex;
  return maxIndex(lengthsM);
}

export function computeEdgeMidpoint(corners: Corners, edgeIndex: number): LatLon {
  return computeCentroid([getCorner(corners, edgeIndex), getCorner(corners, edgeIndex + 1)]);
}

export function isSelfIntersecting(corners: Corners): boolean {
  const origin = getCorner(corners, 0);
  const ring = [...corners, origin].map((corner) => projectToPlane(origin, corner)).map(({ x, y }) => [x, y]);
  return kinks(polygon([ring])).features.length > 0;
}
