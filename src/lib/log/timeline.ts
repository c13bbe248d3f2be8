import { computeDistanceM } from '../geo/geodesy';
import type { Circle, WatchChangeKind } from '../watch/types';
import type { LogEntry, LoggedAlarm } from './types';

export type TimelineEvent = { readonly timeMs: number } & (
  | { readonly type: 'drop'; readonly distanceM: number; readonly durationMs: number }
  | {
      readonly type: 'change';
      readonly kind: WatchChangeKind;
      readonly previousCircle: Circle;
      readonly circle: Circle;
    }
  | { readonly type: 'alarm'; readonly alarm: LoggedAlarm }
  | { readonly type: 'approaches'; readonly count: number; readonly lastTimeMs: number }
);

type TimelineSource = Pick<LogEntry, 'changes' | 'drops' | 'alarms' | 'startPosition' | 'startedAtMs'>;

function listChangeEvents({ changes }: TimelineSource): TimelineEvent[] {
  return changes.map(({ kind, timeMs, circle }, index) => {
    return { type: 'change', kind, timeMs, circle, previousCircle: changes[index - 1]?.circle ?? circle };
  });
}

function listDropEvents({ drops, startPosition, startedAtMs }: TimelineSource): TimelineEvent[] {
  return drops
    .filter(({ timeMs }) => timeMs <= startedAtMs)
    .map((drop) => {
      const distanceM = computeDistanceM(drop, startPosition);
      return { type: 'drop', timeMs: drop.timeMs, distanceM, durationMs: startedAtMs - drop.timeMs };
    });
}

/** All approach warnings become one event, at the time of the first. */
function listApproachEvents(alarms: readonly LoggedAlarm[]): TimelineEvent[] {
  const timesMs = alarms.filter(({ kind }) => kind === 'approach').map(({ timeMs }) => timeMs);
  const [timeMs] = timesMs;
  if (timeMs === undefined) return [];
  return [{ type: 'approaches', timeMs, count: timesMs.length, lastTimeMs: timesMs.at(-1) ?? timeMs }];
}

/** In order of time. An alarm precedes a change with the same time, which can only be the answer to it. */
export function buildTimeline(entry: TimelineSource): TimelineEvent[] {
  // A suspension is stored both as an alarm and as a change.
  const alarmEvents = entry.alarms
    .filter(({ kind }) => kind !== 'approach' && kind !== 'suspended')
    .map((alarm): TimelineEvent => ({ type: 'alarm', timeMs: alarm.timeMs, alarm }));
  return [
    ...listDropEvents(entry),
    ...listApproachEvents(entry.alarms),
    ...alarmEvents,
    ...listChangeEvents(entry),
  ].sort((a, b) => a.timeMs - b.timeMs);
}
