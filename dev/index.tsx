// The development entry point: the real app on a simulated phone and boat, in a browser or a development build.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { Platform } from 'react-native';

import { createLazyMapProps, type MapProps } from '../src/features/chart/mapLibrary';
import { Preview } from './preview/panel/Preview';
import { loadSimulation } from './preview/loadSimulation';

const simulationPromise = loadSimulation();

/** Both maps load lazily, because each one fails to bundle for the other's platform. */
function selectMapProps(): MapProps {
  if (Platform.OS === 'web') {
    return createLazyMapProps(async () =>
      (await import('./chart/loadPreviewMap')).loadPreviewMap((await simulationPromise).phone.state),
    );
  }
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (!token) return {};
  return createLazyMapProps(async () => (await import('../src/features/chart/mapbox/loadMapbox')).loadMapbox(token));
}

const mapProps = selectMapProps();

registerRootComponent(() => (
  <Suspense>
    <Preview simulationPromise={simulationPromise} {...mapProps} />
  </Suspense>
));
