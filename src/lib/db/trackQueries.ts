import { RADIANS_PER_DEGREE, type LatLon } from '../geo/geodesy';
import type { Range } from '../limits';
import { MINUTE_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';

const SAMPLE_COUNT = 180;
const PAGE_SIZE = 1_000;

/** Reads points at even times and at each alarm. Each is one index lookup, so the cost is the same for any duration. */
export function readTrackSample(sql: SqlExecutor, watchId: string): Promise<LatLon[]> {
  return sql.query(
    `WITH RECURSIVE
       Span (firstT, lastT) AS MATERIALIZED (
         SELECT startedAt, (SELECT max(t) FROM TrackPoint WHERE watchId = ?1) FROM Watch WHERE id = ?1
       ),
       Step (number) AS (SELECT 0 UNION ALL SELECT number + 1 FROM Step WHERE number < ?2),
       Sample (t) AS (
         SELECT firstT + (lastT - firstT) * number / ?2 FROM Span, Step
         UNION ALL SELECT t FROM AlarmEvent WHERE watchId = ?1 AND kind <> 'approach'
       )
     SELECT lat, lon FROM TrackPoint
     WHERE id IN (
       SELECT (SELECT id FROM TrackPoint WHERE watchId = ?1 AND t >= Sample.t ORDER BY t LIMIT 1) FROM Sample
     )
     ORDER BY t`,
    [watchId, SAMPLE_COUNT],
  );
}

/** Reads the next points after `afterTimeMs`. An empty page is the end of the track. */
export function readTrackPage(sql: SqlExecutor, watchId: string, afterTimeMs: number): Promise<TimedPosition[]> {
  return sql.query('SELECT t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t > ? ORDER BY t LIMIT ?', [
    watchId,
    afterTimeMs,
    PAGE_SIZE,
  ]);
}

/** Reads the points from `fromTimeMs` on, in pages, so that a long track never holds up the write of a fix. */
export async function readTrack(sql: SqlExecutor, watchId: string, fromTimeMs: number): Promise<TimedPosition[]> {
  const pages: TimedPosition[][] = [];
  for (let afterTimeMs: number | undefined = fromTimeMs - 1; afterTimeMs !== undefined;) {
    const page: TimedPosition[] = await readTrackPage(sql, watchId, afterTimeMs);
    pages.push(page);
    afterTimeMs = page[PAGE_SIZE - 1]?.timeMs;
  }
  return pages.flat();
}

/** The mean over the first page of points, or 0 if there are none. */
export async function readMeanAccuracyM(sql: SqlExecutor, watchId: string): Promise<number> {
  const [row] = await sql.query<{ meanM: number | null }>(
    'SELECT avg(accuracyM) AS meanM FROM (SELECT accuracyM FROM TrackPoint WHERE watchId = ? ORDER BY t LIMIT ?)',
    [watchId, PAGE_SIZE],
  );
  return row?.meanM ?? 0;
}

export async function readLastPointTimeMs(sql: SqlExecutor, watchId: string): Promise<number | null> {
  const [row] = await sql.query<{ t: number | null }>('SELECT max(t) AS t FROM TrackPoint WHERE watchId = ?', [
    watchId,
  ]);
  return row?.t ?? null;
}

export function readDropTrack(sql: SqlExecutor, watchId: string, startedAtMs: number): Promise<TimedPosition[]> {
  return sql.query('SELECT t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t < ? ORDER BY t', [
    watchId,
    startedAtMs,
  ]);
}

/** Reads, in pages, the point of each minute of `timeRangeMs` that lies farthest from `centre`. */
export async function readFarthestPerMinute(
  sql: SqlExecutor,
  watchId: string,
  centre: LatLon,
  timeRangeMs: Range,
): Promise<TimedPosition[]> {
  // Squared equirectangular distances rank the points. Beside max(), SQLite takes `id` from the row of the maximum.
  const squaredLonScale = Math.cos(centre.lat * RADIANS_PER_DEGREE) ** 2;
  const pages: TimedPosition[][] = [];
  for (let fromMs = timeRangeMs.min; fromMs <= timeRangeMs.max; fromMs += PAGE_SIZE * MINUTE_MS) {
    const page = await sql.query<TimedPosition>(
      `WITH RECURSIVE Minute (startT) AS (SELECT ?2 UNION ALL SELECT startT + ?3 FROM Minute LIMIT ?4)
       SELECT t AS timeMs, lat, lon FROM Minute JOIN TrackPoint ON id = (
         SELECT id FROM (
           SELECT id, max((lat - ?5) * (lat - ?5) + deltaLon * deltaLon * ?7) FROM (
             SELECT id, lat, lon - ?6 - 360 * round((lon - ?6) / 360) AS deltaLon
             FROM TrackPoint WHERE watchId = ?1 AND t >= startT AND t < startT + ?3
           )
         )
       )
       ORDER BY t`,
      [watchId, fromMs, MINUTE_MS, PAGE_SIZE, centre.lat, centre.lon, squaredLonScale],
    );
    pages.push(page);
  }
  return pages.flat();
}
