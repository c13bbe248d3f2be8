import { extent, greatest, pairs, sort } from 'd3-array';

import type { LatLon } from '../../../lib/geo/geodesy';
import { clampToRange } from '../../../lib/limits';
import { clampZoom, projectToOffset, unprojectOffset, type Camera, type PixelOffset, type Size } from './mercator';

const WORLD_CAMERA: Camera = { centre: { lat: 30, lon: 0 }, zoom: 1 };
const MAX_FIT_ZOOM = 20.5;
/** The padding is this fraction of the free area's shorter side, within a range that leaves room for a label. */
const PADDING_RATIO = 0.07;
const MIN_PADDING_PX = 10;
const MAX_PADDING_PX = 32;
const MIN_FREE_HEIGHT_PX = 48;
/** With the padding, this keeps the alarm ring and its label clear of the attribution. */
export const BOTTOM_INSET_PX = 28;

export interface Viewport extends Size {
  /** Height of the strip at the top that controls cover. */
  readonly topInset: number;
  /** Size of the area in the top right corner that buttons cover. */
  readonly cornerInset?: Size;
}

/** In pixels from the centre of the viewport. */
interface Bounds {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

/** The area keeps a minimum height, so a chart that the keyboard squeezes still shows its subject. */
function getFreeArea({ width, height, topInset }: Viewport): Bounds {
  const bottom = height / 2 - BOTTOM_INSET_PX;
  return {
    left: -width / 2,
    right: width / 2,
    top: Math.min(topInset - height / 2, bottom - MIN_FREE_HEIGHT_PX),
    bottom,
  };
}

function isUnderCorner({ x, y }: PixelOffset, { width, height, cornerInset }: Viewport): boolean {
  return cornerInset !== undefined && x > width / 2 - cornerInset.width && y < cornerInset.height - height / 2;
}

/** Returns the middle of the shortest range of longitudes that contains `positions`: opposite their widest gap. */
function findMiddleLongitude(positions: readonly LatLon[]): number {
  const longitudes = sort(positions.map(({ lon }) => lon));
  const [west, east] = greatest(pairs([...longitudes, longitudes[0]! + 360]), ([from, to]) => to - from)!;
  return (west + east) / 2 - 180;
}

function fitIntoArea(positions: readonly LatLon[], area: Bounds, minPaddingPx: number): Camera {
  const reference: Camera = { centre: { lat: 0, lon: findMiddleLongitude(positions) }, zoom: 0 };
  const offsets = positions.map((position) => projectToOffset(reference, position));
  const [left = 0, right = 0] = extent(offsets, ({ x }) => x);
  const [top = 0, bottom = 0] = extent(offsets, ({ y }) => y);

  const width = area.right - area.left;
  const height = area.bottom - area.top;
  const padding = clampToRange(PADDING_RATIO * Math.min(width, height), { min: minPaddingPx, max: MAX_PADDING_PX });
  const scale = Math.min((width - 2 * padding) / (right - left), (height - 2 * padding) / (bottom - top));
  const zoom = clampZoom(Math.min(MAX_FIT_ZOOM, Math.log2(scale)));

  const middle = unprojectOffset(reference, { x: (left + right) / 2, y: (top + bottom) / 2 });
  const centreOffset = { x: -(area.left + area.right) / 2, y: -(area.top + area.bottom) / 2 };
  return { centre: unprojectOffset({ centre: middle, zoom }, centreOffset), zoom };
}

/** Uses the full width unless that puts a position under the buttons. */
export function fitCamera(positions: readonly LatLon[], viewport: Viewport, minPaddingPx = MIN_PADDING_PX): Camera {
  if (positions.length === 0) return WORLD_CAMERA;
  const area = getFreeArea(viewport);
  const camera = fitIntoArea(positions, area, minPaddingPx);
  if (!positions.some((position) => isUnderCorner(projectToOffset(camera, position), viewport))) return camera;
  return fitIntoArea(positions, { ...area, right: area.right - (viewport.cornerInset?.width ?? 0) }, minPaddingPx);
}

export function areAllVisible(positions: readonly LatLon[], camera: Camera, viewport: Viewport): boolean {
  const area = getFreeArea(viewport);
  return positions.every((position) => {
    const { x, y } = projectToOffset(camera, position);
    return x >= area.left && x <= area.right && y >= area.top && y <= area.bottom && !isUnderCorner({ x, y }, viewport);
  });
}
