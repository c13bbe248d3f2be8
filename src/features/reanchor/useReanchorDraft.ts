import { computeDistanceM } from '../../lib/geo/geodesy';
import { locateDropAnchor } from '../../lib/setup/anchorPosition';
import { getRadiusAdvice, suggestAnchorRadiusM, type RadiusAdvice } from '../../lib/setup/radius';
import { computeAlarmRadiusM } from '../../lib/watch/boundary';
import { isAnchorSource } from '../../lib/watch/circle';
import { getAnchorPosition } from '../../lib/watch/selectors';
import type { Circle, WatchState } from '../../lib/watch/types';
import { useSettings, useWatch } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';

export interface ReanchorDraft {
  readonly circle: Circle;
  readonly alarmRadiusM: number;
  readonly advice: RadiusAdvice;
  readonly sceneOverrides: ChartScene;
}

/** The swing on the earlier anchor. A circle that is centred on the boat has twice that radius. */
function getEarlierSwingRadiusM({ circle, anchoring }: WatchState): number {
  return isAnchorSource(anchoring.centreSource) ? circle.radiusM : Math.round(circle.radiusM / 2);
}

/**
 * The circle around the new mark. Its radius follows the boat until `edits` holds one, and is at least the earlier
 * swing, because the boat may not have fallen back yet. Null without a mark, or if `edits` is null.
 */
export function useReanchorDraft(edits: Partial<Circle> | null): ReanchorDraft | null {
  const settings = useSettings();
  const fields = useWatch((watch) => {
    const { anchoring, fix, circle, pause } = watch;
    if (!edits || !anchoring.pendingDrop) return null;
    return {
      dropPosition: anchoring.pendingDrop.position,
      fix,
      earlierRadiusM: getEarlierSwingRadiusM(watch),
      failedPosition: getAnchorPosition(watch) ?? circle.centre,
      earlierFailedPositions: anchoring.failedPositions,
      armedCircle: pause ? undefined : circle,
    };
  });
  if (!edits || !fields) return null;

  const { dropPosition, fix, earlierRadiusM, failedPosition, earlierFailedPositions, armedCircle } = fields;
  const { boatLengthM } = settings;
  const centre = edits.centre ?? locateDropAnchor(dropPosition, fix, settings);
  const anchorDistanceM = computeDistanceM(centre, fix);
  const radiusM = edits.radiusM ?? Math.max(earlierRadiusM, suggestAnchorRadiusM(anchorDistanceM, boatLengthM));
  const circle = { centre, radiusM };
  const alarmRadiusM = computeAlarmRadiusM(radiusM, boatLengthM, fix.accuracyM);
  return {
    circle,
    alarmRadiusM,
    advice: getRadiusAdvice(radiusM, { boatLengthM, anchorDistanceM }, null),
    sceneOverrides: {
      circle,
      alarmRadiusM,
      armedCircle,
      isCentreAnchor: true,
      isAlarming: false,
      failedPositions: [...earlierFailedPositions, failedPosition],
    },
  };
}
