// The phone's entry point. It also runs without a user interface, when the system delivers a fix to a dead process.
import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { createLazyMapProps } from './src/features/chart/mapLibrary';
import { createPhoneDevices } from './src/services/adapters/phoneDevices';
import { createServices } from './src/services/createServices';

const services = createServices(createPhoneDevices());

// Mapbox loads with the first chart, so that neither its start-up time nor its failure can reach the location task.
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const mapProps = mapboxToken
  ? createLazyMapProps(async () => (await import('./src/features/chart/mapbox/loadMapbox')).loadMapbox(mapboxToken))
  : {};

// The screens and their libraries load with the first render, which a headless runtime never reaches. `require` is
// synchronous, so the first screen does not wait for Suspense.
function Root(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { App } = require('./App') as typeof import('./App');
  return createElement(App, { services, ...mapProps });
}

registerRootComponent(Root);
