import { formatWatchTime } from '../../i18n/describeTime';
import type { Translator } from '../../i18n/translator';
import { OVERDUE_TIMEOUT_MS } from '../../lib/watch/rules/away';
import { getAcknowledgementEffect, listDisplayedAlarms } from '../../lib/watch/selectors';
import type { Alarm, WatchState } from '../../lib/watch/types';
import { ALARM_PRESENTATIONS } from './alarmPresentation';

function describeEffect(alarm: Alarm, watch: WatchState, translator: Translator): string {
  const { t } = translator;
  switch (getAcknowledgementEffect(alarm)) {
    case 'silence':
      return t('alarm.silenceHint');
    case 'untilWorse':
      return t(ALARM_PRESENTATIONS[alarm.kind].untilWorseKey ?? 'alarm.severalHint');
    case 'dismiss':
      return alarm.kind === 'overdue' && watch.away
        ? t('alarm.overdueHint', {
            time: formatWatchTime(watch, watch.away.returnByMs + OVERDUE_TIMEOUT_MS, translator),
          })
        : t('alarm.dismissHint');
  }
}

/** The caption of "I'm on it", which acknowledges every displayed alarm. */
export function describeAcknowledgement(watch: WatchState, translator: Translator): string {
  const [caption, ...otherCaptions] = new Set(
    listDisplayedAlarms(watch).map((alarm) => describeEffect(alarm, watch, translator)),
  );
  return caption !== undefined && otherCaptions.length === 0 ? caption : translator.t('alarm.severalHint');
}
