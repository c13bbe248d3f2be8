import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { ALARM_KINDS } from '../../../lib/watch/alarmPolicy';
import type { AlarmKind } from '../../../lib/watch/types';
import type { NotifierListener } from '../../devices';

export const ALARM_CATEGORY_ID = 'alarm';
export const ACKNOWLEDGE_ACTION_ID = 'acknowledge';
const RESPONSE_TASK_NAME = 'anchor-watch-notification-response';

const dataSchema = z.object({ alarmKinds: z.array(z.enum(ALARM_KINDS)) }).catch({ alarmKinds: [] });

/** The library parses `dataString` into `data` for its events, but not for Android's task. */
function readAlarmKinds(content: Notifications.NotificationContent & { dataString?: string }): AlarmKind[] {
  return dataSchema.parse(content.data ?? JSON.parse(content.dataString ?? 'null')).alarmKinds;
}

export async function registerAcknowledgeAction(buttonTitle: string): Promise<void> {
  await Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, [
    // Opening the app would require unlocking the phone.
    {
      identifier: ACKNOWLEDGE_ACTION_ID,
      buttonTitle,
      options: { opensAppToForeground: false, isAuthenticationRequired: false },
    },
  ]);
  // iOS runs this task only for remote notifications.
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

/**
 * A response arrives by up to three routes: the event while JavaScript runs, the stored last response if it launched
 * the process, and on Android the task whenever the app is not in the foreground. `listener` receives it once.
 */
export function setAcknowledgeListener(listener: NotifierListener): void {
  let lastDelivery: { readonly key: string; readonly completion: Promise<void> } | null = null;

  async function acknowledgeRequest({ identifier, content }: Notifications.NotificationRequest): Promise<void> {
    // iOS removes a notification whose action was pressed, and Android does not.
    if (Platform.OS === 'android') await Notifications.dismissNotificationAsync(identifier).catch(listener.onError);
    await listener.onAcknowledge(readAlarmKinds(content));
  }

  async function deliverResponse({
    actionIdentifier,
    notification,
  }: Notifications.NotificationResponse): Promise<void> {
    if (actionIdentifier !== ACKNOWLEDGE_ACTION_ID) return;
    const key = `${notification.request.identifier}@${notification.date}`;
    if (lastDelivery?.key !== key) lastDelivery = { key, completion: acknowledgeRequest(notification.request) };
    // A duplicate waits too, because the task keeps a headless runtime alive only until it settles.
    await lastDelivery.completion;
  }

  function handleResponse(response: Notifications.NotificationResponse): void {
    deliverResponse(response).catch(listener.onError);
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
