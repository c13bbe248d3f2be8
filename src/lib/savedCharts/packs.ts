// Mapbox stores tiles in batches ("tile packs"): one tile at the first zoom of a fixed range, with all its descendants.
import { sum } from 'd3-array';

import { RADIANS_PER_DEGREE } from '../geo/geodesy';
import type { ChartArea, GeoBounds, SavedChart } from './savedChart';

export const BYTES_PER_MEGABYTE = 1_000_000;
/** Mapbox refuses a download that takes the total on the phone above this. */
const MAX_BATCH_COUNT = 750;
const MAX_AREA_BYTES = 500 * BYTES_PER_MEGABYTE;
/** Downloads leave this much free for the records of the watch. */
export const RESERVED_BYTES = 200 * BYTES_PER_MEGABYTE;

export type PackContent = 'chart' | 'imagery';

interface BatchLevel {
  readonly minZoom: number;
  readonly maxZoom: number;
  /** An assumed mean for a coast. The real size depends on the map's density. */
  readonly megabytes: number;
}

/** Vector tiles stay sharp beyond their zoom, so only imagery needs the finest level. */
export const PACK_CONTENTS: Readonly<Record<PackContent, { tilesetCount: number; levels: readonly BatchLevel[] }>> = {
  chart: {
    // The tileset that the app draws, and that of the style which a pack has to name.
    tilesetCount: 2,
    levels: [
      { minZoom: 6, maxZoom: 10, megabytes: 8 },
      { minZoom: 11, maxZoom: 14, megabytes: 0.6 },
    ],
  },
  imagery: {
    tilesetCount: 1,
    levels: [
      { minZoom: 11, maxZoom: 14, megabytes: 4 },
      { minZoom: 15, maxZoom: 16, megabytes: 0.25 },
    ],
  },
};

export interface Pack {
  readonly content: PackContent;
  /** Does not cross the antimeridian. */
  readonly bounds: GeoBounds;
}

export interface PackRequest extends Pack {
  readonly id: string;
}

export type AreaRefusal = 'tooLarge' | 'totalLimit' | 'diskFull';

function listPacks({ bounds, hasImagery }: ChartArea): Pack[] {
  const parts =
    bounds.east > 180
      ? [
          { ...bounds, east: 180 },
          { ...bounds, west: -180, east: bounds.east - 360 },
        ]
      : [bounds];
  const contents: PackContent[] = hasImagery ? ['chart', 'imagery'] : ['chart'];
  return contents.flatMap((content) => parts.map((part) => ({ content, bounds: part })));
}

export function listPackRequests(chart: SavedChart): PackRequest[] {
  return listPacks(chart).map((pack, index) => ({ ...pack, id: `${chart.id}-${index}` }));
}

function countTiles({ west, south, east, north }: GeoBounds, zoom: number): number {
  const toColumn = (lon: number): number => (lon / 360) * 2 ** zoom;
  const toRow = (lat: number): number => toColumn(Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE);
  const columnCount = Math.ceil(toColumn(east)) - Math.floor(toColumn(west));
  const rowCount = Math.ceil(toRow(north)) - Math.floor(toRow(south));
  return columnCount * rowCount;
}

function sumOverBatches({ content, bounds }: Pack, getValue: (level: BatchLevel) => number): number {
  const { tilesetCount, levels } = PACK_CONTENTS[content];
  return tilesetCount * sum(levels, (level) => countTiles(bounds, level.minZoom) * getValue(level));
}

/** Counts a batch that two areas share twice, so the result never understates. */
function countBatches(areas: readonly ChartArea[]): number {
  return sum(areas.flatMap(listPacks), (pack) => sumOverBatches(pack, () => 1));
}

export function estimatePackBytes(pack: Pack): number {
  return sumOverBatches(pack, (level) => level.megabytes * BYTES_PER_MEGABYTE);
}

export function estimateAreaBytes(area: ChartArea): number {
  return sum(listPacks(area), estimatePackBytes);
}

/** Returns why `area` cannot be saved beside `savedAreas`, or null if it can. */
export function findRefusal(area: ChartArea, savedAreas: readonly ChartArea[], freeBytes: number): AreaRefusal | null {
  const estimatedBytes = estimateAreaBytes(area);
  if (estimatedBytes > MAX_AREA_BYTES || countBatches([area]) > MAX_BATCH_COUNT) return 'tooLarge';
  if (countBatches([area, ...savedAreas]) > MAX_BATCH_COUNT) return 'totalLimit';
  return freeBytes - estimatedBytes < RESERVED_BYTES ? 'diskFull' : null;
}
