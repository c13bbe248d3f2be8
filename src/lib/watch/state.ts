// The state of one watch. Each rule declares its own group of fields. Times are watch times (see `clock.ts`).
import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';
import { alarmsSchema, silencesSchema } from './alarms';
import { circleSchema } from './circle';
import { clockSchema } from './clock';
import { fixSchema } from './fix';
import { intakeSchema } from './intake';
import { anchoringSchema } from './rules/anchoring';
import { approachSchema } from './rules/approach';
import { awaySchema } from './rules/away';
import { batterySchema } from './rules/battery';
import { blindSchema } from './rules/blind';
import { breachesSchema } from './rules/breach';
import { pauseSchema } from './rules/pause';
import { carryingSchema, suspensionSchema } from './rules/suspension';
import { swingSchema } from './rules/swingState';

/** The settings that the alarm rules read. */
const watchSettingsSchema = z.object({
  boatLengthM: z.number().positive(),
  approachPct: z.number().positive(),
  consecutiveFixes: z.number().int().positive(),
  isApproachRepeated: z.boolean(),
});

/** What is stored on every fix. The areas and the swing history are large and change rarely, so they are stored apart. */
export const engineStateSchema = z.object({
  id: z.string(),
  logEntryId: z.string(),
  startPosition: latLonSchema,
  startedAtMs: z.number(),
  endedAtMs: z.number().nullable(),
  settings: watchSettingsSchema,
  circle: circleSchema,
  /** Source of the identifiers of alarms and estimates. */
  idCount: z.number().int(),
  nowMs: z.number(),
  /** The boat's latest usable fix. */
  fix: fixSchema,

  alarms: alarmsSchema,
  silencedUntilMs: silencesSchema,
  pause: pauseSchema.nullable(),
  suspension: suspensionSchema.nullable(),
  away: awaySchema.nullable(),

  anchoring: anchoringSchema,
  approach: approachSchema,
  battery: batterySchema,
  blind: blindSchema,
  breaches: breachesSchema,
  carrying: carryingSchema,
  clock: clockSchema,
  intake: intakeSchema,
  swing: swingSchema,
});
