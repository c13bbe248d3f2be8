import { createSwingHistory } from '../swing/analyseSwing';
import { recordChange } from './draft';
import type { Fix } from './fix';
import { createIntake } from './intake';
import { createAnchoring } from './rules/anchoring';
import { INITIAL_APPROACH, restartApproach } from './rules/approach';
import { INITIAL_BATTERY } from './rules/battery';
import { createBlind } from './rules/blind';
import { createBreaches } from './rules/breach';
import { INITIAL_CARRYING } from './rules/suspension';
import { createSwing } from './rules/swing';
import type { WatchDraft, WatchSettings, WatchSetup, WatchTransition } from './types';

export interface WatchStart {
  readonly id: string;
  readonly logEntryId: string;
  readonly setup: WatchSetup;
  readonly settings: WatchSettings;
  readonly fix: Fix;
  readonly nowMs: number;
}

/** An armed watch with no history and no records. */
export function createWatchDraft({ id, logEntryId, setup, settings, fix, nowMs }: WatchStart): WatchDraft {
  const draft: WatchDraft = {
    id,
    logEntryId,
    startPosition: { lat: fix.lat, lon: fix.lon },
    startedAtMs: nowMs,
    endedAtMs: null,
    settings,
    circle: setup.circle,
    zones: setup.zones,
    idCount: 0,
    nowMs,
    fix,
    alarms: {},
    silencedUntilMs: {},
    pause: null,
    suspension: null,
    away: null,
    anchoring: createAnchoring(setup, nowMs),
    approach: INITIAL_APPROACH,
    battery: INITIAL_BATTERY,
    blind: createBlind(nowMs),
    breaches: createBreaches(nowMs),
    carrying: INITIAL_CARRYING,
    clock: { offsetMs: 0, gap: null },
    intake: createIntake(nowMs),
    swing: createSwing(nowMs),
    swingHistory: createSwingHistory(nowMs),
    records: [],
  };
  restartApproach(draft);
  return draft;
}

export function createWatch(start: WatchStart): WatchTransition {
  const { logEntryId, setup, settings, nowMs } = start;
  const fix = { ...start.fix, timeMs: nowMs };
  const draft = createWatchDraft({ ...start, fix });
  draft.records.push({ type: 'watchCreated', logEntryId, setup, boatLengthM: settings.boatLengthM, fix });
  draft.records.push({ type: 'trackPoint', fix });
  recordChange(draft, 'started', nowMs);

  const { records, ...state } = draft;
  return { state, records };
}
