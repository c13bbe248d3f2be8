import type { LatLon } from '../../src/lib/geo/geodesy';

export const DEMO_ANCHOR: LatLon = { lat: 54.4701, lon: 11.9851 };
