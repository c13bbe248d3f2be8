import { MINUTE_MS } from '../../../src/lib/time';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

const getFirstDragTimeS = (watch) => (watch.listAlarms('drag')[0].raisedAtMs - START_TIME_MS) / 1000;

describe('cached and sparse fixes', () => {
  test('sound after 50 s outside when every fifth fix is a cached position inside', () => {
    const watch = createTestWatch();
    for (let index = 0; index < 4; index += 1) {
      watch.feedFixes(4, OUTSIDE_M);
      watch.feedFixes(1, INSIDE_M);
    }
    expect(getFirstDragTimeS(watch)).toBe(55);
  });

  test('sound at the second outside fix when one fix per 100 s is usable', () => {
    const watch = createTestWatch();
    for (let index = 0; index < 3; index += 1) {
      watch.feedFixes(19, OUTSIDE_M, { accuracyM: 65 });
      watch.feedFixes(1, OUTSIDE_M);
    }
    expect(getFirstDragTimeS(watch)).toBe(200);
  });

  test.each([0, 1, 2, 3, 4])(
    'sound for a drag past 100 m with a cached fix at each index %i of five',
    (cachedIndex) => {
      const watch = createTestWatch({ radiusM: 90 });
      for (let index = 0; index < 60; index += 1) watch.feedFixes(1, index % 5 === cachedIndex ? 0 : 2.5 * index);
      expect(watch.listSoundingKinds()).toContain('drag');
    },
  );

  test('sound when runs of cached fixes make the true position look like a jump', () => {
    const watch = createTestWatch({ radiusM: 90 });
    for (let index = 0; index < 3; index += 1) {
      watch.feedFixes(4, 0);
      watch.feedFixes(10, 150);
    }
    expect(watch.listSoundingKinds()).toContain('blind');
  });

  test('do not sound when the outside fixes are a minority', () => {
    const watch = createTestWatch();
    for (let index = 0; index < 20; index += 1) {
      watch.feedFixes(2, OUTSIDE_M);
      watch.feedFixes(4, INSIDE_M);
    }
    expect(watch.listAlarms('drag')).toEqual([]);
  });
});

describe('a position jump', () => {
  test('of 1 km for 30 s raises no alarm', () => {
    const watch = createTestWatch();
    watch.feedFixes(6, 1000);
    watch.feedFixesFor(3 * MINUTE_MS, INSIDE_M);
    expect(watch.listRecords('alarmRaised')).toEqual([]);
  });

  test('to 0°, 0° stays out of the track', () => {
    const watch = createTestWatch();
    watch.feedFixes(1, 0, { lat: 0, lon: 0 });
    expect(watch.listRecords('trackPoint')).toEqual([]);
  });

  test('that lasts 2 minutes sounds the blind alarm with its cause', () => {
    const watch = createTestWatch();
    watch.feedFixes(25, 40_000);
    expect(watch.listSoundingKinds()).toEqual(['blind']);
    expect(watch.state.blind.cause).toBe('jump');
  });

  test('counts after 2 minutes', () => {
    const watch = createTestWatch();
    watch.feedFixes(29, 40_000);
    expect(watch.listSoundingKinds()).toContain('drag');
  });

  test('within a wide circle sounds until it is acknowledged', () => {
    const watch = createTestWatch({ radiusM: 300 });
    watch.feedFixesFor(4 * MINUTE_MS, 150);
    expect(watch.listSoundingKinds()).toEqual(['blind']);
  });

  test('of one fix after an outage does not prolong the blind alarm', () => {
    const watch = createTestWatch();
    watch.tickAfter(61_000);
    watch.feedFixes(1, 2000);
    watch.feedFixes(1, INSIDE_M);
    expect(watch.listSoundingKinds()).toEqual([]);
  });

  test('is no jump if the receiver reports the speed', () => {
    const watch = createTestWatch();
    watch.feedFixes(1, 110, { speedMps: 20 });
    expect(watch.listRecords('trackPoint')).toHaveLength(1);
  });

  test('is no jump after a gap that explains the distance', () => {
    const watch = createTestWatch();
    watch.moveClock(4 * MINUTE_MS);
    watch.feedFixes(5, 150);
    expect(watch.listSoundingKinds()).toEqual(['drag']);
  });
});
