import type { HistoryAlarm, WatchHistory } from '../history/watchHistory';
import type { SqlExecutor } from './connection';
import type { CircleChangeRow } from './logChanges';

/** Omits the approach warnings, as `isMarkedAlarm` does. */
export async function readWatchHistory(sql: SqlExecutor, watchId: string): Promise<WatchHistory> {
  const changeRows = await sql.query<CircleChangeRow>(
    'SELECT kind, t AS timeMs, centreLat AS lat, centreLon AS lon, radiusM FROM WatchChange WHERE watchId = ? ORDER BY t, id',
    [watchId],
  );
  const alarms = await sql.query<HistoryAlarm>(
    "SELECT kind, t AS timeMs, lat, lon FROM AlarmEvent WHERE watchId = ? AND kind <> 'approach' ORDER BY t",
    [watchId],
  );
  const changes = changeRows.map(({ kind, timeMs, lat, lon, radiusM }) => ({
    kind,
    timeMs,
    circle: { centre: { lat, lon }, radiusM },
  }));
  return { changes, alarms };
}
