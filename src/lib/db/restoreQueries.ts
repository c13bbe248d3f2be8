// Merges a stay from a backup. A new entry stays hidden until it is whole, so an interruption leaves only rows that the
// log's maintenance removes.
import { SERIES_TABLES, type BackupEntry, type BackupPage, type SeriesTable } from '../backup/backupFormat';
import { createSearchText } from '../log/searchText';
import type { SqlExecutor } from './connection';
import { insertRow, insertRows } from './insertRow';

export interface MergePlan {
  readonly isNew: boolean;
  /** The backup holds rows that this log lacks: the entry is new, or came from a backup of its running watch. */
  readonly hasNewRows: boolean;
  readonly hasNewerText: boolean;
  readonly newPhotos: BackupEntry['photos'];
}

export type LatestTimesMs = Readonly<Partial<Record<SeriesTable, number>>>;

/** Resolves to null if the entry needs no change, or its watch is running. */
export async function planMerge(sql: SqlExecutor, { logEntry, watch, photos }: BackupEntry): Promise<MergePlan | null> {
  const [stored] = await sql.query<{ editedAt: number | null; endedAt: number | null }>(
    'SELECT editedAt, endedAt FROM LogEntry JOIN Watch ON logEntryId = LogEntry.id WHERE LogEntry.id = ? AND NOT isDeleted',
    [logEntry.id],
  );
  if (!stored) return { isNew: true, hasNewRows: true, hasNewerText: false, newPhotos: photos };
  if (stored.endedAt === null) return null;

  const storedPhotos = await sql.query<{ id: string }>('SELECT id FROM Photo WHERE logEntryId = ?', [logEntry.id]);
  const newPhotos = photos.filter((photo) => !storedPhotos.some(({ id }) => id === photo.id));
  const hasNewRows = watch.endedAt > stored.endedAt;
  const hasNewerText = (logEntry.editedAt ?? 0) > (stored.editedAt ?? 0);
  return hasNewRows || hasNewerText || newPhotos.length > 0
    ? { isNew: false, hasNewRows, hasNewerText, newPhotos }
    : null;
}

function buildSearchText({ placeName, manoeuvre, notes }: BackupEntry['logEntry']): string {
  return createSearchText({ placeName: placeName ?? '', manoeuvre: manoeuvre ?? '', notes });
}

/** Call it in a transaction. */
export async function insertHiddenEntry(sql: SqlExecutor, { logEntry, watch }: BackupEntry): Promise<void> {
  await sql.run('DELETE FROM LogEntry WHERE id = ? AND isDeleted', [logEntry.id]);
  await insertRow(sql, 'LogEntry', { ...logEntry, searchText: buildSearchText(logEntry), isDeleted: 1 });
  await insertRow(sql, 'Watch', { ...watch, logEntryId: logEntry.id, state: 'ended' });
}

export async function readLatestTimesMs(sql: SqlExecutor, watchId: string): Promise<LatestTimesMs> {
  const columns = SERIES_TABLES.map((table) => `(SELECT max(t) FROM ${table} WHERE watchId = ?1) AS ${table}`);
  const [row] = await sql.query<LatestTimesMs>(`SELECT ${columns.join()}`, [watchId]);
  return row ?? {};
}

/** Inserts the rows that are later than `latestTimesMs`. Call it in a transaction. */
export async function insertPage(
  sql: SqlExecutor,
  watchId: string,
  page: BackupPage,
  latestTimesMs: LatestTimesMs,
): Promise<void> {
  for (const table of SERIES_TABLES) {
    const rows = page[table].filter(({ t }) => t > (latestTimesMs[table] ?? -1)).map((row) => ({ ...row, watchId }));
    await insertRows(sql, table, rows);
  }
}

/** Call it in a transaction. */
export async function completeMerge(
  sql: SqlExecutor,
  { logEntry, watch }: BackupEntry,
  plan: MergePlan,
): Promise<void> {
  if (plan.hasNewRows) {
    await sql.run(
      'UPDATE Watch SET centreLat = ?, centreLon = ?, radiusM = ?, zonesJson = ?, endedAt = ? WHERE id = ?',
      [watch.centreLat, watch.centreLon, watch.radiusM, watch.zonesJson, watch.endedAt, watch.id],
    );
  }
  if (plan.hasNewerText) {
    const { id, placeName, manoeuvre, notes, seabed, holding, editedAt } = logEntry;
    await sql.run(
      `UPDATE LogEntry SET placeName = ?, manoeuvre = ?, notes = ?, seabed = ?, holding = ?, editedAt = ?, searchText = ?
       WHERE id = ?`,
      [placeName, manoeuvre, notes, seabed, holding, editedAt, buildSearchText(logEntry), id],
    );
  }
  if (plan.isNew) await sql.run('UPDATE LogEntry SET isDeleted = 0 WHERE id = ?', [logEntry.id]);
}
