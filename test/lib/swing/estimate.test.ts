import * as fc from 'fast-check';
import { analyseSwing, createSwingHistory, swingHistorySchema } from '../../../src/lib/swing/analyseSwing';
import { addNoise, analyseTrack, computeRamp, createOscillation, createSweep, createTrack, getErrorM } from './tracks';

const getWideSwingPoint = createTrack({ getAngleDeg: createOscillation(140, 10) });

function expectAccurateOffers({ offers }, maxErrorM = 1) {
  expect(offers.length).toBeGreaterThan(0);
  expect(Math.max(...offers.map(getErrorM))).toBeLessThan(maxErrorM);
}

describe('validity', () => {
  test('gives the first estimate after 30 minutes', () => {
    expect(analyseTrack(getWideSwingPoint, 40).estimates[0].minute).toBe(30);
  });

  test('gives no estimate for a sweep below 90°', () => {
    expect(analyseTrack(createTrack({ getAngleDeg: createOscillation(85, 10) }), 90).estimates).toEqual([]);
  });

  test('gives no estimate for a residual above 5 m', () => {
    const getRadiusM = (minute) => 90 + 8 * Math.sin(minute * 1.7);
    const track = createTrack({ getAngleDeg: (minute) => minute * 12, getRadiusM });
    expect(analyseTrack(track, 30).estimates).toEqual([]);
  });

  test('gives no estimate for a cluster of noise', () => {
    expect(
      analyseTrack(
        addNoise(() => ({ x: 20, y: 5 }), 3),
        180,
      ).estimates,
    ).toEqual([]);
  });

  test('gives no estimate for a boat that turns about its bow', () => {
    const track = createTrack({ getAngleDeg: (minute) => minute * 10, getRadiusM: () => 7 });
    expect(analyseTrack(track, 90).estimates).toEqual([]);
  });

  test('gives no estimate for a radius well below the scope', () => {
    expect(analyseTrack(getWideSwingPoint, 60, { scopeM: 50 }).estimates).toEqual([]);
  });

  test('gives an estimate for a radius equal to the scope', () => {
    expectAccurateOffers(analyseTrack(getWideSwingPoint, 60, { scopeM: 35 }));
  });

  test('gives no estimate after the yaw has faded', () => {
    const getYawAngleDeg = createOscillation(30, 3);
    const getDriftAngleDeg = createSweep(150, 50, 70);
    const track = createTrack({
      getAngleDeg: (minute) => getDriftAngleDeg(minute) + (minute < 60 ? getYawAngleDeg(minute) : 0),
    });
    expect(analyseTrack(track, 120).estimates).toEqual([]);
  });

  test('does not offer a circle that the earlier track lies outside', () => {
    const track = (minute) => {
      if (minute <= 60) return { x: 50, y: 0 };
      return minute > 120 ? getWideSwingPoint(minute) : null;
    };
    expect(analyseTrack(track, 150).estimates.at(-1)).toMatchObject({ minute: 150, isOfferable: false });
  });

  test('does not offer a circle that the boat yaws across', () => {
    const getRadiusM = (minute) => 60 + 4 * Math.sin(2 * minute);
    const { estimates } = analyseTrack(createTrack({ getAngleDeg: createSweep(150, 60), getRadiusM }), 60);
    expect(estimates.at(-1).isOfferable).toBe(false);
  });

  test('does not bias the centre of a fast swing', () => {
    const track = createTrack({ getAngleDeg: createOscillation(120, 2), getRadiusM: () => 40 });
    expectAccurateOffers(analyseTrack(track, 60), 0.1);
  });

  test('ignores multipath spikes of 20 s', () => {
    const track = (minute) => (minute % 7 < 0.3 ? { x: 70, y: 40 } : getWideSwingPoint(minute));
    expectAccurateOffers(analyseTrack(track, 60));
  });
});

describe('slow swing', () => {
  const getTidalSwingPoint = createTrack({ getAngleDeg: createSweep(180, 360) });

  test('locates the anchor from a swing of six hours', () => {
    expectAccurateOffers(analyseTrack(addNoise(getTidalSwingPoint, 1), 360));
  });

  test('locates the anchor if the watch starts above it', () => {
    const track = createTrack({
      getAngleDeg: createSweep(180, 360),
      getRadiusM: (minute) => 35 * computeRamp(minute, 5, 3),
    });
    expectAccurateOffers(analyseTrack(track, 360));
  });
});

describe('degenerate input', () => {
  const corners = [
    { x: 30, y: 0 },
    { x: 0, y: 45 },
    { x: -20, y: 0 },
  ];

  test.each([
    ['no samples', () => null],
    ['identical points', () => ({ x: 3, y: 4 })],
    ['collinear points', (minute) => ({ x: 30 * Math.sin(minute), y: 15 * Math.sin(minute) })],
    ['three points', (minute) => corners[[15, 25, 35].indexOf(minute)]],
    ['three clusters', (minute) => corners[Math.floor(minute / 10) % 3]],
  ])('gives no estimate and no creep for %s', (_name, track) => {
    expect(analyseTrack(track, 120)).toMatchObject({ estimates: [], creeps: [] });
  });

  test('locates the anchor across long gaps', () => {
    expectAccurateOffers(analyseTrack((minute) => (minute % 200 <= 20 ? getWideSwingPoint(minute) : null), 620));
  });

  test('gives no estimate during a gap', () => {
    expect(
      analyseTrack((minute) => (minute <= 40 ? getWideSwingPoint(minute) : null), 120).estimates.at(-1).minute,
    ).toBe(40);
  });

  test('locates the anchor from one fix a minute', () => {
    const track = createTrack({ getAngleDeg: createSweep(150, 50) });
    expectAccurateOffers(analyseTrack(track, 60, { intervalS: 60 }));
  });

  test('returns only finite numbers for arbitrary samples', () => {
    const coordinate = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.double({ min: -1e4, max: 1e4, noNaN: true }));
    const step = fc.record({ gapS: fc.constantFrom(5, 20, 60, 900), x: coordinate, y: coordinate });
    const batches = fc.array(fc.array(step, { maxLength: 60, size: 'max' }), { maxLength: 20, size: 'max' });
    fc.assert(
      fc.property(batches, (stepBatches) => {
        let history = createSwingHistory(0);
        let timeMs = 0;
        for (const steps of stepBatches) {
          const samples = steps.map(({ gapS, x, y }) => ({ timeMs: (timeMs += gapS * 1000), x, y }));
          const analysis = analyseSwing(history, samples, { timeMs, boatLengthM: 10, scopeM: null, anchor: null });
          history = analysis.history;
          // JSON writes NaN and Infinity as null.
          expect(JSON.stringify([history, analysis.estimate ?? {}, analysis.creep ?? {}])).not.toContain('null');
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('history', () => {
  test('stays below 40 KB once every series is full', () => {
    const { history } = analyseTrack(addNoise(getWideSwingPoint, 1), 24 * 60, { intervalS: 20 });
    expect(JSON.stringify(history).length).toBeLessThan(40_000);
  });

  test('is unchanged by a JSON round trip through its schema', () => {
    const { history } = analyseTrack(addNoise(getWideSwingPoint, 1), 60);
    expect(swingHistorySchema.parse(JSON.parse(JSON.stringify(history)))).toStrictEqual(history);
  });
});
