import { clearAlarm, raiseAlarm } from '../draft';
import { isBoatOutside } from '../geometry';
import type { WatchDraft } from '../types';

export function evaluateDrag(draft: WatchDraft): void {
  draft.outsideCount = isBoatOutside(draft) ? draft.outsideCount + 1 : 0;
  if (draft.outsideCount >= draft.settings.consecutiveFixes) raiseAlarm(draft, 'drag', draft.fix.timeMs);
  clearResolvedDragAlarm(draft);
}

/** A drag alarm ends only when it is acknowledged and the boat is inside: swinging back proves nothing. */
export function clearResolvedDragAlarm(draft: WatchDraft): void {
  if (draft.alarms.drag?.isAcknowledged && draft.outsideCount === 0) clearAlarm(draft, 'drag');
}
