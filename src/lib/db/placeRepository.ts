import type { LatLon } from '../geo/geodesy';
import type { HistoryChange } from '../history/watchHistory';
import {
  getStaySetup,
  hasHoldingEvidence,
  hasStayDragged,
  isSamePlace,
  listEarlierAnchors,
  PLACE_RADIUS_LAT_DEG,
  type Place,
} from '../log/places';
import { createSearchText } from '../log/searchText';
import type { EntryRecord, EntrySummary } from '../log/types';
import { zonesSchema } from '../watch/zone';
import type { SqlExecutor } from './connection';
import { readEntryRecord, readSummariesWhere } from './logRepository';
import { parseStoredJson } from './parseStoredJson';
import { readChangesByWatchId } from './readWatchHistory';

/** The anchors of more stays would crowd the chart. */
const MAX_DETAILED_STAY_COUNT = 5;
const IN_LATITUDE_BAND = 'centreLat BETWEEN ? AND ? AND endedAt IS NOT NULL';

function getLatitudeBand({ lat }: LatLon): number[] {
  return [lat - PLACE_RADIUS_LAT_DEG, lat + PLACE_RADIUS_LAT_DEG];
}

/** The ended stays near `position`, newest first. */
async function readStaysNear(sql: SqlExecutor, position: LatLon): Promise<EntrySummary[]> {
  const stays = await readSummariesWhere(sql, IN_LATITUDE_BAND, getLatitudeBand(position));
  return stays.filter(({ circle }) => isSamePlace(circle.centre, position));
}

function findLatestName(stays: readonly EntrySummary[]): string {
  return stays.find(({ placeName }) => placeName !== '')?.placeName ?? '';
}

/** Resolves to null if no ended stay lies near `position`. */
export async function readPlaceNear(sql: SqlExecutor, position: LatLon): Promise<Place | null> {
  const stays = await readStaysNear(sql, position);
  const records: EntryRecord[] = [];
  for (const { id } of stays.slice(0, MAX_DETAILED_STAY_COUNT)) {
    const record = await readEntryRecord(sql, id);
    if (record) records.push(record);
  }
  const setups = records.map(getStaySetup);
  const setup = setups.find(({ chainM }) => chainM !== null) ?? setups[0];
  if (!setup) return null;

  const watchIds = stays.map(({ watchId }) => watchId);
  const changesByWatchId = await readChangesByWatchId(sql, watchIds);
  const getChanges = ({ watchId }: EntrySummary): HistoryChange[] => changesByWatchId.get(watchId) ?? [];
  const [zonesRow] = await sql.query<{ zonesJson: string }>(
    `SELECT zonesJson FROM Watch WHERE zonesJson <> '[]' AND id IN (SELECT value FROM json_each(?))
     ORDER BY startedAt DESC LIMIT 1`,
    [JSON.stringify(watchIds)],
  );
  const undraggedStays = stays.filter((stay) => !hasStayDragged(stay, getChanges(stay)));
  return {
    name: findLatestName(stays),
    seabed: stays.find(({ seabed }) => seabed !== null)?.seabed ?? null,
    stayCount: stays.length,
    dragCount: stays.length - undraggedStays.length,
    heldCount: undraggedStays.filter((stay) => hasHoldingEvidence(stay, getChanges(stay), stay.startedAtMs)).length,
    setup,
    anchors: records.flatMap(listEarlierAnchors),
    zones: parseStoredJson('Watch.zonesJson', zonesSchema, zonesRow?.zonesJson ?? '[]') ?? [],
  };
}

/** Gives a new entry the name of the latest named stay near `position`. This is no edit by the user. */
export async function inheritPlaceName(sql: SqlExecutor, logEntryId: string, position: LatLon): Promise<void> {
  const placeName = findLatestName(await readStaysNear(sql, position));
  if (placeName === '') return;
  const searchText = createSearchText({ placeName, manoeuvre: '', notes: '' });
  await sql.run('UPDATE LogEntry SET placeName = ?, searchText = ? WHERE id = ?', [placeName, searchText, logEntryId]);
}
