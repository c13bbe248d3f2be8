import { readdirSync } from 'node:fs';
import path from 'node:path';

import * as Notifications from 'expo-notifications';

import { createExpoNotifier } from '../../src/services/adapters/notifications/expoNotifier';
import { setPlatform } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { AndroidAudioUsage, AndroidImportance } = Notifications;
const notifier = createExpoNotifier({ hasCriticalAlertEntitlement: false });

async function configureChannels() {
  await notifier.configure({
    acknowledgeAction: "I'm on it",
    soundChannels: { siren: 'Siren', horn: 'Horn', bell: 'Bell', chime: 'Chime' },
    statusChannel: 'Status',
  });
  return Notifications.setNotificationChannelAsync.mock.calls.map(([id, channel]) => ({ id, ...channel }));
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
});

test('creates one channel for each bundled sound file', async () => {
  const soundFiles = (await configureChannels()).flatMap(({ sound }) => sound ?? []);
  expect(soundFiles.sort()).toEqual(readdirSync(path.join(__dirname, '../../assets/sounds')).sort());
});

test('puts every sound on the alarm stream at maximum importance, with vibration', async () => {
  for (const channel of (await configureChannels()).filter(({ sound }) => sound)) {
    expect(channel).toMatchObject({
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
      importance: AndroidImportance.MAX,
      bypassDnd: true,
      enableVibrate: true,
    });
  }
});

test('creates a silent status channel', async () => {
  expect(await configureChannels()).toContainEqual(
    expect.objectContaining({ id: 'status-v1', sound: null, enableVibrate: false, importance: AndroidImportance.LOW }),
  );
});

test('creates no channel on iOS', async () => {
  setPlatform('ios');
  expect(await configureChannels()).toEqual([]);
});

describe('isSoundEnabled', () => {
  const AUDIBLE = { sound: 'custom', importance: AndroidImportance.HIGH };

  test.each([
    ['audible', AUDIBLE, true],
    ['blocked', { ...AUDIBLE, importance: AndroidImportance.NONE }, false],
    ['set to silent', { ...AUDIBLE, importance: AndroidImportance.LOW }, false],
    ['without a sound', { ...AUDIBLE, sound: null }, false],
    ['missing', null, false],
  ])('follows a channel that is %s', async (_name, channel, expected) => {
    Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
    expect(await notifier.isSoundEnabled('horn')).toBe(expected);
  });

  test('is false if only the watchdog channel is silenced', async () => {
    Notifications.getNotificationChannelAsync.mockImplementation(async (id) =>
      id === 'horn_long-v1' ? { ...AUDIBLE, sound: null } : AUDIBLE,
    );
    expect(await notifier.isSoundEnabled('horn')).toBe(false);
  });

  test('is true on Android 7, which has no channels', async () => {
    setPlatform('android', 25);
    expect(await notifier.isSoundEnabled('horn')).toBe(true);
  });

  test.each([true, false])('follows the iOS sound setting (%s)', async (allowsSound) => {
    setPlatform('ios');
    Notifications.getPermissionsAsync.mockResolvedValue({ ios: { allowsSound } });
    expect(await notifier.isSoundEnabled('horn')).toBe(allowsSound);
  });
});
