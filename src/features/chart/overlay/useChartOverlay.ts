import { useMemo } from 'react';

import type { ThemeName } from '../../../theme/palettes';
import type { ChartHandle } from '../chartProps';
import type { ChartAnchorage, ChartScene } from '../chartScene';
import { buildAnchorageFeatures, selectDrawnAnchorages } from './anchorages';
import { createCollection, type ChartSources } from './features';
import { buildChartLayers } from './layers';
import type { OverlayLayer } from './layerTypes';
import type { Footprint } from './placeMarkers';
import { buildScene, buildZoneFeatures } from './sceneFeatures';
import { buildOlderTrackFeatures } from './trackFeatures';

/** Shapes with a size in pixels are rebuilt at these steps of a zoom, not on each frame. */
const ZOOM_STEP = 0.125;

interface OverlayInput {
  readonly scene: ChartScene;
  readonly handles: readonly ChartHandle[];
  readonly zoom: number;
  readonly themeName: ThemeName;
  readonly isOverImagery: boolean;
}

interface ChartOverlay {
  readonly sources: ChartSources;
  readonly layers: readonly OverlayLayer[];
  readonly drawnAnchorages: readonly ChartAnchorage[];
  readonly footprints: readonly Footprint[];
}

function useChartLayers({ scene, themeName, isOverImagery }: OverlayInput): OverlayLayer[] {
  const isAlarming = scene.isAlarming ?? false;
  const isBoatStale = scene.boat?.isStale ?? false;
  const isWalkerStale = scene.away?.isStale ?? false;
  const isAway = scene.away !== undefined;
  const hasOffer = scene.offeredCircle !== undefined;
  return useMemo(
    () => buildChartLayers(themeName, { isAlarming, isBoatStale, isWalkerStale, isAway, hasOffer, isOverImagery }),
    [themeName, isAlarming, isBoatStale, isWalkerStale, isAway, hasOffer, isOverImagery],
  );
}

export function useChartOverlay(input: OverlayInput): ChartOverlay {
  const { scene, handles, zoom } = input;
  const steppedZoom = Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
  const drawnAnchorages = useMemo(
    () => selectDrawnAnchorages(scene.anchorages ?? [], steppedZoom),
    [scene.anchorages, steppedZoom],
  );
  const anchorages = useMemo(
    () => createCollection(buildAnchorageFeatures(drawnAnchorages, scene.earlierAnchors)),
    [drawnAnchorages, scene.earlierAnchors],
  );
  const { zones, armedZones, selectedZoneId } = scene;
  const zoneCollection = useMemo(
    () => createCollection(buildZoneFeatures({ zones, armedZones, selectedZoneId })),
    [zones, armedZones, selectedZoneId],
  );

  const older = scene.track?.older;
  const olderTrack = useMemo(() => createCollection(buildOlderTrackFeatures(older ?? [])), [older]);

  const drawing = useMemo(() => buildScene(scene, handles, steppedZoom), [scene, handles, steppedZoom]);
  const sceneCollection = useMemo(() => createCollection(drawing.features), [drawing]);
  const sources = useMemo(
    () => ({ anchorages, zones: zoneCollection, olderTrack, scene: sceneCollection }),
    [anchorages, zoneCollection, olderTrack, sceneCollection],
  );

  return { sources, layers: useChartLayers(input), drawnAnchorages, footprints: drawing.footprints };
}
