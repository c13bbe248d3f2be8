import {
  AndroidNotificationPriority,
  SchedulableTriggerInputTypes,
  type NotificationContentInput,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type { NotificationKind, NotificationOptions } from '../../devices';
import { ALARM_CATEGORY_ID } from './acknowledgeAction';
import { getSoundChannel, SILENT_CHANNEL_ID, type SoundChannel } from './channels';

function getKindContent(kind: NotificationKind): NotificationContentInput {
  switch (kind) {
    case 'status':
      // iOS has no sticky notification. A passive one is replaced without lighting the screen.
      return { sticky: true, autoDismiss: false, interruptionLevel: 'passive' };
    case 'reminder':
      return { interruptionLevel: 'active' };
    default:
      return { categoryIdentifier: ALARM_CATEGORY_ID, interruptionLevel: 'timeSensitive' };
  }
}

function getSoundContent(channel: SoundChannel | null): NotificationContentInput {
  // An omitted `sound` means the default sound.
  if (!channel) return { sound: false, priority: AndroidNotificationPriority.LOW };
  // Android 7 has no channels, and later versions silence the channel if the content has no sound or vibration.
  return { sound: channel.soundFile, vibrate: channel.vibrationPattern, priority: AndroidNotificationPriority.MAX };
}

function createTrigger(trigger: NotificationOptions['trigger'], channelId: string): NotificationTriggerInput {
  // A null trigger would use Android's fallback channel. This one is also immediate, and the library maps it to null
  // on iOS.
  if (!trigger) return { channelId };
  return {
    type: SchedulableTriggerInputTypes.TIME_INTERVAL,
    // Android truncates to whole seconds and discards a trigger that is already due. iOS rejects zero.
    seconds: Math.max(1, Math.ceil(trigger.delayS)),
    repeats: trigger.repeats,
    channelId,
  };
}

export function createRequest(
  kind: NotificationKind,
  body: string,
  { id, title, sound, trigger, alarmKinds }: NotificationOptions,
): NotificationRequestInput {
  // No JavaScript runs to post a scheduled notification again after 10 s, so it plays the long sound.
  const channel = sound && getSoundChannel(sound, trigger ? 'long' : 'short');
  return {
    identifier: id,
    content: {
      title,
      body,
      ...(alarmKinds && { data: { alarmKinds } }),
      ...getKindContent(kind),
      ...getSoundContent(channel),
    },
    trigger: createTrigger(trigger, channel?.id ?? SILENT_CHANNEL_ID),
  };
}

/** Only a critical sound overrides the iOS mute switch, and the library offers only the system's. */
export function toCriticalRequest(request: NotificationRequestInput): NotificationRequestInput {
  return { ...request, content: { ...request.content, interruptionLevel: 'critical', sound: 'defaultCritical' } };
}
