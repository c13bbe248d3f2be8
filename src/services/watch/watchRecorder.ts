import { StorageError } from '../../lib/db/storageError';
import type { SqlExecutor } from '../../lib/db/connection';
import { writeWatchState } from '../../lib/db/watchRepository';
import { writeRecord } from '../../lib/db/writeRecord';
import type { WatchRecord, WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

/** More than a day of a watch. Beyond it, every second unsaved track point and estimate is dropped. */
export const MAX_BACKLOG_RECORD_COUNT = 20_000;
/** On a full disk only COMMIT fails, so each attempt costs all of its statements. */
const FIRST_BATCH_RECORD_COUNT = 10;
const BATCH_RECORD_COUNT = 200;

/** Saves the transitions of one watch. Records that fail to save wait in a backlog for the next attempt. */
export interface WatchRecorder {
  addTransition(transition: WatchTransition): void;
  /** Writes the latest state and the backlog, or a bounded part of a backlog from failed writes. Never rejects. */
  saveBacklog(): Promise<void>;
  /** True if the latest attempt to write the state succeeded. */
  isStateSaved(): boolean;
  /** True if the stored state would let the boat go where the latest one does not. */
  isStoredStateUnsafe(): boolean;
  hasBacklog(): boolean;
}

function isLessStrict(savedState: WatchState, state: WatchState): boolean {
  const hasLimitChanged = savedState.circle !== state.circle || savedState.zones !== state.zones;
  const hasPauseEnded = savedState.pause !== null && savedState.pause !== state.pause;
  return hasLimitChanged || hasPauseEnded || (savedState.away !== null && state.away === null);
}

function thinBacklog(records: readonly WatchRecord[]): WatchRecord[] {
  let expendableCount = 0;
  const keptRecords = records.filter((record) => {
    const isExpendable = record.type === 'trackPoint' || (record.type === 'estimate' && !record.isOffered);
    if (isExpendable) expendableCount += 1;
    return !isExpendable || expendableCount % 2 === 1;
  });
  return keptRecords.slice(0, MAX_BACKLOG_RECORD_COUNT);
}

export function createWatchRecorder(
  { database, faults }: ServiceDependencies,
  initialState: WatchState,
  isStored: boolean,
): WatchRecorder {
  let state = initialState;
  let savedState = isStored ? initialState : null;
  let isStateSaved = isStored;
  /** The backlog stems from failed writes. */
  let isRecovering = false;
  let backlog: WatchRecord[] = [];

  /** A record that can never be written is dropped, or it would block every later one. */
  async function writeOrDropRecord(sql: SqlExecutor, record: WatchRecord): Promise<void> {
    try {
      await writeRecord(sql, state.id, record);
    } catch (error) {
      if (error instanceof StorageError && !error.isConstraintViolation) throw error;
      faults.reportFault('internal', new Error(`dropped a ${record.type} record`, { cause: error }));
    }
  }

  function writeBatch(recordCount: number): Promise<boolean> {
    return faults.runAndReportFault('internal', async () => {
      await database.runTransaction(async (sql) => {
        for (const record of backlog.slice(0, recordCount)) await writeOrDropRecord(sql, record);
        if (state !== savedState) await writeWatchState(sql, savedState, state);
      });
      savedState = state;
      backlog = backlog.slice(recordCount);
    });
  }

  return {
    isStateSaved: () => isStateSaved,
    isStoredStateUnsafe: () => savedState === null || isLessStrict(savedState, state),
    hasBacklog: () => backlog.length > 0 || !isStateSaved,
    addTransition(transition) {
      state = transition.state;
      backlog.push(...transition.records);
      if (backlog.length > MAX_BACKLOG_RECORD_COUNT) backlog = thinBacklog(backlog);
    },
    async saveBacklog() {
      isStateSaved = await writeBatch(FIRST_BATCH_RECORD_COUNT);
      if (!isStateSaved) isRecovering = true;
      else if (isRecovering) faults.dismissFault('storageFull');
      while (isStateSaved && backlog.length > 0) {
        const isWritten = await writeBatch(BATCH_RECORD_COUNT);
        // A running watch writes the rest with its next events, so that no alarm waits for it.
        if (!isWritten || (isRecovering && state.endedAtMs === null)) return;
      }
      if (isStateSaved) isRecovering = false;
    },
  };
}
