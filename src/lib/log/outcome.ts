import { ALARM_KINDS, type AlarmKind } from '../watch/alarmPolicy';
import { isDisturbance } from './alarmLogPolicy';
import { countNights } from './totals';
import type { EntrySummary } from './types';

export type Outcome =
  | { readonly type: 'running' | 'noAlarmsOvernight' | 'noAlarms' }
  | { readonly type: 'alarms'; readonly kind: AlarmKind; readonly count: number };

/** The most severe kind of alarm that disturbed the crew decides. */
export function getOutcome(entry: EntrySummary): Outcome {
  if (entry.endedAtMs === null) return { type: 'running' };
  const disturbances = entry.audibleAlarms.filter(isDisturbance);
  for (const kind of ALARM_KINDS) {
    const count = disturbances.filter((alarm) => alarm.kind === kind).length;
    if (count > 0) return { type: 'alarms', kind, count };
  }
  return { type: countNights(entry, entry.endedAtMs) > 0 ? 'noAlarmsOvernight' : 'noAlarms' };
}
