import { DEFAULT_SETTINGS, selectWatchSettings } from '../../src/lib/settings';
import { toDeviceTimeMs } from '../../src/lib/watch/clock';
import { FIX_INTERVAL_MS, isWellFormedFix, toUsableFix, type Fix } from '../../src/lib/watch/fix';
import { reduceWatch, type WatchEvent } from '../../src/lib/watch/reduceWatch';
import { STEP_WINDOW_MS } from '../../src/lib/watch/rules/carried';
import { listPendingAlarms } from '../../src/lib/watch/selectors';
import { startWatch } from '../../src/lib/watch/startWatch';
import type { AlarmKind, WatchState } from '../../src/lib/watch/types';
import { listDeliveries, type Delivery } from './listDeliveries';
import type { ReplayInput } from './replayInput';

/** A single report of more steps than fit the step window at a brisk walk is a late report. */
const MAX_STEP_REPORT_COUNT = 40;

export type ReplayEvent =
  | { readonly timeS: number; readonly kind: AlarmKind }
  | { readonly timeS: number; readonly kind: 'offer'; readonly lat: number; readonly lon: number };

/** Runs one watch with default settings, acknowledges each alarm at once and declines each offer. */
export function replayWatch(input: ReplayInput): ReplayEvent[] {
  const deliveries = listDeliveries(input.fixes);
  const endTimeMs = (input.endTimeS ?? Infinity) * 1000;
  const events: ReplayEvent[] = [];
  let state = createInitialState(input, deliveries);

  function dispatchEvent(event: WatchEvent, deviceTimeMs: number): void {
    const transition = reduceWatch(state, event, deviceTimeMs);
    state = transition.state;
    for (const record of transition.records) {
      if (record.type === 'alarmRaised') {
        events.push({ timeS: toDeviceTimeMs(state, record.alarm.raisedAtMs) / 1000, kind: record.alarm.kind });
      } else if (record.type === 'estimate' && record.isOffered) {
        events.push({ timeS: deviceTimeMs / 1000, kind: 'offer', ...record.estimate.position });
      }
    }
    if (listPendingAlarms(state).length > 0) dispatchEvent({ type: 'acknowledge' }, deviceTimeMs);
    if (state.offer)
      dispatchEvent({ type: 'answerOffer', estimateId: state.offer.id, isAccepted: false }, deviceTimeMs);
  }

  function advanceTo(deviceTimeMs: number): void {
    while (toDeviceTimeMs(state, state.nowMs) + FIX_INTERVAL_MS < deviceTimeMs) {
      dispatchEvent({ type: 'tick' }, toDeviceTimeMs(state, state.nowMs) + FIX_INTERVAL_MS);
    }
  }

  for (const { deviceTimeMs, fix } of deliveries) {
    if (deviceTimeMs > endTimeMs) break;
    advanceTo(deviceTimeMs);
    dispatchEvent({ type: 'fixes', fixes: [fix] }, deviceTimeMs);
    const recentStepCount = countRecentSteps(input, deviceTimeMs);
    if (recentStepCount > 0) dispatchEvent({ type: 'steps', recentStepCount }, deviceTimeMs);
  }
  if (Number.isFinite(endTimeMs)) {
    advanceTo(endTimeMs);
    dispatchEvent({ type: 'tick' }, endTimeMs);
  }
  return events;
}

function createInitialState({ setup }: ReplayInput, deliveries: readonly Delivery[]): WatchState {
  const { mode, centre, radiusM, boatLengthM, chainM = null, depthM = null } = setup;
  const centreFix: Fix = { ...centre, timeMs: 0, accuracyM: 5, speedMps: null };
  const firstUsable = deliveries.find(({ fix }) => isWellFormedFix(fix) && toUsableFix(fix));
  return startWatch({
    id: 'replay',
    logEntryId: 'replay',
    setup: { mode, circle: { centre, radiusM }, bearingDeg: null, chainM, depthM },
    settings: { ...selectWatchSettings(DEFAULT_SETTINGS), boatLengthM },
    fix: (firstUsable && toUsableFix(firstUsable.fix)) ?? centreFix,
    nowMs: 0,
  }).state;
}

function countRecentSteps({ steps }: ReplayInput, nowMs: number): number {
  return (steps ?? [])
    .filter(({ timeS, count }) => count <= MAX_STEP_REPORT_COUNT && timeS * 1000 <= nowMs)
    .filter(({ timeS }) => timeS * 1000 > nowMs - STEP_WINDOW_MS)
    .reduce((total, { count }) => total + count, 0);
}
