import { screen } from '@testing-library/react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import { openApp, openAppWithWatch, pressControl, waitSeconds } from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';

const ZERO_VOLUME = { media: 0, alarm: 0 };
const ROW_TITLE =
  /^(Precise location, all the time|Alarm notifications|Battery saving|Charger|Alarm volume|Silent mode)$/;

async function openReadinessSheet(phoneState = {}) {
  const phone = await openApp({ phoneState });
  await pressControl('Settings');
  await pressControl(/^Will it wake you/);
  return phone;
}

async function changePhoneState(phone, phoneState) {
  phone.state.setState(phoneState);
  await waitSeconds(phone, 2);
}

describe('"Ready for the night"', () => {
  test.each([
    ['the phone is unplugged', { battery: { levelPct: 86, isCharging: false } }],
    ['the phone is muted', { isMuted: true }],
    ['the volume is turned down', { volume: ZERO_VOLUME }],
    ['the level falls on the charger', { battery: { levelPct: 60, isCharging: true } }],
  ])('is replaced by the problem count when %s', async (_name, phoneState) => {
    const phone = await openAppWithWatch();
    await changePhoneState(phone, phoneState);
    expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
  });

  test('is hidden while the watch cannot be saved', async () => {
    silenceConsole('error');
    const phone = await openAppWithWatch();
    await changePhoneState(phone, { storageFault: 'write' });
    await waitSeconds(phone, 5);
    expect(screen.queryByText('Ready for the night')).toBeNull();
  });

  test('is not shown in Settings while no watch runs', async () => {
    await openApp();
    await pressControl('Settings');
    expect(screen.queryByText('Ready for the night')).toBeNull();
  });

  test('does not poll a locked phone', async () => {
    const phone = await openAppWithWatch();
    phone.state.setState({ isLocked: true });
    const isMuted = jest.spyOn(phone.volume, 'isMuted');
    await waitSeconds(phone, 4);
    expect(isMuted).not.toHaveBeenCalled();
  });
});

describe('the readiness sheet', () => {
  test('names a low battery although the phone is plugged in', async () => {
    await openReadinessSheet({ battery: { levelPct: 9, isCharging: true } });
    expect(screen.getByText(/the battery is only at 9%/)).toBeOnTheScreen();
  });

  test('lists a failed check first', async () => {
    await openReadinessSheet({ isMuted: true });
    expect(screen.getAllByText(ROW_TITLE)[0]).toHaveTextContent('Silent mode');
  });

  test('keeps a remedied check in its position', async () => {
    await openReadinessSheet({ isMuted: true });
    await pressControl('Fix: Silent mode');
    expect(screen.getAllByText(ROW_TITLE)[0]).toHaveTextContent('Silent mode');
  });

  test.each([
    ['Alarm notifications', { isNotificationSoundEnabled: false }],
    ['Battery saving', { powerSaving: { isOptimised: false, isLowPowerMode: true } }],
    ['Battery saving', { powerSaving: { isOptimised: true, isLowPowerMode: false } }],
    ['Alarm volume', { volume: { media: 1, alarm: 0.1 } }],
    ['Alarm volume', { volume: { media: 0.1, alarm: null } }],
    ['Silent mode', { isMuted: true }],
  ])('offers a remedy for "%s" with %j', async (title, phoneState) => {
    await openReadinessSheet(phoneState);
    await pressControl(`Fix: ${title}`);
    await pressControl('Done');
    expect(screen.getByRole('button', { name: 'Will it wake you?' })).toBeOnTheScreen();
  });

  test('ignores the volume that the test alarm has raised', async () => {
    const phone = await openReadinessSheet({ volume: ZERO_VOLUME });
    await pressControl('Test alarm');
    await waitSeconds(phone, 2);
    expect(screen.getByText('Too low to wake you')).toBeOnTheScreen();
  });

  test('keeps a volume that was remedied during the test alarm', async () => {
    const phone = await openReadinessSheet({ volume: ZERO_VOLUME });
    await pressControl('Test alarm');
    await pressControl('Fix: Alarm volume');
    await pressControl('Stop test');
    expect(phone.state.getState().volume).toMatchObject({ media: 1, alarm: 1 });
  });

  test('labels the link to a system prompt "Continue"', async () => {
    const phone = await openReadinessSheet({ notificationPermission: 'askable' });
    await pressControl('Continue: Alarm notifications');
    expect(phone.state.getState().notificationPermission).toBe('granted');
  });

  test('mentions Bluetooth audio', async () => {
    await openReadinessSheet();
    expect(screen.getByText(/^Bluetooth speakers/)).toBeOnTheScreen();
  });

  test("shows the caveats of the phone's platform only", async () => {
    await openReadinessSheet();
    expect(screen.getByText('Do not force-stop the app')).toBeOnTheScreen();
    expect(screen.queryByText('Ringer volume')).toBeNull();
  });
});

describe('the sheet that asks for background location', () => {
  async function openAccessSheet() {
    await openApp({ phoneState: { access: { ...FULL_ACCESS, background: 'askable' } } });
    await pressControl('Set anchor watch');
    await pressControl('Start');
  }

  test('says that location is used while the app is closed', async () => {
    await openAccessSheet();
    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
  });

  test('says that no watch runs', async () => {
    await openAccessSheet();
    expect(screen.getByText('No watch running yet')).toBeOnTheScreen();
  });
});

test('About shows the privacy statement', async () => {
  await openApp();
  await pressControl('Settings');
  await pressControl('About Swingroom');
  expect(screen.getByText(/also used while the app is closed/)).toBeOnTheScreen();
});
