import type { GeoJSONSource, Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useTransitionDuration } from '../../src/features/chart/camera/useTransitionDuration';
import type { ChartViewProps } from '../../src/features/chart/ChartViewContext';
import { toLatLon, type ChartCollection, type SourceId } from '../../src/features/chart/overlay/features';
import { ICON_IMAGE_SCALE } from '../../src/features/chart/overlay/icons';
import { useThemeName } from '../../src/theme/ThemeContext';
import { applyLayers, createMap } from './createMap';
import { addImagery, buildDemoBayLayers } from './demoBayLayers';
import { loadMapImages, setMarkImages } from './mapImages';

function useSourceData(map: MapLibreMap | null, id: SourceId, collection: ChartCollection): void {
  useEffect(() => {
    map?.getSource<GeoJSONSource>(id)?.setData(collection);
  }, [map, id, collection]);
}

/** Draws the chart in a browser, over a fictional bay. */
export function MapLibreChartView(props: ChartViewProps): ReactElement {
  const { sources, layers, baseMap, targetCamera, size, isInteractive, onCameraChange, onPress } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  /** Null until the style and the icons have loaded. */
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const getTargetCamera = useEffectEvent(() => targetCamera);
  const reportPress = useEffectEvent(({ lngLat }: MapMouseEvent) => onPress(toLatLon(lngLat.toArray())));
  const reportCamera = useEffectEvent((source: MapLibreMap, isGesture: boolean) =>
    onCameraChange({ centre: toLatLon(source.getCenter().toArray()), zoom: source.getZoom() }, isGesture),
  );

  useEffect(() => {
    const newMap = createMap(containerRef.current!, getTargetCamera());
    newMap.on('click', (event) => reportPress(event));
    // The frames of a wheel zoom have no original event.
    newMap.on('move', ({ originalEvent }) =>
      reportCamera(newMap, originalEvent !== undefined || newMap.scrollZoom.isZooming()),
    );

    let isRemoved = false;
    Promise.all([loadMapImages(), newMap.once('style.load')]).then(([images]) => {
      if (isRemoved) return;
      for (const { name, image, isSdf } of images) {
        newMap.addImage(name, image, { sdf: isSdf, pixelRatio: ICON_IMAGE_SCALE });
      }
      setMap(newMap);
    }, console.error);
    return () => {
      isRemoved = true;
      setMap(null);
      newMap.remove();
    };
  }, []);

  const themeName = useThemeName();
  const hasImagery = baseMap.chartLayer === 'satellite';
  const markThemeName = hasImagery && themeName !== 'night' ? 'dark' : themeName;
  useEffect(() => {
    if (map) setMarkImages(map, markThemeName);
  }, [map, markThemeName]);
  useEffect(() => {
    if (map) applyLayers(map, [...buildDemoBayLayers(themeName, baseMap), ...layers]);
  }, [map, themeName, baseMap, layers]);
  useEffect(() => (map && hasImagery ? addImagery(map, themeName) : undefined), [map, hasImagery, themeName]);

  useSourceData(map, 'anchorages', sources.anchorages);
  useSourceData(map, 'zones', sources.zones);
  useSourceData(map, 'olderTrack', sources.olderTrack);
  useSourceData(map, 'scene', sources.scene);

  useEffect(() => {
    map?.resize();
  }, [map, size.width, size.height]);

  const durationMs = useTransitionDuration();
  const moveCamera = useEffectEvent(() =>
    map?.easeTo({ center: targetCamera.centre, zoom: targetCamera.zoom, duration: durationMs }),
  );
  useEffect(() => {
    moveCamera();
  }, [map, targetCamera]);

  return (
    <div
      ref={containerRef}
      data-testid="chart-maplibre"
      style={{
        position: 'absolute',
        width: size.width,
        height: size.height,
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    />
  );
}
