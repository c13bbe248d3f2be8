import { MINUTE_MS } from '../../../src/lib/time';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

/** Each fix is followed by a poll of the pedometer, as in the service. */
function feedSteps(watch, fixCount, recentStepCount, distanceM = INSIDE_M, speedMps = 0.1) {
  for (let index = 0; index < fixCount; index += 1) {
    watch.feedFixes(1, distanceM, { speedMps });
    watch.sendEvent('steps', { recentStepCount });
  }
}

/** The steps stay in the 20 s window for four polls, so the last one lies 15 s in the past. */
function createSuspendedWatch() {
  const watch = createTestWatch();
  feedSteps(watch, 4, 20);
  return watch;
}

function createBreachedWatch() {
  const watch = createSuspendedWatch();
  watch.acknowledge();
  feedSteps(watch, 5, 20, OUTSIDE_M);
  return watch;
}

const listSounds = (watch) => watch.listAlarms('suspended').map(({ sound }) => sound);

test.each([
  [14, 'active'],
  [15, 'suspended'],
])('with %i steps in 20 s the watch is %s', (stepCount, expectedStatus) => {
  const watch = createTestWatch();
  feedSteps(watch, 1, stepCount);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test.each([
  [0.7, 30, 3, 'suspended'],
  [2.5, 30, 3, 'suspended'],
  [1.2, 25, 3, 'active'],
  [0.6, 60, 3, 'active'],
  [2.6, 60, 3, 'active'],
  [1.2, 60, 0, 'active'],
])('at %d m/s for %i s with %i steps the watch is %s', (speedMps, durationS, stepCount, expectedStatus) => {
  const watch = createTestWatch();
  feedSteps(watch, 1 + durationS / 5, stepCount, INSIDE_M, speedMps);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test('does not count a gap in the fixes as time at walking speed', () => {
  const watch = createTestWatch();
  feedSteps(watch, 1, 0, INSIDE_M, 1.2);
  watch.moveClock(40_000);
  feedSteps(watch, 1, 2, INSIDE_M, 1.2);
  expect(watch.getStatus()).toBe('active');
});

test.each([false, true])('does not suspend in the alarm state (acknowledged: %p)', (isAcknowledged) => {
  const watch = createDraggingWatch();
  if (isAcknowledged) watch.acknowledge();
  feedSteps(watch, 10, 30, OUTSIDE_M, 1.2);
  expect(watch.state.suspension).toBeNull();
});

test('raises no drag alarm while suspended', () => {
  const watch = createSuspendedWatch();
  feedSteps(watch, 20, 20, OUTSIDE_M);
  expect(watch.listAlarms('drag')).toEqual([]);
});

test('chimes once for steps inside the alarm ring', () => {
  const watch = createSuspendedWatch();
  feedSteps(watch, 60, 20);
  expect(listSounds(watch)).toEqual(['chime']);
});

test.each([
  [50, ['chime', 'none']],
  [61, ['chime', 'chime']],
])('a second suspension after %i minutes gives the sounds %p', (minuteCount, expectedSounds) => {
  const watch = createSuspendedWatch();
  watch.feedFixesFor(minuteCount * MINUTE_MS, INSIDE_M);
  feedSteps(watch, 1, 20);
  expect(listSounds(watch)).toEqual(expectedSounds);
});

test('sounds at the outside count although the notice was acknowledged', () => {
  expect(createBreachedWatch().listSoundingKinds()).toEqual(['suspended']);
});

test('keeps the outside count from before the suspension', () => {
  const watch = createTestWatch({ startDistanceM: 39 });
  feedSteps(watch, 3, 0, OUTSIDE_M);
  feedSteps(watch, 2, 20, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['suspended']);
});

test('logs the notice and its alarm as one episode', () => {
  expect(createBreachedWatch().listAlarms('suspended')).toHaveLength(1);
});

test('raises a drag alarm when the skipper walks to the bow after the approach warning', () => {
  const watch = createTestWatch({ settings: { isApproachRepeated: true } });
  watch.feedFixes(3, 38);
  watch.acknowledge();
  feedSteps(watch, 5, 20, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test.each([
  [115, 'suspended'],
  [120, 'active'],
])('%i s after the last step inside the circle the watch is %s', (durationS, expectedStatus) => {
  const watch = createSuspendedWatch();
  watch.feedFixesFor((durationS - 15) * 1000, INSIDE_M);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test('detects a drag after it has resumed', () => {
  const watch = createSuspendedWatch();
  watch.feedFixesFor(2 * MINUTE_MS, INSIDE_M);
  watch.feedFixes(5, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('sounds again 2 minutes after an acknowledgement outside', () => {
  const watch = createBreachedWatch();
  watch.acknowledge();
  feedSteps(watch, 24, 1, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['suspended']);
});

test('resumes when the alarm is answered with a reset', () => {
  const watch = createBreachedWatch();
  watch.sendEvent('resetCentre');
  expect(watch.getStatus()).toBe('active');
});

test('becomes a drag alarm when the user says that the boat is moving', () => {
  const watch = createBreachedWatch();
  watch.sendEvent('confirmDrag');
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test.each([0, 3])('stops sounding after 2 minutes back aboard with %i steps per poll', (stepCount) => {
  const watch = createBreachedWatch();
  feedSteps(watch, 24, stepCount, INSIDE_M);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('resumes after 2 minutes with one step per window', () => {
  const watch = createSuspendedWatch();
  feedSteps(watch, 24, 1);
  expect(watch.getStatus()).toBe('active');
});

test('stays active after 30 minutes of steps that never stop', () => {
  const watch = createSuspendedWatch();
  feedSteps(watch, 720, 20);
  expect(watch.listChangeKinds()).toEqual(['suspended', 'resumed']);
});

test('records the start and the end of a suspension', () => {
  const watch = createSuspendedWatch();
  watch.feedFixesFor(2 * MINUTE_MS, INSIDE_M);
  expect(watch.listChangeKinds()).toEqual(['suspended', 'resumed']);
});
