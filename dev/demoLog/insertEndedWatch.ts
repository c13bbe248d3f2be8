import type { Database } from '../../src/lib/db/database';
import { insertRow } from '../../src/lib/db/insertRow';
import { writeWatchState } from '../../src/lib/db/watchRepository';
import { writeRecord } from '../../src/lib/db/writeRecord';
import { formatPosition } from '../../src/lib/geo/formatPosition';
import { DEFAULT_SETTINGS, selectWatchSettings } from '../../src/lib/settings';
import type { Fix } from '../../src/lib/watch/fix';
import { createWatch } from '../../src/lib/watch/createWatch';
import type { Circle, WatchRecord, WatchSetup } from '../../src/lib/watch/types';

export interface EndedWatch {
  /** Of both the watch and its log entry. */
  readonly id: string;
  readonly setup: WatchSetup;
  readonly finalCircle: Circle;
  /** From the start of the watch to its end. */
  readonly fixes: readonly [Fix, ...Fix[]];
  readonly dropTrack: readonly Fix[];
  /** Alarms and changes. */
  readonly records: readonly WatchRecord[];
}

/** Stores a past watch. Unlike `insertWatch`, it works while another watch runs, and inserts the track in one statement. */
export function insertEndedWatch(database: Database, watch: EndedWatch): Promise<void> {
  const { id, setup, finalCircle, fixes, dropTrack, records } = watch;
  const [fix] = fixes;
  const endedAtMs = (fixes.at(-1) ?? fix).timeMs;
  const finalZones =
    records.flatMap((record) => (record.type === 'change' && record.zones ? [record.zones] : [])).at(-1) ?? [];
  const settings = selectWatchSettings(DEFAULT_SETTINGS);
  const { state } = createWatch({ id, logEntryId: id, setup, settings, fix, nowMs: fix.timeMs });
  const { circle, zones: _zones, centreSource: _centreSource, ...setupColumns } = setup;

  return database.runTransaction(async (sql) => {
    await insertRow(sql, 'LogEntry', {
      id,
      title: formatPosition(fix),
      startLat: fix.lat,
      startLon: fix.lon,
      createdAt: fix.timeMs,
    });
    await insertRow(sql, 'Watch', {
      ...setupColumns,
      id,
      logEntryId: id,
      centreLat: circle.centre.lat,
      centreLon: circle.centre.lon,
      radiusM: circle.radiusM,
      boatLengthM: settings.boatLengthM,
      state: 'ended',
      startedAt: fix.timeMs,
      endedAt: endedAtMs,
    });
    for (const record of records) await writeRecord(sql, id, record);
    await writeWatchState(sql, null, { ...state, circle: finalCircle, zones: finalZones, endedAtMs });
    await sql.run(
      `INSERT INTO TrackPoint (watchId, t, lat, lon, accuracyM, speedMs)
       SELECT ?, value ->> 'timeMs', value ->> 'lat', value ->> 'lon', value ->> 'accuracyM', value ->> 'speedMps'
       FROM json_each(?)`,
      [id, JSON.stringify([...dropTrack, ...fixes])],
    );
  });
}
