// The boat's distance from the centre over time, reduced to a bounded number of bins.
import { computeDistanceM } from '../geo/geodesy';
import type { TrackVertex } from '../track/displayTrack';
import { FIX_INTERVAL_MS } from '../watch/fix';
import { findChangeAt, isInterruptedAt, listInterruptions, type HistoryChange } from './watchHistory';

export const MAX_BIN_COUNT = 160;

export interface DistanceBin {
  /** Time of the bin's last vertex. */
  readonly timeMs: number;
  readonly minDistanceM: number;
  readonly maxDistanceM: number;
  /** Differs between two bins if a gap in the track or an interruption separates them. */
  readonly segmentKey: string;
}

/** The result changes only when `durationMs` doubles, so the bins of a growing track can be cached. */
export function computeBinDurationMs(durationMs: number): number {
  return FIX_INTERVAL_MS * 2 ** Math.ceil(Math.log2(Math.max(1, durationMs / FIX_INTERVAL_MS / MAX_BIN_COUNT)));
}

/** Each distance is measured from the centre that was armed at the time. Vertices of an interruption are omitted. */
export function computeDistanceBins(
  vertices: readonly TrackVertex[],
  changes: readonly HistoryChange[],
  binDurationMs: number,
): DistanceBin[] {
  const interruptions = listInterruptions(changes);
  const bins = new Map<string, DistanceBin>();
  for (const vertex of vertices) {
    const { timeMs, segmentIndex } = vertex;
    const centre = findChangeAt(changes, timeMs)?.circle.centre;
    if (!centre || isInterruptedAt(interruptions, timeMs)) continue;
    const segmentKey = `${segmentIndex} ${interruptions.findLastIndex(({ endMs }) => endMs <= timeMs)}`;
    const binKey = `${segmentKey} ${Math.floor(timeMs / binDurationMs)}`;
    const distanceM = computeDistanceM(centre, vertex);
    const { minDistanceM = distanceM, maxDistanceM = distanceM } = bins.get(binKey) ?? {};
    bins.set(binKey, {
      timeMs,
      minDistanceM: Math.min(minDistanceM, distanceM),
      maxDistanceM: Math.max(maxDistanceM, distanceM),
      segmentKey,
    });
  }
  return [...bins.values()];
}
