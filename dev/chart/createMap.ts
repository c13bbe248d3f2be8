import { Map as MapLibreMap, type LayerSpecification, type SourceSpecification } from 'maplibre-gl';

import { MAX_ZOOM, MIN_ZOOM, type Camera } from '../../src/features/chart/camera/mercator';
import { createCollection, SOURCE_IDS, SOURCE_TOLERANCE_PX } from '../../src/features/chart/overlay/features';
import { buildDemoBay } from './demoBay';
import { DEMO_BAY_SOURCE_ID } from './demoBayLayers';

/** Creates a north-up map that has its sources but no layers. Throws if the browser has no WebGL. */
export function createMap(container: HTMLElement, { centre, zoom }: Camera): MapLibreMap {
  const sources: Record<string, SourceSpecification> = {
    [DEMO_BAY_SOURCE_ID]: { type: 'geojson', data: buildDemoBay(), tolerance: SOURCE_TOLERANCE_PX },
  };
  for (const id of SOURCE_IDS) {
    sources[id] = { type: 'geojson', data: createCollection([]), maxzoom: MAX_ZOOM, tolerance: SOURCE_TOLERANCE_PX };
  }

  const map = new MapLibreMap({
    container,
    style: { version: 8, sources, layers: [], transition: { duration: 0 } },
    center: centre,
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    // MapLibre reports both clicks of a double click, and each would move the anchor.
    doubleClickZoom: false,
    keyboard: false,
    attributionControl: false,
    fadeDuration: 0,
    // Its own resize would come after the camera move for the new size has begun, and stop it.
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  // The chart is one labelled image, so its canvas is no tab stop. The position replaces MapLibre's style sheet.
  map.getCanvas().tabIndex = -1;
  map.getCanvas().style.position = 'absolute';
  Object.assign(map.getCanvasContainer().style, { height: '100%', touchAction: 'none' });
  return map;
}

/** Adds the layers that the map lacks, and updates the paint of the others. */
export function applyLayers(map: MapLibreMap, layers: readonly LayerSpecification[]): void {
  for (const layer of layers) {
    if (!map.getLayer(layer.id)) map.addLayer(layer);
    for (const [name, value] of Object.entries(layer.paint ?? {})) map.setPaintProperty(layer.id, name, value);
  }
}
