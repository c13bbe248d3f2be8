import { PALETTES, type Palette, type ThemeName } from '../../../theme/palettes';
import { BOAT_DOT_OUTLINE_PX, BOAT_DOT_RADIUS_PX } from './boatFeatures';
import {
  createCasing,
  createDisc,
  createFill,
  createHatch,
  createMarker,
  createOutline,
  createStroke,
} from './layerFactories';
import type { OverlayLayer, LineLayer } from './layerTypes';
import { MARKER_RADII_PX } from './markerFeatures';

const STALE_GREY = '#868b90';
const HALO_RADIUS_PX = 24;
const OPACITY_BY_AGE: Partial<LineLayer['paint']> = { 'line-opacity': ['get', 'opacity'] };

export interface LayerState {
  readonly isAlarming: boolean;
  readonly isBoatStale: boolean;
  readonly isWalkerStale: boolean;
  readonly isAway: boolean;
  readonly hasOffer: boolean;
  readonly isOverImagery: boolean;
}

interface OverlayColors extends Palette {
  readonly circle: string;
  readonly anchor: string;
  readonly boat: string;
  readonly walker: string;
}

function selectColors(themeName: ThemeName, state: LayerState): OverlayColors {
  const palette = PALETTES[themeName];
  const stale = themeName === 'night' ? palette.outline : STALE_GREY;
  const restingCircle = state.isAway ? palette.secondaryText : palette.primary;
  const circle = state.isAlarming ? palette.danger : restingCircle;
  return {
    ...palette,
    circle,
    anchor: state.hasOffer ? palette.success : circle,
    boat: state.isBoatStale || state.isAway ? stale : palette.text,
    walker: state.isWalkerStale ? stale : palette.primary,
  };
}

function buildAreaLayers(themeName: ThemeName, colors: OverlayColors, isOverImagery: boolean): OverlayLayer[] {
  return [
    createFill('circle', colors.circle, isOverImagery ? 0.04 : 0.09),
    createFill('offeredCircle', colors.success, 0.1),
    createFill('zone', colors.water, isOverImagery ? 0.35 : 0),
    createFill('selectedZone', colors.danger, 0.1),
    createHatch('zone', `hatch-${themeName}`, isOverImagery ? 0.8 : 0.5),
    createFill('accuracy', colors.boat, 0.08),
  ];
}

function buildLineLayers(colors: OverlayColors, isOverImagery: boolean): OverlayLayer[] {
  const { water, secondaryText, danger, success, warning } = colors;
  // Shallow water in imagery has the hue of the track colour.
  const track = isOverImagery ? colors.text : colors.track;
  const casingOpacity = isOverImagery ? 0.7 : 0;
  return [
    createCasing('olderTrack', water, 3, casingOpacity / 2),
    createCasing('recentTrack', water, 4.25, casingOpacity),
    createCasing('circle', water, 5, casingOpacity),
    createCasing('alarmRing', water, 4.5, casingOpacity),
    createCasing('offeredCircle', water, 5, casingOpacity),
    createCasing('zone', water, 5, casingOpacity),
    createCasing('returnLine', water, 5, casingOpacity),
    createStroke('accuracy', colors.boat, 1, { 'line-opacity': 0.16 }),
    createStroke('earlierCircle', secondaryText, 1.5, { 'line-dasharray': [0.1, 4], 'line-opacity': 0.7 }),
    createStroke('armedCircle', secondaryText, 1.5, { 'line-opacity': 0.55 }),
    createStroke('armedZone', secondaryText, 1.5, { 'line-opacity': 0.55 }),
    createStroke('olderTrack', track, 1, OPACITY_BY_AGE),
    createStroke('dropTrack', warning, 1.75, { 'line-dasharray': [1.5, 2] }),
    createStroke('recentTrack', track, 1.75, OPACITY_BY_AGE),
    createStroke('circle', colors.circle, 2),
    createStroke('alarmRing', danger, 1.6, { 'line-dasharray': [2.6, 3.2] }),
    createStroke('zone', danger, 1.75),
    createStroke('selectedZone', danger, 2.75),
    createStroke('offeredCircle', success, 2.25, { 'line-dasharray': [0.1, 2] }),
    createStroke('rode', secondaryText, 1.75, { 'line-dasharray': [0.1, 2.5] }),
    createStroke('returnLine', colors.walker, 2, { 'line-dasharray': [1.2, 2.6] }),
    createStroke('offerConnector', success, 2),
    createStroke('leader', secondaryText, 1.25),
  ];
}

function buildMarkerLayers(colors: OverlayColors): OverlayLayer[] {
  const { primary, onPrimary, danger, success, surface, secondaryText, text, water, anchor, circle } = colors;
  return [
    createDisc('halo', anchor, HALO_RADIUS_PX, { 'circle-opacity': 0.2 }),
    createDisc('leaderEnd', secondaryText, 2),
    ...createMarker('anchorage', 'anchor', { disc: surface, icon: primary, outline: primary }),
    ...createMarker('heldAnchor', 'anchor', { disc: surface, icon: success, outline: success }),
    ...createMarker('draggedAnchor', 'cross', { disc: surface, icon: danger, outline: danger }),
    ...createMarker('failedAnchor', 'cross', { disc: surface, icon: danger, outline: danger }),
    ...createMarker('start', 'flag', { disc: surface, icon: text, outline: secondaryText }),
    ...createMarker('alarmPosition', 'exclamation', { disc: danger, icon: onPrimary, outline: water }),
    createDisc('centre', surface, MARKER_RADII_PX.centre - 1, { 'circle-opacity': 0.4, ...createOutline(circle, 2) }),
    createDisc('centrePoint', circle, 2.5),
    createDisc('centreDot', circle, 5.5),
    ...createMarker('anchor', 'anchor', { disc: anchor, icon: onPrimary, outline: water }),
    ...createMarker('walker', 'walker', { disc: colors.walker, icon: onPrimary, outline: water }),
  ];
}

function buildBoatLayers({ boat, surface, water, warning, danger }: OverlayColors): OverlayLayer[] {
  return [
    createDisc('boatDot', boat, BOAT_DOT_RADIUS_PX, createOutline(surface, BOAT_DOT_OUTLINE_PX)),
    createFill('hull', boat, 1),
    createStroke('hull', surface, 1.5),
    createCasing('creep', water, 6.5, 1),
    createStroke('creep', warning, 3),
    createCasing('drift', water, 6, 1),
    createStroke('drift', danger, 2.75),
  ];
}

function buildHandleLayers({ surface, danger, onPrimary }: OverlayColors): OverlayLayer[] {
  return [
    ...createMarker('move', 'move', { disc: danger, icon: onPrimary, outline: surface }),
    createDisc('corner', surface, MARKER_RADII_PX.corner, createOutline(danger, 2.75)),
    createDisc('selected', danger, MARKER_RADII_PX.selected, createOutline(surface, 3.5)),
  ];
}

/** Returns the same layers in the same order for every argument; only their paint values differ. */
export function buildChartLayers(themeName: ThemeName, state: LayerState): OverlayLayer[] {
  const colors = selectColors(themeName, state);
  return [
    ...buildAreaLayers(themeName, colors, state.isOverImagery),
    ...buildLineLayers(colors, state.isOverImagery),
    ...buildMarkerLayers(colors),
    ...buildBoatLayers(colors),
    ...buildHandleLayers(colors),
  ];
}
