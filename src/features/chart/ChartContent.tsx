import { createElement, Suspense, useContext, useState, type ReactElement } from 'react';

import type { LatLon } from '../../lib/geo/geodesy';
import { AnchorHandle } from './AnchorHandle';
import type { Viewport } from './camera/fitCamera';
import { useChartCamera } from './camera/useChartCamera';
import type { ChartProps } from './Chart';
import { ChartErrorBoundary } from './ChartErrorBoundary';
import { ChartFooter } from './ChartFooter';
import { ChartViewContext, type ChartViewProps } from './ChartViewContext';
import { findPressedAnchorage } from './overlay/anchorages';
import { getAnchorPosition } from './overlay/sceneFeatures';
import { useChartOverlay } from './overlay/useChartOverlay';
import { PlotChartView } from './plot/PlotChartView';

/** The part of a chart that needs its measured size. */
export function ChartContent(props: ChartProps & { readonly viewport: Viewport }): ReactElement {
  const { scene, viewport, onMoveCentre, onPressAnchorage } = props;
  const { fitRequestCount = 0, isInteractive = true } = props;

  const mapView = useContext(ChartViewContext);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const hasMap = mapView !== null && !hasMapFailed;

  const anchor = getAnchorPosition(scene);
  const isAnchorMovable = onMoveCentre !== undefined && anchor !== undefined;
  const [dragOrigin, setDragOrigin] = useState<LatLon | null>(null);
  // A handle that is removed during a drag reports no release.
  if (dragOrigin && !isAnchorMovable) setDragOrigin(null);

  const { targetCamera, camera, onCameraChange } = useChartCamera(
    { scene, viewport, fitRequestCount },
    dragOrigin !== null,
  );
  const { sources, layers, drawnAnchorages } = useChartOverlay(scene, camera.zoom, isAnchorMovable);

  const onPress = (position: LatLon): void => {
    const anchorage = findPressedAnchorage(drawnAnchorages, position, camera.zoom);
    if (anchorage && onPressAnchorage) onPressAnchorage(anchorage.id);
    else onMoveCentre?.(position);
  };
  const viewProps: ChartViewProps = {
    sources,
    layers,
    targetCamera,
    size: viewport,
    isInteractive,
    onCameraChange,
    onPress,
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
      <ChartFooter camera={camera} hasAttribution={hasMap} />
      {isAnchorMovable && (
        <AnchorHandle
          position={dragOrigin ?? anchor}
          camera={camera}
          size={viewport}
          onGrab={() => setDragOrigin(anchor)}
          onMove={onMoveCentre}
          onRelease={() => setDragOrigin(null)}
        />
      )}
    </>
  );
}
