import { useMemo } from 'react';

import { listMarkedAlarms } from '../../../lib/log/alarmLogPolicy';
import { findOutermostPosition, getChangeAt, listFailedPositions } from '../../../lib/log/replay';
import type { LogEntry } from '../../../lib/log/types';
import { sliceDisplayTrack } from '../../../lib/track/displayTrack';
import { computeAlarmRadiusM } from '../../../lib/watch/boundary';
import type { TimedPosition } from '../../../lib/watch/fix';
import type { ChartScene } from '../../chart/chartScene';

/** The entry as it stood at `timeMs`. */
export function useReplayScene(entry: LogEntry, timeMs: number): ChartScene {
  const outermostPosition = useMemo(() => findOutermostPosition(entry), [entry]);

  return useMemo(() => {
    const track = sliceDisplayTrack(entry.track, timeMs);
    const position = track.recent.at(-1) ?? entry.startPosition;
    const { circle, isCentreAnchor, boatLengthM, zones } = getChangeAt(entry, timeMs);
    const isPast = (event: TimedPosition): boolean => event.timeMs <= timeMs;
    return {
      boat: { position, accuracyM: null, lengthM: boatLengthM, isStale: false },
      circle,
      isCentreAnchor,
      alarmRadiusM: computeAlarmRadiusM(circle.radiusM, boatLengthM, entry.meanAccuracyM),
      zones,
      startPosition: entry.startPosition,
      track,
      dropTrack: entry.dropTrack.length > 0 ? [...entry.dropTrack, entry.startPosition] : undefined,
      alarmPositions: listMarkedAlarms(entry.alarms).filter(isPast),
      failedPositions: listFailedPositions(entry).filter(isPast),
      outermostPosition,
    };
  }, [entry, timeMs, outermostPosition]);
}
