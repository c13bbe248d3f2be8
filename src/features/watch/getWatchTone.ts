import { getCentreDistanceM, isBoatOutside } from '../../lib/watch/boundary';
import { getApproachDistanceM } from '../../lib/watch/rules/approach';
import { getWatchStatus, hasCurrentFix } from '../../lib/watch/selectors';
import type { WatchState } from '../../lib/watch/types';
import type { Tone } from '../../theme/palettes';

/** A stale position is neutral: it never looks safe. */
export function getStatusTone(watch: WatchState): Tone {
  const status = getWatchStatus(watch);
  if (status === 'alarm') return 'danger';
  if (status !== 'active') return 'warning';
  if (!hasCurrentFix(watch)) return 'neutral';
  return isBoatOutside(watch) ? 'danger' : 'success';
}

export function getMarginTone(watch: WatchState): Tone {
  if (!hasCurrentFix(watch) || watch.pause || watch.suspension) return 'neutral';
  if (isBoatOutside(watch)) return 'danger';
  return getCentreDistanceM(watch) > getApproachDistanceM(watch) ? 'warning' : 'success';
}
