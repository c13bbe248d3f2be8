import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

export const ALARM_CATEGORY_ID = 'alarm';
const ACTION_ID = 'acknowledge';
const RESPONSE_TASK_NAME = 'anchor-watch-notification-response';

export async function registerAcknowledgeAction(buttonTitle: string): Promise<void> {
  await Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, [
    // Opening the app would require unlocking the phone.
    { identifier: ACTION_ID, buttonTitle, options: { opensAppToForeground: false, isAuthenticationRequired: false } },
  ]);
  // iOS runs this task only for remote notifications.
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

/**
 * A response arrives by up to three routes: the event while JavaScript runs, the stored last response if it launched
 * the process, and on Android the task whenever the app is not in the foreground. `listener` is called once.
 */
export function setAcknowledgeListener(listener: () => Promise<void>): void {
  let lastDelivery: { readonly key: string; readonly completion: Promise<void> } | null = null;

  async function deliverResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): Promise<void> {
    if (actionIdentifier !== ACTION_ID) return;
    const key = `${notification.request.identifier}@${notification.date}`;
    if (lastDelivery?.key !== key) lastDelivery = { key, completion: listener() };
    // A duplicate waits too, because the task keeps a headless runtime alive only until it settles.
    await lastDelivery.completion;
  }

  function handleResponse(response: Notifications.NotificationResponse): void {
    deliverResponse(response).catch((error: unknown) => console.error('Acknowledge listener failed', error));
  }

  if (Platform.OS === 'android') {
    TaskManager.defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
      if ('actionIdentifier' in data) await deliverResponse(data);
    });
  }
  Notifications.addNotificationResponseReceivedListener(handleResponse);

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    Notifications.clearLastNotificationResponse();
    handleResponse(launchResponse);
  }
}
