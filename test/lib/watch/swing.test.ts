// The analysis is scripted here: these tests cover what the engine does with its results.
import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { analyseSwing } from '../../../src/lib/swing/analyseSwing';
import { MINUTE_MS } from '../../../src/lib/time';
import { getSuggestedRadiusM } from '../../../src/lib/watch/rules/offer';
import { getDisplayedAlarm } from '../../../src/lib/watch/selectors';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE, INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

jest.mock('../../../src/lib/swing/analyseSwing', () => ({
  ...jest.requireActual('../../../src/lib/swing/analyseSwing'),
  analyseSwing: jest.fn(),
}));

const CREEP = { from: { x: 0, y: 0 }, to: { x: 8, y: 0 }, durationMs: 30 * MINUTE_MS };

beforeEach(() => analyseSwing.mockReset().mockImplementation((history) => ({ history, estimate: null, creep: null })));

function runAnalysis(watch, result, distanceM = INSIDE_M) {
  analyseSwing.mockImplementationOnce((history) => ({ history, estimate: null, creep: null, ...result }));
  watch.feedFixesFor(5 * MINUTE_MS, distanceM);
}

function estimateAnchor(watch, eastM, isOfferable = true, distanceM = INSIDE_M) {
  const estimate = { centre: { x: eastM, y: 0 }, fitRadiusM: 25, sweepDeg: 120, residualM: 1, isOfferable };
  runAnalysis(watch, { estimate }, distanceM);
}

function createWatchWithOffer() {
  const watch = createTestWatch();
  estimateAnchor(watch, 12);
  return watch;
}

const answerOffer = (watch, isAccepted, estimateId = watch.state.swing.offer.id) =>
  watch.sendEvent('answerOffer', { estimateId, isAccepted });
const getCentreShiftM = (watch) => computeDistanceM(CENTRE, watch.state.circle.centre);

describe('the analysis', () => {
  test('runs every 5 minutes', () => {
    createTestWatch().feedFixesFor(17 * MINUTE_MS, INSIDE_M);
    const minutes = analyseSwing.mock.calls.map(([, , { timeMs }]) => (timeMs - START_TIME_MS) / MINUTE_MS);
    expect(minutes).toEqual([5, 10, 15]);
  });

  test('gets each fix once', () => {
    createTestWatch().feedFixesFor(15 * MINUTE_MS, INSIDE_M);
    expect(analyseSwing.mock.calls.flatMap(([, samples]) => samples)).toHaveLength(180);
  });

  test.each([
    ['pause', { reason: 'pause' }],
    ['steps', { recentStepCount: 20 }],
  ])('gets no fixes from the interval that a %s event starts', (type, fields) => {
    const watch = createTestWatch();
    watch.sendEvent(type, fields);
    watch.feedFixes(10, 30);
    watch.sendEvent('resume');
    watch.feedFixesFor(5 * MINUTE_MS, INSIDE_M);
    const [[, samples]] = analyseSwing.mock.calls;
    expect(new Set(samples.map(({ x }) => Math.round(x)))).toEqual(new Set([INSIDE_M]));
  });

  test.each([
    ['a reset', true, (watch) => watch.sendEvent('resetCentre')],
    ['a larger radius', true, (watch) => watch.sendEvent('editCircle', { circle: { centre: CENTRE, radiusM: 50 } })],
    ['a smaller radius', false, (watch) => watch.sendEvent('editCircle', { circle: { centre: CENTRE, radiusM: 35 } })],
    ['an accepted offer', false, (watch) => answerOffer(watch, true)],
  ])('after %s restarts: %p', (_name, isRestartExpected, changeCircle) => {
    const watch = createWatchWithOffer();
    const { swingHistory } = watch.state;
    changeCircle(watch);
    expect(watch.state.swingHistory !== swingHistory).toBe(isRestartExpected);
  });
});

describe('an offer', () => {
  test.each([
    [4.9, false],
    [5.1, true],
  ])('for an estimate %d m from the centre is made: %p', (eastM, isOffered) => {
    const watch = createTestWatch();
    estimateAnchor(watch, eastM);
    expect(watch.listRecords('estimate')).toMatchObject([{ isOffered }]);
  });

  test('is not made for an estimate that is not offerable', () => {
    const watch = createTestWatch();
    estimateAnchor(watch, 12, false);
    expect(watch.state.swing.offer).toBeNull();
  });

  test('raises no alarm', () => {
    expect(getDisplayedAlarm(createWatchWithOffer().state)).toBeNull();
  });

  test('leaves the centre unchanged while it is unanswered', () => {
    const watch = createWatchWithOffer();
    watch.feedFixesFor(20 * MINUTE_MS, INSIDE_M);
    expect(watch.state).toMatchObject({ swing: { offer: expect.anything() }, circle: { centre: CENTRE } });
  });

  test.each([
    [true, 12],
    [false, 0],
  ])('answered with %p moves the centre %i m', (isAccepted, expectedShiftM) => {
    const watch = createWatchWithOffer();
    answerOffer(watch, isAccepted);
    expect(getCentreShiftM(watch)).toBeCloseTo(expectedShiftM);
  });

  test('is repeated only after the estimate has moved more than 10 m from the last offer', () => {
    const watch = createWatchWithOffer();
    answerOffer(watch, false);
    for (const eastM of [12, 17, 21.9, 22.1]) estimateAnchor(watch, eastM);
    expect(watch.listRecords('estimate').map(({ isOffered }) => isOffered)).toEqual([true, false, false, false, true]);
  });

  test('ignores an answer to an offer that has been replaced', () => {
    const watch = createWatchWithOffer();
    const replacedId = watch.state.swing.offer.id;
    estimateAnchor(watch, 25);
    answerOffer(watch, true, replacedId);
    expect(getCentreShiftM(watch)).toBe(0);
  });

  test('can be undone after acceptance', () => {
    const watch = createWatchWithOffer();
    answerOffer(watch, true);
    watch.sendEvent('undoCircleChange');
    expect(getCentreShiftM(watch)).toBe(0);
  });

  test.each([
    [90, 35],
    [40, null],
    [20, 35],
  ])('of a 25 m swing on a circle of %i m suggests the radius %p', (radiusM, expectedRadiusM) => {
    const watch = createTestWatch({ radiusM });
    estimateAnchor(watch, 12);
    expect(getSuggestedRadiusM(watch.state, watch.state.swing.offer)).toBe(expectedRadiusM);
  });

  test('keeps the radius unless the user accepts that too', () => {
    const watch = createTestWatch({ radiusM: 90 });
    estimateAnchor(watch, 12);
    answerOffer(watch, true);
    expect(watch.state.circle.radiusM).toBe(90);
  });

  test('can be reopened after it was declined', () => {
    const watch = createWatchWithOffer();
    const { offer } = watch.state.swing;
    answerOffer(watch, false);
    watch.sendEvent('reopenOffer');
    expect(watch.state.swing.offer).toEqual(offer);
  });

  test.each([
    ['an accepted offer', (watch) => answerOffer(watch, true)],
    ['more chain', (watch) => watch.sendEvent('addChain', { lengthM: 10 })],
    [
      'a drag',
      (watch) => {
        watch.feedFixes(5, OUTSIDE_M);
        watch.acknowledge();
        watch.feedFixes(12, INSIDE_M);
      },
    ],
  ])('cannot be reopened after %s', (_name, applyChange) => {
    const watch = createWatchWithOffer();
    applyChange(watch);
    watch.sendEvent('reopenOffer');
    expect(watch.state.swing.offer).toBeNull();
  });

  test('is not made during a drag for a circle that the boat has left', () => {
    const watch = createTestWatch();
    watch.feedFixesFor(4 * MINUTE_MS, OUTSIDE_M);
    estimateAnchor(watch, 12, true, OUTSIDE_M);
    expect(watch.state.swing.offer).toBeNull();
  });

  test('is withdrawn when the anchor creeps', () => {
    const watch = createWatchWithOffer();
    runAnalysis(watch, { creep: CREEP });
    expect(watch.state.swing.offer).toBeNull();
  });
});

describe('a creep alarm', () => {
  test('sounds until it is acknowledged', () => {
    const watch = createTestWatch();
    runAnalysis(watch, { creep: CREEP });
    watch.feedFixesFor(20 * MINUTE_MS, INSIDE_M);
    expect(watch.listSoundingKinds()).toEqual(['creep']);
  });

  test('stays silent after an acknowledgement', () => {
    const watch = createTestWatch();
    runAnalysis(watch, { creep: CREEP });
    watch.acknowledge();
    watch.feedFixesFor(20 * MINUTE_MS, INSIDE_M);
    expect(watch.listSoundingKinds()).toEqual([]);
  });

  test('returns at the next detection', () => {
    const watch = createTestWatch();
    runAnalysis(watch, { creep: CREEP });
    watch.acknowledge();
    runAnalysis(watch, { creep: CREEP });
    expect(watch.listSoundingKinds()).toEqual(['creep']);
  });
});
