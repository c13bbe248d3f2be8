// Runs the library's own JavaScript, including its validation, and inspects what reaches its native module.
import { AppRegistry, DeviceEventEmitter, TurboModuleRegistry } from 'react-native';

import { setPlatform } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const EVENT_NAME = 'app.notifee.notification-event';
const REQUEST = {
  id: 'alarm',
  kind: 'drag',
  title: 'Anchor dragging',
  body: '10 m outside',
  actionTitle: "I'm on it",
  sound: 'horn',
  alarmKinds: ['drag', 'battery'],
  dueAtMs: null,
};

const nativeModule = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    'displayNotification',
    'createTriggerNotification',
    'cancelAllNotificationsWithIds',
    'cancelAllNotifications',
    'getTriggerNotificationIds',
    'getDisplayedNotifications',
  ].map((name) => [name, jest.fn(async () => undefined)]),
);
const listener = { onDelivery: jest.fn(), onAcknowledge: jest.fn() };
let library;
let notifier;
let runHeadlessTask;

async function displayRequest(overrides = {}) {
  await notifier.schedule({ ...REQUEST, ...overrides });
  return nativeModule.displayNotification.mock.lastCall[0];
}

beforeAll(() => {
  // The library reads the platform and registers its task while it loads.
  setPlatform('android');
  const { getEnforcing } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation((name) => (name === 'NotifeeApiModule' ? nativeModule : getEnforcing(name)));
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  library = jest.requireActual('react-native-notify-kit');
  runHeadlessTask = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME)[1]();
  notifier = jest.requireActual('../../src/services/adapters/notifications/loopNotifier.android').createLoopNotifier();
  notifier.setListener(listener);
});

beforeEach(() => jest.clearAllMocks());

test('posts a looping notification of the alarm category to the channel of its sound', async () => {
  expect((await displayRequest()).android).toMatchObject({ category: 'alarm', loopSound: true, channelId: 'horn-v1' });
});

test('lights the screen without a full-screen intent', async () => {
  const { android } = await displayRequest();
  expect(android.lightUpScreen).toBe(true);
  expect(android.fullScreenAction).toBeUndefined();
});

test('has an action that opens no activity', async () => {
  expect((await displayRequest()).android.actions).toEqual([
    { title: "I'm on it", pressAction: { id: 'acknowledge' } },
  ]);
});

test('keeps the name of an area as text', async () => {
  expect((await displayRequest({ body: '<b>Rocks & reef\nSecond line' })).body).toBe(
    '&lt;b>Rocks &amp; reef<br>Second line',
  );
});

test('schedules an exact trigger that fires in Doze and does not repeat', async () => {
  const dueAtMs = Date.now() + 60_000;
  await notifier.schedule({ ...REQUEST, dueAtMs });
  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toEqual({
    type: library.TriggerType.TIMESTAMP,
    timestamp: dueAtMs,
    repeatFrequency: library.RepeatFrequency.NONE,
    alarmManager: { type: library.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['cancel', 'presented and scheduled', 0],
  ['dismiss', 'presented', 1],
])('%s removes the %s notification', async (methodName, _scope, notificationType) => {
  await notifier[methodName]('alarm');
  expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(['alarm'], notificationType, null);
});

test('lists the scheduled ids', async () => {
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['watchdog']);
  expect(await notifier.listScheduledIds()).toEqual(['watchdog']);
});

test('lists its own presented notifications, and not those of the other library', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { id: 'alarm', date: '1800000000000', notification: await displayRequest() },
    { id: '0', date: '1800000000000', notification: { id: '0', data: {} } },
  ]);
  expect(await notifier.listPresented()).toEqual([{ request: REQUEST, presentedAtMs: 1_800_000_000_000 }]);
});

describe.each([
  ['foreground', (event) => DeviceEventEmitter.emit(EVENT_NAME, event)],
  ['background', (event) => runHeadlessTask(event)],
])('in the %s', (_name, emitEvent) => {
  const emitForRequest = async (type) => emitEvent({ type, detail: { notification: await displayRequest() } });

  test('the action acknowledges the kinds of its notification', async () => {
    await emitForRequest(library.EventType.ACTION_PRESS);
    expect(listener.onAcknowledge).toHaveBeenCalledWith(['drag', 'battery']);
  });

  test('a delivery reports its request', async () => {
    await emitForRequest(library.EventType.DELIVERED);
    expect(listener.onDelivery).toHaveBeenCalledWith(REQUEST);
  });

  test('a tap on the notification acknowledges nothing', async () => {
    await emitForRequest(library.EventType.PRESS);
    expect(listener.onAcknowledge).not.toHaveBeenCalled();
  });
});
