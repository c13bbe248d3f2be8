import { z } from 'zod/v3';

import { isAnchorSource } from './watch/circle';
import { LIMITS, type Range } from './limits';
import type { WatchSetup } from './watch/types';

function createLengthSchema({ min, max }: Range): z.ZodType<number | null, z.ZodTypeDef, unknown> {
  return z.number().min(min).max(max).nullable().catch(null);
}

const fieldsSchema = z.object({
  mode: z.enum(['simple', 'classic']).catch('simple'),
  /** The radius that the user last set for a circle centred on the boat. Null until then. */
  boatRadiusM: createLengthSchema(LIMITS.radiusM),
  /** The same for a circle centred on the anchor. */
  anchorRadiusM: createLengthSchema(LIMITS.radiusM),
  chainM: createLengthSchema(LIMITS.chainM),
  depthM: createLengthSchema(LIMITS.depthM),
  bearingReference: z.enum(['true', 'magnetic']).catch('true'),
});

/** The values that Set Watch opens with. A bearing is valid for one anchoring only, so it is not among them. */
export type LastSetup = Readonly<z.infer<typeof fieldsSchema>>;
export type BearingReference = LastSetup['bearingReference'];

export const DEFAULT_SETUP: LastSetup = fieldsSchema.parse({});

/** An invalid field is replaced by its default, and the other fields are kept. */
export const lastSetupSchema = fieldsSchema.catch(DEFAULT_SETUP);

interface FormChoices {
  /** Null if the user kept the suggested radius, which is computed again for the next watch. */
  readonly chosenRadiusM: number | null;
  readonly bearingReference: BearingReference;
}

export function updateLastSetup(lastSetup: LastSetup, setup: WatchSetup, choices: FormChoices): LastSetup {
  const { mode, centreSource, chainM, depthM } = setup;
  const radiusKey = isAnchorSource(centreSource) ? 'anchorRadiusM' : 'boatRadiusM';
  return {
    ...lastSetup,
    mode,
    [radiusKey]: (mode === 'simple' ? choices.chosenRadiusM : null) ?? lastSetup[radiusKey],
    chainM: chainM ?? lastSetup.chainM,
    depthM: depthM ?? lastSetup.depthM,
    bearingReference: choices.bearingReference,
  };
}
