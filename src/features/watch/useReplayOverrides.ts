import { useMemo } from 'react';

import { findChangeAt } from '../../lib/history/watchHistory';
import { sliceDisplayTrack } from '../../lib/track/displayTrack';
import { computeAlarmRadiusM } from '../../lib/watch/boundary';
import { useWatchModel } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';

/** The fields of the running watch's scene that differed at `timeMs`. Undefined if `timeMs` is null. */
export function useReplayOverrides(timeMs: number | null): ChartScene | undefined {
  const fields = useWatchModel(({ watch, track, history }) =>
    timeMs !== null && watch && track && history
      ? { track, changes: history.changes, fix: watch.fix, boatLengthM: watch.settings.boatLengthM }
      : null,
  );

  return useMemo(() => {
    if (timeMs === null || !fields) return undefined;
    const { changes, fix, boatLengthM } = fields;
    const track = sliceDisplayTrack(fields.track, timeMs);
    const position = track.recent.at(-1);
    const circle = findChangeAt(changes, timeMs)?.circle;
    if (!position || !circle) return undefined;
    return {
      track,
      circle,
      alarmRadiusM: computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM),
      // Grey, because it is not the current position.
      boat: { position, accuracyM: null, lengthM: boatLengthM, isStale: true },
      outermostPosition: fix,
      isAlarming: false,
      creep: undefined,
      driftBearingDeg: undefined,
    };
  }, [fields, timeMs]);
}
