import { createSwingHistory } from '../swing/analyseSwing';
import { recordChange } from './draft';
import type { Fix } from './fix';
import { restartApproach } from './rules/approach';
import { BATTERY_ALARM_LEVEL_PCT } from './rules/battery';
import { NO_FIX_TIMEOUT_MS } from './rules/blind';
import { ANALYSIS_INTERVAL_MS } from './rules/swing';
import type { WatchDraft, WatchSettings, WatchSetup, WatchTransition } from './types';

export interface WatchStart {
  readonly id: string;
  readonly logEntryId: string;
  readonly setup: WatchSetup;
  readonly settings: WatchSettings;
  readonly fix: Fix;
  readonly nowMs: number;
}

export function startWatch({ id, logEntryId, setup, settings, fix, nowMs }: WatchStart): WatchTransition {
  const startFix = { ...fix, timeMs: nowMs };
  const draft: WatchDraft = {
    id,
    logEntryId,
    setup,
    startPosition: { lat: fix.lat, lon: fix.lon },
    startedAtMs: nowMs,
    endedAtMs: null,
    settings,
    circle: setup.circle,
    previousCircle: null,
    idCount: 0,
    nowMs,
    clockOffsetMs: 0,
    fix: startFix,
    fixReceivedAtMs: nowMs,
    // Fixes from before the start are dropped like repeats.
    lastFixTimeMs: nowMs - 1,
    lastRawFixTimeMs: null,
    nextSampleTimeMs: nowMs,
    alarms: {},
    silencedUntilMs: {},
    pause: null,
    countStartTimeMs: nowMs,
    outsideCount: 0,
    isApproachArmed: false,
    approachCount: 0,
    lastChimeDistanceM: null,
    noFixDeadlineMs: nowMs + NO_FIX_TIMEOUT_MS,
    poorAccuracyDeadlineMs: null,
    blindCause: 'noFix',
    suspension: null,
    lastStepTimeMs: null,
    walkingSpeedSinceMs: null,
    batteryLevelPct: null,
    batteryAlarmLevelPct: BATTERY_ALARM_LEVEL_PCT,
    hasBatteryChimed: false,
    nextAnalysisTimeMs: nowMs + ANALYSIS_INTERVAL_MS,
    swingSamples: [],
    swingHistory: createSwingHistory(nowMs),
    estimate: null,
    offer: null,
    lastOfferPosition: null,
    creep: null,
    records: [{ type: 'trackPoint', fix: startFix }],
  };
  restartApproach(draft);
  recordChange(draft, 'started', nowMs);

  const { records, ...state } = draft;
  return { state, records };
}
