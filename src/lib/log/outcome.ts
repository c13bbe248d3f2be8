import { ALARM_KINDS, type AlarmKind } from '../watch/alarmPolicy';
import { countNights } from './totals';
import type { EntrySummary } from './types';

export interface Outcome {
  readonly kind: 'running' | 'noAlarmsOvernight' | 'noAlarms' | Exclude<AlarmKind, 'approach' | 'rearmed'>;
  /** The number of alarms of `kind`. */
  readonly count: number;
}

/** The most severe kind of alarm decides. Approach warnings belong to a normal night. */
export function getOutcome(entry: EntrySummary): Outcome {
  if (entry.endedAtMs === null) return { kind: 'running', count: 0 };
  for (const kind of ALARM_KINDS) {
    const count = entry.alarmKinds.filter((alarmKind) => alarmKind === kind).length;
    if (kind !== 'approach' && kind !== 'rearmed' && count > 0) return { kind, count };
  }
  return { kind: countNights(entry, entry.endedAtMs) > 0 ? 'noAlarmsOvernight' : 'noAlarms', count: 0 };
}
