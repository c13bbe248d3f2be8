import type { LatLon } from '../../src/lib/geo/geodesy';

export const CENTRE: LatLon = { lat: 54.47, lon: 11.98 };
export const START_TIME_MS = Date.UTC(2026, 6, 21, 18, 0);
/** The default test watch has a 40 m radius, a 32 m approach threshold and a 50 m alarm radius. */
export const INSIDE_M = 10;
export const OUTSIDE_M = 60;
