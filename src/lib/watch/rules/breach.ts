// Decides when enough fixes lie beyond a limit. The alarm ring and the keep-out areas each have a series of samples.
import { z } from 'zod/v3';

import { computeAlarmMarginM, findNearestZoneLimit } from '../boundary';
import { updateGroup } from '../draft';
import { FIX_INTERVAL_MS, type Fix } from '../fix';
import type { WatchDraft, WatchState } from '../types';

/** Holds the longest span, that of 10 consecutive fixes, with a margin. */
const MAX_SAMPLE_COUNT = 30;
/** One fix inside can be a cached position. */
const RETURN_FIX_COUNT = 2;

const samplesSchema = z.array(z.object({ timeMs: z.number(), isBeyond: z.boolean() }));
type Samples = z.infer<typeof samplesSchema>;
type LimitName = 'ring' | 'zone';

/** Each series starts with a sample beyond the limit, so it is empty while the boat stays within it. */
export const breachesSchema = z.object({
  ring: samplesSchema,
  zone: samplesSchema,
  /** The area of the latest `zone` alarm, to which its silence applies. */
  alarmedZoneId: z.string().nullable(),
  /** End of the latest interruption, or time of the latest change of a limit. */
  countStartTimeMs: z.number(),
});

export function createBreaches(countStartTimeMs: number): WatchState['breaches'] {
  return { ring: [], zone: [], alarmedZoneId: null, countStartTimeMs };
}

function appendSample(samples: Samples, timeMs: number, isBeyond: boolean): Samples {
  if (samples.length === 0 && !isBeyond) return samples;
  const recentSamples = [...samples, { timeMs, isBeyond }].slice(-MAX_SAMPLE_COUNT);
  const firstIndex = recentSamples.findIndex((sample) => sample.isBeyond);
  return firstIndex < 0 ? [] : recentSamples.slice(firstIndex);
}

export function addBreachSamples(draft: WatchDraft, fix: Fix): void {
  const { boatLengthM } = draft.settings;
  const zoneMarginM = findNearestZoneLimit(draft.zones, boatLengthM, fix)?.marginM ?? Infinity;
  updateGroup(draft, 'breaches', {
    ring: appendSample(draft.breaches.ring, fix.timeMs, computeAlarmMarginM(draft.circle, boatLengthM, fix) < 0),
    zone: appendSample(draft.breaches.zone, fix.timeMs, zoneMarginM <= 0),
  });
}

/** The number of consecutive fixes beyond the limit, up to the newest. */
export function countFixesBeyond(state: WatchState, limitName: LimitName): number {
  const samples = state.breaches[limitName];
  return samples.length - 1 - samples.findLastIndex((sample) => !sample.isBeyond);
}

/**
 * True after N consecutive fixes beyond the limit, or when such fixes span the time of 2 N fixes, include the newest and
 * are the majority in that span. The second condition covers isolated cached fixes and a sparse signal.
 */
export function isLimitBreached(state: WatchState, limitName: LimitName): boolean {
  const samples = state.breaches[limitName];
  const { consecutiveFixes } = state.settings;
  const newestSample = samples.at(-1);
  if (!newestSample?.isBeyond) return false;
  if (countFixesBeyond(state, limitName) >= consecutiveFixes) return true;

  const latestStartMs = newestSample.timeMs - 2 * consecutiveFixes * FIX_INTERVAL_MS;
  const startIndex = samples.findLastIndex(({ timeMs, isBeyond }) => isBeyond && timeMs <= latestStartMs);
  if (startIndex < 0) return false;
  const span = samples.slice(startIndex);
  return span.filter(({ isBeyond }) => isBeyond).length > span.length / 2;
}

export function isBackWithinLimit(state: WatchState, limitName: LimitName): boolean {
  return state.breaches[limitName].slice(-RETURN_FIX_COUNT).every(({ isBeyond }) => !isBeyond);
}
