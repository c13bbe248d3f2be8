import { version } from '../../package.json';
import type { SystemServices, SystemSettingsPage } from '../../src/services/systemServices';
import { FULL_ACCESS, READY_PHONE_STATE, type PhoneState, type PhoneStore } from './phoneState';

/** What a cooperative user changes on each page of the system settings. */
const SETTINGS_CHANGES: Readonly<Record<SystemSettingsPage, Partial<PhoneState>>> = {
  app: { access: FULL_ACCESS, motionPermission: 'granted' },
  location: { access: FULL_ACCESS },
  notifications: { notificationPermission: 'granted', isNotificationSoundEnabled: true },
  batteryOptimisation: { powerSaving: READY_PHONE_STATE.powerSaving },
  lowPower: { powerSaving: READY_PHONE_STATE.powerSaving },
  sound: { isMuted: false },
};

export function createFakeSystem(phone: PhoneStore): SystemServices {
  return {
    get appVersion() {
      if (phone.getState().isAppVersionUnreadable) throw new Error('appVersion is unreadable');
      return version;
    },
    platform: 'android',
    deviceDescription: 'Simulated Android phone',
    isAppActive: () => !phone.getState().isLocked,
    openSettings: async (page) => phone.setState(SETTINGS_CHANGES[page]),
    copyText: async (clipboardText) => phone.setState({ clipboardText }),
    shareText: async (sharedText) => phone.setState({ sharedText }),
    getLanguageTags: () => phone.getState().languageTags,
    getClockSettings: () => phone.getState().clockSettings,
    subscribeToConnectivity(listener) {
      listener(phone.getState().isOnline);
      return phone.subscribe(
        (state, previousState) => state.isOnline !== previousState.isOnline && listener(state.isOnline),
      );
    },
    hideSplashScreen: () => undefined,
  };
}
