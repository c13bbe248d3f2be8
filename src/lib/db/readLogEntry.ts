import { computeMaxDistanceM } from '../log/replay';
import type { EntryRecord, LogEntry } from '../log/types';
import { HOUR_MS } from '../time';
import { createDisplayTrack } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';
import { readEntryRecord } from './logRepository';
import {
  readDropTrack,
  readFarthestPerMinute,
  readLastPointTimeMs,
  readMeanAccuracyM,
  readTrack,
} from './trackQueries';

/** A longer track is reduced in SQL: transferring its rows would take most of the time, and few of them are drawn. */
const MAX_UNREDUCED_DURATION_MS = 18 * HOUR_MS;

async function readWatchPoints(sql: SqlExecutor, record: EntryRecord): Promise<TimedPosition[]> {
  const { watchId, startedAtMs, circle } = record;
  const lastTimeMs = (await readLastPointTimeMs(sql, watchId)) ?? startedAtMs;
  return lastTimeMs - startedAtMs > MAX_UNREDUCED_DURATION_MS
    ? readFarthestPerMinute(sql, watchId, circle.centre, { min: startedAtMs, max: lastTimeMs })
    : readTrack(sql, watchId, startedAtMs);
}

/** Resolves to null if the entry does not exist or is being deleted. */
export async function readLogEntry(sql: SqlExecutor, logEntryId: string): Promise<LogEntry | null> {
  const record = await readEntryRecord(sql, logEntryId);
  if (!record) return null;
  const points = await readWatchPoints(sql, record);
  return {
    ...record,
    track: createDisplayTrack(points),
    maxDistanceM: computeMaxDistanceM(record, points),
    dropTrack: await readDropTrack(sql, record.watchId, record.startedAtMs),
    meanAccuracyM: await readMeanAccuracyM(sql, record.watchId),
  };
}
