// The parts of a GPX 1.1 document. The schema fixes the order of elements, which here is the order of the keys.
import XmlBuilder from 'fast-xml-builder';

import type { LatLon } from '../geo/geodesy';
import type { TimedPosition } from '../watch/fix';

export const GPX_FILE_TYPE = { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' } as const;

/** What XML 1.0 allows in no form, not even escaped: most control characters, unpaired surrogates, U+FFFE and U+FFFF. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XmlBuilder({ ignoreAttributes: false, suppressEmptyNode: false });

export interface Waypoint extends TimedPosition {
  readonly name: string;
  readonly description: string;
  readonly symbol: 'Anchor' | 'Waypoint' | 'Danger Area';
  readonly type: string;
}

export interface Area {
  readonly name: string;
  readonly description: string;
  readonly corners: readonly LatLon[];
}

/** An element whose remaining children are written between its two parts. */
export interface OpenElement {
  readonly start: string;
  readonly end: string;
}

/** Undefined omits the element. */
function toXmlText(text: string): string | undefined {
  return text.replace(ILLEGAL_CHARACTERS, '') || undefined;
}

function toAttributes({ lat, lon }: LatLon): Record<string, string> {
  // `toFixed` avoids the exponent notation of tiny values, which xsd:decimal does not allow.
  return { '@_lat': lat.toFixed(7), '@_lon': lon.toFixed(7) };
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function buildOpenElement(name: string, content: object): OpenElement {
  const end = `</${name}>`;
  return { start: builder.build({ [name]: content }).slice(0, -end.length), end };
}

export function buildDocument(name: string, createdAtMs: number): OpenElement {
  const declaration = builder.build({ '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' } });
  const { start, end } = buildOpenElement('gpx', {
    '@_version': '1.1',
    '@_creator': 'Swingroom',
    '@_xmlns': 'http://www.topografix.com/GPX/1/1',
    metadata: { name: toXmlText(name), time: formatTime(createdAtMs) },
  });
  return { start: declaration + start, end };
}

export function buildWaypoints(waypoints: readonly Waypoint[]): string {
  return builder.build({
    wpt: waypoints.map((waypoint) => ({
      ...toAttributes(waypoint),
      time: formatTime(waypoint.timeMs),
      name: toXmlText(waypoint.name),
      desc: toXmlText(waypoint.description),
      sym: waypoint.symbol,
      type: waypoint.type,
    })),
  });
}

/** GPX has no polygon, so an area is a route that returns to its first corner. */
export function buildAreaRoutes(areas: readonly Area[]): string {
  return builder.build({
    rte: areas.map(({ name, description, corners }) => ({
      name: toXmlText(name),
      desc: toXmlText(description),
      type: 'keep-out area',
      rtept: [...corners, ...corners.slice(0, 1)].map(toAttributes),
    })),
  });
}

export function buildTrack(name: string, comment: string, description: string): OpenElement {
  return buildOpenElement('trk', { name: toXmlText(name), cmt: toXmlText(comment), desc: toXmlText(description) });
}

export const TRACK_SEGMENT = buildOpenElement('trkseg', {});

export function buildTrackPoint(point: TimedPosition): string {
  return builder.build({ trkpt: { ...toAttributes(point), time: formatTime(point.timeMs) } });
}
