// The rows that hold the running watch. Call the writing functions in a transaction.
import { getWatchStatus } from '../watch/selectors';
import type { WatchState } from '../watch/types';
import type { SqlExecutor } from './connection';

/** Writes what differs between `savedState` and `state`, or all of `state` if `savedState` is null. */
export async function writeWatchState(
  sql: SqlExecutor,
  savedState: WatchState | null,
  state: WatchState,
): Promise<void> {
  const { swingHistory, zones, ...engineState } = state;
  const { id, circle, endedAtMs } = state;
  const status = getWatchStatus(state);
  if (savedState?.circle !== circle || getWatchStatus(savedState) !== status) {
    await sql.run('UPDATE Watch SET centreLat = ?, centreLon = ?, radiusM = ?, state = ?, endedAt = ? WHERE id = ?', [
      circle.centre.lat,
      circle.centre.lon,
      circle.radiusM,
      status,
      endedAtMs,
      id,
    ]);
  }
  if (savedState?.zones !== zones)
    await sql.run('UPDATE Watch SET zonesJson = ? WHERE id = ?', [JSON.stringify(zones), id]);

  if (status === 'ended') return sql.run('DELETE FROM EngineState WHERE watchId = ?', [id]);
  await writeJson(sql, 'EngineState', id, engineState);
  if (savedState?.swingHistory !== swingHistory) await writeJson(sql, 'SwingHistory', id, swingHistory);
}

function writeJson(sql: SqlExecutor, table: string, watchId: string, value: unknown): Promise<void> {
  // REPLACE would delete the row first, and the delete would cascade.
  return sql.run(
    `INSERT INTO ${table} (watchId, json) VALUES (?, ?) ON CONFLICT (watchId) DO UPDATE SET json = excluded.json`,
    [watchId, JSON.stringify(value)],
  );
}

/** Ends the stored running watch, if there is one, at its last recorded position. It needs no engine state. */
export async function endStoredWatch(sql: SqlExecutor): Promise<void> {
  await sql.run('DELETE FROM EngineState');
  await sql.run(
    `UPDATE Watch SET state = 'ended',
       endedAt = max(startedAt, coalesce((SELECT max(t) FROM TrackPoint WHERE watchId = Watch.id), 0))
     WHERE endedAt IS NULL`,
  );
}
