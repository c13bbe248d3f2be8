import { z } from 'zod/v3';

import type { LatLon } from '../geo/geodesy';
import { unwrapLongitude } from '../track/longitude';

export const MAX_CHART_NAME_LENGTH = 60;

/** In degrees. `west` is within ±180, and `east` is greater, so it exceeds 180 across the antimeridian. */
const geoBoundsSchema = z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() });
export type GeoBounds = Readonly<z.infer<typeof geoBoundsSchema>>;

export const savedChartSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: geoBoundsSchema,
  hasImagery: z.boolean(),
});

/** An area whose map tiles are kept on the phone. */
export type SavedChart = Readonly<z.infer<typeof savedChartSchema>>;
export type ChartArea = Pick<SavedChart, 'bounds' | 'hasImagery'>;

export function containsPosition({ west, south, east, north }: GeoBounds, { lat, lon }: LatLon): boolean {
  const unwrappedLon = unwrapLongitude(lon, (west + east) / 2);
  return lat >= south && lat <= north && unwrappedLon >= west && unwrappedLon <= east;
}
