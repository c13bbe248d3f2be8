import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { CENTRE, OUTSIDE_M } from '../../support/watchConstants';

const editRadius = (watch, radiusM) => watch.sendEvent('editCircle', { circle: { centre: CENTRE, radiusM } });

test('ends a drag alarm when a larger circle includes the boat', () => {
  const watch = createDraggingWatch();
  editRadius(watch, 80);
  expect(watch.getStatus()).toBe('active');
});

test('keeps a drag alarm when the larger circle still excludes the boat', () => {
  const watch = createDraggingWatch();
  editRadius(watch, 45);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('raises the drag alarm after the usual count when a smaller circle excludes the boat', () => {
  const watch = createTestWatch();
  watch.feedFixes(1, 30);
  editRadius(watch, 10);
  watch.feedFixes(5, 30);
  expect(watch.listAlarms('drag')).toMatchObject([{ raisedAtMs: watch.getTimeMs() }]);
});

test('moves the centre to the boat at a reset and keeps the radius', () => {
  const watch = createDraggingWatch();
  watch.sendEvent('resetCentre');
  const { lat, lon } = watch.createFix(OUTSIDE_M);
  expect(watch.state.circle).toEqual({ centre: { lat, lon }, radiusM: 40 });
});

test('ends a drag alarm at a reset', () => {
  const watch = createDraggingWatch();
  watch.sendEvent('resetCentre');
  expect(watch.getStatus()).toBe('active');
});

test('sounds a drag out of the new circle at once, even within an earlier silence', () => {
  const watch = createDraggingWatch();
  watch.acknowledge();
  watch.sendEvent('resetCentre');
  watch.feedFixes(5, 2 * OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('refuses a reset when the last usable fix is older than 15 s', () => {
  const watch = createDraggingWatch();
  watch.feedFixes(4, OUTSIDE_M, { accuracyM: 80 });
  watch.sendEvent('resetCentre');
  expect(computeDistanceM(CENTRE, watch.state.circle.centre)).toBe(0);
});

test('restores the previous circle at an undo', () => {
  const watch = createTestWatch();
  editRadius(watch, 60);
  editRadius(watch, 80);
  watch.sendEvent('undoCircleChange');
  expect(watch.state.circle.radiusM).toBe(60);
});

test('ignores a second undo', () => {
  const watch = createTestWatch();
  editRadius(watch, 60);
  watch.sendEvent('undoCircleChange');
  watch.sendEvent('undoCircleChange');
  expect(watch.state.circle.radiusM).toBe(40);
});

test('raises the drag alarm again when an undone reset leaves the boat outside', () => {
  const watch = createDraggingWatch();
  watch.sendEvent('resetCentre');
  watch.sendEvent('undoCircleChange');
  watch.feedFixes(5, OUTSIDE_M);
  expect(watch.listSoundingKinds()).toEqual(['drag']);
});

test('records each change with its time and the resulting circle', () => {
  const watch = createTestWatch();
  const startTimeMs = watch.getTimeMs();
  editRadius(watch, 60);
  watch.feedFixes(1, 20);
  watch.sendEvent('resetCentre');
  watch.moveClock(1000);
  watch.sendEvent('undoCircleChange');
  expect(watch.listRecords('change')).toMatchObject([
    { kind: 'circleEdited', timeMs: startTimeMs, circle: { centre: CENTRE, radiusM: 60 } },
    { kind: 'centreReset', timeMs: startTimeMs + 5000, circle: { centre: { lon: watch.state.fix.lon } } },
    { kind: 'changeUndone', timeMs: startTimeMs + 6000, circle: { centre: CENTRE, radiusM: 60 } },
  ]);
});
