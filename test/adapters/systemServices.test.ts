import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { startActivityAsync } from 'expo-intent-launcher';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Share } from 'react-native';

import { createSystemServices } from '../../src/services/adapters/systemServices';
import { mockAppState, setPlatform } from './platform';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.swingroom', nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-GB' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));

let system;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  setPlatform('android');
  system = createSystemServices();
});

test.each([
  ['location', 'LOCATION_SOURCE_SETTINGS', {}],
  ['notifications', 'APP_NOTIFICATION_SETTINGS', { extra: { 'android.provider.extra.APP_PACKAGE': 'app.swingroom' } }],
  ['batteryOptimisation', 'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', { data: 'package:app.swingroom' }],
  ['lowPower', 'BATTERY_SAVER_SETTINGS', {}],
  ['sound', 'SOUND_SETTINGS', {}],
])('opens the %s settings on Android', async (page, action, parameters) => {
  await system.openSettings(page);
  expect(startActivityAsync).toHaveBeenCalledWith(`android.settings.${action}`, parameters);
});

test("falls back to the app's settings if an Android activity is missing", async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'));
  await system.openSettings('lowPower');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("opens the app's settings on iOS", async () => {
  setPlatform('ios');
  await system.openSettings('location');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('disables the reachability requests', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  ['android', true, true, true],
  ['android', true, false, false],
  ['ios', true, false, true],
  ['ios', false, false, false],
  ['ios', null, null, true],
])('on %s, maps connected %s and reachable %s to online %s', (os, isConnected, isInternetReachable, expected) => {
  setPlatform(os);
  const listener = jest.fn();
  system.subscribeToConnectivity(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
  expect(listener).toHaveBeenCalledWith(expected);
});

test('keeps the splash screen visible', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hideSplashScreen hides it', () => {
  system.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('lists the language tags in order of preference', () => {
  expect(system.getLanguageTags()).toEqual(['de-CH', 'en-GB']);
});

test.each([
  [true, 'h23'],
  [false, 'h12'],
])('maps uses24hourClock %s to the hour cycle %s', (uses24hourClock, hourCycle) => {
  getCalendars.mockReturnValue([{ uses24hourClock, timeZone: 'Europe/Athens' }]);
  expect(system.getClockSettings()).toEqual({ hourCycle, timeZone: 'Europe/Athens' });
});

test('copies text to the clipboard', async () => {
  await system.copyText('54°N');
  expect(setStringAsync).toHaveBeenCalledWith('54°N');
});

test('hands text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await system.shareText('Report');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Report' });
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('maps the app state %s to isAppActive %s', (appState, expected) => {
  mockAppState()(appState);
  expect(system.isAppActive()).toBe(expected);
});
