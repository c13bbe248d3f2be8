import { AppState, Platform } from 'react-native';

export function setPlatform(os, apiLevel = 35) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(os === 'android' ? apiLevel : '26.0');
}

/** Starts in the foreground, and returns a function that changes the app state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };
