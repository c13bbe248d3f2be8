import type { ComponentType, ReactElement } from 'react';

import { ChartViewContext, type ChartViewProps } from './src/features/chart/ChartViewContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/createServices';
import { ServicesContext } from './src/store/ServicesContext';
import { AppProviders } from './src/shell/AppProviders';
import { CrashBoundary } from './src/shell/CrashBoundary';
import { ForegroundTasks } from './src/shell/ForegroundTasks';
import { StartupGate } from './src/shell/StartupGate';

interface Props {
  readonly services: Services;
  /** The map behind every chart. Null draws the charts as plain plots. */
  readonly chartView: ComponentType<ChartViewProps> | null;
}

export function App({ services, chartView }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <ChartViewContext value={chartView}>
        <AppProviders>
          <StartupGate>
            <ForegroundTasks />
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
          </StartupGate>
        </AppProviders>
      </ChartViewContext>
    </ServicesContext>
  );
}
