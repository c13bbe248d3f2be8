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
  const zone = getNearestZoneLimit(draft)?.zone;
  if (!zone) return;
  if (registerZoneBreach(draft)) resetAlarm(draft, 'zone');
  raiseAlarm(draft, 'zone', draft.fix.timeMs, 'repeating', { zone: { id: zone.id, name: zone.name } });
}

/** Returns true if the boat has reached another area. That is another danger, to which no earlier silence applies. */
export function registerZoneBreach(draft: WatchDraft): boolean {
  if (isTouchingAlarmedZone(draft)) return false;
  updateGroup(draft, 'breaches', { alarmedZoneId: getNearestZoneLimit(draft)?.zone.id ?? null });
  return true;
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
