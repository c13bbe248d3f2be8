import {
  createElement,
  Suspense,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { LatLon } from '../../lib/geo/geodesy';
import { ThemeContext, useThemeName } from '../../theme/ThemeContext';
import { useTapGuard } from '../../ui/useTapGuard';
import { BaseMapContext } from './BaseMapContext';
import type { Viewport } from './camera/fitCamera';
import { computeMetresPerPixel } from './camera/mercator';
import { useChartCamera } from './camera/useChartCamera';
import { ChartErrorBoundary } from './ChartErrorBoundary';
import { ChartFooter } from './ChartFooter';
import type { ChartHandle, ChartProps } from './chartProps';
import { ChartViewContext, type ChartViewProps } from './ChartViewContext';
import { HandleTarget } from './HandleTarget';
import { ChartLabels } from './labels/ChartLabels';
import { findPressedAnchorage } from './overlay/anchorages';
import { useChartOverlay } from './overlay/useChartOverlay';
import { PlotChartView } from './plot/PlotChartView';
import { RefitButton } from './RefitButton';
import { useSteadyAlarmRadius } from './useSteadyAlarmRadius';

/** Returns the handles of `props`, and one for the centre if it can be moved. */
function useHandles({ handles, scene: { circle }, onMoveCentre }: ChartProps): readonly ChartHandle[] {
  const label = useTranslator().t('chart.centreHandle');
  return useMemo(() => {
    if (!circle || !onMoveCentre) return handles ?? [];
    return [...(handles ?? []), { id: 'anchor', kind: 'halo', position: circle.centre, label, onMove: onMoveCentre }];
  }, [handles, circle, onMoveCentre, label]);
}

/** The part of a chart that needs its measured size. */
export function ChartContent(props: ChartProps & { readonly viewport: Viewport }): ReactElement {
  const { viewport, onPressAnchorage, isInteractive = true } = props;
  const alarmRadiusM = useSteadyAlarmRadius(props.scene);
  const scene = useMemo(() => ({ ...props.scene, alarmRadiusM }), [props.scene, alarmRadiusM]);

  const mapView = useContext(ChartViewContext);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const hasMap = mapView !== null && !hasMapFailed;
  const baseMap = useContext(BaseMapContext);
  const isOverImagery = hasMap && baseMap.chartLayer === 'satellite';
  const themeName = useThemeName();
  // Imagery is darker than the light theme's water, so it needs the bright lines of the dark theme.
  const overlayThemeName = isOverImagery && themeName === 'light' ? 'dark' : themeName;

  const handles = useHandles(props);
  const [grabbedId, setGrabbedId] = useState<string | null>(null);
  // A handle that is removed during a drag reports no release.
  if (grabbedId !== null && !handles.some(({ id }) => id === grabbedId)) setGrabbedId(null);

  const chartCamera = useChartCamera({ scene, viewport }, grabbedId !== null);
  const { camera } = chartCamera;
  const reportCamera = useEffectEvent(() => props.onCameraChange?.(camera, viewport));
  useEffect(() => {
    reportCamera();
  }, [camera, viewport]);
  const overlay = useChartOverlay({ scene, handles, zoom: camera.zoom, themeName: overlayThemeName, isOverImagery });

  const { acceptTap } = useTapGuard();
  function handlePress(position: LatLon): void {
    if (!acceptTap()) return;
    const anchorage = findPressedAnchorage(overlay.drawnAnchorages, position, camera.zoom);
    if (anchorage && onPressAnchorage) return onPressAnchorage(anchorage.id);
    props.onMoveCentre?.(position);
    props.onPress?.(position, computeMetresPerPixel(camera));
  }

  const viewProps: ChartViewProps = {
    sources: overlay.sources,
    layers: overlay.layers,
    baseMap,
    targetCamera: chartCamera.targetCamera,
    size: viewport,
    isInteractive,
    onCameraChange: chartCamera.onCameraChange,
    onPress: handlePress,
  };

  return (
    <>
      {hasMap ? (
        <ChartErrorBoundary onError={() => setHasMapFailed(true)}>
          <Suspense fallback={<PlotChartView {...viewProps} />}>{createElement(mapView, viewProps)}</Suspense>
        </ChartErrorBoundary>
      ) : (
        <PlotChartView {...viewProps} />
      )}
      <ThemeContext value={overlayThemeName}>
        <ChartLabels scene={scene} footprints={overlay.footprints} camera={camera} viewport={viewport} />
        <ChartFooter camera={camera} hasAttribution={hasMap} isOverImagery={isOverImagery} />
      </ThemeContext>
      {handles.map((handle) => (
        <HandleTarget
          key={handle.id}
          handle={handle}
          camera={camera}
          size={viewport}
          onGrab={() => setGrabbedId(handle.id)}
          onRelease={() => setGrabbedId(null)}
        />
      ))}
      {chartCamera.isOverridden && <RefitButton onPress={chartCamera.refit} />}
    </>
  );
}
