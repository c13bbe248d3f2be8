import type { GeoBounds } from '../../../lib/savedCharts/savedChart';
import { SPACING } from '../../../theme/tokens';
import type { Viewport } from '../camera/fitCamera';
import { computePixelsPerDegree, unprojectOffset, type Camera } from '../camera/mercator';
import { FOOTER_HEIGHT } from '../ChartFooter';

/** Distances of the frame from the edges of the chart. */
export function getFrameInsets(topInset: number): { top: number; bottom: number; left: number; right: number } {
  return { top: topInset + SPACING.sm, bottom: FOOTER_HEIGHT + SPACING.xs, left: SPACING.lg, right: SPACING.lg };
}

/** Returns the area that lies inside the frame. */
export function computeFrameBounds(camera: Camera, { width, height, topInset }: Viewport): GeoBounds {
  const { top, bottom, left, right } = getFrameInsets(topInset);
  const northWest = unprojectOffset(camera, { x: left - width / 2, y: top - height / 2 });
  const { lat: south } = unprojectOffset(camera, { x: 0, y: height / 2 - bottom });
  const widthDeg = Math.min(360, (width - left - right) / computePixelsPerDegree(camera.zoom));
  return { west: northWest.lon, south, east: northWest.lon + widthDeg, north: northWest.lat };
}
