import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/geodesy';
import type { TimedPosition } from '../watch/fix';
import { unwrapLongitude } from './longitude';

/** A multipath error lasts up to about 20 s. */
const MAX_SPIKE_POINT_COUNT = 4;
/** A step into or out of a spike exceeds both of these. */
const MIN_STEP_M = 8;
const MIN_STEP_SPEED_MPS = 1.5;
/** Between the points before and after a spike, the boat is slower than this. A boat under way is not. */
const MAX_NET_SPEED_MPS = 1;

/** An equirectangular projection is exact enough for one step, and costs far less than a geodesic per point. */
function measureStep(from: TimedPosition, to: TimedPosition): { distanceM: number; speedMps: number } {
  const eastDeg = (unwrapLongitude(to.lon, from.lon) - from.lon) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  const distanceM = METRES_PER_DEGREE * Math.sqrt(eastDeg ** 2 + (to.lat - from.lat) ** 2);
  return { distanceM, speedMps: (1000 * distanceM) / (to.timeMs - from.timeMs) };
}

function isAbruptStep(from: TimedPosition, to: TimedPosition): boolean {
  const { distanceM, speedMps } = measureStep(from, to);
  return distanceM > MIN_STEP_M && speedMps > MIN_STEP_SPEED_MPS;
}

/** Returns how many points at the end of `points` are a spike from which `next` returns; 0 if there is none. */
export function countSpikePoints(points: readonly TimedPosition[], next: TimedPosition): number {
  const last = points.at(-1);
  if (!last || !isAbruptStep(last, next)) return 0;
  for (let count = 1; count <= MAX_SPIKE_POINT_COUNT && count < points.length; count++) {
    const before = points.at(-count - 1)!;
    if (isAbruptStep(before, points.at(-count)!) && measureStep(before, next).speedMps < MAX_NET_SPEED_MPS)
      return count;
  }
  return 0;
}
