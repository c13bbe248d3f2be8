import { clearAlarm, endSilence, setAcknowledged } from '../draft';
import { listPendingAlarms } from '../selectors';
import { ALARM_KINDS, type AlarmKind, type WatchDraft, type WatchState } from '../types';
import { acknowledgeBattery } from './battery';
import { clearResolvedDragAlarm } from './drag';

const SILENCE_DURATION_MS = 120_000;

export function acknowledgeAlarms(draft: WatchDraft): void {
  for (const { id, kind } of listPendingAlarms(draft)) {
    draft.records.push({ type: 'alarmAcknowledged', alarmId: id, timeMs: draft.nowMs });
    setAcknowledged(draft, kind, true);
    applyAcknowledgement(draft, kind);
  }
}

/** For the other kinds an acknowledgement holds: the condition alone does not bring the alarm back. */
export function isSilencedTemporarily(state: WatchState, kind: AlarmKind): boolean {
  if (kind === 'suspended') return state.suspension?.isRecentreRequested ?? false;
  return kind === 'drag' || kind === 'creep' || kind === 'blind';
}

function applyAcknowledgement(draft: WatchDraft, kind: AlarmKind): void {
  if (isSilencedTemporarily(draft, kind)) {
    draft.silencedUntilMs = { ...draft.silencedUntilMs, [kind]: draft.nowMs + SILENCE_DURATION_MS };
  }
  if (kind === 'drag') clearResolvedDragAlarm(draft);
  if (kind === 'battery') acknowledgeBattery(draft);
  if (kind === 'creep' || kind === 'approach') clearAlarm(draft, kind);
}

export function expireSilences(draft: WatchDraft, timeMs: number): void {
  for (const kind of ALARM_KINDS) {
    if (timeMs >= (draft.silencedUntilMs[kind] ?? Infinity)) endSilence(draft, kind);
  }
}
