import { RADIANS_PER_DEGREE, type LatLon } from '../../../lib/geo/geodesy';
import { clampToRange } from '../../../lib/limits';
import { unwrapLongitude } from '../../../lib/track/longitude';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 22;

/** Width of the world at zoom 0, as Mapbox and MapLibre define it. */
const WORLD_SIZE_PX = 512;
const EQUATOR_LENGTH_M = 40_030_229;
const MAX_LATITUDE_DEG = 85.051129;

/** A north-up Web Mercator camera. */
export interface Camera {
  readonly centre: LatLon;
  readonly zoom: number;
}

/** Density-independent pixels to the right of and below the centre of a camera. */
export interface PixelOffset {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

function clampLatitude(lat: number): number {
  return clampToRange(lat, { min: -MAX_LATITUDE_DEG, max: MAX_LATITUDE_DEG });
}

function toMercatorDeg(lat: number): number {
  return Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function computePixelsPerDegree(zoom: number): number {
  return (WORLD_SIZE_PX * 2 ** zoom) / 360;
}

export function clampZoom(zoom: number): number {
  return clampToRange(zoom, { min: MIN_ZOOM, max: MAX_ZOOM });
}

export function computeMetresPerPixel({ centre, zoom }: Camera): number {
  return (EQUATOR_LENGTH_M * Math.cos(clampLatitude(centre.lat) * RADIANS_PER_DEGREE)) / (WORLD_SIZE_PX * 2 ** zoom);
}

/** Uses the copy of the world that is nearest to the camera, so it is continuous across the antimeridian. */
export function projectToOffset({ centre, zoom }: Camera, { lat, lon }: LatLon): PixelOffset {
  const scale = computePixelsPerDegree(zoom);
  return {
    x: (unwrapLongitude(lon, centre.lon) - centre.lon) * scale,
    y: (toMercatorDeg(centre.lat) - toMercatorDeg(lat)) * scale,
  };
}

export function unprojectOffset({ centre, zoom }: Camera, { x, y }: PixelOffset): LatLon {
  const scale = computePixelsPerDegree(zoom);
  const mercatorRad = (toMercatorDeg(centre.lat) - y / scale) * RADIANS_PER_DEGREE;
  return {
    lat: clampLatitude(Math.atan(Math.sinh(mercatorRad)) / RADIANS_PER_DEGREE),
    lon: unwrapLongitude(centre.lon + x / scale, 0),
  };
}

/** Changes the zoom by the factor `scale`, and keeps the position at `focus` where it is on the screen. */
export function scaleCamera(camera: Camera, scale: number, focus: PixelOffset): Camera {
  const zoom = clampZoom(camera.zoom + Math.log2(scale));
  return {
    centre: unprojectOffset({ centre: unprojectOffset(camera, focus), zoom }, { x: -focus.x, y: -focus.y }),
    zoom,
  };
}
