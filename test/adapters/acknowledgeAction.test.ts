import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import {
  registerAcknowledgeAction,
  setAcknowledgeListener,
} from '../../src/services/adapters/notifications/acknowledgeAction';
import { setPlatform } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock').createNotificationsMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const onAcknowledge = jest.fn();
const onError = jest.fn();
const setListener = () => setAcknowledgeListener({ onAcknowledge, onError });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createResponse({ actionIdentifier = 'acknowledge', date = 1000, content = {} } = {}) {
  return { actionIdentifier, notification: { date, request: { identifier: 'alarm', content } } };
}
const emitEvent = (response) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
const runTask = (data) => defineTask.mock.lastCall[1]({ data });

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android');
  Notifications.dismissNotificationAsync.mockResolvedValue();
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
  setListener();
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
])('delivers a response that arrives by the %s', async (_name, deliverResponse) => {
  setListener();
  await deliverResponse(createResponse());
  await flushPromises();
  expect(onAcknowledge).toHaveBeenCalledTimes(1);
});

test.each([
  ['parsed data', { data: { alarmKinds: ['blind'] } }, ['blind']],
  ["the task's unparsed data", { dataString: '{"alarmKinds":["overdue"]}' }, ['overdue']],
  ['a notification without data', {}, []],
])('passes the alarm kinds of %s', async (_name, content, expectedKinds) => {
  setListener();
  await runTask(createResponse({ content }));
  expect(onAcknowledge).toHaveBeenCalledWith(expectedKinds);
});

test('removes the notification on Android', async () => {
  setListener();
  await runTask(createResponse());
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('alarm');
});

test('acknowledges although the notification cannot be removed', async () => {
  Notifications.dismissNotificationAsync.mockRejectedValue(new Error('dismissal failed'));
  setListener();
  await runTask(createResponse());
  expect(onAcknowledge).toHaveBeenCalled();
});

test('delivers the response that launched the process', () => {
  setPlatform('ios');
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
  setListener();
  expect(onAcknowledge).toHaveBeenCalledTimes(1);
});

test('delivers a response once if it arrives by every route', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse());
  setListener();
  emitEvent(createResponse());
  await runTask(createResponse());
  expect(onAcknowledge).toHaveBeenCalledTimes(1);
});

test('delivers a response to a later notification with the same id', async () => {
  setListener();
  emitEvent(createResponse({ date: 1000 }));
  emitEvent(createResponse({ date: 121_000 }));
  await flushPromises();
  expect(onAcknowledge).toHaveBeenCalledTimes(2);
});

test('keeps the task running until a delivery that the event started completes', async () => {
  let isComplete = false;
  onAcknowledge.mockImplementation(async () => {
    await flushPromises();
    isComplete = true;
  });
  setListener();
  emitEvent(createResponse());
  await runTask(createResponse());
  expect(isComplete).toBe(true);
});

test('does not acknowledge when the notification itself is tapped', async () => {
  setListener();
  emitEvent(createResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER }));
  await flushPromises();
  expect(onAcknowledge).not.toHaveBeenCalled();
});
