const MAX_WIDTH_PX = 110;
const METRES_PER_UNIT = { metres: 1, feet: 0.3048 } as const;

export type ChartUnits = keyof typeof METRES_PER_UNIT;

/** Returns the longest bar that fits and whose length in `units` is 1, 2 or 5 times a power of ten. */
export function computeScaleBar(metresPerPixel: number, units: ChartUnits): { value: number; widthPx: number } {
  const unitsPerPixel = metresPerPixel / METRES_PER_UNIT[units];
  const maxValue = MAX_WIDTH_PX * unitsPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, widthPx: value / unitsPerPixel };
}
