import { computeDistanceM, projectToLatLon } from '../../../src/lib/geo/geodesy';
import { DEFAULT_SETTINGS, selectWatchSettings } from '../../../src/lib/settings';
import { reduceWatch } from '../../../src/lib/watch/reduceWatch';
import { startWatch } from '../../../src/lib/watch/startWatch';
import { addNoise, createOscillation, createSweep, createTrack, sampleTrack } from './tracks';

const CENTRE = { lat: 54.1, lon: 11.2 };
const START_TIME_MS = Date.UTC(2026, 6, 1, 20);

function createFix(point, elapsedMs) {
  return { ...projectToLatLon(CENTRE, point), timeMs: START_TIME_MS + elapsedMs, accuracyM: 5, speedMs: null };
}

/** Runs a Simple-mode watch around `CENTRE`. */
function runWatch(track, endMinute) {
  let { state } = startWatch({
    id: 'watch',
    logEntryId: 'entry',
    setup: { mode: 'simple', circle: { centre: CENTRE, radiusM: 100 }, bearingDeg: null, chainM: null, depthM: null },
    settings: selectWatchSettings(DEFAULT_SETTINGS),
    fix: createFix(track(0), 0),
    nowMs: START_TIME_MS,
  });
  const records = [];
  for (const sample of sampleTrack(track, 0, endMinute)) {
    const fix = createFix(sample, sample.timeMs);
    const transition = reduceWatch(state, { type: 'fixes', fixes: [fix] }, fix.timeMs);
    state = transition.state;
    records.push(...transition.records);
  }
  return { state, records };
}

const getOffsetAnchor = () => ({ x: 0, y: 12 });

describe.each([
  ['one sweep', createSweep(120, 35)],
  ['repeated sweeps', createOscillation(120, 7)],
])('%s', (_name, getAngleDeg) => {
  const cases = [15, 25, 40, 60].flatMap((radiusM) => [0, 1].map((noiseM) => [radiusM, noiseM]));

  test.each(cases)('acceptance check 5: offers a point 12 m away (radius %d m, noise %d m)', (radiusM, noiseM) => {
    const track = createTrack({ getAngleDeg, getRadiusM: () => radiusM, getAnchor: getOffsetAnchor });
    const { state } = runWatch(addNoise(track, noiseM), 35);
    expect(Math.round(computeDistanceM(CENTRE, state.offer.position))).toBe(12);
  });
});

test('acceptance check 5: Keep current leaves the centre unchanged', () => {
  const { state } = runWatch(createTrack({ getAngleDeg: createSweep(120, 35), getAnchor: getOffsetAnchor }), 35);
  const answer = { type: 'answerOffer', estimateId: state.offer.id, isAccepted: false };
  expect(reduceWatch(state, answer, state.nowMs).state).toMatchObject({ offer: null, circle: { centre: CENTRE } });
});

test('acceptance check 6: logs a creep alarm for estimates 30 minutes and 8 m apart with a residual of 2 m', () => {
  // The anchor moves at 16 m/h. Its movement within the fit window is the source of the residual.
  const track = createTrack({
    getAngleDeg: createOscillation(100, 6),
    getRadiusM: () => 45,
    getAnchor: (minute) => ({ x: 0, y: (16 * minute) / 60 }),
  });
  const { records } = runWatch(track, 90);
  const [earlier, latest] = [60, 90].map(
    (minute) => records.find(({ estimate }) => estimate?.timeMs === START_TIME_MS + minute * 60_000).estimate,
  );
  expect(computeDistanceM(earlier.position, latest.position)).toBeCloseTo(8, 0);
  expect(latest.residualM).toBeCloseTo(2, 0);
  expect(records.filter(({ type }) => type === 'alarmRaised')).toMatchObject([
    { alarm: { kind: 'creep', raisedAtMs: latest.timeMs } },
  ]);
});
