import { lazy, type ComponentType } from 'react';

import type { LoadOfflinePacks, OfflinePacks } from '../../services/savedCharts/offlinePacks';
import type { ChartViewProps } from './ChartViewContext';

export interface MapLibrary {
  readonly ChartView: ComponentType<ChartViewProps>;
  readonly offlinePacks: OfflinePacks;
}

/** What an entry point passes to the app. Without them, charts are plain plots and cannot be saved. */
export interface MapProps {
  readonly chartView?: ComponentType<ChartViewProps> | null;
  readonly loadOfflinePacks?: LoadOfflinePacks;
}

/** Calls `loadLibrary` once, on first use. A chart shows its plot while that is pending or if it rejects. */
export function createLazyMapProps(loadLibrary: () => Promise<MapLibrary>): MapProps {
  let library: Promise<MapLibrary> | undefined;
  const getLibrary = (): Promise<MapLibrary> => (library ??= loadLibrary());
  return {
    chartView: lazy(async () => ({ default: (await getLibrary()).ChartView })),
    loadOfflinePacks: async () => (await getLibrary()).offlinePacks,
  };
}
