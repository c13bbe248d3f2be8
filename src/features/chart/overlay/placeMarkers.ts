import type { LatLon } from '../../../lib/geo/geodesy';
import { projectToOffset, unprojectOffset, type Camera, type PixelOffset } from '../camera/mercator';

/** The outlines of two markers plus a gap. */
const CLEARANCE_PX = 4;
const SEARCH_STEP_PX = 4;
const MAX_DISPLACEMENT_PX = 64;
/** Added to the direction away from the obstacle, in order of preference. */
const TURNS_RAD = [0, 1, -1, 2, -2, 3, -3, 4].map((step) => (step * Math.PI) / 4);
const UP_RAD = -Math.PI / 2;

/** The disc that a symbol covers on the screen. */
export interface Footprint {
  readonly position: LatLon;
  readonly radiusPx: number;
}

interface Disc extends PixelOffset {
  readonly radiusPx: number;
}

function findOverlap(disc: Disc, others: readonly Disc[]): Disc | undefined {
  return others.find(
    ({ x, y, radiusPx }) => Math.hypot(x - disc.x, y - disc.y) < radiusPx + disc.radiusPx + CLEARANCE_PX,
  );
}

/**
 * Returns the position nearest to `marker.position` at which the marker overlaps none of `occupied`: that object itself
 * if it is free, and null if no position within `MAX_DISPLACEMENT_PX` is.
 */
export function findFreePosition(marker: Footprint, occupied: readonly Footprint[], zoom: number): LatLon | null {
  const { position, radiusPx } = marker;
  const camera: Camera = { centre: position, zoom };
  const discs = occupied.map((other) => ({ ...projectToOffset(camera, other.position), radiusPx: other.radiusPx }));
  const obstacle = findOverlap({ x: 0, y: 0, radiusPx }, discs);
  if (!obstacle) return position;

  const awayRad = Math.hypot(obstacle.x, obstacle.y) < 1 ? UP_RAD : Math.atan2(-obstacle.y, -obstacle.x);
  for (let distancePx = SEARCH_STEP_PX; distancePx <= MAX_DISPLACEMENT_PX; distancePx += SEARCH_STEP_PX) {
    for (const turnRad of TURNS_RAD) {
      const offset = { x: distancePx * Math.cos(awayRad + turnRad), y: distancePx * Math.sin(awayRad + turnRad) };
      if (!findOverlap({ ...offset, radiusPx }, discs)) return unprojectOffset(camera, offset);
    }
  }
  return null;
}
