import lookUpTimeZone from '@photostructure/tz-lookup';

import type { LatLon } from '../geo/geodesy';

const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string | undefined): Intl.DateTimeFormat {
  const key = timeZone ?? '';
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit', timeZone });
  dateFormats.set(key, format);
  return format;
}

/** The IANA time zone at `position`. Undefined, which means the phone's zone, if the phone does not list that name. */
export function findTimeZone({ lat, lon }: LatLon): string | undefined {
  const timeZone = lookUpTimeZone(lat, lon);
  try {
    getDateFormat(timeZone);
    return timeZone;
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** The date in `timeZone`, as `2026-07-21`. */
export function formatIsoDate(timeMs: number, timeZone: string | undefined): string {
  const [month, day, year] = getDateFormat(timeZone).format(timeMs).split('/');
  return `${year}-${month}-${day}`;
}
