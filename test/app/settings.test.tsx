import { screen } from '@testing-library/react-native';

import { PALETTES } from '../../src/theme/palettes';
import { listPresented } from '../support/phoneQueries';
import {
  feedFixes,
  launchApp,
  openApp,
  openAppWithWatch,
  pressControl,
  returnToForeground,
  typeText,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { OUTSIDE_M } from '../support/watchConstants';

async function openSettings(options = {}) {
  const phone = await openApp(options);
  await pressControl('Settings');
  return phone;
}

async function openSettingsDuringWatch() {
  const phone = await openAppWithWatch();
  await pressControl('More');
  await pressControl('Settings');
  return phone;
}

async function switchToGerman() {
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
}

const getStoredSettings = (phone) => phone.sqlite.selectRows('SELECT * FROM Settings')[0];

describe('language', () => {
  test('acceptance check 12: choosing German switches the interface', async () => {
    await openSettings();
    await switchToGerman();
    await pressControl('Fertig');
    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    await pressControl('Zurück');
    expect(screen.getByRole('button', { name: /Ankerwache/ })).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const phone = await openSettings();
    await switchToGerman();
    screen.unmount();
    phone.killProcess();
    await launchApp(phone);
    expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test("follows a change of the phone's language on return to the app", async () => {
    const phone = await openApp();
    phone.state.setState({ languageTags: ['de-DE'] });
    await returnToForeground();
    expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('follows the phone by default', async () => {
    await openApp({ phoneState: { languageTags: ['ja-JP', 'de-AT'] } });
    expect(screen.getByRole('button', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  test('updates the scheduled watchdog at once', async () => {
    const phone = await openSettingsDuringWatch();
    await switchToGerman();
    expect(phone.notifier.listScheduled()).toMatchObject([{ title: expect.stringContaining('Ankerwache') }]);
  });

  test('updates the channel names at once', async () => {
    const phone = await openSettingsDuringWatch();
    await switchToGerman();
    expect(phone.notifier.getLabels().soundChannels.siren).toContain('Ankeralarm');
  });
});

describe('a running watch', () => {
  test('applies a new fix count at once', async () => {
    const phone = await openSettingsDuringWatch();
    await pressControl('Decrease Positions outside before the alarm');
    await feedFixes(phone, 4, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('applies a new boat length at once', async () => {
    await openSettingsDuringWatch();
    await pressControl(/^Boat length/);
    await typeText('Boat length', '20');
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByLabelText('Room left 55 m')).toBeOnTheScreen();
  });

  test('repeats the approach warning when asked to', async () => {
    const phone = await openSettingsDuringWatch();
    await pressControl('Repeat the early warning', 'switch');
    await feedFixes(phone, 3, 35);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('shows feet on the screen and in the notification', async () => {
    const phone = await openSettingsDuringWatch();
    await pressControl('Feet', 'radio');
    await pressControl('Back');
    await feedFixes(phone, 1, 30);
    expect(screen.getByLabelText('Room left 66 ft')).toBeOnTheScreen();
    expect(listPresented(phone, 'status')[0].title).toBe('Room left 66\u00a0ft');
  });

  test('does not restart the location task when night mode is turned on', async () => {
    const phone = await openAppWithWatch();
    const startBackgroundUpdates = jest.spyOn(phone.fixSource, 'startBackgroundUpdates');
    await pressControl('Turn on night mode');
    expect(screen.getByTestId('chart')).toHaveStyle({ backgroundColor: PALETTES.night.water });
    expect(startBackgroundUpdates).not.toHaveBeenCalled();
  });
});

test('saving an untouched length in feet leaves the stored metres unchanged', async () => {
  const phone = await openSettings();
  await pressControl('Feet', 'radio');
  await pressControl(/^Boat length/);
  expect(screen.getByLabelText('Boat length')).toHaveDisplayValue('32.8');
  await pressControl('Save');
  expect(getStoredSettings(phone).boatLengthM).toBe(10);
});

describe('boat values', () => {
  async function saveValue(label, text) {
    await pressControl(new RegExp(`^${label}`));
    await typeText(label, text);
    await pressControl('Save');
  }

  test.each([
    ['Phone to bow', 'bowOffsetM'],
    ['Bow height', 'bowHeightM'],
    ['Draught', 'draughtM'],
    ['Chain on board', 'chainOnBoardM'],
  ])('stores "%s" in %s', async (label, column) => {
    const phone = await openSettings();
    await saveValue(label, '2,5');
    expect(getStoredSettings(phone)[column]).toBe(2.5);
  });

  test('removes an optional value when its field is emptied', async () => {
    await openSettings({ settings: { draughtM: 2 } });
    await saveValue('Draught', '');
    expect(screen.getByRole('button', { name: 'Draught, Not set' })).toBeOnTheScreen();
  });

  test('refuses a phone position beyond the stern', async () => {
    await openSettings();
    await saveValue('Phone to bow', '12');
    expect(screen.getByRole('alert')).toHaveTextContent('Phone to bow must be from 0 to 10 m.');
  });

  test('converts a length that names the other unit', async () => {
    const phone = await openSettings();
    await saveValue('Boat length', '36 ft');
    expect(getStoredSettings(phone).boatLengthM).toBeCloseTo(10.97);
  });
});

test('the approach threshold stops at its upper limit', async () => {
  await openSettings({ settings: { approachPct: 90 } });
  await pressControl('Increase Early warning');
  expect(screen.getByText('95%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase Early warning' })).toBeDisabled();
});

test('choosing a sound previews and stores it', async () => {
  const phone = await openSettings();
  await pressControl(/^Alarm sound/);
  await pressControl('Horn', 'radio');
  expect(phone.soundPlayer.playedOnceIds).toEqual(['horn']);
  expect(getStoredSettings(phone).soundId).toBe('horn');
});

test.each([
  ['blocked', 'Off. It needs permission to count steps.'],
  ['unavailable', 'Off. This phone has no step counter.'],
])('says that carried-phone detection is off when motion access is %s', async (motionPermission, text) => {
  await openSettings({ phoneState: { motionPermission } });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('does not report a missing step counter when the motion permission cannot be read', async () => {
  silenceConsole('error');
  const phone = await openApp();
  jest.spyOn(phone.stepSource, 'getPermission').mockRejectedValue(new Error('getPermission failed'));
  await pressControl('Settings');
  expect(screen.getByText('Could not be checked')).toBeOnTheScreen();
});

test('night mode is one tap from the chart', async () => {
  await openApp();
  await pressControl('Turn on night mode');
  expect(screen.getByTestId('chart')).toHaveStyle({ backgroundColor: PALETTES.night.water });
});

test('About states that the app does not replace seamanship', async () => {
  await openSettings();
  await pressControl('About Swingroom');
  expect(screen.getByText(/supplements seamanship and a human anchor watch/)).toBeOnTheScreen();
});

test('the licence list names every dependency', async () => {
  await openSettings();
  await pressControl('About Swingroom');
  await pressControl('Open-source licences');
  const missingNames = Object.keys(jest.requireActual('../../package.json').dependencies).filter(
    (name) => !screen.queryByText(name),
  );
  expect(missingNames).toEqual([]);
});
