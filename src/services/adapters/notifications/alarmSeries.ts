// In expo-notifications the delay of a repeating trigger is also its period, so one notification that is due in
// 31 minutes would sound every 31 minutes. A series of repeating notifications replaces it. Their periods cover
// [delay, 2 * delay), so their multiples stay dense indefinitely, and Android restores all of them after a reboot.
import { isAlarmSound } from '../../../lib/sounds';
import type { AlarmNotifier } from '../../devices';

/** iOS rejects a repeating trigger with a shorter period. */
export const MIN_PERIOD_S = 60;
/** Above the 60 s within which Android's notification cooldown lowers a sound. */
const SPACING_S = 62;
/** iOS keeps 64 scheduled notifications, and two series overlap while one replaces the other. */
const MAX_SERIES_LENGTH = 30;
/** This many notifications are `SPACING_S` apart. For a long delay, the others are spread over the remaining range. */
const DENSE_LENGTH = 15;
const MEMBER_SUFFIX = /\.\d+$/;

/** The delays of the series for an alarm that is due in `delayS`, in ascending order. */
export function listSeriesDelaysS(delayS: number, maxSinglePeriodS: number): number[] {
  if (delayS < MIN_PERIOD_S) return [delayS, ...listSeriesDelaysS(delayS + SPACING_S, maxSinglePeriodS)];
  if (delayS <= maxSinglePeriodS) return [delayS];
  const length = Math.min(MAX_SERIES_LENGTH, Math.ceil(delayS / SPACING_S));
  const sparseSpacingS = Math.max(SPACING_S, (delayS - DENSE_LENGTH * SPACING_S) / (MAX_SERIES_LENGTH - DENSE_LENGTH));
  return Array.from({ length }, (_, index) => {
    const denseCount = Math.min(index, DENSE_LENGTH);
    return Math.round(delayS + denseCount * SPACING_S + (index - denseCount) * sparseSpacingS);
  });
}

export function toSeriesId(notificationId: string): string {
  return notificationId.replace(MEMBER_SUFFIX, '');
}

function toSeriesIds(ids: readonly string[]): string[] {
  return [...new Set(ids.map(toSeriesId))];
}

/**
 * Schedules a repeating alarm whose delay exceeds `maxSinglePeriodS` as a series, which callers address by one id. The
 * first notification has that id, and the further members have the ids `id.1`, `id.2` and so on.
 */
export function withAlarmSeries(notifier: AlarmNotifier, maxSinglePeriodS: number): AlarmNotifier {
  /** Null until this runtime has listed the scheduled notifications. Members repeat, so they never leave that list. */
  let memberIds: Set<string> | null = null;

  async function loadMemberIds(): Promise<Set<string>> {
    memberIds ??= new Set((await notifier.listScheduledIds()).filter((id) => MEMBER_SUFFIX.test(id)));
    return memberIds;
  }

  async function listMemberIds(seriesId: string): Promise<string[]> {
    return [...(await loadMemberIds())].filter((id) => toSeriesId(id) === seriesId);
  }

  async function cancelMembers(seriesId: string, keptIds: readonly string[] = []): Promise<void> {
    const staleIds = (await listMemberIds(seriesId)).filter((id) => !keptIds.includes(id));
    await Promise.all(staleIds.map((id) => notifier.cancel(id)));
    for (const id of staleIds) memberIds?.delete(id);
  }

  return {
    ...notifier,
    async schedule(kind, body, options) {
      if (!options.trigger?.repeats || !isAlarmSound(options.sound)) return notifier.schedule(kind, body, options);
      const series = listSeriesDelaysS(options.trigger.delayS, maxSinglePeriodS).map((delayS, index) => ({
        id: index === 0 ? options.id : `${options.id}.${index}`,
        trigger: { delayS, repeats: delayS >= MIN_PERIOD_S },
      }));
      const ids = series.map(({ id }) => id);
      for (const id of ids.slice(1)) memberIds?.add(id);
      await Promise.all(series.map((member) => notifier.schedule(kind, body, { ...options, ...member })));
      await cancelMembers(options.id, ids);
    },
    async cancel(id) {
      await Promise.all([notifier.cancel(id), cancelMembers(id)]);
    },
    async dismiss(id) {
      await notifier.dismiss(id);
      await Promise.all((await listMemberIds(id)).map((memberId) => notifier.dismiss(memberId)));
    },
    async cancelAll() {
      await notifier.cancelAll();
      memberIds = new Set();
    },
    async listScheduledIds() {
      const ids = await notifier.listScheduledIds();
      memberIds = new Set(ids.filter((id) => MEMBER_SUFFIX.test(id)));
      return toSeriesIds(ids);
    },
    listPresentedIds: async () => toSeriesIds(await notifier.listPresentedIds()),
  };
}
