import type { LatLon } from '../../../lib/geo/geodesy';
import { getAnchorMarkerPosition, type ChartScene } from '../chartScene';
import { createLine, createPoint, type ChartFeature, type Drawing } from './features';
import { findFreePosition, type Footprint } from './placeMarkers';

export const MARKER_RADII_PX = {
  anchor: 14,
  centre: 13,
  walker: 14,
  start: 9,
  alarmPosition: 8,
  failedAnchor: 10,
  heldAnchor: 10,
  draggedAnchor: 10,
  anchorage: 11,
  corner: 9,
  selected: 9,
  move: 13,
} as const;
export type MarkerRole = keyof typeof MARKER_RADII_PX;

/** More markers are indistinguishable within one circle, and placement takes quadratic time. */
const MAX_MARKER_COUNT = 60;

interface Marker {
  readonly role: MarkerRole;
  readonly position: LatLon;
}

/** In order of priority: a marker is displaced if it overlaps an earlier one. */
function listMovableMarkers(scene: ChartScene): Marker[] {
  const { startPosition, alarmPositions = [], failedPositions = [], earlierAnchors = [], away } = scene;
  const markers: { role: MarkerRole; position: LatLon | null | undefined }[] = [
    { role: 'anchor', position: getAnchorMarkerPosition(scene) },
    { role: 'walker', position: away?.walkerPosition },
    { role: 'start', position: away ? null : startPosition },
    ...failedPositions.map((position) => ({ role: 'failedAnchor' as const, position })),
    ...alarmPositions.map((position) => ({ role: 'alarmPosition' as const, position })),
    ...earlierAnchors.map(({ position, hasDragged }) => ({
      role: hasDragged ? ('draggedAnchor' as const) : ('heldAnchor' as const),
      position,
    })),
  ];
  return markers.filter((marker): marker is Marker => Boolean(marker.position)).slice(0, MAX_MARKER_COUNT);
}

/** A marker that would overlap `boatFootprints` or another marker is displaced, with a leader line to its position. */
export function buildMarkers(scene: ChartScene, boatFootprints: readonly Footprint[], zoom: number): Drawing {
  const features: ChartFeature[] = [];
  const footprints = [...boatFootprints];

  // The ring is hollow and the boat is drawn above it, so it never has to move.
  if (scene.circle && !scene.isCentreAnchor && !scene.offeredCircle) {
    features.push(createPoint('centre', scene.circle.centre), createPoint('centrePoint', scene.circle.centre));
    footprints.push({ position: scene.circle.centre, radiusPx: MARKER_RADII_PX.centre });
  }

  for (const { role, position } of listMovableMarkers(scene)) {
    const radiusPx = MARKER_RADII_PX[role];
    const freePosition = findFreePosition({ position, radiusPx }, footprints, zoom);
    if (!freePosition) continue;
    footprints.push({ position: freePosition, radiusPx });
    features.push(createPoint(role, freePosition));
    if (freePosition !== position) {
      features.push(createLine('leader', [position, freePosition]), createPoint('leaderEnd', position));
    }
  }
  return { features, footprints };
}
