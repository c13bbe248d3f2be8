import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync, type IntentLauncherParams } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

import type { SystemSettingsPage } from '../systemServices';

const ANDROID_INTENTS: Readonly<Record<Exclude<SystemSettingsPage, 'app'>, [ActivityAction, IntentLauncherParams]>> = {
  location: [ActivityAction.LOCATION_SOURCE_SETTINGS, {}],
  notifications: [
    ActivityAction.APP_NOTIFICATION_SETTINGS,
    { extra: { 'android.provider.extra.APP_PACKAGE': applicationId } },
  ],
  batteryOptimisation: [ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data: `package:${applicationId}` }],
  lowPower: [ActivityAction.BATTERY_SAVER_SETTINGS, {}],
  sound: [ActivityAction.SOUND_SETTINGS, {}],
};

/** On Android, every page but `app` resolves only when the user returns. */
export async function openSettings(page: SystemSettingsPage): Promise<void> {
  // iOS has a public URL only for the app's own page.
  if (Platform.OS !== 'android' || page === 'app') return Linking.openSettings();
  try {
    await startActivityAsync(...ANDROID_INTENTS[page]);
  } catch (error) {
    // Manufacturers remove some settings activities.
    console.warn(`Settings page "${page}" is unavailable; opening the app's page`, error);
    await Linking.openSettings();
  }
}
