import { getFaultKey } from '../../i18n/describeFault';
import { getStatusKey } from '../../i18n/describeWatch';
import type { Translator } from '../../i18n/translator';
import { toDeviceTimeMs } from '../../lib/watch/clock';
import { getAlarmMarginM } from '../../lib/watch/boundary';
import { getWatchStatus } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { ServiceDependencies } from '../serviceDependencies';

export const STATUS_NOTIFICATION_ID = 'status';

export interface StatusNotification {
  updateStatus(state: WatchState): Promise<void>;
  /** Call it after the notification was removed. */
  resetStatus(): void;
}

export function createStatusNotification({
  devices: { notifier },
  faults,
  settings,
}: ServiceDependencies): StatusNotification {
  let postedText: string | null = null;

  return {
    async updateStatus(state) {
      const translator = settings.getTranslator();
      const title = formatTitle(state, translator);
      const details = [formatTimeLine(state, translator)];
      const storageFault = faults.listFaults().find((kind) => kind === 'storage' || kind === 'storageFull');
      if (storageFault) details.push(translator.t(getFaultKey(storageFault, true)));
      const body = details.join('\n');

      if (postedText === title + body) return;
      await notifier.schedule('status', body, { id: STATUS_NOTIFICATION_ID, title, sound: null, trigger: null });
      postedText = title + body;
    },
    resetStatus() {
      postedText = null;
    },
  };
}

function formatTitle(state: WatchState, { t, formatLength }: Translator): string {
  const status = getWatchStatus(state);
  if (status === 'blind' || status === 'paused' || status === 'suspended') return t(getStatusKey(state));
  const marginM = getAlarmMarginM(state);
  return t(marginM < 0 ? 'notification.outside' : 'notification.roomLeft', {
    distance: formatLength(Math.abs(marginM)),
  });
}

/** The notification cannot update itself once the process is dead, so it states a time of day and never an age. */
function formatTimeLine(state: WatchState, { t, formatDate }: Translator): string {
  const formatTime = (watchTimeMs: number): string => formatDate(toDeviceTimeMs(state, watchTimeMs), 'time');
  return state.pause
    ? t('notification.pausedUntil', { time: formatTime(state.pause.untilMs) })
    : t('notification.positionAt', { time: formatTime(state.intake.receivedAtMs) });
}
