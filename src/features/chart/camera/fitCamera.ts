import { computeDestination, computeDistanceM, type LatLon } from '../../../lib/geo/geodesy';
import type { Circle } from '../../../lib/watch/types';
import type { ChartScene } from '../chartScene';
import { clampZoom, projectToOffset, unprojectOffset, type Camera, type PixelOffset, type Size } from './mercator';

const WORLD_CAMERA: Camera = { centre: { lat: 30, lon: 0 }, zoom: 1 };
const SURROUNDINGS_RADIUS_M = 180;
/** About the length of a fall-back from the drop position. */
const DROP_RADIUS_M = 50;
const MAX_FIT_ZOOM = 20.5;
/** The padding is this share of the free area's shorter side, up to the maximum. */
const PADDING_RATIO = 0.07;
const MAX_PADDING_PX = 32;
/** With the padding, this keeps the alarm ring clear of the attribution. */
export const BOTTOM_INSET_PX = 18;

export interface Viewport extends Size {
  /** Height of the strip at the top that controls cover. */
  readonly topInset: number;
}

interface Bounds {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

function listExtremes({ centre, radiusM }: Circle): LatLon[] {
  return [0, 90, 180, 270].map((bearingDeg) => computeDestination(centre, radiusM, bearingDeg));
}

/** Returns the positions that a fitted camera shows. */
export function listFitPositions(scene: ChartScene): LatLon[] {
  const { boat, circle, offeredCircle, creep, dropPosition, outermostPosition } = scene;
  const positions = [outermostPosition, creep?.from, creep?.to].filter((position) => position !== undefined);
  if (offeredCircle) positions.push(...listExtremes(offeredCircle));

  if (circle) {
    const radiusM = Math.max(circle.radiusM, scene.alarmRadiusM ?? 0);
    positions.push(...listExtremes({ centre: circle.centre, radiusM }));
    if (boat && computeDistanceM(circle.centre, boat.position) > radiusM) {
      positions.push(...listExtremes({ centre: boat.position, radiusM: boat.lengthM }));
    }
    return positions;
  }

  if (dropPosition) {
    return [...listExtremes({ centre: dropPosition, radiusM: DROP_RADIUS_M }), boat?.position ?? dropPosition];
  }

  const focus = boat?.position ?? scene.startPosition;
  if (focus) return [...positions, ...listExtremes({ centre: focus, radiusM: SURROUNDINGS_RADIUS_M })];

  const anchorages = (scene.anchorages ?? []).map((anchorage) => anchorage.position);
  if (anchorages[0]) positions.push(...listExtremes({ centre: anchorages[0], radiusM: SURROUNDINGS_RADIUS_M }));
  return [...positions, ...anchorages];
}

function computeBounds(offsets: readonly PixelOffset[]): Bounds {
  const xs = offsets.map((offset) => offset.x);
  const ys = offsets.map((offset) => offset.y);
  return { left: Math.min(...xs), right: Math.max(...xs), top: Math.min(...ys), bottom: Math.max(...ys) };
}

/** The inset never takes more than half of the height, so a chart that the keyboard squeezes still shows its subject. */
function getFreeArea({ width, height, topInset }: Viewport): Bounds {
  return {
    left: -width / 2,
    right: width / 2,
    top: Math.min(-BOTTOM_INSET_PX - 1, topInset - height / 2),
    bottom: height / 2 - BOTTOM_INSET_PX,
  };
}

export function fitCamera(positions: readonly LatLon[], viewport: Viewport): Camera {
  if (!positions[0]) return WORLD_CAMERA;

  const reference: Camera = { centre: positions[0], zoom: 0 };
  const { left, right, top, bottom } = computeBounds(positions.map((position) => projectToOffset(reference, position)));
  const area = getFreeArea(viewport);
  const height = area.bottom - area.top;
  const padding = Math.min(MAX_PADDING_PX, PADDING_RATIO * Math.min(viewport.width, height));
  const scale = Math.min((viewport.width - 2 * padding) / (right - left), (height - 2 * padding) / (bottom - top));
  const zoom = clampZoom(Math.min(MAX_FIT_ZOOM, Math.log2(scale)));

  const middle = unprojectOffset(reference, { x: (left + right) / 2, y: (top + bottom) / 2 });
  return { centre: unprojectOffset({ centre: middle, zoom }, { x: 0, y: -(area.top + area.bottom) / 2 }), zoom };
}

export function areAllVisible(positions: readonly LatLon[], camera: Camera, viewport: Viewport): boolean {
  const area = getFreeArea(viewport);
  return positions.every((position) => {
    const { x, y } = projectToOffset(camera, position);
    return x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;
  });
}
