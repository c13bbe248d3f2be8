import { isFixCurrent } from './fix';
import { ALARM_KINDS, type Alarm, type WatchState, type WatchStatus } from './types';

export function getWatchStatus({ endedAtMs, pause, alarms, suspension }: WatchState): WatchStatus {
  if (endedAtMs !== null) return 'ended';
  if (pause) return 'paused';
  if (alarms.drag || alarms.creep) return 'alarm';
  if (alarms.blind) return 'blind';
  if (suspension) return 'suspended';
  return 'active';
}

/** The alarms that are neither acknowledged nor silenced, most severe first. */
export function listPendingAlarms(state: WatchState): Alarm[] {
  return ALARM_KINDS.flatMap((kind) => {
    const alarm = state.alarms[kind];
    return alarm && !alarm.isAcknowledged && state.silencedUntilMs[kind] === undefined ? [alarm] : [];
  });
}

/** The alarm that the Alarm screen and the notification show. A sounding alarm ranks above any warning. */
export function getDisplayedAlarm(state: WatchState): Alarm | null {
  const alarms = listPendingAlarms(state);
  return alarms.find((alarm) => alarm.sound === 'repeating') ?? alarms[0] ?? null;
}

export function hasCurrentFix(state: WatchState): boolean {
  return isFixCurrent(state.fixReceivedAtMs, state.nowMs);
}
