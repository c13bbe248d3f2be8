import { fitCircle } from '../../../src/lib/swing/fitCircle';
import { addNoise, createSweep, createTrack, getErrorM, sampleTrack } from './tracks';

const createArc = (sweepDeg, sigmaM) =>
  sampleTrack(addNoise(createTrack({ getAngleDeg: createSweep(sweepDeg, 60) }), sigmaM), 0, 60);

test('recovers the centre, radius and sweep of an exact arc', () => {
  const fit = fitCircle(createArc(120, 0).map(({ x, y }) => ({ x: x + 500, y: y - 200 })));
  expect(fit).toMatchObject({
    centre: { x: expect.closeTo(500), y: expect.closeTo(-200) },
    fitRadiusM: expect.closeTo(35),
    sweepDeg: expect.closeTo(120, 0),
    residualM: expect.closeTo(0),
  });
});

test('measures the sweep of an arc that crosses ±180°', () => {
  expect(fitCircle(createArc(100, 0).map(({ x, y }) => ({ x: -x, y }))).sweepDeg).toBeCloseTo(100, 0);
});

test('does not shrink the circle of a short, noisy arc', () => {
  expect(getErrorM(fitCircle(createArc(90, 2.5)))).toBeLessThan(2);
});

test('reports the radial noise as the residual', () => {
  expect(fitCircle(createArc(180, 2)).residualM).toBeCloseTo(2, 0);
});

test('reports a larger uncertainty for a shorter arc', () => {
  expect(fitCircle(createArc(90, 1)).uncertaintyM).toBeGreaterThan(3 * fitCircle(createArc(180, 1)).uncertaintyM);
});

test.each([
  ['no points', []],
  ['one point', [{ x: 1, y: 2 }]],
  ['identical points', Array(50).fill({ x: 1, y: 2 })],
  ['collinear points', Array.from({ length: 50 }, (_, index) => ({ x: index, y: 2 * index }))],
])('returns null for %s', (_name, points) => {
  expect(fitCircle(points)).toBeNull();
});
