import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import { ACKNOWLEDGE_ACTION_ID } from './acknowledgeAction';
import { getSoundChannel } from './channels';
import { loopRequestSchema, type LoopListener, type LoopNotifier, type LoopRequest } from './loopingAlarms';

/** The drawable that the config plugin of expo-notifications generates. */
const ICON_NAME = 'notification_icon';

/** The library parses its texts as HTML, and they can contain the name of a keep-out area. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function createNotification(request: LoopRequest): Notification {
  // The library's own channels would have notification usage, so it posts to those of expo-notifications.
  const channel = getSoundChannel(request.sound, 'short');
  const body = escapeHtml(request.body);
  return {
    id: request.id,
    title: escapeHtml(request.title),
    body,
    data: { request: JSON.stringify(request) },
    android: {
      channelId: channel.id,
      category: AndroidCategory.ALARM,
      loopSound: true,
      // A wake lock. A full-screen intent would need an activity that is usable over the lock screen.
      lightUpScreen: true,
      ongoing: true,
      // A press removes the notification natively, which stops the loop before a headless runtime has started.
      autoCancel: true,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: ICON_NAME,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      // Without `launchActivity`, the action does not require unlocking the phone.
      actions: [{ title: escapeHtml(request.actionTitle), pressAction: { id: ACKNOWLEDGE_ACTION_ID } }],
      // Android 7 has no channels. The sound is a resource name, which has no extension.
      importance: AndroidImportance.HIGH,
      sound: request.sound,
    },
  };
}

/** Null for a notification of expo-notifications, which the library also lists. */
function readRequest(notification: Notification | undefined): LoopRequest | null {
  const json = notification?.data?.request;
  return typeof json === 'string' ? loopRequestSchema.parse(JSON.parse(json)) : null;
}

function setListener(listener: LoopListener): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type !== EventType.DELIVERED && type !== EventType.ACTION_PRESS) return;
    const request = readRequest(detail.notification);
    if (!request) return;
    await (type === EventType.DELIVERED ? listener.onDelivery(request) : listener.onAcknowledge(request.alarmKinds));
  }

  // Each event takes exactly one of these routes. The background route starts a headless runtime if there is none.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => {
    handleEvent(event).catch((error: unknown) => console.error(`Notification event ${event.type} failed`, error));
  });
}

export function createLoopNotifier(): LoopNotifier {
  return {
    setListener,
    async schedule(request) {
      const notification = createNotification(request);
      if (request.dueAtMs === null) {
        await notifee.displayNotification(notification);
        return;
      }
      // The library presents an overdue trigger at boot only if it does not repeat.
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: request.dueAtMs,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      });
    },
    // These are `async` because the library throws synchronously if its native module is missing.
    cancel: async (id) => notifee.cancelNotification(id),
    dismiss: async (id) => notifee.cancelDisplayedNotification(id),
    cancelAll: async () => notifee.cancelAllNotifications(),
    listScheduledIds: async () => notifee.getTriggerNotificationIds(),
    async listPresented() {
      return (await notifee.getDisplayedNotifications()).flatMap(({ notification, date }) => {
        const request = readRequest(notification);
        return request ? [{ request, presentedAtMs: Number(date) }] : [];
      });
    },
  };
}
