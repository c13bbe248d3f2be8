import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import type { ComponentType } from 'react';

import type { ChartViewProps } from '../ChartViewContext';
import { MapboxChartView } from './MapboxChartView';

/**
 * A loader for React's `lazy`: the chart shows its plot while this is pending or if it rejects. Tiles that were shown
 * once come from Mapbox's ambient cache when offline, which is on by default.
 */
export async function loadMapboxChartView(accessToken: string): Promise<{ default: ComponentType<ChartViewProps> }> {
  await setAccessToken(accessToken);
  // On Android this call creates a map, so it needs the token.
  setTelemetryEnabled(false);
  return { default: MapboxChartView };
}
