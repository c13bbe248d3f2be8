import * as fc from 'fast-check';

import { HOUR_MS } from '../../../src/lib/time';
import { ALARM_KINDS } from '../../../src/lib/watch/alarmPolicy';
import { reopenApp, sendCommand } from '../../support/phoneFaults';
import { getOutputs, NO_OUTPUTS } from '../../support/phoneQueries';
import { createWatchingPhone } from '../../support/testPhone';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const OPTIONS = { seed: 20260721, numRuns: 60 };
/** Outside every circle that a sequence can produce. The fixes report a speed that explains the distance. */
const FAR_OUTSIDE_M = 1000;

// Time passes in steps of at least 5 s, which is the resolution at which the service stores it.
const createAction = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const aboardActionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: createAction('fixes', {
      count: fc.integer({ min: 1, max: 7 }),
      distanceM: fc.constantFrom(INSIDE_M, 35, OUTSIDE_M, 120),
      accuracyM: fc.constantFrom(5, 5, 5, 20, 80, null),
      offsetMs: fc.constantFrom(0, 0, 0, 0, -3000, -HOUR_MS, HOUR_MS),
    }),
  },
  { weight: 2, arbitrary: createAction('wait', { durationMs: fc.constantFrom(5000, 59_000, 130_000, 1_900_000) }) },
  { weight: 2, arbitrary: createAction('acknowledge', { kinds: fc.constant(ALARM_KINDS) }) },
  createAction('stepClock', { stepMs: fc.constantFrom(HOUR_MS, -HOUR_MS) }),
  createAction('steps'),
  createAction('battery', { levelPct: fc.constantFrom(80, 20, 9), isCharging: fc.boolean() }),
  createAction('pause', { reason: fc.constantFrom('pause', 'weighAnchor') }),
  createAction('resume'),
  createAction('resetCentre'),
  createAction('undoCircleChange'),
  createAction('editCircle', {
    circle: fc.record({ centre: fc.constant(CENTRE), radiusM: fc.integer({ min: 10, max: 150 }) }),
  }),
);
const actionArbitrary = fc.oneof(
  { weight: 18, arbitrary: aboardActionArbitrary },
  createAction('goAshore', { durationMs: fc.constant(HOUR_MS / 2) }),
  createAction('extendAway', { durationMs: fc.constant(HOUR_MS / 2) }),
  createAction('confirmDrag'),
);
const createSequence = (arbitrary) => fc.array(arbitrary, { maxLength: 25, size: 'max' });
const actionsArbitrary = createSequence(actionArbitrary);

async function applyAction(phone, { type, ...fields }) {
  switch (type) {
    case 'fixes':
      for (let index = 0; index < fields.count; index += 1) {
        const timeMs = phone.clock.getTimeMs() + 5000 + fields.offsetMs;
        await phone.feedFixes(1, fields.distanceM, { accuracyM: fields.accuracyM, timeMs });
      }
      return;
    case 'wait':
      return phone.advanceTime(fields.durationMs);
    case 'stepClock':
      return phone.clock.stepClock(fields.stepMs);
    case 'steps':
      return phone.stepSource.addSteps(20);
    case 'battery':
      return phone.state.setState({ battery: fields });
    default:
      return sendCommand(phone, type, fields);
  }
}

async function createPhoneAfter(actions) {
  const phone = await createWatchingPhone();
  for (const action of actions) await applyAction(phone, action);
  return phone;
}

/** Identifiers are random, so they are left out. */
function readOutcome(phone) {
  const selectRows = (sql) => phone.sqlite.selectRows(sql);
  return {
    watch: selectRows('SELECT centreLat, centreLon, radiusM, state, endedAt FROM Watch'),
    alarms: selectRows('SELECT kind, t, distanceM, acknowledgedAt FROM AlarmEvent ORDER BY rowid'),
    changes: selectRows('SELECT kind, t, radiusM FROM WatchChange ORDER BY id'),
    track: selectRows('SELECT t, lat, lon FROM TrackPoint ORDER BY id'),
    watchdogTimesMs: phone.notifier.listScheduled().map(({ dueAtElapsedMs }) => dueAtElapsedMs),
    presentedKinds: getOutputs(phone).presentedKinds.sort(),
    volume: phone.state.getState().volume,
  };
}

test('five usable outside fixes in an active, unsilenced watch always sound', () =>
  fc.assert(
    fc.asyncProperty(createSequence(aboardActionArbitrary), async (actions) => {
      const phone = await createPhoneAfter(actions);
      phone.stepSource.stop();
      await phone.getServices().watch.handleTick();
      const { pause, suspension, silencedUntilMs } = phone.getWatch();
      fc.pre(!pause && !suspension && silencedUntilMs.drag === undefined);

      await phone.feedFixes(5, FAR_OUTSIDE_M, { speedMps: 200 });
      expect(getOutputs(phone)).toMatchObject({
        presentedKinds: expect.arrayContaining(['drag']),
        loopingSoundId: 'siren',
      });
    }),
    OPTIONS,
  ));

test('a running watch always has a watchdog scheduled, due within 3 minutes unless paused, ashore or silenced', () =>
  fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => {
      const phone = await createWatchingPhone();
      for (const action of actions) {
        await applyAction(phone, action);
        const { pause, away, silencedUntilMs, nowMs } = phone.getWatch();
        const dueTimesMs = phone.notifier.listScheduled().map(({ dueAtElapsedMs }) => dueAtElapsedMs);
        // Once the looping watchdog has fired with no JavaScript running, its backstop has a period of 3 minutes.
        const maxAboardDelayS = pause ? 31 * 60 : silencedUntilMs.blind ? 240 : 180;
        const maxDelayS = away ? Math.max(0, away.returnByMs - nowMs) / 1000 + 16 * 60 : maxAboardDelayS;
        expect(Math.min(...dueTimesMs) - phone.clock.getElapsedMs()).toBeLessThanOrEqual(maxDelayS * 1000);
      }
    }),
    OPTIONS,
  ));

test('restarting at any event changes no outcome', () =>
  fc.assert(
    fc.asyncProperty(createSequence(fc.tuple(actionArbitrary, fc.boolean())), async (steps) => {
      const expectedPhone = await createPhoneAfter(steps.map(([action]) => action));
      const phone = await createWatchingPhone();
      for (const [action, shouldRestart] of steps) {
        if (shouldRestart) phone.killProcess();
        await applyAction(phone, action);
      }
      expect(readOutcome(phone)).toEqual(readOutcome(expectedPhone));
    }),
    OPTIONS,
  ));

test('ended is final', () =>
  fc.assert(
    fc.asyncProperty(actionsArbitrary, actionsArbitrary, async (earlierActions, laterActions) => {
      const phone = await createPhoneAfter(earlierActions);
      await sendCommand(phone, 'stop');
      const outcome = readOutcome(phone);

      // Fixes keep arriving, as if the location task had not stopped.
      for (const action of laterActions) {
        await phone.fixSource.startBackgroundUpdates({ title: '', body: '' });
        await applyAction(phone, action);
      }
      await reopenApp(phone);
      expect(readOutcome(phone)).toEqual(outcome);
      expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
    }),
    OPTIONS,
  ));
