import { computeDestination } from '../../../src/lib/geo/geodesy';
import { buildTimeline } from '../../../src/lib/log/timeline';
import { CENTRE } from '../../support/watchConstants';

const createChange = (kind, timeMs, radiusM = 40) => ({ kind, timeMs, circle: { centre: CENTRE, radiusM } });
const createEntry = (changes, alarms = []) => ({
  startPosition: computeDestination(CENTRE, 28, 90),
  startedAtMs: 100,
  changes,
  alarms,
});

test('merges alarms and changes in order of time', () => {
  const entry = createEntry(
    [createChange('started', 100), createChange('ended', 300)],
    [{ kind: 'drag', timeMs: 200 }],
  );
  expect(buildTimeline(entry).map((event) => event.timeMs)).toEqual([100, 200, 300]);
});

test('makes one event of all approach warnings', () => {
  const alarms = [110, 120, 130].map((timeMs) => ({ kind: 'approach', timeMs }));
  expect(buildTimeline(createEntry([], alarms))).toEqual([
    { type: 'approaches', timeMs: 110, count: 3, lastTimeMs: 130 },
  ]);
});

test('lists a suspension once', () => {
  const entry = createEntry([createChange('suspended', 200)], [{ kind: 'suspended', timeMs: 200 }]);
  expect(buildTimeline(entry)).toHaveLength(1);
});

test('measures the fall-back from the drop to the start', () => {
  const [event] = buildTimeline(createEntry([createChange('anchorDropped', 40, 0)]));
  expect(event).toEqual({ type: 'drop', timeMs: 40, distanceM: expect.closeTo(28), durationMs: 60 });
});

test('does not treat the start after a drop as a change of radius', () => {
  const [, event] = buildTimeline(createEntry([createChange('anchorDropped', 40, 0), createChange('started', 100)]));
  expect(event.previousCircle).toEqual(event.circle);
});
