// The lifecycle of an alarm episode, which all rules share.
import { z } from 'zod/v3';

import { ALARM_KINDS, ALARM_POLICIES } from './alarmPolicy';
import { getCentreDistanceM } from './boundary';
import { createRecordId, updateGroup } from './draft';
import type { Alarm, AlarmKind, WatchDraft } from './types';

/** Quietest first. An alarm without sound is a banner. */
const ALARM_SOUNDS = ['none', 'chime', 'repeating'] as const;

/** One continuous episode of one alarm kind. */
export const alarmSchema = z.object({
  id: z.string(),
  kind: z.enum(ALARM_KINDS),
  raisedAtMs: z.number(),
  sound: z.enum(ALARM_SOUNDS),
  /** Reset when a silence expires or the episode gets louder. */
  isAcknowledged: z.boolean(),
  /** Only for `drag`. */
  cause: z.enum(['outside', 'outward', 'swing']).optional(),
  /** Only for `zone`. */
  zone: z.object({ id: z.string(), name: z.string() }).optional(),
});

export const alarmsSchema = z.record(z.enum(ALARM_KINDS), alarmSchema);
export const silencesSchema = z.record(z.enum(ALARM_KINDS), z.number());

/** Starts an episode of `kind`. A running episode continues, and is pending again if `sound` is louder than its own. */
export function raiseAlarm(
  draft: WatchDraft,
  kind: AlarmKind,
  timeMs: number,
  sound: Alarm['sound'] = 'repeating',
  details: Pick<Alarm, 'cause' | 'zone'> = {},
): void {
  const runningAlarm = draft.alarms[kind];
  if (runningAlarm) return escalateAlarm(draft, runningAlarm, timeMs, sound);

  const alarm: Alarm = {
    id: createRecordId(draft),
    kind,
    raisedAtMs: timeMs,
    sound,
    isAcknowledged: false,
    ...details,
  };
  draft.alarms = { ...draft.alarms, [kind]: alarm };
  if (ALARM_POLICIES[kind].isMovement) updateGroup(draft, 'swing', { offer: null });
  if (!ALARM_POLICIES[kind].needsAttention) return;
  const position = { lat: draft.fix.lat, lon: draft.fix.lon };
  draft.records.push({ type: 'alarmRaised', alarm, position, distanceM: getCentreDistanceM(draft) });
}

function escalateAlarm(draft: WatchDraft, runningAlarm: Alarm, timeMs: number, sound: Alarm['sound']): void {
  if (ALARM_SOUNDS.indexOf(sound) <= ALARM_SOUNDS.indexOf(runningAlarm.sound)) return;
  const alarm = { ...runningAlarm, sound, isAcknowledged: false };
  draft.alarms = { ...draft.alarms, [alarm.kind]: alarm };
  draft.records.push({ type: 'alarmEscalated', alarm, timeMs });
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
