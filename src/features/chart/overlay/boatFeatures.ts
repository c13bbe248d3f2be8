import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '../../../lib/geo/geodesy';
import { computeMetresPerPixel } from '../camera/mercator';
import { getAnchorMarkerPosition, type ChartScene } from '../chartScene';
import { buildArrowFeatures } from './arrowFeatures';
import { createCircle, createLine, createPoint, createPolygon, type Drawing } from './features';
import { MARKER_RADII_PX } from './markerFeatures';

export const BOAT_DOT_RADIUS_PX = 6.5;
export const BOAT_DOT_OUTLINE_PX = 2.5;
const MIN_HULL_LENGTH_PX = 30;
/** In boat lengths. */
const HALF_BEAM = 0.19;
const HULL_STATION_COUNT = 32;
/** The centres of the discs that cover a hull, in boat lengths ahead of its middle. */
const FOOTPRINT_STATIONS = [-0.33, 0, 0.3];
const DRIFT_ARROW_GAP_PX = 7;
const DRIFT_ARROW_LENGTH_PX = 30;

/** The starboard side from bow to transom, in boat lengths from the middle of the boat. */
const HULL_SIDE = Array.from({ length: HULL_STATION_COUNT + 1 }, (_, index) => {
  const fraction = index / HULL_STATION_COUNT;
  return { ahead: 0.5 - fraction ** 1.25, abeam: HALF_BEAM * Math.sin(2.3 * fraction) };
});
const HULL_OUTLINE = [
  ...HULL_SIDE.map(({ ahead, abeam }) => ({ ahead, abeam: -abeam })),
  ...HULL_SIDE.slice(1).reverse(),
];

function buildHull(position: LatLon, lengthM: number, headingDeg: number, metresPerPixel: number): Drawing {
  const computePosition = (ahead: number, abeam: number): LatLon =>
    computeDestination(
      position,
      Math.hypot(ahead, abeam) * lengthM,
      headingDeg + Math.atan2(abeam, ahead) / RADIANS_PER_DEGREE,
    );
  const outline = HULL_OUTLINE.map(({ ahead, abeam }) => computePosition(ahead, abeam));
  const radiusPx = (HALF_BEAM * lengthM) / metresPerPixel;
  return {
    features: [createPolygon('hull', outline)],
    footprints: FOOTPRINT_STATIONS.map((ahead) => ({ position: computePosition(ahead, 0), radiusPx })),
  };
}

function buildDot(position: LatLon): Drawing {
  return {
    features: [createPoint('boatDot', position)],
    footprints: [{ position, radiusPx: BOAT_DOT_RADIUS_PX + BOAT_DOT_OUTLINE_PX }],
  };
}

/** A boat at anchor points at it. Without an anchor, and above it, the heading is unknown and the boat is a dot. */
export function buildBoat(scene: ChartScene, zoom: number): Drawing {
  const { boat, driftBearingDeg, away } = scene;
  if (!boat) return { features: [], footprints: [] };
  const { position, accuracyM } = boat;
  const anchor = getAnchorMarkerPosition(scene);
  const metresPerPixel = computeMetresPerPixel({ centre: position, zoom });
  const lengthM = Math.max(boat.lengthM, MIN_HULL_LENGTH_PX * metresPerPixel);
  const minAnchorDistanceM = Math.max(boat.lengthM, lengthM / 2 + MARKER_RADII_PX.anchor * metresPerPixel);
  const hasHeading = anchor !== undefined && computeDistanceM(position, anchor) > minAnchorDistanceM;

  const symbol = hasHeading
    ? buildHull(position, lengthM, computeBearingDeg(position, anchor), metresPerPixel)
    : buildDot(position);
  const features = [...symbol.features];
  const footprints = [...symbol.footprints];
  if (accuracyM !== null && !away) features.push(createCircle('accuracy', { centre: position, radiusM: accuracyM }));
  if (anchor) features.push(createLine('rode', [anchor, position]));
  if (away?.walkerPosition) features.push(createLine('returnLine', [position, away.walkerPosition]));

  if (driftBearingDeg !== undefined) {
    const startPx = (hasHeading ? lengthM / 2 / metresPerPixel : BOAT_DOT_RADIUS_PX) + DRIFT_ARROW_GAP_PX;
    const computePosition = (fraction: number): LatLon =>
      computeDestination(position, (startPx + fraction * DRIFT_ARROW_LENGTH_PX) * metresPerPixel, driftBearingDeg);
    features.push(...buildArrowFeatures('drift', computePosition(0), computePosition(1), zoom));
    footprints.push({ position: computePosition(0.5), radiusPx: DRIFT_ARROW_LENGTH_PX / 2 });
  }
  return { features, footprints };
}
