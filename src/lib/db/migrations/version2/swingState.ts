import { z } from 'zod';

/** The fields of the version 1 engine state that belong to the swing analysis and the approach warning. */
export const swingFieldsSchema = z.object({
  isApproachArmed: z.boolean(),
  approachCount: z.number(),
  lastChimeDistanceM: z.number().nullable(),
  nextAnalysisTimeMs: z.number(),
  swingSamples: z.unknown(),
  estimate: z.unknown(),
  offer: z.unknown(),
  lastOfferPosition: z.unknown(),
  creep: z.unknown(),
});

export function upgradeSwingFields(state: z.infer<typeof swingFieldsSchema>): { approach: object; swing: object } {
  const { isApproachArmed, approachCount, lastChimeDistanceM } = state;
  const { nextAnalysisTimeMs, swingSamples, estimate, offer, lastOfferPosition, creep } = state;
  return {
    approach: { isArmed: isApproachArmed, fixCount: approachCount, lastChimeDistanceM },
    swing: { nextAnalysisTimeMs, samples: swingSamples, estimate, offer, lastOfferPosition, creep },
  };
}
