// The phone's entry point. It also runs without a user interface, when the system delivers a fix to a dead process.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createLazyMapProps } from './src/features/chart/mapLibrary';
import { createPhoneDevices } from './src/services/adapters/phoneDevices';
import { createServices } from './src/services/createServices';

const services = createServices(createPhoneDevices());

// Mapbox loads with the first chart, so that neither its start-up time nor its failure can reach the location task.
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const mapProps = mapboxToken
  ? createLazyMapProps(async () => (await import('./src/features/chart/mapbox/loadMapbox')).loadMapbox(mapboxToken))
  : {};

registerRootComponent(() => createElement(App, { services, ...mapProps }));
