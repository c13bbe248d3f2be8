// The preview draws only what the phone's style can: water, land, the coastline, imagery and sea marks.
import type { LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';

import type { BaseMap } from '../../src/features/chart/BaseMapContext';
import { IMAGERY_BRIGHTNESS } from '../../src/features/chart/imagery';
import { PALETTES, type ThemeName } from '../../src/theme/palettes';
import { createImagerySource } from './demoImagery';

export const DEMO_BAY_SOURCE_ID = 'demoBay';
const MARKS_LAYER_ID = 'marks';
/** A coarse image of the region, and a finer one of the bay above it. */
const IMAGERY_HALF_SIZES_M = [5_000, 420];

export function buildDemoBayLayers(themeName: ThemeName, { areSeamarksShown }: BaseMap): LayerSpecification[] {
  const { water, land, coastline } = PALETTES[themeName];
  const source = DEMO_BAY_SOURCE_ID;
  return [
    { id: 'water', type: 'background', paint: { 'background-color': water } },
    { id: 'land', type: 'fill', source, paint: { 'fill-color': land } },
    { id: 'coastline', type: 'line', source, paint: { 'line-color': coastline, 'line-width': 1 } },
    {
      id: MARKS_LAYER_ID,
      type: 'symbol',
      source,
      minzoom: 14,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: { 'icon-image': ['get', 'kind'], 'icon-allow-overlap': true },
      paint: { 'icon-opacity': areSeamarksShown ? 1 : 0 },
    },
  ];
}

/** Adds imagery below the sea marks, and returns a function that removes it. */
export function addImagery(map: MapLibreMap, themeName: ThemeName): () => void {
  const ids = IMAGERY_HALF_SIZES_M.map((halfSizeM) => {
    const id = `imagery-${halfSizeM}`;
    const paint = { 'raster-brightness-max': IMAGERY_BRIGHTNESS[themeName], 'raster-fade-duration': 0 };
    map.addSource(id, createImagerySource(halfSizeM, themeName === 'night'));
    map.addLayer({ id, type: 'raster', source: id, paint }, MARKS_LAYER_ID);
    return id;
  });
  // A map that has been removed has no layers left.
  return () =>
    ids.filter((id) => map.getStyle() && map.getLayer(id)).forEach((id) => map.removeLayer(id).removeSource(id));
}
