// The queue that the watch, the anchor drop and the other users of the phone's outputs share. It needs no React and no
// timer, and it restores the watch from SQLite, because Android can start a new runtime for every fix.
import { Mutex } from 'async-mutex';

import type { WatchState, WatchTransition } from '../../lib/watch/types';
import type { WatchOutputs } from '../outputs/watchOutputs';
import type { ServiceDependencies } from '../serviceDependencies';
import { createLiveTrack } from './liveTrack';
import { createWatchRunner, type WatchRunner } from './watchRunner';
import { createWatchStorage } from './watchStorage';

const REBUILT_NOTIFICATION_ID = 'watchRebuilt';

/** Call the methods from `work`, but for `getRunner` and `loadTrack`. */
export interface WatchSession {
  /** Restores the stored watch first if this runtime has not. Rejects while the database cannot be read. */
  runQueued<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Like `runQueued`, without reading the database. */
  runQueuedWithoutRestore(work: () => Promise<void>): Promise<void>;
  /** Null while no watch runs. */
  getRunner(): WatchRunner | null;
  /** Runs a new watch, even if it cannot be saved. */
  runNewWatch(transition: WatchTransition): Promise<void>;
  /** A watch was running, and neither the database nor this process can continue it. */
  isWatchLost(): boolean;
  discardLostWatch(): Promise<void>;
  /** Tries again to save what stopped watches could not. */
  saveBacklog(): Promise<void>;
  /** The identifiers of the notifications that a clean-up must keep. */
  listMarkers(): readonly string[];
  loadTrack(): Promise<void>;
}

export function createWatchSession(dependencies: ServiceDependencies, outputs: WatchOutputs): WatchSession {
  const { devices, stores, settings, faults } = dependencies;
  const queue = new Mutex();
  const storage = createWatchStorage(dependencies);
  const liveTrack = createLiveTrack(dependencies);
  let isRestored = false;
  let isWatchLost = false;
  let runner: WatchRunner | null = null;

  function getRunner(): WatchRunner | null {
    return runner?.getState().endedAtMs === null ? runner : null;
  }

  function setWatchLost(isLost: boolean): void {
    isWatchLost = isLost;
    stores.watch.setState({ isWatchLost });
  }

  function startRunner(state: WatchState): void {
    runner = createWatchRunner(dependencies, { outputs, storage, liveTrack }, state);
    stores.watch.setState({ watch: state });
  }

  async function saveAndStartRunner(transition: WatchTransition): Promise<void> {
    storage.addTransition(transition);
    await storage.saveWatches();
    startRunner(transition.state);
  }

  /** The notification outlives a runtime that has no screen. */
  async function reportRebuiltWatch(): Promise<void> {
    faults.reportFault('watchRebuilt', new Error('the engine state was rebuilt from the Watch row'));
    const { t } = settings.getTranslator();
    const options = { id: REBUILT_NOTIFICATION_ID, title: t('fault.watchRebuiltTitle'), sound: null, trigger: null };
    await faults.runAndReportFault('notification', () =>
      devices.notifier.schedule('reminder', t('fault.watchRebuilt'), options),
    );
  }

  async function restoreWatch(): Promise<void> {
    await settings.loadSettings();
    const watch = await storage.loadWatch();
    isRestored = true;
    if (watch?.condition === 'intact') startRunner(watch.state);
    if (watch?.condition === 'lost') setWatchLost(true);
    if (watch?.condition === 'rebuilt') {
      await saveAndStartRunner(watch.transition);
      await reportRebuiltWatch();
    }
  }

  return {
    getRunner,
    runQueued: (work) =>
      queue.runExclusive(async () => {
        if (!isRestored) await restoreWatch();
        return work();
      }),
    runQueuedWithoutRestore: (work) => queue.runExclusive(work),
    runNewWatch(transition) {
      liveTrack.startTrack(transition.state);
      return saveAndStartRunner(transition);
    },
    isWatchLost: () => isWatchLost,
    async discardLostWatch() {
      if (!isWatchLost) return;
      await storage.discardLostWatch();
      setWatchLost(false);
    },
    async saveBacklog() {
      if (storage.hasBacklog()) await storage.saveWatches();
    },
    listMarkers: storage.listMarkers,
    async loadTrack() {
      const state = getRunner()?.getState();
      if (state) await liveTrack.loadTrack(state);
    },
  };
}
