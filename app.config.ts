import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.swingroom';
const NAVY = '#0a1521';
const LOCALE_DIRECTORY = './src/i18n/locales';
const SOUND_DIRECTORY = './assets/sounds';

type PermissionTexts = Record<'locationWhenInUse' | 'locationAlways' | 'motion' | 'camera' | 'photos', string>;

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(path.resolve(__dirname, directory))
    .filter((fileName) => fileName.endsWith(extension))
    .sort();
}

function readUsageDescriptions(languageTag: string): Record<string, string> {
  const source = readFileSync(path.resolve(__dirname, LOCALE_DIRECTORY, `${languageTag}.json`), 'utf8');
  const { permissions } = JSON.parse(source) as { permissions: PermissionTexts };
  return {
    NSLocationWhenInUseUsageDescription: permissions.locationWhenInUse,
    NSLocationAlwaysAndWhenInUseUsageDescription: permissions.locationAlways,
    NSMotionUsageDescription: permissions.motion,
    NSCameraUsageDescription: permissions.camera,
    NSPhotoLibraryUsageDescription: permissions.photos,
  };
}

/** Expo writes the values into InfoPlist.strings between quotes, without escaping them. */
function escapeValues(texts: Record<string, string>): Record<string, string> {
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, text.replace(/["\\]/g, '\\$&')]));
}

function toIosLanguageTag(languageTag: string): string {
  return languageTag === 'zh' ? 'zh-Hans' : languageTag;
}

function qualifyPermissions(names: readonly string[]): string[] {
  return names.map((name) => `android.permission.${name}`);
}

/** The plugin of expo-task-manager always adds `fetch`, and App Review rejects a background mode that is not used. */
function removeFetchBackgroundMode(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

const languageTags = listFiles(LOCALE_DIRECTORY, '.json').map((fileName) => path.basename(fileName, '.json'));
const hasCriticalAlertEntitlement = process.env.EXPO_PUBLIC_CRITICAL_ALERTS === 'true';

const config: ExpoConfig = {
  name: 'Swingroom',
  slug: 'swingroom',
  scheme: 'swingroom',
  version,
  platforms: ['ios', 'android'],
  // Applies to phones. iPads rotate freely.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    languageTags.map((tag) => [toIosLanguageTag(tag), { ios: escapeValues(readUsageDescriptions(tag)) }]),
  ),
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...readUsageDescriptions('en'), UIBackgroundModes: ['audio'] },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlertEntitlement && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
    // The reasons that React Native and the Expo modules declare. Apple can miss those of static libraries.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ['CA92.1'],
        FileTimestamp: ['C617.1', '3B52.1'],
        SystemBootTime: ['35F9.1'],
        DiskSpace: ['E174.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: qualifyPermissions([
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'ACTIVITY_RECOGNITION',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      // Without these (Android 12, and 13 or later), the watchdog silently becomes an inexact alarm.
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
    ]),
    // The system photo picker needs no read permission. WRITE_EXTERNAL_STORAGE stays for the camera before Android 10.
    blockedPermissions: qualifyPermissions([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
    ]),
  },
  plugins: [
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // The key that only iOS 10 and earlier read.
        locationAlwaysPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification.png',
        color: '#006fa8',
        sounds: listFiles(SOUND_DIRECTORY, '.wav').map((fileName) => `${SOUND_DIRECTORY}/${fileName}`),
      },
    ],
    // `enableBackgroundPlayback` would add an Android media service that only lock-screen controls use. The location
    // service keeps the process alive, and the iOS background mode is set above.
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: { ios: languageTags.map(toIosLanguageTag), android: languageTags } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: NAVY }],
    // An app that is built with Xcode 27 and has no scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    '@rnmapbox/maps',
  ],
};

export default removeFetchBackgroundMode(config);
