import type { WatchState } from '../../lib/watch/types';
import type { AlarmNotifier } from '../devices';
import type { ServiceDependencies } from '../serviceDependencies';
import { createAlarmOutput } from './alarmOutput';
import { describeSoundingAlarm, describeTestAlarm } from './soundingAlarm';
import { createStatusNotification } from './statusNotification';
import { applyWarningOutput } from './warningOutput';
import { createWatchdog } from './watchdog';

/** Everything that the phone does for a watch. No method rejects: a failure is reported as a fault. */
export interface WatchOutputs {
  /** Sounds the alarm of `state`, or else the test alarm if it is on. `state` is null when no watch runs. */
  applySound(state: WatchState | null): Promise<void>;
  /** Takes effect with the next `applySound`. */
  setTestAlarm(isSounding: boolean): void;
  applyWarnings(previousState: WatchState, state: WatchState): Promise<void>;
  applyNotifications(state: WatchState, shouldPostponeWatchdog: boolean): Promise<void>;
  /** Schedules the watchdog if it may be missing, and otherwise keeps its deadline. */
  ensureWatchdog(state: WatchState): Promise<void>;
  /** Removes what would claim that a watch runs, and keeps the location task and the reminder of an anchor drop. */
  stopWatchOutputs(): Promise<void>;
  /** Leaves no sound, notification, location task or sensor running. */
  stopAllOutputs(keptNotificationIds: readonly string[]): Promise<void>;
}

async function cancelNotifications(notifier: AlarmNotifier, keptIds: readonly string[]): Promise<void> {
  if (keptIds.length === 0) return notifier.cancelAll();
  const ids = [...(await notifier.listScheduledIds()), ...(await notifier.listPresentedIds())];
  for (const id of ids) if (!keptIds.includes(id)) await notifier.cancel(id);
}

export function createWatchOutputs(dependencies: ServiceDependencies): WatchOutputs {
  const { devices, stores } = dependencies;
  const { runAndReportFault } = dependencies.faults;
  const alarmOutput = createAlarmOutput(dependencies);
  const status = createStatusNotification(dependencies);
  const watchdog = createWatchdog(dependencies);

  let isTestAlarmSounding = false;

  function setTestAlarm(isSounding: boolean): void {
    isTestAlarmSounding = isSounding;
    stores.watch.setState({ isTestAlarmSounding });
  }

  function applySound(state: WatchState | null): Promise<void> {
    const translator = dependencies.settings.getTranslator();
    const alarm = state && describeSoundingAlarm(state, translator);
    // A real alarm ends the test, so that acknowledging it leaves the phone silent.
    if (alarm && isTestAlarmSounding) setTestAlarm(false);
    const testAlarm = isTestAlarmSounding ? describeTestAlarm(translator) : null;
    return alarmOutput.applyAlarmOutput(alarm ?? testAlarm, state?.nowMs ?? devices.clock.getTimeMs());
  }

  return {
    applySound,
    setTestAlarm,
    applyWarnings: (previousState, state) => applyWarningOutput(dependencies, previousState, state),
    async applyNotifications(state, shouldPostponeWatchdog) {
      await runAndReportFault('notification', () => watchdog.updateWatchdog(state, shouldPostponeWatchdog));
      await runAndReportFault('notification', () => status.updateStatus(state));
    },
    async ensureWatchdog(state) {
      await runAndReportFault('notification', () => watchdog.ensureWatchdog(state));
    },
    async stopWatchOutputs() {
      await applySound(null);
      await runAndReportFault('notification', () => watchdog.cancelWatchdog());
      await runAndReportFault('notification', () => status.removeStatus());
    },
    async stopAllOutputs(keptNotificationIds) {
      await applySound(null);
      await runAndReportFault('location', () => devices.fixSource.stopBackgroundUpdates());
      await runAndReportFault('notification', () => cancelNotifications(devices.notifier, keptNotificationIds));
      await runAndReportFault('sensor', async () => devices.stepSource.stop());
      watchdog.resetWatchdog();
      status.resetStatus();
    },
  };
}
