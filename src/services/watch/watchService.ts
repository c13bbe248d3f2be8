// Passes the events of screens, the location task and notification actions to the running watch or, if there is none,
// to the idle tasks.
import { selectWatchSettings } from '../../lib/settings';
import type { RawFix } from '../../lib/watch/fix';
import type { WatchCommand } from '../../lib/watch/reduceWatch';
import { hasCurrentFix } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { IdleTasks } from '../idleTasks';
import type { WatchOutputs } from '../outputs/watchOutputs';
import type { ServiceDependencies } from '../serviceDependencies';
import { pollBattery, pollLocationAccess, pollSteps } from './pollSensors';
import { startLocationUpdates } from './startLocationUpdates';
import type { WatchRunner } from './watchRunner';
import type { WatchSession } from './watchSession';

/** Every event but `stopAllOutputs` rejects while the database cannot be read. The watchdog then sounds. */
export interface WatchService {
  /** Null while no watch runs. */
  getState(): WatchState | null;
  /** Call it when the app opens or returns to the foreground. */
  resumeWatch(): Promise<void>;
  /** Passes the current settings to the watch and to its scheduled notifications. */
  applySettings(): Promise<void>;
  /** Loads the running watch's track for the chart. */
  loadTrack(): Promise<void>;
  handleBackgroundFixes(fixes: readonly RawFix[]): Promise<void>;
  handleLocationError(error: Error): Promise<void>;
  /** Evaluates deadlines sooner than the next fix would. No alarm depends on it. */
  handleTick(): Promise<void>;
  /** `stop` also ends a lost watch. */
  sendCommand(command: WatchCommand): Promise<void>;
  /** Silences the phone and stops location updates, for when the database cannot be read. */
  stopAllOutputs(): Promise<void>;
}

interface WatchParts {
  readonly session: WatchSession;
  readonly outputs: WatchOutputs;
  readonly idleTasks: IdleTasks;
}

export function createWatchService(
  dependencies: ServiceDependencies,
  { session, outputs, idleTasks }: WatchParts,
): WatchService {
  const { settings, faults } = dependencies;
  let isLocationRestartDue = false;

  function routeEvent(onWatch: (runner: WatchRunner) => Promise<void>, onIdle: () => Promise<void>): Promise<void> {
    return session.runQueued(() => {
      const runner = session.getRunner();
      return runner ? onWatch(runner) : onIdle();
    });
  }

  /** Raises the blind alarm while location access is missing, and restarts the location task once it is back. */
  async function recoverLocationUpdates(runner: WatchRunner): Promise<void> {
    if (!(await pollLocationAccess(dependencies, runner))) isLocationRestartDue = true;
    else if (isLocationRestartDue) {
      isLocationRestartDue = !(await faults.runAndReportFault('location', () => startLocationUpdates(dependencies)));
    }
  }

  async function applySettings(runner: WatchRunner): Promise<void> {
    await runner.processEvent({ type: 'changeSettings', settings: selectWatchSettings(settings.getSettings()) });
    await outputs.ensureWatchdog(runner.getState());
  }

  async function resumeWatch(runner: WatchRunner): Promise<void> {
    await applySettings(runner);
    // A force-stop or a revoked permission removes the location task.
    isLocationRestartDue = true;
    await recoverLocationUpdates(runner);
  }

  async function handleFixes(runner: WatchRunner, fixes: readonly RawFix[]): Promise<void> {
    if (await runner.processEvent({ type: 'fixes', fixes })) await pollSteps(dependencies, runner);
    await pollBattery(dependencies, runner);
  }

  async function handleTick(runner: WatchRunner): Promise<void> {
    await runner.processEvent({ type: 'tick' });
    await pollBattery(dependencies, runner);
    // Location can be switched off and on from the quick settings, without the app leaving the foreground.
    if (!hasCurrentFix(runner.getState())) await recoverLocationUpdates(runner);
  }

  async function handleIdleTick(): Promise<void> {
    await session.saveBacklog();
    await idleTasks.handleTick();
  }

  async function handleCommand(runner: WatchRunner, command: WatchCommand): Promise<void> {
    await runner.processEvent(command);
    if (command.type === 'stop') await idleTasks.handleWatchStopped();
  }

  async function handleIdleCommand({ type }: WatchCommand): Promise<void> {
    if (type === 'acknowledge') await idleTasks.handleAcknowledgement();
    if (type === 'stop') {
      await session.discardLostWatch();
      await idleTasks.handleWatchStopped();
    }
  }

  return {
    getState: () => session.getRunner()?.getState() ?? null,
    resumeWatch: () => routeEvent(resumeWatch, idleTasks.resume),
    applySettings: () => routeEvent(applySettings, idleTasks.resume),
    loadTrack: session.loadTrack,
    handleBackgroundFixes: (fixes) =>
      routeEvent(
        (runner) => handleFixes(runner, fixes),
        () => idleTasks.handleFixes(fixes),
      ),
    handleTick: () => routeEvent(handleTick, handleIdleTick),
    sendCommand: (command) =>
      routeEvent(
        (runner) => handleCommand(runner, command),
        () => handleIdleCommand(command),
      ),
    handleLocationError: (error) =>
      session.runQueued(async () => {
        faults.reportFault('location', error);
        const runner = session.getRunner();
        if (runner) await pollLocationAccess(dependencies, runner);
      }),
    stopAllOutputs: () => session.runQueuedWithoutRestore(() => outputs.stopAllOutputs([])),
  };
}
