import { Platform } from 'react-native';
import { RINGER_MODE, VolumeManager } from 'react-native-volume-manager';

import type { VolumeControl, VolumeLevels } from '../devices';
import { createMuteSwitchReader } from './muteSwitch';

/** Android truncates `level * stepCount` in single precision, which can restore a level one step too low. */
const ANDROID_ROUNDING_MARGIN = 0.001;

async function getLevels(): Promise<VolumeLevels> {
  // Android returns every stream, although the result type lists only one.
  const result: { volume: number; alarm?: number } = await VolumeManager.getVolume();
  return { media: result.volume, alarm: result.alarm ?? null };
}

async function setAndroidLevel(type: 'music' | 'alarm', level: number): Promise<void> {
  await VolumeManager.setVolume(Math.min(1, level + ANDROID_ROUNDING_MARGIN), { type, showUI: false });
}

/** `setLevels` resolves before the change applies, and the library reports no failure. */
export function createVolumeControl(): VolumeControl {
  if (Platform.OS === 'ios') {
    return {
      getLevels,
      // `showUI: false` would also hide the system's volume indicator for later button presses.
      setLevels: ({ media }) => VolumeManager.setVolume(media, { showUI: true }),
      isMuted: createMuteSwitchReader(),
    };
  }
  return {
    getLevels,
    async setLevels({ media, alarm }) {
      if (alarm !== null) await setAndroidLevel('alarm', alarm);
      await setAndroidLevel('music', media);
    },
    // `isAndroidDeviceSilent` is also true at zero media volume, which the volume override corrects.
    isMuted: async () => (await VolumeManager.getRingerMode()) !== RINGER_MODE.normal,
  };
}
