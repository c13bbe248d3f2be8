import { readRunningTrack } from '../../../src/lib/db/trackOverview';
import { computeDestination, computeDistanceM } from '../../../src/lib/geo/geodesy';
import { getOutcome } from '../../../src/lib/log/outcome';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { listTrackPoints } from '../../../src/lib/track/displayTrack';
import { addEntry, createChangeRecord } from '../../support/logFixtures';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

let phone;
let log;
const sendCommand = (command) => phone.getServices().watch.sendCommand(command);
const readLatestEntry = async () => log.readEntry((await log.listEntries())[0].id);
const getOutermostM = (points, centre = CENTRE) => Math.max(...points.map((point) => computeDistanceM(centre, point)));
// The boat runs out to 120 m at 1 m/s, lies there for one more fix, and returns.
const getExcursionDistanceM = (index) => Math.max(20, 122.5 - 5 * Math.abs(index - 9_005.5));

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
});

describe('after motoring off under Weigh anchor', () => {
  beforeEach(async () => {
    await phone.startWatch();
    await phone.feedFixes(4, 20);
    await sendCommand({ type: 'pause', reason: 'weighAnchor' });
    for (let distanceM = 40; distanceM <= 300; distanceM += 20) await phone.feedFixes(1, distanceM, { speedMps: 4 });
    await sendCommand({ type: 'stop' });
  });

  test('the greatest distance is that of the night', async () => {
    expect((await readLatestEntry()).maxDistanceM).toBeCloseTo(20);
  });

  test('the track ends at the anchorage', async () => {
    expect(getOutermostM(listTrackPoints((await readLatestEntry()).track))).toBeCloseTo(20);
  });

  test('the thumbnail ends at the anchorage', async () => {
    expect(getOutermostM(await log.readThumbnailTrack((await readLatestEntry()).id))).toBeCloseTo(20);
  });
});

describe('the greatest distance', () => {
  test('ignores a spike', async () => {
    await addEntry(phone, 'a', { getDistanceM: (index) => ({ 3: 90, 4: 91, 8: 25, 9: 25 })[index] ?? 20 });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(25);
  });

  test('ignores a spike that a change of the circle divides', async () => {
    const startedAtMs = START_TIME_MS - HOUR_MS;
    const records = [createChangeRecord('circleEdited', startedAtMs + 20_000)];
    await addEntry(phone, 'a', { startedAtMs, records, getDistanceM: (index) => (index >= 3 && index <= 6 ? 90 : 20) });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(20);
  });

  test('is the end of a short drag in a watch of 19 hours', async () => {
    const times = { startedAtMs: START_TIME_MS - DAY_MS, durationMs: 19 * HOUR_MS };
    await addEntry(phone, 'a', { ...times, getDistanceM: getExcursionDistanceM });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(120);
  });

  test('is the same after thinning', async () => {
    const getDistanceM = (index) => Math.max(20, 62.5 - 5 * Math.abs(index - 50.5));
    await addEntry(phone, 'a', { startedAtMs: START_TIME_MS - 3 * DAY_MS, durationMs: 10 * MINUTE_MS, getDistanceM });
    await log.runMaintenance();
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(60);
  });

  test('is measured from the centre that was armed at the time', async () => {
    await phone.startWatch();
    await phone.feedFixes(3, 30);
    await sendCommand({ type: 'resetCentre' });
    await phone.feedFixes(3, 55);
    expect((await readLatestEntry()).maxDistanceM).toBeCloseTo(30);
  });

  test('ignores a jump that lasts longer than the engine rejects it', async () => {
    await phone.startWatch();
    await phone.feedFixes(3, 20);
    await phone.feedFixes(30, 3_000);
    await phone.feedFixes(30, 24);
    expect((await readLatestEntry()).maxDistanceM).toBeCloseTo(24);
  });

  test('includes the track after a pause', async () => {
    await phone.startWatch();
    await sendCommand({ type: 'pause', reason: 'pause' });
    await phone.feedFixes(6, 45);
    await sendCommand({ type: 'resume' });
    await phone.feedFixes(3, 28);
    expect((await readLatestEntry()).maxDistanceM).toBeCloseTo(28);
  });
});

describe('a track that is too long to read whole', () => {
  const durationMs = 30 * HOUR_MS;
  const startedAtMs = START_TIME_MS - 2 * DAY_MS;

  test.each([11.98, 179.9999])('has the true greatest distance at longitude %d', async (lon) => {
    await addEntry(phone, 'a', {
      centre: { ...CENTRE, lon },
      startedAtMs,
      durationMs,
      getDistanceM: getExcursionDistanceM,
    });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(120);
  });

  test('has the true greatest distance among spikes that lie farther out', async () => {
    // Each 31st fix starts a spike of two fixes, so spikes also fall on the boundaries of the windows.
    const isSpike = (index) => index % 31 >= 29 && Math.abs(index - 9_005) > 100;
    const getNoisyDistanceM = (index) => (isSpike(index) ? 200 : getExcursionDistanceM(index));
    await addEntry(phone, 'a', { startedAtMs, durationMs, getDistanceM: getNoisyDistanceM });
    expect((await log.readEntry('a')).maxDistanceM).toBeCloseTo(120);
  });

  test('is drawn as one line to its end, through its outermost position', async () => {
    await addEntry(phone, 'a', { startedAtMs, durationMs, getDistanceM: getExcursionDistanceM });
    const track = await readRunningTrack(phone.getServices().database, { ...(await log.readEntry('a')), id: 'a' });
    expect(track.recent.at(-1)).toMatchObject({ segmentIndex: 0, timeMs: startedAtMs + durationMs });
    expect(getOutermostM(listTrackPoints(track))).toBeCloseTo(120);
  });
});

test('the line is broken at a pause of one minute', async () => {
  const startedAtMs = START_TIME_MS - HOUR_MS;
  const records = [
    createChangeRecord('paused', startedAtMs + MINUTE_MS),
    createChangeRecord('resumed', startedAtMs + 2 * MINUTE_MS),
  ];
  await addEntry(phone, 'a', { startedAtMs, durationMs: 3 * MINUTE_MS, records });
  expect((await log.readEntry('a')).track.recent.at(-1).segmentIndex).toBe(1);
});

test('the drop track is separate from the track', async () => {
  const dropTrack = [phone.createFix(0, { timeMs: START_TIME_MS - 3 * HOUR_MS })];
  await addEntry(phone, 'a', { dropTrack });
  const entry = await log.readEntry('a');
  expect(entry.dropTrack).toHaveLength(1);
  expect(listTrackPoints(entry.track)[0].timeMs).toBe(entry.startedAtMs);
});

test('three repeating early warnings are the outcome of the night', async () => {
  await phone.getServices().foreground.openApp();
  await phone.getServices().settings.updateSettings({ isApproachRepeated: true });
  await phone.startWatch();
  for (let count = 0; count < 3; count += 1) {
    await phone.feedFixes(6, 37);
    await phone.pressAcknowledge();
    await phone.feedFixes(6, 10);
  }
  await sendCommand({ type: 'stop' });
  expect(getOutcome(await readLatestEntry())).toEqual({ type: 'alarms', kind: 'approach', count: 3 });
});

describe('a clock that is set two days ahead and back', () => {
  beforeEach(async () => {
    await phone.startWatch();
    for (const stepMs of [0, 2 * DAY_MS, -2 * DAY_MS]) {
      phone.clock.stepClock(stepMs);
      await phone.feedFixes(12, 10);
    }
    await sendCommand({ type: 'stop' });
  });

  test('adds nothing to the duration', async () => {
    const { startedAtMs, endedAtMs } = await readLatestEntry();
    expect(endedAtMs - startedAtMs).toBe(3 * MINUTE_MS);
  });

  test('leaves no track point after the end', () => {
    expect(phone.sqlite.selectRows('SELECT max(t) AS t FROM TrackPoint')).toEqual([
      { t: START_TIME_MS + 3 * MINUTE_MS },
    ]);
  });
});

test('a boat length that is changed during the watch leaves its setup as it was', async () => {
  await phone.startWatch();
  await phone.getServices().settings.updateSettings({ boatLengthM: 14 });
  await phone.getServices().watch.applySettings();
  expect(await readLatestEntry()).toMatchObject({
    setup: { boatLengthM: 10 },
    changes: [{ kind: 'started' }, { kind: 'boatLengthChanged', boatLengthM: 14 }],
  });
});

test('a centre that the user moved is the anchor from then on', async () => {
  await phone.startWatch();
  await phone.feedFixes(1, 10);
  await sendCommand({ type: 'editCircle', circle: { centre: computeDestination(CENTRE, 15, 0), radiusM: 40 } });
  expect((await readLatestEntry()).changes.map((change) => change.isCentreAnchor)).toEqual([false, true]);
});
