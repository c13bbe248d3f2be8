// Runs the first-night check on the location task, the watchdog notification and the notification action that a watch
// uses. The notification has its own identifier and text, so it neither replaces nor resembles that of a watch.
import { defineAppValue } from '../lib/db/appValues';
import {
  countFixes,
  createNightCheck,
  endCountingIfDue,
  finishIfUnanswered,
  finishNightCheck,
  getWatchdogDueTimeMs,
  isNightCheckRunning,
  isWatchdogDue,
  nightCheckSchema,
  recordAction,
  recordWatchdogAbsence,
  type NightCheck,
} from '../lib/nightCheck/nightCheck';
import { FIX_INTERVAL_MS } from '../lib/watch/fix';
import { NO_FIX_TIMEOUT_MS } from '../lib/watch/rules/blind';
import type { DropService } from './dropService';
import type { IdleTask } from './idleTasks';
import type { ServiceDependencies } from './serviceDependencies';
import type { WatchSession } from './watch/watchSession';

const NIGHT_CHECK = defineAppValue('nightCheck', nightCheckSchema);
const CHECK_WATCHDOG_ID = 'nightCheck';

export interface NightCheckService {
  /** Rejects, and leaves nothing running, if a watch or a drop uses the location task, or a device or the database fails. */
  startCheck(): Promise<void>;
  /** Ends the check with the results so far. */
  stopCheck(): Promise<void>;
  readonly idleTask: IdleTask;
}

type Reducer = (check: NightCheck, nowMs: number) => NightCheck;

export function createNightCheckService(
  { devices, database, stores, settings, faults: { runAndReportFault } }: ServiceDependencies,
  session: WatchSession,
  drop: DropService,
): NightCheckService {
  const { clock, fixSource, notifier, system } = devices;
  /** Undefined until it is read from the database. */
  let currentCheck: NightCheck | null | undefined;
  /** The time of the last event before the watchdog's due time at which the app was active. */
  let lastActiveAtMs = -Infinity;

  function publishCheck(check: NightCheck | null): NightCheck | null {
    currentCheck = check;
    stores.nightCheck.setState({ check });
    return check;
  }

  async function loadCheck(): Promise<NightCheck | null> {
    if (currentCheck !== undefined) return currentCheck;
    const check = await NIGHT_CHECK.read(database);
    // A result does not hold for another system version, or for the phone that a system backup was restored to.
    return publishCheck(check?.deviceDescription === system.deviceDescription ? check : null);
  }

  async function isLocationTaskTaken(): Promise<boolean> {
    return session.getRunner() !== null || session.isWatchLost() || drop.idleTask.isActive();
  }

  function startLocationUpdates(): Promise<void> {
    const { t } = settings.getTranslator();
    return fixSource.startBackgroundUpdates({ title: t('nightCheck.title'), body: t('nightCheck.notWatching') });
  }

  function postponeWatchdog(): Promise<void> {
    const { t } = settings.getTranslator();
    return notifier.schedule('watchdog', t('nightCheck.alarmBody'), {
      id: CHECK_WATCHDOG_ID,
      title: t('nightCheck.alarmTitle'),
      sound: settings.getSettings().soundId,
      trigger: { delayS: NO_FIX_TIMEOUT_MS / 1000, repeats: true },
    });
  }

  async function cancelWatchdog(): Promise<void> {
    await runAndReportFault('notification', () => notifier.cancel(CHECK_WATCHDOG_ID));
  }

  async function releaseDevices(): Promise<void> {
    await cancelWatchdog();
    if (!(await isLocationTaskTaken())) await runAndReportFault('location', () => fixSource.stopBackgroundUpdates());
  }

  async function observeWatchdog(check: NightCheck, nowMs: number): Promise<NightCheck> {
    const isDue = isWatchdogDue(check, nowMs);
    if (!isDue && system.isAppActive()) lastActiveAtMs = nowMs;
    if (!isDue || check.hasWatchdogFired) return check;
    if ((await notifier.listPresentedIds()).includes(CHECK_WATCHDOG_ID)) return { ...check, hasWatchdogFired: true };
    // A tap on the notification removes it and opens the app, so its absence proves nothing if the app opened later.
    const wasActiveAtDueTime = getWatchdogDueTimeMs(check) - lastActiveAtMs <= FIX_INTERVAL_MS;
    return system.isAppActive() && !wasActiveAtDueTime ? check : recordWatchdogAbsence(check, nowMs);
  }

  async function advanceCheck(previousCheck: NightCheck, reduce: Reducer): Promise<NightCheck> {
    if (await isLocationTaskTaken()) return finishNightCheck(previousCheck);
    const nowMs = clock.getTimeMs();
    // The event comes before the observation, because the action has already removed the notification.
    const reducedCheck = reduce(endCountingIfDue(previousCheck, nowMs), nowMs);
    const check = finishIfUnanswered(await observeWatchdog(reducedCheck, nowMs), nowMs);
    if (check.postponedAtMs !== previousCheck.postponedAtMs) await postponeWatchdog();
    return check;
  }

  /** Never rejects, because it also runs before a watch starts. A check that cannot be advanced or saved ends. */
  async function processEvent(reduce: Reducer = (check) => check, onFinish = releaseDevices): Promise<void> {
    await runAndReportFault('internal', async () => {
      const previousCheck = await loadCheck();
      if (!previousCheck || !isNightCheckRunning(previousCheck)) return;
      try {
        await saveCheck(await advanceCheck(previousCheck, reduce));
      } catch (error) {
        await saveCheck(finishNightCheck(previousCheck));
        throw error;
      } finally {
        if (!isNightCheckRunning(await loadCheck())) await onFinish();
      }
    });
  }

  async function saveCheck(check: NightCheck): Promise<void> {
    if (check === currentCheck) return;
    publishCheck(check);
    await NIGHT_CHECK.write(database, check);
  }

  async function startCheck(): Promise<void> {
    if (isNightCheckRunning(await loadCheck())) return;
    if (await isLocationTaskTaken()) throw new Error('startCheck requires that no watch runs and no drop is recorded');
    const check = createNightCheck(clock.getTimeMs(), system);
    try {
      await postponeWatchdog();
      await startLocationUpdates();
      await NIGHT_CHECK.write(database, check);
    } catch (error) {
      await releaseDevices();
      throw error;
    }
    publishCheck(check);
  }

  const isActive = async (): Promise<boolean> => isNightCheckRunning(await loadCheck());

  return {
    startCheck: () => session.runQueued(startCheck),
    stopCheck: () => session.runQueued(() => processEvent(finishNightCheck)),
    idleTask: {
      isActive,
      usesWatchdog: true,
      handleFixes: (fixes) => processEvent((check, nowMs) => countFixes(check, fixes, nowMs, !system.isAppActive())),
      handleTick: () => processEvent(),
      handleAcknowledgement: () => processEvent(recordAction),
      // The watch takes the location task over while it runs, so its start cannot race with a stop.
      prepareForWatch: () => processEvent(finishNightCheck, cancelWatchdog),
      async resume() {
        await processEvent();
        // A force-stop removes the location task.
        if (await isActive()) await runAndReportFault('location', startLocationUpdates);
      },
    },
  };
}
