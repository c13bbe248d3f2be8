import type { PlanePoint } from '../../src/lib/geo/geodesy';
import { offsetPoint } from '../../src/lib/swing/plane';
import type { Random } from './random';

/** Returns `position` with the swell's displacement at `timeS` added. */
export type Swell = (timeS: number, position: PlanePoint) => PlanePoint;

const SWELL_PROBABILITY = 1 / 3;

/** An oscillation of 0.5 to 1.5 m along an axis that is independent of the rode. */
export function createSwell(random: Random): Swell {
  const hasSwell = random.sampleUniform(0, 1) < SWELL_PROBABILITY;
  const amplitudeM = random.sampleUniform(0.5, 1.5);
  const axisRad = random.sampleUniform(0, Math.PI);
  const periodS = random.sampleUniform(60, 150);
  return (timeS, position) =>
    hasSwell ? offsetPoint(position, axisRad, amplitudeM * Math.sin((2 * Math.PI * timeS) / periodS)) : position;
}
