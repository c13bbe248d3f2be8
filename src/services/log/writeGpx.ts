import type { Translator } from '../../i18n/translator';
import type { SqlExecutor } from '../../lib/db/connection';
import { readEntryRecord } from '../../lib/db/logRepository';
import { readTrackPage } from '../../lib/db/trackQueries';
import {
  buildTrack,
  buildTrackPoint,
  buildWaypoints,
  TRACK_SEGMENT,
  type OpenElement,
  type Waypoint,
} from '../../lib/gpx/gpxElements';
import { getEntryName } from '../../lib/log/entryText';
import { listMarkedAlarms } from '../../lib/log/replay';
import type { EntryRecord } from '../../lib/log/types';
import { MAX_JOINED_INTERVAL_MS } from '../../lib/track/displayTrack';

export interface GpxOutput {
  readonly database: SqlExecutor;
  readonly translator: Translator;
  readonly appendText: (text: string) => void;
}

/** Holds one page of one track at a time. GPX wants every waypoint before the first track, hence two passes. */
export async function writeGpx(
  output: GpxOutput,
  document: OpenElement,
  logEntryIds: readonly string[],
): Promise<void> {
  const { database, translator, appendText } = output;
  appendText(document.start);
  for (const logEntryId of logEntryIds) {
    const entry = await readEntryRecord(database, logEntryId);
    if (entry) appendText(buildWaypoints(listWaypoints(entry, translator)));
  }
  for (const logEntryId of logEntryIds) {
    const entry = await readEntryRecord(database, logEntryId);
    if (entry) await writeTrack(output, entry);
  }
  appendText(document.end);
}

function listWaypoints(entry: EntryRecord, { t, formatLength }: Translator): Waypoint[] {
  const anchor: Waypoint = {
    ...entry.circle.centre,
    timeMs: entry.startedAtMs,
    name: getEntryName(entry),
    description: entry.notes,
    symbol: 'Anchor',
    type: 'anchor',
  };
  const alarms = listMarkedAlarms(entry).map((alarm): Waypoint => ({
    ...alarm,
    name: t(`alarm.${alarm.kind}Title`),
    description: t('alarm.fromAnchor', { distance: formatLength(alarm.distanceM) }),
    symbol: 'Danger Area',
    type: alarm.kind,
  }));
  return [anchor, ...alarms];
}

async function writeTrack({ database, appendText }: GpxOutput, entry: EntryRecord): Promise<void> {
  const track = buildTrack(getEntryName(entry), entry.manoeuvre, entry.notes);
  appendText(track.start + TRACK_SEGMENT.start);

  let lastTimeMs: number | null = null;
  for (;;) {
    const points = await readTrackPage(database, entry.watchId, lastTimeMs ?? 0);
    if (points.length === 0) break;
    const parts: string[] = [];
    for (const point of points) {
      const isAfterGap = point.timeMs - (lastTimeMs ?? point.timeMs) > MAX_JOINED_INTERVAL_MS;
      if (isAfterGap) parts.push(TRACK_SEGMENT.end, TRACK_SEGMENT.start);
      parts.push(buildTrackPoint(point));
      lastTimeMs = point.timeMs;
    }
    appendText(parts.join(''));
  }
  appendText(TRACK_SEGMENT.end + track.end);
}
