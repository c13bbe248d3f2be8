// Seeded properties of the engine alone, which is cheap enough for long random sequences.
import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { engineStateSchema } from '../../../src/lib/watch/state';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const OPTIONS = { seed: 20270110, numRuns: 200 };
/** A silence of 2 minutes, or the first 50 s span, plus the faulty fixes at its edges. */
const MAX_SILENT_MS = 135_000;

const outsideStepArbitrary = fc.record({
  recentStepCount: fc.constantFrom(0, 0, 1, 20),
  shouldAcknowledge: fc.boolean(),
  faultKind: fc.constantFrom(null, null, 'cached', 'jump', 'inaccurate'),
});
const FAULTY_FIXES = {
  cached: [INSIDE_M, {}],
  jump: [5000, {}],
  inaccurate: [INSIDE_M, { accuracyM: 90 }],
};

test('a boat that stays outside is never silent for more than 135 s, with up to every third fix faulty', () => {
  fc.assert(
    fc.property(fc.array(outsideStepArbitrary, { minLength: 150, maxLength: 150 }), (steps) => {
      const watch = createTestWatch();
      let lastSoundTimeMs = watch.getTimeMs();
      for (const [index, { recentStepCount, shouldAcknowledge, faultKind }] of steps.entries()) {
        const [distanceM, overrides] = (index % 3 === 0 && FAULTY_FIXES[faultKind]) || [OUTSIDE_M, {}];
        watch.feedFixes(1, distanceM, overrides);
        watch.sendEvent('steps', { recentStepCount });
        expect(watch.getTimeMs() - lastSoundTimeMs).toBeLessThanOrEqual(MAX_SILENT_MS);
        if (watch.listSoundingKinds().length > 0) lastSoundTimeMs = watch.getTimeMs();
        if (shouldAcknowledge) watch.acknowledge();
      }
    }),
    OPTIONS,
  );
});

const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const circleArbitrary = fc.record({ centre: fc.constant(CENTRE), radiusM: fc.integer({ min: 10, max: 150 }) });
const actionsArbitrary = fc.array(
  fc.oneof(
    createAction('fixes', { count: fc.integer({ min: 1, max: 30 }), distanceM: fc.constantFrom(INSIDE_M, 100) }),
    createAction('wait', { durationMs: fc.constantFrom(1000, 16 * MINUTE_MS, 2 * HOUR_MS) }),
    createAction('stepClock', { durationMs: fc.constantFrom(HOUR_MS, -HOUR_MS) }),
    createAction('acknowledge'),
    createAction('steps', { recentStepCount: fc.constant(20) }),
    createAction('pause', { reason: fc.constantFrom('pause', 'weighAnchor', 'reanchor') }),
    createAction('goAshore', { durationMs: fc.constantFrom(HOUR_MS, 3 * HOUR_MS, 99 * HOUR_MS) }),
    createAction('extendAway', { durationMs: fc.constant(HOUR_MS) }),
    createAction('addChain', { lengthM: fc.constantFrom(5, 20) }),
    createAction('markAnchorDrop', { position: fc.constant(CENTRE) }),
    createAction('reanchor', { circle: circleArbitrary }),
    createAction('editCircle', { circle: circleArbitrary }),
    ...['resume', 'confirmDrag', 'resetCentre', 'undoCircleChange'].map((type) => createAction(type)),
  ),
  { maxLength: 20, size: 'max' },
);

function createWatchAfter(actions) {
  const watch = createTestWatch();
  for (const { type, ...fields } of actions) {
    if (type === 'fixes') watch.feedFixes(fields.count, fields.distanceM);
    else if (type === 'wait' || type === 'stepClock') watch.tickAfter(fields.durationMs);
    else if (type === 'acknowledge') watch.acknowledge();
    else watch.sendEvent(type, fields);
  }
  return watch;
}

test('no commands leave a watch unarmed past its stated time without an alarm', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const watch = createWatchAfter(actions);
      const { pause, away, nowMs } = watch.state;
      const statedTimeMs = pause?.untilMs ?? (away ? away.returnByMs + 10 * MINUTE_MS : nowMs);
      // An acknowledged alarm has 2 minutes of silence left at most.
      watch.tickAfter(Math.max(statedTimeMs - nowMs, 2 * MINUTE_MS));
      const isArmed = !watch.state.pause && !watch.state.away;
      expect(isArmed || watch.listSoundingKinds().includes('overdue')).toBe(true);
    }),
    OPTIONS,
  );
});

test('no commands state a pause beyond 30 minutes or a time ashore beyond 12 hours', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const { pause, away, nowMs } = createWatchAfter(actions).state;
      expect((pause?.untilMs ?? nowMs) - nowMs).toBeLessThanOrEqual(30 * MINUTE_MS);
      expect((away?.returnByMs ?? nowMs) - nowMs).toBeLessThanOrEqual(12 * HOUR_MS);
    }),
    OPTIONS,
  );
});

test('every state survives its storage format', () => {
  fc.assert(
    fc.property(actionsArbitrary, (actions) => {
      const { zones: _zones, swingHistory: _swingHistory, ...engineState } = createWatchAfter(actions).state;
      expect(engineStateSchema.parse(JSON.parse(JSON.stringify(engineState)))).toEqual(engineState);
    }),
    OPTIONS,
  );
});
