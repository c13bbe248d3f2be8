import type { FeatureRole, SourceId } from './features';
import type { HatchImageName, MarkerIconName } from './icons';

// The subset of the Mapbox style specification that all three views can draw.

export interface LayerBase {
  readonly id: string;
  readonly source: SourceId;
  readonly filter: ['==', ['get', 'role'], FeatureRole];
}

export interface FillLayer extends LayerBase {
  readonly type: 'fill';
  readonly paint: ({ 'fill-color': string } | { 'fill-pattern': HatchImageName }) & { 'fill-opacity': number };
}

export interface LineLayer extends LayerBase {
  readonly type: 'line';
  readonly layout: { 'line-cap': 'round'; 'line-join': 'round' };
  readonly paint: {
    'line-color': string;
    'line-width': number;
    'line-opacity'?: number | ['get', 'opacity'];
    /** In line widths. */
    'line-dasharray'?: number[];
  };
}

export interface CircleLayer extends LayerBase {
  readonly type: 'circle';
  readonly paint: {
    'circle-color': string;
    'circle-radius': number;
    'circle-opacity'?: number;
    'circle-stroke-color'?: string;
    /** The stroke lies outside the radius. */
    'circle-stroke-width'?: number;
  };
}

export interface SymbolLayer extends LayerBase {
  readonly type: 'symbol';
  readonly layout: {
    'icon-image': MarkerIconName;
    'icon-size': number;
    'icon-allow-overlap': true;
    'icon-ignore-placement': true;
  };
  readonly paint: { 'icon-color': string };
}

export type OverlayLayer = FillLayer | LineLayer | CircleLayer | SymbolLayer;

export function getLayerRole(layer: OverlayLayer): FeatureRole {
  return layer.filter[2];
}
