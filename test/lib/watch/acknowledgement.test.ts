import { MINUTE_MS } from '../../../src/lib/time';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

function createSilencedWatch() {
  const watch = createDraggingWatch();
  watch.acknowledge();
  return watch;
}

test.each([
  [115_000, []],
  [120_000, ['drag']],
])('%i ms after the acknowledgement a boat that is still outside sounds %p', (durationMs, expectedKinds) => {
  const watch = createSilencedWatch();
  watch.feedFixesFor(durationMs, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(expectedKinds);
});

test('stays in the alarm state while the boat is outside', () => {
  const watch = createSilencedWatch();
  watch.feedFixes(3, OUTSIDE_M);
  expect(watch.getStatus()).toBe('alarm');
});

test('returns to active when acknowledged and then back inside', () => {
  const watch = createSilencedWatch();
  watch.feedFixes(2, INSIDE_M);
  expect(watch.getStatus()).toBe('active');
});

test('returns to active when back inside and then acknowledged', () => {
  const watch = createDraggingWatch();
  watch.feedFixes(2, INSIDE_M);
  watch.acknowledge();
  expect(watch.getStatus()).toBe('active');
});

test('logs one alarm for an episode that sounds several times', () => {
  const watch = createSilencedWatch();
  watch.feedFixesFor(3 * MINUTE_MS, OUTSIDE_M);
  watch.acknowledge();
  watch.feedFixesFor(3 * MINUTE_MS, OUTSIDE_M);
  expect(watch.listAlarms('drag')).toHaveLength(1);
});

test('sounds a second drag episode when the silence of the first ends', () => {
  const watch = createSilencedWatch();
  watch.feedFixes(2, INSIDE_M);
  watch.feedFixes(22, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('sounds a new kind at once during a silence', () => {
  const watch = createSilencedWatch();
  watch.tickAfter(MINUTE_MS);
  expect(watch.listSoundingKinds()).toEqual(['blind']);
});

test('silences every kind that was sounding', () => {
  const watch = createDraggingWatch();
  watch.tickAfter(MINUTE_MS);
  watch.acknowledge();
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('does not extend a silence at a second acknowledgement', () => {
  const watch = createSilencedWatch();
  watch.feedFixesFor(MINUTE_MS, OUTSIDE_M);
  watch.acknowledge();
  watch.feedFixesFor(MINUTE_MS, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('does not silence a drag by acknowledging the approach warning before it', () => {
  const watch = createTestWatch();
  watch.feedFixes(4, OUTSIDE_M);
  watch.acknowledge();
  watch.feedFixes(1, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('sounds a blind alarm again after 2 minutes without a fix', () => {
  const watch = createTestWatch();
  watch.tickAfter(MINUTE_MS);
  watch.acknowledge();
  watch.tickAfter(2 * MINUTE_MS);
  expect(watch.listSoundingKinds()).toEqual(['blind']);
});

test('leaves a kind sounding that the user was not shown', () => {
  const watch = createDraggingWatch();
  watch.sendEvent('battery', { levelPct: 9, isCharging: false });
  watch.sendEvent('acknowledge', { kinds: ['drag'] });
  expect(watch.listSoundingKinds()).toEqual(['battery']);
});

test('keeps one episode across a single cached fix inside the circle', () => {
  const watch = createSilencedWatch();
  watch.feedFixes(1, INSIDE_M);
  watch.feedFixes(10, OUTSIDE_M);
  expect(watch.listAlarms('drag')).toHaveLength(1);
});
