import { computeAlarmRadiusM } from '../../lib/watch/boundary';
import { isAnchorSource } from '../../lib/watch/circle';
import { useSettings } from '../../store/hooks';
import type { ChartScene } from '../chart/chartScene';
import { useSteadyAlarmRadius } from '../chart/useSteadyAlarmRadius';
import { useLivePosition } from '../position/useLivePosition';
import type { SetupForm } from './useSetupForm';

/** The chart scene of the watch that `form` describes. */
export function useSetupScene({ setup, zones, drop }: SetupForm): ChartScene {
  const { boatLengthM } = useSettings();
  const { fix, boat } = useLivePosition();
  const circle = setup?.circle;
  const alarmRadiusM = circle && fix ? computeAlarmRadiusM(circle.radiusM, boatLengthM, fix.accuracyM) : undefined;
  return {
    boat,
    circle,
    isCentreAnchor: setup !== null && isAnchorSource(setup.centreSource),
    alarmRadiusM: useSteadyAlarmRadius({ boat, circle, alarmRadiusM }),
    zones,
    dropPosition: circle ? undefined : drop?.dropFix,
    dropTrack: drop?.fixes,
  };
}
