import { cross } from 'd3-array';

import { computeDistanceM, type LatLon } from '../../../lib/geo/geodesy';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { projectToOffset, type PixelOffset } from '../camera/mercator';
import type { ChartAnchorage, ChartEarlierAnchor } from '../chartScene';
import { createPoint, type ChartFeature } from './features';

/** The diameter of a marker with its outline. It is also the cell size of the spatial index. */
const MIN_SPACING_PX = 26;
const NEIGHBOUR_CELLS = cross([0, -1, 1], [0, -1, 1]);
const SAME_POSITION_TOLERANCE_M = 1;

/** Leaves out each anchorage whose marker would overlap that of an earlier one at `zoom`. */
export function selectDrawnAnchorages(anchorages: readonly ChartAnchorage[], zoom: number): ChartAnchorage[] {
  const offsetsByCell = new Map<string, PixelOffset[]>();
  const listOffsets = (column: number, row: number): PixelOffset[] => offsetsByCell.get(`${column},${row}`) ?? [];
  return anchorages.filter(({ position }) => {
    const { x, y } = projectToOffset({ centre: { lat: 0, lon: 0 }, zoom }, position);
    const column = Math.floor(x / MIN_SPACING_PX);
    const row = Math.floor(y / MIN_SPACING_PX);
    const hasOverlap = NEIGHBOUR_CELLS.some(([columnStep, rowStep]) =>
      listOffsets(column + columnStep, row + rowStep).some(
        (other) => Math.hypot(other.x - x, other.y - y) < MIN_SPACING_PX,
      ),
    );
    if (!hasOverlap) offsetsByCell.set(`${column},${row}`, [...listOffsets(column, row), { x, y }]);
    return !hasOverlap;
  });
}

/** An anchorage that is also in `earlierAnchors` already has a marker. */
export function buildAnchorageFeatures(
  anchorages: readonly ChartAnchorage[],
  earlierAnchors: readonly ChartEarlierAnchor[] = [],
): ChartFeature[] {
  const isEarlierAnchor = (position: LatLon): boolean =>
    earlierAnchors.some((anchor) => computeDistanceM(anchor.position, position) < SAME_POSITION_TOLERANCE_M);
  return anchorages.flatMap(({ position }) => (isEarlierAnchor(position) ? [] : createPoint('anchorage', position)));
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
