import { MINUTE_MS } from '../../../src/lib/time';
import { getDisplayedAlarm } from '../../../src/lib/watch/selectors';
import { createDraggingWatch, createTestWatch } from '../../support/testWatch';
import { OUTSIDE_M } from '../../support/watchConstants';

test('holds drag and blind at once', () => {
  const watch = createDraggingWatch();
  watch.tickAfter(MINUTE_MS);
  expect(watch.listSoundingKinds()).toEqual(['drag', 'blind']);
});

test('ranks the alarm state above blind', () => {
  const watch = createDraggingWatch();
  watch.tickAfter(MINUTE_MS);
  expect(watch.getStatus()).toBe('alarm');
});

test('ranks the blind state above suspended', () => {
  const watch = createTestWatch();
  watch.sendEvent('steps', { recentStepCount: 20 });
  watch.tickAfter(MINUTE_MS);
  expect(watch.getStatus()).toBe('blind');
});

test.each([
  ['drag', 'zone'],
  ['zone', 'creep'],
  ['creep', 'blind'],
  ['blind', 'battery'],
  ['battery', 'suspended'],
  ['suspended', 'approach'],
])('displays %s before %s', (severeKind, lesserKind) => {
  const alarms = Object.fromEntries([lesserKind, severeKind].map((kind) => [kind, { kind, sound: 'repeating' }]));
  expect(getDisplayedAlarm({ ...createTestWatch().state, alarms }).kind).toBe(severeKind);
});

test('displays a sounding alarm before a more severe kind that only chimed', () => {
  const watch = createTestWatch();
  watch.sendEvent('battery', { levelPct: 20, isCharging: false });
  watch.sendEvent('steps', { recentStepCount: 20 });
  watch.feedFixes(5, OUTSIDE_M);
  expect(getDisplayedAlarm(watch.state).kind).toBe('suspended');
});

test('ends every alarm at Stop', () => {
  const watch = createDraggingWatch();
  watch.sendEvent('stop');
  expect(getDisplayedAlarm(watch.state)).toBeNull();
});

test('ignores every event after Stop', () => {
  const watch = createTestWatch();
  watch.sendEvent('stop');
  const endedState = watch.state;
  watch.sendEvent('resume');
  watch.feedFixes(5, OUTSIDE_M);
  watch.sendEvent('stop');
  expect(watch.state).toBe(endedState);
});

test('leaves the previous state unchanged', () => {
  const watch = createDraggingWatch();
  const previousState = watch.state;
  const previousJson = JSON.stringify(previousState);
  watch.acknowledge();
  watch.feedFixesFor(6 * MINUTE_MS, OUTSIDE_M);
  expect(JSON.stringify(previousState)).toBe(previousJson);
});

test('throws on an unknown event', () => {
  expect(() => createTestWatch().sendEvent('renamedEvent')).toThrow('unknown watch event');
});

test('records a change of the boat length', () => {
  const watch = createTestWatch();
  watch.sendEvent('changeSettings', { settings: { ...watch.state.settings, boatLengthM: 14 } });
  expect(watch.listRecords('change')).toMatchObject([{ kind: 'boatLengthChanged', boatLengthM: 14 }]);
});
