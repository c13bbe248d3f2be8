import { listMarkedAlarms } from '../log/alarmLogPolicy';
import { getChangeAt } from '../log/replay';
import { getIntervalStartMs, selectSurplusPoints } from '../log/thinning';
import type { EntryRecord } from '../log/types';
import { HOUR_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';
import type { Database } from './database';
import { readEntryRecord } from './logRepository';

/** 720 points per transaction. It is a multiple of the thinned interval, so no interval is split between batches. */
const BATCH_DURATION_MS = HOUR_MS;

/**
 * Thins the points before `cutoffMs`, in the running watch too. An ended watch waits until its end is that old, because
 * it may have ended on a clock that was set ahead.
 */
export async function thinTracks(database: Database, cutoffMs: number): Promise<void> {
  const watches = await database.query<{ logEntryId: string; fromTimeMs: number; untilTimeMs: number }>(
    `SELECT logEntryId, coalesce(thinnedUntil, startedAt) AS fromTimeMs, coalesce(endedAt, ?1) AS untilTimeMs
     FROM Watch WHERE fromTimeMs < untilTimeMs AND untilTimeMs <= ?1`,
    [cutoffMs],
  );
  for (const { logEntryId, fromTimeMs, untilTimeMs } of watches) {
    const entry = await readEntryRecord(database, logEntryId);
    if (!entry) continue;
    for (let fromMs = getIntervalStartMs(fromTimeMs); fromMs < untilTimeMs; fromMs += BATCH_DURATION_MS) {
      const untilMs = Math.min(fromMs + BATCH_DURATION_MS, cutoffMs);
      await database.runTransaction((sql) => thinBatch(sql, entry, fromMs, untilMs));
    }
  }
}

async function thinBatch(sql: SqlExecutor, entry: EntryRecord, fromMs: number, untilMs: number): Promise<void> {
  // The drop track and the start point are never thinned.
  const points = await sql.query<TimedPosition & { id: number }>(
    'SELECT id, t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t >= ? AND t < ? ORDER BY t',
    [entry.watchId, Math.max(fromMs, entry.startedAtMs + 1), untilMs],
  );
  const alarmTimesMs = listMarkedAlarms(entry.alarms).map(({ timeMs }) => timeMs);
  const surplusPoints = selectSurplusPoints(points, (timeMs) => getChangeAt(entry, timeMs).circle.centre, alarmTimesMs);

  await sql.run('DELETE FROM TrackPoint WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(surplusPoints.map(({ id }) => id)),
  ]);
  await sql.run('UPDATE Watch SET thinnedUntil = ? WHERE id = ?', [untilMs, entry.watchId]);
}
