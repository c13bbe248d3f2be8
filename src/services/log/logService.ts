// The only entry point to the anchor log. It never enters the watch's queue, and each of its database calls is short.
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { markEntryDeleted, purgeDeletedEntries } from '../../lib/db/logDeletion';
import { readSummaries } from '../../lib/db/logRepository';
import { readLogEntry } from '../../lib/db/readLogEntry';
import { thinTracks } from '../../lib/db/thinTracks';
import { readTrackSample } from '../../lib/db/trackQueries';
import type { LatLon } from '../../lib/geo/geodesy';
import type { EntrySummary, LogEntry } from '../../lib/log/types';
import { MINUTE_MS } from '../../lib/time';
import type { ServiceDependencies } from '../serviceDependencies';
import { createEntryTextWriter, type EntryTextWriter } from './entryTextWriter';
import { createGpxExport, type GpxExport } from './gpxExport';
import { createPhotoLibrary, type PhotoLibrary } from './photoLibrary';
import { runBestEffort } from './runBestEffort';

const MAINTENANCE_INTERVAL_MS = 15 * MINUTE_MS;

export interface LogService
  extends
    GpxExport,
    Pick<PhotoLibrary, 'pickPhotos' | 'importPhotos' | 'removePhoto'>,
    Pick<EntryTextWriter, 'saveText' | 'getUnsavedText'> {
  /** `revision` changes when a photo is added or removed, or an entry is deleted. Typing leaves it unchanged. */
  readonly store: StoreApi<{ readonly revision: number }>;
  /** Newest first. `searchText` is literal, and case and accents are ignored. */
  listEntries(searchText?: string): Promise<EntrySummary[]>;
  /** Resolves to null if the entry has been deleted. */
  readEntry(logEntryId: string): Promise<LogEntry | null>;
  readThumbnailTrack(watchId: string): Promise<LatLon[]>;
  /** Rejects, with the entry intact, if its watch is running or the database cannot be written. */
  deleteEntry(logEntryId: string): Promise<void>;
  /** Finishes interrupted work and thins old tracks. Never rejects. */
  runMaintenance(): Promise<void>;
  /** Starts the maintenance if its last run was at least `MAINTENANCE_INTERVAL_MS` ago. */
  runMaintenanceIfDue(): void;
}

export function createLogService(dependencies: ServiceDependencies): LogService {
  const { database, devices } = dependencies;
  const store = createStore(() => ({ revision: 0 }));
  const publishChange = (): void => store.setState(({ revision }) => ({ revision: revision + 1 }));
  const photos = createPhotoLibrary(dependencies, publishChange);
  const texts = createEntryTextWriter(dependencies);
  const maintenanceQueue = new Mutex();
  let lastMaintenanceTimeMs = devices.clock.getTimeMs();

  async function removeDeletedData(): Promise<void> {
    await runBestEffort(() => purgeDeletedEntries(database));
    await runBestEffort(photos.removeOrphanedFiles);
  }

  function runMaintenance(): Promise<void> {
    lastMaintenanceTimeMs = devices.clock.getTimeMs();
    return maintenanceQueue.runExclusive(async () => {
      await runBestEffort(photos.recoverPendingPhotos);
      await removeDeletedData();
      await runBestEffort(texts.retryUnsavedTexts);
      await runBestEffort(() => thinTracks(database, devices.clock.getTimeMs()));
    });
  }

  return {
    ...createGpxExport(dependencies),
    store,
    pickPhotos: photos.pickPhotos,
    importPhotos: photos.importPhotos,
    removePhoto: photos.removePhoto,
    saveText: texts.saveText,
    getUnsavedText: texts.getUnsavedText,
    listEntries: (searchText = '') => readSummaries(database, searchText),
    readEntry: (logEntryId) => readLogEntry(database, logEntryId),
    readThumbnailTrack: (watchId) => readTrackSample(database, watchId),
    async deleteEntry(logEntryId) {
      await markEntryDeleted(database, logEntryId);
      await removeDeletedData();
      publishChange();
    },
    runMaintenance,
    runMaintenanceIfDue() {
      // The device clock can step backwards.
      const elapsedMs = Math.abs(devices.clock.getTimeMs() - lastMaintenanceTimeMs);
      if (elapsedMs >= MAINTENANCE_INTERVAL_MS) void runMaintenance();
    },
  };
}
