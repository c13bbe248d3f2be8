// An update can arrive during a watch. These schemas describe version 1, and so share nothing with today's engine.
import { z } from 'zod/v3';

import type { SqlConnection } from '../../connection';
import { parseStoredJson } from '../../parseStoredJson';
import { swingFieldsSchema, upgradeSwingFields } from './swingState';

const FIX_INTERVAL_MS = 5_000;
const MAX_BREACH_SAMPLE_COUNT = 30;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const circleSchema = z.object({ centre: positionSchema, radiusM: z.number() });
const nullableNumberSchema = z.number().nullable();
const fixSchema = positionSchema
  .extend({ timeMs: z.number(), accuracyM: z.number(), speedMs: nullableNumberSchema })
  .transform(({ speedMs, ...fix }) => ({ ...fix, speedMps: speedMs }));

const stateSchema = swingFieldsSchema.extend({
  id: z.string(),
  logEntryId: z.string(),
  setup: z.object({ mode: z.string(), chainM: nullableNumberSchema, depthM: nullableNumberSchema }),
  startPosition: positionSchema,
  startedAtMs: z.number(),
  settings: z.unknown(),
  circle: circleSchema,
  previousCircle: circleSchema.nullable(),
  idCount: z.number(),
  nowMs: z.number(),
  clockOffsetMs: z.number(),
  fix: fixSchema,
  fixReceivedAtMs: z.number(),
  lastFixTimeMs: z.number(),
  lastRawFixTimeMs: nullableNumberSchema,
  nextSampleTimeMs: z.number(),
  alarms: z.record(z.string(), z.object({}).passthrough()),
  silencedUntilMs: z.record(z.string(), z.number()),
  pause: z.object({ reason: z.string(), untilMs: z.number() }).nullable(),
  countStartTimeMs: z.number(),
  outsideCount: z.number(),
  noFixDeadlineMs: z.number(),
  poorAccuracyDeadlineMs: nullableNumberSchema,
  blindCause: z.string(),
  suspension: z.object({ startedAtMs: z.number(), isRecentreRequested: z.boolean() }).nullable(),
  lastStepTimeMs: nullableNumberSchema,
  walkingSpeedSinceMs: nullableNumberSchema,
  batteryLevelPct: nullableNumberSchema,
  batteryAlarmLevelPct: z.number(),
  hasBatteryChimed: z.boolean(),
});

type State = z.infer<typeof stateSchema>;

function upgradeAlarms({ alarms, suspension }: State): object {
  const { drag, suspended } = alarms;
  return {
    ...alarms,
    drag: drag && { ...drag, cause: 'outside' },
    // A repeating `suspended` alarm now means that the phone has left the circle.
    suspended: suspended && { ...suspended, sound: suspension?.isRecentreRequested ? 'repeating' : 'chime' },
  };
}

function upgradeOutsideCount({ outsideCount, suspension, fix }: State): object[] {
  const length = Math.min(suspension?.isRecentreRequested ? 1 : outsideCount, MAX_BREACH_SAMPLE_COUNT);
  return Array.from({ length }, (_, index) => ({
    timeMs: fix.timeMs - (length - 1 - index) * FIX_INTERVAL_MS,
    isBeyond: true,
  }));
}

function upgradeState(state: State, centreSource: string): object {
  const { id, logEntryId, startPosition, startedAtMs, settings, circle, idCount, nowMs, fix, silencedUntilMs } = state;
  const { pause, suspension, previousCircle } = state;
  const { chainM, depthM } = state.setup;
  return {
    id,
    logEntryId,
    startPosition,
    startedAtMs,
    settings,
    circle,
    idCount,
    nowMs,
    fix,
    silencedUntilMs,
    ...upgradeSwingFields(state),
    endedAtMs: null,
    alarms: upgradeAlarms(state),
    pause: pause && { ...pause, boatPosition: { lat: fix.lat, lon: fix.lon } },
    suspension: suspension && {
      startedAtMs: suspension.startedAtMs,
      boatFix: fix,
      lastOutsideAtMs: suspension.startedAtMs,
    },
    away: null,
    anchoring: {
      centreSource,
      chainM,
      depthM,
      sinceMs: startedAtMs,
      failedPositions: [],
      pendingDrop: null,
      undo: previousCircle && { circle: previousCircle, centreSource: 'boat', chainM },
    },
    battery: {
      levelPct: state.batteryLevelPct,
      readAtMs: null,
      trend: null,
      alarmLevelPct: state.batteryAlarmLevelPct,
      hasChimed: state.hasBatteryChimed,
    },
    blind: {
      noFixDeadlineMs: state.noFixDeadlineMs,
      unusableDeadlineMs: state.poorAccuracyDeadlineMs,
      cause: state.blindCause,
    },
    breaches: {
      ring: upgradeOutsideCount(state),
      zone: [],
      alarmedZoneId: null,
      countStartTimeMs: state.countStartTimeMs,
    },
    carrying: {
      lastStepTimeMs: state.lastStepTimeMs,
      walkingSpeedSinceMs: state.walkingSpeedSinceMs,
      lastChimeAtMs: null,
      blockedUntilMs: null,
    },
    clock: { offsetMs: state.clockOffsetMs, gap: null },
    intake: {
      receivedAtMs: state.fixReceivedAtMs,
      lastUsableTimeMs: fix.timeMs,
      lastUnusableTimeMs: state.lastFixTimeMs,
      lastRawTimeMs: state.lastRawFixTimeMs,
      nextSampleTimeMs: state.nextSampleTimeMs,
      receiverLagMs: 0,
      oldDelivery: null,
      acceptedPositions: [],
      jump: null,
    },
  };
}

/** Version 1 did not store it. Where the log cannot show that the centre is the anchor, the source is `boat`. */
async function findCentreSource(connection: SqlConnection, { id, setup }: State): Promise<string> {
  const [change] = await connection.query<{ kind: string; isAtDrop: number }>(
    `SELECT kind, EXISTS (SELECT 1 FROM AnchorDrop WHERE watchId = ?1 AND lat = centreLat AND lon = centreLon) AS isAtDrop
     FROM WatchChange WHERE watchId = ?1 AND kind IN ('started', 'centreReset', 'offerAccepted', 'changeUndone')
     ORDER BY id DESC LIMIT 1`,
    [id],
  );
  if (change?.kind === 'offerAccepted') return 'estimate';
  if (change?.isAtDrop) return 'drop';
  return change?.kind === 'started' && setup.mode === 'classic' ? 'classic' : 'boat';
}

/** An invalid value is left as it is, and handled like any damage when it is read. */
export async function upgradeEngineState(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ json: string }>('SELECT json FROM EngineState');
  const state = row && parseStoredJson('EngineState', stateSchema, row.json);
  if (!state) return;
  const json = JSON.stringify(upgradeState(state, await findCentreSource(connection, state)));
  await connection.run('UPDATE EngineState SET json = ?', [json]);
}

export async function upgradeAnchorDrop(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query<{ json: string }>("SELECT json FROM AppValue WHERE key = 'anchorDrop'");
  const drop =
    row && parseStoredJson('anchorDrop', z.object({ dropFix: fixSchema, fixes: z.array(fixSchema) }), row.json);
  if (drop) await connection.run("UPDATE AppValue SET json = ? WHERE key = 'anchorDrop'", [JSON.stringify(drop)]);
}
