import { notificationAsync } from 'expo-haptics';

import { createHaptics } from '../../src/services/adapters/haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test.each([
  ['vibrateAlarm', 'error'],
  ['vibrateConfirmation', 'success'],
])('%s uses the %s feedback', async (method, feedbackType) => {
  await createHaptics()[method]();
  expect(notificationAsync).toHaveBeenLastCalledWith(feedbackType);
});
