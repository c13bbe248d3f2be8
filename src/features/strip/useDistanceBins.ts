import { useMemo } from 'react';

import { computeBinDurationMs, computeDistanceBins, type DistanceBin } from '../../lib/history/distanceBins';
import type { HistoryChange } from '../../lib/history/watchHistory';
import type { DisplayTrack } from '../../lib/track/displayTrack';

/** A new fix recomputes only the bins of `track.recent`. */
export function useDistanceBins(
  { older, recent }: DisplayTrack,
  changes: readonly HistoryChange[],
  durationMs: number,
): DistanceBin[] {
  const binDurationMs = computeBinDurationMs(durationMs);
  const olderBins = useMemo(() => computeDistanceBins(older, changes, binDurationMs), [older, changes, binDurationMs]);
  return useMemo(
    () => [...olderBins, ...computeDistanceBins(recent, changes, binDurationMs)],
    [olderBins, recent, changes, binDurationMs],
  );
}
