// A simulated week through the real services and SQLite: a fault about every hour, one event of life at anchor a day,
// and a drag at the end.
import { createRandom } from '../../dev/simulator/random';
import { simulateNight } from '../../dev/simulator/simulateNight';
import { projectToLatLon } from '../../src/lib/geo/geodesy';
import { HOUR_MS } from '../../src/lib/time';
import { getMovementAlarm, listDisplayedAlarms } from '../../src/lib/watch/selectors';
import { createZone } from './logFixtures';
import { startKillableProcess } from './phoneFaults';
import { createTestPhone, SETUP } from './testPhone';
import { CENTRE } from './watchConstants';

const SEED = 7;
export const WEEK_S = 7 * 86_400;
const HOUR_FIX_COUNT = 720;
const DAY_FIX_COUNT = 24 * HOUR_FIX_COUNT;
const MAX_FIX_COUNTS = {
  kill: 60,
  killDuringFix: 1,
  failedWrites: 60,
  gpsGap: 60,
  jump: 20,
  steps: 12,
  damagedState: 1,
};
const ASHORE_INDEX = 2 * DAY_FIX_COUNT;
const ASHORE_FIX_COUNT = 2 * HOUR_FIX_COUNT;

/** Maps the index of a fix to the commands that precede it. */
function planCommands(radiusM) {
  const reanchoredCircle = { centre: CENTRE, radiusM: radiusM + 10 };
  return new Map([
    [DAY_FIX_COUNT, [{ type: 'pause', reason: 'pause' }]],
    [ASHORE_INDEX, [{ type: 'goAshore', durationMs: 3 * HOUR_MS }]],
    [3 * DAY_FIX_COUNT, [{ type: 'addChain', lengthM: 10 }]],
    [
      4 * DAY_FIX_COUNT,
      [
        { type: 'pause', reason: 'reanchor' },
        { type: 'markAnchorDrop', position: CENTRE },
      ],
    ],
    [4 * DAY_FIX_COUNT + 60, [{ type: 'reanchor', circle: reanchoredCircle }]],
    [5 * DAY_FIX_COUNT, [{ type: 'editZones', zones: [createZone('Rocks', 500)] }]],
  ]);
}

/** Maps the index of a fix to the fault that affects it. During the day's event, the process is only killed. */
function planFaults(random, fixCount) {
  const sampleInteger = (min, max) => Math.floor(random.sampleUniform(min, max + 1));
  const kinds = Object.keys(MAX_FIX_COUNTS);
  const faults = new Map();
  for (let index = HOUR_FIX_COUNT; index < WEEK_S / 5 - HOUR_FIX_COUNT; index += sampleInteger(480, 960)) {
    const isDuringEvent = (index + 60) % DAY_FIX_COUNT < ASHORE_FIX_COUNT + 240;
    const kind = isDuringEvent ? 'kill' : kinds[sampleInteger(0, kinds.length - 1)];
    const length = sampleInteger(1, MAX_FIX_COUNTS[kind]);
    for (let offset = 0; offset < length; offset += 1)
      faults.set(index + offset, { kind, callCount: sampleInteger(0, 6) });
  }
  // The drag is detected with a new runtime for each fix.
  for (let index = WEEK_S / 5; index < fixCount; index += 1) faults.set(index, { kind: 'kill' });
  return faults;
}

/** How far east of the boat the phone is: it walks 600 m away and back. Null while it is indoors. */
function getShoreOffsetM(index) {
  const walkedFixCount = Math.min(index - ASHORE_INDEX, ASHORE_INDEX + ASHORE_FIX_COUNT - index);
  return walkedFixCount > 400 ? null : Math.min(600, 6 * Math.max(0, walkedFixCount));
}

/** The time of the fifth consecutive fix beyond the alarm ring, on the simulator's own coordinates. */
function findExitTimeS(fixes, radiusM) {
  const isOutside = ({ x, y, accuracyM }) => Math.hypot(x, y) > radiusM + 10 / 2 + accuracyM;
  return fixes.find((_fix, index) => index >= 4 && fixes.slice(index - 4, index + 1).every(isOutside)).timeS;
}

export async function runStressWeek() {
  const night = simulateNight({
    seed: SEED,
    weatherKind: 'tide',
    failureKind: 'drag',
    durationS: WEEK_S + 900,
    failureTimeS: WEEK_S,
    failureSpeedMps: 0.3,
  });
  const radiusM = night.chainM + night.boatLengthM;
  const faults = planFaults(createRandom(SEED), night.fixes.length);
  const commands = planCommands(radiusM);
  const phone = await createTestPhone();
  await phone.startWatch({ ...SETUP, circle: { centre: CENTRE, radiusM } });
  let appProcess = startKillableProcess(phone);
  const gaps = [];
  const recordableTimesS = [];

  for (const [index, { timeS, accuracyM, speedMps, x, y }] of night.fixes.entries()) {
    if (index === 0) continue;
    const { kind, callCount } = faults.get(index) ?? {};
    phone.advanceTime(5000);
    for (const command of commands.get(index) ?? []) await appProcess.services.watch.sendCommand(command);
    if (kind === 'gpsGap') {
      if (faults.get(index - 1)?.kind !== kind) gaps.push({ startS: timeS - 5 });
      gaps.at(-1).endS = timeS + 5;
    }
    const shoreOffsetM = getShoreOffsetM(index);
    if (kind === 'gpsGap' || shoreOffsetM === null) continue;

    if (kind === 'damagedState') phone.sqlite.selectRows("UPDATE EngineState SET json = '{'");
    if (kind === 'kill' || kind === 'damagedState') appProcess = startKillableProcess(phone);
    if (kind === 'steps') phone.stepSource.addSteps(6);
    const storageFault = kind === 'failedWrites' ? 'write' : 'none';
    if (phone.state.getState().storageFault !== storageFault) phone.state.setState({ storageFault });

    const position = projectToLatLon(CENTRE, { x: x + shoreOffsetM + (kind === 'jump' ? 5000 : 0), y });
    const fix = { ...position, timeMs: phone.clock.getTimeMs(), accuracyM, speedMps };
    const isInterrupted = await appProcess.runUntilKilled(kind === 'killDuringFix' ? callCount : Infinity, () =>
      phone.fixSource.deliverFixes([fix]),
    );
    const watch = appProcess.services.watch.getState();
    if (isInterrupted) appProcess = startKillableProcess(phone);
    if (isInterrupted || watch.away) continue;
    if (kind !== 'jump' && !watch.alarms.rearmed) recordableTimesS.push(timeS);

    // The user acknowledges every alarm but one that says that the boat has moved.
    const kinds = listDisplayedAlarms(watch).map((alarm) => alarm.kind);
    if (kinds.length > 0 && !getMovementAlarm(watch))
      await appProcess.services.watch.sendCommand({ type: 'acknowledge', kinds });
  }
  return { phone, gaps, recordableTimesS, exitTimeS: findExitTimeS(night.fixes, radiusM + 10) };
}
