// Reads a track of any duration in bounded memory.
import { group, max } from 'd3-array';

import { findFarthestPair } from '../log/farthestPair';
import { removeSpikes, SPIKE_MARGIN_MS } from '../log/removeSpikes';
import { isInRange } from '../log/timeRange';
import { computeMedianPoint, splitPeriods } from '../log/trackWindows';
import type { TrackPeriod } from '../log/types';
import { MAX_JOINED_INTERVAL_MS, sliceDisplayTrack, type DisplayTrack, type TrackVertex } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { WatchState } from '../watch/types';
import type { SqlExecutor } from './connection';
import { readFarthestPair } from './readFarthestPair';
import { clipPeriods, readFirstPoints, readTrack } from './trackQueries';

/** A track of up to this many points is read whole. Of a longer one, up to about this many are read beside the samples. */
const MAX_READ_POINT_COUNT = 20_000;
const WINDOW_COUNT = 1_000;
/** Limits the duration of one query, which delays the write of a fix. */
const WINDOWS_PER_QUERY = 25;
/** More than twice the length of the longest spike. */
const SAMPLE_POINT_COUNT = 9;

export interface TrackOverview {
  readonly track: DisplayTrack;
  /** The greatest distance from the centre of the period. */
  readonly maxDistanceM: number;
}

interface TrackPart {
  readonly period: TrackPeriod;
  /** Without spikes. */
  readonly points: readonly TimedPosition[];
  /** Time of the last recorded point, which `points` lacks if it is a sample. */
  readonly lastTimeMs: number;
}

async function isTrackLong(sql: SqlExecutor, watchId: string): Promise<boolean> {
  const query = 'SELECT 1 FROM TrackPoint WHERE watchId = ? ORDER BY t LIMIT 1 OFFSET ?';
  return (await sql.query(query, [watchId, MAX_READ_POINT_COUNT])).length > 0;
}

async function readWholePart(sql: SqlExecutor, watchId: string, period: TrackPeriod): Promise<TrackPart> {
  const recordedPoints = await readTrack(
    sql,
    watchId,
    period.startMs - SPIKE_MARGIN_MS,
    period.endMs + SPIKE_MARGIN_MS,
  );
  const points = removeSpikes(recordedPoints).filter(({ timeMs }) => isInRange(period, timeMs));
  return { period, points, lastTimeMs: points.at(-1)?.timeMs ?? -Infinity };
}

/** Leaves out the windows that have no point. */
async function readSampledParts(sql: SqlExecutor, watchId: string, windows: TrackPeriod[]): Promise<TrackPart[]> {
  const firstPoints = await readFirstPoints(sql, watchId, windows, SAMPLE_POINT_COUNT);
  const pointsByIndex = group(firstPoints, ({ rangeIndex }) => rangeIndex);
  const rows = await sql.query<{ lastTimeMs: number }>(
    'SELECT (SELECT max(t) FROM TrackPoint WHERE watchId = ?1 AND t < value) AS lastTimeMs FROM json_each(?2) ORDER BY key',
    [watchId, JSON.stringify(windows.map(({ endMs }) => endMs))],
  );
  return rows.flatMap(({ lastTimeMs }, index) => {
    const period = windows[index];
    const [firstPoint, ...laterPoints] = pointsByIndex.get(index) ?? [];
    if (!period || !firstPoint) return [];
    return { period, points: [computeMedianPoint([firstPoint, ...laterPoints])], lastTimeMs };
  });
}

/** Reads whole the last window, that of the farthest position, and those of `keyTimesMs`, latest first. */
async function readLongTrack(
  sql: SqlExecutor,
  watchId: string,
  periods: readonly TrackPeriod[],
  keyTimesMs: readonly number[],
): Promise<TrackOverview> {
  const windows = splitPeriods(periods, WINDOW_COUNT);
  const parts: TrackPart[] = [];
  for (let index = 0; index < windows.length; index += WINDOWS_PER_QUERY) {
    parts.push(...(await readSampledParts(sql, watchId, windows.slice(index, index + WINDOWS_PER_QUERY))));
  }

  const farthestPair = await readFarthestPair(sql, watchId, periods);
  const detailTimesMs = [...(farthestPair?.points.map(({ timeMs }) => timeMs) ?? []), ...[...keyTimesMs].reverse()];
  const detailIndices = detailTimesMs.map((timeMs) => parts.findIndex(({ period }) => isInRange(period, timeMs)));
  let readPointCount = 0;
  for (const index of new Set([parts.length - 1, ...detailIndices])) {
    const period = parts[index]?.period;
    if (!period || readPointCount >= MAX_READ_POINT_COUNT) continue;
    const wholePart = await readWholePart(sql, watchId, period);
    parts[index] = wholePart;
    readPointCount += wholePart.points.length;
  }
  return { track: joinParts(parts), maxDistanceM: farthestPair?.distanceM ?? 0 };
}

/** The line is broken at a gap in the recorded points, and wherever `periods` leave time out. */
function joinParts(parts: readonly TrackPart[]): DisplayTrack {
  const vertices: TrackVertex[] = [];
  let segmentIndex = 0;
  for (const [index, part] of parts.entries()) {
    const previousPart = parts[index - 1];
    let previousTimeMs = previousPart?.period.endMs === part.period.startMs ? previousPart.lastTimeMs : -Infinity;
    for (const { timeMs, lat, lon } of part.points) {
      if (vertices.length > 0 && timeMs - previousTimeMs > MAX_JOINED_INTERVAL_MS) segmentIndex += 1;
      vertices.push({ timeMs, lat, lon, segmentIndex });
      previousTimeMs = timeMs;
    }
  }
  return sliceDisplayTrack({ older: vertices, recent: [] }, Infinity);
}

/** `periods` must end by the last recorded point. The track has full detail around `keyTimesMs`. */
export async function readTrackOverview(
  sql: SqlExecutor,
  watchId: string,
  periods: readonly TrackPeriod[],
  keyTimesMs: readonly number[] = [],
): Promise<TrackOverview> {
  if (await isTrackLong(sql, watchId)) return readLongTrack(sql, watchId, periods, keyTimesMs);
  const parts: TrackPart[] = [];
  for (const period of periods) parts.push(await readWholePart(sql, watchId, period));
  const maxDistanceM = max(parts, ({ period, points }) => findFarthestPair(period.centre, points)?.distanceM) ?? 0;
  return { track: joinParts(parts), maxDistanceM };
}

/** Every recorded position of the running watch, including those of its pauses. */
export async function readRunningTrack(
  sql: SqlExecutor,
  { id, startedAtMs, circle }: Pick<WatchState, 'id' | 'startedAtMs' | 'circle'>,
): Promise<DisplayTrack> {
  const periods = await clipPeriods(sql, id, [{ startMs: startedAtMs, endMs: Infinity, centre: circle.centre }]);
  return (await readTrackOverview(sql, id, periods)).track;
}
