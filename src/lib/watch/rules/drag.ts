import { clearAlarm, raiseAlarm } from '../alarms';
import type { WatchDraft } from '../types';
import { isBackWithinLimit, isLimitBreached } from './breach';

export function evaluateDrag(draft: WatchDraft): void {
  if (isLimitBreached(draft, 'ring')) raiseAlarm(draft, 'drag', draft.fix.timeMs, 'repeating', { cause: 'outside' });
  clearResolvedDragAlarm(draft);
}

/** A drag alarm ends only when it is acknowledged and the boat is inside: swinging back proves nothing. */
export function clearResolvedDragAlarm(draft: WatchDraft): void {
  if (draft.alarms.drag?.isAcknowledged && isBackWithinLimit(draft, 'ring')) clearAlarm(draft, 'drag');
}
