import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, START_TIME_MS } from '../../support/watchConstants';

const POOR_ACCURACY = { accuracyM: 80 };

test.each([
  [59_999, 'active'],
  [60_000, 'blind'],
])('after %i ms without a fix the watch is %s', (durationMs, expectedStatus) => {
  const watch = createTestWatch();
  watch.feedFixes(1, INSIDE_M);
  watch.tickAfter(durationMs);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test.each([
  [115, 'active'],
  [120, 'blind'],
])('%i s after the first of only inaccurate fixes the watch is %s', (durationS, expectedStatus) => {
  const watch = createTestWatch();
  watch.feedFixes(1 + durationS / 5, INSIDE_M, POOR_ACCURACY);
  expect(watch.getStatus()).toBe(expectedStatus);
});

test('restarts the 2 minutes at a usable fix', () => {
  const watch = createTestWatch();
  watch.feedFixes(23, INSIDE_M, POOR_ACCURACY);
  watch.feedFixes(1, INSIDE_M);
  watch.feedFixes(23, INSIDE_M, POOR_ACCURACY);
  expect(watch.listAlarms('blind')).toEqual([]);
});

test('stops at the first usable fix without an acknowledgement', () => {
  const watch = createTestWatch();
  watch.tickAfter(MINUTE_MS);
  watch.feedFixes(1, INSIDE_M);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('continues as one episode when only inaccurate fixes return', () => {
  const watch = createTestWatch();
  watch.tickAfter(MINUTE_MS);
  watch.feedFixesFor(5 * MINUTE_MS, INSIDE_M, POOR_ACCURACY);
  expect(watch.listAlarms('blind')).toEqual([watch.state.alarms.blind]);
});

test('logs an unobserved gap with the time of its deadline', () => {
  const watch = createTestWatch();
  watch.moveClock(HOUR_MS);
  watch.feedFixes(1, INSIDE_M);
  expect(watch.listAlarms('blind')).toMatchObject([{ raisedAtMs: START_TIME_MS + MINUTE_MS }]);
});

test('names poor accuracy as the cause', () => {
  const watch = createTestWatch();
  watch.feedFixes(25, INSIDE_M, POOR_ACCURACY);
  expect(watch.state.blind.cause).toBe('poorAccuracy');
});

test.each(['permissionRevoked', 'locationOff'])('is raised at once with the cause %s', (problem) => {
  const watch = createTestWatch();
  watch.sendEvent('locationAccess', { problem });
  expect(watch.getStatus()).toBe('blind');
  expect(watch.state.blind.cause).toEqual(problem);
});

test('keeps sounding after access returns, until a fix arrives', () => {
  const watch = createTestWatch();
  watch.sendEvent('locationAccess', { problem: 'locationOff' });
  watch.sendEvent('locationAccess', { problem: null });
  expect(watch.listSoundingKinds()).toEqual(['blind']);
});

test('counts the 60 s from an inaccurate fix that arrives after a pause has expired', () => {
  const watch = createTestWatch();
  watch.sendEvent('pause', { reason: 'pause' });
  watch.moveClock(30 * MINUTE_MS + 52_000);
  watch.feedFixes(3, INSIDE_M, POOR_ACCURACY);
  expect(watch.listAlarms('blind')).toEqual([]);
});
