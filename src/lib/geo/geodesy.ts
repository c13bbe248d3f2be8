import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { z } from 'zod/v3';

export const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });
export type LatLon = Readonly<z.infer<typeof latLonSchema>>;

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanePoint {
  readonly x: number;
  readonly y: number;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
/** Along a meridian. */
export const METRES_PER_DEGREE = 111_195;

/** Returns the equivalent angle in [0, 360). */
export function normaliseBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

export function computeDistanceM(from: LatLon, to: LatLon): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** Returns the true initial bearing in [0, 360). */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  return normaliseBearing(bearing([from.lon, from.lat], [to.lon, to.lat]));
}

export function computeDestination(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const point = destination([origin.lon, origin.lat], distanceM, bearingDeg, { units: 'meters' });
  const [lon, lat] = point.geometry.coordinates as [number, number];
  // Turf does not wrap longitudes at the antimeridian.
  return { lat, lon: Math.abs(lon) > 180 ? lon - 360 * Math.sign(lon) : lon };
}

/** Azimuthal equidistant projection: distance and bearing from `origin` are exact at any latitude. */
export function projectToPlane(origin: LatLon, position: LatLon): PlanePoint {
  const distanceM = computeDistanceM(origin, position);
  const bearingRad = computeBearingDeg(origin, position) * RADIANS_PER_DEGREE;
  return { x: distanceM * Math.sin(bearingRad), y: distanceM * Math.cos(bearingRad) };
}

export function projectToLatLon(origin: LatLon, { x, y }: PlanePoint): LatLon {
  return computeDestination(origin, Math.hypot(x, y), Math.atan2(x, y) / RADIANS_PER_DEGREE);
}
