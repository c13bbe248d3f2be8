import { MINUTE_MS } from '../../../src/lib/time';
import { countFixesBeyond } from '../../../src/lib/watch/rules/breach';
import { createTestWatch } from '../../support/testWatch';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

const repeatDistance = (count, distanceM) => Array(count).fill(distanceM);

test('dates a drag in a late batch by the fifth outside fix', () => {
  const watch = createTestWatch();
  watch.deliverFixes(watch.collectFixes(repeatDistance(8, OUTSIDE_M)));
  expect(watch.listAlarms('drag')).toMatchObject([{ raisedAtMs: START_TIME_MS + 25_000 }]);
});

test('sounds for a drag in a batch that ends inside the circle', () => {
  const watch = createTestWatch();
  watch.deliverFixes(watch.collectFixes([...repeatDistance(5, OUTSIDE_M), INSIDE_M]));
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('evaluates a shuffled batch in order of time', () => {
  const watch = createTestWatch();
  const [insideFix, ...outsideFixes] = watch.collectFixes([INSIDE_M, ...repeatDistance(5, OUTSIDE_M)]);
  watch.deliverFixes([outsideFixes[4], outsideFixes[0], insideFix, ...outsideFixes.slice(1, 4)]);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('counts a batch that is delivered twice only once', () => {
  const watch = createTestWatch();
  const fixes = watch.collectFixes(repeatDistance(3, OUTSIDE_M));
  watch.deliverFixes(fixes);
  watch.deliverFixes(fixes);
  expect(countFixesBeyond(watch.state, 'ring')).toBe(3);
});

test('raises no drag alarm for late fixes from a pause that has expired', () => {
  const watch = createTestWatch();
  watch.sendEvent('pause', { reason: 'pause' });
  watch.moveClock(29 * MINUTE_MS);
  watch.deliverFixes(watch.collectFixes([...repeatDistance(10, OUTSIDE_M), ...repeatDistance(20, INSIDE_M)]));
  expect(watch.listAlarms('drag')).toEqual([]);
});

test('raises no drag alarm for late fixes from a pause that the user has ended', () => {
  const watch = createTestWatch();
  watch.sendEvent('pause', { reason: 'pause' });
  const fixes = watch.collectFixes(repeatDistance(6, OUTSIDE_M));
  watch.moveClock(1000);
  watch.sendEvent('resume');
  watch.deliverFixes([...fixes, ...watch.collectFixes([INSIDE_M])]);
  expect(watch.listAlarms('drag')).toEqual([]);
});

test('counts the fixes of a late batch that follow the end of a pause', () => {
  const watch = createTestWatch();
  watch.sendEvent('pause', { reason: 'pause' });
  watch.moveClock(29 * MINUTE_MS);
  watch.deliverFixes(watch.collectFixes(repeatDistance(30, OUTSIDE_M)));
  expect(watch.listAlarms('drag')).toMatchObject([{ raisedAtMs: START_TIME_MS + 30 * MINUTE_MS + 20_000 }]);
});

test('does not evaluate late fixes against a circle that was set after them', () => {
  const watch = createTestWatch();
  const fixes = watch.collectFixes(repeatDistance(6, 30));
  watch.moveClock(1000);
  watch.sendEvent('editCircle', { circle: { ...watch.state.circle, radiusM: 15 } });
  watch.deliverFixes([...fixes, ...watch.collectFixes([INSIDE_M])]);
  expect(watch.listAlarms('drag')).toEqual([]);
});
