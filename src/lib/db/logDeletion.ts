// An entry is deleted in two steps, because one cascade over a week of points would delay the watch's writes.
import type { SqlExecutor } from './connection';

const BATCH_SIZE = 2_000;

/** Hides the entry in one statement. Rejects if its watch is running. */
export async function markEntryDeleted(sql: SqlExecutor, logEntryId: string): Promise<void> {
  const runningWatches = await sql.query('SELECT 1 FROM Watch WHERE logEntryId = ? AND endedAt IS NULL', [logEntryId]);
  if (runningWatches.length > 0) throw new Error(`the watch of log entry ${logEntryId} is running`);
  await sql.run('UPDATE LogEntry SET isDeleted = 1 WHERE id = ?', [logEntryId]);
}

/** Removes the rows of every hidden entry. After an interruption, the next call continues. */
export async function purgeDeletedEntries(sql: SqlExecutor): Promise<void> {
  const entries = await sql.query<{ logEntryId: string; watchId: string }>(
    'SELECT logEntryId, Watch.id AS watchId FROM LogEntry JOIN Watch ON logEntryId = LogEntry.id WHERE isDeleted',
  );
  for (const { logEntryId, watchId } of entries) {
    while ((await sql.query('SELECT 1 FROM TrackPoint WHERE watchId = ? LIMIT 1', [watchId])).length > 0) {
      await sql.run('DELETE FROM TrackPoint WHERE id IN (SELECT id FROM TrackPoint WHERE watchId = ? LIMIT ?)', [
        watchId,
        BATCH_SIZE,
      ]);
    }
    await sql.run('DELETE FROM LogEntry WHERE id = ?', [logEntryId]);
  }
}
