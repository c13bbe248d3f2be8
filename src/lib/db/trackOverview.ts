// Reads a track of any duration in bounded time and memory.
import { group, sort } from 'd3-array';

import { computeDistanceM } from '../geo/geodesy';
import { computeMaxDistanceM } from '../log/maxDistance';
import { removeSpikes } from '../log/removeSpikes';
import { computeDistanceLimitM, computeMedianPoint, splitPeriods, type BoundingBox } from '../log/trackWindows';
import type { TrackPeriod } from '../log/types';
import { MAX_JOINED_INTERVAL_MS, sliceDisplayTrack, type DisplayTrack, type TrackVertex } from '../track/displayTrack';
import type { TimedPosition } from '../watch/fix';
import type { WatchState } from '../watch/types';
import type { SqlExecutor } from './connection';
import { clipPeriods, readFirstPoints, readTrack } from './trackQueries';

/** A track of up to this many points is read whole. Of a longer one, about this many are read beside the samples. */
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
  readonly maxDistanceM: number;
}

interface SampledPart extends TrackPart {
  readonly distanceLimitM: number;
}

async function isTrackLong(sql: SqlExecutor, watchId: string): Promise<boolean> {
  const query = 'SELECT 1 FROM TrackPoint WHERE watchId = ? ORDER BY t LIMIT 1 OFFSET ?';
  return (await sql.query(query, [watchId, MAX_READ_POINT_COUNT])).length > 0;
}

async function readWholePart(sql: SqlExecutor, watchId: string, period: TrackPeriod): Promise<TrackPart> {
  const points = removeSpikes(await readTrack(sql, watchId, period.startMs, period.endMs));
  const lastTimeMs = points.at(-1)?.timeMs ?? -Infinity;
  return { period, points, lastTimeMs, maxDistanceM: computeMaxDistanceM(period.centre, points) };
}

/** Leaves out the windows that have no point. */
async function readSampledParts(sql: SqlExecutor, watchId: string, windows: TrackPeriod[]): Promise<SampledPart[]> {
  const firstPoints = await readFirstPoints(sql, watchId, windows, SAMPLE_POINT_COUNT);
  const pointsByIndex = group(firstPoints, ({ rangeIndex }) => rangeIndex);
  const rows = await sql.query<{ boxJson: string; lastTimeMs: number }>(
    `SELECT
       (SELECT json_object('minLat', min(lat), 'maxLat', max(lat), 'minLon', min(lon), 'maxLon', max(lon))
        FROM TrackPoint WHERE watchId = ?1 AND t >= value ->> 0 AND t < value ->> 1) AS boxJson,
       (SELECT max(t) FROM TrackPoint WHERE watchId = ?1 AND t < value ->> 1) AS lastTimeMs
     FROM json_each(?2) ORDER BY key`,
    [watchId, JSON.stringify(windows.map(({ startMs, endMs }) => [startMs, endMs]))],
  );
  return rows.flatMap(({ boxJson, lastTimeMs }, index) => {
    const period = windows[index];
    const [firstPoint, ...laterPoints] = pointsByIndex.get(index) ?? [];
    if (!period || !firstPoint) return [];
    const sample = computeMedianPoint([firstPoint, ...laterPoints]);
    const distanceLimitM = computeDistanceLimitM(period.centre, JSON.parse(boxJson) as BoundingBox);
    const maxDistanceM = laterPoints.length > 0 ? computeDistanceM(period.centre, sample) : 0;
    return { period, points: [sample], lastTimeMs, maxDistanceM, distanceLimitM };
  });
}

/** Reads whole the last window, those of `keyTimesMs`, and then those that can hold the farthest point. */
async function readLongTrack(
  sql: SqlExecutor,
  watchId: string,
  periods: readonly TrackPeriod[],
  keyTimesMs: readonly number[],
): Promise<TrackPart[]> {
  const windows = splitPeriods(periods, WINDOW_COUNT);
  const samples: SampledPart[] = [];
  for (let index = 0; index < windows.length; index += WINDOWS_PER_QUERY) {
    samples.push(...(await readSampledParts(sql, watchId, windows.slice(index, index + WINDOWS_PER_QUERY))));
  }

  const isKeyPart = (part: SampledPart): boolean =>
    part === samples.at(-1) || keyTimesMs.some((timeMs) => timeMs >= part.period.startMs && timeMs < part.period.endMs);
  const farthestFirst = sort(samples, ({ distanceLimitM }) => -distanceLimitM);
  const wholeParts = new Map<SampledPart, TrackPart>();
  let readPointCount = 0;
  let maxDistanceM = 0;
  async function readParts(parts: readonly SampledPart[], isNeeded: (part: SampledPart) => boolean): Promise<void> {
    for (const part of parts) {
      if (wholeParts.has(part) || !isNeeded(part)) continue;
      const wholePart = await readWholePart(sql, watchId, part.period);
      wholeParts.set(part, wholePart);
      readPointCount += wholePart.points.length;
      maxDistanceM = Math.max(maxDistanceM, wholePart.maxDistanceM);
    }
  }
  await readParts([...samples].reverse(), (part) => isKeyPart(part) && readPointCount < MAX_READ_POINT_COUNT / 2);
  await readParts(farthestFirst, (part) => part.distanceLimitM > maxDistanceM && readPointCount < MAX_READ_POINT_COUNT);
  return samples.map((part) => wholeParts.get(part) ?? part);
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
  const parts: TrackPart[] = [];
  if (await isTrackLong(sql, watchId)) parts.push(...(await readLongTrack(sql, watchId, periods, keyTimesMs)));
  else for (const period of periods) parts.push(await readWholePart(sql, watchId, period));
  return { track: joinParts(parts), maxDistanceM: Math.max(0, ...parts.map((part) => part.maxDistanceM)) };
}

/** Every recorded position of the running watch, including those of its pauses. */
export async function readRunningTrack(
  sql: SqlExecutor,
  { id, startedAtMs, circle }: Pick<WatchState, 'id' | 'startedAtMs' | 'circle'>,
): Promise<DisplayTrack> {
  const periods = await clipPeriods(sql, id, [{ startMs: startedAtMs, endMs: Infinity, centre: circle.centre }]);
  return (await readTrackOverview(sql, id, periods)).track;
}
