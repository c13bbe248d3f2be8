/** The real enums, with every function that the adapter calls mocked. */
export function createNotificationsMock() {
  const functionNames = [
    'addNotificationResponseReceivedListener',
    'cancelAllScheduledNotificationsAsync',
    'cancelScheduledNotificationAsync',
    'clearLastNotificationResponse',
    'dismissAllNotificationsAsync',
    'dismissNotificationAsync',
    'getAllScheduledNotificationsAsync',
    'getLastNotificationResponse',
    'getNotificationChannelAsync',
    'getPermissionsAsync',
    'getPresentedNotificationsAsync',
    'registerTaskAsync',
    'requestPermissionsAsync',
    'scheduleNotificationAsync',
    'setNotificationCategoryAsync',
    'setNotificationChannelAsync',
    'setNotificationHandler',
  ];
  // The library warns on import, because jest-expo's native mocks resemble Expo Go.
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const library = jest.requireActual('expo-notifications');
  warn.mockRestore();
  return { ...library, ...Object.fromEntries(functionNames.map((name) => [name, jest.fn()])) };
}
