import { z } from 'zod/v3';

import { chargeTrendSchema, updateChargeTrend, type BatteryReading } from '../../chargeTrend';
import { MINUTE_MS } from '../../time';
import { clearAlarm, raiseAlarm } from '../alarms';
import { updateGroup } from '../draft';
import { FIX_INTERVAL_MS } from '../fix';
import type { WatchDraft, WatchState } from '../types';

export const BATTERY_CHIME_LEVEL_PCT = 20;
const BATTERY_ALARM_LEVEL_PCT = 10;
const REPEAT_DROP_PCT = 3;

export const batterySchema = z.object({
  levelPct: z.number().nullable(),
  readAtMs: z.number().nullable(),
  /** Null without a charger. */
  trend: chargeTrendSchema.nullable(),
  alarmLevelPct: z.number(),
  hasChimed: z.boolean(),
});

export const INITIAL_BATTERY: WatchState['battery'] = {
  levelPct: null,
  readAtMs: null,
  trend: null,
  alarmLevelPct: BATTERY_ALARM_LEVEL_PCT,
  hasChimed: false,
};

/** Once a minute, and more often during a battery alarm, so that connecting a charger ends it promptly. */
export function isBatteryReadingDue({ battery, alarms, nowMs }: WatchState): boolean {
  return battery.readAtMs === null || nowMs - battery.readAtMs >= (alarms.battery ? FIX_INTERVAL_MS : MINUTE_MS);
}

export function evaluateBattery(draft: WatchDraft, reading: BatteryReading): void {
  const { levelPct } = reading;
  const trend = updateChargeTrend(draft.battery.trend, reading, draft.nowMs);
  updateGroup(draft, 'battery', { levelPct, trend, readAtMs: draft.nowMs });
  // The phone can have charged while it was off. A loose cable must not chime at each contact, so the chime re-arms
  // only well above its level.
  if (levelPct >= BATTERY_CHIME_LEVEL_PCT + REPEAT_DROP_PCT) updateGroup(draft, 'battery', { hasChimed: false });
  const alarmLevelPct = Math.min(
    BATTERY_ALARM_LEVEL_PCT,
    Math.max(draft.battery.alarmLevelPct, levelPct - REPEAT_DROP_PCT),
  );
  updateGroup(draft, 'battery', { alarmLevelPct });
  if (trend && !trend.isLevelFalling) {
    updateGroup(draft, 'battery', { alarmLevelPct: BATTERY_ALARM_LEVEL_PCT });
    return clearAlarm(draft, 'battery');
  }
  if (draft.pause) return;

  const isAlarmDue = levelPct <= alarmLevelPct;
  const isChimeDue = levelPct <= BATTERY_CHIME_LEVEL_PCT && !draft.battery.hasChimed;
  if (!isAlarmDue && !isChimeDue) return;
  updateGroup(draft, 'battery', { hasChimed: true });
  raiseAlarm(draft, 'battery', draft.nowMs, isAlarmDue ? 'repeating' : 'chime');
}

export function acknowledgeBattery(draft: WatchDraft): void {
  const { levelPct } = draft.battery;
  if (draft.alarms.battery?.sound !== 'repeating' || levelPct === null) return;
  updateGroup(draft, 'battery', { alarmLevelPct: levelPct - REPEAT_DROP_PCT });
}
