import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { getCentreDistanceM } from '../../../src/lib/watch/boundary';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const SHORE_M = 100;

function createWatchAshore(durationMs = HOUR_MS) {
  const watch = createTestWatch();
  watch.feedFixes(1, INSIDE_M);
  watch.sendEvent('goAshore', { durationMs });
  watch.feedFixes(12, SHORE_M);
  return watch;
}

test('the watch is suspended', () => {
  expect(createWatchAshore().getStatus()).toBe('suspended');
});

test('the boat keeps its last position', () => {
  expect(getCentreDistanceM(createWatchAshore().state)).toBeCloseTo(INSIDE_M);
});

test('no fix from ashore is recorded', () => {
  expect(createWatchAshore().listRecords('trackPoint')).toHaveLength(1);
});

test('missing fixes sound nothing', () => {
  const watch = createWatchAshore();
  watch.tickAfter(50 * MINUTE_MS);
  expect(watch.listRecords('alarmRaised')).toEqual([]);
});

test('a low battery still sounds', () => {
  const watch = createWatchAshore();
  watch.sendEvent('battery', { levelPct: 9, isCharging: false });
  expect(watch.listSoundingKinds()).toEqual(['battery']);
});

test.each([
  [24, 'suspended'],
  [25, 'active'],
])('after %i fixes back inside the circle the watch is %s', (fixCount, expectedStatus) => {
  const watch = createWatchAshore();
  watch.feedFixes(fixCount, INSIDE_M);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test('re-arming chimes', () => {
  const watch = createWatchAshore();
  watch.feedFixes(25, INSIDE_M);
  expect(watch.state.alarms.rearmed.sound).toBe('chime');
});

test('passing through the circle does not re-arm', () => {
  const watch = createWatchAshore();
  watch.feedFixes(20, INSIDE_M);
  watch.feedFixes(2, OUTSIDE_M);
  watch.feedFixes(20, INSIDE_M);
  expect(watch.getStatus()).toBe('suspended');
});

test.each([
  [14, 'suspended'],
  [15, 'active'],
])('a phone that has not left after %i minutes leaves the watch %s', (minuteCount, expectedStatus) => {
  const watch = createTestWatch();
  watch.sendEvent('goAshore', { durationMs: HOUR_MS });
  watch.feedFixesFor(minuteCount * MINUTE_MS, INSIDE_M);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test('resuming outside the circle raises the drag alarm', () => {
  const watch = createWatchAshore();
  watch.sendEvent('resume');
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('an old fix from the shore raises no drag alarm on return', () => {
  const watch = createWatchAshore();
  watch.moveClock(20 * MINUTE_MS);
  watch.sendEvent('resume');
  watch.feedFixes(1, INSIDE_M);
  expect(watch.listAlarms('drag')).toEqual([]);
});

test('chimes at the chosen time', () => {
  const watch = createWatchAshore();
  watch.tickAfter(59 * MINUTE_MS);
  expect(watch.state.alarms.overdue.sound).toBe('chime');
});

test('sounds 10 minutes later although the chime was dismissed', () => {
  const watch = createWatchAshore();
  watch.tickAfter(59 * MINUTE_MS);
  watch.acknowledge();
  watch.tickAfter(10 * MINUTE_MS);
  expect(watch.listSoundingKinds()).toEqual(['overdue']);
});

test('more time counts from now once the chosen time has passed', () => {
  const watch = createWatchAshore();
  watch.tickAfter(80 * MINUTE_MS);
  watch.sendEvent('extendAway', { durationMs: HOUR_MS });
  expect(watch.state.away.returnByMs).toBe(watch.getTimeMs() + HOUR_MS);
});

test('more time ends the alarm', () => {
  const watch = createWatchAshore();
  watch.tickAfter(80 * MINUTE_MS);
  watch.sendEvent('extendAway', { durationMs: HOUR_MS });
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('the time to be back is at most 12 hours ahead', () => {
  const watch = createWatchAshore(12 * HOUR_MS);
  watch.sendEvent('extendAway', { durationMs: HOUR_MS });
  expect(watch.state.away.returnByMs).toBe(watch.getTimeMs() + 12 * HOUR_MS);
});

test('answering the carried-phone alarm leaves the boat where the steps began', () => {
  const watch = createTestWatch();
  watch.feedFixes(1, INSIDE_M);
  watch.sendEvent('steps', { recentStepCount: 20 });
  watch.feedFixes(5, SHORE_M);
  watch.sendEvent('goAshore', { durationMs: HOUR_MS });
  expect(getCentreDistanceM(watch.state)).toBeCloseTo(INSIDE_M);
});

test('the centre cannot be reset to the shore', () => {
  const watch = createWatchAshore();
  const { circle } = watch.state;
  watch.sendEvent('resetCentre');
  expect(watch.state.circle).toBe(circle);
});

test('a phone that has already left without steps leaves the boat at the centre', () => {
  const watch = createTestWatch();
  watch.feedFixes(5, SHORE_M);
  watch.sendEvent('goAshore', { durationMs: HOUR_MS });
  expect(getCentreDistanceM(watch.state)).toBe(0);
});

test("an old fix from the shore does not become the boat's on return", () => {
  const watch = createWatchAshore();
  watch.moveClock(20 * MINUTE_MS);
  watch.sendEvent('resume');
  expect(getCentreDistanceM(watch.state)).toBeCloseTo(INSIDE_M);
});

describe.each([HOUR_MS, 48 * HOUR_MS])('after a forward clock step of %i ms that is reversed', (stepMs) => {
  function stepClockAndReverse(watch, sendEvents = () => undefined) {
    watch.moveClock(stepMs);
    watch.feedFixes(3, SHORE_M);
    sendEvents();
    watch.moveClock(-stepMs);
    watch.feedFixes(1, SHORE_M);
  }

  test('the time to be back is unchanged', () => {
    const watch = createWatchAshore(3 * HOUR_MS);
    const { returnByMs } = watch.state.away;
    stepClockAndReverse(watch);
    expect(watch.state.away.returnByMs).toBe(returnByMs);
  });

  test('the overdue alarm that the step raised has ended', () => {
    const watch = createWatchAshore(30 * MINUTE_MS);
    stepClockAndReverse(watch);
    expect(watch.state.alarms.overdue).toBeUndefined();
  });

  test('more time that was counted from the stepped clock is not extended', () => {
    const watch = createWatchAshore(30 * MINUTE_MS);
    stepClockAndReverse(watch, () => watch.sendEvent('extendAway', { durationMs: HOUR_MS }));
    expect(watch.state.away.returnByMs).toBe(watch.getTimeMs() - 5000 + HOUR_MS);
  });

  test('a time ashore that began on the stepped clock is not extended', () => {
    const watch = createTestWatch();
    stepClockAndReverse(watch, () => watch.sendEvent('goAshore', { durationMs: HOUR_MS }));
    expect(watch.state.away.returnByMs).toBe(watch.getTimeMs() - 5000 + HOUR_MS);
  });
});

test.each([20, 90])(
  'a backward clock step after %i minutes without a fix does not extend the time ashore',
  (minuteCount) => {
    const watch = createWatchAshore(3 * HOUR_MS);
    watch.tickAfter(minuteCount * MINUTE_MS);
    watch.tickAfter(-HOUR_MS);
    watch.tickAfter((180 - minuteCount) * MINUTE_MS);
    expect(watch.state.alarms.overdue).toBeDefined();
  },
);
