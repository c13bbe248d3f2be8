import { screen } from '@testing-library/react-native';

import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { MAX_PAUSE_MS } from '../../src/lib/watch/rules/pause';
import {
  feedFixes,
  openAppWithWatch,
  panChart,
  pressControl,
  pressTwice,
  returnToForeground,
  setSliderValue,
  tapChart,
  waitSeconds,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../support/watchConstants';
import { openDragAlarm, openWatch, queryHeading } from '../support/watchScreens';

const getCentreOffsetM = (phone) => computeDistanceM(phone.getWatch().circle.centre, CENTRE);

describe('instruments', () => {
  test('show the alarm margin, the distance and the bearing to the anchor', async () => {
    const phone = await openWatch({ centreSource: 'classic' });
    await feedFixes(phone, 1, 20);
    expect(screen.getByLabelText('Room left 30 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('To anchor 20 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing 270° T')).toBeOnTheScreen();
  });

  test('name no anchor if the circle is centred on the boat', async () => {
    const phone = await openWatch();
    await feedFixes(phone, 1, 20);
    expect(screen.getByLabelText('To centre 20 m')).toBeOnTheScreen();
  });

  test('never say that the boat is outside by 0 m', async () => {
    const phone = await openWatch();
    await feedFixes(phone, 1, 50.2);
    expect(screen.getByLabelText('Outside by 1 m')).toBeOnTheScreen();
  });

  test('show no safe state with a stale position', async () => {
    const phone = await openAppWithWatch();
    await waitSeconds(phone, 20);
    expect(screen.getByText('Position is 20 s old')).toBeOnTheScreen();
    expect(screen.queryByText(/Watching|Ready for the night/)).toBeNull();
  });

  test('claim nothing about the anchor at the start', async () => {
    await openAppWithWatch();
    expect(screen.getByText('Too early to tell')).toBeOnTheScreen();
  });

  test('tell the user that recording failed', async () => {
    silenceConsole('error');
    const phone = await openAppWithWatch();
    phone.state.setState({ storageFault: 'write' });
    await feedFixes(phone, 1, INSIDE_M);
    expect(screen.getByText(/^(Saving failed|Storage is full)/)).toBeOnTheScreen();
  });
});

describe('readiness', () => {
  test('is refreshed on each return to the app', async () => {
    const phone = await openAppWithWatch();
    expect(screen.getByText('Ready for the night')).toBeOnTheScreen();
    phone.state.setState({ isMuted: true, battery: { levelPct: 50, isCharging: false } });
    await returnToForeground();
    expect(screen.getByText('2 things to check')).toBeOnTheScreen();
  });

  test('keeps the warning about refused notifications visible', async () => {
    const phone = await openAppWithWatch();
    phone.state.setState({ notificationPermission: 'blocked' });
    await returnToForeground();
    await feedFixes(phone, 3, INSIDE_M);
    expect(screen.getByText(/alarms will only sound with the app open/)).toBeOnTheScreen();
  });

  test('tests the alarm on both sound paths', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Ready for the night');
    await pressControl('Test alarm');
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
    expect(phone.soundedNotifications).toMatchObject([{ title: 'Test alarm', sound: 'siren' }]);
  });

  test('ends the test alarm when the sheet closes', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Ready for the night');
    await pressControl('Test alarm');
    await pressControl('Done');
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });
});

describe('Pause', () => {
  test('says that alarms are off, and for how long', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for 30\smin/);
    await feedFixes(phone, 6, OUTSIDE_M);
    expect(screen.getByText('Alarms are off. The watch resumes in 30 min.')).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('ends with Resume', async () => {
    await openAppWithWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for 30\smin/);
    await pressControl('Resume');
    expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  test('keeps the watch unless it is confirmed', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Stop');
    await pressControl('Keep watching');
    expect(phone.getWatch()).not.toBeNull();
  });

  test('does not offer "Keep watching" during a pause', async () => {
    await openWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for 30\smin/);
    await pressControl('Stop');
    expect(screen.queryByRole('button', { name: 'Keep watching' })).toBeNull();
  });

  test('closes its sheet when weighing starts on an Alarm screen above it', async () => {
    const phone = await openWatch();
    await pressControl('Stop');
    await feedFixes(phone, 5, OUTSIDE_M);
    await pressControl('Stop watch');
    await pressControl('Weigh anchor');
    expect(queryHeading('Stop, or weigh anchor?')).toBeNull();
  });

  test('ends the watch once when confirmed twice', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Stop');
    await pressTwice('Stop watch');
    expect(screen.getByRole('button', { name: 'Set anchor watch' })).toBeOnTheScreen();
    expect(phone.sqlite.selectRows("SELECT * FROM WatchChange WHERE kind = 'ended'")).toHaveLength(1);
  });
});

describe('editing the circle', () => {
  test('keeps the old circle armed during the preview', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 100);
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
  });

  test('applies a new radius and keeps the track', async () => {
    const phone = await openAppWithWatch();
    await feedFixes(phone, 3, INSIDE_M);
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 70);
    await pressControl('Apply');
    expect(screen.getByLabelText('Room left 70 m')).toBeOnTheScreen();
    expect(phone.getServices().stores.watch.getState().track.recent).toHaveLength(4);
  });

  test('moves the centre', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Edit radius');
    await tapChart(150, 284);
    await pressControl('Apply');
    expect(getCentreOffsetM(phone)).toBeGreaterThan(10);
  });

  test('does not move the anchor when the chart is panned', async () => {
    await openAppWithWatch();
    await pressControl('Edit radius');
    await panChart(80, 40);
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  test('asks for confirmation if the boat would lie outside', async () => {
    const phone = await openAppWithWatch();
    await feedFixes(phone, 1, 25);
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 15);
    await pressControl('Apply');
    expect(phone.getWatch().circle.radiusM).toBe(40);

    await pressControl('Apply anyway');
    expect(phone.getWatch().circle.radiusM).toBe(15);
  });

  test('withdraws its confirmation when the centre is reset meanwhile', async () => {
    const phone = await openAppWithWatch();
    await feedFixes(phone, 1, 25);
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 15);
    await pressControl('Apply');
    await feedFixes(phone, 5, OUTSIDE_M);
    await pressControl('Reset centre here');
    await pressControl('Reset centre');
    expect(queryHeading('The boat is outside this circle')).toBeNull();
  });

  test('does not call the old circle armed during a pause', async () => {
    await openWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for 30\smin/);
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 70);
    expect(screen.queryByText(/stays armed/)).toBeNull();
  });

  test('offers Undo for a change that follows an undo', async () => {
    const phone = await openWatch();
    await pressControl('Edit radius');
    await pressControl('5 m more chain');
    await waitSeconds(phone, 12);
    await pressControl('More');
    await pressControl('Undo the last change');
    await pressControl('Edit radius');
    await pressControl('10 m more chain');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Edit radius');
    await setSliderValue('Room to swing', 70);
    await pressControl('Apply');
    await pressControl('Undo');
    expect(phone.getWatch().circle.radiusM).toBe(40);
  });
});

describe('Weigh anchor', () => {
  async function startWeighing(setup = { centreSource: 'drop' }) {
    const phone = await openWatch(setup);
    await pressControl('Stop');
    await pressControl('Weigh anchor');
    return phone;
  }

  test('is named in the menu', async () => {
    await openWatch();
    await pressControl('More');
    await pressControl(/^Weigh anchor/);
    await pressControl('Weigh anchor');
    expect(screen.getByText('Weighing anchor')).toBeOnTheScreen();
  });

  test('guides to the anchor with alarms off', async () => {
    const phone = await startWeighing();
    await feedFixes(phone, 6, OUTSIDE_M);
    expect(screen.getByText(/^Alarms are off/)).toBeOnTheScreen();
    expect(screen.getByLabelText('To anchor 60 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing 270° T')).toBeOnTheScreen();
  });

  test('says so if no anchor position is known', async () => {
    await startWeighing({ centreSource: 'boat' });
    expect(screen.getByText(/^The anchor's position is not known/)).toBeOnTheScreen();
  });

  test("says so if a drag has outdated the anchor's position", async () => {
    await openDragAlarm({ centreSource: 'drop' });
    await pressControl('Stop watch');
    await pressControl('Weigh anchor');
    expect(screen.getByText(/^The anchor may have moved/)).toBeOnTheScreen();
  });

  test("says so if the boat's position is old", async () => {
    const phone = await startWeighing();
    await waitSeconds(phone, 20);
    expect(screen.getByText('Position is 20 s old')).toBeOnTheScreen();
  });

  test('returns to the Map when finished', async () => {
    await startWeighing();
    await pressControl('Anchor is up');
    await pressControl('Stop watch');
    expect(screen.getByRole('button', { name: 'Set anchor watch' })).toBeOnTheScreen();
  });

  test('returns to watching after 30 minutes, wherever the boat is', async () => {
    const phone = await startWeighing();
    phone.advanceTime(MAX_PAUSE_MS);
    await feedFixes(phone, 5, 500);
    expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
  });
});
