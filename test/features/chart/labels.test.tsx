import { screen } from '@testing-library/react-native';

import { fitCamera } from '../../../src/features/chart/camera/fitCamera';
import { listFitPositions } from '../../../src/features/chart/camera/fitPositions';
import { projectToOffset, unprojectOffset } from '../../../src/features/chart/camera/mercator';
import { placeLabels } from '../../../src/features/chart/labels/placeLabels';
import { listSceneLabels } from '../../../src/features/chart/labels/sceneLabels';
import { createTranslator } from '../../../src/i18n/translator';
import { projectToLatLon } from '../../../src/lib/geo/geodesy';
import { computeZoneDistanceM } from '../../../src/lib/watch/boundary';
import { CENTRE } from '../../support/watchConstants';
import { getPosition, renderChart, VIEWPORT, WATCH_SCENE } from './fixtures';

const queryLabel = (text) => screen.queryByText(text, { includeHiddenElements: true });
const translator = createTranslator({ language: 'en', formatTag: 'en' }, 'metres');

function layOutLabels(scene, createObstacles = () => []) {
  const camera = fitCamera(listFitPositions(scene), VIEWPORT);
  return { camera, labels: placeLabels(listSceneLabels(scene, camera, translator), createObstacles(camera), VIEWPORT) };
}

test.each(['50 m', 'Alarm 60 m', 'N'])('labels the rings with "%s"', (text) => {
  renderChart();
  expect(queryLabel(text)).not.toBeNull();
});

describe('the alarm distance', () => {
  test('stays the same while the accuracy changes by 2 m', () => {
    renderChart()({ scene: { ...WATCH_SCENE, alarmRadiusM: 62 } });
    expect(queryLabel('Alarm 60 m')).not.toBeNull();
  });

  test.each([
    ['a larger change of accuracy', { alarmRadiusM: 63 }, 'Alarm 63 m'],
    ['a change of radius', { circle: { centre: CENTRE, radiusM: 51 }, alarmRadiusM: 61 }, 'Alarm 61 m'],
    ['a change of boat length', { boat: { ...WATCH_SCENE.boat, lengthM: 12 }, alarmRadiusM: 61 }, 'Alarm 61 m'],
  ])('follows %s', (_name, fields, text) => {
    renderChart()({ scene: { ...WATCH_SCENE, ...fields } });
    expect(queryLabel(text)).not.toBeNull();
  });
});

test('labels both rings when they almost coincide', () => {
  const { labels } = layOutLabels({ circle: { centre: CENTRE, radiusM: 300 }, alarmRadiusM: 305 });
  expect(labels.map(({ id }) => id)).toEqual(['north', 'radius', 'alarm']);
});

test('moves a label away from the boat', () => {
  const { labels } = layOutLabels(WATCH_SCENE, (camera) => [
    { ...projectToOffset(camera, getPosition(0, -50)), width: 20, height: 20 },
  ]);
  expect(Math.abs(labels.find(({ id }) => id === 'radius').box.x)).toBeGreaterThan(40);
});

test('names the boat, and no alarm ring, while the user is ashore', () => {
  const away = { walkerPosition: getPosition(-300, -400), isStale: false, boatLabel: 'Boat at 19:10' };
  expect(layOutLabels({ ...WATCH_SCENE, away }).labels.map(({ text }) => text)).toEqual(['Boat at 19:10']);
});

test.each([CENTRE, { lat: 80, lon: 180 }])('puts the name of a concave zone inside it at %j', (centre) => {
  // prettier-ignore
  const outline = [[-40, 40], [40, 40], [40, -40], [20, -40], [20, 20], [-20, 20], [-20, -40], [-40, -40]];
  const zone = { id: 'a', name: 'Rocks', corners: outline.map(([x, y]) => projectToLatLon(centre, { x, y })) };
  const { camera, labels } = layOutLabels({ circle: { centre, radiusM: 50 }, zones: [zone] });
  const { box } = labels.find(({ text }) => text === 'Rocks');
  expect(computeZoneDistanceM(zone, unprojectOffset(camera, box))).toBeLessThan(0);
});
