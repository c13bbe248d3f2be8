import { describeAlarm, joinAlarmText } from '../../i18n/describeAlarm';
import type { Translator } from '../../i18n/translator';
import { ALARM_POLICIES } from '../../lib/watch/alarmPolicy';
import { getDisplayedAlarm, listDisplayedAlarms } from '../../lib/watch/selectors';
import type { AlarmKind, WatchState } from '../../lib/watch/types';
import type { NotificationKind } from '../devices';

/** The content of the alarm notification. */
export interface SoundingAlarm {
  readonly id: string;
  readonly kind: NotificationKind;
  /** The kinds that the text tells the user of. */
  readonly alarmKinds: readonly AlarmKind[];
  readonly title: string;
  readonly body: string;
}

export function isAlarmSounding(state: WatchState): boolean {
  return getDisplayedAlarm(state)?.sound === 'repeating';
}

/** The title names every pending kind, because a collapsed notification truncates its body. */
export function describeSoundingAlarm(state: WatchState, translator: Translator): SoundingAlarm | null {
  const alarms = listDisplayedAlarms(state);
  const [leadingAlarm] = alarms;
  if (leadingAlarm?.sound !== 'repeating') return null;
  const alarmKinds = alarms.map(({ kind }) => kind);
  // A movement alarm already says more than the approach warning.
  const isApproachImplied = ALARM_POLICIES[leadingAlarm.kind].isMovement;
  const namedKinds = alarmKinds.filter((kind) => kind !== 'approach' || !isApproachImplied);
  const descriptions = namedKinds.map((kind) => describeAlarm(kind, state, translator));
  return {
    id: leadingAlarm.id,
    kind: leadingAlarm.kind,
    alarmKinds,
    title: descriptions.map(({ title }) => title).join(' · '),
    body: descriptions.map(joinAlarmText).join('\n'),
  };
}

export function describeTestAlarm({ t }: Translator): SoundingAlarm {
  return { id: 'test', kind: 'test', alarmKinds: [], title: t('alarm.testTitle'), body: t('alarm.testBody') };
}
