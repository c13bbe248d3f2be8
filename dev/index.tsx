// The development entry point: the real app on a simulated phone and boat, in a browser or a development build.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

import type { ChartViewProps } from '../src/features/chart/ChartViewContext';
import { Preview } from './preview/panel/Preview';
import { loadSimulation } from './preview/loadSimulation';

/** Both maps load lazily, because each one fails to bundle for the other's platform. */
function selectChartView(): ComponentType<ChartViewProps> | null {
  if (Platform.OS === 'web') return lazy(() => import('./chart/MapLibreChartView'));
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return null;
  return lazy(async () =>
    (await import('../src/features/chart/mapbox/loadMapboxChartView')).loadMapboxChartView(token),
  );
}

const simulationPromise = loadSimulation();
const chartView = selectChartView();

registerRootComponent(() => (
  <Suspense>
    <Preview simulationPromise={simulationPromise} chartView={chartView} />
  </Suspense>
));
