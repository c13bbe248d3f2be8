// What earlier stays say about a place. Stays belong together by position, whatever their names.
import { sort } from 'd3-array';

import { computeDistanceM, type LatLon } from '../geo/geodesy';
import { listInterruptions, type HistoryChange } from '../history/watchHistory';
import { MIN_ELAPSED_MS } from '../swing/analyseSwing';
import type { Circle } from '../watch/types';
import type { Zone } from '../watch/zone';
import { isAnchorFailure } from './alarmLogPolicy';
import { getChangeAt } from './replay';
import type { EntryGround, EntryRecord, EntrySummary, LoggedChange } from './types';

const PLACE_RADIUS_M = 500;
export const PLACE_RADIUS_LAT_DEG = PLACE_RADIUS_M / 111_000;

export interface EarlierAnchor extends Circle {
  readonly startedAtMs: number;
  readonly hasDragged: boolean;
}

/** The values that a stay ended with. */
export interface StaySetup {
  readonly chainM: number | null;
  readonly depthM: number | null;
  readonly radiusM: number;
  readonly isAnchorCentred: boolean;
}

export interface Place extends Pick<EntryGround, 'seabed'> {
  /** The latest name; empty if no stay has one. */
  readonly name: string;
  readonly stayCount: number;
  /** The number of stays in which the anchor did not hold. */
  readonly dragCount: number;
  /** The number of stays that show that it held. A short stay is in neither count. */
  readonly heldCount: number;
  /** Of the latest stay with a chain length, or else of the latest stay. */
  readonly setup: StaySetup;
  /** Of the latest stays, newest first. */
  readonly anchors: readonly EarlierAnchor[];
  /** Of the latest stay that had any. */
  readonly zones: readonly Zone[];
}

export function isSamePlace(first: LatLon, second: LatLon): boolean {
  return computeDistanceM(first, second) <= PLACE_RADIUS_M;
}

export function countPlaces(entries: readonly EntrySummary[]): number {
  const centres = entries.map(({ circle }) => circle.centre);
  let placeCount = 0;
  // From south to north, only the places within one radius of latitude need to be compared.
  let nearbyPlaces: LatLon[] = [];
  for (const centre of sort(centres, ({ lat }) => lat)) {
    nearbyPlaces = nearbyPlaces.filter(({ lat }) => centre.lat - lat <= PLACE_RADIUS_LAT_DEG);
    if (nearbyPlaces.some((place) => isSamePlace(place, centre))) continue;
    nearbyPlaces.push(centre);
    placeCount += 1;
  }
  return placeCount;
}

/** The user's own verdict overrides the alarms: motoring off with the watch on also raises a drag alarm. */
export function hasStayDragged({ holding, audibleAlarms }: EntrySummary, changes: readonly HistoryChange[]): boolean {
  const hasReanchored = changes.some(({ kind }) => kind === 'reanchored');
  return holding === null ? hasReanchored || audibleAlarms.some(isAnchorFailure) : holding === 'dragged';
}

/** A watch that was stopped during an interruption last saw the boat at anchor when that interruption began. */
function findLastWatchedMs(changes: readonly HistoryChange[], endedAtMs: number): number {
  const interruption = listInterruptions(changes).at(-1);
  return interruption && interruption.endMs >= endedAtMs ? interruption.startMs : endedAtMs;
}

/** Unless the user says that it held, the absence of an alarm counts only after as long as the swing analysis needs. */
export function hasHoldingEvidence(
  { holding, endedAtMs }: EntrySummary,
  changes: readonly HistoryChange[],
  anchoredAtMs: number,
): boolean {
  if (holding !== null && holding !== 'dragged') return true;
  return endedAtMs !== null && findLastWatchedMs(changes, endedAtMs) - anchoredAtMs >= MIN_ELAPSED_MS;
}

export function getStaySetup(entry: EntryRecord): StaySetup {
  const { chainM, circle, isCentreAnchor } = getChangeAt(entry, Infinity);
  const hasReanchored = entry.changes.some(({ kind }) => kind === 'reanchored');
  const depthM = hasReanchored ? null : entry.setup.depthM;
  return { chainM, depthM, radiusM: circle.radiusM, isAnchorCentred: isCentreAnchor };
}

/**
 * One anchor for the start and one for each re-anchoring, newest first. One that dragged is where it first lay. One
 * that is not known to have dragged or held is omitted.
 */
export function listEarlierAnchors(entry: EntryRecord): EarlierAnchor[] {
  const { changes, alarms, holding, startedAtMs } = entry;
  const starts = changes.filter((change, index) => index === 0 || change.kind === 'reanchored');
  const failures = holding === null || holding === 'dragged' ? alarms.filter(isAnchorFailure) : [];

  function toAnchors(start: LoggedChange, index: number): EarlierAnchor[] {
    const endMs = starts[index + 1]?.timeMs ?? Infinity;
    const failure = failures.find(({ timeMs }) => timeMs >= start.timeMs && timeMs < endMs);
    const isOnlyCandidate = holding === 'dragged' && starts.length === 1;
    const hasDragged = failure !== undefined || endMs !== Infinity || isOnlyCandidate;
    if (!hasDragged && !hasHoldingEvidence(entry, changes, start.timeMs)) return [];
    return [{ ...getChangeAt(entry, (failure?.timeMs ?? endMs) - 1).circle, startedAtMs, hasDragged }];
  }
  return starts.flatMap(toAnchors).reverse();
}
