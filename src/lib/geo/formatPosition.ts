import type { LatLon } from './geodesy';

/** Degrees and decimal minutes, as read out on the radio: `54° 28.205′ N 011° 59.107′ E`. The same in every language. */
export function formatPosition({ lat, lon }: LatLon, fractionDigits = 3): string {
  const latitude = `${formatAngle(lat, 2, fractionDigits)} ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatAngle(lon, 3, fractionDigits)} ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude} ${longitude}`;
}

/** For display: lets `positionText` wrap only between latitude and longitude. */
export function addNoBreakSpaces(positionText: string): string {
  return positionText.replace(/([°′]) /g, '$1\u00a0');
}

function formatAngle(angleDeg: number, degreeDigits: number, fractionDigits: number): string {
  // Rounding comes before the split into degrees and minutes, so that 59.9996′ carries into the next degree.
  const totalMinutes = Number((Math.abs(angleDeg) * 60).toFixed(fractionDigits));
  const degrees = String(Math.floor(totalMinutes / 60)).padStart(degreeDigits, '0');
  const minutes = (totalMinutes % 60).toFixed(fractionDigits).padStart(fractionDigits + 3, '0');
  return `${degrees}° ${minutes}′`;
}
