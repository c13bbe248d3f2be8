import { readWatchHistory } from '../../lib/db/readWatchHistory';
import { readRunningTrack } from '../../lib/db/trackOverview';
import { appendToHistory, type WatchHistory } from '../../lib/history/watchHistory';
import { appendToDisplayTrack, createDisplayTrack, type DisplayTrack } from '../../lib/track/displayTrack';
import type { WatchRecord, WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** The running watch's track and history, for the chart and the strip. The background task never loads them. */
export interface LiveTrack {
  /** Starts the track of a new watch. */
  startTrack(state: WatchState): void;
  /** Call it off the watch queue, so that a week of points never delays an alarm. */
  loadTrack(state: WatchState): Promise<void>;
  applyTransition(transition: WatchTransition): void;
}

interface Recording {
  readonly track: DisplayTrack;
  readonly history: WatchHistory;
}

/** Skips the records that `recording` already holds. */
function appendRecords({ track, history }: Recording, records: readonly WatchRecord[]): Recording {
  const lastTimeMs = track.recent.at(-1)?.timeMs ?? -Infinity;
  const points = records.flatMap((record) =>
    record.type === 'trackPoint' && record.fix.timeMs > lastTimeMs ? record.fix : [],
  );
  return { track: points.reduce(appendToDisplayTrack, track), history: records.reduce(appendToHistory, history) };
}

export function createLiveTrack({ database, stores, faults }: ServiceDependencies): LiveTrack {
  let recording: Recording | null = null;
  /** The records that arrive while the stored ones are read. Null unless a read is under way. */
  let arrivedRecords: WatchRecord[] | null = null;

  function setRecording(nextRecording: Recording | null): void {
    recording = nextRecording;
    arrivedRecords = null;
    stores.watch.setState(recording ?? { track: null, history: null });
  }

  async function loadTrack(state: WatchState): Promise<void> {
    if (recording) return;
    const newRecords: WatchRecord[] = [];
    arrivedRecords = newRecords;
    const track = await readRunningTrack(database, state);
    const history = await readWatchHistory(database, state.id);
    if (arrivedRecords === newRecords) setRecording(appendRecords({ track, history }, newRecords));
  }

  return {
    loadTrack,
    startTrack({ fix, circle, startedAtMs }) {
      const history: WatchHistory = { changes: [{ kind: 'started', timeMs: startedAtMs, circle }], alarms: [] };
      setRecording({ track: createDisplayTrack([fix]), history });
    },
    applyTransition({ state, records }) {
      if (state.endedAtMs !== null) return setRecording(null);
      if (recording && records.some(({ type }) => type === 'clockCorrection')) {
        setRecording(null);
        return void faults.runAndReportFault('internal', () => loadTrack(state));
      }
      arrivedRecords?.push(...records);
      if (recording && records.length > 0) setRecording(appendRecords(recording, records));
    },
  };
}
