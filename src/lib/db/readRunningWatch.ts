import { z } from 'zod';

import { latLonSchema } from '../geo/geodesy';
import { createSwingHistory, swingHistorySchema } from '../swing/analyseSwing';
import { centreSourceSchema } from '../watch/circle';
import { createWatchDraft } from '../watch/createWatch';
import { recordChange } from '../watch/draft';
import { fixSchema } from '../watch/fix';
import { engineStateSchema } from '../watch/state';
import type { WatchSettings, WatchState, WatchTransition } from '../watch/types';
import { zonesSchema } from '../watch/zone';
import type { SqlExecutor } from './connection';
import { parseStoredJson } from './parseStoredJson';

export type StoredWatch = { readonly id: string } & (
  | { readonly condition: 'intact'; readonly state: WatchState }
  /** The engine state or the areas were invalid. The transition is not saved yet. */
  | { readonly condition: 'rebuilt'; readonly transition: WatchTransition }
  | { readonly condition: 'unreadable' }
);

interface StateRow {
  readonly id: string;
  readonly zonesJson: string;
  readonly engineJson: string | null;
  readonly swingJson: string | null;
}

const watchRowSchema = z.object({
  logEntryId: z.string(),
  mode: z.enum(['simple', 'classic']),
  centreLat: latLonSchema.shape.lat,
  centreLon: latLonSchema.shape.lon,
  radiusM: z.number().positive(),
  startedAt: z.number(),
  state: z.string(),
  startLat: latLonSchema.shape.lat,
  startLon: latLonSchema.shape.lon,
  centreSource: centreSourceSchema.catch('boat'),
});

/** Reads one row, however long the watch has run, unless that row is damaged. Resolves to null if no watch runs. */
export async function readRunningWatch(
  sql: SqlExecutor,
  settings: WatchSettings,
  nowMs: number,
): Promise<StoredWatch | null> {
  const [row] = await sql.query<StateRow>(
    `SELECT id, zonesJson, EngineState.json AS engineJson, SwingHistory.json AS swingJson
     FROM Watch LEFT JOIN EngineState ON EngineState.watchId = id LEFT JOIN SwingHistory ON SwingHistory.watchId = id
     WHERE endedAt IS NULL`,
  );
  if (!row) return null;
  const { id } = row;
  const engineState = parseStoredJson('EngineState', engineStateSchema, row.engineJson);
  const zones = parseStoredJson('Watch.zonesJson', zonesSchema, row.zonesJson);
  if (engineState && zones) {
    const swingHistory = parseStoredJson('SwingHistory', swingHistorySchema, row.swingJson);
    const state = { ...engineState, zones, swingHistory: swingHistory ?? createSwingHistory(engineState.nowMs) };
    return { id, condition: 'intact', state };
  }

  const transition = await rebuildWatch(sql, id, { zones: zones ?? (await readLoggedZones(sql, id)), settings, nowMs });
  return transition ? { id, condition: 'rebuilt', transition } : { id, condition: 'unreadable' };
}

async function readLoggedZones(sql: SqlExecutor, watchId: string): Promise<WatchState['zones']> {
  const [row] = await sql.query<{ zonesJson: string }>(
    'SELECT zonesJson FROM WatchChange WHERE watchId = ? AND zonesJson IS NOT NULL ORDER BY id DESC LIMIT 1',
    [watchId],
  );
  return (row && parseStoredJson('WatchChange.zonesJson', zonesSchema, row.zonesJson)) ?? [];
}

/** The rebuilt watch is armed, whatever pause or silence it had. */
async function rebuildWatch(
  sql: SqlExecutor,
  id: string,
  { zones, settings, nowMs }: Pick<WatchState, 'zones' | 'settings' | 'nowMs'>,
): Promise<WatchTransition | null> {
  const [watchRow] = await sql.query(
    `SELECT logEntryId, mode, centreLat, centreLon, radiusM, startedAt, state, startLat, startLon,
       (SELECT centreSource FROM WatchChange WHERE watchId = Watch.id ORDER BY id DESC LIMIT 1) AS centreSource
     FROM Watch JOIN LogEntry ON LogEntry.id = logEntryId WHERE Watch.id = ?`,
    [id],
  );
  const [pointRow] = await sql.query(
    'SELECT t AS timeMs, lat, lon, accuracyM, speedMs AS speedMps FROM TrackPoint WHERE watchId = ? ORDER BY t DESC LIMIT 1',
    [id],
  );
  const watch = watchRowSchema.safeParse(watchRow).data;
  const fix = fixSchema.safeParse(pointRow).data;
  if (!watch || !fix) return null;

  const { logEntryId, mode, centreSource } = watch;
  const circle = { centre: { lat: watch.centreLat, lon: watch.centreLon }, radiusM: watch.radiusM };
  const setup = { mode, circle, centreSource, zones, bearingDeg: null, chainM: null, depthM: null };
  const draft = createWatchDraft({ id, logEntryId, setup, settings, fix, nowMs });
  draft.startedAtMs = watch.startedAt;
  draft.startPosition = { lat: watch.startLat, lon: watch.startLon };
  draft.intake = { ...draft.intake, receivedAtMs: Math.min(fix.timeMs, nowMs) };
  // The count of identifiers is lost, and the time exceeds any earlier count.
  draft.idCount = Math.round(nowMs);
  recordChange(draft, 'stateRebuilt', nowMs);
  if (watch.state === 'paused' || watch.state === 'suspended') recordChange(draft, 'resumed', nowMs);

  const { records, ...state } = draft;
  return { state, records };
}
