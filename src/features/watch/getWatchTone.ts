import { getCentreDistanceM, getNearestLimit } from '../../lib/watch/boundary';
import { getApproachDistanceM } from '../../lib/watch/rules/approach';
import { getMovementAlarm, getWatchStatus, hasCurrentFix } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { Tone } from '../../theme/palettes';

/** A stale position is neutral: it never looks safe. */
export function getStatusTone(watch: WatchState): Tone {
  const status = getWatchStatus(watch);
  if (status === 'alarm') return 'danger';
  if (status !== 'active') return 'warning';
  if (!hasCurrentFix(watch)) return 'neutral';
  return getNearestLimit(watch).marginM < 0 ? 'danger' : 'success';
}

export function getMarginTone(watch: WatchState): Tone {
  if (!hasCurrentFix(watch) || watch.pause || watch.suspension) return 'neutral';
  const { marginM, zone } = getNearestLimit(watch);
  if (marginM < 0 || getMovementAlarm(watch)) return 'danger';
  const isNearZone = zone !== null && marginM < watch.settings.boatLengthM;
  return isNearZone || getCentreDistanceM(watch) > getApproachDistanceM(watch) ? 'warning' : 'success';
}
