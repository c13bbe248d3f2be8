import { computeDistanceM } from '../geo/geodesy';
import { INTERRUPTION_END_KINDS } from '../history/watchHistory';
import { isDisturbance, isGroupedAlarm } from './alarmLogPolicy';
import { getChangeAt } from './replay';
import type { LogEntry, LoggedAlarm, LoggedChange } from './types';

export interface ChangeEvent {
  readonly type: 'change';
  readonly change: LoggedChange;
  /** `change` itself for the start of the watch. */
  readonly previousChange: LoggedChange;
  /** Null unless the change ends a time ashore. */
  readonly ashoreDurationMs: number | null;
}

export type TimelineEvent = { readonly timeMs: number } & (
  | {
      readonly type: 'drop';
      /** From the drop to the start of the watch. Null for the drop of a re-anchoring. */
      readonly dropTrack: { readonly distanceM: number; readonly durationMs: number } | null;
    }
  | ChangeEvent
  | { readonly type: 'alarm'; readonly alarm: LoggedAlarm; readonly isCentreAnchor: boolean }
  | { readonly type: 'approaches'; readonly count: number; readonly lastTimeMs: number }
);

type TimelineSource = Pick<LogEntry, 'changes' | 'drops' | 'alarms' | 'startPosition' | 'startedAtMs'>;

function listChangeEvents({ changes }: TimelineSource): TimelineEvent[] {
  let ashoreSinceMs: number | null = null;
  return changes.map((change, index) => {
    const { kind, timeMs } = change;
    const isEnd = INTERRUPTION_END_KINDS.includes(kind);
    const ashoreDurationMs = isEnd && ashoreSinceMs !== null ? timeMs - ashoreSinceMs : null;
    if (isEnd) ashoreSinceMs = null;
    if (kind === 'wentAshore') ashoreSinceMs ??= timeMs;
    return { type: 'change', timeMs, change, previousChange: changes[index - 1] ?? change, ashoreDurationMs };
  });
}

function listDropEvents({ drops, startPosition, startedAtMs }: TimelineSource): TimelineEvent[] {
  return drops.map((drop) => {
    const dropTrack = { distanceM: computeDistanceM(drop, startPosition), durationMs: startedAtMs - drop.timeMs };
    return { type: 'drop', timeMs: drop.timeMs, dropTrack: drop.timeMs <= startedAtMs ? dropTrack : null };
  });
}

/** All approach warnings become one event, at the time of the first. */
function listAlarmEvents(entry: TimelineSource): TimelineEvent[] {
  const alarms = entry.alarms.filter(isDisturbance);
  const events = alarms
    .filter((alarm) => !isGroupedAlarm(alarm))
    .map((alarm): TimelineEvent => {
      const { isCentreAnchor } = getChangeAt(entry, alarm.timeMs - 1);
      return { type: 'alarm', timeMs: alarm.timeMs, alarm, isCentreAnchor };
    });
  const timesMs = alarms.filter(isGroupedAlarm).map(({ timeMs }) => timeMs);
  const [timeMs] = timesMs;
  if (timeMs === undefined) return events;
  return [{ type: 'approaches', timeMs, count: timesMs.length, lastTimeMs: timesMs.at(-1) ?? timeMs }, ...events];
}

/** In order of time, without silent banners and notices. An alarm precedes a change with the same time. */
export function buildTimeline(entry: TimelineSource): TimelineEvent[] {
  const events = [...listDropEvents(entry), ...listAlarmEvents(entry), ...listChangeEvents(entry)];
  return events.sort((first, second) => first.timeMs - second.timeMs);
}
