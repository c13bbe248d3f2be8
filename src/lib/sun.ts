import { getTimes } from 'suncalc';

import type { LatLon } from './geo/geodesy';

/** True from sunset to sunrise at `position`, and throughout a polar night. */
export function isSunDown(timeMs: number, { lat, lon }: LatLon): boolean {
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(timeMs), lat, lon);
  if (!sunrise || !sunset) return alwaysDown === true;
  return timeMs < sunrise.getTime() || timeMs >= sunset.getTime();
}
