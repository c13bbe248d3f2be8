import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../devices';

/** Short feedback for the foreground. In the background, the notification vibrates. */
export function createHaptics(): Haptics {
  return {
    vibrateAlarm: () => notificationAsync(NotificationFeedbackType.Error),
    vibrateConfirmation: () => notificationAsync(NotificationFeedbackType.Success),
  };
}
