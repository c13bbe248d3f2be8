// Executes the plan of `planWatchdog`.
import { formatWatchTime } from '../../i18n/describeTime';
import type { Translator } from '../../i18n/translator';
import { FIX_INTERVAL_MS } from '../../lib/watch/fix';
import { NO_FIX_TIMEOUT_MS } from '../../lib/watch/rules/blind';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import {
  isWatchdogId,
  OVERDUE_CHIME_ID,
  planWatchdog,
  WATCHDOG_ID,
  type PlannedNotification,
  type WatchdogMode,
} from './planWatchdog';
import { isAlarmSounding } from './soundingAlarm';
import { findStorageFault } from './storageFault';

export interface Watchdog {
  /** Idempotent unless `shouldPostpone` is set or an alarm sounds, either of which restarts the 60 s timeout. */
  updateWatchdog(state: WatchState, shouldPostpone: boolean): Promise<void>;
  /** Schedules it again unless this runtime has, in the current language and sound: a force-stop leaves it inactive. */
  ensureWatchdog(state: WatchState): Promise<void>;
  cancelWatchdog(): Promise<void>;
  /** Call it after all notifications were cancelled. */
  resetWatchdog(): void;
}

export function createWatchdog({ devices: { notifier, clock }, settings, faults }: ServiceDependencies): Watchdog {
  /** An assumption until `isListed`, so that the watchdog is still postponed while listing fails. */
  let scheduledIds: readonly string[] = [WATCHDOG_ID];
  let isListed = false;
  /** Null until this runtime has scheduled a watchdog. */
  let lastSchedule: { readonly contentKey: string; readonly timeMs: number } | null = null;

  function getContentKey(): string {
    return `${settings.getTranslator().language} ${settings.getSettings().soundId}`;
  }

  /** In device time, where a clock step in either direction counts as age. Watch time would hide a backward one. */
  function getScheduleAgeMs(): number {
    return Math.abs(clock.getTimeMs() - (lastSchedule?.timeMs ?? -Infinity));
  }

  function scheduleNotification(
    state: WatchState,
    { id, alarmKind, sound, delayS }: PlannedNotification,
  ): Promise<void> {
    const { title, body } = describeNotification(state, alarmKind, settings.getTranslator());
    return notifier.schedule(alarmKind === 'blind' ? 'watchdog' : alarmKind, body, {
      id,
      title,
      sound: sound === 'chime' ? sound : settings.getSettings().soundId,
      alarmKinds: [alarmKind],
      trigger: { delayS, repeats: sound === 'repeating' },
    });
  }

  async function executePlan(state: WatchState, mode: WatchdogMode): Promise<void> {
    isListed ||= await faults.runAndReportFault('notification', async () => {
      scheduledIds = await notifier.listScheduledIds();
    });
    const { watchdogId, notificationsToSchedule, idsToCancel } = planWatchdog(state, scheduledIds, mode);
    const isScheduling = notificationsToSchedule.length > 0;
    const mayHaveFired = getScheduleAgeMs() >= NO_FIX_TIMEOUT_MS;

    for (const notification of notificationsToSchedule) await scheduleNotification(state, notification);
    if (isScheduling) lastSchedule = { contentKey: getContentKey(), timeMs: clock.getTimeMs() };
    // Stale ids stay known until their cancellation succeeds.
    scheduledIds = [watchdogId, ...idsToCancel];
    await Promise.all(idsToCancel.map((id) => notifier.cancel(id)));
    scheduledIds = [watchdogId];
    if (isScheduling && mayHaveFired) await dismissWatchdog(watchdogId);
  }

  async function dismissWatchdog(id: string): Promise<void> {
    try {
      await notifier.dismiss(id);
    } catch (error) {
      // The next postponement tries again.
      lastSchedule = null;
      throw error;
    }
  }

  function resetWatchdog(): void {
    scheduledIds = [WATCHDOG_ID];
    isListed = false;
    lastSchedule = null;
  }

  return {
    resetWatchdog,
    updateWatchdog(state, shouldPostpone) {
      // While the app sounds an alarm itself, the watchdog is needed only once its events stop. That does not hold if
      // writes fail, because the next runtime would not know of the alarm.
      const isRedundant =
        isAlarmSounding(state) && !findStorageFault(faults.listFaults()) && getScheduleAgeMs() >= FIX_INTERVAL_MS;
      return executePlan(state, shouldPostpone || isRedundant ? 'postpone' : 'keep');
    },
    ensureWatchdog: (state) => executePlan(state, lastSchedule?.contentKey === getContentKey() ? 'keep' : 'replace'),
    async cancelWatchdog() {
      resetWatchdog();
      const ids = (await notifier.listScheduledIds()).filter((id) => isWatchdogId(id) || id === OVERDUE_CHIME_ID);
      await Promise.all(ids.map((id) => notifier.cancel(id)));
    },
  };
}

function describeNotification(
  state: WatchState,
  alarmKind: PlannedNotification['alarmKind'],
  translator: Translator,
): { title: string; body: string } {
  const { t } = translator;
  if (alarmKind === 'blind' || !state.away) {
    return { title: t('notification.watchdogTitle'), body: t('notification.watchdogBody') };
  }
  const time = formatWatchTime(state, state.away.returnByMs, translator);
  return { title: t('alarm.overdueTitle'), body: t('alarm.overdueBody', { time }) };
}
