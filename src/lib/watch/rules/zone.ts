import { clearAlarm, raiseAlarm, resetAlarm } from '../alarms';
import { findNearestZoneLimit, getNearestZoneLimit } from '../boundary';
import { recordChange, updateGroup } from '../draft';
import type { WatchDraft } from '../types';
import type { Zone } from '../zone';
import { isBackWithinLimit, isLimitBreached } from './breach';

export function evaluateZone(draft: WatchDraft): void {
  if (isLimitBreached(draft, 'zone')) raiseZoneAlarm(draft);
  clearResolvedZoneAlarm(draft);
}

export function raiseZoneAlarm(draft: WatchDraft): void {
  const limit = getNearestZoneLimit(draft);
  if (!limit) return;
  // Another area is another danger, so it starts its own episode and sounds at once.
  if (!isTouchingAlarmedZone(draft)) {
    resetAlarm(draft, 'zone');
    updateGroup(draft, 'breaches', { alarmedZoneId: limit.zone.id });
  }
  raiseAlarm(draft, 'zone', draft.fix.timeMs, 'repeating', { zone: { id: limit.zone.id, name: limit.zone.name } });
}

function isTouchingAlarmedZone({ zones, breaches, fix, settings }: WatchDraft): boolean {
  const alarmedZones = zones.filter(({ id }) => id === breaches.alarmedZoneId);
  return (findNearestZoneLimit(alarmedZones, settings.boatLengthM, fix)?.marginM ?? Infinity) <= 0;
}

export function clearResolvedZoneAlarm(draft: WatchDraft): void {
  if (draft.alarms.zone?.isAcknowledged && isBackWithinLimit(draft, 'zone')) clearAlarm(draft, 'zone');
}

export function editZones(draft: WatchDraft, zones: readonly Zone[]): void {
  draft.zones = zones;
  updateGroup(draft, 'breaches', { countStartTimeMs: draft.nowMs });
  recordChange(draft, 'zonesEdited', draft.nowMs);

  if ((getNearestZoneLimit(draft)?.marginM ?? Infinity) <= 0) return;
  updateGroup(draft, 'breaches', { zone: [] });
  resetAlarm(draft, 'zone');
}
