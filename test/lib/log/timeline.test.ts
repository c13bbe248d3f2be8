import { computeDestination } from '../../../src/lib/geo/geodesy';
import { buildTimeline } from '../../../src/lib/log/timeline';
import { CENTRE } from '../../support/watchConstants';

const createChange = (kind, timeMs) => ({ kind, timeMs, circle: { centre: CENTRE, radiusM: 40 } });
const buildEvents = (fields) =>
  buildTimeline({
    startPosition: computeDestination(CENTRE, 28, 90),
    startedAtMs: 100,
    changes: [createChange('started', 100), createChange('ended', 300)],
    alarms: [],
    drops: [],
    ...fields,
  });
const selectEvents = (type, fields) => buildEvents(fields).filter((event) => event.type === type);

test('merges alarms and changes in order of time', () => {
  const events = buildEvents({ alarms: [{ kind: 'drag', sound: 'repeating', timeMs: 200 }] });
  expect(events.map((event) => event.timeMs)).toEqual([100, 200, 300]);
});

test('makes one event of all approach warnings', () => {
  const alarms = [110, 120, 130].map((timeMs) => ({ kind: 'approach', sound: 'chime', timeMs }));
  expect(selectEvents('approaches', { alarms })).toEqual([
    { type: 'approaches', timeMs: 110, count: 3, lastTimeMs: 130 },
  ]);
});

test.each([
  ['chime', 0],
  ['repeating', 1],
])('lists a suspension whose sound was a %s as %i alarms', (sound, expectedCount) => {
  expect(selectEvents('alarm', { alarms: [{ kind: 'suspended', sound, timeMs: 200 }] })).toHaveLength(expectedCount);
});

test.each([
  ['a return', ['wentAshore', 'resumed'], [null, 10]],
  ['a return after another change', ['wentAshore', 'zonesEdited', 'resumed'], [null, null, 20]],
  ['a watch that is stopped ashore', ['wentAshore', 'ended'], [null, 10]],
  ['no later pause', ['wentAshore', 'resumed', 'paused', 'resumed'], [null, 10, null, null]],
])('states the time ashore at %s', (_description, kinds, expectedDurationsMs) => {
  const changes = kinds.map((kind, index) => createChange(kind, 100 + index * 10));
  expect(buildEvents({ changes }).map((event) => event.ashoreDurationMs)).toEqual(expectedDurationsMs);
});

test('measures the drop track from the drop to the start', () => {
  const [event] = selectEvents('drop', { drops: [{ ...CENTRE, timeMs: 40 }] });
  expect(event.dropTrack).toEqual({ distanceM: expect.closeTo(28), durationMs: 60 });
});

test('gives the drop of a re-anchoring no drop track', () => {
  expect(selectEvents('drop', { drops: [{ ...CENTRE, timeMs: 200 }] })).toMatchObject([{ dropTrack: null }]);
});
