// The only entry point to the watch, for screens, the location task and notification actions alike. It needs no React and no
// timer, and it rebuilds itself from SQLite, because Android can start a new runtime for every fix.
import { Mutex } from 'async-mutex';

import { isDropRecording } from '../../lib/anchorDrop';
import { readRunningWatch } from '../../lib/db/watchRepository';
import { ANCHOR_DROP, LAST_SETUP } from '../../lib/db/watchValues';
import { DEFAULT_SETUP } from '../../lib/lastSetup';
import { selectWatchSettings } from '../../lib/settings';
import type { Fix, RawFix } from '../../lib/watch/fix';
import type { WatchEvent } from '../../lib/watch/reduceWatch';
import { hasCurrentFix } from '../../lib/watch/selectors';
import type { WatchSetup } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import type { SettingsService } from '../settingsService';
import { beginWatch, type StartRefusal } from './beginWatch';
import { createDropRecorder } from './dropRecorder';
import { loadLiveTrack } from './loadLiveTrack';
import { pollBattery, pollLocationAccess, pollSteps } from './pollSensors';
import { startLocationUpdates } from './startLocationUpdates';
import { createWatchOutputs } from './watchOutputs';
import { createWatchRunner, type WatchRunner } from './watchRunner';

/** Android can present a notification after the cancel that followed it, so this many ticks repeat Stop's clean-up. */
const CLEAN_UP_TICK_COUNT = 3;

export type WatchCommand = Exclude<WatchEvent, { type: 'tick' | 'fixes' | 'steps' | 'battery' | 'locationAccess' }>;

/** Every method but `stopAllOutputs` rejects while the database cannot be read. The watchdog then sounds. */
export interface WatchService {
  /** Call it when the app opens or returns to the foreground. */
  resumeWatch(): Promise<void>;
  /** Passes the current settings to the watch and to its scheduled notifications. */
  applySettings(): Promise<void>;
  /** Loads the running watch's track for the chart. */
  loadTrack(): Promise<void>;
  handleBackgroundFixes(fixes: readonly RawFix[]): Promise<void>;
  handleForegroundFix(fix: RawFix): Promise<void>;
  handleLocationError(error: Error): Promise<void>;
  /** Evaluates deadlines sooner than the next fix would. No alarm depends on it. */
  handleTick(): Promise<void>;
  startWatch(setup: WatchSetup): Promise<'started' | StartRefusal>;
  sendCommand(command: WatchCommand): Promise<void>;
  markDrop(fix: Fix): Promise<void>;
  clearDrop(): Promise<void>;
  setTestAlarm(isSounding: boolean): Promise<void>;
  /** Silences the phone and stops location updates, for when the watch cannot be read and so cannot be stopped. */
  stopAllOutputs(): Promise<void>;
}

export function createWatchService(dependencies: ServiceDependencies, settingsService: SettingsService): WatchService {
  const { devices, database, stores, faults } = dependencies;
  const queue = new Mutex();
  const outputs = createWatchOutputs(dependencies);
  const dropRecorder = createDropRecorder(dependencies);
  let isRestored = false;
  let runner: WatchRunner | null = null;
  let isLocationRestartDue = false;
  let cleanUpTickCount = 0;

  function runQueued<Result>(work: () => Promise<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      if (!isRestored) await restoreWatch();
      const result = await work();
      if (runner?.isFinished()) runner = null;
      return result;
    });
  }

  async function restoreWatch(): Promise<void> {
    await settingsService.loadSettings();
    const watch = await readRunningWatch(database);
    const drop = await ANCHOR_DROP.read(database);
    const lastSetup = (await LAST_SETUP.read(database)) ?? DEFAULT_SETUP;
    runner = watch && createWatchRunner(dependencies, outputs, watch);
    stores.watch.setState({ watch, drop, lastSetup });
    isRestored = true;
  }

  /** Null after Stop, even while the runner still retries saving the end of the watch. */
  function getActiveRunner(): WatchRunner | null {
    return runner?.getState().endedAtMs === null ? runner : null;
  }

  /** With no watch running, keeps only what an anchor drop still needs. */
  async function releaseOrphans(): Promise<void> {
    const { drop } = stores.watch.getState();
    if (!drop) return outputs.releaseOutputs();
    await outputs.releaseWatchOutputs();
    if (isDropRecording(drop, devices.clock.getTimeMs())) return;
    await faults.runAndReportFault('location', () => devices.fixSource.stopBackgroundUpdates());
  }

  /** Raises the blind alarm while location access is missing, and restarts the location task once it is back. */
  async function recoverLocationUpdates(activeRunner: WatchRunner): Promise<void> {
    if (!(await pollLocationAccess(dependencies, activeRunner))) isLocationRestartDue = true;
    else if (isLocationRestartDue) {
      isLocationRestartDue = !(await faults.runAndReportFault('location', () => startLocationUpdates(dependencies)));
    }
  }

  async function applySettings(): Promise<void> {
    const activeRunner = getActiveRunner();
    if (!activeRunner) return dropRecorder.resumeDrop();
    const settings = selectWatchSettings(stores.settings.getState().settings);
    await activeRunner.processEvent({ type: 'changeSettings', settings });
    await outputs.ensureWatchdog(activeRunner.getState());
  }

  async function resumeWatch(): Promise<void> {
    const activeRunner = getActiveRunner();
    if (!activeRunner) await releaseOrphans();
    await applySettings();
    if (!activeRunner) return;
    // A force-stop or a revoked permission removes the location task.
    isLocationRestartDue = true;
    await recoverLocationUpdates(activeRunner);
  }

  async function handleBackgroundFixes(fixes: readonly RawFix[]): Promise<void> {
    const activeRunner = getActiveRunner();
    if (!activeRunner) {
      await dropRecorder.recordFixes(fixes);
      return releaseOrphans();
    }
    if (!(await activeRunner.processEvent({ type: 'fixes', fixes }))) return;
    await pollSteps(dependencies, activeRunner);
    await pollBattery(dependencies, activeRunner);
  }

  async function handleTick(): Promise<void> {
    await runner?.processEvent({ type: 'tick' });
    const activeRunner = getActiveRunner();
    if (!activeRunner) {
      if (cleanUpTickCount === 0) return outputs.applySound(null);
      cleanUpTickCount -= 1;
      return releaseOrphans();
    }
    // Location can be switched off and on from the quick settings, without the app leaving the foreground.
    if (!hasCurrentFix(activeRunner.getState())) await recoverLocationUpdates(activeRunner);
  }

  async function sendCommand(command: WatchCommand): Promise<void> {
    // With no watch, an acknowledgement comes from a notification that a kill during Stop left behind.
    if (!getActiveRunner()) await releaseOrphans();
    await runner?.processEvent(command);
    if (command.type === 'stop') cleanUpTickCount = CLEAN_UP_TICK_COUNT;
  }

  async function startWatch(setup: WatchSetup): Promise<'started' | StartRefusal> {
    if (getActiveRunner()) return 'started';
    // Retries saving the end of the previous watch, if that failed.
    await runner?.processEvent({ type: 'tick' });
    const state = await beginWatch(dependencies, outputs, setup).catch(async (error: unknown) => {
      await resumeWatch();
      throw error;
    });
    if (typeof state === 'string') return state;
    runner = createWatchRunner(dependencies, outputs, state);
    await outputs.applyNotifications(state, true);
    return 'started';
  }

  return {
    resumeWatch: () => runQueued(resumeWatch),
    applySettings: () => runQueued(applySettings),
    loadTrack: () => loadLiveTrack(dependencies, runQueued),
    handleBackgroundFixes: (fixes) => runQueued(() => handleBackgroundFixes(fixes)),
    handleForegroundFix: (fix) => runQueued(() => dropRecorder.recordFixes([fix])),
    handleTick: () => runQueued(handleTick),
    startWatch: (setup) => runQueued(() => startWatch(setup)),
    handleLocationError: (error) =>
      runQueued(async () => {
        faults.reportFault('location', error);
        if (runner) await pollLocationAccess(dependencies, runner);
      }),
    sendCommand: (command) => runQueued(() => sendCommand(command)),
    markDrop: (fix) =>
      runQueued(async () => {
        if (!getActiveRunner()) await dropRecorder.markDrop(fix);
      }),
    clearDrop: () =>
      runQueued(async () => {
        await dropRecorder.clearDrop();
        if (!getActiveRunner()) await releaseOrphans();
      }),
    setTestAlarm: (isSounding) =>
      runQueued(() => {
        stores.watch.setState({ isTestAlarmSounding: isSounding });
        return outputs.applySound(getActiveRunner()?.getState() ?? null);
      }),
    stopAllOutputs: () => queue.runExclusive(() => outputs.releaseOutputs()),
  };
}
