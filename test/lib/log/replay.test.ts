import { getCircleAt } from '../../../src/lib/log/replay';
import { CENTRE } from '../../support/watchConstants';

const createChange = (kind, timeMs, radiusM = 40) => ({ kind, timeMs, circle: { centre: CENTRE, radiusM } });

test.each([
  [50, 40],
  [199, 40],
  [200, 55],
])('at time %i the armed circle has a radius of %i m', (timeMs, expectedRadiusM) => {
  const changes = [
    createChange('anchorDropped', 40, 0),
    createChange('started', 100),
    createChange('circleEdited', 200, 55),
  ];
  expect(getCircleAt({ changes }, timeMs).radiusM).toBe(expectedRadiusM);
});
