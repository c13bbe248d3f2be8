import type { MessageKey, Translator } from '../../i18n/translator';
import { getOutcome } from '../../lib/log/outcome';
import type { EntrySummary } from '../../lib/log/types';
import { ALARM_POLICIES, type AlarmKind } from '../../lib/watch/alarmPolicy';
import type { Tone } from '../../theme/palettes';

const LABEL_KEYS: Readonly<Record<AlarmKind, MessageKey>> = {
  drag: 'outcome.drag',
  zone: 'outcome.zone',
  creep: 'outcome.creep',
  blind: 'outcome.blind',
  battery: 'outcome.battery',
  suspended: 'outcome.suspended',
  overdue: 'outcome.overdue',
  approach: 'timeline.approach',
  rearmed: 'alarm.rearmedTitle',
};

export function getAlarmTone(kind: AlarmKind): Tone {
  return ALARM_POLICIES[kind].isMovement ? 'danger' : 'warning';
}

export function describeOutcome(entry: EntrySummary, { t }: Translator): { label: string; tone: Tone } {
  const outcome = getOutcome(entry);
  if (outcome.type !== 'alarms') return { label: t(`outcome.${outcome.type}`), tone: 'success' };
  const { kind, count } = outcome;
  return { label: t(LABEL_KEYS[kind], { count }), tone: getAlarmTone(kind) };
}
