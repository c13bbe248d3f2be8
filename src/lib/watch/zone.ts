import { z } from 'zod/v3';

import { latLonSchema } from '../geo/geodesy';

export const MAX_ZONE_COUNT = 10;
export const MIN_CORNER_COUNT = 3;
export const MAX_CORNER_COUNT = 50;

/** A keep-out area: a polygon that the boat must not touch. A sector is one too. */
export const zoneSchema = z.object({
  id: z.string(),
  /** Empty if the user gave none. */
  name: z.string(),
  /** The ring is open: the first corner is not repeated. */
  corners: z.array(latLonSchema).min(MIN_CORNER_COUNT).readonly(),
  /** Present if the corners outline a sector of a ring, so that the editor can reshape it. The rules read only `corners`. */
  sector: z
    .object({
      centre: latLonSchema,
      innerRadiusM: z.number(),
      outerRadiusM: z.number(),
      startDeg: z.number(),
      sweepDeg: z.number(),
    })
    .optional(),
});

export const zonesSchema = z.array(zoneSchema).readonly();

export type Zone = Readonly<z.infer<typeof zoneSchema>>;
