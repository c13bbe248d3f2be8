import { ALARM_KINDS, ALARM_POLICIES } from '../alarmPolicy';
import { clearAlarm, endSilence, setAcknowledged } from '../alarms';
import { getAcknowledgementEffect, listPendingAlarms } from '../selectors';
import type { Alarm, AlarmKind, WatchDraft } from '../types';
import { acknowledgeBattery } from './battery';
import { clearResolvedDragAlarm } from './drag';
import { blockSuspension } from './suspension';
import { clearResolvedZoneAlarm } from './zone';

const SILENCE_DURATION_MS = 120_000;

/** What a kind's own rule does once its alarm is acknowledged. */
const RULE_HANDLERS: Readonly<Record<AlarmKind, ((draft: WatchDraft) => void) | null>> = {
  drag: clearResolvedDragAlarm,
  zone: clearResolvedZoneAlarm,
  creep: null,
  blind: null,
  battery: acknowledgeBattery,
  suspended: null,
  overdue: null,
  approach: null,
  rearmed: null,
};

export function acknowledgeAlarms(draft: WatchDraft, kinds: readonly AlarmKind[]): void {
  for (const alarm of listPendingAlarms(draft)) {
    if (kinds.includes(alarm.kind)) acknowledgeAlarm(draft, alarm);
  }
}

function acknowledgeAlarm(draft: WatchDraft, alarm: Alarm): void {
  const { id, kind, sound } = alarm;
  const policy = ALARM_POLICIES[kind];
  draft.records.push({ type: 'alarmAcknowledged', alarmId: id, timeMs: draft.nowMs });
  setAcknowledged(draft, kind, true);
  if (getAcknowledgementEffect(alarm) === 'silence') {
    draft.silencedUntilMs = { ...draft.silencedUntilMs, [kind]: draft.nowMs + SILENCE_DURATION_MS };
  }
  if (policy.blocksSuspension && sound !== 'none') blockSuspension(draft);
  RULE_HANDLERS[kind]?.(draft);
  if (policy.acknowledgementEffect !== 'silence') clearAlarm(draft, kind);
}

export function expireSilences(draft: WatchDraft, timeMs: number): void {
  for (const kind of ALARM_KINDS) {
    if (timeMs >= (draft.silencedUntilMs[kind] ?? Infinity)) endSilence(draft, kind);
  }
}
