import type { Feature, FeatureCollection, LineString, Point, Polygon, Position } from 'geojson';

import { computeDestination, type LatLon } from '../../../lib/geo/geodesy';
import { unwrapLongitude } from '../../../lib/track/longitude';
import type { Circle } from '../../../lib/watch/types';
import type { Footprint } from './placeMarkers';

/** At the maximum zoom, the edges of a 50 m circle deviate from it by less than a pixel. */
const CIRCLE_VERTEX_COUNT = 180;

/** Split by how often they change: with the log, with an edit, every few minutes, and with each fix. */
export const SOURCE_IDS = ['anchorages', 'zones', 'olderTrack', 'scene'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];
/** How far a map may simplify a shape. The default of 0.375 gives a circle visible corners. */
export const SOURCE_TOLERANCE_PX = 0.02;

export type FeatureRole =
  | 'accuracy'
  | 'alarmPosition'
  | 'alarmRing'
  | 'anchor'
  | 'anchorage'
  | 'armedCircle'
  | 'armedZone'
  | 'boatDot'
  | 'centre'
  | 'centreDot'
  | 'centrePoint'
  | 'circle'
  | 'corner'
  | 'creep'
  | 'draggedAnchor'
  | 'drift'
  | 'dropTrack'
  | 'earlierCircle'
  | 'failedAnchor'
  | 'halo'
  | 'heldAnchor'
  | 'hull'
  | 'leader'
  | 'leaderEnd'
  | 'move'
  | 'offerConnector'
  | 'offeredCircle'
  | 'olderTrack'
  | 'recentTrack'
  | 'returnLine'
  | 'rode'
  | 'selected'
  | 'selectedZone'
  | 'start'
  | 'walker'
  | 'zone';

export interface FeatureProperties {
  readonly role: FeatureRole;
  readonly opacity?: number;
}

export type ChartFeature = Feature<Point | LineString | Polygon, FeatureProperties>;
export type ChartCollection = FeatureCollection<ChartFeature['geometry'], FeatureProperties>;
export type ChartSources = Readonly<Record<SourceId, ChartCollection>>;

/** Features, and the discs that their symbols cover on the screen. */
export interface Drawing {
  readonly features: ChartFeature[];
  readonly footprints: readonly Footprint[];
}

/** Longitudes continue past ±180°, or a map would draw a line that crosses the antimeridian round the world. */
function toCoordinates(positions: readonly LatLon[]): Position[] {
  return positions.map(({ lat, lon }) => [unwrapLongitude(lon, positions[0]!.lon), lat]);
}

export function createCollection(features: ChartFeature[]): ChartCollection {
  return { type: 'FeatureCollection', features };
}

export function createPoint(role: FeatureRole, { lat, lon }: LatLon): ChartFeature {
  return { type: 'Feature', properties: { role }, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

export function createLine(role: FeatureRole, positions: readonly LatLon[], opacity = 1): ChartFeature {
  const geometry: LineString = { type: 'LineString', coordinates: toCoordinates(positions) };
  return { type: 'Feature', properties: { role, opacity }, geometry };
}

export function createPolygon(role: FeatureRole, outline: readonly LatLon[]): ChartFeature {
  const geometry: Polygon = { type: 'Polygon', coordinates: [toCoordinates([...outline, ...outline.slice(0, 1)])] };
  return { type: 'Feature', properties: { role }, geometry };
}

export function createCircle(role: FeatureRole, { centre, radiusM }: Circle): ChartFeature {
  const outline = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    computeDestination(centre, radiusM, (-360 * index) / CIRCLE_VERTEX_COUNT),
  );
  return createPolygon(role, outline);
}

export function toLatLon([lon, lat]: Position): LatLon {
  return { lat: lat!, lon: unwrapLongitude(lon!, 0) };
}
