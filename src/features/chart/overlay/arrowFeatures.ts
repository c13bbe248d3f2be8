import { computeBearingDeg, computeDestination, type LatLon } from '../../../lib/geo/geodesy';
import { computeMetresPerPixel } from '../camera/mercator';
import { createLine, type ChartFeature } from './features';

const HEAD_LENGTH_PX = 11;
const HEAD_ANGLE_DEG = 36;

export function buildArrowFeatures(role: 'creep' | 'drift', from: LatLon, to: LatLon, zoom: number): ChartFeature[] {
  const headLengthM = HEAD_LENGTH_PX * computeMetresPerPixel({ centre: to, zoom });
  const backBearingDeg = computeBearingDeg(to, from);
  const left = computeDestination(to, headLengthM, backBearingDeg - HEAD_ANGLE_DEG);
  const right = computeDestination(to, headLengthM, backBearingDeg + HEAD_ANGLE_DEG);
  return [createLine(role, [from, to]), createLine(role, [left, to, right])];
}
