import type { PlanePoint } from '../../../lib/geo/geodesy';
import { clampToRange } from '../../../lib/limits';
import type { Size } from '../../chart/camera/mercator';

const SCALE_RANGE = { min: 1, max: 5 };

/** `x` and `y` are the offset of the photo's middle from the middle of the view, in points. */
export interface Zoom extends PlanePoint {
  readonly scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** The enlarged view never leaves a gap at its edges. */
export function panZoom({ scale, x, y }: Zoom, change: PlanePoint, { width, height }: Size): Zoom {
  const clampOffset = (offset: number, length: number): number => {
    const max = ((scale - 1) * length) / 2;
    return clampToRange(offset, { min: -max, max });
  };
  return { scale, x: clampOffset(x + change.x, width), y: clampOffset(y + change.y, height) };
}

/** The part of the photo under `focus`, which is measured from the top left corner, stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focus: PlanePoint, size: Size): Zoom {
  const scale = clampToRange(zoom.scale * factor, SCALE_RANGE);
  const growth = scale / zoom.scale - 1;
  const change = { x: (zoom.x - focus.x + size.width / 2) * growth, y: (zoom.y - focus.y + size.height / 2) * growth };
  return panZoom({ ...zoom, scale }, change, size);
}
