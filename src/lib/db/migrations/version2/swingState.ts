import { z } from 'zod/v3';

import { projectToPlane } from '../../../geo/geodesy';
import type { SqlConnection } from '../../connection';
import { parseStoredJson } from '../../parseStoredJson';

/** Version 1 stored no accuracy with a sample. This is that of a phone under an open sky. */
const ASSUMED_ACCURACY_M = 5;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const creepSchema = z.object({ from: positionSchema, to: positionSchema, durationMs: z.number() });

/** The fields of the version 1 engine state that the swing analysis and the approach warning need. */
export const swingFieldsSchema = z.object({
  startedAtMs: z.number(),
  nowMs: z.number(),
  isApproachArmed: z.boolean(),
  approachCount: z.number(),
  lastChimeDistanceM: z.number().nullable(),
  nextAnalysisTimeMs: z.number(),
  swingSamples: z.array(z.object({}).passthrough()),
  estimate: z.unknown(),
  offer: z.unknown(),
  lastOfferPosition: z.unknown(),
  creep: creepSchema.nullable(),
});

const historySchema = z
  .object({ blocks: z.array(z.object({ steps: z.object({}).passthrough() }).passthrough()) })
  .passthrough();

export function upgradeSwingFields(state: z.infer<typeof swingFieldsSchema>): { approach: object; swing: object } {
  const { isApproachArmed, approachCount, lastChimeDistanceM } = state;
  const { nextAnalysisTimeMs, swingSamples, estimate, offer, lastOfferPosition, creep } = state;
  return {
    approach: { isArmed: isApproachArmed, hasShownBanner: false, fixCount: approachCount, lastChimeDistanceM },
    swing: {
      nextAnalysisTimeMs,
      estimate,
      offer,
      lastOfferPosition,
      creep,
      samples: swingSamples.map((sample) => ({ ...sample, accuracyM: ASSUMED_ACCURACY_M })),
      analysedUntilMs: state.startedAtMs,
      outwardLimit: null,
      runAdvancedAtMs: null,
      movement: creep && { kind: 'crept', timeMs: state.nowMs, offset: projectToPlane(creep.from, creep.to) },
      holding: null,
    },
  };
}

/** Version 1 kept the time of a creep only in its alarm. */
async function restoreCreepTime(connection: SqlConnection): Promise<void> {
  await connection.run(
    `UPDATE EngineState SET json = json_replace(json, '$.swing.movement.timeMs', creep.t)
     FROM (SELECT watchId, max(t) AS t FROM AlarmEvent WHERE kind = 'creep' GROUP BY watchId) AS creep
     WHERE creep.watchId = EngineState.watchId AND json_valid(json)`,
  );
}

/** Call it after the engine state's upgrade. A version 1 block has no curvature terms, and zero gives them no weight. */
export async function upgradeSwingHistory(connection: SqlConnection): Promise<void> {
  await restoreCreepTime(connection);
  const [row] = await connection.query<{ json: string }>('SELECT json FROM SwingHistory');
  const history = row && parseStoredJson('SwingHistory', historySchema, row.json);
  if (!history) return;
  const blocks = history.blocks.map((block) => ({ ...block, steps: { ...block.steps, xw: 0, yw: 0, ww: 0 } }));
  await connection.run('UPDATE SwingHistory SET json = ?', [JSON.stringify({ ...history, blocks })]);
}
