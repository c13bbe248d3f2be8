// Finds the farthest position of a track of any length in bounded memory. SQL selects the candidates, which are the
// points beyond the farthest pair so far, and only the track around them is read.
import { group } from 'd3-array';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/geodesy';
import { listPointPairs, type PointPair } from '../log/farthestPair';
import { removeSpikes, SPIKE_MARGIN_MS } from '../log/removeSpikes';
import { isInRange } from '../log/timeRange';
import type { TimeRange, TrackPeriod } from '../log/types';
import { DAY_MS } from '../time';
import type { TimedPosition } from '../watch/fix';
import type { SqlExecutor } from './connection';
import { readFirstPoints } from './trackQueries';

/** These limit the duration of one query, which delays the write of a fix. */
const SCAN_DURATION_MS = DAY_MS;
const MAX_CANDIDATE_COUNT = 50;
/** Keeps repeats of the farthest position from being candidates. */
const RESOLUTION_M = 0.001;
const UNLIMITED_COUNT = -1;

/** The first times in `period` at which the track lies beyond `distanceM`, in an equirectangular projection. */
async function readCandidateTimesMs(
  sql: SqlExecutor,
  watchId: string,
  { startMs, endMs, centre }: TrackPeriod,
  distanceM: number,
): Promise<number[]> {
  const squaredLonScale = Math.cos(centre.lat * RADIANS_PER_DEGREE) ** 2;
  const squaredDistanceDeg = ((distanceM + RESOLUTION_M) / METRES_PER_DEGREE) ** 2;
  // The second comparison measures across the antimeridian.
  const rows = await sql.query<{ t: number }>(
    `SELECT t FROM TrackPoint WHERE watchId = ?1 AND t >= ?2 AND t < ?3
       AND (lat - ?4) * (lat - ?4) + (lon - ?5) * (lon - ?5) * ?6 > ?7
       AND (lat - ?4) * (lat - ?4) + (360 - abs(lon - ?5)) * (360 - abs(lon - ?5)) * ?6 > ?7
     ORDER BY t LIMIT ?8`,
    [watchId, startMs, endMs, centre.lat, centre.lon, squaredLonScale, squaredDistanceDeg, MAX_CANDIDATE_COUNT],
  );
  return rows.map(({ t }) => t);
}

/** Ranges that would overlap are merged. `timesMs` must be in ascending order. */
function listRangesAround(timesMs: readonly number[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const timeMs of timesMs) {
    const startMs = timeMs - SPIKE_MARGIN_MS;
    const overlappingRange = startMs <= (ranges.at(-1)?.endMs ?? -Infinity) ? ranges.pop() : undefined;
    ranges.push({ startMs: overlappingRange?.startMs ?? startMs, endMs: timeMs + SPIKE_MARGIN_MS });
  }
  return ranges;
}

/** The pairs in `period` that start at one of `timesMs`, without spikes. */
async function readPairsAt(
  sql: SqlExecutor,
  watchId: string,
  period: TrackPeriod,
  timesMs: readonly number[],
): Promise<PointPair<TimedPosition>[]> {
  if (timesMs.length === 0) return [];
  const points = await readFirstPoints(sql, watchId, listRangesAround(timesMs), UNLIMITED_COUNT);
  return [...group(points, ({ rangeIndex }) => rangeIndex).values()]
    .flatMap((rangePoints) => listPointPairs(period.centre, removeSpikes(rangePoints)))
    .filter(({ points: [first, second] }) => timesMs.includes(first.timeMs) && isInRange(period, second.timeMs));
}

/** `periods` must be finite. Resolves to undefined if no two consecutive points have left the centre. */
export async function readFarthestPair(
  sql: SqlExecutor,
  watchId: string,
  periods: readonly TrackPeriod[],
): Promise<PointPair<TimedPosition> | undefined> {
  let farthestPair: PointPair<TimedPosition> | undefined;
  for (const period of periods) {
    for (let startMs = period.startMs; startMs < period.endMs;) {
      const endMs = Math.min(startMs + SCAN_DURATION_MS, period.endMs);
      const scannedPeriod = { ...period, startMs, endMs };
      const timesMs = await readCandidateTimesMs(sql, watchId, scannedPeriod, farthestPair?.distanceM ?? 0);
      for (const pair of await readPairsAt(sql, watchId, period, timesMs)) {
        if (pair.distanceM > (farthestPair?.distanceM ?? 0)) farthestPair = pair;
      }
      const lastCandidateTimeMs = timesMs[MAX_CANDIDATE_COUNT - 1];
      startMs = lastCandidateTimeMs === undefined ? endMs : lastCandidateTimeMs + 1;
    }
  }
  return farthestPair;
}
