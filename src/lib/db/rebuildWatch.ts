import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';
import { centreSourceSchema } from '../watch/circle';
import { createWatchDraft } from '../watch/createWatch';
import { recordChange } from '../watch/draft';
import { fixSchema } from '../watch/fix';
import type { WatchState, WatchTransition } from '../watch/types';
import type { SqlExecutor } from './connection';

const watchRowSchema = z.object({
  logEntryId: z.string(),
  mode: z.enum(['simple', 'classic']),
  centreLat: latLonSchema.shape.lat,
  centreLon: latLonSchema.shape.lon,
  radiusM: z.number().positive(),
  startedAt: z.number(),
  state: z.string(),
  startLat: latLonSchema.shape.lat,
  startLon: latLonSchema.shape.lon,
  centreSource: centreSourceSchema.catch('boat'),
});

/**
 * Builds an engine state from the log's rows, or resolves to null if they are invalid too. The watch is armed, whatever
 * pause or silence it had, and its chain and depth are unknown, because re-anchoring may have outdated the stored ones.
 */
export async function rebuildWatch(
  sql: SqlExecutor,
  id: string,
  { zones, settings, nowMs }: Pick<WatchState, 'zones' | 'settings' | 'nowMs'>,
): Promise<WatchTransition | null> {
  const [watchRow] = await sql.query(
    `SELECT logEntryId, mode, centreLat, centreLon, radiusM, startedAt, state, startLat, startLon,
       (SELECT centreSource FROM WatchChange WHERE watchId = Watch.id ORDER BY id DESC LIMIT 1) AS centreSource
     FROM Watch JOIN LogEntry ON LogEntry.id = logEntryId WHERE Watch.id = ?`,
    [id],
  );
  const [pointRow] = await sql.query(
    'SELECT t AS timeMs, lat, lon, accuracyM, speedMs AS speedMps FROM TrackPoint WHERE watchId = ? ORDER BY t DESC LIMIT 1',
    [id],
  );
  const watch = watchRowSchema.safeParse(watchRow).data;
  const fix = fixSchema.safeParse(pointRow).data;
  if (!watch || !fix) return null;

  const { logEntryId, mode, centreSource } = watch;
  const circle = { centre: { lat: watch.centreLat, lon: watch.centreLon }, radiusM: watch.radiusM };
  const setup = { mode, circle, centreSource, zones, bearingDeg: null, chainM: null, depthM: null };
  const draft = createWatchDraft({ id, logEntryId, setup, settings, fix, nowMs });
  draft.startedAtMs = watch.startedAt;
  draft.startPosition = { lat: watch.startLat, lon: watch.startLon };
  draft.intake = { ...draft.intake, receivedAtMs: Math.min(fix.timeMs, nowMs) };
  // The count of identifiers is lost, and the time exceeds any earlier count.
  draft.idCount = Math.round(nowMs);
  recordChange(draft, 'stateRebuilt', nowMs);
  if (watch.state === 'paused' || watch.state === 'suspended') recordChange(draft, 'resumed', nowMs);

  const { records, ...state } = draft;
  return { state, records };
}
