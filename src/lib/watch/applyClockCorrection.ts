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
  const correct = (timeMs: number): number => correctTimeMs(timeMs, correction);
  const { alarms, silencedUntilMs, pause, suspension, away, blind, breaches } = draft;
  const { sinceMs, pendingDrop } = draft.anchoring;

  draft.records.push({ type: 'clockCorrection', correction });
  draft.nowMs = correct(draft.nowMs);
  draft.fix = { ...draft.fix, timeMs: correct(draft.fix.timeMs) };
  draft.intake = {
    ...createIntake(correct(draft.intake.lastUsableTimeMs)),
    receivedAtMs: correct(draft.intake.receivedAtMs),
  };
  draft.alarms = Object.fromEntries(
    Object.values(alarms).map((alarm) => [alarm.kind, { ...alarm, raisedAtMs: correct(alarm.raisedAtMs) }]),
  );
  draft.silencedUntilMs = Object.fromEntries(
    Object.entries(silencedUntilMs).map(([kind, untilMs]) => [kind, correct(untilMs)]),
  );
  draft.pause = pause && { ...pause, untilMs: correct(pause.untilMs) };
  draft.suspension = suspension && {
    ...suspension,
    startedAtMs: correct(suspension.startedAtMs),
    lastOutsideAtMs: correct(suspension.lastOutsideAtMs),
  };
  if (away) correctAway(draft, away, correction);
  draft.carrying = INITIAL_CARRYING;
  updateGroup(draft, 'clock', { gap: null });
  updateGroup(draft, 'anchoring', {
    sinceMs: correct(sinceMs),
    pendingDrop: pendingDrop && { ...pendingDrop, timeMs: correct(pendingDrop.timeMs) },
  });
  updateGroup(draft, 'battery', { readAtMs: null, trend: null });
  updateGroup(draft, 'blind', {
    noFixDeadlineMs: correct(blind.noFixDeadlineMs),
    unusableDeadlineMs: blind.unusableDeadlineMs && correct(blind.unusableDeadlineMs),
  });
  updateGroup(draft, 'breaches', {
    ring: breaches.ring.map((sample) => ({ ...sample, timeMs: correct(sample.timeMs) })),
    zone: breaches.zone.map((sample) => ({ ...sample, timeMs: correct(sample.timeMs) })),
    countStartTimeMs: correct(breaches.countStartTimeMs),
  });
  restartSwingAnalysis(draft, correction);
}

/** A time to be back that was chosen before a reversed forward step is correct as it is. */
function correctAway(draft: WatchDraft, away: Away, correction: ClockCorrection): void {
  const correct = (timeMs: number): number => correctTimeMs(timeMs, correction);
  const isReturnTimeCorrect = correction.isExactReversal && away.startedAtMs <= correction.afterMs;
  const returnByMs = isReturnTimeCorrect
    ? Math.min(away.returnByMs, draft.nowMs + MAX_AWAY_MS)
    : correct(away.returnByMs);
  draft.away = {
    ...away,
    returnByMs,
    startedAtMs: correct(away.startedAtMs),
    fix: { ...away.fix, timeMs: correct(away.fix.timeMs) },
    fixReceivedAtMs: correct(away.fixReceivedAtMs),
    insideSinceMs: null,
  };
  if (returnByMs > draft.nowMs) resetAlarm(draft, 'overdue');
}

/** What the analysis has found stands, with its alarm. */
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
