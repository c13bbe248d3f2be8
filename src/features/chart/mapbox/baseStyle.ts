import { PALETTES, type ThemeName } from '../../../theme/palettes';
import type { BaseMap } from '../BaseMapContext';
import { IMAGERY_BRIGHTNESS, NIGHT_IMAGERY_COLORS } from '../imagery';

/**
 * The style is inline and has no sources, so it loads without a network and the overlay always has a style to draw on.
 * The base map is added to it layer by layer, which also lets a theme change recolour it without a reload.
 */
export const ROOT_STYLE = {
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [],
};

export const STREETS_SOURCE = { id: 'streets', url: 'mapbox://mapbox.mapbox-streets-v8' };

export const IMAGERY_SOURCE = { id: 'imagery', url: 'mapbox://mapbox.satellite', tileSize: 256 };

export const SEAMARK_SOURCE = {
  id: 'seamarks',
  tileUrlTemplates: ['https://tiles.openseamap.org/seamark/{z}/{x}/{y}.png'],
  tileSize: 256,
  maxZoomLevel: 18,
  attribution: '<a href="https://www.openseamap.org">© OpenSeaMap</a>',
};

/** A layer in the form of the Mapbox style specification. */
export interface BaseLayer {
  readonly id: string;
  readonly type: 'background' | 'fill' | 'line' | 'symbol' | 'raster';
  readonly source?: string;
  readonly 'source-layer'?: string;
  readonly minzoom?: number;
  readonly filter?: ['==', ['geometry-type'], string];
  readonly layout?: Record<string, unknown>;
  readonly paint: Record<string, unknown>;
}

/** The layers that show whether any vector tile has arrived. */
export const PROBE_LAYER_IDS = ['water', 'roads'];

interface RasterPaints {
  readonly day: BaseLayer['paint'];
  /** Stops of luminance, from 0 to 1, and their colours. */
  readonly nightStops: readonly (number | string)[];
}

/**
 * Two layers, because a native layer keeps a paint property that is no longer passed. A source whose layers are all
 * hidden requests no tiles.
 */
function buildRasterLayers(source: string, isShown: boolean, themeName: ThemeName, paints: RasterPaints): BaseLayer[] {
  const createLayer = (id: string, isVisible: boolean, paint: BaseLayer['paint']): BaseLayer => ({
    id,
    type: 'raster',
    source,
    layout: { visibility: isVisible ? 'visible' : 'none' },
    paint,
  });
  return [
    createLayer(source, isShown && themeName !== 'night', paints.day),
    createLayer(`${source}-night`, isShown && themeName === 'night', {
      'raster-color': ['interpolate', ['linear'], ['raster-value'], ...paints.nightStops],
      'raster-color-range': [0, 1],
    }),
  ];
}

/** They lie above the vector chart, which therefore shows wherever imagery is missing. */
function buildImageryLayers(themeName: ThemeName, isShown: boolean): BaseLayer[] {
  return buildRasterLayers(IMAGERY_SOURCE.id, isShown, themeName, {
    day: { 'raster-brightness-max': IMAGERY_BRIGHTNESS[themeName] },
    nightStops: [0, NIGHT_IMAGERY_COLORS.black, 1, NIGHT_IMAGERY_COLORS.white],
  });
}

function buildSeamarkLayers(themeName: ThemeName, { areSeamarksShown, chartLayer }: BaseMap): BaseLayer[] {
  const { outline, secondaryText, border } = PALETTES.night;
  const isDark = themeName === 'dark';
  const isOverDarkWater = isDark || chartLayer === 'satellite';
  return buildRasterLayers(SEAMARK_SOURCE.id, areSeamarksShown, themeName, {
    // The symbols have black outlines and text. Lifting black keeps them visible on dark water, in their true hues.
    day: { 'raster-brightness-min': isOverDarkWater ? 0.4 : 0, 'raster-brightness-max': isDark ? 0.85 : 1 },
    // Inverted, so that black text is legible and its white halo is dim.
    nightStops: [0, secondaryText, 0.5, outline, 1, border],
  });
}

/** Vector tiles contain only the water, so the background is the land. Without tiles it has to look like water. */
export function buildBaseLayers(themeName: ThemeName, baseMap: BaseMap, hasTiles: boolean): BaseLayer[] {
  const { land, water, coastline, secondaryText } = PALETTES[themeName];
  const selectSourceLayer = (sourceLayer: string): Pick<BaseLayer, 'source' | 'source-layer'> => ({
    source: STREETS_SOURCE.id,
    'source-layer': sourceLayer,
  });

  return [
    { id: 'land', type: 'background', paint: { 'background-color': hasTiles ? land : water } },
    { id: 'water', type: 'fill', ...selectSourceLayer('water'), paint: { 'fill-color': water } },
    {
      id: 'coastline',
      type: 'line',
      ...selectSourceLayer('water'),
      paint: { 'line-color': coastline, 'line-width': 1 },
    },
    {
      id: 'pier-areas',
      type: 'fill',
      ...selectSourceLayer('structure'),
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': land },
    },
    {
      id: 'piers',
      type: 'line',
      ...selectSourceLayer('structure'),
      paint: { 'line-color': coastline, 'line-width': 1.5 },
    },
    {
      id: 'roads',
      type: 'line',
      ...selectSourceLayer('road'),
      minzoom: 10,
      paint: { 'line-color': coastline, 'line-opacity': 0.4, 'line-width': 1 },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 14,
      paint: { 'fill-color': coastline, 'fill-opacity': 0.3 },
    },
    ...buildImageryLayers(themeName, baseMap.chartLayer === 'satellite'),
    {
      id: 'place-names',
      type: 'symbol',
      ...selectSourceLayer('place_label'),
      minzoom: 4,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
        'text-size': 12,
        'text-padding': 16,
        'symbol-sort-key': ['get', 'symbolrank'],
      },
      paint: { 'text-color': secondaryText, 'text-halo-color': land, 'text-halo-width': 1 },
    },
    ...buildSeamarkLayers(themeName, baseMap),
  ];
}
