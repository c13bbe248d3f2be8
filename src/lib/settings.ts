import { z } from 'zod/v3';

import { LIMITS, type Range } from './limits';
import { ALARM_SOUND_IDS, DEFAULT_ALARM_SOUND_ID } from './sounds';
import type { WatchSettings } from './watch/types';

const createIntegerSchema = ({ min, max }: Range): z.ZodNumber => z.number().int().min(min).max(max);
/** Null until the user gives it. */
const boatMeasureSchema = z.number().nonnegative().nullable().catch(null);

/** Each field falls back to its default. */
export const settingsSchema = z.object({
  boatLengthM: z.number().positive().catch(10),
  /** Height of the bow roller above the water. */
  bowHeightM: boatMeasureSchema,
  draughtM: boatMeasureSchema,
  chainOnBoardM: boatMeasureSchema,
  /** The phone's usual distance from the bow. */
  bowOffsetM: boatMeasureSchema,
  units: z.enum(['metres', 'feet']).catch('metres'),

  approachPct: createIntegerSchema(LIMITS.approachPct).catch(80),
  consecutiveFixes: createIntegerSchema(LIMITS.consecutiveFixes).catch(5),
  isApproachRepeated: z.boolean().catch(false),
  soundId: z.enum(ALARM_SOUND_IDS).catch(DEFAULT_ALARM_SOUND_ID),
  isVolumeOverridden: z.boolean().catch(true),

  theme: z.enum(['system', 'light', 'dark', 'contrast']).catch('system'),
  /** Shows the red night theme in place of `theme`. */
  isNightMode: z.boolean().catch(false),
  /** Shows the red night theme between sunset and sunrise. */
  isNightModeFromSunset: z.boolean().catch(false),
  chartLayer: z.enum(['chart', 'satellite']).catch('chart'),
  areSeamarksShown: z.boolean().catch(true),
  isOnboarded: z.boolean().catch(false),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type ThemePreference = Settings['theme'];
export type ChartLayer = Settings['chartLayer'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function selectWatchSettings(settings: Settings): WatchSettings {
  const { boatLengthM, approachPct, consecutiveFixes, isApproachRepeated } = settings;
  return { boatLengthM, approachPct, consecutiveFixes, isApproachRepeated };
}
