import { act, screen } from '@testing-library/react-native';

import { feedFixes, openApp, openAppWithWatch, pressControl } from '../support/renderApp';

async function openNightCheck(options = {}) {
  const phone = await openApp(options);
  await pressControl('Settings');
  await pressControl(/^First-night check/);
  return phone;
}

async function runUntilAlarm() {
  const phone = await openNightCheck();
  await pressControl('Start the check');
  phone.state.setState({ isLocked: true });
  await feedFixes(phone, 132, 0);
  return phone;
}

test('says that the anchor is not watched while it runs', async () => {
  await openNightCheck();
  await pressControl('Start the check');
  expect(screen.getByRole('heading', { name: 'Lock the phone' })).toBeOnTheScreen();
  expect(screen.getByText('This is a test. The anchor is not watched.')).toBeOnTheScreen();
});

test('asks for the answer once the alarm has sounded', async () => {
  await runUntilAlarm();
  expect(screen.getByRole('heading', { name: 'Answer the notification' })).toBeOnTheScreen();
});

test('shares the verdict and the figures, and no position', async () => {
  const phone = await runUntilAlarm();
  await act(() => phone.pressAcknowledge());
  await pressControl('Share report');

  const { sharedText } = phone.state.getState();
  expect(sharedText).toContain('This phone passed');
  expect(sharedText).toMatch(/120 positions in 10\smin. Longest gap: 5\ss./);
  expect(sharedText).not.toMatch(/°|\d\.\d{3}/);
});

test('gives advice for a failed step', async () => {
  await runUntilAlarm();
  await pressControl('End the check');
  expect(screen.getByRole('heading', { name: 'Do not rely on this phone yet' })).toBeOnTheScreen();
  expect(screen.getByText(/^No answer came from the notification/)).toBeOnTheScreen();
});

test('gives no verdict on a check that was ended early', async () => {
  await openNightCheck();
  await pressControl('Start the check');
  await pressControl('End the check');
  expect(screen.getByRole('heading', { name: 'The check was not finished' })).toBeOnTheScreen();
});

test('cannot start without a position', async () => {
  await openNightCheck({ hasFix: false });
  expect(screen.getByRole('button', { name: 'Start the check' })).toBeDisabled();
});

test('cannot start during a watch, and says why', async () => {
  await openAppWithWatch();
  await pressControl('More');
  await pressControl('Settings');
  await pressControl(/^First-night check/);
  expect(screen.getByRole('button', { name: 'Start the check' })).toBeDisabled();
  expect(screen.getByText('The check cannot run during an anchor watch.')).toBeOnTheScreen();
});
