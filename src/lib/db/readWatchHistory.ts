import type { HistoryAlarm, WatchHistory } from '../history/watchHistory';
import type { WatchChangeKind } from '../watch/types';
import type { SqlExecutor } from './connection';

interface ChangeRow {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  readonly lat: number;
  readonly lon: number;
  readonly radiusM: number;
}

/** Omits the approach warnings, as `isMarkedAlarm` does. */
export async function readWatchHistory(sql: SqlExecutor, watchId: string): Promise<WatchHistory> {
  const changeRows = await sql.query<ChangeRow>(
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
