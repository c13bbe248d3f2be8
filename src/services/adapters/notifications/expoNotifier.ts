import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { isAlarmSound, type AlarmSoundId, type SoundId } from '../../../lib/sounds';
import type { AlarmNotifier } from '../../devices';
import { toPermissionState } from '../permissionState';
import { registerAcknowledgeAction, setAcknowledgeListener } from './acknowledgeAction';
import { areChannelsAudible, setChannels } from './channels';
import { createPresentationSpacing, type PresentationSpacing } from './presentationSpacing';
import { createRequest, toCriticalRequest } from './request';

const FIRST_API_LEVEL_WITH_CHANNELS = 26;

/** Without a handler, a notification that arrives in the foreground is discarded. */
function setForegroundHandler(spacing: PresentationSpacing): void {
  Notifications.setNotificationHandler({
    async handleNotification({ request: { content } }) {
      spacing.recordPresentation();
      return {
        // Only iOS distinguishes the banner from the list. On Android the channel decides.
        shouldShowBanner: !('interruptionLevel' in content && content.interruptionLevel === 'passive'),
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      };
    },
    handleError: (id, error) => console.error(`Notification "${id}" was not presented`, error),
  });
}

async function isSoundEnabled(soundId: AlarmSoundId): Promise<boolean> {
  if (Platform.OS === 'android') return Platform.Version < FIRST_API_LEVEL_WITH_CHANNELS || areChannelsAudible(soundId);
  const { ios } = await Notifications.getPermissionsAsync();
  return Boolean(ios?.allowsSound);
}

/** `hasCriticalAlertEntitlement`: the build has Apple's critical-alert entitlement. */
export function createExpoNotifier({
  hasCriticalAlertEntitlement,
}: {
  hasCriticalAlertEntitlement: boolean;
}): AlarmNotifier {
  const spacing = createPresentationSpacing();
  setForegroundHandler(spacing);

  async function shouldSendCritical(sound: SoundId | null): Promise<boolean> {
    if (Platform.OS !== 'ios' || !hasCriticalAlertEntitlement || !isAlarmSound(sound)) return false;
    // Without the user's consent, a critical request would only trade the alarm sound for a short system tone.
    const { ios } = await Notifications.getPermissionsAsync();
    return Boolean(ios?.allowsCriticalAlerts);
  }

  return {
    setListener: setAcknowledgeListener,
    isSoundEnabled,
    async configure(labels) {
      if (Platform.OS === 'android') await setChannels(labels);
      await registerAcknowledgeAction(labels.acknowledgeAction);
    },
    async schedule(kind, body, options) {
      const request = createRequest(kind, body, options);
      const isCritical = await shouldSendCritical(options.sound);
      if (!options.trigger) await spacing.waitForSlot();
      // Never cancel first: a process killed between the two calls would have no watchdog. The library does not set
      // Android's "only alert once" flag, so a replacement sounds again.
      await Notifications.scheduleNotificationAsync(isCritical ? toCriticalRequest(request) : request);
      // An immediate notification bypasses Android's schedule, and would leave an entry with the same id in it.
      // The status is never scheduled.
      if (Platform.OS === 'android' && !options.trigger && kind !== 'status') {
        await Notifications.cancelScheduledNotificationAsync(options.id);
      }
    },
    async cancel(id) {
      try {
        await Notifications.cancelScheduledNotificationAsync(id);
      } finally {
        await Notifications.dismissNotificationAsync(id);
      }
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async cancelAll() {
      try {
        await Notifications.cancelAllScheduledNotificationsAsync();
      } finally {
        await Notifications.dismissAllNotificationsAsync();
      }
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async listPresentedIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    async getPermission() {
      return toPermissionState(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: hasCriticalAlertEntitlement },
      });
    },
  };
}
