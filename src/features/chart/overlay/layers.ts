import { PALETTES, type ThemeName } from '../../../theme/palettes';
import type { FeatureRole, SourceId } from './features';
import { ICON_SIZE_PX, type MarkerIconName } from './icons';
import type { ChartLayer, CircleLayer, LayerBase, LineLayer } from './layerTypes';

const SOURCE_BY_ROLE: Partial<Record<FeatureRole, SourceId>> = { anchorage: 'anchorages', olderTrack: 'olderTrack' };

const STALE_GREY = '#868b90';

export interface LayerState {
  readonly isAlarming: boolean;
  readonly isStale: boolean;
  readonly hasOffer: boolean;
}

interface Marker {
  readonly icon: MarkerIconName;
  readonly radius: number;
  readonly color: string;
  readonly iconColor: string;
  readonly outlineColor: string;
}

function createBase(role: FeatureRole, suffix: string): LayerBase {
  return { id: `${role}-${suffix}`, source: SOURCE_BY_ROLE[role] ?? 'scene', filter: ['==', ['get', 'role'], role] };
}

function createFill(role: FeatureRole, color: string, opacity: number): ChartLayer {
  return { ...createBase(role, 'fill'), type: 'fill', paint: { 'fill-color': color, 'fill-opacity': opacity } };
}

function createStroke(role: FeatureRole, color: string, width: number, paint?: Partial<LineLayer['paint']>): LineLayer {
  return {
    ...createBase(role, 'line'),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, ...paint },
  };
}

function createDisc(
  role: FeatureRole,
  color: string,
  radius: number,
  paint?: Partial<CircleLayer['paint']>,
): ChartLayer {
  return {
    ...createBase(role, 'disc'),
    type: 'circle',
    paint: { 'circle-color': color, 'circle-radius': radius, ...paint },
  };
}

function createMarker(role: FeatureRole, { icon, radius, color, iconColor, outlineColor }: Marker): ChartLayer[] {
  return [
    createDisc(role, color, radius, { 'circle-stroke-color': outlineColor, 'circle-stroke-width': 1.25 }),
    {
      ...createBase(role, 'icon'),
      type: 'symbol',
      layout: {
        'icon-image': icon,
        'icon-size': (1.4 * radius) / ICON_SIZE_PX,
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-color': iconColor },
    },
  ];
}

/** Returns the same layers in the same order for every argument; only their colours differ. */
export function buildChartLayers(themeName: ThemeName, { isAlarming, isStale, hasOffer }: LayerState): ChartLayer[] {
  const palette = PALETTES[themeName];
  const { primary, onPrimary, danger, success, warning, surface, secondaryText, text, track, water } = palette;
  const circleColor = isAlarming ? danger : primary;
  const anchorColor = hasOffer ? success : circleColor;
  const staleColor = themeName === 'night' ? palette.outline : STALE_GREY;
  const boatColor = isStale ? staleColor : text;
  const byAge: Partial<LineLayer['paint']> = { 'line-opacity': ['get', 'opacity'] };

  return [
    createFill('circle', circleColor, 0.09),
    createFill('offeredCircle', success, 0.1),
    createFill('accuracy', boatColor, 0.1),
    createStroke('accuracy', boatColor, 1, { 'line-opacity': 0.18 }),
    createStroke('armedCircle', secondaryText, 1.5, { 'line-opacity': 0.55 }),
    createStroke('olderTrack', track, 1, byAge),
    createStroke('dropTrack', warning, 1.75, { 'line-dasharray': [1.5, 2] }),
    createStroke('recentTrack', track, 1.75, byAge),
    createStroke('circle', circleColor, 2),
    createStroke('alarmRing', danger, 1.6, { 'line-dasharray': [2.2, 3.3] }),
    createStroke('offeredCircle', success, 2.25, { 'line-dasharray': [0.1, 2] }),
    createStroke('rode', secondaryText, 1.75, { 'line-dasharray': [0.1, 2.5] }),
    createStroke('offerConnector', success, 2),
    ...createMarker('anchorage', {
      icon: 'anchor',
      radius: 11,
      color: surface,
      iconColor: primary,
      outlineColor: primary,
    }),
    ...createMarker('start', { icon: 'flag', radius: 9, color: surface, iconColor: text, outlineColor: secondaryText }),
    ...createMarker('alarmPosition', {
      icon: 'exclamation',
      radius: 8,
      color: danger,
      iconColor: onPrimary,
      outlineColor: water,
    }),
    createDisc('halo', anchorColor, 26, { 'circle-opacity': 0.2 }),
    createDisc('centreDot', circleColor, 5.5),
    ...createMarker('anchor', {
      icon: 'anchor',
      radius: 14,
      color: anchorColor,
      iconColor: onPrimary,
      outlineColor: anchorColor,
    }),
    createDisc('boatDot', boatColor, 6.5, { 'circle-stroke-color': surface, 'circle-stroke-width': 2.5 }),
    createFill('hull', boatColor, 1),
    createStroke('hull', surface, 1.5),
    { ...createStroke('creep', water, 6.5), id: 'creep-casing' },
    createStroke('creep', warning, 3),
  ];
}
