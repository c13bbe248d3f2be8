/** Returns the longitude equivalent to `lon` that is within 180° of `referenceLon`. It can lie outside ±180°. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}
