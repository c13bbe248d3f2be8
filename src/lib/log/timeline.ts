import { computeDistanceM } from '../geo/geodesy';
import type { Circle, WatchChangeKind } from '../watch/types';
import type { LogEntry, LoggedAlarm } from './types';

export type TimelineEvent = { readonly timeMs: number } & (
  | { readonly type: 'drop'; readonly distanceM: number; readonly durationMs: number }
  | {
      readonly type: 'change';
      readonly kind: Exclude<WatchChangeKind, 'anchorDropped'>;
      readonly previousCircle: Circle;
      readonly circle: Circle;
    }
  | { readonly type: 'alarm'; readonly alarm: LoggedAlarm }
  | { readonly type: 'approaches'; readonly count: number; readonly lastTimeMs: number }
);

type TimelineSource = Pick<LogEntry, 'changes' | 'alarms' | 'startPosition' | 'startedAtMs'>;

function listChangeEvents({ changes, startPosition, startedAtMs }: TimelineSource): TimelineEvent[] {
  return changes.map(({ kind, timeMs, circle }, index) => {
    if (kind !== 'anchorDropped') {
      // The drop that can precede the start is no armed circle.
      const previousChange = kind === 'started' ? undefined : changes[index - 1];
      return { type: 'change', kind, timeMs, circle, previousCircle: previousChange?.circle ?? circle };
    }
    const distanceM = computeDistanceM(circle.centre, startPosition);
    return { type: 'drop', timeMs, distanceM, durationMs: startedAtMs - timeMs };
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
  return [...listApproachEvents(entry.alarms), ...alarmEvents, ...listChangeEvents(entry)].sort(
    (a, b) => a.timeMs - b.timeMs,
  );
}
