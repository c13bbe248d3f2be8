import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { LoadOfflinePacks } from '../../../services/savedCharts/offlinePacks';
import {
  createSavedChartService,
  type SavedChartService,
  type SavedChartsModel,
} from '../../../services/savedCharts/savedChartService';
import { useServices } from '../../../store/ServicesContext';

const SavedChartsContext = createContext<SavedChartService | null>(null);

interface Props {
  readonly loadOfflinePacks: LoadOfflinePacks | undefined;
  readonly children: ReactNode;
}

/** Holds the service above the navigator, so that a download continues on every screen. */
export function SavedChartsProvider({ loadOfflinePacks, children }: Props): ReactElement {
  const { database } = useServices();
  const service = useMemo(
    () => (loadOfflinePacks ? createSavedChartService(database, loadOfflinePacks) : null),
    [database, loadOfflinePacks],
  );
  return <SavedChartsContext value={service}>{children}</SavedChartsContext>;
}

/** Null in a build without a map. */
export function useSavedChartService(): SavedChartService | null {
  return useContext(SavedChartsContext);
}

/** Loads the charts, and reads the free space again, when the caller mounts. */
export function useSavedCharts(service: SavedChartService): SavedChartsModel {
  useEffect(() => void service.loadCharts(), [service]);
  return useStore(service.store);
}
