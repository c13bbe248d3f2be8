import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../support/renderApp';
import { fillClassic, openClassic, runWatch } from '../support/setupActions';

/** Logs a Classic stay with 30 m of chain in 10 m and one keep-out area, and returns to the Map. */
async function openAppInKnownBay() {
  const phone = await openClassic();
  await fillClassic();
  await pressControl('Keep-out areas');
  await pressControl('Add area');
  await pressControl('Apply');
  await runWatch(phone);
  return phone;
}

test('Use on the Map opens Set Watch with room for the swing of the earlier chain', async () => {
  await openAppInKnownBay();
  await pressControl(/^Use/);
  await pressControl('Simple', 'radio');
  expect(screen.getByLabelText('Room to swing 77 m')).toBeOnTheScreen();
});

test('the card does not say that the anchor held in a stay of seconds', async () => {
  await openAppInKnownBay();
  expect(screen.getByLabelText(/^This anchorage · here once, .*30\sm chain$/)).toBeOnTheScreen();
});

test('Use on Set Watch restores the earlier chain', async () => {
  await openAppInKnownBay();
  await pressControl('Set anchor watch');
  await typeText('Chain', '55');
  await pressControl(/^Use/);
  expect(screen.getByLabelText('Chain')).toHaveDisplayValue('30');
});

test('the earlier keep-out area is added in one tap', async () => {
  const phone = await openAppInKnownBay();
  await pressControl('Set anchor watch');
  await pressControl('Simple', 'radio');
  await pressControl('Add 1 earlier keep-out area');
  await pressControl('Start');
  expect(phone.getWatch().zones).toHaveLength(1);
});
