import { computeDistanceM, projectToLatLon } from '../../../src/lib/geo/geodesy';
import { MINUTE_MS } from '../../../src/lib/time';
import { createTestWatch } from '../../support/testWatch';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';
import { addNoise, createOscillation, createSweep, createTrack, sampleTrack } from './tracks';

/** Feeds `track` up to `endMinute` to a watch whose circle contains every track of this file. */
function createWatchAfterTrack(track, endMinute) {
  const watch = createTestWatch({ radiusM: 100 });
  for (const sample of sampleTrack(track, 0, endMinute)) watch.feedFixes(1, 0, projectToLatLon(CENTRE, sample));
  return watch;
}

const getOffsetAnchor = () => ({ x: 0, y: 12 });

describe.each([
  ['one sweep', createSweep(120, 35)],
  ['repeated sweeps', createOscillation(120, 7)],
])('%s', (_name, getAngleDeg) => {
  const cases = [15, 25, 40, 60].flatMap((radiusM) => [0, 1].map((noiseM) => [radiusM, noiseM]));

  test.each(cases)('acceptance check 5: offers a point 12 m away (radius %d m, noise %d m)', (radiusM, noiseM) => {
    const track = createTrack({ getAngleDeg, getRadiusM: () => radiusM, getAnchor: getOffsetAnchor });
    const { state } = createWatchAfterTrack(addNoise(track, noiseM), 35);
    expect(Math.round(computeDistanceM(CENTRE, state.swing.offer.position))).toBe(12);
  });
});

test('acceptance check 5: Keep current leaves the centre unchanged', () => {
  const watch = createWatchAfterTrack(
    createTrack({ getAngleDeg: createSweep(120, 35), getAnchor: getOffsetAnchor }),
    35,
  );
  watch.sendEvent('answerOffer', { estimateId: watch.state.swing.offer.id, isAccepted: false });
  expect(watch.state).toMatchObject({ swing: { offer: null }, circle: { centre: CENTRE } });
});

test('acceptance check 6: logs a creep alarm for estimates 30 minutes and 8 m apart with a residual of 2 m', () => {
  // The anchor moves at 16 m/h. Its movement within the fit window is the source of the residual.
  const track = createTrack({
    getAngleDeg: createOscillation(100, 6),
    getRadiusM: () => 45,
    getAnchor: (minute) => ({ x: 0, y: (16 * minute) / 60 }),
  });
  const { records } = createWatchAfterTrack(track, 90);
  const [earlier, latest] = [60, 90].map(
    (minute) => records.find(({ estimate }) => estimate?.timeMs === START_TIME_MS + minute * MINUTE_MS).estimate,
  );
  expect(computeDistanceM(earlier.position, latest.position)).toBeCloseTo(8, 0);
  expect(latest.residualM).toBeCloseTo(2, 0);
  expect(records.filter(({ type }) => type === 'alarmRaised')).toMatchObject([
    { alarm: { kind: 'creep', raisedAtMs: latest.timeMs } },
  ]);
});
