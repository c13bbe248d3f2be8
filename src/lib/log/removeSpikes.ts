import { countSpikePoints } from '../track/spikes';
import type { TimedPosition } from '../watch/fix';

/** `points` must be in order of time. */
export function removeSpikes<Point extends TimedPosition>(points: readonly Point[]): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    keptPoints.length -= countSpikePoints(keptPoints, point);
    keptPoints.push(point);
  }
  return keptPoints;
}
