import sanitizeFileName from 'sanitize-filename';

import { formatIsoDate } from '../log/timeZone';

/** At 4 bytes per code point, the whole name stays below the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 56;

/** The date of `timeMs` in `timeZone`, or else the phone's, then `name`: `2026-07-21 Cala Mondragó.gpx`. */
export function createGpxFileName(name: string, timeMs: number, timeZone?: string): string {
  const shortName = Array.from(name).slice(0, MAX_NAME_LENGTH).join('');
  return `${sanitizeFileName(`${formatIsoDate(timeMs, timeZone)} ${shortName}`)}.gpx`;
}
