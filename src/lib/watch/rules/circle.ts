import { createSettlingSwingHistory } from '../../swing/analyseSwing';
import { recordChange, resetAlarm } from '../draft';
import { isBoatOutside } from '../geometry';
import { hasCurrentFix } from '../selectors';
import type { Circle, CircleChangeKind, WatchDraft } from '../types';
import { restartApproach } from './approach';
import { endSuspension } from './carried';

export function changeCircle(draft: WatchDraft, circle: Circle, kind: CircleChangeKind): void {
  // A reset follows re-anchoring and a larger radius follows more chain: the earlier swing no longer applies.
  if (kind === 'centreReset' || circle.radiusM > draft.circle.radiusM) restartSwing(draft);

  draft.previousCircle = kind === 'changeUndone' ? null : draft.circle;
  draft.circle = circle;
  draft.countStartTimeMs = draft.nowMs;
  draft.offer = null;
  draft.lastChimeDistanceM = null;
  restartApproach(draft);
  recordChange(draft, kind, draft.nowMs);

  if (isBoatOutside(draft)) return;
  draft.outsideCount = 0;
  resetAlarm(draft, 'drag');
  if (draft.suspension?.isRecentreRequested) endSuspension(draft);
}

function restartSwing(draft: WatchDraft): void {
  draft.swingHistory = createSettlingSwingHistory(draft.nowMs);
  draft.swingSamples = [];
  draft.estimate = null;
  draft.creep = null;
  resetAlarm(draft, 'creep');
}

/** Does nothing without a fresh usable fix. */
export function resetCentre(draft: WatchDraft): void {
  if (!hasCurrentFix(draft)) return;
  const centre = { lat: draft.fix.lat, lon: draft.fix.lon };
  changeCircle(draft, { centre, radiusM: draft.circle.radiusM }, 'centreReset');
  draft.lastOfferPosition = null;
  endSuspension(draft);
}

export function undoCircleChange(draft: WatchDraft): void {
  if (draft.previousCircle) changeCircle(draft, draft.previousCircle, 'changeUndone');
}

/** Does nothing if `estimateId` is no longer on offer: consent applies only to the position that was shown. */
export function answerOffer(draft: WatchDraft, estimateId: string, isAccepted: boolean): void {
  const { offer } = draft;
  if (offer?.id !== estimateId) return;
  draft.offer = null;
  draft.records.push({ type: 'offerAnswered', estimateId, isAccepted });
  if (isAccepted) changeCircle(draft, { centre: offer.position, radiusM: draft.circle.radiusM }, 'offerAccepted');
}
