import { computeDistanceM } from '../geo/geodesy';
import { listAnchoredPeriods } from '../log/anchoredPeriods';
import { getChangeAt } from '../log/replay';
import type { EntryRecord, TimeRange, TrackPeriod } from '../log/types';
import { MIN_JUMP_M, type TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';

const PAGE_SIZE = 1_000;

function readTrackPage(
  sql: SqlExecutor,
  watchId: string,
  afterTimeMs: number,
  endMs = Number.MAX_SAFE_INTEGER,
): Promise<TimedPosition[]> {
  return sql.query(
    'SELECT t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t > ? AND t < ? ORDER BY t LIMIT ?',
    [watchId, afterTimeMs, endMs, PAGE_SIZE],
  );
}

/** Passes the points of the range to `handlePage` in pages, so that a long track never delays the write of a fix. */
export async function readTrackPages(
  sql: SqlExecutor,
  watchId: string,
  { startMs, endMs }: TimeRange,
  handlePage: (points: TimedPosition[]) => void,
): Promise<void> {
  for (let afterTimeMs: number | undefined = startMs - 1; afterTimeMs !== undefined;) {
    const points: TimedPosition[] = await readTrackPage(sql, watchId, afterTimeMs, endMs);
    handlePage(points);
    afterTimeMs = points[PAGE_SIZE - 1]?.timeMs;
  }
}

export async function readTrack(
  sql: SqlExecutor,
  watchId: string,
  startMs: number,
  endMs = Number.MAX_SAFE_INTEGER,
): Promise<TimedPosition[]> {
  const points: TimedPosition[] = [];
  await readTrackPages(sql, watchId, { startMs, endMs }, (page) => points.push(...page));
  return points;
}

/** Reads the first `pointCount` points of each range, in order of time. Each range costs one index lookup. */
export function readFirstPoints(
  sql: SqlExecutor,
  watchId: string,
  ranges: readonly TimeRange[],
  pointCount: number,
): Promise<(TimedPosition & { rangeIndex: number })[]> {
  return sql.query(
    `SELECT Range.key AS rangeIndex, t AS timeMs, lat, lon FROM json_each(?2) AS Range JOIN TrackPoint ON TrackPoint.id IN (
       SELECT id FROM TrackPoint WHERE watchId = ?1 AND t >= Range.value ->> 0 AND t < Range.value ->> 1 ORDER BY t LIMIT ?3
     )
     ORDER BY t`,
    [watchId, JSON.stringify(ranges.map(({ startMs, endMs }) => [startMs, endMs])), pointCount],
  );
}

/** The mean over the first page of points, or 0 if there are none. */
export async function readMeanAccuracyM(sql: SqlExecutor, watchId: string): Promise<number> {
  const [row] = await sql.query<{ meanM: number | null }>(
    'SELECT avg(accuracyM) AS meanM FROM (SELECT accuracyM FROM TrackPoint WHERE watchId = ? ORDER BY t LIMIT ?)',
    [watchId, PAGE_SIZE],
  );
  return row?.meanM ?? 0;
}

/** Ends `periods` after the last recorded point. */
export async function clipPeriods(
  sql: SqlExecutor,
  watchId: string,
  periods: readonly TrackPeriod[],
): Promise<TrackPeriod[]> {
  const [row] = await sql.query<{ t: number | null }>('SELECT max(t) AS t FROM TrackPoint WHERE watchId = ?', [
    watchId,
  ]);
  const endMs = (row?.t ?? 0) + 1;
  return periods
    .filter(({ startMs }) => startMs < endMs)
    .map((period) => ({ ...period, endMs: Math.min(period.endMs, endMs) }));
}

/** The time of the first point from `fromMs` on that lies inside the circle, or Infinity. */
async function readReturnTimeMs(sql: SqlExecutor, entry: EntryRecord, fromMs: number): Promise<number> {
  function isInside(point: TimedPosition): boolean {
    const { centre, radiusM } = getChangeAt(entry, point.timeMs).circle;
    return computeDistanceM(centre, point) <= radiusM;
  }
  for (let afterTimeMs: number | undefined = fromMs - 1; afterTimeMs !== undefined;) {
    const points: TimedPosition[] = await readTrackPage(sql, entry.watchId, afterTimeMs);
    const point = points.find(isInside);
    if (point) return point.timeMs;
    afterTimeMs = points[PAGE_SIZE - 1]?.timeMs;
  }
  return Infinity;
}

export async function readAnchoredPeriods(sql: SqlExecutor, entry: EntryRecord): Promise<TrackPeriod[]> {
  // A jump that lasts is recorded from the moment of its alarm, whose own position is the one before the jump.
  // The two differ only if the engine had rejected the recorded point.
  const rows = await sql.query<TimedPosition & { alarmLat: number; alarmLon: number }>(
    `SELECT t AS timeMs, TrackPoint.lat, TrackPoint.lon, AlarmEvent.lat AS alarmLat, AlarmEvent.lon AS alarmLon
     FROM AlarmEvent CROSS JOIN TrackPoint USING (watchId, t) WHERE watchId = ? AND sound <> 'none' ORDER BY t`,
    [entry.watchId],
  );
  const jumpRanges: TimeRange[] = [];
  for (const row of rows) {
    if (computeDistanceM({ lat: row.alarmLat, lon: row.alarmLon }, row) <= MIN_JUMP_M) continue;
    jumpRanges.push({ startMs: row.timeMs, endMs: await readReturnTimeMs(sql, entry, row.timeMs) });
  }
  return clipPeriods(sql, entry.watchId, listAnchoredPeriods(entry, jumpRanges));
}
