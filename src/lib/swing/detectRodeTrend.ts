// Creep in steady wind, where there is no arc to fit: the boat moves outwards along its rode.
import { RADIANS_PER_DEGREE } from '../geo/geodesy';
import { computePlaneDistanceM, offsetPoint, projectOntoDirection, subtractPoints } from './plane';
import { MIN_SIGNIFICANCE, estimateRode, measureRode, type Rode } from './rode';
import { computeStandardDeviation } from './statistics';
import { BLOCK_DURATION_MS, computeMeanPoint, listBlockRuns, type TrackBlock } from './track';
import type { CreepDetection, KnownAnchor, TimedPoint } from './types';
import { MIN_LOADED_YAW_M, measureYaw } from './yaw';

/** Windows of 30 minutes to 6 hours: a fast creep shows in a short one, a slow creep in a long one. Multiples of 3. */
const WINDOW_BLOCK_COUNTS = [6, 9, 12, 15, 18, 24, 36, 48, 60, 72];
const HOUR_BLOCK_COUNT = 12;
const MAX_MISSING_BLOCK_COUNT = 2;

const MIN_DISPLACEMENT_M = 8;
const MIN_DISPLACEMENT_SCATTERS = 2.5;
const MAX_SCATTER_M = 3;
const MIN_ALONG_ACROSS_RATIO = 1.25;
const MAX_AXIS_TURN_RAD = 30 * RADIANS_PER_DEGREE;
/** A night has hundreds of windows, and in some of them noise or swell reaches `MIN_SIGNIFICANCE`. */
const MIN_RODE_SIGNIFICANCE = 2.5;
const MAX_YAW_GROWTH_RATIO = 1.6;
/** Two hours. */
const EARLIER_LOAD_BLOCK_COUNT = 24;
const MIN_EARLIER_YAW_RATIO = 0.5;
const MIN_EARLIER_ADVANCE_M = 10;
/** Four hours. */
const REVERSAL_BLOCK_COUNT = 48;
const HALF_HOUR_BLOCK_COUNT = 6;
const MIN_REVERSED_YAW_RATIO = 1.5;

/** Four hours. */
const MIN_SUSTAINED_BLOCK_COUNT = 48;
/** In that time a falling tide lengthens the scope by more than `MIN_DISPLACEMENT_M`. */
const MIN_SUSTAINED_DISPLACEMENT_M = 16;

/** The movement between the first and the last third of a window. */
interface Trend {
  readonly window: readonly TrackBlock[];
  readonly thirds: readonly [TrackBlock[], TrackBlock[], TrackBlock[]];
  readonly start: TimedPoint;
  readonly end: TimedPoint;
  /** At right angles to the yaw, on the side to which the boat has moved. */
  readonly directionRad: number;
  readonly alongM: number;
  readonly acrossM: number;
  /** Standard deviation of the blocks, along the rode, about a movement at constant speed. */
  readonly scatterM: number;
}

function measureTrend(window: readonly TrackBlock[]): Trend {
  const count = window.length / 3;
  const thirds = [window.slice(0, count), window.slice(count, -count), window.slice(-count)] as const;
  const start = computeMeanPoint(thirds[0]);
  const end = computeMeanPoint(thirds[2]);
  const displacement = subtractPoints(end, start);
  const { axisRad } = measureYaw(window);
  const signedAlongM = projectOntoDirection(displacement, axisRad + Math.PI / 2);
  const directionRad = axisRad + (signedAlongM < 0 ? -Math.PI / 2 : Math.PI / 2);
  const alongM = Math.abs(signedAlongM);
  const deviationsM = window.map((block) => {
    const expectedM = (alongM * (block.timeMs - start.timeMs)) / (end.timeMs - start.timeMs);
    return projectOntoDirection(block, directionRad) - expectedM;
  });
  const acrossM = Math.abs(projectOntoDirection(displacement, axisRad));
  return { window, thirds, start, end, directionRad, alongM, acrossM, scatterM: computeStandardDeviation(deviationsM) };
}

/** GPS wander moves the mean position by a few metres: more in a short window, and on a receiver with more scatter. */
function exceedsNoise({ window, alongM, scatterM }: Trend, minDisplacementM: number): boolean {
  const shortWindowFactor = Math.max(1, HOUR_BLOCK_COUNT / window.length);
  return alongM >= shortWindowFactor * minDisplacementM + MIN_DISPLACEMENT_SCATTERS * scatterM;
}

/** Creep is gradual. A squall or a swing to the opposite side moves the boat in one step. */
function isGradual({ scatterM }: Trend): boolean {
  return scatterM <= MAX_SCATTER_M;
}

/** The boat yaws about one axis. A swing turns that axis and moves the boat along it. */
function followsRode({ thirds, directionRad, alongM, acrossM }: Trend): boolean {
  return (
    alongM >= MIN_ALONG_ACROSS_RATIO * acrossM &&
    thirds
      .map(measureYaw)
      .every(({ axisRad }) => Math.abs(Math.cos(axisRad - directionRad)) <= Math.sin(MAX_AXIS_TURN_RAD))
  );
}

/** A weak or indistinct yaw can be swell, which moves a boat whose chain is slack. */
function isLoaded({ window, thirds }: Trend): boolean {
  return (
    measureYaw(window).strengthM >= MIN_LOADED_YAW_M &&
    thirds.map(measureYaw).every(({ strengthM, noiseM }) => strengthM >= noiseM)
  );
}

function isAlongRode({ directionRad }: Trend, rode: Rode | null): boolean {
  if (!rode || rode.significance < MIN_RODE_SIGNIFICANCE) return false;
  return Math.cos(rode.directionRad - directionRad) >= Math.cos(MAX_AXIS_TURN_RAD);
}

/** If the window is too short to show the side on which the anchor lies, the earlier blocks decide. */
function isOutward(trend: Trend, blocks: readonly TrackBlock[]): boolean {
  const windowRode = measureRode(trend.window);
  return isAlongRode(trend, windowRode.significance >= MIN_RODE_SIGNIFICANCE ? windowRode : estimateRode(blocks));
}

/** Returns how far `point` lies ahead of each block up to the start of the trend. */
function listLeadsM(point: TimedPoint, { start, directionRad }: Trend, blocks: readonly TrackBlock[]): number[] {
  return blocks
    .filter((block) => block.timeMs <= start.timeMs)
    .map((block) => projectOntoDirection(subtractPoints(point, block), directionRad));
}

/** The boat can return to any position that it has reached with the anchor holding. */
function endsBeyondEarlierTrack(trend: Trend, blocks: readonly TrackBlock[]): boolean {
  return Math.min(...listLeadsM(trend.end, trend, blocks)) >= MIN_DISPLACEMENT_M;
}

/** A rising wind or stream lifts the chain and also moves the boat outwards, but it increases the yaw. */
function isLoadRising({ thirds: [first, , last] }: Trend): boolean {
  return measureYaw(last).strengthM > MAX_YAW_GROWTH_RATIO * measureYaw(first).strengthM;
}

/** A boat that came from behind in a light wind has a bend in its chain, and a rising load pulls that straight. */
function isChainStraightening(trend: Trend, blocks: readonly TrackBlock[]): boolean {
  const { window, thirds, start } = trend;
  if (Math.max(...listLeadsM(start, trend, blocks)) < MIN_EARLIER_ADVANCE_M) return false;
  const minStrengthM = MIN_EARLIER_YAW_RATIO * Math.max(measureYaw(window).strengthM, measureYaw(thirds[2]).strengthM);
  const recentBlocks = blocks.slice(-window.length - EARLIER_LOAD_BLOCK_COUNT);
  return listBlockRuns(recentBlocks, HOUR_BLOCK_COUNT).some((run) => measureYaw(run).strengthM < minStrengthM);
}

/** A stronger load from the other side left the chain doubled back. Swell can mask the calm that followed it. */
function isChainReversed({ window, directionRad }: Trend, blocks: readonly TrackBlock[]): boolean {
  const minStrengthM = MIN_REVERSED_YAW_RATIO * measureYaw(window).strengthM;
  const earlierBlocks = blocks.slice(0, -window.length).slice(-REVERSAL_BLOCK_COUNT);
  return listBlockRuns(earlierBlocks, HALF_HOUR_BLOCK_COUNT)
    .map(measureRode)
    .some(
      (rode) =>
        rode.yawStrengthM > minStrengthM &&
        rode.significance >= MIN_SIGNIFICANCE &&
        Math.cos(rode.directionRad - directionRad) < 0,
    );
}

function isChainStraight(trend: Trend, blocks: readonly TrackBlock[]): boolean {
  return isLoaded(trend) && !isChainStraightening(trend, blocks) && !isChainReversed(trend, blocks);
}

/**
 * A slack chain does not straighten this far at a constant speed for hours, so the movement needs no evidence of load.
 * The window itself must show the rode, because a slow swing without yaw is just as steady.
 */
function isSustained(trend: Trend): boolean {
  return exceedsNoise(trend, MIN_SUSTAINED_DISPLACEMENT_M) && isAlongRode(trend, measureRode(trend.window));
}

/** Movement towards a known anchor, or within the circle that located it, needs no movement of the anchor. */
function isExplainedByAnchor({ start, end }: Trend, { position, reachM, isLocated }: KnownAnchor): boolean {
  const distanceM = computePlaneDistanceM(position, end);
  return distanceM < computePlaneDistanceM(position, start) || (isLocated && distanceM <= (reachM ?? 0));
}

/** The movement during a gap is unknown. */
function isContinuous(window: readonly TrackBlock[]): boolean {
  const timesMs = window.map(({ timeMs }) => timeMs);
  return Math.max(...timesMs) - Math.min(...timesMs) < (window.length + MAX_MISSING_BLOCK_COUNT) * BLOCK_DURATION_MS;
}

function isCreep(trend: Trend, blocks: readonly TrackBlock[], anchor: KnownAnchor | null): boolean {
  return (
    exceedsNoise(trend, MIN_DISPLACEMENT_M) &&
    isGradual(trend) &&
    followsRode(trend) &&
    isOutward(trend, blocks) &&
    endsBeyondEarlierTrack(trend, blocks) &&
    !isLoadRising(trend) &&
    (trend.window.length >= MIN_SUSTAINED_BLOCK_COUNT ? isSustained(trend) : isChainStraight(trend, blocks)) &&
    !(anchor && isExplainedByAnchor(trend, anchor))
  );
}

export function detectRodeTrend(blocks: readonly TrackBlock[], anchor: KnownAnchor | null): CreepDetection | null {
  const trend = WINDOW_BLOCK_COUNTS.filter((count) => count <= blocks.length)
    .map((count) => blocks.slice(-count))
    .filter(isContinuous)
    .map(measureTrend)
    .find((candidate) => isCreep(candidate, blocks, anchor));
  if (!trend) return null;

  const { start, end, directionRad, alongM } = trend;
  return {
    from: { x: start.x, y: start.y },
    to: offsetPoint(start, directionRad, alongM),
    durationMs: end.timeMs - start.timeMs,
  };
}
