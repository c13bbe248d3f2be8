import { RADIANS_PER_DEGREE, type LatLon } from '../geo/geodesy';
import { unwrapLongitude } from './longitude';

const MAX_SECTOR_COUNT = 72;
/** The first and last points, and the four that define the bounding box. */
const FIXED_INDEX_COUNT = 6;

/** Returns the extreme points on both axes, and the farthest point in each sector around their centre. */
function findOutermostIndices(points: readonly LatLon[], sectorCount: number): number[] {
  const origin = points[0]!;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  // An equirectangular projection ranks distances well enough, and costs far less than a geodesic per point.
  const xs = new Float64Array(points.length);
  let [west, east, south, north] = [0, 0, 0, 0];
  points.forEach(({ lat, lon }, index) => {
    xs[index] = unwrapLongitude(lon, origin.lon) * lonScale;
    if (xs[index]! < xs[west]!) west = index;
    if (xs[index]! > xs[east]!) east = index;
    if (lat < points[south]!.lat) south = index;
    if (lat > points[north]!.lat) north = index;
  });

  const centreX = (xs[west]! + xs[east]!) / 2;
  const centreY = (points[south]!.lat + points[north]!.lat) / 2;
  const farthestIndices = new Array<number>(sectorCount).fill(0);
  const squaredDistances = new Float64Array(sectorCount);
  points.forEach(({ lat }, index) => {
    const x = xs[index]! - centreX;
    const y = lat - centreY;
    const sector = Math.floor((Math.atan2(y, x) / (2 * Math.PI) + 0.5) * sectorCount) % sectorCount;
    if (x * x + y * y > squaredDistances[sector]!) {
      squaredDistances[sector] = x * x + y * y;
      farthestIndices[sector] = index;
    }
  });
  return [west, east, south, north, ...farthestIndices];
}

/**
 * Returns at most `maxCount` ascending indices: both ends, the outermost points, and the first point in each interval
 * of `getKey`. The interval is a power of two, so a track that is simplified again as it grows keeps an even density.
 */
export function selectTrackIndices(
  points: readonly LatLon[],
  maxCount: number,
  getKey: (index: number) => number,
): number[] {
  if (points.length <= maxCount) return points.map((_, index) => index);

  const lastIndex = points.length - 1;
  const sectorCount = Math.min(MAX_SECTOR_COUNT, Math.ceil(maxCount / 4));
  const indices = new Set([0, lastIndex, ...findOutermostIndices(points, sectorCount)]);

  const intervalCount = Math.max(1, maxCount - sectorCount - FIXED_INDEX_COUNT - 1);
  const interval = 2 ** Math.ceil(Math.log2(Math.max(1, getKey(lastIndex) - getKey(0)) / intervalCount));
  let nextKey = -Infinity;
  for (let index = 0; index < lastIndex; index++) {
    if (getKey(index) < nextKey) continue;
    indices.add(index);
    nextKey = (Math.floor(getKey(index) / interval) + 1) * interval;
  }
  // A set keeps insertion order, so a very small `maxCount` drops the least important points.
  return [...indices].slice(0, maxCount).sort((a, b) => a - b);
}

/** Returns at most `maxCount` of `points`, in order, including both ends and the outermost positions. */
export function simplifyTrack<Point extends LatLon>(points: readonly Point[], maxCount: number): Point[] {
  return selectTrackIndices(points, maxCount, (index) => index).map((index) => points[index]!);
}
