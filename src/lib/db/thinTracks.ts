import { ALARM_WINDOW_MS, getIntervalStartMs, selectSurplusPoints, THINNING_AGE_MS } from '../log/thinning';
import { HOUR_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';
import type { Database } from './database';

/** 720 points per transaction. It is a multiple of the thinned interval, so no interval is split between batches. */
const BATCH_DURATION_MS = HOUR_MS;

interface DueWatch {
  readonly id: string;
  readonly centreLat: number;
  readonly centreLon: number;
  readonly startedAtMs: number;
  readonly fromTimeMs: number;
  readonly untilTimeMs: number;
}

/** Thins what has become 24 hours old since the last call, in the running watch too. */
export async function thinTracks(database: Database, nowMs: number): Promise<void> {
  const cutoffMs = getIntervalStartMs(nowMs - THINNING_AGE_MS);
  const watches = await database.query<DueWatch>(
    `SELECT id, centreLat, centreLon, startedAt AS startedAtMs, coalesce(thinnedUntil, startedAt) AS fromTimeMs,
       min(coalesce(endedAt, ?1), ?1) AS untilTimeMs
     FROM Watch WHERE fromTimeMs < untilTimeMs`,
    [cutoffMs],
  );
  for (const watch of watches) {
    for (let fromMs = getIntervalStartMs(watch.fromTimeMs); fromMs < watch.untilTimeMs; fromMs += BATCH_DURATION_MS) {
      const untilMs = Math.min(fromMs + BATCH_DURATION_MS, cutoffMs);
      await database.runTransaction((sql) => thinBatch(sql, watch, fromMs, untilMs));
    }
  }
}

async function thinBatch(sql: SqlExecutor, watch: DueWatch, fromMs: number, untilMs: number): Promise<void> {
  // The fall-back and the start point are never thinned.
  const points = await sql.query<TimedPosition & { id: number }>(
    'SELECT id, t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t >= ? AND t < ?',
    [watch.id, Math.max(fromMs, watch.startedAtMs + 1), untilMs],
  );
  const alarms = await sql.query<{ t: number }>(
    "SELECT t FROM AlarmEvent WHERE watchId = ? AND kind <> 'approach' AND t BETWEEN ? AND ?",
    [watch.id, fromMs - ALARM_WINDOW_MS, untilMs + ALARM_WINDOW_MS],
  );
  const centre = { lat: watch.centreLat, lon: watch.centreLon };
  const alarmTimesMs = alarms.map((alarm) => alarm.t);
  const surplusIds = selectSurplusPoints(points, centre, alarmTimesMs).map((point) => point.id);

  await sql.run('DELETE FROM TrackPoint WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(surplusIds)]);
  await sql.run('UPDATE Watch SET thinnedUntil = ? WHERE id = ?', [untilMs, watch.id]);
}
