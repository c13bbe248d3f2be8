// The anchor's position from that of the phone, which lies aft of the bow from which the chain runs.
import { computeBearingDeg, computeDestination, computeDistanceM, type LatLon } from '../geo/geodesy';
import type { Settings } from '../settings';

/** Below this distance from the drop position, GPS noise dominates the bearing to it. */
const MIN_BEARING_BASELINE_M = 10;

export type BoatGeometry = Pick<Settings, 'boatLengthM' | 'bowOffsetM'>;

/** The stored offset can exceed a boat length that was reduced later. */
function getBowOffsetM({ boatLengthM, bowOffsetM }: BoatGeometry): number {
  return Math.min(bowOffsetM ?? 0, boatLengthM);
}

/** `spanM` is the chain's horizontal length. The boat heads along `bearingDeg`, towards its anchor. */
export function locateClassicAnchor(
  phonePosition: LatLon,
  spanM: number,
  bearingDeg: number,
  boat: BoatGeometry,
): LatLon {
  return computeDestination(phonePosition, spanM + getBowOffsetM(boat), bearingDeg);
}

/**
 * `dropPosition` is the phone's position at the drop. The boat has since moved astern to `phonePosition`, so the bow
 * was on the extension of the line from `phonePosition` through `dropPosition`.
 */
export function locateDropAnchor(dropPosition: LatLon, phonePosition: LatLon, boat: BoatGeometry): LatLon {
  const bowOffsetM = getBowOffsetM(boat);
  if (bowOffsetM === 0 || computeDistanceM(phonePosition, dropPosition) < MIN_BEARING_BASELINE_M)
    return { lat: dropPosition.lat, lon: dropPosition.lon };
  return computeDestination(dropPosition, bowOffsetM, computeBearingDeg(phonePosition, dropPosition));
}
