import { createSwingHistory } from '../swing/analyseSwing';
import { resetAlarm } from './alarms';
import { correctTimeMs } from './clock';
import { updateGroup } from './draft';
import { createIntake } from './intake';
import { MAX_AWAY_MS } from './rules/away';
import { INITIAL_CARRYING } from './rules/suspension';
import { createSwing } from './rules/swing';
import type { Away, ClockCorrection, WatchDraft } from './types';

/**
 * Moves every time after the gap back with the clock. A deadline from before the gap moves too, because the gap may have
 * been real, and a clock step must never extend it. Short-lived observations start again.
 */
export function applyClockCorrection(draft: WatchDraft, correction: ClockCorrection): void {
  const correctTime = (timeMs: number): number => correctTimeMs(timeMs, correction);
  const { alarms, silencedUntilMs, pause, suspension, away, blind, breaches } = draft;
  const { sinceMs, pendingDrop } = draft.anchoring;

  draft.records.push({ type: 'clockCorrection', correction });
  draft.nowMs = correctTime(draft.nowMs);
  draft.fix = { ...draft.fix, timeMs: correctTime(draft.fix.timeMs) };
  draft.intake = {
    ...createIntake(correctTime(draft.intake.lastUsableTimeMs)),
    receivedAtMs: correctTime(draft.intake.receivedAtMs),
  };
  draft.alarms = Object.fromEntries(
    Object.values(alarms).map((alarm) => [alarm.kind, { ...alarm, raisedAtMs: correctTime(alarm.raisedAtMs) }]),
  );
  draft.silencedUntilMs = Object.fromEntries(
    Object.entries(silencedUntilMs).map(([kind, untilMs]) => [kind, correctTime(untilMs)]),
  );
  draft.pause = pause && { ...pause, untilMs: correctTime(pause.untilMs) };
  draft.suspension = suspension && {
    ...suspension,
    startedAtMs: correctTime(suspension.startedAtMs),
    lastOutsideAtMs: correctTime(suspension.lastOutsideAtMs),
  };
  if (away) correctAway(draft, away, correction);
  draft.carrying = INITIAL_CARRYING;
  updateGroup(draft, 'clock', { gap: null });
  updateGroup(draft, 'anchoring', {
    sinceMs: correctTime(sinceMs),
    pendingDrop: pendingDrop && { ...pendingDrop, timeMs: correctTime(pendingDrop.timeMs) },
  });
  updateGroup(draft, 'battery', { readAtMs: null, trend: null });
  updateGroup(draft, 'blind', {
    noFixDeadlineMs: correctTime(blind.noFixDeadlineMs),
    unusableDeadlineMs: blind.unusableDeadlineMs && correctTime(blind.unusableDeadlineMs),
  });
  updateGroup(draft, 'breaches', {
    ring: breaches.ring.map((sample) => ({ ...sample, timeMs: correctTime(sample.timeMs) })),
    zone: breaches.zone.map((sample) => ({ ...sample, timeMs: correctTime(sample.timeMs) })),
    countStartTimeMs: correctTime(breaches.countStartTimeMs),
  });
  restartSwingAnalysis(draft, correction);
}

/** A time to be back that was chosen before a reversed forward step is correct as it is. */
function correctAway(draft: WatchDraft, away: Away, correction: ClockCorrection): void {
  const correctTime = (timeMs: number): number => correctTimeMs(timeMs, correction);
  const isReturnTimeCorrect = correction.isExactReversal && away.startedAtMs <= correction.afterMs;
  const returnByMs = isReturnTimeCorrect
    ? Math.min(away.returnByMs, draft.nowMs + MAX_AWAY_MS)
    : correctTime(away.returnByMs);
  draft.away = {
    ...away,
    returnByMs,
    startedAtMs: correctTime(away.startedAtMs),
    fix: { ...away.fix, timeMs: correctTime(away.fix.timeMs) },
    fixReceivedAtMs: correctTime(away.fixReceivedAtMs),
    insideSinceMs: null,
  };
  if (returnByMs > draft.nowMs) resetAlarm(draft, 'overdue');
}

/** Keeps the results of the analysis and their alarm. */
function restartSwingAnalysis(draft: WatchDraft, correction: ClockCorrection): void {
  const { estimate, creep, movement, lastOfferPosition } = draft.swing;
  draft.swingHistory = createSwingHistory(draft.nowMs);
  draft.swing = {
    ...createSwing(draft.nowMs),
    creep,
    lastOfferPosition,
    estimate: estimate && { ...estimate, timeMs: correctTimeMs(estimate.timeMs, correction) },
    movement: movement && { ...movement, timeMs: correctTimeMs(movement.timeMs, correction) },
  };
}
