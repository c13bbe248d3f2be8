import { screen } from '@testing-library/react-native';

import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { feedFixes, openApp, pressControl, typeText, waitSeconds } from '../support/renderApp';
import { listWatches, markDrop, openClassic, openSetWatch } from '../support/setupActions';
import { CENTRE } from '../support/watchConstants';

const BOAT = { bowHeightM: 1, draughtM: 1.8, chainOnBoardM: 60 };

async function fillHelper({ depth = '6', rise = '3', fall = '1' } = {}) {
  await pressControl('How much chain?');
  await typeText('Depth now', depth);
  await typeText('Will rise', rise);
  await typeText('Will fall', fall);
}

describe('the result', () => {
  test.each([
    ['the chain for high water', 'Use 50 m'],
    ['the swing at low water', 'Swings up to 60 m'],
    ['the water under the keel', '3.2 m under the keel at low water'],
  ])('gives %s', async (_name, expectedText) => {
    await openApp({ settings: BOAT });
    await fillHelper();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('warns of too little chain for the selected scope', async () => {
    await openApp({ settings: BOAT });
    await fillHelper();
    await pressControl('7:1', 'radio');
    expect(screen.getByText('Too little chain: this needs 70 m. Your 60 m give 6:1 at high water.')).toBeOnTheScreen();
  });

  test('warns of too little water', async () => {
    await openApp({ settings: BOAT });
    await fillHelper({ fall: '4,5' });
    expect(screen.getByText(/aground at low water/)).toBeOnTheScreen();
  });

  test('is in feet for inputs in feet', async () => {
    await openApp({ settings: { units: 'feet', bowHeightM: 1.2192 } });
    await fillHelper({ depth: '20', rise: '', fall: '' });
    expect(screen.getByLabelText('Let out 120 ft')).toBeOnTheScreen();
  });

  test('includes boat values that were added from the helper', async () => {
    await openApp();
    await fillHelper();
    await pressControl(/^Your boat, Bow height 1.m assumed/);
    await typeText('Bow height', '2');
    await pressControl('Save');
    expect(screen.getByLabelText('Let out 55 m')).toBeOnTheScreen();
  });
});

test('a value out of range names the range and is kept', async () => {
  await openApp();
  await fillHelper({ rise: '30' });
  await pressControl('Use');
  expect(screen.getByRole('alert')).toHaveTextContent('Will rise must be from 0 to 20 m.');
  expect(screen.getByLabelText('Will rise')).toHaveDisplayValue('30');
});

describe('Use', () => {
  test('gives a circle around the boat the diameter of the swing', async () => {
    const phone = await openSetWatch();
    await fillHelper();
    await pressControl('Use 50 m');
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ chainM: 50, depthM: 6, radiusM: expect.closeTo(119.5, 1) }]);
  });

  test('gives a Classic circle the centre for the current depth and the radius for low water', async () => {
    const phone = await openClassic();
    await typeText('Bearing', '0');
    await fillHelper({ depth: '9', rise: '0', fall: '6' });
    await pressControl('3:1', 'radio');
    await pressControl('Use 30 m');
    await pressControl('Start');
    const { centre, radiusM } = phone.getWatch().circle;
    expect(computeDistanceM(CENTRE, centre)).toBeCloseTo(28.6, 1);
    expect(radiusM).toBeCloseTo(39.85, 1);
  });

  test('gives Classic the scope that was selected', async () => {
    await openClassic();
    await typeText('Bearing', '0');
    await fillHelper();
    await pressControl('Use 50 m');
    expect(screen.getByText(/scope 5:1$/)).toBeOnTheScreen();
  });

  test('on the Map still applies after the anchor is dropped', async () => {
    const phone = await openApp();
    await fillHelper();
    await pressControl('Use 50 m');
    await pressControl('Back');
    await markDrop(phone);
    await pressControl('Set anchor watch');
    expect(screen.getByLabelText('Room to swing 60 m')).toBeOnTheScreen();
  });

  test('on the Map expires after two hours', async () => {
    const phone = await openApp();
    await fillHelper();
    await pressControl('Use 50 m');
    await pressControl('Back');
    phone.advanceTime(2 * 3_600_000);
    await waitSeconds(phone, 1);
    await feedFixes(phone, 1, 0);
    await pressControl('Set anchor watch');
    expect(screen.getByLabelText('Room to swing 90 m')).toBeOnTheScreen();
  });
});
