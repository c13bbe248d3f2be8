import { Images, MapView, RasterSource, ShapeSource, Style, VectorSource, type MapState } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_ZOOM } from '../camera/mercator';
import { FOOTER_HEIGHT } from '../ChartFooter';
import type { ChartViewProps } from '../ChartViewContext';
import { SOURCE_IDS, SOURCE_TOLERANCE_PX, toLatLon } from '../overlay/features';
import { MAP_IMAGES } from '../overlay/iconImages';
import { ICON_IMAGE_SCALE } from '../overlay/icons';
import { useThemeName } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { buildBaseLayers, IMAGERY_SOURCE, ROOT_STYLE, SEAMARK_SOURCE, STREETS_SOURCE } from './baseStyle';
import { MapboxCamera } from './MapboxCamera';
import { useTileAvailability } from './useTileAvailability';

const STYLE_JSON = JSON.stringify(ROOT_STYLE);
const IMAGES = Object.fromEntries(
  MAP_IMAGES.map(({ name, assetId, isSdf }) => [name, { image: assetId, sdf: isSdf, scale: ICON_IMAGE_SCALE }]),
);
const LOGO_POSITION = { left: SPACING.md, bottom: FOOTER_HEIGHT };
const ATTRIBUTION_POSITION = { right: SPACING.sm, bottom: FOOTER_HEIGHT };

/** Mount it only after the access token has been set: without one, Mapbox ends the process on Android. */
export function MapboxChartView(props: ChartViewProps): ReactElement {
  const { sources, layers, baseMap, targetCamera, isInteractive, onCameraChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const { hasTiles, onLoadingError, checkTiles } = useTileAvailability(mapRef);

  const themeName = useThemeName();
  const layerStyle = useMemo(
    // The library's type requires `source-layer`, and it ignores an empty one.
    () => ({
      layers: [...buildBaseLayers(themeName, baseMap, hasTiles), ...layers].map((layer) => ({
        'source-layer': '',
        ...layer,
      })),
    }),
    [themeName, baseMap, hasTiles, layers],
  );

  // MapView registers its events with the native side again whenever one of these callbacks changes.
  const onCameraChanged = useCallback(
    ({ properties, gestures }: MapState) =>
      onCameraChange({ centre: toLatLon(properties.center), zoom: properties.zoom }, gestures.isGestureActive),
    [onCameraChange],
  );
  const onMapIdle = useCallback(
    ({ properties }: MapState) => {
      // A camera event can precede that registration, so the final position is reported too.
      onCameraChange({ centre: toLatLon(properties.center), zoom: properties.zoom }, false);
      checkTiles();
    },
    [onCameraChange, checkTiles],
  );

  return (
    <MapView
      ref={mapRef}
      testID="chart-mapbox"
      style={StyleSheet.absoluteFill}
      styleJSON={STYLE_JSON}
      projection="mercator"
      // A SurfaceView ignores the rounded corners of a card.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isInteractive}
      scrollEnabled={isInteractive}
      // Android reports the zoom of a double or two-finger tap as no gesture, so the chart would count as fitted with
      // the boat out of view. `zoomEnabled` is not passed, because it enables both again.
      gestureSettings={{
        pinchZoomEnabled: isInteractive,
        quickZoomEnabled: isInteractive,
        doubleTapToZoomInEnabled: false,
        doubleTouchToZoomOutEnabled: false,
      }}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onPress={({ geometry }: Feature<Point>) => isInteractive && onPress(toLatLon(geometry.coordinates))}
      onCameraChanged={onCameraChanged}
      onMapIdle={onMapIdle}
      onMapLoadingError={onLoadingError}
    >
      <MapboxCamera targetCamera={targetCamera} />
      <Images images={IMAGES} />
      <VectorSource {...STREETS_SOURCE} />
      <RasterSource {...IMAGERY_SOURCE} />
      <RasterSource {...SEAMARK_SOURCE} />
      {SOURCE_IDS.map((id) => (
        // At the default maximum of 18, coordinates would be rounded to whole pixels at the highest zoom.
        <ShapeSource key={id} id={id} shape={sources[id]} maxZoomLevel={MAX_ZOOM} tolerance={SOURCE_TOLERANCE_PX} />
      ))}
      <Style json={layerStyle} />
    </MapView>
  );
}
