// Circle fits to the track, and the conditions under which the centre of a fit is the anchor.
import { sum } from 'd3-array';

import { RADIANS_PER_DEGREE, type PlanePoint } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { SECTOR_WIDTH_DEG, fitCircle, listVisitedSectors, type CircleFit } from './fitCircle';
import { computePlaneDistanceM } from './plane';
import { computeCentroid, computeMean, computeMedian } from './statistics';
import { selectAfter, type TrackBlock, type MeanPoint } from './track';
import type { SwingCircle, SwingContext } from './types';
import { MIN_LOADED_YAW_M, computeRadialStepVariance, measureYaw } from './yaw';

export const FIT_WINDOW_MS = 60 * MINUTE_MS;
const MIN_SWEEP_DEG = 90;
const MAX_RESIDUAL_M = 5;
export const MIN_SECTOR_COUNT = MIN_SWEEP_DEG / SECTOR_WIDTH_DEG;

const PHONE_OFFSET_BOAT_LENGTHS = 0.75;
const MIN_RADIUS_RESIDUALS = 7;
const MIN_RADIUS_SCOPE_RATIO = 0.9;

const RECENT_YAW_DURATION_MS = 15 * MINUTE_MS;
const MIN_YAW_RATIO = 0.85;

const CELL_SIZE_M = 10;
const MIN_CELL_COUNT = 10;
const MIN_SLOW_SWEEP_DEG = 120;

const MIN_OFFER_RADIUS_RESIDUALS = 10;
const MAX_OFFER_UNCERTAINTY_M = 4;
/** Half an hour, which averages out the GPS wander. */
const OVERSHOOT_BLOCK_COUNT = 6;
export const MAX_OVERSHOOT_M = 5;
const MIN_YAW_NOISE_RATIO = 2;
/** Fewer can be the boat's fall back on its chain. */
const MIN_YAWING_BLOCK_COUNT = 3;
const MAX_OFFER_YAW_ERROR_DEG = 10;

export function meetsSweepAndResidualLimits({ sweepDeg, residualM }: CircleFit): boolean {
  return sweepDeg >= MIN_SWEEP_DEG && residualM <= MAX_RESIDUAL_M;
}

/** A cluster of fixes fits a small circle, and so does a boat that turns about its bow with the phone aft. */
export function isWiderThanBoatAndNoise(fit: CircleFit, { boatLengthM }: SwingContext, residualCount: number): boolean {
  return fit.fitRadiusM >= PHONE_OFFSET_BOAT_LENGTHS * boatLengthM + residualCount * fit.residualM;
}

/** A radius below the known scope means that the boat circles a point on its chain. */
function reachesScope({ fitRadiusM }: CircleFit, { scopeM }: SwingContext): boolean {
  return scopeM === null || fitRadiusM >= MIN_RADIUS_SCOPE_RATIO * scopeM;
}

function isValidFit(fit: CircleFit, context: SwingContext): boolean {
  return (
    meetsSweepAndResidualLimits(fit) &&
    isWiderThanBoatAndNoise(fit, context, MIN_RADIUS_RESIDUALS) &&
    reachesScope(fit, context)
  );
}

/** When the wind drops, the yaw fades, the chain settles on the seabed and the boat no longer swings on its anchor. */
export function isChainSlack(blocks: readonly TrackBlock[], timeMs: number): boolean {
  const recent = selectAfter(blocks, timeMs - RECENT_YAW_DURATION_MS);
  const earlier = blocks.filter((block) => block.timeMs <= timeMs - FIT_WINDOW_MS);
  if (recent.length === 0 || earlier.length === 0) return false;
  const getStrengthM = (block: TrackBlock): number => measureYaw([block]).strengthM;
  return computeMean(recent, getStrengthM) < MIN_YAW_RATIO * computeMedian(earlier.map(getStrengthM));
}

/** Returns the fit to the last hour, if valid. The arc must be travelled, since any three clusters lie on a circle. */
export function fitRecentSwing(points: readonly MeanPoint[], context: SwingContext): CircleFit | null {
  const fit = fitCircle(points);
  if (!fit || !isValidFit(fit, context)) return null;
  return listVisitedSectors(points, fit.centre).length >= MIN_SECTOR_COUNT ? fit : null;
}

/** Returns one centroid per grid cell, so that hours at one position weigh no more than minutes. */
export function mergeByCell(points: readonly PlanePoint[]): PlanePoint[] {
  const cells = new Map<string, PlanePoint[]>();
  for (const point of points) {
    const key = `${Math.round(point.x / CELL_SIZE_M)},${Math.round(point.y / CELL_SIZE_M)}`;
    const cell = cells.get(key);
    if (cell) cell.push(point);
    else cells.set(key, [point]);
  }
  return [...cells.values()].map(computeCentroid);
}

/** Returns the fit to a swing of several hours, if valid. It needs a longer arc, since the load varies along it. */
export function fitSlowSwing(blocks: readonly TrackBlock[], context: SwingContext): CircleFit | null {
  const cells = mergeByCell(blocks);
  const fit = cells.length >= MIN_CELL_COUNT ? fitCircle(cells) : null;
  return fit && fit.sweepDeg >= MIN_SLOW_SWEEP_DEG && isValidFit(fit, context) ? fit : null;
}

/** The boat cannot have stayed outside the circle of an anchor that holds. */
export function containsTrack({ centre, fitRadiusM }: SwingCircle, blocks: readonly TrackBlock[]): boolean {
  const overshootsM = blocks.map((block) => computePlaneDistanceM(centre, block) - fitRadiusM);
  for (let end = OVERSHOOT_BLOCK_COUNT; end <= overshootsM.length; end += 1) {
    const meanOvershootM = computeMean(overshootsM.slice(end - OVERSHOOT_BLOCK_COUNT, end), (value) => value);
    if (meanOvershootM > MAX_OVERSHOOT_M) return false;
  }
  return true;
}

/** A curved drag or a changing load can also fit a circle, but the boat yaws along the circle around its anchor. */
export function yawsAlongCircle({ centre }: SwingCircle, blocks: readonly TrackBlock[], maxErrorDeg: number): boolean {
  const yaws = blocks.flatMap((block) => {
    const { strengthM, noiseM } = measureYaw([block]);
    if (strengthM < Math.max(MIN_LOADED_YAW_M, MIN_YAW_NOISE_RATIO * noiseM)) return [];
    return { strengthM, radialM: Math.sqrt(Math.max(0, computeRadialStepVariance(block, centre) - noiseM ** 2)) };
  });
  if (yaws.length < MIN_YAWING_BLOCK_COUNT) return true;
  return (
    sum(yaws, ({ radialM }) => radialM) <=
    sum(yaws, ({ strengthM }) => strengthM) * Math.sin(maxErrorDeg * RADIANS_PER_DEGREE)
  );
}

export function isOfferableFit(fit: CircleFit, blocks: readonly TrackBlock[], context: SwingContext): boolean {
  return (
    isWiderThanBoatAndNoise(fit, context, MIN_OFFER_RADIUS_RESIDUALS) &&
    fit.uncertaintyM <= MAX_OFFER_UNCERTAINTY_M &&
    containsTrack(fit, blocks) &&
    yawsAlongCircle(fit, blocks, MAX_OFFER_YAW_ERROR_DEG)
  );
}
