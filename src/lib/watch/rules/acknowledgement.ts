import { clearAlarm, endSilence, setAcknowledged } from '../draft';
import { listPendingAlarms } from '../selectors';
import { ALARM_KINDS, type AlarmKind, type WatchDraft } from '../types';
import { acknowledgeBattery } from './battery';
import { settleDrag } from './drag';

export const SILENCE_DURATION_MS = 120_000;

export function acknowledgeAlarms(draft: WatchDraft): void {
  for (const { id, kind } of listPendingAlarms(draft)) {
    draft.records.push({ type: 'alarmAcknowledged', alarmId: id, timeMs: draft.nowMs });
    setAcknowledged(draft, kind, true);
    applyAcknowledgement(draft, kind);
  }
}

function applyAcknowledgement(draft: WatchDraft, kind: AlarmKind): void {
  switch (kind) {
    case 'drag':
      startSilence(draft, kind);
      return settleDrag(draft);
    case 'creep':
      startSilence(draft, kind);
      return clearAlarm(draft, kind);
    case 'blind':
      return startSilence(draft, kind);
    case 'battery':
      return acknowledgeBattery(draft);
    case 'suspended':
      // The notice stays acknowledged for the whole suspension; the request to re-centre returns.
      if (draft.suspension?.isRecentreRequested) startSilence(draft, kind);
      return;
    case 'approach':
      return clearAlarm(draft, kind);
  }
}

function startSilence(draft: WatchDraft, kind: AlarmKind): void {
  draft.silencedUntilMs = { ...draft.silencedUntilMs, [kind]: draft.nowMs + SILENCE_DURATION_MS };
}

export function expireSilences(draft: WatchDraft, timeMs: number): void {
  for (const kind of ALARM_KINDS) {
    if (timeMs >= (draft.silencedUntilMs[kind] ?? Infinity)) endSilence(draft, kind);
  }
}
