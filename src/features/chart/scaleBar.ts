import { convertFromMetres, type Units } from '../../lib/units';

const MAX_WIDTH_PX = 110;
const METRES_PER_NAUTICAL_MILE = 1852;

interface ScaleBar {
  readonly value: number;
  readonly widthPx: number;
  /** True if one nautical mile fits. `value` is then in nautical miles. */
  readonly isNautical: boolean;
}

/** Returns the longest bar that fits and whose length is 1, 2 or 5 times a power of ten. */
export function computeScaleBar(metresPerPixel: number, units: Units): ScaleBar {
  const isNautical = MAX_WIDTH_PX * metresPerPixel >= METRES_PER_NAUTICAL_MILE;
  const unitsPerPixel = isNautical
    ? metresPerPixel / METRES_PER_NAUTICAL_MILE
    : convertFromMetres(metresPerPixel, units);
  const maxValue = MAX_WIDTH_PX * unitsPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, widthPx: value / unitsPerPixel, isNautical };
}
