// The state that the swing, offer, outward-run and approach rules share. Points on the plane are metres from
// `startPosition`.
import { z } from 'zod/v3';

import { latLonSchema, projectToPlane, type PlanePoint } from '../../geo/geodesy';
import { outwardLimitSchema } from '../../swing/outwardRun';
import { RECENT_TRACK_DURATION_MS } from '../../swing/recentTrack';
import { selectAfter } from '../../swing/track';
import {
  planePointSchema,
  swingSampleSchema,
  type KnownAnchor,
  type SwingContext,
  type SwingSample,
} from '../../swing/types';
import { computeScopeM } from '../circle';
import { updateGroup } from '../draft';
import type { WatchDraft, WatchState } from '../types';

const estimateSchema = z.object({
  id: z.string(),
  timeMs: z.number(),
  position: latLonSchema,
  fitRadiusM: z.number(),
  sweepDeg: z.number(),
  residualM: z.number(),
});

export const swingSchema = z.object({
  nextAnalysisTimeMs: z.number(),
  /** Those that the history does not hold yet, and at least the last two minutes. */
  samples: z.array(swingSampleSchema),
  /** Time of the newest sample that the history holds. */
  analysedUntilMs: z.number(),

  estimate: estimateSchema.nullable(),
  offer: estimateSchema.nullable(),
  lastOfferPosition: latLonSchema.nullable(),

  outwardLimit: outwardLimitSchema.nullable(),
  /** Time of the latest advance of an outward run; null unless one is under way. */
  runAdvancedAtMs: z.number().nullable(),
  /** The latest detection. */
  creep: z.object({ from: latLonSchema, to: latLonSchema, durationMs: z.number() }).nullable(),
  /** The sum of the anchor's detected movements, with the kind and the time of the latest. */
  movement: z.object({ kind: z.enum(['crept', 'dragged']), timeMs: z.number(), offset: planePointSchema }).nullable(),
  /** Null unless the latest analysis showed that the anchor holds. `sweepDeg` is null if its position is unknown. */
  holding: z.object({ sinceMs: z.number(), sweepDeg: z.number().nullable() }).nullable(),
});

type Movement = NonNullable<WatchState['swing']['movement']>;

export function listRecentSamples({ swing, fix }: WatchState): SwingSample[] {
  return selectAfter(swing.samples, fix.timeMs - RECENT_TRACK_DURATION_MS);
}

export function listUnanalysedSamples({ swing }: WatchState): SwingSample[] {
  return selectAfter(swing.samples, swing.analysedUntilMs);
}

function getScopeM({ anchoring: { chainM, depthM } }: WatchState): number | null {
  return chainM === null || depthM === null ? null : computeScopeM(chainM, depthM);
}

function getKnownAnchor(state: WatchState): KnownAnchor | null {
  const { swing, anchoring, circle, startPosition, settings } = state;
  if (swing.estimate) {
    const reachM = swing.estimate.fitRadiusM + settings.boatLengthM / 2;
    return { position: projectToPlane(startPosition, swing.estimate.position), reachM, isLocated: true };
  }
  if (anchoring.centreSource === 'boat' || swing.movement) return null;
  const scopeM = getScopeM(state);
  // A centre that was placed by eye is too inexact to measure a reach from.
  const reachM = scopeM === null || anchoring.centreSource === 'hand' ? null : scopeM + settings.boatLengthM;
  return { position: projectToPlane(startPosition, circle.centre), reachM, isLocated: false };
}

export function getSwingContext(state: WatchState): SwingContext {
  const { nowMs: timeMs, settings } = state;
  return { timeMs, boatLengthM: settings.boatLengthM, scopeM: getScopeM(state), anchor: getKnownAnchor(state) };
}

/** The estimate, the offer and the verdict describe the anchor before this movement, so they are discarded. */
export function addAnchorMovement(draft: WatchDraft, kind: Movement['kind'], timeMs: number, step: PlanePoint): void {
  const { x, y } = draft.swing.movement?.offset ?? { x: 0, y: 0 };
  const movement = { kind, timeMs, offset: { x: x + step.x, y: y + step.y } };
  updateGroup(draft, 'swing', { movement, estimate: null, offer: null, holding: null });
}
