// The watchdog is a repeating notification that the operating system schedules and every evaluated fix postpones. It
// sounds when fixes stop for any reason, including a crash, a kill or a reboot, with no JavaScript running.
//
// Moving a repeating trigger also changes its period. So while the watchdog must stay quiet for longer (a pause, or a
// silenced blind alarm), a series of single notifications takes over, and the repeating one waits behind the series.
import { toDeviceTimeMs } from '../../lib/watch/clock';
import { NO_FIX_TIMEOUT_MS } from '../../lib/watch/rules/blind';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

const WATCHDOG_ID = 'watchdog';
const PERIOD_S = NO_FIX_TIMEOUT_MS / 1000;
/** iOS keeps 64 scheduled notifications, and two series overlap while one replaces the other. */
const SERIES_LENGTH = 20;
const FINAL_INDEX = SERIES_LENGTH - 1;
const SERIES_ID_PATTERN = /^(watchdog_.+)_\d+$/;

export interface Watchdog {
  /** Idempotent unless `shouldPostpone` is set, which restarts the 60 s timeout. */
  updateWatchdog(state: WatchState, shouldPostpone: boolean): Promise<void>;
  /**
   * Schedules the watchdog unless this runtime already has, with the current language and sound. After a force-stop it
   * is still listed, but never fires.
   */
  ensureWatchdog(state: WatchState): Promise<void>;
  /** Cancels the repeating notification. */
  cancelWatchdog(): Promise<void>;
  /** Call it after all notifications were cancelled. */
  resetWatchdog(): void;
}

export function createWatchdog({ devices: { notifier }, settings }: ServiceDependencies): Watchdog {
  /** Null until this runtime has asked the operating system. */
  let scheduledIds: readonly string[] | null = null;
  /** Null until this runtime has scheduled the repeating notification. */
  let scheduledContentKey: string | null = null;

  function getContentKey(): string {
    const translator = settings.getTranslator();
    return `${translator.language}_${settings.getSettings().soundId}`;
  }

  function scheduleNotification(id: string, delayS: number, repeats: boolean): Promise<void> {
    const translator = settings.getTranslator();
    return notifier.schedule('watchdog', translator.t('notification.watchdogBody'), {
      id,
      title: translator.t('notification.watchdogTitle'),
      sound: settings.getSettings().soundId,
      trigger: { delayS, repeats },
    });
  }

  /** The key holds everything that the series depends on, so a clock step or a new language replaces it. */
  function getSeriesKey(state: WatchState, startTimeMs: number): string {
    return [WATCHDOG_ID, toDeviceTimeMs(state, startTimeMs), getContentKey()].join('_');
  }

  async function scheduleRepeating(periodS: number): Promise<void> {
    const contentKey = getContentKey();
    await scheduleNotification(WATCHDOG_ID, periodS, true);
    scheduledContentKey = contentKey;
    await notifier.dismiss(WATCHDOG_ID);
  }

  /**
   * The final notification marks the series for later runtimes. It is scheduled last, which proves that no failure or
   * kill came in between, and it repeats, which keeps it listed after the whole series has fired.
   */
  async function scheduleSeries(seriesKey: string, firstDelayS: number): Promise<void> {
    const getDelayS = (index: number): number => firstDelayS + index * PERIOD_S;
    const singleIds = listSeriesIds(seriesKey).slice(0, FINAL_INDEX);
    await Promise.all(singleIds.map((id, index) => scheduleNotification(id, getDelayS(index), false)));
    await scheduleRepeating(getDelayS(SERIES_LENGTH));
    await scheduleNotification(getSeriesId(seriesKey, FINAL_INDEX), getDelayS(FINAL_INDEX), true);
  }

  async function applySchedule(state: WatchState, mode: 'keep' | 'postpone' | 'replace'): Promise<void> {
    const startTimeMs = getSeriesStartTimeMs(state);
    const series = startTimeMs === null ? null : { startTimeMs, key: getSeriesKey(state, startTimeMs) };
    if (!series && mode !== 'keep') await scheduleRepeating(PERIOD_S);

    const knownIds = scheduledIds ?? (await notifier.listScheduledIds());
    // After a failure below, the next update asks the operating system again.
    scheduledIds = null;
    const staleKeys = findSeriesKeys(knownIds).filter((key) => key !== series?.key);

    if (series && (mode === 'replace' || !knownIds.includes(getSeriesId(series.key, FINAL_INDEX)))) {
      await scheduleSeries(series.key, Math.ceil((series.startTimeMs - state.nowMs) / 1000));
    } else if (!series && mode === 'keep' && staleKeys.length > 0) {
      await scheduleRepeating(PERIOD_S);
    }
    // Cancelling comes last, so that a kill in between never leaves the watch without a watchdog.
    await Promise.all(staleKeys.flatMap(listSeriesIds).map((id) => notifier.cancel(id)));
    scheduledIds = series ? listSeriesIds(series.key) : [];
  }

  function resetWatchdog(): void {
    scheduledIds = null;
    scheduledContentKey = null;
  }

  return {
    resetWatchdog,
    updateWatchdog: (state, shouldPostpone) => applySchedule(state, shouldPostpone ? 'postpone' : 'keep'),
    ensureWatchdog: (state) => applySchedule(state, scheduledContentKey === getContentKey() ? 'keep' : 'replace'),
    cancelWatchdog() {
      resetWatchdog();
      return notifier.cancel(WATCHDOG_ID);
    },
  };
}

function getSeriesStartTimeMs({ pause, alarms, silencedUntilMs }: WatchState): number | null {
  // After a pause, the first fix has the usual timeout to arrive and cancel the series.
  if (pause) return pause.untilMs + NO_FIX_TIMEOUT_MS;
  if (silencedUntilMs.blind === undefined) return null;
  // Without fixes no JavaScript runs, so the series also stands in for any other alarm whose silence ends sooner.
  return Math.min(silencedUntilMs.blind, ...Object.values(alarms).map(({ kind }) => silencedUntilMs[kind] ?? Infinity));
}

function getSeriesId(seriesKey: string, index: number): string {
  return `${seriesKey}_${index}`;
}

function listSeriesIds(seriesKey: string): string[] {
  return Array.from({ length: SERIES_LENGTH }, (_, index) => getSeriesId(seriesKey, index));
}

function findSeriesKeys(scheduledIds: readonly string[]): string[] {
  return [...new Set(scheduledIds.flatMap((id) => SERIES_ID_PATTERN.exec(id)?.[1] ?? []))];
}
