import type { ReactElement } from 'react';

import { hasCurrentFix } from '../../lib/watch/selectors';
import { useWatch, useWatchModel } from '../../store/hooks';
import { useSteadyAlarmRadius } from '../chart/useSteadyAlarmRadius';
import { DistanceStrip } from '../strip/DistanceStrip';
import { useWatchScene } from './useWatchScene';

interface Props {
  readonly selectedTimeMs: number | null;
  readonly onSelectTime: (timeMs: number | null) => void;
}

/** It ends at the latest fix, so the one-second clock does not render it. */
export function WatchStrip(props: Props): ReactElement | null {
  const scene = useWatchScene();
  const alarmRadiusM = useSteadyAlarmRadius(scene);
  const history = useWatchModel((model) => model.history);
  const axis = useWatch((watch) => ({
    startTimeMs: watch.startedAtMs,
    endTimeMs: watch.fix.timeMs,
    clockOffsetMs: watch.clock.offsetMs,
    isLive: hasCurrentFix(watch),
  }));
  const { track, circle } = scene;
  if (!axis || !history || !track || !circle || alarmRadiusM === undefined) return null;
  return (
    <DistanceStrip {...props} {...axis} track={track} history={history} ringWidthM={alarmRadiusM - circle.radiusM} />
  );
}
