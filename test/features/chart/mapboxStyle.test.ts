/** @jest-environment node */
import { validate } from '@mapbox/mapbox-gl-style-spec';

import { createCollection, SOURCE_IDS } from '../../../src/features/chart/overlay/features';
import { buildChartLayers } from '../../../src/features/chart/overlay/layers';
import {
  buildBaseLayers,
  IMAGERY_SOURCE,
  ROOT_STYLE,
  SEAMARK_SOURCE,
  STREETS_SOURCE,
} from '../../../src/features/chart/mapbox/baseStyle';
import { THEME_NAMES } from '../../../src/theme/palettes';

const SOURCES = {
  [STREETS_SOURCE.id]: { type: 'vector', url: STREETS_SOURCE.url },
  [IMAGERY_SOURCE.id]: { type: 'raster', url: IMAGERY_SOURCE.url },
  [SEAMARK_SOURCE.id]: { type: 'raster', tiles: SEAMARK_SOURCE.tileUrlTemplates },
  ...Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: 'geojson', data: createCollection([]) }])),
};

const CHART = { chartLayer: 'chart', areSeamarksShown: true };
const SATELLITE = { chartLayer: 'satellite', areSeamarksShown: true };

const listVisibleRasters = (themeName, baseMap) =>
  buildBaseLayers(themeName, baseMap, true).filter((layer) => layer.layout?.visibility === 'visible');

const buildLayers = (themeName, isSet) => [
  ...buildBaseLayers(themeName, isSet ? SATELLITE : CHART, !isSet),
  ...buildChartLayers(themeName, {
    isAlarming: isSet,
    isBoatStale: isSet,
    isWalkerStale: isSet,
    isAway: isSet,
    isOverImagery: isSet,
    hasOffer: isSet,
  }),
];

test.each(
  THEME_NAMES.flatMap((themeName) => [
    [themeName, false],
    [themeName, true],
  ]),
)('conforms to the style specification in the %s theme (imagery and every state: %s)', (themeName, isSet) => {
  const style = { ...ROOT_STYLE, sources: SOURCES, layers: buildLayers(themeName, isSet) };
  expect(validate(JSON.stringify(style)).map((error) => error.message)).toEqual([]);
});

test('has the same layers and properties in every theme and state, so none is reordered or left over', () => {
  const describeLayers = (layers) => layers.map(({ id, paint }) => [id, Object.keys(paint)]);
  for (const themeName of THEME_NAMES) {
    expect(describeLayers(buildLayers(themeName, true))).toEqual(describeLayers(buildLayers('light', false)));
  }
});

test.each([false, true])('uses only reds at night (imagery and every state: %s)', (isSet) => {
  const colors = JSON.stringify(buildLayers('night', isSet)).match(/#[0-9a-f]{6}/g);
  const isRed = (color) => color.slice(3, 5) === color.slice(5, 7) && color.slice(1, 3) > color.slice(3, 5);
  expect(colors.filter((color) => !isRed(color))).toEqual([]);
});

test('shows only recoloured imagery and sea marks at night', () => {
  const recoloured = { paint: { 'raster-color': expect.anything() } };
  expect(listVisibleRasters('night', SATELLITE)).toMatchObject([recoloured, recoloured]);
});

test('dims imagery in the dark theme', () => {
  expect(listVisibleRasters('dark', SATELLITE)[0].paint['raster-brightness-max']).toBeLessThan(0.6);
});

test.each(THEME_NAMES)('shows no raster in the %s theme with imagery and sea marks off', (themeName) => {
  expect(listVisibleRasters(themeName, { ...CHART, areSeamarksShown: false })).toEqual([]);
});
