import type { Feature, FeatureCollection } from 'geojson';

import { projectToLatLon, type LatLon, type PlanePoint } from '../../src/lib/geo/geodesy';

export const DEMO_ANCHOR: LatLon = { lat: 54.4701, lon: 11.9851 };
export const DEMO_BAY_NAME = 'Demo Bay';

/** Control points of a fictional island, in metres east and north of the anchor, with the land on the left. */
// prettier-ignore
const COAST: readonly (readonly [number, number])[] = [
  [-900, -620], [-640, -470], [-470, -440], [-380, -300], [-270, -230], [-215, -130], [-140, -75], [-112, -10],
  [-100, 45], [-68, 95], [-28, 116], [25, 102], [85, 112], [140, 120], [185, 85], [260, 70], [340, 130], [470, 110],
  [600, -20], [760, -60], [900, 120], [1250, 330], [1400, 900], [950, 1300], [500, 1250], [100, 1700], [-700, 1600],
  [-1000, 1050], [-1600, 700], [-1700, 0], [-1300, -300], [-1200, -640],
];
const SMOOTHING_PASS_COUNT = 4;

export type DemoMarkKind = 'anchorage' | 'portBuoy' | 'starboardBuoy';

const MARKS: readonly (PlanePoint & { readonly kind: DemoMarkKind })[] = [
  { kind: 'anchorage', x: 105, y: 42 },
  { kind: 'portBuoy', x: -70, y: -115 },
  { kind: 'starboardBuoy', x: 135, y: -95 },
  { kind: 'portBuoy', x: -110, y: -380 },
  { kind: 'starboardBuoy', x: 150, y: -360 },
];

/** Chaikin's corner cutting. */
function smoothRing(ring: readonly PlanePoint[], passCount: number): readonly PlanePoint[] {
  if (passCount === 0) return ring;
  const cutRing = ring.flatMap(({ x, y }, index) => {
    const next = ring[(index + 1) % ring.length]!;
    return [0.25, 0.75].map((fraction) => ({ x: x + (next.x - x) * fraction, y: y + (next.y - y) * fraction }));
  });
  return smoothRing(cutRing, passCount - 1);
}

export function toPosition(point: PlanePoint): [lon: number, lat: number] {
  const { lat, lon } = projectToLatLon(DEMO_ANCHOR, point);
  return [lon, lat];
}

export function listCoastPoints(): readonly PlanePoint[] {
  const controlPoints = COAST.map(([x, y]) => ({ x, y }));
  return smoothRing(controlPoints, SMOOTHING_PASS_COUNT);
}

export function buildDemoBay(): FeatureCollection {
  const ring = listCoastPoints().map(toPosition);
  const land: Feature = {
    type: 'Feature',
    properties: {},
    geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]!]] },
  };
  const marks = MARKS.map<Feature>((mark) => ({
    type: 'Feature',
    properties: { kind: mark.kind },
    geometry: { type: 'Point', coordinates: toPosition(mark) },
  }));
  return { type: 'FeatureCollection', features: [land, ...marks] };
}
