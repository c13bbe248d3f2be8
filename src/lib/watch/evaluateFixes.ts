import { toWatchTimeMs } from './clock';
import { FIX_INTERVAL_MS, isWellFormedFix, toUsableFix, type Fix, type RawFix } from './fix';
import { expireSilences } from './rules/acknowledgement';
import { evaluateApproach } from './rules/approach';
import { handleUnusableFix, handleUsableFix } from './rules/blind';
import { trackWalkingSpeed } from './rules/carried';
import { evaluateDrag } from './rules/drag';
import { expirePause } from './rules/pause';
import { addSwingSample } from './rules/swing';
import type { WatchDraft } from './types';

/** A fix may fill its 5 s slot this much early, so that a jittery 5 s source loses none. */
const MAX_SAMPLE_JITTER_MS = 2_000;

export function evaluateFixes(draft: WatchDraft, batch: readonly RawFix[]): void {
  const rawFixes = batch.filter(isWellFormedFix).sort((first, second) => first.timeMs - second.timeMs);
  const newestRawFix = rawFixes.at(-1);
  if (!newestRawFix) return;
  // Future-dated fixes are moved back until the newest is current, or all later fixes would look like repeats.
  const leadMs = toWatchTimeMs(draft, newestRawFix.timeMs) - draft.nowMs;

  for (const rawFix of rawFixes) {
    const reportedTimeMs = toWatchTimeMs(draft, rawFix.timeMs);
    const timeMs = reportedTimeMs > draft.nowMs ? reportedTimeMs - leadMs : reportedTimeMs;
    if (timeMs <= draft.lastFixTimeMs || rawFix.timeMs === draft.lastRawFixTimeMs) continue;

    const fix = toUsableFix({ ...rawFix, timeMs });
    // An unusable fix takes no slot, so it never displaces a usable one.
    const slotTimeMs = fix ? draft.nextSampleTimeMs : draft.lastFixTimeMs + FIX_INTERVAL_MS;
    if (timeMs < slotTimeMs - MAX_SAMPLE_JITTER_MS) continue;

    draft.lastFixTimeMs = timeMs;
    draft.lastRawFixTimeMs = rawFix.timeMs;
    if (fix) evaluateUsableFix(draft, fix, rawFix === newestRawFix);
    else handleUnusableFix(draft);
  }
}

function evaluateUsableFix(draft: WatchDraft, fix: Fix, isNewestOfBatch: boolean): void {
  expirePause(draft, fix.timeMs);
  expireSilences(draft, fix.timeMs);
  trackWalkingSpeed(draft, fix);

  draft.fix = fix;
  draft.fixReceivedAtMs = draft.nowMs;
  draft.nextSampleTimeMs = Math.max(draft.nextSampleTimeMs, fix.timeMs) + FIX_INTERVAL_MS;
  draft.records.push({ type: 'trackPoint', fix });
  handleUsableFix(draft);
  if (draft.pause || draft.suspension) return;
  // A late fix from a pause or an earlier circle is only recorded. The newest always counts, because timestamps that
  // lag behind a stepped device clock must not disable the watch.
  if (fix.timeMs < draft.countStartTimeMs && !isNewestOfBatch) return;

  evaluateDrag(draft);
  evaluateApproach(draft);
  addSwingSample(draft);
}
