import { z } from 'zod';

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
  setup: z.object({
    mode: z.enum(['simple', 'classic']),
    centre: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
    radiusM: z.number().positive(),
    boatLengthM: z.number().positive(),
    chainM: z.number().positive().nullish(),
    depthM: z.number().positive().nullish(),
  }),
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
  throw new Error(`${z.core.toDotPath(issue?.path ?? []) || 'root'}: ${issue?.message}`);
}
