import { useMemo } from 'react';

import { getAlarmRadiusM } from '../../lib/watch/boundary';
import { isAnchorSource } from '../../lib/watch/circle';
import { getDrift } from '../../lib/watch/drift';
import { getWatchStatus, hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch, useWatchModel } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';

/** The running watch as the chart draws it. The one-second clock leaves it unchanged. */
export function useWatchScene(): ChartScene {
  const track = useWatchModel((model) => model.track);
  const fields = useWatch((watch) => {
    const isAlarming = getWatchStatus(watch) === 'alarm';
    return {
      fix: watch.fix,
      boatLengthM: watch.settings.boatLengthM,
      isStale: !hasCurrentFix(watch),
      circle: watch.circle,
      isCentreAnchor: isAnchorSource(watch.anchoring.centreSource),
      alarmRadiusM: getAlarmRadiusM(watch),
      isAlarming,
      zones: watch.zones,
      selectedZoneId: watch.alarms.zone?.zone?.id,
      startPosition: watch.startPosition,
      failedPositions: watch.anchoring.failedPositions,
      creep: watch.swing.creep ?? undefined,
      // During a creep the momentary drift is yaw, and would contradict the creep's arrow.
      driftBearingDeg: watch.alarms.drag || watch.alarms.zone ? getDrift(watch)?.bearingDeg : undefined,
    };
  });

  return useMemo(() => {
    if (!fields) return {};
    const { fix, boatLengthM, isStale, ...scene } = fields;
    const boat = { position: fix, accuracyM: fix.accuracyM, lengthM: boatLengthM, isStale };
    return { ...scene, boat, track: track ?? undefined };
  }, [fields, track]);
}
