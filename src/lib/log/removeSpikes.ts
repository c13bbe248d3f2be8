import { MINUTE_MS } from '../time';
import { countSpikePoints } from '../track/spikes';
import type { TimedPosition } from '../watch/fix';

/** A spike is recognised only with the points around it, so a part of a track is read with this margin on each side. */
export const SPIKE_MARGIN_MS = MINUTE_MS;

/** `points` must be in order of time. */
export function removeSpikes<Point extends TimedPosition>(points: readonly Point[]): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    keptPoints.length -= countSpikePoints(keptPoints, point);
    keptPoints.push(point);
  }
  return keptPoints;
}
