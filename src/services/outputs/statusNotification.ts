import { describeNearestLimit } from '../../i18n/describeWatch';
import { getNearestLimit, type Limit } from '../../lib/watch/boundary';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';
import { describeStatus, joinStatusText } from './statusText';

const STATUS_NOTIFICATION_ID = 'status';
/** A smaller change of the margin waits for the next change of the text, which the time causes once a minute. */
const MIN_MARGIN_CHANGE_M = 5;
const MIN_MARGIN_CHANGE_FRACTION = 0.25;

export interface StatusNotification {
  updateStatus(state: WatchState): Promise<void>;
  removeStatus(): Promise<void>;
  /** Call it after all notifications were cancelled. */
  resetStatus(): void;
}

function isLimitSimilar(posted: Limit, current: Limit): boolean {
  const toleranceM = Math.max(MIN_MARGIN_CHANGE_M, Math.abs(posted.marginM) * MIN_MARGIN_CHANGE_FRACTION);
  const isSameSide = posted.marginM < 0 === current.marginM < 0;
  return posted.zone?.id === current.zone?.id && isSameSide && Math.abs(current.marginM - posted.marginM) < toleranceM;
}

export function createStatusNotification({ devices, faults, settings }: ServiceDependencies): StatusNotification {
  const { notifier, system } = devices;
  /** `unknown` in a new runtime: an earlier one may have posted the notification. */
  let posted: { readonly limit: Limit; readonly textKey: string } | 'none' | 'unknown' = 'unknown';

  async function removeStatus(): Promise<void> {
    await notifier.dismiss(STATUS_NOTIFICATION_ID);
    posted = 'none';
  }

  return {
    removeStatus,
    async updateStatus(state) {
      // On iOS, a notification that coincides with another can crash an active app, whose screen shows the status.
      if (system.platform === 'ios' && system.isAppActive()) {
        if (posted !== 'none') await removeStatus();
        return;
      }
      const translator = settings.getTranslator();
      const text = describeStatus(state, faults.listFaults(), translator);
      const textKey = JSON.stringify([text, translator.units]);
      const limit = getNearestLimit(state);
      const isCurrent =
        typeof posted === 'object' &&
        posted.textKey === textKey &&
        (!text.hasMargin || isLimitSimilar(posted.limit, limit));
      if (isCurrent) return;

      const { title, body } = joinStatusText(text, describeNearestLimit(state, translator));
      await notifier.schedule('status', body, { id: STATUS_NOTIFICATION_ID, title, sound: null, trigger: null });
      posted = { limit, textKey };
    },
    resetStatus() {
      posted = 'none';
    },
  };
}
