import type { FilterSpecification, LayerSpecification } from 'maplibre-gl';

import { PALETTES, type ThemeName } from '../../src/theme/palettes';

const SHALLOW_WATER_COLORS: Readonly<Record<ThemeName, string>> = {
  light: '#a9d1e8',
  dark: '#15374f',
  night: '#1c0303',
  contrast: '#c4e2ff',
};

export const DEMO_BAY_SOURCE_ID = 'demoBay';

function selectKind(kind: string): { source: string; filter: FilterSpecification } {
  return { source: DEMO_BAY_SOURCE_ID, filter: ['==', ['get', 'kind'], kind] };
}

export function buildDemoBayLayers(themeName: ThemeName): LayerSpecification[] {
  const { water, land, coastline } = PALETTES[themeName];
  const shallowWater = SHALLOW_WATER_COLORS[themeName];
  return [
    { id: 'water', type: 'background', paint: { 'background-color': water } },
    { id: 'shoal', type: 'fill', ...selectKind('shoal'), paint: { 'fill-color': shallowWater, 'fill-opacity': 0.45 } },
    { id: 'shallows', type: 'fill', ...selectKind('shallows'), paint: { 'fill-color': shallowWater } },
    { id: 'land', type: 'fill', ...selectKind('land'), paint: { 'fill-color': land } },
    { id: 'coastline', type: 'line', ...selectKind('land'), paint: { 'line-color': coastline, 'line-width': 1 } },
    {
      id: 'marks',
      type: 'symbol',
      source: DEMO_BAY_SOURCE_ID,
      minzoom: 14,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: { 'icon-image': ['get', 'kind'], 'icon-allow-overlap': true },
    },
  ];
}
