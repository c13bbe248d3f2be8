import type { LatLon } from '../geo/geodesy';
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

/** The mean over the first page of points, or 0 if there are none. */
export async function readMeanAccuracyM(sql: SqlExecutor, watchId: string): Promise<number> {
  const [row] = await sql.query<{ meanM: number | null }>(
    'SELECT avg(accuracyM) AS meanM FROM (SELECT accuracyM FROM TrackPoint WHERE watchId = ? ORDER BY t LIMIT ?)',
    [watchId, PAGE_SIZE],
  );
  return row?.meanM ?? 0;
}
