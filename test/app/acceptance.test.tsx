import { screen } from '@testing-library/react-native';

import { computeBearingDeg, computeDistanceM } from '../../src/lib/geo/geodesy';
import { getStoredStatus } from '../support/phoneQueries';
import {
  feedFixes,
  layOutChart,
  openApp,
  openAppWithWatch,
  pressControl,
  setSliderValue,
  typeText,
  waitSeconds,
} from '../support/renderApp';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../support/watchConstants';

const listAlarmKinds = (phone) => phone.sqlite.selectRows('SELECT kind FROM AlarmEvent').map((row) => row.kind);

test('acceptance check 2: a 40 m Simple watch draws its circle around the position and logs its start', async () => {
  const phone = await openApp();

  await pressControl('Set anchor watch');
  await pressControl('Simple', 'radio');
  await setSliderValue('Room to swing', 40);
  await pressControl('Start');
  await layOutChart();

  const [watch] = phone.sqlite.selectRows('SELECT * FROM Watch JOIN LogEntry ON LogEntry.id = logEntryId');
  expect(watch).toMatchObject({ mode: 'simple', radiusM: 40, state: 'active' });
  expect(computeDistanceM(CENTRE, { lat: watch.centreLat, lon: watch.centreLon })).toBeCloseTo(0);
  expect(computeDistanceM(CENTRE, { lat: watch.startLat, lon: watch.startLon })).toBeCloseTo(0);
  expect(screen.getByTestId('chart-circle-line', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByTestId('chart-start-icon', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByLabelText('Room left 50 m')).toBeOnTheScreen();
});

test('acceptance check 3: only five consecutive fixes beyond the widened radius raise the drag alarm', async () => {
  const phone = await openAppWithWatch();

  await feedFixes(phone, 4, 51);
  await feedFixes(phone, 1, 49);
  await feedFixes(phone, 4, 51);
  expect(listAlarmKinds(phone)).not.toContain('drag');
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();

  await feedFixes(phone, 1, 51);
  expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  expect(getStoredStatus(phone)).toBe('alarm');
});

test('acceptance check 4: the alarm repeats until "I\'m on it" silences it', async () => {
  const phone = await openAppWithWatch();
  await feedFixes(phone, 5, OUTSIDE_M);

  await waitSeconds(phone, 30);
  expect(phone.soundPlayer.getLoopPlayCount()).toBeGreaterThanOrEqual(3);
  expect(phone.notifier.audio.getLoopingNotification()).toMatchObject({ kind: 'drag' });

  await pressControl("I'm on it");
  const soundedCount = phone.soundedNotifications.length;
  await feedFixes(phone, 6, OUTSIDE_M);
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  expect(phone.soundedNotifications).toHaveLength(soundedCount);
  expect(screen.queryByRole('heading', { name: 'Anchor dragging' })).toBeNull();
});

test('acceptance check 7: 60 s without a fix sounds the blind alarm, and the next fix ends it', async () => {
  const phone = await openAppWithWatch();

  await waitSeconds(phone, 59);
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  await waitSeconds(phone, 1);
  expect(screen.getByRole('heading', { name: 'No position' })).toBeOnTheScreen();
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  expect(getStoredStatus(phone)).toBe('blind');

  await feedFixes(phone, 1, INSIDE_M);
  expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  expect(getStoredStatus(phone)).toBe('active');
});

test('acceptance check 8: a carried phone suspends the watch with its notice and raises no drag alarm', async () => {
  const phone = await openAppWithWatch();

  // 5 steps and 6 m per fix: 20 steps in 20 s at 1.2 m/s, and on past the alarm radius.
  for (let fixCount = 1; fixCount <= 16; fixCount += 1) {
    phone.stepSource.addSteps(5);
    await feedFixes(phone, 1, 6 * fixCount, { speedMps: 1.2 });
    if (fixCount === 4) expect(getStoredStatus(phone)).toBe('suspended');
  }

  expect(screen.getByText("Watch suspended – phone is moving like it's being carried")).toBeOnTheScreen();
  expect(listAlarmKinds(phone)).toEqual(['suspended']);
});

test('acceptance check 9: 30 m of chain in 10 m on bearing 0° puts the centre 28.3 m north', async () => {
  const phone = await openApp();

  await pressControl('Set anchor watch');
  await pressControl('Classic', 'radio');
  await typeText('Bearing', '0');
  await typeText('Chain', '30');
  await typeText('Depth', '10');
  await pressControl('Start');

  const [watch] = phone.sqlite.selectRows('SELECT * FROM Watch');
  const centre = { lat: watch.centreLat, lon: watch.centreLon };
  expect(computeDistanceM(CENTRE, centre)).toBeCloseTo(28.3, 1);
  expect(Math.cos((computeBearingDeg(CENTRE, centre) * Math.PI) / 180)).toBeCloseTo(1, 6);
  expect(watch.radiusM).toBeCloseTo(28.3 + 10, 1);
});
