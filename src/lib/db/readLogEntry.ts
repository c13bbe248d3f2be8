import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { listMarkedAlarms } from '../log/alarmLogPolicy';
import { isInRange } from '../log/timeRange';
import { splitPeriods } from '../log/trackWindows';
import type { LogEntry } from '../log/types';
import type { SqlExecutor } from './connection';
import { readEntryRecord } from './logRepository';
import { readTrackOverview } from './trackOverview';
import { readAnchoredPeriods, readFirstPoints, readMeanAccuracyM, readTrack } from './trackQueries';

const THUMBNAIL_POINT_COUNT = 180;

/** Resolves to null if the entry does not exist or is being deleted. */
export async function readLogEntry(sql: SqlExecutor, logEntryId: string): Promise<LogEntry | null> {
  const record = await readEntryRecord(sql, logEntryId);
  if (!record) return null;
  const { watchId, startedAtMs, alarms } = record;
  const alarmTimesMs = listMarkedAlarms(alarms).map(({ timeMs }) => timeMs);
  const { track, maxDistanceM } = await readTrackOverview(
    sql,
    watchId,
    await readAnchoredPeriods(sql, record),
    alarmTimesMs,
  );
  return {
    ...record,
    track,
    maxDistanceM: Math.max(maxDistanceM, computeDistanceM(record.changes[0].circle.centre, record.startPosition)),
    dropTrack: await readTrack(sql, watchId, 0, startedAtMs),
    meanAccuracyM: await readMeanAccuracyM(sql, watchId),
  };
}

/** Reads the boat at anchor at even times and at each marked alarm. The cost is the same for any duration. */
export async function readThumbnailTrack(sql: SqlExecutor, logEntryId: string): Promise<LatLon[]> {
  const record = await readEntryRecord(sql, logEntryId);
  if (!record) return [];
  const periods = await readAnchoredPeriods(sql, record);
  const alarmRanges = listMarkedAlarms(record.alarms).flatMap(({ timeMs }) =>
    periods.filter((period) => isInRange(period, timeMs)).map(({ endMs }) => ({ startMs: timeMs, endMs })),
  );
  return readFirstPoints(sql, record.watchId, [...splitPeriods(periods, THUMBNAIL_POINT_COUNT), ...alarmRanges], 1);
}
