import type { MapView } from '@rnmapbox/maps';
import { useCallback, useRef, useState, type RefObject } from 'react';

import { PROBE_LAYER_IDS } from './baseStyle';

interface TileAvailability {
  /** False if loading has failed and the cache holds nothing for the visible area. */
  readonly hasTiles: boolean;
  readonly onLoadingError: () => void;
  /** To be called when the map is idle. */
  readonly checkTiles: () => void;
}

/** On Android a loading error does not name its source, so the map is asked what it has drawn. */
export function useTileAvailability(mapRef: RefObject<MapView | null>): TileAvailability {
  const [hasTiles, setHasTiles] = useState(true);
  const isCheckNeeded = useRef(false);

  const onLoadingError = useCallback(() => {
    isCheckNeeded.current = true;
  }, []);

  const checkTiles = useCallback(() => {
    if (!isCheckNeeded.current) return;
    // An empty rectangle stands for the whole view.
    mapRef.current?.queryRenderedFeaturesInRect([], [], PROBE_LAYER_IDS).then((collection) => {
      const isDrawn = (collection?.features.length ?? 0) > 0;
      isCheckNeeded.current = !isDrawn;
      setHasTiles(isDrawn);
    }, console.error);
  }, [mapRef]);

  return { hasTiles, onLoadingError, checkTiles };
}
