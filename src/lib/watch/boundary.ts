// The boat's margin to the alarm ring and to the keep-out areas, for both the engine and the screens.
import { least, min, pairs } from 'd3-array';
import { polygonContains } from 'd3-polygon';

import { computeDistanceM, projectToPlane, type LatLon, type PlanePoint } from '../geo/geodesy';
import type { Fix } from './fix';
import type { Circle, WatchState } from './types';
import type { Zone } from './zone';

export interface Limit {
  /** Negative beyond the limit. */
  readonly marginM: number;
  /** Null for the alarm ring. */
  readonly zone: Zone | null;
}

export interface ZoneLimit extends Limit {
  readonly zone: Zone;
}

/** An area on the plane around its first corner, which has no antimeridian and no distortion by latitude. */
interface ProjectedZone {
  readonly origin: LatLon;
  readonly polygon: [x: number, y: number][];
  readonly edges: readonly [PlanePoint, PlanePoint][];
}

const projectedZones = new WeakMap<Zone, ProjectedZone>();

function projectZone(zone: Zone): ProjectedZone {
  const cached = projectedZones.get(zone);
  if (cached) return cached;
  const [origin] = zone.corners;
  if (!origin) throw new RangeError(`zone ${zone.id} has no corners`);
  const ring = [...zone.corners, origin].map((corner) => projectToPlane(origin, corner));
  const polygon = ring.map(({ x, y }): [number, number] => [x, y]);
  const projected = { origin, polygon, edges: pairs(ring) };
  projectedZones.set(zone, projected);
  return projected;
}

function computeEdgeDistanceM(point: PlanePoint, [start, end]: [PlanePoint, PlanePoint]): number {
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const squaredLength = edgeX ** 2 + edgeY ** 2;
  const projection =
    squaredLength === 0 ? 0 : ((point.x - start.x) * edgeX + (point.y - start.y) * edgeY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - start.x - fraction * edgeX, point.y - start.y - fraction * edgeY);
}

/** Distance from `position` to the nearest edge of `zone`; negative inside it. */
export function computeZoneDistanceM(zone: Zone, position: LatLon): number {
  const { origin, polygon, edges } = projectZone(zone);
  const point = projectToPlane(origin, position);
  const distanceM = min(edges, (edge) => computeEdgeDistanceM(point, edge)) ?? Infinity;
  return polygonContains(polygon, [point.x, point.y]) ? -distanceM : distanceM;
}

/** An area's limit lies half a boat length outside its edge. Returns null without areas. */
export function findNearestZoneLimit(zones: readonly Zone[], boatLengthM: number, position: LatLon): ZoneLimit | null {
  const limits = zones.map((zone) => ({ zone, marginM: computeZoneDistanceM(zone, position) - boatLengthM / 2 }));
  return least(limits, ({ marginM }) => marginM) ?? null;
}

/** The effective radius, R_eff. */
export function computeAlarmRadiusM(radiusM: number, boatLengthM: number, accuracyM: number): number {
  return radiusM + boatLengthM / 2 + accuracyM;
}

/** Distance from `fix` to the alarm ring of `circle`; negative outside it. */
export function computeAlarmMarginM(circle: Circle, boatLengthM: number, fix: Fix): number {
  return computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM) - computeDistanceM(circle.centre, fix);
}

/** The limit with the smallest margin. */
export function getNearestLimit(state: WatchState): Limit {
  const ringLimit = { marginM: getAlarmMarginM(state), zone: null };
  const zoneLimit = getNearestZoneLimit(state);
  return zoneLimit && zoneLimit.marginM < ringLimit.marginM ? zoneLimit : ringLimit;
}

export function getNearestZoneLimit(state: WatchState): ZoneLimit | null {
  return findNearestZoneLimit(state.zones, state.settings.boatLengthM, state.fix);
}

export function getCentreDistanceM(state: WatchState): number {
  return computeDistanceM(state.circle.centre, state.fix);
}

export function getAlarmRadiusM(state: WatchState): number {
  return computeAlarmRadiusM(state.circle.radiusM, state.settings.boatLengthM, state.fix.accuracyM);
}

/** To the alarm ring only; `getNearestLimit` includes the areas. */
export function getAlarmMarginM(state: WatchState): number {
  return computeAlarmMarginM(state.circle, state.settings.boatLengthM, state.fix);
}

export function isBoatOutside(state: WatchState): boolean {
  return getAlarmMarginM(state) < 0;
}

/** Compares with the plain radius; `isBoatOutside` compares with the alarm radius. */
export function isOutsideCircle({ centre, radiusM }: Circle, position: LatLon): boolean {
  return computeDistanceM(centre, position) > radiusM;
}
