import { createSwingHistory, swingHistorySchema } from '../swing/analyseSwing';
import { engineStateSchema } from '../watch/state';
import type { WatchSettings, WatchState, WatchTransition } from '../watch/types';
import { zonesSchema } from '../watch/zone';
import type { SqlExecutor } from './connection';
import { parseStoredJson } from './parseStoredJson';
import { rebuildWatch } from './rebuildWatch';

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
