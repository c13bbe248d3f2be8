// Creep of a swinging boat: the centre of the fitted circle moves.
import { z } from 'zod/v3';

import { MINUTE_MS } from '../time';
import { circleFitSchema, listVisitedSectors, type CircleFit } from './fitCircle';
import { MIN_SECTOR_COUNT } from './locateAnchor';
import { computePlaneDistanceM } from './plane';
import { selectAfter } from './track';
import type { CreepDetection, SwingContext, TimedPoint } from './types';

export const MIN_INTERVAL_MS = 30 * MINUTE_MS;
const MIN_DISPLACEMENT_M = 5;
const MIN_DISPLACEMENT_RESIDUALS = 2;
const MIN_RADIUS_BOAT_LENGTHS = 2;

export const timedFitSchema = circleFitSchema.extend({
  timeMs: z.number(),
  /** The sectors visited in the last `MIN_INTERVAL_MS`. Compared fits do not overlap in this interval. */
  sectors: z.array(z.number()),
});
type TimedFit = Readonly<z.infer<typeof timedFitSchema>>;

export function createTimedFit(fit: CircleFit, points: readonly TimedPoint[], timeMs: number): TimedFit {
  return { ...fit, timeMs, sectors: listVisitedSectors(selectAfter(points, timeMs - MIN_INTERVAL_MS), fit.centre) };
}

/** Different arcs have different errors, so only a repeat of the same arc shows that the centre has moved. */
function hasSharedArc(earlier: TimedFit, latest: TimedFit): boolean {
  return latest.sectors.filter((sector) => earlier.sectors.includes(sector)).length >= MIN_SECTOR_COUNT;
}

/** The change of radius counts as error: a rising load straightens the chain, and the centre moves back by as much. */
function exceedsFitError(earlier: TimedFit, latest: TimedFit): boolean {
  const uncertaintyM = Math.hypot(earlier.uncertaintyM, latest.uncertaintyM);
  const radiusChangeM = Math.abs(latest.fitRadiusM - earlier.fitRadiusM);
  return computePlaneDistanceM(earlier.centre, latest.centre) > uncertaintyM + radiusChangeM;
}

/** In a calm the boat draws small circles around points on its chain, and these move while the anchor holds. */
function isFullSwing({ fitRadiusM }: TimedFit, { boatLengthM }: SwingContext): boolean {
  return fitRadiusM >= MIN_RADIUS_BOAT_LENGTHS * boatLengthM;
}

export function exceedsMinDisplacement(earlier: CircleFit, latest: CircleFit): boolean {
  const limitM = Math.max(MIN_DISPLACEMENT_M, MIN_DISPLACEMENT_RESIDUALS * latest.residualM);
  return computePlaneDistanceM(earlier.centre, latest.centre) > limitM;
}

function hasCentreMoved(earlier: TimedFit, latest: TimedFit): boolean {
  return exceedsMinDisplacement(earlier, latest) && exceedsFitError(earlier, latest) && hasSharedArc(earlier, latest);
}

/**
 * Compares `latest` with each fit from at least 30 minutes earlier, newest first. The newest alone would miss a single
 * slip, which takes an hour to pass through the fit window.
 */
export function detectCentreShift(
  earlierFits: readonly TimedFit[],
  latest: TimedFit,
  context: SwingContext,
): CreepDetection | null {
  if (!isFullSwing(latest, context)) return null;
  const earlier = earlierFits
    .filter((fit) => latest.timeMs - fit.timeMs >= MIN_INTERVAL_MS && isFullSwing(fit, context))
    .reverse()
    .find((fit) => hasCentreMoved(fit, latest));
  return earlier ? { from: earlier.centre, to: latest.centre, durationMs: latest.timeMs - earlier.timeMs } : null;
}
