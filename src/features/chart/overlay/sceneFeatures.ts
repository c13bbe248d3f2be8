import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  RADIANS_PER_DEGREE,
  type LatLon,
} from '../../../lib/geo/geodesy';
import { computeMetresPerPixel } from '../camera/mercator';
import type { ChartBoat, ChartScene } from '../chartScene';
import { createCircle, createLine, createPoint, createPolygon, type ChartFeature } from './features';
import { buildRecentTrackFeatures } from './trackFeatures';

const MIN_HULL_LENGTH_PX = 32;
const HULL_STATION_COUNT = 32;
const ARROW_HEAD_LENGTH_PX = 11;
const ARROW_HEAD_ANGLE_DEG = 32;

/** The starboard side from bow to transom, in boat lengths from the middle of the boat. */
const HULL_SIDE = Array.from({ length: HULL_STATION_COUNT + 1 }, (_, index) => {
  const fraction = index / HULL_STATION_COUNT;
  return { ahead: 0.5 - fraction ** 1.25, abeam: 0.2 * Math.sin(2.3 * fraction) };
});
const HULL_OUTLINE = [
  ...HULL_SIDE.map(({ ahead, abeam }) => ({ ahead, abeam: -abeam })),
  ...HULL_SIDE.slice(1).reverse(),
];

function createHull(position: LatLon, lengthM: number, headingDeg: number): ChartFeature {
  const outline = HULL_OUTLINE.map(({ ahead, abeam }) =>
    computeDestination(
      position,
      Math.hypot(ahead, abeam) * lengthM,
      headingDeg + Math.atan2(abeam, ahead) / RADIANS_PER_DEGREE,
    ),
  );
  return createPolygon('hull', outline);
}

function buildBoatFeatures(boat: ChartBoat, anchor: LatLon | undefined, zoom: number): ChartFeature[] {
  const { position, accuracyM, lengthM } = boat;
  const features = accuracyM === null ? [] : [createCircle('accuracy', { centre: position, radiusM: accuracyM })];
  // A new circle is centred on the boat, whose dot would hide the anchor symbol.
  if (anchor && computeDistanceM(position, anchor) < 1) return features;
  if (anchor) features.push(createLine('rode', [anchor, position]));

  // A boat at anchor points at it. Anywhere else, and above the anchor, its heading is unknown.
  if (!anchor || computeDistanceM(position, anchor) <= lengthM) return [...features, createPoint('boatDot', position)];
  const minLengthM = MIN_HULL_LENGTH_PX * computeMetresPerPixel({ centre: position, zoom });
  return [...features, createHull(position, Math.max(lengthM, minLengthM), computeBearingDeg(position, anchor))];
}

function buildArrowFeatures(from: LatLon, to: LatLon, zoom: number): ChartFeature[] {
  const headLengthM = ARROW_HEAD_LENGTH_PX * computeMetresPerPixel({ centre: to, zoom });
  const backBearingDeg = computeBearingDeg(to, from);
  const left = computeDestination(to, headLengthM, backBearingDeg - ARROW_HEAD_ANGLE_DEG);
  const right = computeDestination(to, headLengthM, backBearingDeg + ARROW_HEAD_ANGLE_DEG);
  return [createLine('creep', [from, to]), createLine('creep', [left, to, right])];
}

/** Returns the position of the anchor marker. */
export function getAnchorPosition({ offeredCircle, circle, dropPosition }: ChartScene): LatLon | undefined {
  return offeredCircle?.centre ?? circle?.centre ?? dropPosition;
}

/** Builds everything but the anchorages and the older track. `zoom` sizes the shapes that have a size in pixels. */
export function buildSceneFeatures(scene: ChartScene, zoom: number, isAnchorMovable: boolean): ChartFeature[] {
  const { boat, circle, alarmRadiusM, armedCircle, offeredCircle, startPosition, track, dropTrack, creep } = scene;
  const anchor = getAnchorPosition(scene);
  const features = (scene.alarmPositions ?? []).map((position) => createPoint('alarmPosition', position));

  if (circle) features.push(createCircle('circle', circle));
  if (circle && alarmRadiusM) features.push(createCircle('alarmRing', { ...circle, radiusM: alarmRadiusM }));
  if (armedCircle) features.push(createCircle('armedCircle', armedCircle));
  if (offeredCircle) features.push(createCircle('offeredCircle', offeredCircle));
  if (offeredCircle && circle) {
    features.push(createLine('offerConnector', [circle.centre, offeredCircle.centre]));
    features.push(createPoint('centreDot', circle.centre));
  }
  if (anchor) features.push(createPoint('anchor', anchor));
  if (anchor && isAnchorMovable) features.push(createPoint('halo', anchor));
  if (startPosition) features.push(createPoint('start', startPosition));
  if (dropTrack && dropTrack.length > 1) features.push(createLine('dropTrack', dropTrack));
  if (track) features.push(...buildRecentTrackFeatures(track));
  if (creep) features.push(...buildArrowFeatures(creep.from, creep.to, zoom));
  if (boat) features.push(...buildBoatFeatures(boat, anchor, zoom));
  return features;
}
