// Whole tracks through the engine: which movements sound, and with which cause.
import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { computeDefaultRadiusM } from '../../../src/lib/watch/circle';
import { CENTRE } from '../../support/watchConstants';
import {
  addNoise,
  addSwell,
  computeRamp,
  createSlip,
  createSweep,
  createTrack,
  createTrackWatch,
  createWindShift,
  getYawAngleDeg,
} from './tracks';

/** From minute 40 the anchor drags `distanceM`. */
function createDrag({ speedMps = 0.3, distanceM = 100, getAngleDeg = getYawAngleDeg } = {}) {
  return createTrack({ getAngleDeg, getAnchor: createSlip(distanceM, 40, distanceM / speedMps / 60) });
}

const getDisplacementM = (watch, speedMps) =>
  (watch.getMinute(watch.state.alarms.drag.raisedAtMs) - 40) * 60 * speedMps;

describe('an outward run inside a wide circle', () => {
  test.each([0.05, 0.3, 0.8])('at %d m/s sounds within 30 m', (speedMps) => {
    const watch = createTrackWatch(addNoise(createDrag({ speedMps }), 1)).runUntilAlarm(60);
    expect(getDisplacementM(watch, speedMps)).toBeLessThan(30);
  });

  test('has the cause outward', () => {
    expect(createTrackWatch(createDrag()).runUntilAlarm(60).state.alarms.drag.cause).toBe('outward');
  });

  test('sounds although the boat stops yawing', () => {
    const getAngleDeg = (minute) => getYawAngleDeg(minute) * (1 - computeRamp(minute, 40, 0.5));
    expect(getDisplacementM(createTrackWatch(createDrag({ getAngleDeg })).runUntilAlarm(60), 0.3)).toBeLessThan(30);
  });

  test('sounds for a boat that never yaws if the chain is known', () => {
    const watch = createTrackWatch(createDrag({ getAngleDeg: () => 0 }), { chainM: 36 }).runUntilAlarm(60);
    expect(getDisplacementM(watch, 0.3)).toBeLessThan(35);
  });

  test('sounds although every fifth fix is a cached position', () => {
    const track = createDrag();
    const watch = createTrackWatch((minute) =>
      track(Math.round(minute * 12) % 5 === 4 ? Math.min(minute, 40) : minute),
    );
    expect(getDisplacementM(watch.runUntilAlarm(60), 0.3)).toBeLessThan(30);
  });

  test('keeps sounding after the boat has stopped', () => {
    expect(
      createTrackWatch(createDrag({ distanceM: 30 }))
        .runUntil(55)
        .listSoundingKinds(),
    ).toEqual(['drag']);
  });

  describe('once acknowledged', () => {
    function runAcknowledged(track, durationMinutes) {
      const watch = createTrackWatch(track).runUntilAlarm(60);
      watch.acknowledge();
      return watch.runUntil(watch.getMinute(watch.getTimeMs()) + durationMinutes);
    }

    test('returns after 2 minutes if it continues', () => {
      expect(runAcknowledged(createDrag(), 2.1).listSoundingKinds()).toEqual(['drag']);
    });

    test('is one episode while it continues', () => {
      expect(runAcknowledged(createDrag(), 6).listMovementAlarms()).toHaveLength(1);
    });

    test.each([25, 40])('stays silent if the anchor resets after %i m', (distanceM) => {
      expect(runAcknowledged(createDrag({ distanceM }), 90).listSoundingKinds()).toEqual([]);
    });

    test('sounds again when the anchor breaks out again', () => {
      const getAnchor = (minute) => ({ x: createSlip(25, 40, 1.5)(minute).x + createSlip(30, 52, 2)(minute).x, y: 0 });
      const watch = runAcknowledged(createTrack({ getAngleDeg: getYawAngleDeg, getAnchor }), 14);
      expect(watch.listAlarms('drag')).toHaveLength(2);
    });
  });
});

describe('a holding anchor raises no movement alarm', () => {
  const getYawingPoint = createTrack({ getAngleDeg: getYawAngleDeg });
  const listMovementAlarms = (track, endMinute, setup = {}) =>
    createTrackWatch(track, setup).runUntil(endMinute).listMovementAlarms();

  test('in a wind reversal of 4 minutes', () => {
    const track = (minute) => {
      const { x, y } = getYawingPoint(minute);
      return { x: x * (1 - 2 * computeRamp(minute, 40, 4)), y };
    };
    expect(listMovementAlarms(track, 90)).toEqual([]);
  });

  test.each([0.3, 1.5])('when the position jumps 35 m outwards for %d minutes', (durationMinutes) => {
    const getAnchor = (minute) => ({ x: minute > 40 && minute < 40 + durationMinutes ? 35 : 0, y: 0 });
    expect(listMovementAlarms(createTrack({ getAngleDeg: getYawAngleDeg, getAnchor }), 55)).toEqual([]);
  });

  test('in a wind shift on the default circle', () => {
    const track = createTrack({ getAngleDeg: createWindShift(180, 20, 30) });
    expect(listMovementAlarms(track, 70, { radiusM: computeDefaultRadiusM(10) })).toEqual([]);
  });

  test.each([1.5, 4])('in a slow swing with a swell of %d m', (amplitudeM) => {
    const track = createTrack({ getAngleDeg: createSweep(90, 120), getRadiusM: () => 25 });
    expect(listMovementAlarms(addSwell(track, 0, amplitudeM), 120)).toEqual([]);
  });

  test('when the stream carries the boat over it', () => {
    const track = addSwell((minute) => ({ x: 20 - 40 * computeRamp(minute, 20, 80), y: 0 }), 90);
    expect(listMovementAlarms(track, 120, { radiusM: 33, chainM: 24 })).toEqual([]);
  });

  test('for a buoy that crosses its mooring ring in swell', () => {
    const track = (minute) => ({ x: 21 * Math.cos(Math.PI * computeRamp(minute, 40, 150)), y: 0 });
    expect(listMovementAlarms(addNoise(addSwell(track, 90, 1), 0.5), 210, { radiusM: 60 })).toEqual([]);
  });

  test.each([15, 30])('after the boat is moved %i m downwind during a pause', (distanceM) => {
    const watch = createTrackWatch(createDrag({ distanceM })).runUntil(39);
    watch.sendEvent('pause', { reason: 'pause' });
    watch.runUntil(50).sendEvent('resume');
    expect(watch.runUntil(150).listMovementAlarms()).toEqual([]);
  });
});

test('a pause in which the boat only yaws keeps the history', () => {
  const watch = createTrackWatch(createTrack({ getAngleDeg: getYawAngleDeg })).runUntil(39.7);
  const { swingHistory } = watch.state;
  watch.sendEvent('pause', { reason: 'pause' });
  watch.runUntil(41.2).sendEvent('resume');
  expect(watch.state.swingHistory.blocks).toEqual(expect.arrayContaining(swingHistory.blocks));
});

describe('an exit from a small circle', () => {
  const getWindShiftAngleDeg = createWindShift(180, 20, 30);
  const runToExit = (motion) => createTrackWatch(addNoise(createTrack(motion), 1), { radiusM: 50 }).runUntilAlarm(300);

  test.each([
    ['a wind shift', getWindShiftAngleDeg],
    ['a tide', createWindShift(180, 20, 240)],
  ])('in %s has the cause swing', (_name, getAngleDeg) => {
    expect(runToExit({ getAngleDeg }).state.alarms.drag.cause).toBe('swing');
  });

  test('in a swing offers the anchor as the centre', () => {
    const { offer } = runToExit({ getAngleDeg: getWindShiftAngleDeg }).state.swing;
    expect(computeDistanceM(CENTRE, offer.position)).toBeLessThan(2);
  });

  test('in a swing stops sounding when the offer is accepted', () => {
    const watch = runToExit({ getAngleDeg: getWindShiftAngleDeg });
    watch.sendEvent('answerOffer', { estimateId: watch.state.swing.offer.id, isAccepted: true });
    expect(watch.runUntil(60).listSoundingKinds()).toEqual([]);
  });

  test('in a swing keeps sounding when the boat leaves the arc inside the circle', () => {
    const getRadiusM = (minute) => 35 + 10 * computeRamp(minute, 70, 20);
    const getAngleDeg = (minute) => getWindShiftAngleDeg(minute) - 180 * computeRamp(minute, 50, 15);
    const watch = runToExit({ getAngleDeg, getRadiusM });
    const { id } = watch.state.alarms.drag;
    expect(watch.runUntil(95).state.alarms.drag).toMatchObject({ id, isAcknowledged: false });
  });

  test.each([0, 90, 180, 270])('in a step to %i° from a located anchor has the cause outside', (angleDeg) => {
    const track = createTrack({
      getAngleDeg: (minute) => (minute <= 35 ? createSweep(120, 35)(minute) : angleDeg),
      getRadiusM: (minute) => (minute <= 35 ? 18 : 75),
    });
    expect(createTrackWatch(track, { radiusM: 40 }).runUntilAlarm(40).state.alarms.drag.cause).toBe('outside');
  });

  test('on an arc far from the Classic centre has the cause outside', () => {
    const getAngleDeg = (minute) => 180 - 180 * computeRamp(minute, 1, 8);
    const track = createTrack({ getAngleDeg, getAnchor: () => ({ x: 40, y: 0 }) });
    const watch = createTrackWatch(track, { radiusM: 46, chainM: 36 }).runUntilAlarm(10);
    expect(watch.state.alarms.drag.cause).toBe('outside');
  });

  test('in a drag during a wind shift does not have the cause swing', () => {
    const getAnchor = (minute) => ({ x: 0, y: 60 * computeRamp(minute, 33, 2) });
    expect(runToExit({ getAngleDeg: getWindShiftAngleDeg, getAnchor }).state.alarms.drag.cause).not.toBe('swing');
  });

  test('in a swing sounds again at once when a drag follows, even if silenced', () => {
    const watch = runToExit({ getAngleDeg: getWindShiftAngleDeg, getAnchor: createSlip(-60, 55, 2) }).runUntil(55);
    watch.acknowledge();
    const { alarms, swing } = watch.runUntil(56).state;
    expect({ ...alarms.drag, offer: swing.offer }).toMatchObject({
      cause: 'outside',
      isAcknowledged: false,
      offer: null,
    });
  });
});

test('the state that is written on every fix stays below 5 KB', () => {
  const watch = createTrackWatch(addNoise(createTrack({ getAngleDeg: getYawAngleDeg }), 1)).runUntil(64.9);
  expect(JSON.stringify(watch.state.swing).length).toBeLessThan(5000);
});
