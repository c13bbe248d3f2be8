// Reads a stay for a backup, in pages.
import {
  logEntryRowSchema,
  PAGE_ROW_COUNT,
  SERIES_ROW_SCHEMAS,
  SERIES_TABLES,
  watchRowSchema,
  type BackupEntry,
  type BackupPhoto,
  type LogEntryRow,
  type SeriesTable,
} from '../backup/backupFormat';
import type { SqlExecutor, SqlValue } from './connection';

type SeriesRow = Readonly<Record<string, SqlValue>> & { readonly t: number };

export interface StoredEntry extends Pick<BackupEntry, 'logEntry' | 'watch'> {
  readonly photos: readonly (Omit<BackupPhoto, 'extension' | 'path'> & { readonly uri: string })[];
}

const LOG_ENTRY_COLUMNS = Object.keys(logEntryRowSchema.shape).join();
const WATCH_COLUMNS = Object.keys(watchRowSchema.shape).filter((column) => column !== 'endedAt');

/** Oldest first. */
export async function readEntryIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.query<{ id: string }>('SELECT id FROM LogEntry WHERE NOT isDeleted ORDER BY createdAt, rowid');
  return rows.map(({ id }) => id);
}

/** Resolves to undefined if the entry does not exist or is hidden. */
export async function readLogEntryRow(sql: SqlExecutor, logEntryId: string): Promise<LogEntryRow | undefined> {
  const query = `SELECT ${LOG_ENTRY_COLUMNS} FROM LogEntry WHERE id = ? AND NOT isDeleted`;
  return (await sql.query<LogEntryRow>(query, [logEntryId]))[0];
}

/** Resolves to null if the entry has been deleted. A running watch appears as ended at its last position. */
export async function readStoredEntry(sql: SqlExecutor, logEntryId: string): Promise<StoredEntry | null> {
  const logEntry = await readLogEntryRow(sql, logEntryId);
  const [watch] = await sql.query<StoredEntry['watch']>(
    `SELECT ${WATCH_COLUMNS.join()},
       coalesce(endedAt, (SELECT max(t) FROM TrackPoint WHERE watchId = Watch.id), startedAt) AS endedAt
     FROM Watch WHERE logEntryId = ?`,
    [logEntryId],
  );
  if (!logEntry || !watch) return null;
  const photos = await sql.query<StoredEntry['photos'][number]>(
    'SELECT id, uri, takenAt, lat, lon FROM Photo WHERE logEntryId = ? ORDER BY takenAt, rowid',
    [logEntryId],
  );
  return { logEntry, watch, photos };
}

/** Returns a function that reads the next rows of `table`. They are empty at the end. */
function createSeriesReader(sql: SqlExecutor, table: SeriesTable, watchId: string): () => Promise<SeriesRow[]> {
  const columns = Object.keys(SERIES_ROW_SCHEMAS[table].shape).join();
  let cursor: readonly [timeMs: number, rowId: number] | null = [-1, 0];
  return async () => {
    if (!cursor) return [];
    const rows: (SeriesRow & { rowId: number })[] = await sql.query(
      `SELECT rowid AS rowId, ${columns} FROM ${table}
       WHERE watchId = ?1 AND t >= ?2 AND (t > ?2 OR rowid > ?3) ORDER BY t, rowid LIMIT ?4`,
      [watchId, ...cursor, PAGE_ROW_COUNT],
    );
    const lastRow = rows[PAGE_ROW_COUNT - 1];
    cursor = lastRow ? [lastRow.t, lastRow.rowId] : null;
    return rows.map(({ rowId: _rowId, ...row }) => row);
  };
}

/** Passes each page of the watch's tables to `handlePage`. */
export async function readPages(
  sql: SqlExecutor,
  watchId: string,
  handlePage: (page: Record<string, SeriesRow[]>) => Promise<void>,
): Promise<void> {
  const readers = SERIES_TABLES.map((table) => ({ table, readRows: createSeriesReader(sql, table, watchId) }));
  for (;;) {
    const page: Record<string, SeriesRow[]> = {};
    for (const { table, readRows } of readers) page[table] = await readRows();
    if (Object.values(page).every((rows) => rows.length === 0)) return;
    await handlePage(page);
  }
}
