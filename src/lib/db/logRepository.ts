import { normaliseText } from '../log/entryText';
import { createSearchText, listSearchTerms } from '../log/searchText';
import type { EntryRecord, EntrySetup, EntrySummary, EntryText, LoggedAlarm, LoggedChange } from '../log/types';
import type { AlarmKind, Circle } from '../watch/types';
import type { SqlExecutor } from './connection';
import { readPhotos } from './photoRepository';

interface CircleRow {
  readonly centreLat: number;
  readonly centreLon: number;
  readonly radiusM: number;
}

interface SummaryRow extends CircleRow, Omit<EntrySummary, 'startPosition' | 'circle' | 'alarmKinds'> {
  readonly startLat: number;
  readonly startLon: number;
  readonly alarmKindsJson: string;
}

const SUMMARY_COLUMNS = `
  LogEntry.id, Watch.id AS watchId, coalesce(placeName, '') AS placeName, startLat, startLon,
  centreLat, centreLon, radiusM, startedAt AS startedAtMs, endedAt AS endedAtMs,
  (SELECT json_group_array(kind) FROM AlarmEvent WHERE watchId = Watch.id AND kind <> 'approach') AS alarmKindsJson,
  (SELECT uri FROM Photo WHERE logEntryId = LogEntry.id ORDER BY takenAt, rowid LIMIT 1) AS firstPhotoPath`;
const VISIBLE_ENTRIES = 'LogEntry JOIN Watch ON Watch.logEntryId = LogEntry.id AND NOT isDeleted';

function toCircle({ centreLat, centreLon, radiusM }: CircleRow): Circle {
  return { centre: { lat: centreLat, lon: centreLon }, radiusM };
}

function toSummary(row: SummaryRow): EntrySummary {
  const { id, watchId, placeName, startedAtMs, endedAtMs, firstPhotoPath } = row;
  const startPosition = { lat: row.startLat, lon: row.startLon };
  const circle = toCircle(row);
  const alarmKinds = JSON.parse(row.alarmKindsJson) as AlarmKind[];
  return { id, watchId, placeName, startPosition, circle, startedAtMs, endedAtMs, alarmKinds, firstPhotoPath };
}

/** Newest first. An empty `searchText` matches every entry. Unlike LIKE, `instr` has no wildcards. */
export async function readSummaries(sql: SqlExecutor, searchText: string): Promise<EntrySummary[]> {
  const rows = await sql.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${VISIBLE_ENTRIES} 
     WHERE ?1 = '[]' OR NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(searchText, value) = 0)
     ORDER BY startedAt DESC, LogEntry.rowid DESC`,
    [JSON.stringify(listSearchTerms(searchText))],
  );
  return rows.map(toSummary);
}

/** Resolves to null if the entry does not exist or is being deleted. */
export async function readEntryRecord(sql: SqlExecutor, logEntryId: string): Promise<EntryRecord | null> {
  const [row] = await sql.query<SummaryRow & EntrySetup & EntryText>(
    `SELECT ${SUMMARY_COLUMNS}, notes, coalesce(manoeuvre, '') AS manoeuvre, mode, boatLengthM, bearingDeg, chainM, depthM
     FROM ${VISIBLE_ENTRIES} WHERE LogEntry.id = ?`,
    [logEntryId],
  );
  if (!row) return null;
  const { watchId, notes, manoeuvre, mode, boatLengthM, bearingDeg, chainM, depthM } = row;
  return {
    ...toSummary(row),
    notes,
    manoeuvre,
    setup: { mode, boatLengthM, bearingDeg, chainM, depthM },
    alarms: await readAlarms(sql, watchId),
    changes: await readChanges(sql, watchId),
    drops: await sql.query('SELECT t AS timeMs, lat, lon FROM AnchorDrop WHERE watchId = ? ORDER BY t', [watchId]),
    photos: await readPhotos(sql, logEntryId),
  };
}

function readAlarms(sql: SqlExecutor, watchId: string): Promise<LoggedAlarm[]> {
  return sql.query(
    `SELECT kind, t AS timeMs, lat, lon, distanceM, acknowledgedAt AS acknowledgedAtMs
     FROM AlarmEvent WHERE watchId = ? ORDER BY t`,
    [watchId],
  );
}

async function readChanges(sql: SqlExecutor, watchId: string): Promise<LoggedChange[]> {
  const rows = await sql.query<CircleRow & Omit<LoggedChange, 'circle'>>(
    'SELECT kind, t AS timeMs, centreLat, centreLon, radiusM FROM WatchChange WHERE watchId = ? ORDER BY t, id',
    [watchId],
  );
  return rows.map((row) => ({ kind: row.kind, timeMs: row.timeMs, circle: toCircle(row) }));
}

/** An edit is later than the one before it, also if the device clock was set back between them. */
const SET_EDITED_AT = 'editedAt = max(?, coalesce(editedAt, 0) + 1)';

export function writeEntryText(sql: SqlExecutor, logEntryId: string, text: EntryText, nowMs: number): Promise<void> {
  const values = [text.placeName, text.manoeuvre, text.notes].map(normaliseText);
  return sql.run(
    `UPDATE LogEntry SET placeName = nullif(?, ''), manoeuvre = nullif(?, ''), notes = ?, searchText = ?, ${SET_EDITED_AT}
     WHERE id = ?`,
    [...values, createSearchText(text), nowMs, logEntryId],
  );
}
