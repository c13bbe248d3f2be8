// Merges a stay from a backup. A new entry stays hidden until it is whole, so an interruption leaves only rows that the
// log's maintenance removes.
import {
  SERIES_TABLES,
  type BackupEntry,
  type BackupPage,
  type LogEntryRow,
  type SeriesTable,
} from '../backup/backupFormat';
import { createSearchText } from '../log/searchText';
import { EDITABLE_FIELDS, type EditableField } from '../log/types';
import { readLogEntryRow } from './backupQueries';
import type { SqlExecutor } from './connection';
import { insertRow, insertRows } from './insertRow';

export interface MergePlan {
  readonly isNew: boolean;
  /** The backup holds rows that this log lacks: the entry is new, or came from a backup of its running watch. */
  readonly hasNewRows: boolean;
  readonly newPhotos: BackupEntry['photos'];
}

export type LatestTimesMs = Readonly<Partial<Record<SeriesTable, number>>>;

/** An acknowledgement, an escalation or an answer updates a row of these tables after its insertion. */
const UPDATED_TABLES: readonly SeriesTable[] = ['AlarmEvent', 'AnchorEstimate'];

function listNewerFields(backupRow: LogEntryRow, storedRow: LogEntryRow): EditableField[] {
  return EDITABLE_FIELDS.filter((field) => (backupRow[`${field}EditedAt`] ?? 0) > (storedRow[`${field}EditedAt`] ?? 0));
}

/** Resolves to null if the entry needs no change, or its watch is running. */
export async function planMerge(sql: SqlExecutor, { logEntry, watch, photos }: BackupEntry): Promise<MergePlan | null> {
  const storedRow = await readLogEntryRow(sql, logEntry.id);
  if (!storedRow) return { isNew: true, hasNewRows: true, newPhotos: photos };
  const [endedWatch] = await sql.query<{ endedAt: number }>(
    'SELECT endedAt FROM Watch WHERE logEntryId = ? AND endedAt IS NOT NULL',
    [logEntry.id],
  );
  if (!endedWatch) return null;

  const storedPhotos = await sql.query<{ id: string }>('SELECT id FROM Photo WHERE logEntryId = ?', [logEntry.id]);
  const newPhotos = photos.filter((photo) => !storedPhotos.some(({ id }) => id === photo.id));
  const hasNewRows = watch.endedAt > endedWatch.endedAt;
  const hasChanges = hasNewRows || newPhotos.length > 0 || listNewerFields(logEntry, storedRow).length > 0;
  return hasChanges ? { isNew: false, hasNewRows, newPhotos } : null;
}

function buildSearchText({ placeName, manoeuvre, notes }: LogEntryRow): string {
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

/** Inserts the rows that are later than `latestTimesMs`, and replaces those of `UPDATED_TABLES`. Call it in a transaction. */
export async function insertPage(
  sql: SqlExecutor,
  watchId: string,
  page: BackupPage,
  latestTimesMs: LatestTimesMs,
): Promise<void> {
  for (const table of SERIES_TABLES) {
    const afterTimeMs = UPDATED_TABLES.includes(table) ? -1 : (latestTimesMs[table] ?? -1);
    const rows = page[table].filter(({ t }) => t > afterTimeMs).map((row) => ({ ...row, watchId }));
    await insertRows(sql, table, rows, 'REPLACE');
  }
}

/** Reads the stored row again, because the user can edit it after `planMerge`. */
async function mergeEditedFields(sql: SqlExecutor, backupRow: LogEntryRow): Promise<void> {
  const storedRow = await readLogEntryRow(sql, backupRow.id);
  if (!storedRow) return;
  const columns = listNewerFields(backupRow, storedRow).flatMap((field) => [field, `${field}EditedAt`] as const);
  const newerValues = Object.fromEntries(columns.map((column) => [column, backupRow[column]]));
  const assignments = [...columns, 'searchText'].map((column) => `${column} = ?`);
  await sql.run(`UPDATE LogEntry SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(newerValues),
    buildSearchText({ ...storedRow, ...newerValues }),
    backupRow.id,
  ]);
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
  if (plan.isNew) await sql.run('UPDATE LogEntry SET isDeleted = 0 WHERE id = ?', [logEntry.id]);
  else await mergeEditedFields(sql, logEntry);
}
