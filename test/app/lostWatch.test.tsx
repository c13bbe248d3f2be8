import { screen } from '@testing-library/react-native';

import { writeSettings } from '../../src/lib/db/settingsRepository';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { reopenApp } from '../support/phoneFaults';
import { getOutputs, NO_OUTPUTS } from '../support/phoneQueries';
import { launchApp, pressControl } from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { createTestPhone } from '../support/testPhone';

const LOST_WATCH_TEXT = /^Your boat is not watched/;

async function openAppAfterUnsavedWatch() {
  silenceConsole('error');
  silenceConsole('warn');
  const phone = await createTestPhone();
  await writeSettings(phone.getServices().database, { ...DEFAULT_SETTINGS, isOnboarded: true });
  await reopenApp(phone);
  phone.state.setState({ storageFault: 'write' });
  await phone.startWatch();
  await reopenApp(phone);
  await launchApp(phone);
  return phone;
}

test('the Map says that the boat is not watched', async () => {
  await openAppAfterUnsavedWatch();
  expect(screen.getByText(LOST_WATCH_TEXT)).toBeOnTheScreen();
});

test('Stop watch removes the banner', async () => {
  await openAppAfterUnsavedWatch();
  await pressControl('Stop watch');
  expect(screen.queryByText(LOST_WATCH_TEXT)).toBeNull();
});

test('Stop watch ends the alarm', async () => {
  const phone = await openAppAfterUnsavedWatch();
  await pressControl('Stop watch');
  expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
});
