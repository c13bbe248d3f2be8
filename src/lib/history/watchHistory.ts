// The past of one watch, running or logged, without its track.
import { bisector } from 'd3-array';

import type { TimeRange } from '../log/types';
import { INTERRUPTION_KINDS } from '../watch/changeKinds';
import type { TimedPosition } from '../watch/fix';
import type { AlarmKind, Circle, WatchChangeKind, WatchRecord } from '../watch/types';

export interface HistoryChange {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  /** The circle after the change. */
  readonly circle: Circle;
}

export interface HistoryAlarm extends TimedPosition {
  readonly kind: AlarmKind;
}

/** Both lists are in order of time. */
export interface WatchHistory {
  readonly changes: readonly HistoryChange[];
  readonly alarms: readonly HistoryAlarm[];
}

/** A state is rebuilt without its pause. */
export const INTERRUPTION_END_KINDS: readonly WatchChangeKind[] = ['resumed', 'stateRebuilt', 'ended'];

const timeBisector = bisector((change: { readonly timeMs: number }) => change.timeMs);

/** Returns the latest change at or before `timeMs`, or the first change if `timeMs` precedes them all. */
export function findChangeAt<Change extends HistoryChange>(
  changes: readonly Change[],
  timeMs: number,
): Change | undefined {
  return changes[Math.max(0, timeBisector.right(changes, timeMs) - 1)];
}

/** The periods in which the track is not that of a boat at anchor. `endMs` is Infinity while one lasts. */
export function listInterruptions(changes: readonly HistoryChange[]): TimeRange[] {
  const interruptions: TimeRange[] = [];
  let startMs: number | null = null;
  for (const { kind, timeMs } of changes) {
    if (INTERRUPTION_KINDS.some((interruptionKind) => interruptionKind === kind)) startMs ??= timeMs;
    else if (startMs !== null && INTERRUPTION_END_KINDS.includes(kind)) {
      interruptions.push({ startMs, endMs: timeMs });
      startMs = null;
    }
  }
  return startMs === null ? interruptions : [...interruptions, { startMs, endMs: Infinity }];
}

export function isInterruptedAt(interruptions: readonly TimeRange[], timeMs: number): boolean {
  return interruptions.some(({ startMs, endMs }) => timeMs > startMs && timeMs < endMs);
}

/** A normal swing raises many approach warnings a night, so they get no mark. */
export function isMarkedAlarm({ kind }: { readonly kind: AlarmKind }): boolean {
  return kind !== 'approach';
}

/** Keeps `events` in order of time. Returns `events` itself if it already holds `event`. */
function insertEvent<Event extends HistoryChange | HistoryAlarm>(
  events: readonly Event[],
  event: Event,
): readonly Event[] {
  if (events.some(({ kind, timeMs }) => kind === event.kind && timeMs === event.timeMs)) return events;
  const index = timeBisector.right(events, event.timeMs);
  return [...events.slice(0, index), event, ...events.slice(index)];
}

/** Returns `history` itself if `record` is neither a change nor a marked alarm. */
export function appendToHistory(history: WatchHistory, record: WatchRecord): WatchHistory {
  if (record.type === 'change') return { ...history, changes: insertEvent(history.changes, record) };
  if (record.type !== 'alarmRaised' || !isMarkedAlarm(record.alarm)) return history;
  const { kind, raisedAtMs } = record.alarm;
  return { ...history, alarms: insertEvent(history.alarms, { kind, timeMs: raisedAtMs, ...record.position }) };
}
