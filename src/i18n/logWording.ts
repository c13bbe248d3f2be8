// Wording that the log's timeline and its GPX export share.
import type { LoggedAlarm } from '../lib/log/types';
import type { AlarmKind } from '../lib/watch/types';
import type { MessageKey, Translator } from './translator';

/** The Alarm screen's own title asks a question or describes a notice for these. */
const TITLE_KEYS: Readonly<Partial<Record<AlarmKind, MessageKey>>> = {
  suspended: 'timeline.phoneLeft',
  overdue: 'timeline.overdue',
};

export function getAlarmTitle({ t }: Translator, { kind, cause, zoneName }: LoggedAlarm): string {
  if (zoneName) return t('timeline.zoneAlarm', { name: zoneName });
  return cause === 'swing' ? t('alarm.swingTitle') : t(TITLE_KEYS[kind] ?? `alarm.${kind}Title`);
}

export function describeAlarmDistance(
  { t, formatLength }: Translator,
  { distanceM }: LoggedAlarm,
  isCentreAnchor: boolean,
): string {
  return t(isCentreAnchor ? 'alarm.fromAnchor' : 'alarm.fromCentre', { distance: formatLength(distanceM) });
}
