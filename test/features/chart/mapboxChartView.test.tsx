import {
  Camera,
  Images,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  Style,
  mockCommands,
} from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadMapbox } from '../../../src/features/chart/mapbox/loadMapbox';
import { createLazyMapProps } from '../../../src/features/chart/mapLibrary';
import { PALETTES } from '../../../src/theme/palettes';
import { pressRefitButton, renderChart } from './fixtures';

jest.mock('@rnmapbox/maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const mockCommands = { setCamera: jest.fn(), queryRenderedFeaturesInRect: jest.fn() };
  const createComponent = () =>
    jest.fn(function MockComponent({ ref, children }) {
      useImperativeHandle(ref, () => mockCommands);
      return children;
    });
  const names = ['Camera', 'Images', 'MapView', 'RasterSource', 'ShapeSource', 'Style', 'VectorSource'];
  return {
    ...Object.fromEntries(names.map((name) => [name, createComponent()])),
    mockCommands,
    setAccessToken: jest.fn(),
    setTelemetryEnabled: jest.fn(),
  };
});

const getProps = (component) => component.mock.lastCall[0];
const getBackgroundColor = () => getProps(Style).json.layers[0].paint['background-color'];
const createMapState = (isGestureActive) => ({
  properties: { center: [12, 54], zoom: 10 },
  gestures: { isGestureActive },
});

async function renderMap(props = {}) {
  const update = renderChart({ view: createLazyMapProps(() => loadMapbox('pk.token')).chartView, ...props });
  await act(async () => {});
  return update;
}

async function failLoading(renderedFeatures) {
  mockCommands.queryRenderedFeaturesInRect.mockResolvedValue({ features: renderedFeatures });
  getProps(MapView).onMapLoadingError();
  await act(async () => getProps(MapView).onMapIdle(createMapState(false)));
}

beforeEach(() => {
  jest.clearAllMocks();
  setAccessToken.mockResolvedValue('pk.token');
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
});

describe('start-up', () => {
  test('shows the plot, and no map, until the token is set', async () => {
    setAccessToken.mockReturnValue(new Promise(() => {}));
    await renderMap();
    expect(screen.getByTestId('chart-plot')).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });

  test('shows the plot, and no map, if the token cannot be set', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    setAccessToken.mockRejectedValue(new Error('Refused'));
    await renderMap();
    logError.mockRestore();
    expect(screen.getByTestId('chart-plot')).toBeOnTheScreen();
    expect(MapView).not.toHaveBeenCalled();
  });

  test('turns telemetry off before the map mounts', async () => {
    setTelemetryEnabled.mockImplementationOnce(() => expect(MapView).not.toHaveBeenCalled());
    await renderMap();
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(MapView).toHaveBeenCalled();
  });
});

describe('the map', () => {
  test('has a style that needs no network', async () => {
    await renderMap();
    expect(JSON.parse(getProps(MapView).styleJSON).sources).toEqual({});
  });

  test('stays flat and north up', async () => {
    await renderMap();
    expect(getProps(MapView)).toMatchObject({ projection: 'mercator', rotateEnabled: false, pitchEnabled: false });
  });

  test('disables the tap zooms, which Android does not report as gestures', async () => {
    await renderMap();
    const { gestureSettings, zoomEnabled } = getProps(MapView);
    expect(gestureSettings).toMatchObject({ doubleTapToZoomInEnabled: false, doubleTouchToZoomOutEnabled: false });
    expect(zoomEnabled).toBeUndefined();
  });

  test.each([true, false])('zooms only if it is interactive (%s)', async (isInteractive) => {
    await renderMap({ isInteractive });
    expect(getProps(MapView).gestureSettings).toMatchObject({
      pinchZoomEnabled: isInteractive,
      quickZoomEnabled: isInteractive,
    });
  });

  test('keeps the overlay precise at zoom 22', async () => {
    await renderMap();
    expect(getProps(Camera).maxZoomLevel).toBe(22);
    expect(getProps(ShapeSource).maxZoomLevel).toBe(22);
  });

  test('bundles every image that a layer names', async () => {
    await renderMap();
    const iconNames = getProps(Style).json.layers.flatMap(
      (layer) => layer.layout?.['icon-image'] ?? layer.paint['fill-pattern'] ?? [],
    );
    expect(Object.keys(getProps(Images).images)).toEqual(expect.arrayContaining(iconNames));
  });

  test('follows a change of theme', async () => {
    const update = await renderMap();
    update({ themeName: 'night' });
    expect(getBackgroundColor()).toBe(PALETTES.night.land);
  });

  test('moves the centre to a pressed position', async () => {
    const onMoveCentre = jest.fn();
    await renderMap({ onMoveCentre });
    getProps(MapView).onPress({ geometry: { coordinates: [181, 54] } });
    expect(onMoveCentre).toHaveBeenCalledWith({ lat: 54, lon: -179 });
  });
});

describe('after a loading error', () => {
  test('shows water, not land, if no tile is cached', async () => {
    await renderMap();
    await failLoading([]);
    expect(getBackgroundColor()).toBe(PALETTES.light.water);
  });

  test('shows land again once tiles are drawn', async () => {
    await renderMap();
    await failLoading([]);
    await failLoading([{ type: 'Feature' }]);
    expect(getBackgroundColor()).toBe(PALETTES.light.land);
  });
});

describe('the camera', () => {
  async function panAndRefit() {
    await act(async () => getProps(MapView).onCameraChanged(createMapState(true)));
    pressRefitButton();
  }

  test('returns to the same fit after a pan', async () => {
    await renderMap();
    const { defaultSettings } = getProps(Camera);
    await panAndRefit();
    expect(mockCommands.setCamera).toHaveBeenLastCalledWith({
      ...defaultSettings,
      animationMode: 'easeTo',
      animationDuration: 300,
    });
  });

  test('does not animate with reduced motion', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await renderMap();
    await panAndRefit();
    expect(mockCommands.setCamera).toHaveBeenCalledWith(expect.objectContaining({ animationMode: 'none' }));
  });
});
