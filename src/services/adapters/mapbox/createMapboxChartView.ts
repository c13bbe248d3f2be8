import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { lazy, type ComponentType } from 'react';

import type { ChartViewProps } from '../../../features/chart/ChartViewContext';
import { MapboxChartView } from './MapboxChartView';

/**
 * Mapbox is configured when the first chart mounts, so a background launch never starts it. The view suspends until
 * then and throws on failure; the chart shows its plot in both cases. Tiles that were shown once come from Mapbox's
 * ambient cache when offline, which is on by default.
 */
export function createMapboxChartView(accessToken: string): ComponentType<ChartViewProps> {
  return lazy(async () => {
    await setAccessToken(accessToken);
    // On Android this call creates a map, so it needs the token.
    setTelemetryEnabled(false);
    return { default: MapboxChartView };
  });
}
