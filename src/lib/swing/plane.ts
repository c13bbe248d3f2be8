import { RADIANS_PER_DEGREE, normaliseBearing, type PlanePoint } from '../geo/geodesy';

export function computePlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the direction in radians, anticlockwise from east. */
export function computeDirectionRad(from: PlanePoint, to: PlanePoint): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function offsetPoint(origin: PlanePoint, directionRad: number, distanceM: number): PlanePoint {
  return { x: origin.x + distanceM * Math.cos(directionRad), y: origin.y + distanceM * Math.sin(directionRad) };
}

/** Returns the component of `vector` along `directionRad`. */
export function projectOntoDirection(vector: PlanePoint, directionRad: number): number {
  return vector.x * Math.cos(directionRad) + vector.y * Math.sin(directionRad);
}

export function subtractPoints(to: PlanePoint, from: PlanePoint): PlanePoint {
  return { x: to.x - from.x, y: to.y - from.y };
}

/** Returns the true bearing of `vector` in [0, 360). */
export function computeVectorBearingDeg({ x, y }: PlanePoint): number {
  return normaliseBearing(Math.atan2(x, y) / RADIANS_PER_DEGREE);
}
