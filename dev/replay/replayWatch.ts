import { DEFAULT_SETTINGS, selectWatchSettings } from '../../src/lib/settings';
import { toDeviceTimeMs } from '../../src/lib/watch/clock';
import { FIX_INTERVAL_MS, isWellFormedFix, toUsableFix, type Fix } from '../../src/lib/watch/fix';
import { reduceWatch, type WatchEvent } from '../../src/lib/watch/reduceWatch';
import { STEP_WINDOW_MS } from '../../src/lib/watch/rules/suspension';
import { listDisplayedAlarms } from '../../src/lib/watch/selectors';
import { createWatch } from '../../src/lib/watch/createWatch';
import type { Alarm, WatchState } from '../../src/lib/watch/types';
import { listDeliveries, type Delivery } from './listDeliveries';
import type { ReplayInput } from './replayInput';

/** A single report of more steps than fit the step window at a brisk walk is a late report. */
const MAX_STEP_REPORT_COUNT = 40;

export type ReplayEvent =
  | ({ readonly timeS: number } & Pick<Alarm, 'kind' | 'sound' | 'cause'>)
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
      if (record.type === 'alarmRaised' || record.type === 'alarmEscalated') {
        const { kind, sound, cause, raisedAtMs } = record.alarm;
        const timeMs = record.type === 'alarmEscalated' ? record.timeMs : raisedAtMs;
        events.push({ timeS: toDeviceTimeMs(state, timeMs) / 1000, kind, sound, cause });
      } else if (record.type === 'estimate' && record.isOffered) {
        events.push({ timeS: deviceTimeMs / 1000, kind: 'offer', ...record.estimate.position });
      }
    }
    const kinds = listDisplayedAlarms(state).map(({ kind }) => kind);
    if (kinds.length > 0) dispatchEvent({ type: 'acknowledge', kinds }, deviceTimeMs);
    if (state.swing.offer)
      dispatchEvent({ type: 'answerOffer', estimateId: state.swing.offer.id, isAccepted: false }, deviceTimeMs);
  }

  function sendTicksUntil(deviceTimeMs: number): void {
    while (toDeviceTimeMs(state, state.nowMs) + FIX_INTERVAL_MS < deviceTimeMs) {
      dispatchEvent({ type: 'tick' }, toDeviceTimeMs(state, state.nowMs) + FIX_INTERVAL_MS);
    }
  }

  for (const { deviceTimeMs, fix } of deliveries) {
    if (deviceTimeMs > endTimeMs) break;
    sendTicksUntil(deviceTimeMs);
    dispatchEvent({ type: 'fixes', fixes: [fix] }, deviceTimeMs);
    const recentStepCount = countRecentSteps(input, deviceTimeMs);
    if (recentStepCount > 0) dispatchEvent({ type: 'steps', recentStepCount }, deviceTimeMs);
  }
  if (Number.isFinite(endTimeMs)) {
    sendTicksUntil(endTimeMs);
    dispatchEvent({ type: 'tick' }, endTimeMs);
  }
  return events;
}

function createInitialState({ setup }: ReplayInput, deliveries: readonly Delivery[]): WatchState {
  const { mode, centre, boatLengthM, chainM = null, depthM = null } = setup;
  const circle = { centre, radiusM: setup.radiusM };
  const centreSource = mode === 'classic' ? 'classic' : 'boat';
  const zones = (setup.zones ?? []).map((corners, index) => ({ id: String(index), name: '', corners }));
  const centreFix: Fix = { ...centre, timeMs: 0, accuracyM: 5, speedMps: null };
  const firstUsable = deliveries.find(({ fix }) => isWellFormedFix(fix) && toUsableFix(fix));
  return createWatch({
    id: 'replay',
    logEntryId: 'replay',
    setup: { mode, circle, centreSource, zones, bearingDeg: null, chainM, depthM },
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
