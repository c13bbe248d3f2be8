import { formatPosition } from '../geo/formatPosition';
import { getWatchStatus } from '../watch/selectors';
import type { WatchRecord, WatchState } from '../watch/types';
import type { SqlExecutor } from './connection';
import { insertRow } from './insertRow';

/** Inserts the log entry and the watch. Call it in a transaction. */
export async function insertWatch(sql: SqlExecutor, state: WatchState, records: readonly WatchRecord[]): Promise<void> {
  const { setup, startPosition } = state;
  await insertRow(sql, 'LogEntry', {
    id: state.logEntryId,
    title: formatPosition(startPosition),
    startLat: startPosition.lat,
    startLon: startPosition.lon,
    createdAt: state.startedAtMs,
  });
  await insertRow(sql, 'Watch', {
    id: state.id,
    logEntryId: state.logEntryId,
    mode: setup.mode,
    centreLat: setup.circle.centre.lat,
    centreLon: setup.circle.centre.lon,
    radiusM: setup.circle.radiusM,
    boatLengthM: state.settings.boatLengthM,
    bearingDeg: setup.bearingDeg,
    chainM: setup.chainM,
    depthM: setup.depthM,
    state: 'active',
    startedAt: state.startedAtMs,
  });
  await updateWatch(sql, null, state, records);
}

/** Writes `records` and what differs between `savedState` and `state`. Call it in a transaction. */
export async function updateWatch(
  sql: SqlExecutor,
  savedState: WatchState | null,
  state: WatchState,
  records: readonly WatchRecord[],
): Promise<void> {
  for (const record of records) await writeRecord(sql, state.id, record);

  const { circle, settings } = state;
  const status = getWatchStatus(state);
  if (savedState?.circle !== circle || savedState.settings !== settings || getWatchStatus(savedState) !== status) {
    await sql.run(
      'UPDATE Watch SET centreLat = ?, centreLon = ?, radiusM = ?, boatLengthM = ?, state = ?, endedAt = ? WHERE id = ?',
      [circle.centre.lat, circle.centre.lon, circle.radiusM, settings.boatLengthM, status, state.endedAtMs, state.id],
    );
  }

  if (status === 'ended') return sql.run('DELETE FROM EngineState WHERE watchId = ?', [state.id]);
  const { swingHistory, ...engineState } = state;
  await writeJson(sql, 'EngineState', state.id, engineState);
  if (savedState?.swingHistory !== swingHistory) await writeJson(sql, 'SwingHistory', state.id, swingHistory);
}

/** Reads one row, however long the watch has run. */
export async function readRunningWatch(sql: SqlExecutor): Promise<WatchState | null> {
  const [row] = await sql.query<{ engineJson: string; swingJson: string }>(
    'SELECT EngineState.json AS engineJson, SwingHistory.json AS swingJson FROM EngineState JOIN SwingHistory USING (watchId)',
  );
  if (!row) return null;
  return { ...JSON.parse(row.engineJson), swingHistory: JSON.parse(row.swingJson) } as WatchState;
}

function writeJson(sql: SqlExecutor, table: string, watchId: string, value: unknown): Promise<void> {
  // REPLACE would delete the row first, and the delete would cascade.
  return sql.run(
    `INSERT INTO ${table} (watchId, json) VALUES (?, ?) ON CONFLICT (watchId) DO UPDATE SET json = excluded.json`,
    [watchId, JSON.stringify(value)],
  );
}

function writeRecord(sql: SqlExecutor, watchId: string, record: WatchRecord): Promise<void> {
  switch (record.type) {
    case 'trackPoint': {
      const { timeMs, lat, lon, accuracyM, speedMps } = record.fix;
      return insertRow(sql, 'TrackPoint', { watchId, t: timeMs, lat, lon, accuracyM, speedMs: speedMps });
    }
    case 'alarmRaised': {
      const { alarm, position, distanceM } = record;
      const { id, kind, raisedAtMs } = alarm;
      return insertRow(sql, 'AlarmEvent', { id, watchId, kind, t: raisedAtMs, ...position, distanceM });
    }
    case 'alarmAcknowledged':
      return sql.run('UPDATE AlarmEvent SET acknowledgedAt = ? WHERE id = ? AND acknowledgedAt IS NULL', [
        record.timeMs,
        record.alarmId,
      ]);
    case 'estimate': {
      const { timeMs, position, ...fields } = record.estimate;
      const offered = Number(record.isOffered);
      return insertRow(sql, 'AnchorEstimate', { ...fields, ...position, watchId, t: timeMs, offered });
    }
    case 'offerAnswered':
      return sql.run('UPDATE AnchorEstimate SET accepted = ? WHERE id = ?', [
        Number(record.isAccepted),
        record.estimateId,
      ]);
    case 'change': {
      const { kind, timeMs, circle } = record;
      const centre = { centreLat: circle.centre.lat, centreLon: circle.centre.lon };
      return insertRow(sql, 'WatchChange', { watchId, kind, t: timeMs, ...centre, radiusM: circle.radiusM });
    }
  }
}
