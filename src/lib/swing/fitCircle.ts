import { z } from 'zod/v3';

import { RADIANS_PER_DEGREE, type PlanePoint } from '../geo/geodesy';
import { computeDirectionRad } from './plane';
import {
  computeCovariance,
  computeMean,
  computePrincipalAxes,
  computeStandardDeviation,
  fitGradient,
} from './statistics';
import { planePointSchema } from './types';

export interface FitPoint extends PlanePoint {
  /** For a mean of several samples, their root mean square distance from it. The mean of an arc lies inside the arc. */
  readonly spreadM?: number;
}

export const circleFitSchema = z.object({
  centre: planePointSchema,
  fitRadiusM: z.number(),
  sweepDeg: z.number(),
  /** Root mean square of the radial errors. */
  residualM: z.number(),
  /** Standard error of the centre in its worst direction. It is large for a short or noisy arc. */
  uncertaintyM: z.number(),
});
export type CircleFit = Readonly<z.infer<typeof circleFitSchema>>;

const MAX_ITERATION_COUNT = 8;
const CONVERGED_STEP_M = 0.02;
/** GPS error is correlated over about 5 minutes, so an hour holds 12 independent errors however many points it has. */
const INDEPENDENT_ERROR_COUNT = 12;
export const SECTOR_WIDTH_DEG = 15;

/** Kåsa's method: on a circle, `(x² + y²) / 2` is linear in `x` and `y`, and its gradient is the centre. */
function fitCentreAlgebraically(points: readonly PlanePoint[]): PlanePoint {
  return fitGradient(points.map(({ x, y }) => ({ x, y, value: (x * x + y * y) / 2 })));
}

/** Returns the unit vector from `centre` to each point, with the root mean square distance of its samples as `value`. */
function computeRadials(points: readonly FitPoint[], centre: PlanePoint): (PlanePoint & { value: number })[] {
  return points.map((point) => {
    const distanceM = Math.hypot(point.x - centre.x, point.y - centre.y, point.spreadM ?? 0);
    return { x: (point.x - centre.x) / distanceM, y: (point.y - centre.y) / distanceM, value: distanceM };
  });
}

/** Gauss-Newton on the radial errors. The algebraic fit alone shrinks the circle of a short, noisy arc. */
function refineCentre(points: readonly FitPoint[], initialCentre: PlanePoint): PlanePoint {
  let centre = initialCentre;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const step = fitGradient(computeRadials(points, centre));
    centre = { x: centre.x + step.x, y: centre.y + step.y };
    if (!(Math.hypot(step.x, step.y) > CONVERGED_STEP_M)) break;
  }
  return centre;
}

/** Returns 360° minus the largest angular gap between the points. */
export function computeSweepDeg(points: readonly PlanePoint[], centre: PlanePoint): number {
  const anglesRad = points.map((point) => computeDirectionRad(centre, point)).sort((a, b) => a - b);
  const wrappedFirstRad = Math.min(...anglesRad) + 2 * Math.PI;
  const gapsRad = anglesRad.map((angleRad, index) => (anglesRad[index + 1] ?? wrappedFirstRad) - angleRad);
  return 360 - Math.max(...gapsRad) / RADIANS_PER_DEGREE;
}

/** Least-squares circle. Returns null if the points determine none, as when they are identical or collinear. */
export function fitCircle(points: readonly FitPoint[]): CircleFit | null {
  const centre = refineCentre(points, fitCentreAlgebraically(points));
  const radials = computeRadials(points, centre);
  // The centre moves this many metres per metre of radial error.
  const dilution = 1 / Math.sqrt(computePrincipalAxes(computeCovariance(radials)).minor);
  if (!Number.isFinite(dilution)) return null;

  const residualM = computeStandardDeviation(radials.map(({ value }) => value));
  return {
    centre,
    fitRadiusM: computeMean(radials, ({ value }) => value),
    sweepDeg: computeSweepDeg(points, centre),
    residualM,
    uncertaintyM: (residualM * dilution) / Math.sqrt(INDEPENDENT_ERROR_COUNT),
  };
}

/** Returns the indices of the sectors around `centre` that contain a point. */
export function listVisitedSectors(points: readonly PlanePoint[], centre: PlanePoint): number[] {
  const sectorWidthRad = SECTOR_WIDTH_DEG * RADIANS_PER_DEGREE;
  return [
    ...new Set(points.map((point) => Math.floor((computeDirectionRad(centre, point) + Math.PI) / sectorWidthRad))),
  ];
}
