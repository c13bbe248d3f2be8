import { describeAlarmDistance, getAlarmTitle } from '../../../i18n/logWording';
import type { Translator } from '../../../i18n/translator';
import type { TimelineEvent } from '../../../lib/log/timeline';
import { ALARM_POLICIES } from '../../../lib/watch/alarmPolicy';
import { ALARM_ICONS } from '../../alarm/alarmIcons';
import { getAlarmTone } from '../describeOutcome';
import { describeChange, type EventDescription } from './describeChange';

export function describeEvent(
  event: TimelineEvent,
  translator: Translator,
  timeZone: string | undefined,
): EventDescription {
  const { t, formatLength, formatDuration, formatDate } = translator;
  const formatTime = (timeMs: number): string => formatDate(timeMs, 'time', timeZone);
  switch (event.type) {
    case 'change':
      return describeChange(event, translator);
    case 'alarm': {
      const { alarm, isCentreAnchor } = event;
      const lines = [getAlarmTitle(translator, alarm)];
      if (alarm.cause === 'outward') lines.push(t('timeline.outward'));
      if (ALARM_POLICIES[alarm.kind].isMovement) lines.push(describeAlarmDistance(translator, alarm, isCentreAnchor));
      if (alarm.acknowledgedAtMs !== null)
        lines.push(t('timeline.acknowledged', { time: formatTime(alarm.acknowledgedAtMs) }));
      return { icon: ALARM_ICONS[alarm.kind], tone: getAlarmTone(alarm.kind), lines };
    }
    case 'drop': {
      const lines = [t('map.anchorDown')];
      if (event.dropTrack) {
        const { distanceM, durationMs } = event.dropTrack;
        lines.push(
          t('timeline.dropTrack', { distance: formatLength(distanceM), duration: formatDuration(durationMs) }),
        );
      }
      return { icon: 'anchor', tone: 'primary', lines };
    }
    case 'approaches': {
      const lines = [t('timeline.approach', { count: event.count })];
      if (event.count > 1) lines.push(t('timeline.lastAt', { time: formatTime(event.lastTimeMs) }));
      return { icon: ALARM_ICONS.approach, tone: getAlarmTone('approach'), lines };
    }
  }
}
