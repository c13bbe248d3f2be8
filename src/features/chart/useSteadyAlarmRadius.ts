import { useState } from 'react';

import type { ChartScene } from './chartScene';

/** The reported accuracy changes by this much from fix to fix under an open sky. */
const TOLERANCE_M = 2.5;

/**
 * Returns `alarmRadiusM` for display, with hysteresis on the part that comes from the accuracy. A change of the radius
 * or of the boat length applies at once.
 */
export function useSteadyAlarmRadius(scene: Pick<ChartScene, 'circle' | 'alarmRadiusM' | 'boat'>): number | undefined {
  const { circle, alarmRadiusM, boat } = scene;
  const [shown, setShown] = useState<{ marginM: number; boatLengthM: number | undefined } | null>(null);
  if (!circle || alarmRadiusM === undefined) return undefined;

  const marginM = alarmRadiusM - circle.radiusM;
  if (shown && shown.boatLengthM === boat?.lengthM && Math.abs(shown.marginM - marginM) <= TOLERANCE_M) {
    return circle.radiusM + shown.marginM;
  }
  setShown({ marginM, boatLengthM: boat?.lengthM });
  return alarmRadiusM;
}
