import { useMemo } from 'react';

import { findOutermostPosition, getCircleAt, listMarkedAlarms } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { sliceDisplayTrack } from '../../../lib/track/displayTrack';
import { computeAlarmRadiusM } from '../../../lib/watch/boundary';
import type { ChartScene } from '../../chart/chartScene';

/** The entry as it stood at `timeMs`. */
export function useReplayScene(entry: LogEntry, timeMs: number): ChartScene {
  const outermostPosition = useMemo(() => findOutermostPosition(entry), [entry]);

  return useMemo(() => {
    const track = sliceDisplayTrack(entry.track, timeMs);
    const position = track.recent.at(-1) ?? entry.startPosition;
    const circle = getCircleAt(entry, timeMs);
    return {
      boat: { position, accuracyM: null, lengthM: entry.setup.boatLengthM, isStale: false },
      circle,
      alarmRadiusM: computeAlarmRadiusM(circle.radiusM, entry.setup.boatLengthM, entry.meanAccuracyM),
      startPosition: entry.startPosition,
      track,
      dropTrack: entry.dropTrack.length > 0 ? [...entry.dropTrack, entry.startPosition] : undefined,
      alarmPositions: listMarkedAlarms(entry).filter((alarm) => alarm.timeMs <= timeMs),
      outermostPosition,
    };
  }, [entry, timeMs, outermostPosition]);
}
