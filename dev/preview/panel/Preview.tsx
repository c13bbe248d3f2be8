import { use, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '../../../App';
import type { Simulation } from '../simulation';
import { PANEL_COLORS } from './Chip';
import { DevPanel } from './DevPanel';

/** From this window width on, the app keeps a phone's size and the panel stands beside it. */
const MIN_WIDE_WIDTH = 860;

interface Props extends Omit<ComponentProps<typeof App>, 'services'> {
  readonly simulationPromise: Promise<Simulation>;
}

export function Preview({ simulationPromise, ...appProps }: Props): ReactElement {
  const simulation = use(simulationPromise);
  const services = useStore(simulation.store, (model) => model.services);
  const launchCount = useStore(simulation.store, (model) => model.launchCount);
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;

  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View testID="app" style={isWide ? styles.phone : styles.fullSize}>
        <App key={launchCount} services={services} {...appProps} />
      </View>
      <DevPanel simulation={simulation} isCompact={!isWide} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: PANEL_COLORS.background },
  wideWindow: { flexDirection: 'row', justifyContent: 'center', gap: 40, padding: 16 },
  phone: { width: 390, maxHeight: 844, borderRadius: 28, overflow: 'hidden' },
  fullSize: { flex: 1, overflow: 'hidden' },
});
