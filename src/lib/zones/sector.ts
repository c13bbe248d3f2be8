import { range } from 'd3-array';

import { computeDestination, normaliseBearing, type LatLon } from '../geo/geodesy';
import { clampToRange } from '../limits';
import type { Zone } from '../watch/zone';
import type { Corners } from './polygon';

/** The piece of a ring from the true bearing `startDeg`, clockwise through `sweepDeg`. */
export type Sector = NonNullable<Zone['sector']>;

const SWEEP_RANGE_DEG = { min: 10, max: 340 };
/** Together the two arcs have 38 corners, which is within `MAX_CORNER_COUNT`. */
const OUTER_SEGMENT_COUNT = 24;
const INNER_SEGMENT_COUNT = 12;

export function listSectorCorners({ centre, innerRadiusM, outerRadiusM, startDeg, sweepDeg }: Sector): Corners {
  const listArcCorners = (radiusM: number, segmentCount: number): LatLon[] =>
    range(segmentCount + 1).map((index) =>
      computeDestination(centre, radiusM, startDeg + (sweepDeg * index) / segmentCount),
    );
  return [
    ...listArcCorners(outerRadiusM, OUTER_SEGMENT_COUNT),
    ...listArcCorners(innerRadiusM, INNER_SEGMENT_COUNT).reverse(),
  ];
}

/** `sideIndex` 0 is the side at `startDeg`, and 1 the other. */
export function getSideBearingDeg({ startDeg, sweepDeg }: Sector, sideIndex: number): number {
  return normaliseBearing(startDeg + sideIndex * sweepDeg);
}

/** Turns one side clockwise by `angleDeg`, or the whole sector if `sideIndex` is null. A side never passes the other. */
export function turnSector(sector: Sector, sideIndex: number | null, angleDeg: number): Sector {
  const { startDeg, sweepDeg } = sector;
  if (sideIndex === null) return { ...sector, startDeg: normaliseBearing(startDeg + angleDeg) };
  if (sideIndex === 1) return { ...sector, sweepDeg: clampToRange(sweepDeg + angleDeg, SWEEP_RANGE_DEG) };
  const nextSweepDeg = clampToRange(sweepDeg - angleDeg, SWEEP_RANGE_DEG);
  return { ...sector, startDeg: normaliseBearing(startDeg + sweepDeg - nextSweepDeg), sweepDeg: nextSweepDeg };
}
