// Decides which fixes of a delivery are evaluated, and at which watch time.
import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';
import { toWatchTimeMs } from './clock';
import { updateGroup } from './draft';
import { FIX_INTERVAL_MS, isWellFormedFix, MAX_FIX_AGE_MS, toUsableFix, type RawFix } from './fix';
import type { WatchDraft, WatchState } from './types';

/** A fix may fill its 5 s slot this much early, so that a jittery 5 s source loses none. */
const MAX_SAMPLE_JITTER_MS = 2_000;

export const intakeSchema = z.object({
  /** Delivery time of `WatchState.fix`. */
  receivedAtMs: z.number(),
  /** Usable and unusable fixes are ordered separately, so an unusable fix never makes a usable one look old. */
  lastUsableTimeMs: z.number(),
  lastUnusableTimeMs: z.number(),
  /** The receiver's own timestamp of the latest usable fix, which identifies a repeat of a future-dated fix. */
  lastRawTimeMs: z.number().nullable(),
  nextSampleTimeMs: z.number(),
  /** How far the receiver's clock is behind the device's. */
  receiverLagMs: z.number(),
  /** The previous delivery, if its newest usable fix looked old. */
  oldDelivery: z.object({ rawTimeMs: z.number(), deliveredAtMs: z.number() }).nullable(),
  /** The latest positions that were no jump. */
  acceptedPositions: z.array(latLonSchema),
  /** `excessFixCount` is the number of rejected fixes since `sinceMs`, less the accepted ones. */
  jump: z.object({ sinceMs: z.number(), position: latLonSchema, excessFixCount: z.number().int() }).nullable(),
});

export function createIntake(nowMs: number): WatchState['intake'] {
  // Earlier fixes are dropped like repeats.
  const lastTimeMs = nowMs - 1;
  return {
    receivedAtMs: nowMs,
    lastUsableTimeMs: lastTimeMs,
    lastUnusableTimeMs: lastTimeMs,
    lastRawTimeMs: null,
    nextSampleTimeMs: nowMs,
    receiverLagMs: 0,
    oldDelivery: null,
    acceptedPositions: [],
    jump: null,
  };
}

/** Changes with every fix that the engine evaluates, usable or not. */
export function hasEvaluatedFix({ intake: before }: WatchState, { intake: after }: WatchState): boolean {
  return before.lastUsableTimeMs !== after.lastUsableTimeMs || before.lastUnusableTimeMs !== after.lastUnusableTimeMs;
}

function getReportedTimeMs(state: WatchState, { timeMs }: RawFix): number {
  return toWatchTimeMs(state, timeMs) + state.intake.receiverLagMs;
}

/** Old timestamps that advance in real time come from a receiver whose clock lags, not from a cache or a backlog. */
function trackReceiverLag(draft: WatchDraft, newestUsableFix: RawFix): void {
  const { lastUsableTimeMs, lastRawTimeMs, oldDelivery } = draft.intake;
  const timeMs = getReportedTimeMs(draft, newestUsableFix);
  if (newestUsableFix.timeMs === lastRawTimeMs) return;
  if (timeMs > lastUsableTimeMs && draft.nowMs - timeMs <= MAX_FIX_AGE_MS) {
    const receiverLagMs = Math.max(0, draft.intake.receiverLagMs - Math.max(0, timeMs - draft.nowMs));
    return updateGroup(draft, 'intake', { receiverLagMs, oldDelivery: null });
  }

  const rawElapsedMs = oldDelivery ? newestUsableFix.timeMs - oldDelivery.rawTimeMs : 0;
  const isRealTime = oldDelivery && rawElapsedMs > 0 && draft.nowMs - oldDelivery.deliveredAtMs >= rawElapsedMs / 2;
  if (isRealTime) {
    const receiverLagMs = draft.nowMs - toWatchTimeMs(draft, newestUsableFix.timeMs);
    updateGroup(draft, 'intake', { receiverLagMs, oldDelivery: null });
  } else {
    updateGroup(draft, 'intake', { oldDelivery: { rawTimeMs: newestUsableFix.timeMs, deliveredAtMs: draft.nowMs } });
  }
}

function takeUsableSlot(draft: WatchDraft, timeMs: number, rawTimeMs: number): boolean {
  const { lastUsableTimeMs, lastRawTimeMs, nextSampleTimeMs } = draft.intake;
  if (timeMs <= lastUsableTimeMs || rawTimeMs === lastRawTimeMs) return false;
  if (timeMs < nextSampleTimeMs - MAX_SAMPLE_JITTER_MS) return false;
  updateGroup(draft, 'intake', {
    lastUsableTimeMs: timeMs,
    lastRawTimeMs: rawTimeMs,
    nextSampleTimeMs: Math.max(nextSampleTimeMs, timeMs) + FIX_INTERVAL_MS,
  });
  return true;
}

function takeUnusableSlot(draft: WatchDraft, timeMs: number): boolean {
  const lastTimeMs = Math.max(draft.intake.lastUsableTimeMs, draft.intake.lastUnusableTimeMs);
  if (timeMs < lastTimeMs + FIX_INTERVAL_MS - MAX_SAMPLE_JITTER_MS) return false;
  updateGroup(draft, 'intake', { lastUnusableTimeMs: timeMs });
  return true;
}

/** Returns the new fixes of `batch` in order, dated in watch time and downsampled to one per 5 s. */
export function takeNewFixes(draft: WatchDraft, batch: readonly RawFix[]): RawFix[] {
  const rawFixes = batch.filter(isWellFormedFix).sort((first, second) => first.timeMs - second.timeMs);
  const newestFix = rawFixes.at(-1);
  if (!newestFix) return [];
  const newestUsableFix = rawFixes.findLast(toUsableFix);
  if (newestUsableFix) trackReceiverLag(draft, newestUsableFix);
  // Future-dated fixes are moved back until the newest is current, or all later fixes would look like repeats.
  const leadMs = Math.max(0, getReportedTimeMs(draft, newestUsableFix ?? newestFix) - draft.nowMs);

  return rawFixes.flatMap((rawFix) => {
    const reportedTimeMs = getReportedTimeMs(draft, rawFix);
    const timeMs = reportedTimeMs > draft.nowMs ? Math.min(draft.nowMs, reportedTimeMs - leadMs) : reportedTimeMs;
    const isNew = toUsableFix(rawFix) ? takeUsableSlot(draft, timeMs, rawFix.timeMs) : takeUnusableSlot(draft, timeMs);
    return isNew ? [{ ...rawFix, timeMs }] : [];
  });
}
