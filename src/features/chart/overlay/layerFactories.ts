import type { FeatureRole, SourceId } from './features';
import { ICON_SIZE_PX, type HatchImageName, type MarkerIconName } from './icons';
import type { OverlayLayer, CircleLayer, LayerBase, LineLayer } from './layerTypes';
import { MARKER_RADII_PX, type MarkerRole } from './markerFeatures';

const SOURCE_BY_ROLE: Partial<Record<FeatureRole, SourceId>> = {
  anchorage: 'anchorages',
  zone: 'zones',
  armedZone: 'zones',
  selectedZone: 'zones',
  olderTrack: 'olderTrack',
};
/** The size of an icon, in radii of its marker. */
const ICON_RATIO = 1.4;

interface MarkerColors {
  readonly disc: string;
  readonly icon: string;
  readonly outline: string;
}

function createBase(role: FeatureRole, suffix: string): LayerBase {
  return { id: `${role}-${suffix}`, source: SOURCE_BY_ROLE[role] ?? 'scene', filter: ['==', ['get', 'role'], role] };
}

export function createFill(role: FeatureRole, color: string, opacity: number): OverlayLayer {
  return { ...createBase(role, 'fill'), type: 'fill', paint: { 'fill-color': color, 'fill-opacity': opacity } };
}

export function createHatch(role: FeatureRole, image: HatchImageName, opacity: number): OverlayLayer {
  return { ...createBase(role, 'hatch'), type: 'fill', paint: { 'fill-pattern': image, 'fill-opacity': opacity } };
}

export function createStroke(
  role: FeatureRole,
  color: string,
  width: number,
  paint?: Partial<LineLayer['paint']>,
): LineLayer {
  return {
    ...createBase(role, 'line'),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

/** A wider line below a stroke, which separates it from the background. */
export function createCasing(role: FeatureRole, color: string, width: number, opacity: number): LineLayer {
  return { ...createStroke(role, color, width, { 'line-opacity': opacity }), id: `${role}-casing` };
}

export function createDisc(
  role: FeatureRole,
  color: string,
  radius: number,
  paint?: Partial<CircleLayer['paint']>,
): OverlayLayer {
  return {
    ...createBase(role, 'disc'),
    type: 'circle',
    paint: { 'circle-color': color, 'circle-radius': radius, ...paint },
  };
}

export function createOutline(color: string, width: number): Partial<CircleLayer['paint']> {
  return { 'circle-stroke-color': color, 'circle-stroke-width': width };
}

export function createMarker(role: MarkerRole, icon: MarkerIconName, colors: MarkerColors): OverlayLayer[] {
  const radius = MARKER_RADII_PX[role];
  return [
    createDisc(role, colors.disc, radius, createOutline(colors.outline, 1.5)),
    {
      ...createBase(role, 'icon'),
      type: 'symbol',
      layout: {
        'icon-image': icon,
        'icon-size': (ICON_RATIO * radius) / ICON_SIZE_PX,
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': colors.icon },
    },
  ];
}
