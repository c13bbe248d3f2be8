// Tells a swing out of the watch circle from a drag out of it.
import type { PlanePoint } from '../geo/geodesy';
import { SECTOR_WIDTH_DEG, fitCircle, listVisitedSectors, type CircleFit, type FitPoint } from './fitCircle';
import { MAX_OVERSHOOT_M, containsTrack, isWiderThanBoatAndNoise, mergeByCell, yawsAlongCircle } from './locateAnchor';
import { computePlaneDistanceM } from './plane';
import { computeFilteredPosition } from './recentTrack';
import type { MeanPoint, TrackBlock } from './track';
import type { SwingCircle, SwingContext, TimedPoint } from './types';

const MIN_SWEEP_DEG = 60;
const MIN_VISITED_SWEEP_FRACTION = 0.9;
const MIN_RADIUS_RESIDUALS = 8;
/** The longest rode that is assumed when the chain is unknown. */
const MAX_RADIUS_BOAT_LENGTHS = 8;
/** The error of a Classic centre: the phone's distance from the bow and a few degrees of bearing. */
const MAX_ANCHOR_ERROR_BOAT_LENGTHS = 2;
const MAX_UNCERTAINTY_M = 11;
const MAX_RADIAL_ERROR_M = 10;
const MAX_YAW_ERROR_DEG = 15;

function hasPlausibleRadius(fit: CircleFit, context: SwingContext): boolean {
  const { scopeM, boatLengthM } = context;
  const maxRadiusM = scopeM === null ? MAX_RADIUS_BOAT_LENGTHS * boatLengthM : scopeM + boatLengthM;
  return fit.fitRadiusM <= maxRadiusM && isWiderThanBoatAndNoise(fit, context, MIN_RADIUS_RESIDUALS);
}

/** An anchor without a reach was placed by eye or has no chain length, and is too inexact to refute a fit. */
function isNearKnownAnchor({ centre }: CircleFit, { anchor, boatLengthM }: SwingContext): boolean {
  if (!anchor || anchor.reachM === null) return true;
  return computePlaneDistanceM(anchor.position, centre) <= MAX_ANCHOR_ERROR_BOAT_LENGTHS * boatLengthM;
}

export function isBeyondCircle(boat: PlanePoint, { centre, fitRadiusM }: SwingCircle): boolean {
  return computePlaneDistanceM(centre, boat) > fitRadiusM + MAX_OVERSHOOT_M;
}

/** A circle also passes through a short arc and one distant position. */
function isTravelled({ centre, sweepDeg }: CircleFit, arc: readonly FitPoint[]): boolean {
  return listVisitedSectors(arc, centre).length * SECTOR_WIDTH_DEG >= MIN_VISITED_SWEEP_FRACTION * sweepDeg;
}

/** A fast drag leaves too few points to raise the residual, so each point is checked. */
function followsCircle({ centre, fitRadiusM }: CircleFit, arc: readonly FitPoint[]): boolean {
  return arc.every((point) => Math.abs(computePlaneDistanceM(centre, point) - fitRadiusM) <= MAX_RADIAL_ERROR_M);
}

/** The filtered position lags a boat that has just begun to drag, so the newest sample is checked too. */
function endsOnCircle(fit: CircleFit, samples: readonly TimedPoint[]): boolean {
  return [computeFilteredPosition(samples), ...samples.slice(-1)].every((point) => !isBeyondCircle(point, fit));
}

/** Returns the circle on which the boat has reached its position, or null if its track is not a clean arc. */
export function fitSwingExit(
  { points, blocks }: { readonly points: readonly MeanPoint[]; readonly blocks: readonly TrackBlock[] },
  recentSamples: readonly TimedPoint[],
  context: SwingContext,
): CircleFit | null {
  function fitArc(arc: readonly FitPoint[]): CircleFit | null {
    const fit = fitCircle(arc);
    const isCleanArc =
      fit !== null &&
      fit.sweepDeg >= MIN_SWEEP_DEG &&
      isTravelled(fit, arc) &&
      fit.uncertaintyM <= MAX_UNCERTAINTY_M &&
      followsCircle(fit, arc) &&
      hasPlausibleRadius(fit, context) &&
      isNearKnownAnchor(fit, context) &&
      endsOnCircle(fit, recentSamples) &&
      containsTrack(fit, blocks) &&
      yawsAlongCircle(fit, blocks, MAX_YAW_ERROR_DEG);
    return isCleanArc ? fit : null;
  }
  // A tide takes longer than the hour that `points` cover.
  return fitArc(points) ?? fitArc(mergeByCell([...blocks, ...points]));
}
