import { getAlarmTitle, describeAlarmDistance } from '../../i18n/logWording';
import type { Translator } from '../../i18n/translator';
import type { SqlExecutor } from '../../lib/db/connection';
import { readEntryRecord } from '../../lib/db/logRepository';
import { readAnchoredPeriods, readTrackPages } from '../../lib/db/trackQueries';
import {
  buildAreaRoutes,
  buildTrack,
  buildTrackPoint,
  buildWaypoints,
  TRACK_SEGMENT,
  type Area,
  type OpenElement,
  type Waypoint,
} from '../../lib/gpx/gpxElements';
import { listMarkedAlarms } from '../../lib/log/alarmLogPolicy';
import { getEntryName } from '../../lib/log/entryText';
import { getChangeAt, listFailedPositions } from '../../lib/log/replay';
import type { EntryRecord, TimeRange } from '../../lib/log/types';
import { MAX_JOINED_INTERVAL_MS } from '../../lib/track/displayTrack';

export interface GpxOutput {
  readonly database: SqlExecutor;
  readonly translator: Translator;
  readonly appendText: (text: string) => void;
}

/** Holds one page of one track at a time. The GPX schema orders waypoints, routes and tracks, so each takes a pass. */
export async function writeGpx(
  output: GpxOutput,
  document: OpenElement,
  logEntryIds: readonly string[],
): Promise<void> {
  const { database, translator, appendText } = output;
  const passes: ((entry: EntryRecord) => Promise<void> | void)[] = [
    (entry) => appendText(buildWaypoints(listWaypoints(entry, translator))),
    (entry) => appendText(buildAreaRoutes(listAreas(entry, translator))),
    (entry) => writeTrack(output, entry),
  ];
  appendText(document.start);
  for (const writeElements of passes) {
    for (const logEntryId of logEntryIds) {
      const entry = await readEntryRecord(database, logEntryId);
      if (entry) await writeElements(entry);
    }
  }
  appendText(document.end);
}

function listWaypoints(entry: EntryRecord, translator: Translator): Waypoint[] {
  const name = getEntryName(entry);
  const centre: Waypoint = {
    ...entry.circle.centre,
    timeMs: entry.startedAtMs,
    name,
    description: entry.notes,
    ...(getChangeAt(entry, Infinity).isCentreAnchor
      ? { symbol: 'Anchor', type: 'anchor' }
      : { symbol: 'Waypoint', type: 'centre' }),
  };
  const failedPositions = listFailedPositions(entry).map((position): Waypoint => ({
    ...position,
    name: translator.t('entry.failedPosition'),
    description: name,
    symbol: 'Danger Area',
    type: 'failed anchor',
  }));
  const alarms = listMarkedAlarms(entry.alarms).map((alarm): Waypoint => ({
    ...alarm,
    name: getAlarmTitle(translator, alarm),
    description: describeAlarmDistance(translator, alarm, getChangeAt(entry, alarm.timeMs - 1).isCentreAnchor),
    symbol: 'Danger Area',
    type: alarm.kind,
  }));
  return [centre, ...failedPositions, ...alarms];
}

/** Every area that was armed during the watch, in its latest shape. */
function listAreas(entry: EntryRecord, { t }: Translator): Area[] {
  const zonesById = new Map(entry.changes.flatMap(({ zones }) => zones.map((zone) => [zone.id, zone] as const)));
  const description = getEntryName(entry);
  return [...zonesById.values()].map(({ name, corners }) => ({
    name: name || t('alarm.zoneTitle'),
    description,
    corners,
  }));
}

/** The drop track, then the boat at anchor. A gap or an omitted period starts a new segment. */
async function writeTrack({ database, appendText }: GpxOutput, entry: EntryRecord): Promise<void> {
  const track = buildTrack(getEntryName(entry), entry.manoeuvre, entry.notes);
  const ranges: TimeRange[] = [
    { startMs: 0, endMs: entry.startedAtMs },
    ...(await readAnchoredPeriods(database, entry)),
  ];
  appendText(track.start + TRACK_SEGMENT.start);

  /** A later point is not joined to the previous one. */
  let joinUntilMs = Infinity;
  for (const [index, range] of ranges.entries()) {
    if (joinUntilMs !== Infinity && ranges[index - 1]?.endMs !== range.startMs) joinUntilMs = -Infinity;
    await readTrackPages(database, entry.watchId, range, (points) => {
      const parts: string[] = [];
      for (const point of points) {
        if (point.timeMs > joinUntilMs) parts.push(TRACK_SEGMENT.end, TRACK_SEGMENT.start);
        parts.push(buildTrackPoint(point));
        joinUntilMs = point.timeMs + MAX_JOINED_INTERVAL_MS;
      }
      appendText(parts.join(''));
    });
  }
  appendText(TRACK_SEGMENT.end + track.end);
}
