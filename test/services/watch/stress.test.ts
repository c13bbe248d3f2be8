import { listSoundTimesS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { runStressWeek, WEEK_S } from '../../support/stressWeek';
import { START_TIME_MS } from '../../support/watchConstants';

const TIMEOUT_MS = 1_800_000;
let week;

beforeAll(async () => {
  silenceConsole('error');
  week = await runStressWeek();
}, TIMEOUT_MS);

const selectTimesS = (table) =>
  week.phone.sqlite.selectRows(`SELECT t FROM ${table} ORDER BY t`).map(({ t }) => (t - START_TIME_MS) / 1000);
const listLongGaps = () => week.gaps.filter(({ startS, endS }) => endS - startS > 60);

test('the drag sounds after the anchor starts to move, and no later than the fifth fix outside', () => {
  const [firstTimeS] = listSoundTimesS(week.phone, 'drag');
  expect(firstTimeS).toBeGreaterThan(WEEK_S);
  expect(firstTimeS).toBeLessThanOrEqual(week.exitTimeS);
});

test('the drag alarm is still sounding at the end', () => {
  expect(week.phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

test('the drag is the only repeating alarm besides those for lost positions', () => {
  const rows = week.phone.sqlite.selectRows(
    "SELECT kind FROM AlarmEvent WHERE sound = 'repeating' AND kind <> 'blind'",
  );
  expect(rows).toEqual([{ kind: 'drag' }]);
});

test('the watchdog sounds 60 s into each gap', () => {
  const expectedTimesS = listLongGaps().map(({ startS }) => startS + 60);
  expect(expectedTimesS.length).toBeGreaterThan(10);
  expect(listSoundTimesS(week.phone, 'watchdog')).toEqual(expect.arrayContaining(expectedTimesS));
});

test('the watchdog sounds only in a gap aboard', () => {
  const isInGap = (timeS) => week.gaps.some(({ startS, endS }) => timeS >= startS + 60 && timeS <= endS);
  expect(listSoundTimesS(week.phone, 'watchdog').filter((timeS) => !isInGap(timeS))).toEqual([]);
});

test('each gap of more than 60 s is logged as one blind alarm with its true time', () => {
  expect(selectTimesS("AlarmEvent WHERE kind = 'blind'")).toEqual(listLongGaps().map(({ startS }) => startS + 60));
});

test('every interruption is followed by a resumption', () => {
  const interruptionTimesS = selectTimesS(
    "WatchChange WHERE kind IN ('paused', 'wentAshore', 'reanchoringStarted', 'suspended')",
  );
  expect(interruptionTimesS.length).toBeGreaterThan(10);
  expect(selectTimesS("WatchChange WHERE kind = 'resumed'")).toHaveLength(interruptionTimesS.length);
});

test('the areas survive every rebuilt state', () => {
  expect(selectTimesS("WatchChange WHERE kind = 'stateRebuilt'").at(-1)).toBeGreaterThan(5 * 86_400);
  expect(week.phone.sqlite.selectRows("SELECT zonesJson ->> '$[0].name' AS name FROM Watch")).toEqual([
    { name: 'Rocks' },
  ]);
});

test('only a jump, the time ashore or a fix in flight during a kill is missing from the track', () => {
  const storedTimesS = new Set(selectTimesS('TrackPoint'));
  expect(week.recordableTimesS.filter((timeS) => !storedTimesS.has(timeS))).toEqual([]);
});

test('no jump is in the track', () => {
  expect(selectTimesS('TrackPoint WHERE lon > 12.03')).toEqual([]);
});
