import { screen } from '@testing-library/react-native';

import { openAppWithWatch, pressControl, setSliderValue, tapChart } from '../support/renderApp';

async function openRadiusScreen() {
  const phone = await openAppWithWatch();
  await pressControl('Edit radius');
  return phone;
}

test('says that a small circle around the boat is too small for a wind shift', async () => {
  await openRadiusScreen();
  expect(screen.getByText('Too small for a wind shift. Allow 90 m.')).toBeOnTheScreen();
});

test('measures from the anchor once the centre is moved by hand', async () => {
  await openRadiusScreen();
  await tapChart(120, 280);
  expect(screen.getByText(/^The anchor lies \d+ m from the boat/)).toBeOnTheScreen();
});

test('adds chain in one tap', async () => {
  const phone = await openRadiusScreen();
  await pressControl(/10.m/);
  expect(phone.getWatch().circle.radiusM).toBe(50);
});

test('offers no more chain while an edit is not applied', async () => {
  await openRadiusScreen();
  await setSliderValue('Room to swing', 60);
  expect(screen.getByRole('button', { name: /10.m/ })).toBeDisabled();
});

test('keeps an edit while the keep-out areas are changed', async () => {
  await openRadiusScreen();
  await setSliderValue('Room to swing', 60);
  await pressControl('Keep-out areas');
  await pressControl('Add area');
  await pressControl('Apply');
  expect(screen.getByLabelText('Room to swing 60 m')).toBeOnTheScreen();
});
