import { listMarkedAlarms } from '../log/alarmLogPolicy';
import { SPIKE_MARGIN_MS } from '../log/removeSpikes';
import { getChangeAt } from '../log/replay';
import { getIntervalStartMs, selectSurplusPoints, type ThinningContext } from '../log/thinning';
import { THINNING_AGE_MS, type WatchProgress } from '../log/thinningCutoff';
import type { TimeRange } from '../log/types';
import { HOUR_MS } from '../time';
import { FIX_INTERVAL_MS, type TimedPosition } from '../watch/fix';
import type { WatchState } from '../watch/types';
import type { SqlExecutor } from './connection';
import type { Database } from './database';
import { readEntryRecord } from './logRepository';
import { readAnchoredPeriods } from './trackQueries';

/** 720 points per transaction. It is a multiple of the thinned interval, so no interval is split between batches. */
const BATCH_DURATION_MS = HOUR_MS;

/** Counts one fix interval for each point of the latest `THINNING_AGE_MS` of track, which is never thinned. */
export async function readWatchProgress(
  sql: SqlExecutor,
  { id, startedAtMs, nowMs }: WatchState,
): Promise<WatchProgress> {
  const [row] = await sql.query<{ recordedUntilMs: number | null }>(
    `SELECT min(t) + (count(*) - 1) * ? AS recordedUntilMs
     FROM (SELECT t FROM TrackPoint WHERE watchId = ? AND t >= ? ORDER BY t DESC LIMIT ?)`,
    [FIX_INTERVAL_MS, id, startedAtMs, THINNING_AGE_MS / FIX_INTERVAL_MS],
  );
  return { startedAtMs, nowMs, recordedUntilMs: row?.recordedUntilMs ?? startedAtMs };
}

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
    const context: ThinningContext = {
      getCentre: (timeMs) => getChangeAt(entry, timeMs).circle.centre,
      alarmTimesMs: listMarkedAlarms(entry.alarms).map(({ timeMs }) => timeMs),
      anchoredPeriods: await readAnchoredPeriods(database, entry),
    };
    for (let fromMs = getIntervalStartMs(fromTimeMs); fromMs < untilTimeMs; fromMs += BATCH_DURATION_MS) {
      // The drop track and the start point are never thinned.
      const range = {
        startMs: Math.max(fromMs, entry.startedAtMs + 1),
        endMs: Math.min(fromMs + BATCH_DURATION_MS, cutoffMs),
      };
      await database.runTransaction((sql) => thinBatch(sql, entry.watchId, range, context));
    }
  }
}

async function thinBatch(sql: SqlExecutor, watchId: string, range: TimeRange, context: ThinningContext): Promise<void> {
  const points = await sql.query<TimedPosition & { id: number }>(
    'SELECT id, t AS timeMs, lat, lon FROM TrackPoint WHERE watchId = ? AND t >= ? AND t < ? ORDER BY t',
    [watchId, range.startMs - SPIKE_MARGIN_MS, range.endMs + SPIKE_MARGIN_MS],
  );
  const surplusPoints = selectSurplusPoints(points, range, context);

  await sql.run('DELETE FROM TrackPoint WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(surplusPoints.map(({ id }) => id)),
  ]);
  await sql.run('UPDATE Watch SET thinnedUntil = ? WHERE id = ?', [range.endMs, watchId]);
}
