import { computeDistanceM } from '../../../src/lib/geo/geodesy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { addEntry, createAlarmRecord } from '../../support/logFixtures';
import { countRows } from '../../support/phoneQueries';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

const OLD_START_MS = START_TIME_MS - 3 * DAY_MS;

let phone;
const runMaintenance = () => phone.getServices().log.runMaintenance();
const addOldEntry = (options) =>
  addEntry(phone, 'a', { startedAtMs: OLD_START_MS, durationMs: 3 * HOUR_MS, ...options });
const countPoints = (fromMs, untilMs) => countRows(phone, `TrackPoint WHERE t >= ${fromMs} AND t < ${untilMs}`);
const waitForBackgroundWork = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(async () => {
  phone = await createTestPhone();
});

test('leaves one fix per 30 s of a track older than 24 hours', async () => {
  await addOldEntry();
  await runMaintenance();
  expect(countPoints(OLD_START_MS + 1, OLD_START_MS + 3 * HOUR_MS)).toBe(3 * 120);
});

test('leaves a watch unchanged that ended in the last 24 hours', async () => {
  await addOldEntry({ startedAtMs: START_TIME_MS - DAY_MS - HOUR_MS });
  await runMaintenance();
  expect(countRows(phone, 'TrackPoint')).toBe(3 * 720 + 1);
});

test('keeps the start point and the drop track', async () => {
  const dropTrack = [15, 10, 5].map((leadS) => phone.createFix(0, { timeMs: OLD_START_MS - leadS * 1000 }));
  await addOldEntry({ dropTrack, getDistanceM: (index) => index % 6 });
  await runMaintenance();
  expect(countPoints(0, OLD_START_MS + 1)).toBe(4);
});

test('keeps the outermost fix', async () => {
  await addOldEntry({ getDistanceM: (index) => (index === 1_003 ? 26 : 20) });
  await runMaintenance();
  const points = phone.sqlite.selectRows('SELECT lat, lon FROM TrackPoint');
  expect(Math.max(...points.map((point) => computeDistanceM(CENTRE, point)))).toBeCloseTo(26);
});

test.each([
  ['within a batch', 1_003],
  ['at the end of a batch', 719],
  ['at the start of a batch', 720],
])('keeps no spike %s', async (_position, spikeIndex) => {
  await addOldEntry({ getDistanceM: (index) => (index === spikeIndex ? 44 : 20) });
  await runMaintenance();
  const points = phone.sqlite.selectRows('SELECT lat, lon FROM TrackPoint');
  expect(Math.max(...points.map((point) => computeDistanceM(CENTRE, point)))).toBeCloseTo(20);
});

test.each([
  ['drag', 120],
  ['approach', 20],
])('around a %s event between two batches, keeps %i fixes in 10 minutes', async (kind, expectedCount) => {
  const timeMs = OLD_START_MS + HOUR_MS;
  await addOldEntry({ records: [createAlarmRecord(kind, timeMs)] });
  await runMaintenance();
  expect(countPoints(timeMs - 5 * MINUTE_MS, timeMs + 5 * MINUTE_MS)).toBe(expectedCount);
});

test('does no work on a track that is already thinned', async () => {
  await addOldEntry();
  await runMaintenance();
  phone.clock.advanceTime(DAY_MS);
  const runTransaction = jest.spyOn(phone.getServices().database, 'runTransaction');
  await runMaintenance();
  expect(runTransaction).not.toHaveBeenCalled();
});

describe('a running watch of ten minutes', () => {
  const countFirstPoints = () => countPoints(START_TIME_MS + 1, START_TIME_MS + 5 * MINUTE_MS);

  /** Inserts the points directly, because passing a day of fixes through the engine is slow. */
  async function recordTrack(durationMs) {
    phone.sqlite.selectRows(
      `WITH RECURSIVE Series (offsetMs) AS (SELECT 5000 UNION ALL SELECT offsetMs + 5000 FROM Series WHERE offsetMs < ?)
       INSERT INTO TrackPoint (watchId, t, lat, lon, accuracyM)
       SELECT watchId, t + offsetMs, lat, lon, accuracyM FROM Series, (SELECT * FROM TrackPoint ORDER BY t DESC LIMIT 1)`,
      [durationMs],
    );
    phone.clock.advanceTime(durationMs);
    await phone.getServices().watch.handleTick();
  }

  async function stepClockTwice(afterStep = () => undefined) {
    for (let stepCount = 0; stepCount < 2; stepCount += 1) {
      phone.clock.stepClock(2 * DAY_MS);
      await phone.feedFixes(2, 10);
      await afterStep();
    }
  }

  beforeEach(async () => {
    await phone.startWatch();
    await phone.feedFixes(120, 10);
  });

  test('is thinned once it has run for a day', async () => {
    await recordTrack(25 * HOUR_MS);
    await runMaintenance();
    expect(countFirstPoints()).toBe(10);
  });

  test('keeps every point of its last 24 hours', async () => {
    await recordTrack(25 * HOUR_MS);
    await runMaintenance();
    const nowMs = phone.clock.getTimeMs();
    expect(countPoints(nowMs - DAY_MS, nowMs)).toBe(24 * 720);
  });

  test('has the same density after thinning in many small steps', async () => {
    await recordTrack(DAY_MS);
    for (let stepCount = 0; stepCount < 12; stepCount += 1) {
      await recordTrack(7 * MINUTE_MS + 10_000);
      await runMaintenance();
    }
    // The first tick logs a blind alarm at minute 11, around which every point is kept.
    expect(countPoints(START_TIME_MS + 30 * MINUTE_MS, START_TIME_MS + 90 * MINUTE_MS)).toBe(120);
  });

  test.each([0, 2])('is not thinned %i fixes after the clock was set two days ahead', async (fixCount) => {
    phone.clock.stepClock(2 * DAY_MS);
    await phone.feedFixes(fixCount, 10);
    await runMaintenance();
    expect(countFirstPoints()).toBe(59);
  });

  test.each([
    ['without maintenance', undefined],
    ['with maintenance', runMaintenance],
  ])('is not thinned after two forward clock steps %s between them', async (_name, afterStep) => {
    await stepClockTwice(afterStep);
    await runMaintenance();
    expect(countFirstPoints()).toBe(59);
  });

  test('leaves the previous night unthinned when it is stopped after two forward clock steps', async () => {
    await addOldEntry({ startedAtMs: START_TIME_MS - 2 * HOUR_MS, durationMs: HOUR_MS });
    await stepClockTwice(runMaintenance);
    await phone.getServices().watch.sendCommand({ type: 'stop' });
    await runMaintenance();
    expect(countPoints(START_TIME_MS - 2 * HOUR_MS, START_TIME_MS - HOUR_MS)).toBe(720);
  });

  test('is not thinned after it ended on a clock that was set ahead', async () => {
    phone.clock.stepClock(2 * DAY_MS);
    await phone.getServices().watch.sendCommand({ type: 'stop' });
    await runMaintenance();
    expect(countFirstPoints()).toBe(59);
  });
});

describe('a fresh track, after the clock was set two days ahead while no watch ran', () => {
  beforeEach(async () => {
    await addOldEntry({ startedAtMs: START_TIME_MS - HOUR_MS, durationMs: HOUR_MS });
    await runMaintenance();
    phone.clock.stepClock(2 * DAY_MS);
    phone.killProcess();
    await runMaintenance();
  });

  test('is not thinned', () => {
    expect(countPoints(START_TIME_MS - HOUR_MS, START_TIME_MS)).toBe(720);
  });

  test('is not thinned during a new watch', async () => {
    await phone.startWatch();
    await runMaintenance();
    expect(countPoints(START_TIME_MS - HOUR_MS, START_TIME_MS)).toBe(720);
  });

  test.each([1, 7])('is thinned %i days later', async (dayCount) => {
    phone.clock.advanceTime(dayCount * DAY_MS);
    await runMaintenance();
    expect(countPoints(START_TIME_MS - HOUR_MS + 1, START_TIME_MS)).toBe(120);
  });
});

test('lets a queued write run between two batches', async () => {
  await addOldEntry();
  const { database } = phone.getServices();
  const { runTransaction } = database;
  let progress;
  jest.spyOn(database, 'runTransaction').mockImplementationOnce((work) => {
    const batch = runTransaction(work);
    progress = database.query('SELECT thinnedUntil FROM Watch');
    return batch;
  });
  await runMaintenance();
  expect(await progress).toEqual([{ thinnedUntil: OLD_START_MS + HOUR_MS }]);
});

test.each(['openApp', 'refreshApp', 'handleTick'])('is started by %s', async (method) => {
  await addOldEntry();
  phone.clock.advanceTime(15 * MINUTE_MS);
  await phone.getServices().foreground[method]();
  await waitForBackgroundWork();
  expect(countRows(phone, 'TrackPoint')).toBeLessThan(400);
});

test('is not started by a background fix', async () => {
  await phone.startWatch();
  await waitForBackgroundWork();
  await addOldEntry();
  phone.enterHeadlessMode();
  await phone.feedFixes(3, 10);
  await waitForBackgroundWork();
  expect(countPoints(OLD_START_MS, OLD_START_MS + HOUR_MS)).toBe(720);
});
