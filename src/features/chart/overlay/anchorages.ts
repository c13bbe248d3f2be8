import type { LatLon } from '../../../lib/geo/geodesy';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { projectToOffset } from '../camera/mercator';
import type { ChartAnchorage } from '../chartScene';

const CELL_SIZE_PX = 24;
const NEIGHBOUR_STEPS = [-1, 0, 1];

/** Leaves out each anchorage whose marker would overlap that of an earlier one at `zoom`. */
export function selectDrawnAnchorages(anchorages: readonly ChartAnchorage[], zoom: number): ChartAnchorage[] {
  const blockedCells = new Set<string>();
  return anchorages.filter(({ position }) => {
    const { x, y } = projectToOffset({ centre: { lat: 0, lon: 0 }, zoom }, position);
    const column = Math.floor(x / CELL_SIZE_PX);
    const row = Math.floor(y / CELL_SIZE_PX);
    if (blockedCells.has(`${column},${row}`)) return false;
    for (const columnStep of NEIGHBOUR_STEPS) {
      for (const rowStep of NEIGHBOUR_STEPS) blockedCells.add(`${column + columnStep},${row + rowStep}`);
    }
    return true;
  });
}

/** Returns the nearest anchorage whose touch target contains `pressPosition`. */
export function findPressedAnchorage(
  anchorages: readonly ChartAnchorage[],
  pressPosition: LatLon,
  zoom: number,
): ChartAnchorage | null {
  let nearest: ChartAnchorage | null = null;
  let nearestDistancePx = MIN_TARGET_SIZE / 2;
  for (const anchorage of anchorages) {
    const { x, y } = projectToOffset({ centre: pressPosition, zoom }, anchorage.position);
    if (Math.hypot(x, y) > nearestDistancePx) continue;
    nearest = anchorage;
    nearestDistancePx = Math.hypot(x, y);
  }
  return nearest;
}
