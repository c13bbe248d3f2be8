/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CRITICAL_ALERTS = 'com.apple.developer.usernotifications.critical-alerts';

function introspectConfig(environment = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_PUBLIC_CRITICAL_ALERTS: '', ...environment },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

function readPermissionTexts(languageTag) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, `src/i18n/locales/${languageTag}.json`), 'utf8'))
    .permissions;
}

const config = introspectConfig();
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('uses the same application id on both platforms', () => {
  expect(config).toMatchObject({ ios: { bundleIdentifier: 'app.swingroom' }, android: { package: 'app.swingroom' } });
});

test.each([
  ['android', true],
  ['ios', false],
])('links react-native-notify-kit on %s: %p', (platform, isLinked) => {
  const cliPath = require.resolve('expo/bin/autolinking');
  const parameters = [cliPath, 'react-native-config', '--platform', platform, '--json'];
  const { dependencies } = JSON.parse(
    execFileSync(process.execPath, parameters, { cwd: ROOT_DIRECTORY, encoding: 'utf8' }),
  );
  expect(Boolean(dependencies['react-native-notify-kit']?.platforms[platform])).toBe(isLinked);
});

test('bundles every sound for notifications', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  const expected = readdirSync(path.join(ROOT_DIRECTORY, 'assets/sounds'));
  expect(sounds.map((sound) => path.basename(sound))).toEqual(expected.sort());
});

describe('Android', () => {
  test('declares exactly the permissions that the app needs', () => {
    expect(listPermissions({ isBlocked: false }).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['RECORD_AUDIO', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW'])('blocks %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  test('does not show the app over the lock screen', () => {
    expect(JSON.stringify(manifest)).not.toMatch(/showWhenLocked|USE_FULL_SCREEN_INTENT/);
  });

  test('has a notification icon', () => {
    const names = manifest.application[0]['meta-data'].map(({ $ }) => $['android:name']);
    expect(names).toContain('expo.modules.notifications.default_notification_icon');
  });
});

describe('iOS', () => {
  test('runs only location and audio in the background', () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  test('has the scene manifest that a build with Xcode 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  test('has the time-sensitive entitlement', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test('has no critical-alert entitlement by default', () => {
    expect(Object.keys(entitlements)).not.toContain(CRITICAL_ALERTS);
  });

  test('adds the critical-alert entitlement with EXPO_PUBLIC_CRITICAL_ALERTS', () => {
    const { ios } = introspectConfig({ EXPO_PUBLIC_CRITICAL_ALERTS: 'true' })._internal.modResults;
    expect(ios.entitlements[CRITICAL_ALERTS]).toBe(true);
  });

  test('does not ask for the microphone', () => {
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('explains each permission with the English text', () => {
    const texts = readPermissionTexts('en');
    expect(infoPlist).toMatchObject({
      NSLocationWhenInUseUsageDescription: texts.locationWhenInUse,
      NSLocationAlwaysAndWhenInUseUsageDescription: texts.locationAlways,
      NSMotionUsageDescription: texts.motion,
      NSCameraUsageDescription: texts.camera,
      NSPhotoLibraryUsageDescription: texts.photos,
    });
  });

  const expectedTags = readdirSync(path.join(ROOT_DIRECTORY, 'src/i18n/locales'))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json').replace(/^zh$/, 'zh-Hans'))
    .sort();

  test('declares the language of every locale file', () => {
    expect([...infoPlist.CFBundleLocalizations].sort()).toEqual(expectedTags);
  });

  test('localises the five permission texts for every locale file', () => {
    for (const tag of expectedTags) expect(Object.values(config.locales[tag].ios).filter(Boolean)).toHaveLength(5);
  });
});
