import { isAnchorSource } from './circle';
import type { LatLon } from '../geo/geodesy';
import { ALARM_KINDS, ALARM_POLICIES, type AcknowledgementEffect } from './alarmPolicy';
import { isFixCurrent } from './fix';
import type { Alarm, WatchState, WatchStatus } from './types';

/** The running episodes, acknowledged or not, most severe first. */
export function listAlarms(state: WatchState): Alarm[] {
  return ALARM_KINDS.flatMap((kind) => state.alarms[kind] ?? []);
}

export function getMovementAlarm(state: WatchState): Alarm | null {
  return listAlarms(state).find(({ kind }) => ALARM_POLICIES[kind].isMovement) ?? null;
}

export function getWatchStatus(state: WatchState): WatchStatus {
  if (state.endedAtMs !== null) return 'ended';
  if (state.pause) return 'paused';
  if (getMovementAlarm(state)) return 'alarm';
  if (state.alarms.blind) return 'blind';
  if (state.suspension || state.away) return 'suspended';
  return 'active';
}

/** The alarms that are neither acknowledged nor silenced, most severe first. They include banners and notices. */
export function listPendingAlarms(state: WatchState): Alarm[] {
  return listAlarms(state).filter((alarm) => !alarm.isAcknowledged && state.silencedUntilMs[alarm.kind] === undefined);
}

/** The alarms that the Alarm screen names: the sounding ones, then the chimes, each most severe first. */
export function listDisplayedAlarms(state: WatchState): Alarm[] {
  const alarms = listPendingAlarms(state).filter(({ kind }) => ALARM_POLICIES[kind].needsAttention);
  return [...alarms.filter(({ sound }) => sound === 'repeating'), ...alarms.filter(({ sound }) => sound === 'chime')];
}

/** The alarm that the Alarm screen and the notification lead with. */
export function getDisplayedAlarm(state: WatchState): Alarm | null {
  return listDisplayedAlarms(state)[0] ?? null;
}

export function getAcknowledgementEffect({ kind, sound }: Alarm): AcknowledgementEffect {
  return sound === 'repeating' ? ALARM_POLICIES[kind].acknowledgementEffect : 'dismiss';
}

/** Whether `state.fix` was delivered in the last 15 s. */
export function hasCurrentFix(state: WatchState): boolean {
  return isFixCurrent(state.intake.receivedAtMs, state.nowMs);
}

/** The best known position of the anchor, or null if the circle is centred on the boat and no swing has located it. */
export function getAnchorPosition({ swing, anchoring, circle }: WatchState): LatLon | null {
  return swing.estimate?.position ?? (isAnchorSource(anchoring.centreSource) ? circle.centre : null);
}
