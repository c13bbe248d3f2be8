import { readTrack } from '../../lib/db/trackQueries';
import { appendToDisplayTrack, createDisplayTrack, type DisplayTrack } from '../../lib/track/displayTrack';
import type { TimedPosition } from '../../lib/watch/fix';
import type { WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** The running watch's track for the chart. The background task never loads it. */
export interface LiveTrack {
  /** Starts the track of a new watch. */
  startTrack(state: WatchState): void;
  /** Call it off the watch queue, so that a week of points never delays an alarm. */
  loadTrack(state: WatchState): Promise<void>;
  applyTransition(transition: WatchTransition): void;
}

export function createLiveTrack({ database, stores, faults }: ServiceDependencies): LiveTrack {
  let track: DisplayTrack | null = null;
  /** The points that arrive while the stored ones are read. Null unless a read is under way. */
  let arrivedPoints: TimedPosition[] | null = null;

  function setTrack(nextTrack: DisplayTrack | null): void {
    track = nextTrack;
    stores.watch.setState({ track });
  }

  function clearTrack(): void {
    arrivedPoints = null;
    setTrack(null);
  }

  async function loadTrack({ id, startedAtMs }: WatchState): Promise<void> {
    if (track) return;
    const newPoints: TimedPosition[] = [];
    arrivedPoints = newPoints;
    const storedPoints = await readTrack(database, id, startedAtMs);
    if (arrivedPoints !== newPoints) return;
    arrivedPoints = null;
    const lastTimeMs = storedPoints.at(-1)?.timeMs ?? -Infinity;
    setTrack(createDisplayTrack(storedPoints.concat(newPoints.filter(({ timeMs }) => timeMs > lastTimeMs))));
  }

  return {
    loadTrack,
    startTrack: ({ fix }) => setTrack(createDisplayTrack([fix])),
    applyTransition({ state, records }) {
      if (state.endedAtMs !== null) return clearTrack();
      if (track && records.some(({ type }) => type === 'clockCorrection')) {
        clearTrack();
        return void faults.runAndReportFault('internal', () => loadTrack(state));
      }
      const points = records.flatMap((record) => (record.type === 'trackPoint' ? record.fix : []));
      arrivedPoints?.push(...points);
      if (track && points.length > 0) setTrack(points.reduce(appendToDisplayTrack, track));
    },
  };
}
