import { z } from 'zod/v3';

import { latLonSchema } from '../../src/lib/geo/geodesy';
import { computeDefaultRadiusM } from '../../src/lib/watch/circle';
import { MAX_CORNER_COUNT, MAX_ZONE_COUNT, MIN_CORNER_COUNT } from '../../src/lib/watch/zone';

export const MAX_REPLAY_DURATION_S = 60 * 86_400;

// The engine validates the values of a fix, as it does on the phone; the schema checks only their types.
const fixSchema = z.object({
  timeS: z.number(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullish(),
  speedMs: z.number().nullish(),
});

const replayInputSchema = z.object({
  setup: z
    .object({
      mode: z.enum(['simple', 'classic']),
      centre: latLonSchema,
      radiusM: z.number().positive().nullish(),
      boatLengthM: z.number().positive(),
      chainM: z.number().positive().nullish(),
      depthM: z.number().positive().nullish(),
      zones: z.array(z.array(latLonSchema).min(MIN_CORNER_COUNT).max(MAX_CORNER_COUNT)).max(MAX_ZONE_COUNT).nullish(),
    })
    .refine(({ mode, radiusM }) => mode === 'simple' || radiusM, {
      path: ['radiusM'],
      message: 'required in Classic mode',
    })
    .transform((setup) => ({ ...setup, radiusM: setup.radiusM ?? computeDefaultRadiusM(setup.boatLengthM) })),
  fixes: z.array(fixSchema),
  steps: z.array(z.object({ timeS: z.number(), count: z.number().nonnegative() })).nullish(),
  endTimeS: z.number().nonnegative().max(MAX_REPLAY_DURATION_S).nullish(),
});

export type ReplayInput = z.infer<typeof replayInputSchema>;

/** Throws an error that names the first invalid field. */
export function parseReplayInput(json: string): ReplayInput {
  const result = replayInputSchema.safeParse(JSON.parse(json));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');
  throw new Error(`${path?.slice(1) || 'root'}: ${issue?.message}`);
}
