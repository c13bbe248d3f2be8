/** @jest-environment node */
import { validate } from '@mapbox/mapbox-gl-style-spec';

import { createCollection, SOURCE_IDS } from '../../../src/features/chart/overlay/features';
import { buildChartLayers } from '../../../src/features/chart/overlay/layers';
import {
  buildBaseLayers,
  ROOT_STYLE,
  SEAMARK_SOURCE,
  STREETS_SOURCE,
} from '../../../src/features/chart/mapbox/baseStyle';
import { THEME_NAMES } from '../../../src/theme/palettes';

const SOURCES = {
  [STREETS_SOURCE.id]: { type: 'vector', url: STREETS_SOURCE.url },
  [SEAMARK_SOURCE.id]: { type: 'raster', tiles: SEAMARK_SOURCE.tileUrlTemplates },
  ...Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: createCollection([]) }])),
};

const buildLayers = (themeName, isSet) => [
  ...buildBaseLayers(themeName, !isSet),
  ...buildChartLayers(themeName, {
    isAlarming: isSet,
    isBoatStale: isSet,
    isWalkerStale: isSet,
    isAway: isSet,
    isOverImagery: isSet,
    hasOffer: isSet,
  }),
];

test.each(THEME_NAMES)('conforms to the style specification in the %s theme', (themeName) => {
  const style = { ...ROOT_STYLE, sources: SOURCES, layers: buildLayers(themeName, false) };
  expect(validate(JSON.stringify(style)).map((error) => error.message)).toEqual([]);
});

test('has the same layers and properties in every theme and state, so none is reordered or left over', () => {
  const describeLayers = (layers) => layers.map(({ id, paint }) => [id, Object.keys(paint)]);
  for (const themeName of THEME_NAMES) {
    expect(describeLayers(buildLayers(themeName, true))).toEqual(describeLayers(buildLayers('light', false)));
  }
});

test.each([false, true])('uses only reds at night (alarm, stale and offer: %s)', (isSet) => {
  const colors = JSON.stringify(buildLayers('night', isSet)).match(/#[0-9a-f]{6}/g);
  const isRed = (color) => color.slice(3, 5) === color.slice(5, 7) && color.slice(1, 3) > color.slice(3, 5);
  expect(colors.filter((color) => !isRed(color))).toEqual([]);
});

test('shows only the recoloured sea marks at night', () => {
  const visibleLayers = buildBaseLayers('night', true).filter((layer) => layer.layout?.visibility === 'visible');
  expect(visibleLayers.map((layer) => 'raster-color' in layer.paint)).toEqual([true]);
});
