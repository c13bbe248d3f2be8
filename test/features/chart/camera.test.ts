import { areAllVisible, BOTTOM_INSET_PX, fitCamera } from '../../../src/features/chart/camera/fitCamera';
import { listFitPositions } from '../../../src/features/chart/camera/fitPositions';
import {
  computeMetresPerPixel,
  projectToOffset,
  scaleCamera,
  unprojectOffset,
} from '../../../src/features/chart/camera/mercator';
import { updateCameraFit } from '../../../src/features/chart/camera/refitPolicy';
import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { CENTRE } from '../../support/watchConstants';
import { createBoat, getPosition, VIEWPORT, WATCH_SCENE } from './fixtures';

const fitScene = (scene, viewport = VIEWPORT) => fitCamera(listFitPositions(scene), viewport);

describe('fitCamera', () => {
  test.each([CENTRE, { lat: 80, lon: 179.9999 }, { lat: -80, lon: -180 }, { lat: 0, lon: 0 }])(
    'spans the width, less padding, with the alarm ring at %j',
    (centre) => {
      const camera = fitScene({ circle: { centre, radiusM: 50 }, alarmRadiusM: 60 });
      expect(120 / computeMetresPerPixel(camera)).toBeCloseTo(335, -0.5);
    },
  );

  test('centres the ring between the top and bottom insets', () => {
    expect(projectToOffset(fitScene(WATCH_SCENE), CENTRE).y).toBeCloseTo((VIEWPORT.topInset - BOTTOM_INSET_PX) / 2, 1);
  });

  test.each([
    ['boat', { boat: createBoat(200, 0) }],
    ['offered circle', { offeredCircle: { centre: getPosition(150, 0), radiusM: 50 } }],
    ['creep arrow', { creep: { from: CENTRE, to: getPosition(200, 0) } }],
    ['walker', { away: { walkerPosition: getPosition(200, 0) } }],
    ['fit position', { fitPositions: [getPosition(200, 0)] }],
    ['outermost position', { outermostPosition: getPosition(200, 0) }],
  ])('includes a %s outside the ring', (_name, fields) => {
    expect(areAllVisible([getPosition(200, 0)], fitScene({ ...WATCH_SCENE, ...fields }), VIEWPORT)).toBe(true);
  });

  test('shows about 400 m around a boat without a circle', () => {
    expect(computeMetresPerPixel(fitScene({ boat: createBoat(0, 0) })) * VIEWPORT.width).toBeCloseTo(400, -2);
  });

  test('frames anchorages on both sides of the antimeridian with the smaller longitude span', () => {
    const anchorages = [179, -179].map((lon) => ({ id: String(lon), position: { lat: -17, lon } }));
    expect(Math.abs(fitScene({ anchorages }).centre.lon)).toBeCloseTo(180, 1);
  });

  test('frames a season that spans more than half of the longitudes', () => {
    const anchorages = [10, -60, -140, 175].map((lon) => ({ id: String(lon), position: { lat: 0, lon } }));
    expect(fitScene({ anchorages }).centre.lon).toBeCloseTo(-87.5, 0);
  });

  test('keeps a boat outside the ring clear of the buttons', () => {
    const viewport = { ...VIEWPORT, cornerInset: { width: 68, height: 260 } };
    const boat = createBoat(100, 100);
    const { x } = projectToOffset(fitScene({ ...WATCH_SCENE, boat }, viewport), boat.position);
    expect(x).toBeLessThan(VIEWPORT.width / 2 - 68);
  });

  test('keeps the ring visible when the top inset exceeds the height', () => {
    const viewport = { width: 320, height: 80, topInset: 100 };
    expect(areAllVisible(listFitPositions(WATCH_SCENE), fitScene(WATCH_SCENE, viewport), viewport)).toBe(true);
  });
});

describe('updateCameraFit', () => {
  const input = { scene: WATCH_SCENE, viewport: VIEWPORT };
  const fit = updateCameraFit(null, input);
  const overriddenFit = { ...fit, isOverridden: true };
  const changeScene = (fields) => ({ ...input, scene: { ...WATCH_SCENE, ...fields } });

  test.each([56, 67])('ignores an accuracy that changes the alarm radius to %i m', (alarmRadiusM) => {
    expect(updateCameraFit(fit, changeScene({ alarmRadiusM }))).toBe(fit);
  });

  test.each([
    ['the radius shrinks', changeScene({ circle: { centre: CENTRE, radiusM: 35 }, alarmRadiusM: 45 })],
    ['the ring exceeds the viewport', changeScene({ alarmRadiusM: 80 })],
    ['the boat leaves the view', changeScene({ boat: createBoat(75, 0) })],
    ['the chart is resized', { ...input, viewport: { ...VIEWPORT, height: 400 } }],
  ])('refits when %s', (_name, nextInput) => {
    expect(updateCameraFit(fit, nextInput)).not.toBe(fit);
  });

  test('fills the view with the ring again after a spike of the accuracy', () => {
    const spikeFit = updateCameraFit(fit, changeScene({ alarmRadiusM: 80 }));
    expect(updateCameraFit(spikeFit, input).camera).toEqual(fit.camera);
  });

  test('stays still when an edit moves a fit position inwards', () => {
    const editFit = updateCameraFit(null, changeScene({ fitPositions: [getPosition(150, 0)] }));
    expect(updateCameraFit(editFit, changeScene({ fitPositions: [getPosition(70, 0)] }))).toBe(editFit);
  });

  test('keeps the camera that the user chose when the boat moves', () => {
    expect(updateCameraFit(overriddenFit, changeScene({ boat: createBoat(75, 0) }))).toBe(overriddenFit);
  });

  test('clears isOverridden on an alarm', () => {
    expect(updateCameraFit(overriddenFit, changeScene({ isAlarming: true })).isOverridden).toBe(false);
  });

  test('does not refit repeatedly when the anchorages do not fit at any zoom', () => {
    const anchorages = [0, 170, -170].map((lon) => ({ id: String(lon), position: { lat: 0, lon } }));
    const worldInput = { ...input, scene: { anchorages } };
    const worldFit = updateCameraFit(null, worldInput);
    expect(updateCameraFit(worldFit, worldInput)).toBe(worldFit);
  });
});

describe('scaleCamera', () => {
  test('keeps the position at the pinch focus fixed', () => {
    const camera = { centre: CENTRE, zoom: 18 };
    const focus = { x: 80, y: -120 };
    const distanceM = computeDistanceM(
      unprojectOffset(camera, focus),
      unprojectOffset(scaleCamera(camera, 3, focus), focus),
    );
    expect(distanceM).toBeLessThan(0.001);
  });
});
