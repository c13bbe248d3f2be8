// The state of the keep-out editor, as a pure reducer.
import { minIndex } from 'd3-array';

import type { LatLon } from '../geo/geodesy';
import { computeZoneDistanceM } from '../watch/boundary';
import { MAX_CORNER_COUNT, MAX_ZONE_COUNT, MIN_CORNER_COUNT, type Zone } from '../watch/zone';
import { computeEdgeMidpoint, getCorner, selectEdgeToSplit } from './polygon';
import { movePart } from './zoneShapes';

export type Refusal = 'tooManyZones' | 'tooManyCorners' | 'tooFewCorners';

interface Revision {
  readonly zones: readonly Zone[];
  /** Refers to no zone only if `zones` is empty. */
  readonly zoneIndex: number;
  /** What the step buttons move: one vertex, or the whole zone if `vertexIndex` is null. */
  readonly selectedPart: { readonly vertexIndex: number | null } | null;
}

export interface ZoneDraft extends Revision {
  /** Oldest first. */
  readonly undoStack: readonly Revision[];
  /** True from the first movement of a handle until its release. A whole drag is one undo step. */
  readonly isDragging: boolean;
  /** Why the last action changed nothing. */
  readonly refusal: Refusal | null;
}

export type DraftAction =
  | { readonly type: 'addZone'; readonly zone: Zone }
  | { readonly type: 'replaceZone'; readonly zone: Zone }
  | { readonly type: 'removeZone' }
  | { readonly type: 'selectZone'; readonly zoneIndex: number }
  | { readonly type: 'selectPart'; readonly vertexIndex: number | null }
  | { readonly type: 'drag'; readonly vertexIndex: number | null; readonly position: LatLon }
  | { readonly type: 'endDrag' }
  | { readonly type: 'tapChart'; readonly position: LatLon; readonly toleranceM: number }
  | { readonly type: 'addCorner' }
  | { readonly type: 'removeCorner' }
  | { readonly type: 'undo' };

export function createZoneDraft(zones: readonly Zone[]): ZoneDraft {
  return { zones, zoneIndex: 0, selectedPart: null, undoStack: [], isDragging: false, refusal: null };
}

function commitRevision(draft: ZoneDraft, changes: Partial<Revision>): ZoneDraft {
  const { zones, zoneIndex, selectedPart, undoStack } = draft;
  return { ...draft, ...changes, undoStack: [...undoStack, { zones, zoneIndex, selectedPart }] };
}

function replaceSelectedZone({ zones, zoneIndex }: ZoneDraft, replacement: Zone): readonly Zone[] {
  return zones.map((zone, index) => (index === zoneIndex ? replacement : zone));
}

function insertCorner(draft: ZoneDraft, zone: Zone, edgeIndex: number, position: LatLon): ZoneDraft {
  if (zone.corners.length >= MAX_CORNER_COUNT) return { ...draft, refusal: 'tooManyCorners' };
  const corners = [...zone.corners.slice(0, edgeIndex + 1), position, ...zone.corners.slice(edgeIndex + 1)];
  const zones = replaceSelectedZone(draft, { ...zone, corners });
  return commitRevision(draft, { zones, selectedPart: draft.selectedPart && { vertexIndex: edgeIndex + 1 } });
}

function removeCorner(draft: ZoneDraft, zone: Zone, cornerIndex: number): ZoneDraft {
  if (zone.corners.length <= MIN_CORNER_COUNT) return { ...draft, refusal: 'tooFewCorners' };
  const corners = zone.corners.filter((_corner, index) => index !== cornerIndex);
  const zones = replaceSelectedZone(draft, { ...zone, corners });
  return commitRevision(draft, { zones, selectedPart: { vertexIndex: cornerIndex % corners.length } });
}

/** Edge `index` runs from that corner to the next. */
function findNearestEdgeIndex(zone: Zone, position: LatLon): number {
  return minIndex(zone.corners, (corner, index) => {
    const edge = { ...zone, corners: [corner, getCorner(zone.corners, index + 1)] };
    return computeZoneDistanceM(edge, position);
  });
}

/** A tap on the selected area's outline adds a corner. Any other tap selects the zone under it. */
function handleChartTap(draft: ZoneDraft, zone: Zone, position: LatLon, toleranceM: number): ZoneDraft {
  if (!zone.sector && Math.abs(computeZoneDistanceM(zone, position)) <= toleranceM) {
    return insertCorner(draft, zone, findNearestEdgeIndex(zone, position), position);
  }
  const tappedIndex = draft.zones.findIndex(
    (other) => other !== zone && computeZoneDistanceM(other, position) <= toleranceM,
  );
  return { ...draft, zoneIndex: tappedIndex === -1 ? draft.zoneIndex : tappedIndex, selectedPart: null };
}

export function reduceZoneDraft(previousDraft: ZoneDraft, action: DraftAction): ZoneDraft {
  const draft: ZoneDraft = { ...previousDraft, isDragging: false, refusal: null };
  const { zones, zoneIndex, selectedPart, undoStack } = draft;

  if (action.type === 'undo') return { ...draft, ...undoStack.at(-1), undoStack: undoStack.slice(0, -1) };
  if (action.type === 'addZone') {
    if (zones.length >= MAX_ZONE_COUNT) return { ...draft, refusal: 'tooManyZones' };
    return commitRevision(draft, { zones: [...zones, action.zone], zoneIndex: zones.length, selectedPart: null });
  }

  const zone = zones[zoneIndex];
  if (!zone) return draft;
  const vertexIndex = selectedPart?.vertexIndex ?? null;
  switch (action.type) {
    case 'replaceZone':
      return commitRevision(draft, { zones: replaceSelectedZone(draft, action.zone) });
    case 'removeZone':
      return commitRevision(draft, {
        zones: zones.filter((other) => other !== zone),
        zoneIndex: Math.max(0, zoneIndex - 1),
        selectedPart: null,
      });
    case 'selectZone':
      return { ...draft, zoneIndex: action.zoneIndex, selectedPart: null };
    case 'selectPart':
      return { ...draft, selectedPart: { vertexIndex: action.vertexIndex } };
    case 'drag': {
      const movedZones = replaceSelectedZone(draft, movePart(zone, action.vertexIndex, action.position));
      return { ...(previousDraft.isDragging ? draft : commitRevision(draft, {})), zones: movedZones, isDragging: true };
    }
    case 'endDrag':
      return draft;
    case 'tapChart':
      return handleChartTap(draft, zone, action.position, action.toleranceM);
    case 'addCorner': {
      const edgeIndex = selectEdgeToSplit(zone.corners, vertexIndex);
      return insertCorner(draft, zone, edgeIndex, computeEdgeMidpoint(zone.corners, edgeIndex));
    }
    case 'removeCorner':
      return vertexIndex === null ? draft : removeCorner(draft, zone, vertexIndex);
  }
}
