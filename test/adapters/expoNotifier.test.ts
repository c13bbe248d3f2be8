import * as Notifications from 'expo-notifications';

import { createExpoNotifier } from '../../src/services/adapters/notifications/expoNotifier';
import { DENIED, GRANTED, mockAppState, setPlatform, UNDETERMINED } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

let notifier;

async function scheduleRequest(kind, options = {}) {
  await notifier.schedule(kind, 'Body', { id: 'id', title: 'Title', sound: 'horn', trigger: null, ...options });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
  notifier = createExpoNotifier({ hasCriticalAlertEntitlement: false });
});

test('presents an alarm at once on the channel of its sound, with the acknowledge action', async () => {
  expect(await scheduleRequest('drag')).toEqual({
    identifier: 'id',
    trigger: { channelId: 'horn-v1' },
    content: {
      title: 'Title',
      body: 'Body',
      sound: 'horn.wav',
      vibrate: expect.any(Array),
      priority: 'max',
      categoryIdentifier: 'alarm',
      interruptionLevel: 'timeSensitive',
    },
  });
});

test('schedules the watchdog with the long sound', async () => {
  expect(await scheduleRequest('watchdog', { trigger: { delayS: 60, repeats: true } })).toMatchObject({
    content: { sound: 'horn_long.wav' },
    trigger: { type: 'timeInterval', seconds: 60, repeats: true, channelId: 'horn_long-v1' },
  });
});

test('replaces a scheduled notification without cancelling it', async () => {
  await scheduleRequest('watchdog', { trigger: { delayS: 60, repeats: true } });
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  [0, 1],
  [59.2, 60],
])('rounds a delay of %d s up to %d s', async (delayS, seconds) => {
  expect(await scheduleRequest('blind', { trigger: { delayS, repeats: false } })).toMatchObject({
    trigger: { seconds },
  });
});

test('makes the status silent, sticky and passive, with no action', async () => {
  const { content, trigger } = await scheduleRequest('status', { sound: null });
  expect({ ...content, ...trigger }).toEqual({
    title: 'Title',
    body: 'Body',
    sound: false,
    priority: 'low',
    sticky: true,
    autoDismiss: false,
    interruptionLevel: 'passive',
    channelId: 'status-v1',
  });
});

test('posts the status with a single call', async () => {
  await scheduleRequest('status', { sound: null });
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('stores the alarm kinds in the notification', async () => {
  expect((await scheduleRequest('drag', { alarmKinds: ['drag', 'battery'] })).content.data).toEqual({
    alarmKinds: ['drag', 'battery'],
  });
});

describe('on iOS', () => {
  let setAppState;
  const listPostedIds = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
  const postNotification = (id) =>
    notifier.schedule('drag', 'Body', { id, title: 'Title', sound: 'horn', trigger: null });

  beforeEach(() => {
    jest.useFakeTimers();
    setPlatform('ios');
    setAppState = mockAppState();
  });

  afterEach(() => jest.useRealTimers());

  test('an active app posts the second of two notifications 300 ms later', async () => {
    void postNotification('first');
    void postNotification('second');
    await jest.advanceTimersByTimeAsync(299);
    expect(listPostedIds()).toEqual(['first']);
    await jest.advanceTimersByTimeAsync(1);
    expect(listPostedIds()).toEqual(['first', 'second']);
  });

  test('an active app waits after a scheduled notification has fired', async () => {
    await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification({ request: { content: {} } });
    void postNotification('alarm');
    await jest.advanceTimersByTimeAsync(299);
    expect(listPostedIds()).toEqual([]);
  });

  test('an app in the background does not wait', async () => {
    setAppState('background');
    await Promise.all([postNotification('first'), postNotification('second')]);
    expect(listPostedIds()).toEqual(['first', 'second']);
  });
});

test('gives a reminder no action', async () => {
  expect((await scheduleRequest('reminder')).content).not.toHaveProperty('categoryIdentifier');
});

test.each([
  ['android', [['id']]],
  ['ios', []],
])('an immediate notification cancels a scheduled one with its id only on Android (%s)', async (os, expectedCalls) => {
  setPlatform(os);
  await scheduleRequest('drag');
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  ['timeSensitive', true],
  ['passive', false],
])('handles a %s notification in the foreground', async (interruptionLevel, shouldShowBanner) => {
  const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];
  expect(await handleNotification({ request: { content: { interruptionLevel } } })).toEqual({
    shouldShowBanner,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('removal', () => {
  test('cancel removes the scheduled and the presented notification', async () => {
    await notifier.cancel('id');
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id');
  });

  test('dismiss keeps the schedule', async () => {
    await notifier.dismiss('id');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id');
    expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  test('cancelAll dismisses even if cancelling rejects', async () => {
    Notifications.cancelAllScheduledNotificationsAsync.mockRejectedValue(new Error('Cancel failed'));
    await expect(notifier.cancelAll()).rejects.toThrow('Cancel failed');
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

test('lists the presented ids', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'watchdog' } }]);
  expect(await notifier.listPresentedIds()).toEqual(['watchdog']);
});

test('lists the scheduled ids', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'watchdog' }]);
  expect(await notifier.listScheduledIds()).toEqual(['watchdog']);
});

test.each([
  ['granted', GRANTED],
  ['askable', UNDETERMINED],
  ['askable', { ...DENIED, canAskAgain: true }],
  ['blocked', DENIED],
  ['blocked', { ...GRANTED, status: 'denied' }],
])('reports the permission as %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expected);
});

describe('critical alerts', () => {
  const CRITICAL = { interruptionLevel: 'critical', sound: 'defaultCritical' };
  const TIME_SENSITIVE = { interruptionLevel: 'timeSensitive' };

  test.each([true, false])('are requested only with the entitlement (%s)', async (hasCriticalAlertEntitlement) => {
    await createExpoNotifier({ hasCriticalAlertEntitlement }).requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlertEntitlement },
    });
  });

  test.each([
    ['are sent with the entitlement and consent', true, true, 'horn', CRITICAL],
    ['are not sent without the entitlement', false, true, 'horn', TIME_SENSITIVE],
    ['are not sent without consent', true, false, 'horn', TIME_SENSITIVE],
    ['are not sent for the chime', true, true, 'chime', TIME_SENSITIVE],
  ])('%s', async (_name, hasCriticalAlertEntitlement, allowsCriticalAlerts, sound, expected) => {
    setPlatform('ios');
    Notifications.getPermissionsAsync.mockResolvedValue({ ios: { allowsCriticalAlerts } });
    notifier = createExpoNotifier({ hasCriticalAlertEntitlement });
    expect((await scheduleRequest('drag', { sound })).content).toMatchObject(expected);
  });
});
