import type { ReactElement } from 'react';

import { ChartViewContext } from './src/features/chart/ChartViewContext';
import type { MapProps } from './src/features/chart/mapLibrary';
import { SavedChartsProvider } from './src/features/chart/saved/SavedChartsContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/createServices';
import { ServicesContext } from './src/store/ServicesContext';
import { AppProviders } from './src/shell/AppProviders';
import { CrashBoundary } from './src/shell/CrashBoundary';
import { ForegroundTasks } from './src/shell/ForegroundTasks';
import { StartupGate } from './src/shell/StartupGate';

interface Props extends MapProps {
  readonly services: Services;
}

export function App({ services, chartView = null, loadOfflinePacks }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <ChartViewContext value={chartView}>
        <AppProviders>
          <StartupGate>
            <ForegroundTasks />
            <CrashBoundary>
              <SavedChartsProvider loadOfflinePacks={loadOfflinePacks}>
                <RootNavigator />
              </SavedChartsProvider>
            </CrashBoundary>
          </StartupGate>
        </AppProviders>
      </ChartViewContext>
    </ServicesContext>
  );
}
