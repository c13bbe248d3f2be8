// Measurements of the last two minutes of samples, which the rules take on every fix.
import type { PlanePoint } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { subtractPoints } from './plane';
import { computeMedian, computeMedianPoint } from './statistics';
import { MEDIAN_SAMPLE_COUNT, selectAfter } from './track';
import type { TimedPoint } from './types';

export const RECENT_TRACK_DURATION_MS = 2 * MINUTE_MS;

const SUSTAINED_SAMPLE_COUNT = 3;
const VELOCITY_DURATION_MS = MINUTE_MS;
const MIN_VELOCITY_SAMPLE_COUNT = 4;
/** GPS wander alone moves the position less than this in a minute. */
const MIN_VELOCITY_DISPLACEMENT_M = 3;

/** The boat's position without multipath spikes. */
export function computeFilteredPosition(samples: readonly TimedPoint[]): PlanePoint {
  return computeMedianPoint(samples.slice(-MEDIAN_SAMPLE_COUNT));
}

/** Returns the least value of the last three samples, or -Infinity if there are fewer. */
export function computeSustainedValue<Sample>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number,
): number {
  if (samples.length < SUSTAINED_SAMPLE_COUNT) return -Infinity;
  return Math.min(...samples.slice(-SUSTAINED_SAMPLE_COUNT).map(getValue));
}

/** Returns the velocity in m/s over the minute before `timeMs`, or null if it is unknown or within the noise. */
export function measureVelocity(samples: readonly TimedPoint[], timeMs: number): PlanePoint | null {
  const window = selectAfter(samples, timeMs - VELOCITY_DURATION_MS);
  if (window.length < MIN_VELOCITY_SAMPLE_COUNT) return null;
  const count = Math.ceil(window.length / 3);
  const [first, last] = [window.slice(0, count), window.slice(-count)];
  const getTimeS = (group: readonly TimedPoint[]): number => computeMedian(group.map((sample) => sample.timeMs)) / 1000;
  const durationS = getTimeS(last) - getTimeS(first);
  const { x, y } = subtractPoints(computeMedianPoint(last), computeMedianPoint(first));
  return Math.hypot(x, y) < MIN_VELOCITY_DISPLACEMENT_M ? null : { x: x / durationS, y: y / durationS };
}
