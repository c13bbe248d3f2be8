import { toWatchTimeMs } from './clock';
import { FIX_INTERVAL_MS, isWellFormedFix, toUsableFix, type Fix, type RawFix } from './fix';
import { expireSilences } from './rules/acknowledgement';
import { evaluateApproach } from './rules/approach';
import { noteUnusableFix, noteUsableFix } from './rules/blind';
import { trackWalkingSpeed } from './rules/carried';
import { evaluateDrag } from './rules/drag';
import { expirePause } from './rules/pause';
import { addSwingSample } from './rules/swing';
import type { WatchDraft } from './types';

/** A fix may fill its 5 s slot this much early, so that a jittery 5 s source loses none. */
const MAX_SAMPLE_JITTER_MS = 2_000;

export function evaluateFixes(draft: WatchDraft, rawFixes: readonly RawFix[]): void {
  for (const rawFix of rawFixes.filter(isWellFormedFix).sort((first, second) => first.timeMs - second.timeMs)) {
    // A future-dated fix counts as current; its own timestamp would make all later fixes look like repeats.
    const timeMs = Math.min(toWatchTimeMs(draft, rawFix.timeMs), draft.nowMs);
    if (timeMs <= draft.lastFixTimeMs) continue;

    const fix = toUsableFix({ ...rawFix, timeMs });
    if (fix && timeMs >= draft.nextSampleTimeMs - MAX_SAMPLE_JITTER_MS) {
      evaluateUsableFix(draft, fix);
    } else if (!fix && timeMs >= draft.lastFixTimeMs + FIX_INTERVAL_MS - MAX_SAMPLE_JITTER_MS) {
      // An unusable fix takes no slot, so it never displaces a usable one.
      draft.lastFixTimeMs = timeMs;
      noteUnusableFix(draft);
    }
  }
}

function evaluateUsableFix(draft: WatchDraft, fix: Fix): void {
  expirePause(draft, fix.timeMs);
  expireSilences(draft, fix.timeMs);

  draft.fix = fix;
  draft.fixReceivedAtMs = draft.nowMs;
  draft.lastFixTimeMs = fix.timeMs;
  draft.nextSampleTimeMs = Math.max(draft.nextSampleTimeMs, fix.timeMs) + FIX_INTERVAL_MS;
  draft.records.push({ type: 'trackPoint', fix });
  noteUsableFix(draft);
  trackWalkingSpeed(draft);
  if (draft.pause || draft.suspension) return;

  evaluateDrag(draft);
  evaluateApproach(draft);
  addSwingSample(draft);
}
