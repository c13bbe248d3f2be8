// Updates that several rules share.
import type { WatchChangeKind, WatchDraft, WatchState } from './types';

type GroupName =
  'anchoring' | 'battery' | 'blind' | 'breaches' | 'carrying' | 'clock' | 'intake' | 'approach' | 'swing';

/** Keeps the group's identity if `changes` change nothing, because a new identity causes a write and a render. */
export function updateGroup<Name extends GroupName>(
  draft: WatchDraft,
  name: Name,
  changes: Partial<WatchState[Name]>,
): void {
  const group: Readonly<Record<string, unknown>> = draft[name];
  const hasChange = Object.entries(changes).some(([field, value]) => group[field] !== value);
  if (hasChange) draft[name] = { ...draft[name], ...changes };
}

export function createRecordId(draft: WatchDraft): string {
  draft.idCount += 1;
  return `${draft.id}:${draft.idCount}`;
}

export function recordChange(draft: WatchDraft, kind: WatchChangeKind, timeMs: number): void {
  draft.records.push({
    type: 'change',
    kind,
    timeMs,
    circle: draft.circle,
    centreSource: draft.anchoring.centreSource,
    chainM: draft.anchoring.chainM,
    boatLengthM: draft.settings.boatLengthM,
    zones: kind === 'started' || kind === 'zonesEdited' ? draft.zones : null,
  });
}
