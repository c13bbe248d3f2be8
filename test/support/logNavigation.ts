import { act } from '@testing-library/react-native';

import { addEntry } from './logFixtures';
import { openApp, pressControl } from './renderApp';

/** Opens the app, stores an entry named "Heron Sound", and opens it from the log. */
export async function openEntry(options = {}, appOptions = {}) {
  const phone = await openApp(appOptions);
  await act(() => addEntry(phone, 'a', { text: { placeName: 'Heron Sound' }, ...options }));
  await pressControl('Log');
  await pressControl(/^Heron Sound/);
  return phone;
}

/** Opens the entry of the running watch from Watch Active. */
export async function openRunningEntry() {
  await pressControl('More');
  await pressControl(/log/i);
  await pressControl(/Watch running$/);
}
