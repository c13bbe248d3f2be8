import type { AlarmKind } from '../watch/types';
import type { AlarmSummary, LoggedAlarm } from './types';

interface AlarmLogPolicy {
  /** A single chime is only a notice, and is not counted as an alarm in the outcome. */
  readonly isChimeNotice: boolean;
  /** It gets a marker and a waypoint, and the track around it is never thinned. */
  readonly hasMarker: boolean;
  /** The anchor has moved, unless the cause is a swing. */
  readonly isAnchorFailure: boolean;
  /** It can recur all night, so the timeline has one row for all events. */
  readonly isGrouped: boolean;
}

const ALARM_LOG_POLICIES: Readonly<Record<AlarmKind, AlarmLogPolicy>> = {
  drag: { isChimeNotice: false, hasMarker: true, isAnchorFailure: true, isGrouped: false },
  zone: { isChimeNotice: false, hasMarker: true, isAnchorFailure: false, isGrouped: false },
  creep: { isChimeNotice: false, hasMarker: true, isAnchorFailure: true, isGrouped: false },
  blind: { isChimeNotice: false, hasMarker: true, isAnchorFailure: false, isGrouped: false },
  battery: { isChimeNotice: false, hasMarker: false, isAnchorFailure: false, isGrouped: false },
  suspended: { isChimeNotice: true, hasMarker: false, isAnchorFailure: false, isGrouped: false },
  overdue: { isChimeNotice: true, hasMarker: false, isAnchorFailure: false, isGrouped: false },
  approach: { isChimeNotice: false, hasMarker: false, isAnchorFailure: false, isGrouped: true },
  rearmed: { isChimeNotice: true, hasMarker: false, isAnchorFailure: false, isGrouped: false },
};

/** False for a silent banner and for a notice. */
export function isDisturbance({ kind, sound }: AlarmSummary): boolean {
  return sound === 'repeating' || (sound === 'chime' && !ALARM_LOG_POLICIES[kind].isChimeNotice);
}

export function isAnchorFailure({ kind, cause }: AlarmSummary): boolean {
  return ALARM_LOG_POLICIES[kind].isAnchorFailure && cause !== 'swing';
}

export function isGroupedAlarm({ kind }: AlarmSummary): boolean {
  return ALARM_LOG_POLICIES[kind].isGrouped;
}

export function listMarkedAlarms(alarms: readonly LoggedAlarm[]): LoggedAlarm[] {
  return alarms.filter(({ kind }) => ALARM_LOG_POLICIES[kind].hasMarker);
}
