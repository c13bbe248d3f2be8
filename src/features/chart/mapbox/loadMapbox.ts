import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { MapLibrary } from '../mapLibrary';
import { MapboxChartView } from './MapboxChartView';
import { MAPBOX_OFFLINE_PACKS } from './mapboxOfflinePacks';

/** Tiles that were shown once come from Mapbox's ambient cache when offline, which is on by default. */
export async function loadMapbox(accessToken: string): Promise<MapLibrary> {
  await setAccessToken(accessToken);
  // On Android this call creates a map, so it needs the token.
  setTelemetryEnabled(false);
  return { ChartView: MapboxChartView, offlinePacks: MAPBOX_OFFLINE_PACKS };
}
