import { useMemo } from 'react';

import { computeAlarmRadiusM } from '../../lib/watch/boundary';
import { getWatchStatus, hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch, useWatchModel } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';

/** The running watch as the chart draws it. The one-second clock leaves it unchanged. */
export function useWatchScene(): ChartScene {
  const track = useWatchModel((model) => model.track);
  const fields = useWatch((watch) => ({
    fix: watch.fix,
    circle: watch.circle,
    startPosition: watch.startPosition,
    boatLengthM: watch.settings.boatLengthM,
    creep: watch.swing.creep,
    isStale: !hasCurrentFix(watch),
    isAlarming: getWatchStatus(watch) === 'alarm',
  }));

  return useMemo(() => {
    if (!fields) return {};
    const { fix, circle, startPosition, boatLengthM, creep, isStale, isAlarming } = fields;
    return {
      boat: { position: fix, accuracyM: fix.accuracyM, lengthM: boatLengthM, isStale },
      circle,
      alarmRadiusM: computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM),
      isAlarming,
      startPosition,
      track: track ?? undefined,
      creep: creep ?? undefined,
    };
  }, [fields, track]);
}
