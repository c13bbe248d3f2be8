import sanitizeFileName from 'sanitize-filename';

/** At 4 bytes per code point, the whole name stays below the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 56;

/** The local date of `timeMs`, then `name`: `2026-07-21 Cala Mondragó.gpx`. */
export function createGpxFileName(name: string, timeMs: number): string {
  const date = new Date(timeMs);
  const dateText = [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((value) => String(value).padStart(2, '0'))
    .join('-');
  const shortName = Array.from(name).slice(0, MAX_NAME_LENGTH).join('');
  return `${sanitizeFileName(`${dateText} ${shortName}`)}.gpx`;
}
