import { normaliseText } from '../log/entryText';
import { createSearchText, listSearchTerms } from '../log/searchText';
import type {
  AlarmSummary,
  EditableField,
  EntryGround,
  EntryRecord,
  EntrySetup,
  EntrySummary,
  EntryText,
} from '../log/types';
import type { SqlExecutor, SqlValue } from './connection';
import { readChanges } from './logChanges';
import { readPhotos } from './photoRepository';

interface SummaryRow extends Omit<EntrySummary, 'startPosition' | 'circle' | 'audibleAlarms'> {
  readonly startLat: number;
  readonly startLon: number;
  readonly centreLat: number;
  readonly centreLon: number;
  readonly radiusM: number;
  readonly audibleAlarmsJson: string;
}

const SUMMARY_COLUMNS = `
  LogEntry.id, Watch.id AS watchId, coalesce(placeName, '') AS placeName, seabed, holding, startLat, startLon,
  centreLat, centreLon, radiusM, startedAt AS startedAtMs, endedAt AS endedAtMs,
  (SELECT json_group_array(json_object('kind', kind, 'sound', sound, 'cause', cause))
   FROM AlarmEvent WHERE watchId = Watch.id AND sound <> 'none') AS audibleAlarmsJson,
  (SELECT uri FROM Photo WHERE logEntryId = LogEntry.id ORDER BY takenAt, rowid LIMIT 1) AS firstPhotoPath`;
const VISIBLE_ENTRIES = 'LogEntry JOIN Watch ON Watch.logEntryId = LogEntry.id AND NOT isDeleted';

function toSummary(row: SummaryRow): EntrySummary {
  return {
    id: row.id,
    watchId: row.watchId,
    placeName: row.placeName,
    seabed: row.seabed,
    holding: row.holding,
    startPosition: { lat: row.startLat, lon: row.startLon },
    circle: { centre: { lat: row.centreLat, lon: row.centreLon }, radiusM: row.radiusM },
    startedAtMs: row.startedAtMs,
    endedAtMs: row.endedAtMs,
    audibleAlarms: JSON.parse(row.audibleAlarmsJson) as AlarmSummary[],
    firstPhotoPath: row.firstPhotoPath,
  };
}

/** Newest first. `condition` is SQL from source code, never user input. */
export async function readSummariesWhere(
  sql: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<EntrySummary[]> {
  const rows = await sql.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${VISIBLE_ENTRIES} WHERE ${condition} ORDER BY startedAt DESC, LogEntry.rowid DESC`,
    parameters,
  );
  return rows.map(toSummary);
}

/** Newest first. An empty `query` matches every entry. Unlike LIKE, `instr` has no wildcards. */
export function readSummaries(sql: SqlExecutor, query: string): Promise<EntrySummary[]> {
  const condition = "?1 = '[]' OR NOT EXISTS (SELECT 1 FROM json_each(?1) WHERE instr(searchText, value) = 0)";
  return readSummariesWhere(sql, condition, [JSON.stringify(listSearchTerms(query))]);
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
  const summary = toSummary(row);
  const setup = { mode, boatLengthM, bearingDeg, chainM, depthM };
  return {
    ...summary,
    notes,
    manoeuvre,
    setup,
    alarms: await sql.query(
      `SELECT kind, sound, cause, zoneName, t AS timeMs, lat, lon, distanceM, acknowledgedAt AS acknowledgedAtMs
       FROM AlarmEvent WHERE watchId = ? AND sound <> 'none' ORDER BY t`,
      [watchId],
    ),
    changes: await readChanges(sql, summary, setup),
    drops: await sql.query('SELECT t AS timeMs, lat, lon FROM AnchorDrop WHERE watchId = ? ORDER BY t', [watchId]),
    photos: await readPhotos(sql, logEntryId),
  };
}

/**
 * Returns SQL that sets `field` to the expression `value`, and its edit time to parameter 2 if the value differs. An edit
 * is later than the one before it, also if the device clock was set back between them.
 */
function buildAssignment(field: EditableField, value: string): string {
  const editedAt = `${field}EditedAt`;
  return `${field} = ${value}, ${editedAt} = iif(${field} IS ${value}, ${editedAt}, max(?2, coalesce(${editedAt}, 0) + 1))`;
}

export function writeEntryText(sql: SqlExecutor, logEntryId: string, text: EntryText, nowMs: number): Promise<void> {
  const assignments = [
    buildAssignment('placeName', "nullif(?3, '')"),
    buildAssignment('manoeuvre', "nullif(?4, '')"),
    buildAssignment('notes', '?5'),
  ];
  const values = [text.placeName, text.manoeuvre, text.notes].map(normaliseText);
  const parameters = [logEntryId, nowMs, ...values, createSearchText(text)];
  return sql.run(`UPDATE LogEntry SET ${assignments.join()}, searchText = ?6 WHERE id = ?1`, parameters);
}

export function writeEntryGround(
  sql: SqlExecutor,
  logEntryId: string,
  { seabed, holding }: EntryGround,
  nowMs: number,
): Promise<void> {
  const assignments = [buildAssignment('seabed', '?3'), buildAssignment('holding', '?4')];
  return sql.run(`UPDATE LogEntry SET ${assignments.join()} WHERE id = ?1`, [logEntryId, nowMs, seabed, holding]);
}
