import { computeMetresPerPixel } from '../../../src/features/chart/camera/mercator';
import { selectDrawnAnchorages } from '../../../src/features/chart/overlay/anchorages';
import { toLatLon } from '../../../src/features/chart/overlay/features';
import { buildChartLayers } from '../../../src/features/chart/overlay/layers';
import { MARKER_RADII_PX } from '../../../src/features/chart/overlay/markerFeatures';
import { buildScene, buildZoneFeatures } from '../../../src/features/chart/overlay/sceneFeatures';
import { buildOlderTrackFeatures, buildRecentTrackFeatures } from '../../../src/features/chart/overlay/trackFeatures';
import { computeBearingDeg, computeDistanceM, projectToLatLon } from '../../../src/lib/geo/geodesy';
import { createDisplayTrack } from '../../../src/lib/track/displayTrack';
import { THEME_NAMES } from '../../../src/theme/palettes';
import { CENTRE } from '../../support/watchConstants';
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

describe('a centre that is not the anchor', () => {
  const scene = { ...WATCH_SCENE, isCentreAnchor: false };

  test('has no anchor marker', () => {
    expect(findGeometry(scene, 'anchor')).toBeUndefined();
  });

  test('gives the boat no heading', () => {
    expect(findGeometry(scene, 'boatDot')).toBeDefined();
  });
});

describe('markers at one position', () => {
  const scene = {
    ...WATCH_SCENE,
    boat: createBoat(0, 0),
    startPosition: CENTRE,
    alarmPositions: [CENTRE, CENTRE],
    failedPositions: [CENTRE],
  };
  const radiiPx = { ...MARKER_RADII_PX, boatDot: 9 };

  test.each([15, 18, 21])('are all drawn clear of each other at zoom %i', (zoom) => {
    const markers = buildScene(scene, [], zoom).features.filter(({ properties }) => properties.role in radiiPx);
    const computeGapPx = (first, second) =>
      computeDistanceM(toLatLon(first.geometry.coordinates), toLatLon(second.geometry.coordinates)) /
        computeMetresPerPixel({ centre: CENTRE, zoom }) -
      radiiPx[first.properties.role] -
      radiiPx[second.properties.role];
    const gapsPx = markers.flatMap((first, index) =>
      markers.slice(index + 1).map((second) => computeGapPx(first, second)),
    );
    expect(markers).toHaveLength(6);
    expect(Math.min(...gapsPx)).toBeGreaterThan(0);
  });

  test('leave the boat at its true position', () => {
    expect(toLatLon(findGeometry(scene, 'boatDot').coordinates)).toEqual(scene.boat.position);
  });

  test('point to their true position', () => {
    expect(toLatLon(findGeometry(scene, 'leader').coordinates[0])).toEqual(CENTRE);
  });
});

test('the drift arrow leads away from the boat on its bearing', () => {
  const [, tip] = findGeometry({ ...WATCH_SCENE, driftBearingDeg: 180 }, 'drift').coordinates;
  expect(computeBearingDeg(WATCH_SCENE.boat.position, toLatLon(tip))).toBeCloseTo(180, 1);
});

test('a zone has continuous longitudes across the antimeridian', () => {
  const corners = [-50, 50, 0].map((x) => projectToLatLon({ lat: 80, lon: 180 }, { x, y: Math.abs(x) }));
  const [{ geometry }] = buildZoneFeatures({ zones: [{ id: 'a', name: '', corners }] });
  const longitudes = geometry.coordinates[0].map(([lon]) => lon);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(0.01);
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
