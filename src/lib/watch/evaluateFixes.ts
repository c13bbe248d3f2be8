import { updateGroup } from './draft';
import { toUsableFix, type Fix, type RawFix } from './fix';
import { takeNewFixes } from './intake';
import { expireSilences } from './rules/acknowledgement';
import { evaluateApproach } from './rules/approach';
import { trackPhoneAway } from './rules/away';
import { handleUnusableFix, handleUsableFix } from './rules/blind';
import { addBreachSamples } from './rules/breach';
import { evaluateDrag } from './rules/drag';
import { acceptFixUnlessJump } from './rules/jump';
import { expirePause } from './rules/pause';
import { evaluateSuspendedFix, trackWalkingSpeed } from './rules/suspension';
import { addSwingSample } from './rules/swing';
import { evaluateZone } from './rules/zone';
import type { WatchDraft } from './types';

export function evaluateFixes(draft: WatchDraft, batch: readonly RawFix[]): void {
  const rawFixes = takeNewFixes(draft, batch);
  const newestUsableFix = rawFixes.findLast(toUsableFix);
  for (const rawFix of rawFixes) {
    const fix = toUsableFix(rawFix);
    if (fix && acceptFixUnlessJump(draft, fix)) evaluateUsableFix(draft, fix, rawFix === newestUsableFix);
    else handleUnusableFix(draft);
  }
}

function evaluateUsableFix(draft: WatchDraft, fix: Fix, isNewestOfBatch: boolean): void {
  expirePause(draft, fix.timeMs);
  expireSilences(draft, fix.timeMs);
  handleUsableFix(draft);
  if (draft.away) return trackPhoneAway(draft, draft.away, fix);

  trackWalkingSpeed(draft, fix);
  draft.fix = fix;
  updateGroup(draft, 'intake', { receivedAtMs: draft.nowMs });
  draft.records.push({ type: 'trackPoint', fix });
  if (draft.pause) return;
  // A late fix from a pause or an earlier boundary is only recorded. The newest always counts, because timestamps that
  // lag behind the device clock must not disable the watch.
  if (fix.timeMs < draft.breaches.countStartTimeMs && !isNewestOfBatch) return;

  addBreachSamples(draft, fix);
  if (draft.suspension) return evaluateSuspendedFix(draft, draft.suspension);
  addSwingSample(draft);
  evaluateDrag(draft);
  evaluateZone(draft);
  evaluateApproach(draft);
}
