// Keeps the database and the markers in step with the watches of this process: the running one, and stopped ones whose
// end is not saved yet.
import { readRunningWatch, type StoredWatch } from '../../lib/db/readRunningWatch';
import { endStoredWatch } from '../../lib/db/watchRepository';
import { selectWatchSettings } from '../../lib/settings';
import type { WatchState, WatchTransition } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import { createUnsavedMarkers, getUnsavedStopMarker, UNSAVED_WATCH_MARKER } from './unsavedMarkers';
import { createWatchRecorder, type WatchRecorder } from './watchRecorder';

/** `lost`: a watch was running, and nothing is left to continue it from. */
export type LoadedWatch = Exclude<StoredWatch, { condition: 'unreadable' }> | { readonly condition: 'lost' };

/** The caller serialises the calls. Only `loadWatch` rejects. */
export interface WatchStorage {
  /** Resolves to null if no watch was running. */
  loadWatch(): Promise<LoadedWatch | null>;
  /** Adds `transition` to the backlog of its watch. */
  addTransition(transition: WatchTransition): void;
  /** Makes one bounded attempt to write the backlog. Resolves to whether every state is in the database. */
  saveWatches(): Promise<boolean>;
  hasBacklog(): boolean;
  discardLostWatch(): Promise<void>;
  /** The identifiers of the notifications that a clean-up must keep. */
  listMarkers(): readonly string[];
}

export function createWatchStorage(dependencies: ServiceDependencies): WatchStorage {
  const { database, devices, settings, faults } = dependencies;
  const markers = createUnsavedMarkers(dependencies);
  /** By watch identifier, oldest first. Only the last can be running. */
  const recorders = new Map<string, WatchRecorder>();
  let runningWatchId: string | null = null;
  /** The watch that the database holds as running. */
  let storedWatchId: string | null = null;
  let isWatchLost = false;

  function isStoredWatchOrphaned(): boolean {
    return storedWatchId !== null && !recorders.has(storedWatchId) && !isWatchLost;
  }

  function updateMarkers(): Promise<void> {
    const isStopUnsaved = storedWatchId !== runningWatchId && !isWatchLost;
    const isWatchUnsaved =
      isWatchLost || (runningWatchId !== null && recorders.get(runningWatchId)?.isStoredStateUnsafe());
    return markers.setMarkers([
      ...(storedWatchId !== null && isStopUnsaved ? [getUnsavedStopMarker(storedWatchId)] : []),
      ...(isWatchUnsaved ? [UNSAVED_WATCH_MARKER] : []),
    ]);
  }

  async function writeBacklogs(): Promise<boolean> {
    if (isStoredWatchOrphaned()) {
      if (!(await faults.runAndReportFault('internal', () => database.runTransaction(endStoredWatch)))) return false;
      storedWatchId = null;
    }
    for (const [watchId, recorder] of recorders) {
      await recorder.saveBacklog();
      if (!recorder.isStateSaved()) return false;
      storedWatchId = watchId === runningWatchId ? watchId : null;
      if (watchId !== runningWatchId && !recorder.hasBacklog()) recorders.delete(watchId);
    }
    return true;
  }

  async function saveWatches(): Promise<boolean> {
    const isSaved = await writeBacklogs();
    await updateMarkers();
    return isSaved;
  }

  function addRecorder(state: WatchState, isStored: boolean): WatchRecorder {
    const recorder = createWatchRecorder(dependencies, state, isStored);
    recorders.set(state.id, recorder);
    runningWatchId = state.id;
    return recorder;
  }

  return {
    saveWatches,
    hasBacklog: () => isStoredWatchOrphaned() || [...recorders.values()].some((recorder) => recorder.hasBacklog()),
    async loadWatch() {
      const watch = await readRunningWatch(
        database,
        selectWatchSettings(settings.getSettings()),
        devices.clock.getTimeMs(),
      );
      const storedMarkers = await markers.loadMarkers();
      storedWatchId = watch?.id ?? null;
      const unstoppedWatch = watch && !storedMarkers.includes(getUnsavedStopMarker(watch.id)) ? watch : null;
      const hasUnsavedWatch = storedMarkers.includes(UNSAVED_WATCH_MARKER);
      if (unstoppedWatch && unstoppedWatch.condition !== 'unreadable' && !hasUnsavedWatch) {
        if (unstoppedWatch.condition === 'intact') addRecorder(unstoppedWatch.state, true);
        return unstoppedWatch;
      }
      isWatchLost = unstoppedWatch !== null || hasUnsavedWatch;
      if (isWatchLost) return { condition: 'lost' };
      if (watch) await saveWatches();
      return null;
    },
    addTransition(transition) {
      const { state } = transition;
      (recorders.get(state.id) ?? addRecorder(state, false)).addTransition(transition);
      if (state.endedAtMs !== null) runningWatchId = null;
    },
    async discardLostWatch() {
      isWatchLost = false;
      await saveWatches();
    },
    listMarkers: markers.listMarkers,
  };
}
