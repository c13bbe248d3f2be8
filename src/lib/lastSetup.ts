import { z } from 'zod';

import type { WatchMode, WatchSetup } from './watch/types';

/** The values that Set Watch opens with. Each mode keeps its own. */
export interface LastSetup {
  readonly mode: WatchMode;
  readonly radiusM: number;
  readonly bearingDeg: number | null;
  readonly chainM: number | null;
  readonly depthM: number | null;
}

export const lastSetupSchema = z.object({
  mode: z.enum(['simple', 'classic']),
  radiusM: z.number(),
  bearingDeg: z.number().nullable(),
  chainM: z.number().nullable(),
  depthM: z.number().nullable(),
});

export const DEFAULT_SETUP: LastSetup = { mode: 'simple', radiusM: 50, bearingDeg: null, chainM: null, depthM: null };

export function updateLastSetup(
  lastSetup: LastSetup,
  { mode, circle, bearingDeg, chainM, depthM }: WatchSetup,
): LastSetup {
  return mode === 'simple'
    ? { ...lastSetup, mode, radiusM: circle.radiusM }
    : { ...lastSetup, mode, bearingDeg, chainM, depthM };
}
