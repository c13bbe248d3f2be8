import { selectDrawnAnchorages } from '../../../src/features/chart/overlay/anchorages';
import { toLatLon } from '../../../src/features/chart/overlay/features';
import { buildChartLayers } from '../../../src/features/chart/overlay/layers';
import { buildScene } from '../../../src/features/chart/overlay/sceneFeatures';
import { buildOlderTrackFeatures, buildRecentTrackFeatures } from '../../../src/features/chart/overlay/trackFeatures';
import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { createDisplayTrack } from '../../../src/lib/track/displayTrack';
import { THEME_NAMES } from '../../../src/theme/palettes';
import { createBoat, getPosition, WATCH_SCENE } from './fixtures';

const findGeometry = (scene, role, zoom = 20) =>
  buildScene(scene, [], zoom).features.find((feature) => feature.properties.role === role)?.geometry;
const createTrack = (timesS) =>
  createDisplayTrack(timesS.map((timeS) => ({ ...getPosition(timeS % 40, 0), timeMs: timeS * 1000 })));

describe('the boat', () => {
  const getBow = (zoom) => toLatLon(findGeometry(WATCH_SCENE, 'hull', zoom).coordinates[0][0]);

  test('is a hull to scale that points at the anchor', () => {
    expect(computeDistanceM(getBow(20), getPosition(25, 0))).toBeLessThan(0.01);
  });

  test('is larger than scale when zoomed out', () => {
    expect(computeDistanceM(getBow(16.5), WATCH_SCENE.boat.position)).toBeGreaterThan(7);
  });

  test('is a dot without an anchor', () => {
    expect(findGeometry({ boat: WATCH_SCENE.boat }, 'boatDot')).toBeDefined();
  });

  test('is a dot within a boat length of the anchor', () => {
    expect(findGeometry({ ...WATCH_SCENE, boat: createBoat(9, 0) }, 'boatDot')).toBeDefined();
  });

  test.each(THEME_NAMES)('changes colour when stale in the %s theme', (themeName) => {
    const getPaint = (isStale) =>
      buildChartLayers(themeName, { isBoatStale: isStale }).find(({ id }) => id === 'hull-fill').paint;
    expect(getPaint(true)).not.toEqual(getPaint(false));
  });
});

describe('circles', () => {
  test('give the anchor marker to the offered circle', () => {
    const offeredCircle = { centre: getPosition(12, 0), radiusM: 50 };
    expect(toLatLon(findGeometry({ ...WATCH_SCENE, offeredCircle }, 'anchor').coordinates)).toEqual(
      offeredCircle.centre,
    );
  });

  test('have continuous longitudes across the antimeridian', () => {
    const [ring] = findGeometry({ circle: { centre: { lat: 80, lon: 180 }, radiusM: 50 } }, 'circle').coordinates;
    const longitudes = ring.map(([lon]) => lon);
    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(0.01);
  });
});

describe('the track', () => {
  test('gets brighter towards the present', () => {
    const track = createTrack(Array.from({ length: 2_000 }, (_, index) => index * 5));
    const features = [...buildOlderTrackFeatures(track.older), ...buildRecentTrackFeatures(track)];
    const opacities = features.map((feature) => feature.properties.opacity);
    expect(opacities).toEqual([...new Set(opacities)].sort((a, b) => a - b));
  });

  test('has no line across a gap', () => {
    const features = buildRecentTrackFeatures(createTrack([0, 5, 10, 200, 205]));
    expect(features.map((feature) => feature.geometry.coordinates.length)).toEqual([3, 2]);
  });
});

describe('anchorages', () => {
  const anchorages = [0, 100].map((x) => ({ id: String(x), position: getPosition(x, 0) }));

  test('share one marker where they would overlap', () => {
    expect(selectDrawnAnchorages(anchorages, 10)).toEqual([anchorages[0]]);
  });

  test('separate when zoomed in', () => {
    expect(selectDrawnAnchorages(anchorages, 16)).toEqual(anchorages);
  });
});
