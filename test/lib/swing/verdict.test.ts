import { getDrift } from '../../../src/lib/watch/drift';
import { getHoldingVerdict } from '../../../src/lib/watch/verdict';
import { START_TIME_MS } from '../../support/watchConstants';
import {
  addNoise,
  computeRamp,
  createSlip,
  createTrack,
  createTrackWatch,
  createWindShift,
  getYawAngleDeg,
} from './tracks';

const startWatch = (motion = {}, setup = {}) =>
  createTrackWatch(addNoise(createTrack({ getAngleDeg: getYawAngleDeg, ...motion }), 0.5), setup);
const getVerdictAt = (watch, minute) => getHoldingVerdict(watch.runUntil(minute).state);

describe('the verdict', () => {
  test('is too early in the first half hour', () => {
    expect(getVerdictAt(startWatch(), 29)).toEqual({ kind: 'tooEarly' });
  });

  test('is holding since the start for a boat that stays in one position', () => {
    expect(getVerdictAt(startWatch(), 31)).toEqual({ kind: 'holding', sinceMs: START_TIME_MS, sweepDeg: null });
  });

  test('keeps its start after the oldest blocks have been dropped', () => {
    expect(getVerdictAt(startWatch(), 14 * 60).sinceMs).toBe(START_TIME_MS);
  });

  test('is holding since the start after a swing that located the anchor', () => {
    const verdict = getVerdictAt(startWatch({ getAngleDeg: createWindShift(140, 20, 30) }), 70);
    expect(verdict).toEqual({ kind: 'holding', sinceMs: START_TIME_MS, sweepDeg: expect.closeTo(140, -1) });
  });

  test('does not extend back past an undetected drag to a position inside the located circle', () => {
    const getAngleDeg = (minute) => 170 * computeRamp(minute, 50, 50);
    const watch = startWatch({ getAngleDeg, getAnchor: createSlip(30, 40, 2) });
    expect(watch.getMinute(getVerdictAt(watch, 120).sinceMs)).toBeGreaterThan(40);
  });

  describe('after a reversal that located nothing', () => {
    const getRadiusM = (minute) => 35 - 70 * computeRamp(minute, 40, 4);

    test('is too early at first', () => {
      expect(getVerdictAt(startWatch({ getRadiusM }), 70)).toEqual({ kind: 'tooEarly' });
    });

    test('is holding only since the reversal', () => {
      const watch = startWatch({ getRadiusM });
      expect(watch.getMinute(getVerdictAt(watch, 160).sinceMs)).toBeGreaterThan(44);
    });
  });

  test('is not holding while a boat without yaw moves 20 m', () => {
    const watch = startWatch({ getAngleDeg: () => 0, getAnchor: createSlip(40, 30, 180) });
    expect(getVerdictAt(watch, 120)).toEqual({ kind: 'tooEarly' });
  });

  test('gives the distance, direction and time of an acknowledged creep', () => {
    const watch = startWatch({ getAnchor: createSlip(16, 30, 60) }).runUntilAlarm(150);
    const timeMs = watch.state.alarms.creep.raisedAtMs;
    watch.acknowledge();
    expect(getVerdictAt(watch, 200)).toEqual({
      kind: 'crept',
      distanceM: expect.closeTo(12, -1),
      bearingDeg: expect.closeTo(90, -1),
      timeMs,
    });
  });

  test('gives the whole distance of an outward run', () => {
    const verdict = getVerdictAt(startWatch({ getAnchor: createSlip(50, 40, 2) }), 50);
    expect(verdict).toMatchObject({ kind: 'dragged', distanceM: expect.closeTo(47, -1) });
  });

  test('is too early again after more chain', () => {
    const watch = startWatch({ getAnchor: createSlip(30, 40, 2) }).runUntil(45);
    watch.sendEvent('addChain', { lengthM: 10 });
    expect(getVerdictAt(watch, 50)).toEqual({ kind: 'tooEarly' });
  });

  test.each([
    ['paused', (watch) => watch.sendEvent('pause', { reason: 'pause' })],
    ['blind', (watch) => watch.tickAfter(90_000)],
    ['in a drag alarm', (watch) => watch.feedFixes(5, -70)],
  ])('is null while the watch is %s', (_name, interruptWatch) => {
    const watch = startWatch({}, { radiusM: 50 }).runUntil(36);
    interruptWatch(watch);
    expect(getHoldingVerdict(watch.state)).toBeNull();
  });
});

describe('the drift', () => {
  const getDriftingPoint = (minute) => ({ x: 18 * minute, y: -18 * minute });
  const SOUTH_EAST_DRIFT = { speedMps: expect.closeTo(0.42, 1), bearingDeg: expect.closeTo(135, -1) };

  test('gives the speed and the bearing', () => {
    expect(getDrift(createTrackWatch(getDriftingPoint).runUntil(2).state)).toEqual(SOUTH_EAST_DRIFT);
  });

  test('is known just after an analysis', () => {
    expect(getDrift(createTrackWatch(getDriftingPoint).runUntil(5.1).state)).toEqual(SOUTH_EAST_DRIFT);
  });

  test('ignores one stray fix', () => {
    const track = (minute) => (minute === 2 ? { x: 0, y: 0 } : getDriftingPoint(minute));
    expect(getDrift(createTrackWatch(track).runUntil(2).state)).toEqual(SOUTH_EAST_DRIFT);
  });

  test('is null for a boat that lies still', () => {
    expect(getDrift(startWatch({ getAngleDeg: () => 0 }).runUntil(2).state)).toBeNull();
  });

  test('is null without a current fix', () => {
    const watch = createTrackWatch(getDriftingPoint).runUntil(2);
    watch.tickAfter(20_000);
    expect(getDrift(watch.state)).toBeNull();
  });
});
