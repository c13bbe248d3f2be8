import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { nativeApplicationVersion } from 'expo-application';
import { setStringAsync } from 'expo-clipboard';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform, Share } from 'react-native';

import type { SystemServices } from '../systemServices';
import { openSettings } from './systemSettings';

/** An unknown state counts as online. Only Android reports reachability without a request of our own. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && !(Platform.OS === 'android' && isInternetReachable === false);
}

function describeDevice(): string {
  if (Platform.OS !== 'android') return `iOS ${Platform.Version}`;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

/** Call it while the entry module loads: it keeps the splash screen visible until `hideSplashScreen`. */
export function createSystemServices(): SystemServices {
  SplashScreen.preventAutoHideAsync().catch((error: unknown) => console.warn('Splash screen was not kept', error));
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    appVersion: nativeApplicationVersion ?? '',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    deviceDescription: describeDevice(),
    isAppActive: () => AppState.currentState === 'active',
    openSettings,
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getClockSettings() {
      const [{ uses24hourClock, timeZone }] = getCalendars();
      return { hourCycle: uses24hourClock === false ? 'h12' : 'h23', timeZone };
    },
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
