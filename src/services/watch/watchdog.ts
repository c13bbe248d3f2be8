// The watchdog is a repeating notification that the operating system schedules and every evaluated fix postpones. It
// sounds when fixes stop for any reason, including a crash, a kill or a reboot, with no JavaScript running.
//
// Moving a repeating trigger also changes its period. So while the watchdog must stay quiet for longer (a pause, or a
// silenced blind alarm), a series of single notifications takes over, and the repeating one waits behind the series.
import { toDeviceTimeMs } from '../../lib/watch/clock';
import { NO_FIX_TIMEOUT_MS } from '../../lib/watch/rules/blind';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceContext } from '../serviceContext';

const WATCHDOG_ID = 'watchdog';
const PERIOD_S = NO_FIX_TIMEOUT_MS / 1000;
/** iOS keeps 64 scheduled notifications, and two series overlap while one replaces the other. */
const SERIES_LENGTH = 20;
const SERIES_ID_PATTERN = /^(watchdog_.+)_\d+$/;

export interface Watchdog {
  /** Idempotent unless `shouldPostpone` is set, which restarts the 60 s timeout. */
  updateWatchdog(state: WatchState, shouldPostpone: boolean): Promise<void>;
  /** Call it after all notifications were cancelled. */
  resetWatchdog(): void;
}

export function createWatchdog({ devices: { notifier }, stores }: ServiceContext): Watchdog {
  /** Null until this runtime has asked the operating system. */
  let scheduledSeriesKeys: string[] | null = null;

  function scheduleNotification(id: string, delayS: number, repeats: boolean): Promise<void> {
    const { settings, translator } = stores.settings.getState();
    return notifier.schedule('watchdog', translator.t('notification.watchdogBody'), {
      id,
      title: translator.t('notification.watchdogTitle'),
      sound: settings.soundId,
      trigger: { delayS, repeats },
    });
  }

  /** The key holds everything that the series depends on, so a clock step or a new language replaces it. */
  function getSeriesKey(state: WatchState, startTimeMs: number): string {
    const { settings, translator } = stores.settings.getState();
    return [WATCHDOG_ID, toDeviceTimeMs(state, startTimeMs), translator.language, settings.soundId].join('_');
  }

  async function scheduleSeries(seriesKey: string, firstDelayS: number): Promise<void> {
    await Promise.all(
      listSeriesIds(seriesKey).map((id, index) => scheduleNotification(id, firstDelayS + index * PERIOD_S, false)),
    );
    await scheduleNotification(WATCHDOG_ID, firstDelayS + SERIES_LENGTH * PERIOD_S, true);
  }

  return {
    async updateWatchdog(state, shouldPostpone) {
      const knownKeys = scheduledSeriesKeys ?? findSeriesKeys(await notifier.listScheduledIds());
      // After a failure below, the next update asks the operating system again.
      scheduledSeriesKeys = null;

      const startTimeMs = getSeriesStartTimeMs(state);
      const seriesKey = startTimeMs === null ? null : getSeriesKey(state, startTimeMs);
      const staleKeys = knownKeys.filter((key) => key !== seriesKey);

      if (startTimeMs !== null && seriesKey !== null && !knownKeys.includes(seriesKey)) {
        await scheduleSeries(seriesKey, Math.ceil((startTimeMs - state.nowMs) / 1000));
        await notifier.dismiss(WATCHDOG_ID);
      } else if (seriesKey === null && (shouldPostpone || staleKeys.length > 0)) {
        await scheduleNotification(WATCHDOG_ID, PERIOD_S, true);
        await notifier.dismiss(WATCHDOG_ID);
      }
      // Cancelling comes last, so that a kill in between never leaves the watch without a watchdog.
      await Promise.all(staleKeys.flatMap(listSeriesIds).map((id) => notifier.cancel(id)));
      scheduledSeriesKeys = seriesKey === null ? [] : [seriesKey];
    },
    resetWatchdog() {
      scheduledSeriesKeys = null;
    },
  };
}

/** After a pause, the first fix has the usual timeout to arrive and cancel the series. */
function getSeriesStartTimeMs({ pause, silencedUntilMs }: WatchState): number | null {
  return pause ? pause.untilMs + NO_FIX_TIMEOUT_MS : (silencedUntilMs.blind ?? null);
}

function listSeriesIds(seriesKey: string): string[] {
  return Array.from({ length: SERIES_LENGTH }, (_, index) => `${seriesKey}_${index}`);
}

function findSeriesKeys(scheduledIds: readonly string[]): string[] {
  return [...new Set(scheduledIds.flatMap((id) => SERIES_ID_PATTERN.exec(id)?.[1] ?? []))];
}
