// Updates that several rules share.
import { getCentreDistanceM } from './geometry';
import type { Alarm, AlarmKind, WatchChangeKind, WatchDraft } from './types';

export function createRecordId(draft: WatchDraft): string {
  draft.idCount += 1;
  return `${draft.id}:${draft.idCount}`;
}

export function recordChange(draft: WatchDraft, kind: WatchChangeKind, timeMs: number): void {
  draft.records.push({ type: 'change', kind, timeMs, circle: draft.circle });
}

/** Starts an episode of `kind`, unless one with the same `sound` is running. */
export function raiseAlarm(
  draft: WatchDraft,
  kind: AlarmKind,
  raisedAtMs: number,
  sound: Alarm['sound'] = 'repeating',
): void {
  if (draft.alarms[kind]?.sound === sound) return;
  const alarm: Alarm = { id: createRecordId(draft), kind, raisedAtMs, sound, isAcknowledged: false };
  const position = { lat: draft.fix.lat, lon: draft.fix.lon };
  draft.alarms = { ...draft.alarms, [kind]: alarm };
  draft.records.push({ type: 'alarmRaised', alarm, position, distanceM: getCentreDistanceM(draft) });
}

/** Ends the episode of `kind`. A silence of that kind continues. */
export function clearAlarm(draft: WatchDraft, kind: AlarmKind): void {
  if (!draft.alarms[kind]) return;
  const { [kind]: _alarm, ...otherAlarms } = draft.alarms;
  draft.alarms = otherAlarms;
}

export function setAcknowledged(draft: WatchDraft, kind: AlarmKind, isAcknowledged: boolean): void {
  const alarm = draft.alarms[kind];
  if (alarm) draft.alarms = { ...draft.alarms, [kind]: { ...alarm, isAcknowledged } };
}

/** An alarm of `kind` that is still running sounds again. */
export function endSilence(draft: WatchDraft, kind: AlarmKind): void {
  if (draft.silencedUntilMs[kind] === undefined) return;
  const { [kind]: _untilMs, ...otherSilences } = draft.silencedUntilMs;
  draft.silencedUntilMs = otherSilences;
  setAcknowledged(draft, kind, false);
}

/** Ends the episode and the silence of `kind`, so that the next episode sounds at once. */
export function resetAlarm(draft: WatchDraft, kind: AlarmKind): void {
  clearAlarm(draft, kind);
  endSilence(draft, kind);
}
