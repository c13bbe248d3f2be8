import { computeDistanceM } from '../geo/geodesy';
import type { EntryRecord, EntrySetup, EntrySummary, LoggedChange } from '../log/types';
import { MIN_CENTRE_MOVE_M } from '../watch/circle';
import type { CentreSource, WatchChangeKind } from '../watch/types';
import { zonesSchema } from '../watch/zone';
import type { SqlExecutor } from './connection';
import { parseStoredJson } from './parseStoredJson';

export interface CircleChangeRow {
  readonly kind: WatchChangeKind;
  readonly timeMs: number;
  readonly lat: number;
  readonly lon: number;
  readonly radiusM: number;
}

/** The nullable columns are null in rows of version 1. */
interface ChangeRow extends CircleChangeRow {
  readonly centreSource: CentreSource | null;
  readonly chainM: number | null;
  readonly boatLengthM: number | null;
  readonly zonesJson: string | null;
}

/** Without a stored source, a centre is the anchor once it has been moved to anywhere but the boat. */
function isCentreAnchor(row: ChangeRow, previous: LoggedChange, beforePrevious: LoggedChange): boolean {
  if (row.centreSource !== null) return row.centreSource !== 'boat';
  if (row.kind === 'centreReset') return false;
  if (row.kind === 'changeUndone') return beforePrevious.isCentreAnchor;
  return previous.isCentreAnchor || computeDistanceM(previous.circle.centre, row) >= MIN_CENTRE_MOVE_M;
}

/** Gives each change all values that were armed after it. If no row could be saved, `entry` supplies the start. */
export async function readChanges(
  sql: SqlExecutor,
  entry: EntrySummary,
  setup: EntrySetup,
): Promise<EntryRecord['changes']> {
  const rows = await sql.query<ChangeRow>(
    `SELECT kind, t AS timeMs, centreLat AS lat, centreLon AS lon, radiusM, centreSource, chainM, boatLengthM, zonesJson
     FROM WatchChange WHERE watchId = ? ORDER BY t, id`,
    [entry.watchId],
  );
  const initial: LoggedChange = {
    kind: 'started',
    timeMs: entry.startedAtMs,
    circle: { ...entry.circle, centre: entry.startPosition },
    isCentreAnchor: setup.mode === 'classic',
    chainM: setup.chainM,
    boatLengthM: setup.boatLengthM,
    zones: [],
  };
  const changes: LoggedChange[] = [];
  for (const row of rows) {
    const previous = changes.at(-1) ?? initial;
    const zones = row.zonesJson === null ? null : parseStoredJson('WatchChange.zonesJson', zonesSchema, row.zonesJson);
    changes.push({
      kind: row.kind,
      timeMs: row.timeMs,
      circle: { centre: { lat: row.lat, lon: row.lon }, radiusM: row.radiusM },
      isCentreAnchor: isCentreAnchor(row, previous, changes.at(-2) ?? initial),
      chainM: row.centreSource === null ? previous.chainM : row.chainM,
      boatLengthM: row.boatLengthM ?? previous.boatLengthM,
      zones: zones ?? previous.zones,
    });
  }
  const [firstChange = { ...initial, circle: entry.circle }, ...laterChanges] = changes;
  return [firstChange, ...laterChanges];
}
