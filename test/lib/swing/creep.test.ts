import { simulateNight } from '../../../dev/simulator/simulateNight';
import { createSettlingSwingHistory } from '../../../src/lib/swing/analyseSwing';
import { computePlaneDistanceM } from '../../../src/lib/swing/plane';
import {
  addNoise,
  analyseTrack,
  computeRamp,
  convertNightToTrack,
  createOscillation,
  createSlip,
  createSweep,
  createTrack,
  getErrorM,
  getYawAngleDeg,
} from './tracks';

const getSwingAngleDeg = createOscillation(150, 10);

const listCreeps = (motion, endMinute) => analyseTrack(addNoise(createTrack(motion), 1), endMinute).creeps;

describe('in steady wind', () => {
  test.each([8, 15, 25])('detects a creep of %d m/h within 20 m', (speedMPerHour) => {
    const [creep] = listCreeps({ getAngleDeg: getYawAngleDeg, getAnchor: createSlip(5 * speedMPerHour, 60, 300) }, 360);
    expect(((creep.minute - 60) * speedMPerHour) / 60).toBeLessThan(20);
  });

  test('detects a creep of 80 m/h within 45 m', () => {
    const [creep] = listCreeps({ getAngleDeg: getYawAngleDeg, getAnchor: createSlip(80, 60, 60) }, 120);
    expect(((creep.minute - 60) * 80) / 60).toBeLessThan(45);
  });

  test('ignores a movement towards the anchor', () => {
    const getRadiusM = (minute) => 55 - 25 * computeRamp(minute, 30, 120);
    expect(listCreeps({ getAngleDeg: getYawAngleDeg, getRadiusM }, 180)).toEqual([]);
  });

  test('ignores a movement within the circle of a located anchor', () => {
    const track = createTrack({
      getAngleDeg: getYawAngleDeg,
      getRadiusM: (minute) => 25 + 20 * computeRamp(minute, 30, 90),
    });
    const anchor = { position: { x: 0, y: 0 }, reachM: 50, isLocated: true };
    expect(analyseTrack(track, 150, { anchor }).creeps).toEqual([]);
  });

  test('reports the direction and speed of the creep', () => {
    const [{ from, to, durationMs }] = listCreeps(
      { getAngleDeg: getYawAngleDeg, getAnchor: createSlip(60, 0, 240) },
      240,
    );
    expect(to.y - from.y).toBeCloseTo(0, 0);
    expect((to.x - from.x) / (durationMs / 3_600_000)).toBeCloseTo(15, 0);
  });

  test('does not detect again after the anchor has stopped', () => {
    expect(listCreeps({ getAngleDeg: getYawAngleDeg, getAnchor: createSlip(16, 60, 60) }, 420)).toHaveLength(1);
  });

  test('detects again after further displacement of the same size', () => {
    const [first, second] = listCreeps({ getAngleDeg: getYawAngleDeg, getAnchor: createSlip(60, 60, 240) }, 300);
    expect(((second.minute - first.minute) * 15) / 60).toBeGreaterThan(computePlaneDistanceM(first.from, first.to));
  });

  test('ignores one step along the rode', () => {
    const getRadiusM = (minute) => 30 + 15 * computeRamp(minute, 120, 3);
    expect(listCreeps({ getAngleDeg: getYawAngleDeg, getRadiusM }, 360)).toEqual([]);
  });

  test('ignores a swing to the opposite side', () => {
    const getTurnAngleDeg = createSweep(180, 25, 120);
    expect(listCreeps({ getAngleDeg: (minute) => getTurnAngleDeg(minute) + getYawAngleDeg(minute) }, 360)).toEqual([]);
  });

  test('ignores a chain that straightens as the yaw grows', () => {
    const getLoad = (minute) => computeRamp(minute, 60, 90);
    const getAngleDeg = (minute) => getYawAngleDeg(minute) * (0.5 + getLoad(minute));
    expect(listCreeps({ getAngleDeg, getRadiusM: (minute) => 25 + 15 * getLoad(minute) }, 300)).toEqual([]);
  });

  test('ignores a chain that straightens after a stronger load from the other side', () => {
    const getAngleDeg = (minute) => (minute < 60 ? 180 + 1.5 * getYawAngleDeg(minute) : 0.6 * getYawAngleDeg(minute));
    const getRadiusM = (minute) => 30 + 20 * computeRamp(minute, 120, 60);
    expect(listCreeps({ getAngleDeg, getRadiusM }, 300)).toEqual([]);
  });

  test('detects a creep after a swing under the same load', () => {
    const getAngleDeg = (minute) => (minute < 60 ? 180 : 0) + getYawAngleDeg(minute);
    expect(listCreeps({ getAngleDeg, getAnchor: createSlip(20, 120, 60) }, 300)).toHaveLength(1);
  });

  test('ignores the 20 m that a falling tide adds to the scope in 6 hours', () => {
    const getRadiusM = (minute) => 30 + 20 * computeRamp(minute, 60, 360);
    expect(listCreeps({ getAngleDeg: getYawAngleDeg, getRadiusM }, 480)).toEqual([]);
  });

  test('ignores a return to an earlier position', () => {
    const getRadiusM = (minute) => 60 - 15 * computeRamp(minute, 30, 2) + 15 * computeRamp(minute, 240, 60);
    expect(listCreeps({ getAngleDeg: getYawAngleDeg, getRadiusM }, 420)).toEqual([]);
  });

  test('ignores the drift of a position with no yaw', () => {
    expect(analyseTrack(addNoise(createSlip(20, 0, 120), 1), 180).creeps).toEqual([]);
  });

  test('ignores a change of side during a gap', () => {
    const track = createTrack({ getAngleDeg: (minute) => getYawAngleDeg(minute) + (minute > 200 ? 180 : 0) });
    expect(analyseTrack((minute) => (minute <= 60 || minute > 660 ? track(minute) : null), 780).creeps).toEqual([]);
  });
});

describe('with a yaw that is too weak to show a load', () => {
  const getWeakYawAngleDeg = (minute) => 0.25 * getYawAngleDeg(minute);
  const listWeakYawCreeps = (motion) =>
    analyseTrack(createTrack({ getAngleDeg: getWeakYawAngleDeg, ...motion }), 480).creeps;

  test('detects a creep that lasts for hours', () => {
    expect(listWeakYawCreeps({ getAnchor: createSlip(40, 60, 300) })).toHaveLength(1);
  });

  test('ignores a chain that straightens by 30 m in 2 hours', () => {
    const getRadiusM = (minute) => 30 + 30 * computeRamp(minute, 180, 120);
    const getAngleDeg = (minute) => (getWeakYawAngleDeg(minute) * 35) / getRadiusM(minute);
    expect(listWeakYawCreeps({ getAngleDeg, getRadiusM })).toEqual([]);
  });

  test('ignores the 15 m that a falling tide adds to the scope in 6 hours', () => {
    expect(listWeakYawCreeps({ getRadiusM: (minute) => 30 + 15 * computeRamp(minute, 60, 360) })).toEqual([]);
  });

  test('ignores a wind that veers for hours', () => {
    const getAngleDeg = (minute) => 70 * computeRamp(minute, 60, 360) + getWeakYawAngleDeg(minute);
    expect(listWeakYawCreeps({ getAngleDeg })).toEqual([]);
  });
});

test.each([1, 2, 3, 4, 5])('ignores a tidal swing with GPS noise and no yaw, seed %d', (seed) => {
  const track = addNoise(createTrack({ getAngleDeg: createSweep(120, 360) }), 1, seed);
  expect(analyseTrack(track, 420).creeps).toEqual([]);
});

describe('while swinging', () => {
  test('detects a single slip of 8 m once', () => {
    expect(listCreeps({ getAngleDeg: getSwingAngleDeg, getAnchor: createSlip(8, 60, 1) }, 300)).toHaveLength(1);
  });

  test('ignores a displacement below 5 m', () => {
    expect(listCreeps({ getAngleDeg: getSwingAngleDeg, getAnchor: createSlip(4, 60, 1) }, 300)).toEqual([]);
  });

  test('ignores a shift of the centre that a change of radius explains', () => {
    const getRadiusM = (minute) => 30 + 8 * computeRamp(minute, 60, 1);
    expect(listCreeps({ getAngleDeg: getSwingAngleDeg, getRadiusM, getAnchor: createSlip(-8, 60, 1) }, 300)).toEqual(
      [],
    );
  });
});

describe.each([
  ['yawing', getYawAngleDeg],
  ['swinging', getSwingAngleDeg],
])('after a restart of a %s boat', (_name, getAngleDeg) => {
  function analyseWithMoreChain(startMinute) {
    const getRadiusM = (minute) => 30 + 20 * computeRamp(minute, startMinute, 4);
    const track = addNoise(createTrack({ getAngleDeg, getRadiusM }), 1);
    const history = createSettlingSwingHistory(120 * 60_000);
    return analyseTrack(track, 360, { history, startMinute: 120 });
  }

  test.each([115, 120, 130])('chain let out from minute %d gives no creep', (startMinute) => {
    expect(analyseWithMoreChain(startMinute).creeps).toEqual([]);
  });

  test.each([115, 120, 130])('chain let out from minute %d gives no wrong offer', (startMinute) => {
    expect(analyseWithMoreChain(startMinute).offers.filter((offer) => getErrorM(offer) > 2)).toEqual([]);
  });
});

describe('on simulated nights', () => {
  const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

  function detectFirstCreep(options) {
    const night = simulateNight({ ...options, durationS: 5 * 3600 });
    const track = convertNightToTrack(night);
    const [creep] = analyseTrack(track, 300, { ...night, intervalS: 10 }).creeps;
    return creep && { displacementM: Math.hypot(track(creep.minute).anchorX, track(creep.minute).anchorY) };
  }

  test('detects at least 17 of 20 creeps in steady wind within 30 m', () => {
    const creeps = SEEDS.map((seed) =>
      detectFirstCreep({ seed, weatherKind: 'steady', failureKind: 'creep', failureTimeS: 3600 }),
    );
    expect(
      creeps.filter((creep) => creep?.displacementM > 0 && creep.displacementM < 30).length,
    ).toBeGreaterThanOrEqual(17);
  });

  test('detects a creep in at most 1 of 20 land breezes that straighten 40 m of chain', () => {
    const boat = { boatLengthM: 10, depthM: 7, chainM: 40 };
    const creeps = SEEDS.map((seed) =>
      detectFirstCreep({ seed, boat, weatherKind: 'landBreeze', failureKind: 'none' }),
    );
    expect(creeps.filter(Boolean).length).toBeLessThanOrEqual(1);
  });
});
