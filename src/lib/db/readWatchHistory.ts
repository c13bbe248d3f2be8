import { rollup } from 'd3-array';

import type { HistoryAlarm, HistoryChange, WatchHistory } from '../history/watchHistory';
import type { SqlExecutor } from './connection';
import type { CircleChangeRow } from './logChanges';

/** Each list is in order of time. A watch without a stored change has no entry. */
export async function readChangesByWatchId(
  sql: SqlExecutor,
  watchIds: readonly string[],
): Promise<Map<string, HistoryChange[]>> {
  const rows = await sql.query<CircleChangeRow & { watchId: string }>(
    `SELECT watchId, kind, t AS timeMs, centreLat AS lat, centreLon AS lon, radiusM FROM WatchChange
     WHERE watchId IN (SELECT value FROM json_each(?)) ORDER BY t, id`,
    [JSON.stringify(watchIds)],
  );
  return rollup(
    rows,
    (watchRows) => watchRows.map(toHistoryChange),
    ({ watchId }) => watchId,
  );
}

function toHistoryChange({ kind, timeMs, lat, lon, radiusM }: CircleChangeRow): HistoryChange {
  return { kind, timeMs, circle: { centre: { lat, lon }, radiusM } };
}

/** Omits the approach warnings, as `isMarkedAlarm` does. */
export async function readWatchHistory(sql: SqlExecutor, watchId: string): Promise<WatchHistory> {
  const changes = (await readChangesByWatchId(sql, [watchId])).get(watchId) ?? [];
  const alarms = await sql.query<HistoryAlarm>(
    "SELECT kind, t AS timeMs, lat, lon FROM AlarmEvent WHERE watchId = ? AND kind <> 'approach' ORDER BY t",
    [watchId],
  );
  return { changes, alarms };
}
