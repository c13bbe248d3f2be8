import { updateWatch } from '../../lib/db/watchRepository';
import type { WatchRecord, WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** A day of fixes. Beyond it, unsaved track points are thinned to bound memory; other records are all kept. */
const MAX_UNSAVED_RECORD_COUNT = 17_280;

/** Saves the transitions of one watch. Records that fail to save are kept and written with the next transition. */
export interface WatchRecorder {
  /** Resolves to whether the state is now in the database. Never rejects. */
  saveTransition(transition: WatchTransition): Promise<boolean>;
}

export function createWatchRecorder(
  { database, faults }: ServiceDependencies,
  initialState: WatchState,
): WatchRecorder {
  let savedState = initialState;
  let unsavedRecords: WatchRecord[] = [];

  return {
    async saveTransition({ state, records }) {
      unsavedRecords.push(...records);
      const isSaved = await faults.runAndReportFault('storage', () =>
        database.runTransaction((sql) => updateWatch(sql, savedState, state, unsavedRecords)),
      );
      if (isSaved) {
        savedState = state;
        unsavedRecords = [];
      } else if (unsavedRecords.length > MAX_UNSAVED_RECORD_COUNT) {
        unsavedRecords = unsavedRecords.filter((record, index) => record.type !== 'trackPoint' || index % 2 === 0);
      }
      return isSaved;
    },
  };
}
