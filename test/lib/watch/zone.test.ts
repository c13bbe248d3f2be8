import { projectToLatLon } from '../../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../../src/lib/time';
import { getNearestLimit } from '../../../src/lib/watch/boundary';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE } from '../../support/watchConstants';

/** With the 10 m boat, the limit of the rocks lies 20 m east of the centre. */
const TOUCHING_M = 21;
const CLEAR_M = 19;

function createZone(name, westM, eastM, centre = CENTRE) {
  const points = [
    { x: westM, y: -60 },
    { x: eastM, y: -60 },
    { x: eastM, y: 60 },
    { x: westM, y: 60 },
  ];
  return { id: name, name, corners: points.map((point) => projectToLatLon(centre, point)) };
}

const createWatchWithRocks = (centre = CENTRE) =>
  createTestWatch({ centre, setup: { zones: [createZone('Rocks', 25, 80, centre)] } });

function createAlarmingWatch() {
  const watch = createWatchWithRocks();
  watch.feedFixes(5, TOUCHING_M);
  return watch;
}

describe.each([CENTRE, { lat: -16.8, lon: 179.9996 }, { lat: 80, lon: 15 }])('at $lat, $lon', (centre) => {
  test.each([
    [CLEAR_M, []],
    [TOUCHING_M, ['zone']],
    [31, ['zone']],
    [-30, []],
  ])('five fixes %i m east sound %p', (distanceM, expectedKinds) => {
    const watch = createWatchWithRocks(centre);
    watch.feedFixes(5, distanceM);
    expect(watch.listSoundingKinds()).toEqual(expectedKinds);
  });
});

test('a 15 s spike into an area sounds nothing', () => {
  const watch = createWatchWithRocks();
  watch.feedFixes(3, 30);
  watch.feedFixes(20, 0);
  expect(watch.listAlarms('zone')).toEqual([]);
});

test('sounds although every fifth fix lies clear of the area', () => {
  const watch = createWatchWithRocks();
  for (let index = 0; index < 3; index += 1) {
    watch.feedFixes(4, TOUCHING_M);
    watch.feedFixes(1, 0);
  }
  expect(watch.listSoundingKinds()).toEqual(['zone']);
});

test('the alarm names the area', () => {
  expect(createAlarmingWatch().state.alarms.zone.zone.name).toBe('Rocks');
});

test('the watch is in the alarm state', () => {
  expect(createAlarmingWatch().getStatus()).toBe('alarm');
});

test('sounds on after the boat swings clear', () => {
  const watch = createAlarmingWatch();
  watch.feedFixes(10, 0);
  expect(watch.listSoundingKinds()).toEqual(['zone']);
});

test('returns 2 minutes after the acknowledgement', () => {
  const watch = createAlarmingWatch();
  watch.acknowledge();
  watch.feedFixesFor(2 * MINUTE_MS, TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual(['zone']);
});

test('ends when acknowledged and clear', () => {
  const watch = createAlarmingWatch();
  watch.acknowledge();
  watch.feedFixes(2, CLEAR_M);
  expect(watch.getStatus()).toBe('active');
});

test('ends when the area is removed', () => {
  const watch = createAlarmingWatch();
  watch.sendEvent('editZones', { zones: [] });
  expect(watch.getStatus()).toBe('active');
});

test('another area sounds during the silence of the first', () => {
  const watch = createTestWatch({ setup: { zones: [createZone('Rocks', 25, 80), createZone('Shoal', -80, -25)] } });
  watch.feedFixes(5, TOUCHING_M);
  watch.acknowledge();
  watch.feedFixes(2, 0);
  watch.feedFixes(5, -TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual(['zone']);
});

test('the same area stays silent for the promised 2 minutes', () => {
  const watch = createAlarmingWatch();
  watch.acknowledge();
  watch.feedFixes(2, 0);
  watch.feedFixes(5, TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual([]);
});

test('entering an area during a suspension sounds the suspended alarm', () => {
  const watch = createWatchWithRocks();
  watch.sendEvent('steps', { recentStepCount: 20 });
  watch.feedFixes(5, TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual(['suspended']);
});

test('entering an area ends the silence of a suspended alarm from the ring', () => {
  const watch = createWatchWithRocks();
  watch.sendEvent('steps', { recentStepCount: 20 });
  watch.feedFixes(5, -55);
  watch.acknowledge();
  watch.feedFixes(5, TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual(['suspended']);
});

test('areas stay where they are when the centre moves', () => {
  const watch = createWatchWithRocks();
  watch.feedFixes(1, -20);
  watch.sendEvent('resetCentre');
  watch.feedFixes(5, TOUCHING_M);
  expect(watch.listSoundingKinds()).toEqual(['zone']);
});

test.each([
  [10, 10, 'Rocks'],
  [-30, 20, undefined],
])('%i m east the nearest limit is %i m away, at %p', (distanceM, expectedMarginM, expectedName) => {
  const watch = createWatchWithRocks();
  watch.feedFixes(1, distanceM);
  const { marginM, zone } = getNearestLimit(watch.state);
  expect(marginM).toBeCloseTo(expectedMarginM, 1);
  expect(zone?.name).toBe(expectedName);
});
