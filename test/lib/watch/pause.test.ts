import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

describe.each([
  ['pause', 'paused'],
  ['weighAnchor', 'weighingStarted'],
])('with the reason %s', (reason, changeKind) => {
  function createPausedWatch() {
    const watch = createTestWatch();
    watch.sendEvent('pause', { reason });
    return watch;
  }

  test('stops a sounding alarm', () => {
    const watch = createDraggingWatch();
    watch.sendEvent('pause', { reason });
    expect(watch.listSoundingKinds()).toEqual([]);
  });

  test('raises no alarm of any kind', () => {
    const watch = createPausedWatch();
    watch.feedFixes(10, OUTSIDE_M);
    watch.sendEvent('steps', { recentStepCount: 30 });
    watch.sendEvent('battery', { levelPct: 5, isCharging: false });
    watch.sendEvent('locationAccess', { problem: 'locationOff' });
    watch.tickAfter(10 * MINUTE_MS);
    expect(watch.listRecords('alarmRaised')).toEqual([]);
  });

  test('keeps recording the track', () => {
    const watch = createPausedWatch();
    watch.feedFixes(3, OUTSIDE_M);
    expect(watch.listRecords('trackPoint')).toHaveLength(3);
  });

  test.each([
    [30 * MINUTE_MS - 1, 'paused'],
    [30 * MINUTE_MS, 'active'],
  ])('after %i ms the watch is %s', (durationMs, expectedStatus) => {
    const watch = createPausedWatch();
    watch.tickAfter(durationMs);
    expect(watch.getStatus()).toBe(expectedStatus);
  });

  test('raises the drag alarm after the usual count when it expires with the boat outside', () => {
    const watch = createPausedWatch();
    watch.feedFixesFor(31 * MINUTE_MS, OUTSIDE_M);
    expect(watch.listAlarms('drag')).toMatchObject([{ raisedAtMs: START_TIME_MS + 30 * MINUTE_MS + 20_000 }]);
  });

  test('raises the blind alarm 60 s after it expires without fixes', () => {
    const watch = createPausedWatch();
    watch.tickAfter(HOUR_MS);
    expect(watch.listAlarms('blind')).toMatchObject([{ raisedAtMs: START_TIME_MS + 31 * MINUTE_MS }]);
  });

  test('is not extended by a second request', () => {
    const watch = createPausedWatch();
    watch.tickAfter(20 * MINUTE_MS);
    watch.sendEvent('pause', { reason });
    watch.tickAfter(10 * MINUTE_MS);
    expect(watch.getStatus()).toBe('active');
  });

  test('records its start and its true end', () => {
    const watch = createPausedWatch();
    watch.tickAfter(HOUR_MS);
    expect(watch.listRecords('change')).toMatchObject([
      { kind: changeKind, timeMs: START_TIME_MS },
      { kind: 'resumed', timeMs: START_TIME_MS + 30 * MINUTE_MS },
    ]);
  });
});

test('restarts the outside count after a pause', () => {
  const watch = createTestWatch();
  watch.feedFixes(4, OUTSIDE_M);
  watch.sendEvent('pause', { reason: 'pause' });
  watch.sendEvent('resume');
  watch.feedFixes(4, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('does not carry a silence across a pause', () => {
  const watch = createDraggingWatch();
  watch.acknowledge();
  watch.sendEvent('pause', { reason: 'pause' });
  watch.sendEvent('resume');
  watch.feedFixes(5, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('does not postpone the blind alarm at a resume without a pause', () => {
  const watch = createTestWatch();
  watch.feedFixes(1, INSIDE_M);
  watch.moveClock(50_000);
  watch.sendEvent('resume');
  watch.tickAfter(10_000);
  expect(watch.getStatus()).toBe('blind');
});
