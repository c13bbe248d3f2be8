// The wording of the watch's state, shared by the screens and the notifications.
import { convertToMetres } from '../lib/units';
import { getAlarmMarginM, getNearestLimit } from '../lib/watch/boundary';
import { hasCurrentFix, listAlarms } from '../lib/watch/selectors';
import type { Alarm, PauseReason, WatchState } from '../lib/watch/types';
import { getHoldingVerdict } from '../lib/watch/verdict';
import { formatWatchTime } from './describeTime';
import { getZoneLabel } from './describeZoneName';
import type { MessageKey, Translator } from './translator';

const PAUSE_STATUS_KEYS: Readonly<Record<PauseReason, MessageKey>> = {
  pause: 'status.paused',
  weighAnchor: 'status.weighing',
  reanchor: 'status.reanchoring',
};

/** Null for a kind that leaves the status unchanged. */
function getAlarmStatusKey({ kind, cause }: Alarm, watch: WatchState): MessageKey | null {
  switch (kind) {
    case 'drag':
      return cause === 'swing' ? 'status.swungOut' : 'status.drag';
    case 'blind':
      return watch.blind.cause === 'jump' ? 'status.jump' : 'status.blind';
    case 'zone':
    case 'creep':
    case 'suspended':
      return `status.${kind}`;
    case 'battery':
    case 'overdue':
    case 'approach':
    case 'rearmed':
      return null;
  }
}

/** The most severe running alarm that determines the status, acknowledged or not. */
export function getStatusAlarm(watch: WatchState): Alarm | null {
  return listAlarms(watch).find((alarm) => getAlarmStatusKey(alarm, watch) !== null) ?? null;
}

export function getStatusKey(watch: WatchState): MessageKey {
  if (watch.pause) return PAUSE_STATUS_KEYS[watch.pause.reason];
  if (watch.away) return 'status.away';
  const alarm = getStatusAlarm(watch);
  const alarmKey = alarm && getAlarmStatusKey(alarm, watch);
  if (alarmKey) return alarmKey;
  if (watch.suspension) return 'status.suspended';
  const { marginM, zone } = getNearestLimit(watch);
  if (marginM >= 0) return 'status.active';
  return zone ? 'status.zone' : 'status.outside';
}

/** The magnitude of `marginM` for display. Beyond a limit it is at least one unit, so it never rounds to "0 m outside". */
export function getDisplayedMarginM(marginM: number, { units }: Translator): number {
  return marginM < 0 ? Math.max(-marginM, convertToMetres(1, units)) : marginM;
}

/** "Room left 19 m", with the name of the area if one is the nearest limit. */
export function describeNearestLimit(watch: WatchState, translator: Translator): string {
  const { t, formatLength } = translator;
  const { marginM, zone } = getNearestLimit(watch);
  const distance = formatLength(getDisplayedMarginM(marginM, translator));
  if (!zone) return t(marginM < 0 ? 'notification.outside' : 'notification.roomLeft', { distance });
  const name = getZoneLabel(translator, zone, watch.zones);
  return t(marginM < 0 ? 'watch.touchingZone' : 'watch.roomLeftToZone', { distance, name });
}

/** "Position is 40 s old". Null while the fix is current. */
export function describePositionAge(watch: WatchState, { t, formatDuration }: Translator): string | null {
  return hasCurrentFix(watch) ? null : t('gps.stale', { age: formatDuration(watch.nowMs - watch.intake.receivedAtMs) });
}

/**
 * "Holding since 18:35". Null if the track supports no claim, and beyond the alarm ring, where the distance at the last
 * detection would understate the movement.
 */
export function describeVerdict(watch: WatchState, translator: Translator): string | null {
  const { t, formatDirection, formatLength } = translator;
  const verdict = getHoldingVerdict(watch);
  if (!verdict || getAlarmMarginM(watch) < 0) return null;
  if (verdict.kind === 'tooEarly') return t('verdict.tooEarly');
  if (verdict.kind === 'holding')
    return t('verdict.holding', { time: formatWatchTime(watch, verdict.sinceMs, translator) });
  return t(`verdict.${verdict.kind}`, {
    distance: formatLength(verdict.distanceM),
    direction: formatDirection(verdict.bearingDeg),
    time: formatWatchTime(watch, verdict.timeMs, translator),
  });
}
