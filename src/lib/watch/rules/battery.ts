import { clearAlarm, raiseAlarm } from '../draft';
import type { WatchDraft } from '../types';

const BATTERY_CHIME_LEVEL_PCT = 20;
export const BATTERY_ALARM_LEVEL_PCT = 10;
const REPEAT_DROP_PCT = 3;

export function evaluateBattery(draft: WatchDraft, levelPct: number, isCharging: boolean): void {
  draft.batteryLevelPct = levelPct;
  if (isCharging) {
    draft.batteryAlarmLevelPct = BATTERY_ALARM_LEVEL_PCT;
    // A loose cable must not chime at each contact, so the chime re-arms only above its level.
    if (levelPct > BATTERY_CHIME_LEVEL_PCT) draft.hasBatteryChimed = false;
    clearAlarm(draft, 'battery');
    return;
  }
  if (draft.pause) return;

  if (levelPct <= draft.batteryAlarmLevelPct) {
    draft.hasBatteryChimed = true;
    raiseAlarm(draft, 'battery', draft.nowMs);
  } else if (levelPct <= BATTERY_CHIME_LEVEL_PCT && !draft.hasBatteryChimed) {
    draft.hasBatteryChimed = true;
    raiseAlarm(draft, 'battery', draft.nowMs, 'chime');
  }
}

export function acknowledgeBattery(draft: WatchDraft): void {
  if (draft.alarms.battery?.sound === 'repeating' && draft.batteryLevelPct !== null) {
    draft.batteryAlarmLevelPct = draft.batteryLevelPct - REPEAT_DROP_PCT;
  }
  clearAlarm(draft, 'battery');
}
