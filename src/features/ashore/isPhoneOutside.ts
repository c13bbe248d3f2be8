import { computeAlarmMarginM } from '../../lib/watch/boundary';
import { isFixCurrent } from '../../lib/watch/fix';
import type { WatchState } from '../../lib/watch/types';

/** True if the user is ashore and the phone's current fix lies beyond the alarm ring. */
export function isPhoneOutside({ away, circle, settings, nowMs }: WatchState): boolean {
  if (!away || !isFixCurrent(away.fixReceivedAtMs, nowMs)) return false;
  return computeAlarmMarginM(circle, settings.boatLengthM, away.fix) < 0;
}
