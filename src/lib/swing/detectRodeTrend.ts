// Creep in steady wind, where there is no arc to fit: the boat moves along its rode, at right angles to its yaw.
import { RADIANS_PER_DEGREE } from '../geo/geodesy';
import { computePlaneDistanceM, offsetPoint, projectOntoDirection, subtractPoints } from './plane';
import { computeStandardDeviation } from './statistics';
import { BLOCK_DURATION_MS, computeMeanSample, type TrackBlock } from './track';
import type { CreepDetection, SwingSample } from './types';
import { measureYaw, type Yaw } from './yaw';

/** Windows of 1 to 3 hours: a fast creep shows in a short one, a slow creep in a long one. Multiples of 3. */
const WINDOW_BLOCK_COUNTS = [12, 15, 18, 24, 30, 36];
const MAX_MISSING_BLOCK_COUNT = 2;

const MIN_DISPLACEMENT_M = 8;
const MIN_DISPLACEMENT_SCATTERS = 2.5;
const MAX_SCATTER_M = 3;
const MIN_ALONG_ACROSS_RATIO = 2;
const MIN_YAW_ANISOTROPY = 0.3;
const MAX_AXIS_TURN_RAD = 15 * RADIANS_PER_DEGREE;
const MAX_YAW_GROWTH_RATIO = 1.4;
const MIN_EARLIER_TRACK_DISTANCE_M = 8;

/** The movement between the first and the last third of a window. */
interface Trend {
  readonly start: SwingSample;
  readonly end: SwingSample;
  readonly yawAxisRad: number;
  readonly yawByThird: readonly [Yaw, Yaw, Yaw];
  readonly rodeDirectionRad: number;
  /** Signed displacements along and across the rode. */
  readonly alongM: number;
  readonly acrossM: number;
  /** Standard deviation of the blocks, along the rode, about a movement at constant speed. */
  readonly scatterM: number;
}

function measureTrend(window: readonly TrackBlock[]): Trend {
  const thirdCount = window.length / 3;
  const first = window.slice(0, thirdCount);
  const last = window.slice(-thirdCount);
  const start = computeMeanSample(first);
  const end = computeMeanSample(last);
  const yawAxisRad = measureYaw(window).axisRad;
  const rodeDirectionRad = yawAxisRad + Math.PI / 2;
  const alongM = projectOntoDirection(subtractPoints(end, start), rodeDirectionRad);
  const deviationsM = window.map((block) => {
    const expectedM = (alongM * (block.timeMs - start.timeMs)) / (end.timeMs - start.timeMs);
    return projectOntoDirection(block, rodeDirectionRad) - expectedM;
  });
  return {
    start,
    end,
    yawAxisRad,
    yawByThird: [measureYaw(first), measureYaw(window.slice(thirdCount, -thirdCount)), measureYaw(last)],
    rodeDirectionRad,
    alongM,
    acrossM: projectOntoDirection(subtractPoints(end, start), yawAxisRad),
    scatterM: computeStandardDeviation(deviationsM),
  };
}

/** GPS wander moves the mean position by a few metres, and by more on a receiver with more scatter. */
function exceedsNoise({ alongM, scatterM }: Trend): boolean {
  return Math.abs(alongM) >= MIN_DISPLACEMENT_M + MIN_DISPLACEMENT_SCATTERS * scatterM;
}

/** Creep is gradual. A squall, a swing to the opposite side or more chain moves the boat in one step. */
function isGradual({ scatterM }: Trend): boolean {
  return scatterM <= MAX_SCATTER_M;
}

/** The direction of the rode is known only while the boat yaws about one axis, and a swing goes across it. */
function followsRode({ alongM, acrossM, yawAxisRad, yawByThird }: Trend): boolean {
  const isAxisStable = yawByThird.every(
    ({ anisotropy, axisRad }) =>
      anisotropy >= MIN_YAW_ANISOTROPY && Math.abs(Math.sin(axisRad - yawAxisRad)) <= Math.sin(MAX_AXIS_TURN_RAD),
  );
  return isAxisStable && Math.abs(alongM) >= MIN_ALONG_ACROSS_RATIO * Math.abs(acrossM);
}

/** A rising wind or stream straightens the chain and also moves the boat along the rode, but it increases the yaw. */
function isLoadRising({ yawByThird: [first, , last] }: Trend): boolean {
  return last.strengthM > MAX_YAW_GROWTH_RATIO * first.strengthM;
}

/** The boat can return to any position that it has already reached with the anchor holding. */
function endsOnEarlierTrack({ start, end }: Trend, blocks: readonly TrackBlock[]): boolean {
  return blocks.some(
    (block) => block.timeMs <= start.timeMs && computePlaneDistanceM(block, end) < MIN_EARLIER_TRACK_DISTANCE_M,
  );
}

/** What the boat did during a gap is unknown. */
function isContinuous(window: readonly TrackBlock[]): boolean {
  const timesMs = window.map(({ timeMs }) => timeMs);
  return Math.max(...timesMs) - Math.min(...timesMs) < (window.length + MAX_MISSING_BLOCK_COUNT) * BLOCK_DURATION_MS;
}

function isCreep(trend: Trend, blocks: readonly TrackBlock[]): boolean {
  return (
    exceedsNoise(trend) &&
    isGradual(trend) &&
    followsRode(trend) &&
    !isLoadRising(trend) &&
    !endsOnEarlierTrack(trend, blocks)
  );
}

export function detectRodeTrend(blocks: readonly TrackBlock[]): CreepDetection | null {
  const trend = WINDOW_BLOCK_COUNTS.filter((count) => count <= blocks.length)
    .map((count) => blocks.slice(-count))
    .filter(isContinuous)
    .map(measureTrend)
    .find((candidate) => isCreep(candidate, blocks));
  if (!trend) return null;

  const { start, end, rodeDirectionRad, alongM } = trend;
  return {
    from: { x: start.x, y: start.y },
    to: offsetPoint(start, rodeDirectionRad, alongM),
    durationMs: end.timeMs - start.timeMs,
  };
}
