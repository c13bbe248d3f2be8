import type { Dispatch } from 'react';

import { getZoneLabel } from '../../i18n/describeZoneName';
import type { Translator } from '../../i18n/translator';
import type { DraftAction, ZoneDraft } from '../../lib/zones/zoneDraft';
import { getPartPosition, listVertices } from '../../lib/zones/zoneShapes';
import type { ChartHandle } from '../chart/chartProps';
import { getVertexLabel } from './describeZone';

/** Returns a handle for each vertex of the selected zone, and one that moves a whole area. */
export function listZoneHandles(
  translator: Translator,
  draft: ZoneDraft,
  dispatch: Dispatch<DraftAction>,
): readonly ChartHandle[] {
  const zone = draft.zones[draft.zoneIndex];
  if (!zone) return [];

  const createHandle = (vertexIndex: number | null): Omit<ChartHandle, 'kind' | 'label'> => ({
    id: vertexIndex === null ? 'zone' : `vertex${vertexIndex}`,
    position: getPartPosition(zone, vertexIndex),
    onMove: (position) => dispatch({ type: 'drag', vertexIndex, position }),
    onMoveEnd: () => dispatch({ type: 'endDrag' }),
    onPress: () => dispatch({ type: 'selectPart', vertexIndex }),
  });
  const vertexHandles = listVertices(zone).map<ChartHandle>((_position, index) => ({
    ...createHandle(index),
    kind: index === draft.selectedPart?.vertexIndex ? 'selected' : 'corner',
    label: getVertexLabel(translator, zone, index),
  }));
  if (zone.sector) return vertexHandles;
  return [
    { ...createHandle(null), kind: 'move', label: getZoneLabel(translator, zone, draft.zones) },
    ...vertexHandles,
  ];
}
