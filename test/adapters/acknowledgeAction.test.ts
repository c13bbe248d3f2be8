import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import {
  registerAcknowledgeAction,
  setAcknowledgeListener,
} from '../../src/services/adapters/notifications/acknowledgeAction';
import { setPlatform } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const listener = jest.fn();

function createResponse({ actionIdentifier = 'acknowledge', date = 1000 } = {}) {
  return { actionIdentifier, notification: { date, request: { identifier: 'alarm' } } };
}
const emitEvent = (response) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
const runTask = (data) => defineTask.mock.lastCall[1]({ data });

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
});

test('registers an action that works without unlocking the phone', async () => {
  await registerAcknowledgeAction("I'm on it");
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('alarm', [
    {
      identifier: 'acknowledge',
      buttonTitle: "I'm on it",
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
});

test('registers the task that it defines on Android', async () => {
  setAcknowledgeListener(listener);
  await registerAcknowledgeAction("I'm on it");
  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0]);
});

test('registers no task on iOS', async () => {
  setPlatform('ios');
  await registerAcknowledgeAction("I'm on it");
  expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
});

test.each([
  ['event', emitEvent],
  ['task', runTask],
])('delivers a response that arrives by the %s', async (_name, deliver) => {
  setAcknowledgeListener(listener);
  await deliver(createResponse());
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers the response that launched the process', () => {
  setPlatform('ios');
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
  setAcknowledgeListener(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers a response once if it arrives by every route', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
  setAcknowledgeListener(listener);
  emitEvent(createResponse());
  await runTask(createResponse());
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers a response to a later notification with the same id', () => {
  setAcknowledgeListener(listener);
  emitEvent(createResponse({ date: 1000 }));
  emitEvent(createResponse({ date: 121_000 }));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('keeps the task running until a delivery that the event started completes', async () => {
  let isComplete = false;
  listener.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isComplete = true;
  });
  setAcknowledgeListener(listener);
  emitEvent(createResponse());
  await runTask(createResponse());
  expect(isComplete).toBe(true);
});

test('does not acknowledge when the notification itself is tapped', () => {
  setAcknowledgeListener(listener);
  emitEvent(createResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER }));
  expect(listener).not.toHaveBeenCalled();
});
