import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BOTTOM_INSET_PX } from '../../../src/features/chart/camera/fitCamera';
import { computeMetresPerPixel } from '../../../src/features/chart/camera/mercator';
import { TrackThumbnail } from '../../../src/features/chart/TrackThumbnail';
import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { appendToDisplayTrack, createDisplayTrack } from '../../../src/lib/track/displayTrack';
import { silenceConsole } from '../../support/silenceConsole';
import { CENTRE } from '../../support/watchConstants';
import { createBoat, getPosition, pressRefitButton, renderChart, VIEWPORT, WATCH_SCENE } from './fixtures';

function createRecordingView() {
  const view = jest.fn(() => null);
  return { view, getProps: () => view.mock.lastCall[0] };
}

const fireGesture = (testId, events) => act(async () => fireGestureHandler(getByGestureTestId(testId), events));

describe('Chart', () => {
  test('is a labelled image', () => {
    renderChart();
    expect(screen.getByRole('img', { name: 'Chart' })).toBeOnTheScreen();
  });

  test('draws the plot when there is no map', () => {
    renderChart();
    expect(screen.getByTestId('chart-circle-line')).toBeOnTheScreen();
  });

  test('labels the scale bar in the display unit', () => {
    renderChart({ units: 'feet' });
    expect(screen.getByText('100 ft')).toBeOnTheScreen();
  });

  test('credits the sources of a map', () => {
    renderChart({ view: createRecordingView().view });
    expect(screen.getByText(/OpenSeaMap/)).toBeOnTheScreen();
  });

  test('logs the error and draws the plot when the map throws', () => {
    const logError = silenceConsole('error');
    const error = new Error('No graphics context');
    renderChart({
      view: () => {
        throw error;
      },
    });
    expect(screen.getByTestId('chart-circle-line')).toBeOnTheScreen();
    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  });

  test('changes only the scene source when a fix arrives', () => {
    const { view, getProps } = createRecordingView();
    const track = createDisplayTrack(Array.from({ length: 500 }, (_, index) => ({ ...CENTRE, timeMs: index * 5_000 })));
    const update = renderChart({ view, scene: { ...WATCH_SCENE, track } });
    const before = getProps();
    update({ scene: { ...WATCH_SCENE, track: appendToDisplayTrack(track, { ...CENTRE, timeMs: 2_500_000 }) } });
    const { sources } = getProps();
    expect(Object.keys(sources).filter((id) => sources[id] !== before.sources[id])).toEqual(['scene']);
  });

  test('does not refit after the user has panned', async () => {
    const { view, getProps } = createRecordingView();
    const update = renderChart({ view });
    const { targetCamera, onCameraChange } = getProps();
    await act(async () => onCameraChange({ centre: getPosition(500, 0), zoom: 17 }, true));
    update({ scene: { ...WATCH_SCENE, boat: createBoat(200, 0) } });
    expect(getProps().targetCamera).toBe(targetCamera);
  });

  test('offers to refit after a pan', async () => {
    const { view, getProps } = createRecordingView();
    renderChart({ view });
    const { targetCamera, onCameraChange } = getProps();
    await act(async () => onCameraChange({ centre: getPosition(500, 0), zoom: 17 }, true));
    pressRefitButton();
    expect(getProps().targetCamera).not.toBe(targetCamera);
    expect(getProps().targetCamera).toEqual(targetCamera);
  });

  test.each([
    ['on', 105, [['bay']]],
    ['away from', 0, []],
  ])('handles a press %s an anchorage', (_name, x, expectedCalls) => {
    const { view, getProps } = createRecordingView();
    const onPressAnchorage = jest.fn();
    const anchorages = [{ id: 'bay', position: getPosition(100, 0) }];
    renderChart({ view, onPressAnchorage, scene: { boat: createBoat(0, 0), anchorages } });
    getProps().onPress(getPosition(x, 0));
    expect(onPressAnchorage.mock.calls).toEqual(expectedCalls);
  });
});

describe('moving the centre', () => {
  test('has no handle without onMoveCentre', () => {
    renderChart();
    expect(screen.queryByTestId('chart-anchor-handle')).toBeNull();
  });

  test('follows a drag of the handle', async () => {
    const { view, getProps } = createRecordingView();
    const onMoveCentre = jest.fn();
    renderChart({ view, onMoveCentre });
    await fireGesture('chart-anchor-pan', [{}, {}, { translationX: 40, translationY: -20 }]);
    const metresPerPixel = computeMetresPerPixel(getProps().targetCamera);
    const expected = getPosition(40 * metresPerPixel, 20 * metresPerPixel);
    expect(computeDistanceM(onMoveCentre.mock.lastCall[0], expected)).toBeLessThan(0.01);
  });

  test('keeps the camera fixed during a drag', async () => {
    const { view, getProps } = createRecordingView();
    const update = renderChart({ view, onMoveCentre: jest.fn() });
    const { targetCamera } = getProps();
    act(() => getByGestureTestId('chart-anchor-pan').handlers.onBegin());
    update({ scene: { ...WATCH_SCENE, circle: { centre: getPosition(60, 0), radiusM: 50 } } });
    expect(getProps().targetCamera).toBe(targetCamera);
  });

  test('follows a tap on the plot', async () => {
    const onMoveCentre = jest.fn();
    renderChart({ onMoveCentre });
    const point = { x: VIEWPORT.width / 2, y: (VIEWPORT.height - BOTTOM_INSET_PX) / 2 };
    await fireGesture('chart-plot-tap', [point, point]);
    expect(computeDistanceM(onMoveCentre.mock.lastCall[0], CENTRE)).toBeLessThan(0.01);
  });

  test('ignores a pan of the plot', async () => {
    const onMoveCentre = jest.fn();
    renderChart({ onMoveCentre });
    await fireGesture('chart-plot-pan', [{}, {}, { translationX: 40 }]);
    expect(onMoveCentre).not.toHaveBeenCalled();
  });
});

describe('a handle', () => {
  function renderHandle() {
    const handle = {
      id: 'a',
      kind: 'corner',
      label: 'Corner 1',
      position: CENTRE,
      onMove: jest.fn(),
      onPress: jest.fn(),
    };
    renderChart({ handles: [handle] });
    return handle;
  }

  test('reports a tap without moving', async () => {
    const handle = renderHandle();
    await fireGesture('chart-a-tap', [{}, {}]);
    expect(handle.onPress).toHaveBeenCalled();
    expect(handle.onMove).not.toHaveBeenCalled();
  });

  test('moves north by a screen reader action', () => {
    const handle = renderHandle();
    const event = { nativeEvent: { actionName: 'moveNorth' } };
    fireEvent(screen.getByRole('button', { name: 'Corner 1' }), 'accessibilityAction', event);
    expect(handle.onMove.mock.lastCall[0].lat).toBeGreaterThan(CENTRE.lat);
  });
});

describe('TrackThumbnail', () => {
  test('scales a track that leaves the circle to fit', () => {
    render(<TrackThumbnail circle={WATCH_SCENE.circle} points={[CENTRE, getPosition(0, 300)]} size={100} />);
    expect(JSON.stringify(screen.toJSON())).toContain('M50.0 50.0L50.0 8.0');
  });
});
