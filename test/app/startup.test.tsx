import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import {
  feedFixes,
  launchApp,
  openApp,
  openAppWithWatch,
  pressControl,
  pressImmediately,
  typeText,
  waitSeconds,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { createTestPhone, createWatchingPhone } from '../support/testPhone';
import { OUTSIDE_M } from '../support/watchConstants';

describe('the first run', () => {
  async function openFirstRun(promptAnswer = 'granted') {
    const phone = await createTestPhone();
    phone.state.setState({
      access: { ...FULL_ACCESS, foreground: 'askable', background: 'askable' },
      notificationPermission: 'askable',
      promptAnswer,
    });
    await launchApp(phone);
    return phone;
  }

  async function openPermissionsStep() {
    await pressControl('I understand');
    await pressControl('Continue');
  }

  test('begins with the seamanship statement', async () => {
    await openFirstRun();
    expect(screen.getByText(/It does not replace them/)).toBeOnTheScreen();
  });

  test('stores the boat length in the chosen units', async () => {
    const phone = await openFirstRun();
    await pressControl('I understand');
    await pressControl('Feet', 'radio');
    await typeText('Boat length', '40');
    await pressControl('Continue');
    expect(phone.sqlite.selectRows('SELECT units, boatLengthM FROM Settings')).toEqual([
      { units: 'feet', boatLengthM: 12.192 },
    ]);
  });

  test("returns to the previous step at Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFirstRun();
    await openPermissionsStep();
    expect(screen.queryByLabelText('Boat length')).toBeNull();

    // Android calls the most recently added listener first.
    const [, handleBackPress] = addListener.mock.lastCall;
    act(() => void handleBackPress());

    expect(screen.getByLabelText('Boat length')).toBeOnTheScreen();
  });

  test('converts the typed boat length when the units change', async () => {
    await openFirstRun();
    await pressControl('I understand');
    await pressControl('Feet', 'radio');
    await typeText('Boat length', '36');
    await pressControl('Metres', 'radio');
    expect(screen.getByLabelText('Boat length')).toHaveDisplayValue('11');
  });

  test('says before the prompts that location is used while the app is closed', async () => {
    await openFirstRun();
    await openPermissionsStep();
    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
  });

  test('shows every permission prompt after Continue', async () => {
    const phone = await openFirstRun();
    await openPermissionsStep();
    await pressControl('Continue');
    expect(phone.state.getState()).toMatchObject({ access: FULL_ACCESS, notificationPermission: 'granted' });
  });

  test('shows what was refused before it goes on', async () => {
    await openFirstRun('blocked');
    await openPermissionsStep();
    await pressControl('Continue');
    expect(screen.getByRole('button', { name: 'Fix: Alarm notifications' })).toBeOnTheScreen();
  });

  test('ends with a test of the alarm', async () => {
    const phone = await openFirstRun();
    await openPermissionsStep();
    await pressControl('Continue');
    await pressControl('Test alarm');
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('leads to the Map and a way to the system settings when location is refused', async () => {
    await openFirstRun('blocked');
    await openPermissionsStep();
    await pressControl('Continue');
    await pressControl('Continue');
    await pressControl('Go to the chart');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('a database that does not open', () => {
  async function openFailureScreen() {
    silenceConsole('error');
    const phone = await createWatchingPhone();
    phone.killProcess();
    phone.state.setState({ storageFault: 'open' });
    await launchApp(phone);
    return phone;
  }

  test('is explained, with the warning that nothing watches the anchor', async () => {
    await openFailureScreen();
    expect(screen.getByRole('heading', { name: 'Swingroom cannot open its data' })).toBeOnTheScreen();
    expect(screen.getByText('Nothing is watching the anchor.')).toBeOnTheScreen();
  });

  test('returns to the running watch when a retry succeeds', async () => {
    const phone = await openFailureScreen();
    phone.state.setState({ storageFault: 'none' });
    await pressControl('Try again');
    expect(screen.getByLabelText('Room left 50 m')).toBeOnTheScreen();
  });

  test('shows the alarm of a watch that the location task has restored meanwhile', async () => {
    const phone = await openFailureScreen();
    phone.state.setState({ storageFault: 'none' });
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(screen.getByRole('button', { name: "I'm on it" })).toBeOnTheScreen();
  });

  test('lets the user stop the watchdog', async () => {
    const phone = await openFailureScreen();
    await pressControl('Stop all alarms');
    expect(phone.notifier.listScheduled()).toEqual([]);
  });

  test('asks for an update if a newer version wrote it', async () => {
    silenceConsole('error');
    const phone = await createTestPhone();
    phone.sqlite.selectRows('PRAGMA user_version = 99');
    await launchApp(phone);
    expect(screen.getByRole('heading', { name: 'Update Swingroom' })).toBeOnTheScreen();
  });
});

describe('a crash of the screens', () => {
  async function crashAboutScreen(phone) {
    silenceConsole('error');
    phone.state.setState({ isAppVersionUnreadable: true });
    await pressControl('Settings');
    await pressControl('About Swingroom');
  }

  test('says that no watch is running', async () => {
    await crashAboutScreen(await openApp());
    expect(screen.getByText(/No anchor watch is running/)).toBeOnTheScreen();
  });

  test('says that the watch is still running', async () => {
    const phone = await openAppWithWatch();
    await pressControl('More');
    await crashAboutScreen(phone);
    expect(screen.getByText(/The anchor watch is still running/)).toBeOnTheScreen();
  });

  test('does not say that alarms sound during a pause', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for/);
    await pressControl('More');
    await crashAboutScreen(phone);
    expect(screen.getByText('Nothing is watching the anchor.')).toBeOnTheScreen();
  });

  test('acknowledges only the shown alarm at a double tap', async () => {
    const phone = await openAppWithWatch();
    await pressControl('More');
    await crashAboutScreen(phone);
    await feedFixes(phone, 5, OUTSIDE_M);
    await waitSeconds(phone, 61);
    await pressControl("I'm on it");
    await pressImmediately("I'm on it");
    expect(screen.getByText('No position')).toBeOnTheScreen();
  });

  test('still sounds an alarm and lets the user silence it', async () => {
    const phone = await openAppWithWatch();
    await pressControl('More');
    await crashAboutScreen(phone);
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
    await pressControl("I'm on it");
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });
});
