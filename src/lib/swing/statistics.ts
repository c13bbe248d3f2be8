import { ascending, quantileSorted } from 'd3-array';

import type { PlanePoint } from '../geo/geodesy';

/** Second central moments, in square metres. */
export interface Covariance {
  readonly xx: number;
  readonly xy: number;
  readonly yy: number;
}

export function computeMean<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum / items.length;
}

/** Returns NaN for no values, as `computeMean` does. */
export function computeMedian(values: readonly number[]): number {
  // On these short arrays, sorting is several times faster than the selection that d3's `median` runs.
  return quantileSorted([...values].sort(ascending), 0.5) ?? NaN;
}

/** Returns the median of each coordinate. */
export function computeMedianPoint(points: readonly PlanePoint[]): PlanePoint {
  return { x: computeMedian(points.map(({ x }) => x)), y: computeMedian(points.map(({ y }) => y)) };
}

export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values, (value) => value);
  return Math.sqrt(computeMean(values, (value) => (value - mean) ** 2));
}

export function computeCentroid(points: readonly PlanePoint[]): PlanePoint {
  return { x: computeMean(points, ({ x }) => x), y: computeMean(points, ({ y }) => y) };
}

export function computeCovariance(points: readonly PlanePoint[]): Covariance {
  const centroid = computeCentroid(points);
  return {
    xx: computeMean(points, ({ x }) => (x - centroid.x) ** 2),
    xy: computeMean(points, ({ x, y }) => (x - centroid.x) * (y - centroid.y)),
    yy: computeMean(points, ({ y }) => (y - centroid.y) ** 2),
  };
}

/** Returns the variances along the long and short axes, and the direction of the long axis in [-π/2, π/2]. */
export function computePrincipalAxes({ xx, xy, yy }: Covariance): { major: number; minor: number; axisRad: number } {
  const halfDifference = Math.hypot((xx - yy) / 2, xy);
  return {
    major: (xx + yy) / 2 + halfDifference,
    minor: Math.max(0, (xx + yy) / 2 - halfDifference),
    axisRad: Math.atan2(2 * xy, xx - yy) / 2,
  };
}

/** Returns the least-squares `x` and `y` of `value = x * point.x + y * point.y + constant`; not finite if collinear. */
export function fitGradient(points: readonly (PlanePoint & { readonly value: number })[]): PlanePoint {
  const centroid = computeCentroid(points);
  const { xx, xy, yy } = computeCovariance(points);
  const xValue = computeMean(points, ({ x, value }) => (x - centroid.x) * value);
  const yValue = computeMean(points, ({ y, value }) => (y - centroid.y) * value);
  const determinant = xx * yy - xy * xy;
  return { x: (xValue * yy - yValue * xy) / determinant, y: (yValue * xx - xValue * xy) / determinant };
}
