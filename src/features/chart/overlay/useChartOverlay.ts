import { useMemo } from 'react';

import { useThemeName } from '../../../theme/ThemeContext';
import type { ChartAnchorage, ChartScene } from '../chartScene';
import { selectDrawnAnchorages } from './anchorages';
import { createCollection, createPoint, type ChartSources } from './features';
import { buildChartLayers } from './layers';
import type { ChartLayer } from './layerTypes';
import { buildSceneFeatures } from './sceneFeatures';
import { buildOlderTrackFeatures } from './trackFeatures';

/** Shapes with a size in pixels are rebuilt at these steps of a zoom, not on each frame. */
const ZOOM_STEP = 0.25;

interface ChartOverlay {
  readonly sources: ChartSources;
  readonly layers: readonly ChartLayer[];
  readonly drawnAnchorages: readonly ChartAnchorage[];
}

export function useChartOverlay(scene: ChartScene, zoom: number, isAnchorMovable: boolean): ChartOverlay {
  const wholeZoom = Math.floor(zoom);
  const drawnAnchorages = useMemo(
    () => selectDrawnAnchorages(scene.anchorages ?? [], wholeZoom),
    [scene.anchorages, wholeZoom],
  );
  const anchorages = useMemo(
    () => createCollection(drawnAnchorages.map(({ position }) => createPoint('anchorage', position))),
    [drawnAnchorages],
  );

  const older = scene.track?.older;
  const olderTrack = useMemo(() => createCollection(buildOlderTrackFeatures(older ?? [])), [older]);

  const steppedZoom = Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
  const sceneCollection = useMemo(
    () => createCollection(buildSceneFeatures(scene, steppedZoom, isAnchorMovable)),
    [scene, steppedZoom, isAnchorMovable],
  );
  const sources = useMemo(
    () => ({ anchorages, olderTrack, scene: sceneCollection }),
    [anchorages, olderTrack, sceneCollection],
  );

  const themeName = useThemeName();
  const isAlarming = scene.isAlarming ?? false;
  const isStale = scene.boat?.isStale ?? false;
  const hasOffer = scene.offeredCircle !== undefined;
  const layers = useMemo(
    () => buildChartLayers(themeName, { isAlarming, isStale, hasOffer }),
    [themeName, isAlarming, isStale, hasOffer],
  );

  return { sources, layers, drawnAnchorages };
}
