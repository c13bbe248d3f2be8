import { convertFromMetres, type Units } from '../../lib/units';

const MAX_WIDTH_PX = 110;

/** Returns the longest bar that fits and whose length in `units` is 1, 2 or 5 times a power of ten. */
export function computeScaleBar(metresPerPixel: number, units: Units): { value: number; widthPx: number } {
  const unitsPerPixel = convertFromMetres(metresPerPixel, units);
  const maxValue = MAX_WIDTH_PX * unitsPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, widthPx: value / unitsPerPixel };
}
