// Android fixes a channel's sound, vibration and audio attributes when it is created, so each sound file has its own
// channel. To change any of them in a released app, increment CHANNEL_VERSION.
import * as Notifications from 'expo-notifications';

import { ALARM_SOUND_IDS, type AlarmSoundId, type SoundId } from '../../../lib/sounds';
import type { NotificationLabels } from '../../devices';

const CHANNEL_VERSION = 1;
export const SILENT_CHANNEL_ID = `status-v${CHANNEL_VERSION}`;

export interface SoundChannel {
  readonly id: string;
  readonly soundFile: string;
  readonly vibrationPattern: number[];
}

/** `pulseCount` pulses, one per second. A pattern alternates off and on durations in milliseconds. */
function createVibrationPattern(pulseCount: number): number[] {
  return Array.from({ length: pulseCount }, (_, index) => [index === 0 ? 0 : 300, 700]).flat();
}

function createSoundChannel(soundName: string, pulseCount: number): SoundChannel {
  return {
    id: `${soundName}-v${CHANNEL_VERSION}`,
    soundFile: `${soundName}.wav`,
    vibrationPattern: createVibrationPattern(pulseCount),
  };
}

/** The chime has no long version. */
export function getSoundChannel(soundId: SoundId, length: 'short' | 'long'): SoundChannel {
  if (soundId === 'chime') return createSoundChannel(soundId, 1);
  return length === 'long' ? createSoundChannel(`${soundId}_long`, 28) : createSoundChannel(soundId, 8);
}

async function setSoundChannel({ id, soundFile, vibrationPattern }: SoundChannel, name: string): Promise<void> {
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.MAX,
    sound: soundFile,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
  });
}

export async function setChannels({ soundChannels, statusChannel }: NotificationLabels): Promise<void> {
  await Promise.all([
    ...ALARM_SOUND_IDS.flatMap((soundId) => [
      setSoundChannel(getSoundChannel(soundId, 'short'), soundChannels[soundId]),
      setSoundChannel(getSoundChannel(soundId, 'long'), `${soundChannels[soundId]} ×3`),
    ]),
    setSoundChannel(getSoundChannel('chime', 'short'), soundChannels.chime),
    Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
      name: statusChannel,
      importance: Notifications.AndroidImportance.LOW,
      sound: null,
      enableVibrate: false,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    }),
  ]);
}

/** The looping channel and that of scheduled alarms. A missing channel is null. */
function readAlarmChannels(soundId: AlarmSoundId): Promise<(Notifications.NotificationChannel | null)[]> {
  const channels = [getSoundChannel(soundId, 'short'), getSoundChannel(soundId, 'long')];
  return Promise.all(channels.map(({ id }) => Notifications.getNotificationChannelAsync(id)));
}

/** A notification for a missing channel falls back to the default sound on the notification stream. */
export async function areChannelsAudible(soundId: AlarmSoundId): Promise<boolean> {
  const channels = await readAlarmChannels(soundId);
  return channels.every((channel) => channel?.sound && channel.importance >= Notifications.AndroidImportance.DEFAULT);
}
