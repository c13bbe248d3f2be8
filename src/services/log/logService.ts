// The only entry point to the anchor log. It never enters the watch's queue, and each of its database calls is short.
import { Mutex } from 'async-mutex';

import { defineAppValue } from '../../lib/db/appValues';
import { markEntryDeleted, purgeDeletedEntries } from '../../lib/db/logDeletion';
import { readSummaries, writeEntryGround } from '../../lib/db/logRepository';
import { readPlaceNear } from '../../lib/db/placeRepository';
import { readLogEntry, readThumbnailTrack } from '../../lib/db/readLogEntry';
import { readWatchProgress, thinTracks } from '../../lib/db/thinTracks';
import type { LatLon } from '../../lib/geo/geodesy';
import type { Place } from '../../lib/log/places';
import { advanceMaintenanceClock, computeThinningCutoffMs, maintenanceClockSchema } from '../../lib/log/thinningCutoff';
import type { EntryGround, EntrySummary, LogEntry } from '../../lib/log/types';
import { MINUTE_MS } from '../../lib/time';
import { hasCurrentFix } from '../../lib/watch/selectors';
import type { Unsubscribe } from '../devices';
import type { PositionService } from '../positionService';
import type { ServiceDependencies } from '../serviceDependencies';
import type { WatchService } from '../watch/watchService';
import { createEntryTextWriter, type EntryTextWriter } from './entryTextWriter';
import { createGpxExport, type GpxExport } from './gpxExport';
import { createPhotoLibrary, type PhotoLibrary } from './photoLibrary';
import { runBestEffort } from './runBestEffort';

const MAINTENANCE_INTERVAL_MS = 15 * MINUTE_MS;
const MAINTENANCE_CLOCK = defineAppValue('maintenanceClock', maintenanceClockSchema);

export interface LogService
  extends
    GpxExport,
    Pick<PhotoLibrary, 'pickPhotos' | 'importPhotos' | 'removePhoto'>,
    Pick<EntryTextWriter, 'saveText' | 'getUnsavedText'> {
  /** Reports added and removed photos and entries, and a change of `getUnsavedText`. Saved edits are not reported. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** Call it after writing the log's tables without this service. */
  publishChange(): void;
  /** Newest first. An entry must contain every word of `searchText`; case and accents are ignored. */
  listEntries(searchText?: string): Promise<EntrySummary[]>;
  /** Resolves to null if the entry has been deleted. */
  readEntry(logEntryId: string): Promise<LogEntry | null>;
  readThumbnailTrack(logEntryId: string): Promise<LatLon[]>;
  /** Resolves to null if no ended stay lies near `position`. */
  readPlaceNear(position: LatLon): Promise<Place | null>;
  saveGround(logEntryId: string, ground: EntryGround): Promise<void>;
  /** Rejects, with the entry intact, if its watch is running or the database cannot be written. */
  deleteEntry(logEntryId: string): Promise<void>;
  /** No track is thinned, and no hidden entry or photo file is removed, during `work`. */
  runWithoutMaintenance<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Finishes interrupted work and thins old tracks. Never rejects. */
  runMaintenance(): Promise<void>;
  /** Starts the maintenance if its last run was at least `MAINTENANCE_INTERVAL_MS` ago. */
  runMaintenanceIfDue(): void;
}

interface LogParts {
  readonly watch: WatchService;
  readonly position: PositionService;
}

export function createLogService(dependencies: ServiceDependencies, { watch, position }: LogParts): LogService {
  const { database, devices } = dependencies;
  const listeners = new Set<() => void>();
  const publishChange = (): void => listeners.forEach((listener) => listener());
  const photos = createPhotoLibrary(dependencies, getCurrentPosition, publishChange);
  const texts = createEntryTextWriter(dependencies, publishChange);
  const maintenanceQueue = new Mutex();
  let lastMaintenanceTimeMs = devices.clock.getTimeMs();

  function getCurrentPosition(): LatLon | null {
    const state = watch.getState();
    if (state && (state.away || !hasCurrentFix(state))) return null;
    const fix = state?.fix ?? position.getCurrentFix();
    return fix && { lat: fix.lat, lon: fix.lon };
  }

  async function removeDeletedData(): Promise<void> {
    await runBestEffort(() => purgeDeletedEntries(database));
    await runBestEffort(photos.removeOrphanedFiles);
  }

  async function thinOldTracks(): Promise<void> {
    const storedClock = await MAINTENANCE_CLOCK.read(database);
    const state = watch.getState();
    const progress = state && (await readWatchProgress(database, state));
    const clock = advanceMaintenanceClock(storedClock, devices.clock.getTimeMs(), progress);
    // On a full disk this write can fail, and thinning frees space.
    await runBestEffort(() => MAINTENANCE_CLOCK.write(database, clock));
    await thinTracks(database, computeThinningCutoffMs(clock));
  }

  function runMaintenance(): Promise<void> {
    lastMaintenanceTimeMs = devices.clock.getTimeMs();
    return maintenanceQueue.runExclusive(async () => {
      await runBestEffort(photos.recoverPendingPhotos);
      await removeDeletedData();
      await runBestEffort(texts.retryUnsavedTexts);
      await runBestEffort(thinOldTracks);
    });
  }

  return {
    ...createGpxExport(dependencies),
    publishChange,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    pickPhotos: photos.pickPhotos,
    importPhotos: photos.importPhotos,
    removePhoto: photos.removePhoto,
    saveText: texts.saveText,
    getUnsavedText: texts.getUnsavedText,
    listEntries: (searchText = '') => readSummaries(database, searchText),
    readEntry: (logEntryId) => readLogEntry(database, logEntryId),
    readThumbnailTrack: (logEntryId) => readThumbnailTrack(database, logEntryId),
    readPlaceNear: (nearPosition) => readPlaceNear(database, nearPosition),
    saveGround: (logEntryId, ground) => writeEntryGround(database, logEntryId, ground, devices.clock.getTimeMs()),
    async deleteEntry(logEntryId) {
      await markEntryDeleted(database, logEntryId);
      await maintenanceQueue.runExclusive(removeDeletedData);
      publishChange();
    },
    runWithoutMaintenance: (work) => maintenanceQueue.runExclusive(() => photos.runWithFileLock(work)),
    runMaintenance,
    runMaintenanceIfDue() {
      // The device clock can step backwards.
      const elapsedMs = Math.abs(devices.clock.getTimeMs() - lastMaintenanceTimeMs);
      if (elapsedMs >= MAINTENANCE_INTERVAL_MS) void runMaintenance();
    },
  };
}
