import type { Translator } from '../../i18n/translator';
import { computeBearingDeg, computeDistanceM, type LatLon } from '../../lib/geo/geodesy';
import { computeZoneDistanceM } from '../../lib/watch/boundary';
import { MAX_CORNER_COUNT, MAX_ZONE_COUNT, type Zone } from '../../lib/watch/zone';
import { getSideBearingDeg, type Sector } from '../../lib/zones/sector';
import type { Refusal } from '../../lib/zones/zoneDraft';
import { getPartPosition } from '../../lib/zones/zoneShapes';
import { MAX_ZONE_WIDTH_M, type ShapeFault } from '../../lib/zones/zoneValidation';

/** The watch circle's centre, from which the editor measures. */
export interface ReferencePoint {
  readonly position: LatLon;
  readonly isAnchor: boolean;
}

export function getVertexLabel({ t }: Translator, zone: Zone, vertexIndex: number): string {
  return t(zone.sector ? 'zones.side' : 'zones.corner', { number: vertexIndex + 1, total: zone.corners.length });
}

function describeSector({ t, formatBearing }: Translator, sector: Sector): string {
  return t('zones.sectorBearings', {
    start: formatBearing(getSideBearingDeg(sector, 0)),
    end: formatBearing(getSideBearingDeg(sector, 1)),
  });
}

export function describeZone(translator: Translator, zone: Zone, { position, isAnchor }: ReferencePoint): string {
  const { t, formatLength } = translator;
  if (zone.sector) return describeSector(translator, zone.sector);
  const distanceM = computeZoneDistanceM(zone, position);
  if (distanceM <= 0) return t(isAnchor ? 'zones.coversAnchor' : 'zones.coversCentre');
  return t(isAnchor ? 'zones.edgeFromAnchor' : 'zones.edgeFromCentre', { distance: formatLength(distanceM) });
}

/** Says where a vertex lies, or the middle of the zone if `vertexIndex` is null. */
export function describePart(
  translator: Translator,
  zone: Zone,
  vertexIndex: number | null,
  reference: ReferencePoint,
): string {
  const { t, formatLength, formatDirection } = translator;
  if (zone.sector) return describeSector(translator, zone.sector);
  const position = getPartPosition(zone, vertexIndex);
  return t(reference.isAnchor ? 'zones.positionFromAnchor' : 'zones.positionFromCentre', {
    distance: formatLength(computeDistanceM(reference.position, position)),
    direction: formatDirection(computeBearingDeg(reference.position, position)),
  });
}

export function describeProblem({ t, formatLength }: Translator, problem: ShapeFault | Refusal): string {
  return t(`zones.${problem}`, {
    maxZones: MAX_ZONE_COUNT,
    maxCorners: MAX_CORNER_COUNT,
    width: formatLength(MAX_ZONE_WIDTH_M),
  });
}
