import { range } from 'd3-array';

import { LIMITS } from '../limits';
import { convertToMetres, type Units } from '../units';

/** Round values in each unit, with a fine step up to about 100 m and a coarse step above. */
const INNER_STEPS: Readonly<Record<Units, readonly number[]>> = {
  metres: [...range(11, 100, 1), ...range(100, 300, 5)],
  feet: [...range(35, 350, 5), ...range(350, 1000, 25)],
};

/** The radii that the slider and the stepper select, in ascending order and including both limits. */
export function listRadiusStepsM(units: Units): number[] {
  return [LIMITS.radiusM.min, ...INNER_STEPS[units].map((step) => convertToMetres(step, units)), LIMITS.radiusM.max];
}
