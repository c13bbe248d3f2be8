import { describeAlarm, joinAlarmText } from '../../i18n/describeWatch';
import type { Translator } from '../../i18n/translator';
import { getDisplayedAlarm } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import { createAlarmOutput, type SoundingAlarm } from './alarmOutput';
import { createStatusNotification, STATUS_NOTIFICATION_ID } from './statusNotification';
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
  /** Schedules the watchdog if it may be missing, and otherwise leaves its deadline alone. */
  ensureWatchdog(state: WatchState): Promise<void>;
  /** Removes what would claim that a watch runs, and keeps the location task and the reminder of an anchor drop. */
  stopWatchOutputs(): Promise<void>;
  /** Leaves no sound, notification, location task or sensor running. */
  stopAllOutputs(): Promise<void>;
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
    const alarm = state && selectSoundingAlarm(state, translator);
    // A real alarm ends the test, so that acknowledging it leaves the phone silent.
    if (alarm && isTestAlarmSounding) setTestAlarm(false);
    const testAlarm = isTestAlarmSounding ? createTestAlarm(translator) : null;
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
      await runAndReportFault('notification', () => devices.notifier.cancel(STATUS_NOTIFICATION_ID));
      status.resetStatus();
    },
    async stopAllOutputs() {
      await applySound(null);
      await runAndReportFault('location', () => devices.fixSource.stopBackgroundUpdates());
      await runAndReportFault('notification', () => devices.notifier.cancelAll());
      await runAndReportFault('sensor', async () => devices.stepSource.stop());
      watchdog.resetWatchdog();
      status.resetStatus();
    },
  };
}

function selectSoundingAlarm(state: WatchState, translator: Translator): SoundingAlarm | null {
  const alarm = getDisplayedAlarm(state);
  if (alarm?.sound !== 'repeating') return null;
  const description = describeAlarm(alarm.kind, state, translator);
  return { id: alarm.id, kind: alarm.kind, title: description.title, body: joinAlarmText(description) };
}

function createTestAlarm({ t }: Translator): SoundingAlarm {
  return { id: 'test', kind: 'test', title: t('alarm.testTitle'), body: t('alarm.testBody') };
}
