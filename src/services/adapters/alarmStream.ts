import { Platform } from 'react-native';

/**
 * Android 15 (API level 35) is reported to play a notification on the alarm stream only if it has the alarm category,
 * which expo-notifications cannot set. Alarm notifications then follow the notification volume and Do Not Disturb.
 */
export function isAlarmStreamRestricted(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 35;
}
