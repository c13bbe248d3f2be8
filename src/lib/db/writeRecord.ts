import { formatPosition } from '../geo/formatPosition';
import type { ClockCorrection, WatchRecord } from '../watch/types';
import type { SqlExecutor } from './connection';
import { insertRow } from './insertRow';
import { inheritPlaceName } from './placeRepository';
import { endStoredWatch } from './watchRepository';

type RecordOfType<Type> = Extract<WatchRecord, { type: Type }>;

const TIME_COLUMNS = [
  ['TrackPoint', 't'],
  ['AlarmEvent', 't'],
  ['AlarmEvent', 'acknowledgedAt'],
  ['AnchorEstimate', 't'],
  ['AnchorDrop', 't'],
  ['WatchChange', 't'],
] as const;

/** Call it in a transaction. */
export function writeRecord(sql: SqlExecutor, watchId: string, record: WatchRecord): Promise<void> {
  switch (record.type) {
    case 'watchCreated':
      return insertWatch(sql, watchId, record);
    case 'anchorDrop':
      return insertRow(sql, 'AnchorDrop', { watchId, t: record.timeMs, ...record.position });
    case 'trackPoint': {
      const { timeMs, lat, lon, accuracyM, speedMps } = record.fix;
      return insertRow(sql, 'TrackPoint', { watchId, t: timeMs, lat, lon, accuracyM, speedMs: speedMps });
    }
    case 'alarmRaised': {
      const { id, kind, raisedAtMs, sound, cause = null, zone } = record.alarm;
      const details = { sound, cause, zoneName: zone?.name ?? null, distanceM: record.distanceM };
      return insertRow(sql, 'AlarmEvent', { id, watchId, kind, t: raisedAtMs, ...record.position, ...details });
    }
    case 'alarmEscalated':
      return sql.run('UPDATE AlarmEvent SET sound = ?, acknowledgedAt = NULL WHERE id = ?', [
        record.alarm.sound,
        record.alarm.id,
      ]);
    case 'alarmAcknowledged':
      return sql.run('UPDATE AlarmEvent SET acknowledgedAt = ? WHERE id = ? AND acknowledgedAt IS NULL', [
        record.timeMs,
        record.alarmId,
      ]);
    case 'estimate': {
      const { id, timeMs, position, fitRadiusM, sweepDeg, residualM } = record.estimate;
      const fit = { fitRadiusM, sweepDeg, residualM, offered: Number(record.isOffered) };
      return insertRow(sql, 'AnchorEstimate', { id, watchId, t: timeMs, ...position, ...fit });
    }
    case 'offerAnswered':
      return sql.run('UPDATE AnchorEstimate SET offered = 1, accepted = ? WHERE id = ?', [
        Number(record.isAccepted),
        record.estimateId,
      ]);
    case 'change':
      return insertChange(sql, watchId, record);
    case 'clockCorrection':
      return correctTimes(sql, watchId, record.correction);
  }
}

async function insertWatch(sql: SqlExecutor, id: string, record: RecordOfType<'watchCreated'>): Promise<void> {
  const { logEntryId, setup, boatLengthM, fix } = record;
  // An earlier watch whose end could not be saved would violate `OneRunningWatch`.
  await endStoredWatch(sql);
  await insertRow(sql, 'LogEntry', {
    id: logEntryId,
    title: formatPosition(fix),
    startLat: fix.lat,
    startLon: fix.lon,
    createdAt: fix.timeMs,
  });
  await insertRow(sql, 'Watch', {
    id,
    logEntryId,
    mode: setup.mode,
    centreLat: setup.circle.centre.lat,
    centreLon: setup.circle.centre.lon,
    radiusM: setup.circle.radiusM,
    boatLengthM,
    bearingDeg: setup.bearingDeg,
    chainM: setup.chainM,
    depthM: setup.depthM,
    state: 'active',
    startedAt: fix.timeMs,
  });
  await inheritPlaceName(sql, logEntryId, setup.circle.centre);
}

function insertChange(sql: SqlExecutor, watchId: string, change: RecordOfType<'change'>): Promise<void> {
  const { kind, timeMs, circle, centreSource, chainM, boatLengthM, zones } = change;
  return insertRow(sql, 'WatchChange', {
    watchId,
    kind,
    t: timeMs,
    centreLat: circle.centre.lat,
    centreLon: circle.centre.lon,
    radiusM: circle.radiusM,
    centreSource,
    chainM,
    boatLengthM,
    zonesJson: zones && JSON.stringify(zones),
  });
}

async function correctTimes(sql: SqlExecutor, watchId: string, { afterMs, shiftMs }: ClockCorrection): Promise<void> {
  for (const [table, column] of TIME_COLUMNS) {
    await sql.run(`UPDATE ${table} SET ${column} = max(?2, ${column} - ?3) WHERE watchId = ?1 AND ${column} > ?2`, [
      watchId,
      afterMs,
      shiftMs,
    ]);
  }
}
