// A simulated week through the real service and SQLite, with a fault about every hour and a drag at the end.
import { createRandom } from '../../../dev/simulator/random';
import { simulateNight } from '../../../dev/simulator/simulateNight';
import { projectToLatLon } from '../../../src/lib/geo/geodesy';
import { getDisplayedAlarm } from '../../../src/lib/watch/selectors';
import { startKillableProcess } from '../../support/phoneFaults';
import { listSoundTimesS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone, SETUP } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

const SEED = 7;
const WEEK_S = 7 * 86_400;
const FAULT_KINDS = ['kill', 'killDuringFix', 'failedWrites', 'gpsGap'];
const TIMEOUT_MS = 600_000;

/** Maps the index of a fix to the fault that affects it. */
function planFaults(random) {
  const sampleInteger = (min, max) => Math.floor(random.sampleUniform(min, max + 1));
  const faults = new Map();
  for (let index = 720; index < WEEK_S / 5 - 720; index += sampleInteger(480, 960)) {
    const kind = FAULT_KINDS[sampleInteger(0, FAULT_KINDS.length - 1)];
    // A kill is followed by a new runtime for each of the next fixes.
    const fixCount = kind === 'killDuringFix' ? 1 : sampleInteger(1, 60);
    for (let offset = 0; offset < fixCount; offset += 1) {
      faults.set(index + offset, { kind, callCount: sampleInteger(0, 6) });
    }
  }
  return faults;
}

/** The specified drag rule, on the simulator's own coordinates. Returns the index of each fix that starts an alarm. */
function findDragIndices(fixes, radiusM) {
  let outsideCount = 0;
  return fixes.flatMap(({ x, y, accuracyM }, index) => {
    if (accuracyM > 50) return [];
    outsideCount = Math.hypot(x, y) > radiusM + 10 / 2 + accuracyM ? outsideCount + 1 : 0;
    return outsideCount === 5 ? [index] : [];
  });
}

async function runWeek() {
  const night = simulateNight({
    seed: SEED,
    weatherKind: 'tide',
    failureKind: 'drag',
    durationS: WEEK_S + 900,
    failureTimeS: WEEK_S,
    failureSpeedMps: 0.3,
  });
  const radiusM = night.chainM + night.boatLengthM;
  const faults = planFaults(createRandom(SEED));
  const [dragIndex] = findDragIndices(night.fixes, radiusM);
  // The process dies when the alarm has sounded and nothing of that fix is written yet.
  faults.set(dragIndex, { kind: 'killDuringFix', callCount: 6 });

  const phone = await createTestPhone();
  await phone.startWatch({ ...SETUP, circle: { centre: CENTRE, radiusM } });
  let appProcess = startKillableProcess(phone);
  const deliveries = [{ timeS: 0, isInterrupted: false }];

  for (const [index, { timeS, accuracyM, speedMps, ...point }] of night.fixes.entries()) {
    if (index === 0) continue;
    const fault = faults.get(index);
    phone.advanceTime(5000);
    if (fault?.kind === 'gpsGap') continue;
    if (fault?.kind === 'kill') appProcess = startKillableProcess(phone);
    const storageFault = fault?.kind === 'failedWrites' ? 'write' : 'none';
    if (phone.state.getState().storageFault !== storageFault) phone.state.setState({ storageFault });

    const fix = { ...projectToLatLon(CENTRE, point), timeMs: phone.clock.getTimeMs(), accuracyM, speedMps };
    const callCount = fault?.kind === 'killDuringFix' ? fault.callCount : Infinity;
    const isInterrupted = await appProcess.runUntilKilled(callCount, () => phone.fixSource.deliverFixes([fix]));
    deliveries.push({ timeS, isInterrupted });
    if (isInterrupted) appProcess = startKillableProcess(phone);

    // The user acknowledges every alarm except the drag alarm.
    const { watch } = appProcess.services.stores.watch.getState();
    const alarm = watch && getDisplayedAlarm(watch);
    if (alarm && !watch.alarms.drag) await phone.notifier.pressAcknowledge();
  }
  return { phone, deliveries, dragTimeS: night.fixes[dragIndex].timeS, faults };
}

let week;

beforeAll(async () => {
  silenceConsole('error');
  week = await runWeek();
}, TIMEOUT_MS);

const selectTimesS = (table) =>
  week.phone.sqlite.selectRows(`SELECT t FROM ${table} ORDER BY t`).map(({ t }) => (t - START_TIME_MS) / 1000);

function listGaps() {
  return week.deliveries
    .slice(1)
    .map(({ timeS }, index) => ({ startS: week.deliveries[index].timeS, endS: timeS }))
    .filter(({ startS, endS }) => endS - startS >= 60);
}

test('the drag alarm first sounds at the fifth outside fix after the anchor starts to drag', () => {
  expect(week.dragTimeS).toBeGreaterThan(WEEK_S);
  expect(listSoundTimesS(week.phone, 'drag')[0]).toBe(week.dragTimeS);
});

test('the drag alarm is logged at the next fix after a kill between sounding and writing', () => {
  expect(selectTimesS("AlarmEvent WHERE kind = 'drag'")).toEqual([week.dragTimeS + 5]);
});

test('the drag alarm is still sounding at the end', () => {
  expect(week.phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

test('the watchdog sounds every 60 s of each gap and at no other time', () => {
  const expectedTimesS = listGaps().flatMap(({ startS, endS }) =>
    Array.from({ length: Math.floor((endS - startS) / 60) }, (_, index) => startS + 60 * (index + 1)),
  );
  expect(expectedTimesS.length).toBeGreaterThan(20);
  expect(listSoundTimesS(week.phone, 'watchdog')).toEqual(expectedTimesS);
});

test('each gap of more than 60 s is logged as one blind alarm with its true time', () => {
  const gaps = listGaps().filter(({ startS, endS }) => endS - startS > 60);
  expect(selectTimesS("AlarmEvent WHERE kind = 'blind'")).toEqual(gaps.map(({ startS }) => startS + 60));
});

test('only a fix in flight during a kill is missing from the track', () => {
  const storedTimesS = new Set(selectTimesS('TrackPoint'));
  expect(week.deliveries.filter(({ timeS, isInterrupted }) => !isInterrupted && !storedTimesS.has(timeS))).toEqual([]);
});
