import { extent, greatest, pairs, range } from 'd3-array';

import type { Translator } from '../../../i18n/translator';
import { computeDestination, RADIANS_PER_DEGREE, type LatLon } from '../../../lib/geo/geodesy';
import type { Circle } from '../../../lib/watch/types';
import { computeMetresPerPixel, projectToOffset, type Camera, type PixelOffset } from '../camera/mercator';
import type { ChartAway, ChartScene } from '../chartScene';
import { LABEL_HEIGHT_PX, type ChartLabel } from './placeLabels';

/** Bearings on a ring for its label, in order of preference. */
const RING_BEARINGS_DEG = [180, 210, 150, 235, 125, 330, 30];
/** A smaller ring has no room for labels. */
const MIN_RING_RADIUS_PX = 36;
/** Fractions of a zone's height for its label, in order of preference. */
const ZONE_ROW_FRACTIONS = [0.5, 0.7, 0.3, 0.85, 0.15];
const MARKER_LABEL_DISTANCE_PX = 24;

function projectRingPoint(camera: Camera, ring: Circle, bearingDeg: number, outsetPx: number): PixelOffset {
  const { x, y } = projectToOffset(camera, computeDestination(ring.centre, ring.radiusM, bearingDeg));
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return { x: x + outsetPx * Math.sin(bearingRad), y: y - outsetPx * Math.cos(bearingRad) };
}

/** Each of `factors` is a vertical offset in units of `MARKER_LABEL_DISTANCE_PX`; a negative one is above. */
function listPointsBeside(camera: Camera, position: LatLon, factors: readonly number[]): PixelOffset[] {
  const { x, y } = projectToOffset(camera, position);
  return factors.map((factor) => ({ x, y: y + factor * MARKER_LABEL_DISTANCE_PX }));
}

/** Prefers the side of the boat opposite the line to the walker. */
function createAwayLabel({ boatLabel, walkerPosition }: ChartAway, boatPosition: LatLon, camera: Camera): ChartLabel {
  const direction = walkerPosition && walkerPosition.lat > boatPosition.lat ? 1 : -1;
  const factors = [1, 1.6, 2.4, -1.6, -2.4].map((factor) => direction * factor);
  const candidates = listPointsBeside(camera, boatPosition, factors);
  return { id: 'away', text: boatLabel, color: 'secondaryText', candidates };
}

function listRingLabels(scene: ChartScene, camera: Camera, { t, formatLength }: Translator): ChartLabel[] {
  const { circle, alarmRadiusM, away, isAlarming } = scene;
  if (!circle) return [];
  if (away) return [createAwayLabel(away, scene.boat?.position ?? circle.centre, camera)];

  const metresPerPixel = computeMetresPerPixel(camera);
  const outerRing = { centre: circle.centre, radiusM: alarmRadiusM ?? circle.radiusM };
  if (outerRing.radiusM / metresPerPixel < MIN_RING_RADIUS_PX) return [];

  // Where the rings are closer than the height of a label, each label moves away from the other ring.
  const gapPx = alarmRadiusM === undefined ? Infinity : (alarmRadiusM - circle.radiusM) / metresPerPixel;
  const outsetPx = Math.max(0, LABEL_HEIGHT_PX + 1 - gapPx) / 2;
  const radiusLabel: ChartLabel = {
    id: 'radius',
    text: formatLength(circle.radiusM),
    color: isAlarming ? 'danger' : 'track',
    candidates: RING_BEARINGS_DEG.map((bearingDeg) => projectRingPoint(camera, circle, bearingDeg, -outsetPx)),
  };
  const alarmLabel: ChartLabel = {
    id: 'alarm',
    text: t('chart.alarmRing', { distance: formatLength(outerRing.radiusM) }),
    color: 'danger',
    candidates: RING_BEARINGS_DEG.map((bearingDeg) => projectRingPoint(camera, outerRing, bearingDeg, outsetPx)),
  };
  const northLabel: ChartLabel = {
    id: 'north',
    text: t('compass.n'),
    color: 'secondaryText',
    candidates: [0, LABEL_HEIGHT_PX, -LABEL_HEIGHT_PX / 2].map((distancePx) =>
      projectRingPoint(camera, outerRing, 0, distancePx),
    ),
  };
  return alarmRadiusM === undefined ? [northLabel, radiusLabel] : [northLabel, radiusLabel, alarmLabel];
}

/** Returns the middle of the widest horizontal span inside `polygon` at each row. A centroid can lie outside. */
function listInteriorPoints(polygon: readonly PixelOffset[]): PixelOffset[] {
  const [top = 0, bottom = 0] = extent(polygon, (corner) => corner.y);
  const edges = pairs([...polygon, ...polygon.slice(0, 1)]);
  return ZONE_ROW_FRACTIONS.flatMap((fraction) => {
    const y = top + fraction * (bottom - top);
    const crossings = edges
      .filter(([from, to]) => from.y > y !== to.y > y)
      .map(([from, to]) => from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x))
      .sort((a, b) => a - b);
    const spans = range(0, crossings.length, 2).map((index) => ({
      left: crossings[index]!,
      right: crossings[index + 1]!,
    }));
    const widest = greatest(spans, ({ left, right }) => right - left);
    return widest ? [{ x: (widest.left + widest.right) / 2, y }] : [];
  });
}

/** Returns the labels of `scene` in order of priority. */
export function listSceneLabels(scene: ChartScene, camera: Camera, translator: Translator): ChartLabel[] {
  const { zones = [], failedPositions = [], earlierAnchors = [] } = scene;
  const zoneLabels = zones
    .filter(({ name }) => name !== '')
    .map<ChartLabel>(({ id, name, corners }) => ({
      id: `zone-${id}`,
      text: name,
      color: 'danger',
      candidates: listInteriorPoints(corners.map((corner) => projectToOffset(camera, corner))),
    }));
  const failedLabels = failedPositions.map<ChartLabel>((position, index) => ({
    id: `failed-${index}`,
    text: translator.t('chart.failedAnchor'),
    color: 'danger',
    candidates: listPointsBeside(camera, position, [-1, 1, -1.6, 1.6]),
  }));
  const earlierLabels = earlierAnchors.map<ChartLabel>(({ position, label, hasDragged }, index) => ({
    id: `earlier-${index}`,
    text: label,
    color: hasDragged ? 'danger' : 'success',
    // At a greater distance, the label could be read as that of a neighbouring anchor.
    candidates: listPointsBeside(camera, position, [-1, 1]),
  }));
  return [...listRingLabels(scene, camera, translator), ...zoneLabels, ...failedLabels, ...earlierLabels];
}
