import { useState } from 'react';

import { computeDistanceM } from '../../lib/geo/geodesy';
import { getRadiusAdvice, type RadiusAdvice } from '../../lib/setup/radius';
import { createRode } from '../../lib/setup/rode';
import { computeAlarmRadiusM } from '../../lib/watch/boundary';
import { isAnchorSource } from '../../lib/watch/circle';
import type { Circle } from '../../lib/watch/types';
import { useWatch } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';
import { useSteadyAlarmRadius } from '../chart/useSteadyAlarmRadius';
import { useWatchScene } from '../watch/useWatchScene';

interface CircleDraft {
  readonly circle: Circle;
  readonly isChanged: boolean;
  readonly changeCircle: (changes: Partial<Circle>) => void;
  readonly advice: RadiusAdvice;
  readonly alarmRadiusM: number;
  /** The running watch, with the draft in place of its circle. */
  readonly scene: ChartScene;
}

/** An edit of the running watch's circle that is not applied yet. Null while no watch runs. */
export function useCircleDraft(): CircleDraft | null {
  const watchScene = useWatchScene();
  const watch = useWatch(({ circle, fix, settings, anchoring, swing: { estimate } }) => ({
    circle,
    fix,
    settings,
    anchoring,
    estimate,
  }));
  // Only the changed fields are held, so that Apply does not revert a reset of the centre made in the meantime.
  const [changes, setChanges] = useState<Partial<Circle> | null>(null);

  const circle = watch ? { ...watch.circle, ...changes } : undefined;
  const alarmRadiusM = useSteadyAlarmRadius({
    boat: watchScene.boat,
    circle,
    alarmRadiusM:
      watch && circle
        ? computeAlarmRadiusM(circle.radiusM, watch.settings.boatLengthM, watch.fix.accuracyM)
        : undefined,
  });
  if (!watch || !circle || alarmRadiusM === undefined) return null;

  const { centreSource, chainM, depthM } = watch.anchoring;
  const isCentreAnchor = isAnchorSource(centreSource) || changes?.centre !== undefined;
  const { estimate } = watch;
  const { boatLengthM } = watch.settings;
  const context = {
    boatLengthM,
    locatedReachM: estimate
      ? computeDistanceM(circle.centre, estimate.position) + estimate.fitRadiusM + boatLengthM
      : undefined,
    anchorDistanceM: isCentreAnchor ? computeDistanceM(circle.centre, watch.fix) : null,
  };
  return {
    circle,
    isChanged: changes !== null,
    changeCircle: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    advice: getRadiusAdvice(circle.radiusM, context, createRode(chainM, depthM)),
    alarmRadiusM,
    scene: { ...watchScene, circle, isCentreAnchor, alarmRadiusM, armedCircle: changes ? watch.circle : undefined },
  };
}
