import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

function feedFixesWithOffset(watch, count, distanceM, offsetMs) {
  for (let index = 0; index < count; index += 1) {
    watch.feedFixes(1, distanceM, { timeMs: watch.getTimeMs() + 5000 + offsetMs });
  }
}

describe.each([HOUR_MS, -HOUR_MS, 20_000, -20_000])('after a clock step of %i ms', (stepMs) => {
  test('completes the outside count', () => {
    const watch = createTestWatch();
    watch.feedFixes(3, OUTSIDE_M);
    watch.moveClock(stepMs);
    watch.feedFixes(2, OUTSIDE_M);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });

  test('detects a drag from fixes that stay on satellite time', () => {
    const watch = createTestWatch();
    watch.feedFixes(3, INSIDE_M);
    watch.moveClock(stepMs);
    feedFixesWithOffset(watch, 5, OUTSIDE_M, -stepMs);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });

  test('detects a drag after a pause from fixes that stay on satellite time', () => {
    const watch = createTestWatch();
    watch.moveClock(stepMs);
    watch.sendEvent('pause', { reason: 'pause' });
    watch.sendEvent('resume');
    feedFixesWithOffset(watch, 5, OUTSIDE_M, -stepMs);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });

  test('ends a pause within 30 minutes', () => {
    const watch = createTestWatch();
    watch.sendEvent('pause', { reason: 'pause' });
    watch.feedFixesFor(10 * MINUTE_MS, INSIDE_M);
    watch.moveClock(stepMs);
    watch.feedFixesFor(20 * MINUTE_MS, INSIDE_M);
    expect(watch.getStatus()).toBe('active');
  });

  test('ends a silence within 2 minutes', () => {
    const watch = createDraggingWatch();
    watch.acknowledge();
    watch.moveClock(stepMs);
    watch.feedFixesFor(2 * MINUTE_MS, OUTSIDE_M);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });

  test('raises the blind alarm within 60 s', () => {
    const watch = createTestWatch();
    watch.moveClock(stepMs);
    for (let elapsedS = 0; elapsedS < 60; elapsedS += 1) watch.tickAfter(1000);
    expect(watch.listSoundingKinds()).toEqual(['blind']);
  });
});

test('keeps the track in order of time across a backward step', () => {
  const watch = createTestWatch();
  watch.feedFixes(2, INSIDE_M);
  watch.moveClock(-HOUR_MS);
  watch.feedFixes(2, INSIDE_M);
  const timesMs = watch.listRecords('trackPoint').map(({ fix }) => fix.timeMs);
  expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 5000, 10_000, 15_000]);
});

test('detects a drag after one future-dated fix', () => {
  const watch = createTestWatch();
  feedFixesWithOffset(watch, 1, INSIDE_M, 24 * HOUR_MS);
  watch.feedFixes(5, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('does not end a pause on a future-dated fix', () => {
  const watch = createTestWatch();
  watch.sendEvent('pause', { reason: 'pause' });
  feedFixesWithOffset(watch, 1, INSIDE_M, HOUR_MS);
  expect(watch.getStatus()).toBe('paused');
});

test('raises the blind alarm when the receiver repeats one future-dated fix', () => {
  const watch = createTestWatch();
  watch.feedFixes(13, INSIDE_M, { timeMs: watch.getTimeMs() + HOUR_MS });
  expect(watch.listSoundingKinds()).toEqual(['blind']);
});

test('counts every fix of a future-dated batch', () => {
  const watch = createTestWatch();
  const fixes = watch.collectFixes(Array(5).fill(OUTSIDE_M));
  watch.deliverFixes(fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + HOUR_MS })));
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('keeps fixes that lag by 10 s after a network fix dated now', () => {
  const watch = createTestWatch();
  watch.feedFixes(3, INSIDE_M, { accuracyM: 110 });
  for (let index = 0; index < 5; index += 1) {
    feedFixesWithOffset(watch, 1, OUTSIDE_M, -10_000);
    watch.deliverFixes([watch.createFix(INSIDE_M, { accuracyM: 110 })]);
  }
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test.each([16_000, HOUR_MS])('loses one fix to a receiver that lags by %i ms from the start', (lagMs) => {
  const watch = createTestWatch();
  feedFixesWithOffset(watch, 6, OUTSIDE_M, -lagMs);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('dates the fixes of a lagging receiver by the device clock', () => {
  const watch = createTestWatch();
  feedFixesWithOffset(watch, 3, INSIDE_M, -HOUR_MS);
  expect(watch.state.fix.timeMs).toBe(watch.getTimeMs());
});

describe('after a forward step that is reversed', () => {
  function createCorrectedWatch(sendEvents = () => undefined) {
    const watch = createTestWatch();
    watch.moveClock(48 * HOUR_MS);
    watch.feedFixes(3, INSIDE_M);
    sendEvents(watch);
    watch.moveClock(-48 * HOUR_MS);
    watch.feedFixes(1, INSIDE_M);
    return watch;
  }

  test('watch time is device time again', () => {
    const watch = createCorrectedWatch();
    expect(watch.state.nowMs).toBe(watch.getTimeMs());
  });

  test('a pause that began in between ends after 30 minutes', () => {
    const watch = createCorrectedWatch((steppedWatch) => steppedWatch.sendEvent('pause', { reason: 'pause' }));
    watch.feedFixesFor(30 * MINUTE_MS, INSIDE_M);
    expect(watch.getStatus()).toBe('active');
  });

  test('a creep alarm sounds on', () => {
    const watch = createCorrectedWatch((steppedWatch) => {
      const creep = { id: 'creep', kind: 'creep', raisedAtMs: 0, sound: 'repeating', isAcknowledged: false };
      steppedWatch.state = { ...steppedWatch.state, alarms: { creep } };
    });
    expect(watch.listSoundingKinds()).toEqual(['creep']);
  });

  test('the blind alarm comes within 60 s', () => {
    const watch = createCorrectedWatch();
    watch.tickAfter(MINUTE_MS);
    expect(watch.listSoundingKinds()).toEqual(['blind']);
  });
});
