import type { ChartHandle } from '../chartProps';
import type { ChartScene } from '../chartScene';
import { buildArrowFeatures } from './arrowFeatures';
import { buildBoat } from './boatFeatures';
import { createCircle, createLine, createPoint, createPolygon, type ChartFeature, type Drawing } from './features';
import { buildMarkers, MARKER_RADII_PX } from './markerFeatures';
import { buildRecentTrackFeatures } from './trackFeatures';

function buildRingFeatures(scene: ChartScene): ChartFeature[] {
  const { circle, alarmRadiusM, armedCircle, offeredCircle, earlierAnchors = [], away } = scene;
  const features = earlierAnchors.flatMap(({ position, radiusM }) =>
    radiusM ? [createCircle('earlierCircle', { centre: position, radiusM })] : [],
  );
  if (circle) features.push(createCircle('circle', circle));
  if (circle && alarmRadiusM && !away) features.push(createCircle('alarmRing', { ...circle, radiusM: alarmRadiusM }));
  if (armedCircle) features.push(createCircle('armedCircle', armedCircle));
  if (offeredCircle) features.push(createCircle('offeredCircle', offeredCircle));
  if (offeredCircle && circle) {
    features.push(createLine('offerConnector', [circle.centre, offeredCircle.centre]));
    features.push(createPoint('centreDot', circle.centre));
  }
  return features;
}

export function buildZoneFeatures(scene: Pick<ChartScene, 'zones' | 'armedZones' | 'selectedZoneId'>): ChartFeature[] {
  const { zones = [], armedZones = [], selectedZoneId } = scene;
  return [
    ...armedZones.map(({ corners }) => createPolygon('armedZone', corners)),
    ...zones.map(({ corners }) => createPolygon('zone', corners)),
    ...zones.filter(({ id }) => id === selectedZoneId).map(({ corners }) => createPolygon('selectedZone', corners)),
  ];
}

/** Builds everything but the anchorages, the zones and the older track. `zoom` sizes the shapes that are in pixels. */
export function buildScene(scene: ChartScene, handles: readonly ChartHandle[], zoom: number): Drawing {
  const { track, dropTrack, creep } = scene;
  const boat = buildBoat(scene, zoom);
  const markers = buildMarkers(scene, boat.footprints, zoom);

  const features = [...buildRingFeatures(scene), ...boat.features, ...markers.features];
  if (dropTrack && dropTrack.length > 1) features.push(createLine('dropTrack', dropTrack));
  if (track) features.push(...buildRecentTrackFeatures(track));
  if (creep) features.push(...buildArrowFeatures('creep', creep.from, creep.to, zoom));
  features.push(...handles.map(({ kind, position }) => createPoint(kind, position)));

  const handleFootprints = handles.flatMap(({ kind, position }) =>
    kind === 'halo' ? [] : [{ position, radiusPx: MARKER_RADII_PX[kind] }],
  );
  return { features, footprints: [...markers.footprints, ...handleFootprints] };
}
