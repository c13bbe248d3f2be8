import { range } from 'd3-array';

import { computeDestination, computeDistanceM, type LatLon } from '../../../lib/geo/geodesy';
import type { Circle } from '../../../lib/watch/types';
import type { ChartScene } from '../chartScene';

const SURROUNDINGS_RADIUS_M = 180;
/** About the length of a drop track. */
const DROP_RADIUS_M = 50;
const RIM_STEP_DEG = 22.5;
/** The room for the drift arrow, as a fraction of the extent of the ring and the boat. */
const DRIFT_ARROW_RATIO = 0.2;
/** The room for the markers around the boat, as a fraction of the walker's distance. */
const AWAY_MARGIN_RATIO = 0.12;

function listRimPositions({ centre, radiusM }: Circle): LatLon[] {
  return range(0, 360, RIM_STEP_DEG).map((bearingDeg) => computeDestination(centre, radiusM, bearingDeg));
}

function listWatchPositions(scene: ChartScene, circle: Circle): LatLon[] {
  const { boat, driftBearingDeg, away } = scene;
  const walkerDistanceM = away?.walkerPosition ? computeDistanceM(circle.centre, away.walkerPosition) : 0;
  const radiusM = Math.max(circle.radiusM, scene.alarmRadiusM ?? 0, AWAY_MARGIN_RATIO * walkerDistanceM);
  const positions = listRimPositions({ centre: circle.centre, radiusM });
  if (!boat) return positions;

  const distanceM = computeDistanceM(circle.centre, boat.position);
  if (distanceM > radiusM) positions.push(...listRimPositions({ centre: boat.position, radiusM: boat.lengthM / 2 }));
  if (driftBearingDeg !== undefined) {
    const arrowLengthM = boat.lengthM / 2 + DRIFT_ARROW_RATIO * (radiusM + Math.max(radiusM, distanceM));
    positions.push(computeDestination(boat.position, arrowLengthM, driftBearingDeg));
  }
  return positions;
}

function listSubjectPositions(scene: ChartScene): LatLon[] {
  const { boat, circle, dropPosition } = scene;
  if (circle) return listWatchPositions(scene, circle);
  if (dropPosition) {
    return [...listRimPositions({ centre: dropPosition, radiusM: DROP_RADIUS_M }), boat?.position ?? dropPosition];
  }

  const focus = boat?.position ?? scene.startPosition;
  if (focus) return listRimPositions({ centre: focus, radiusM: SURROUNDINGS_RADIUS_M });

  const anchorages = (scene.anchorages ?? []).map((anchorage) => anchorage.position);
  if (!anchorages[0]) return [];
  return [...listRimPositions({ centre: anchorages[0], radiusM: SURROUNDINGS_RADIUS_M }), ...anchorages];
}

/** Returns the positions that a fitted camera shows. */
export function listFitPositions(scene: ChartScene): LatLon[] {
  const { offeredCircle, creep, outermostPosition, away, fitPositions = [] } = scene;
  return [
    ...listSubjectPositions(scene),
    ...(offeredCircle ? listRimPositions(offeredCircle) : []),
    ...[outermostPosition, creep?.from, creep?.to, away?.walkerPosition].filter((position) => !!position),
    ...fitPositions,
  ];
}
