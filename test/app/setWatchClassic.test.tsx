import { screen } from '@testing-library/react-native';

import { computeVariationDeg } from '../../src/lib/geo/compass';
import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { pressControl, typeText } from '../support/renderApp';
import { fillClassic, listWatches, openClassic, runWatch } from '../support/setupActions';
import { silenceConsole } from '../support/silenceConsole';
import { CENTRE } from '../support/watchConstants';

describe('Classic mode', () => {
  test.each(['12,5', '12.5', ' 12, 5 ', '１２．５'])('reads the depth "%s" as 12.5 m', async (depth) => {
    const phone = await openClassic();
    await fillClassic({ depth });
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ depthM: 12.5 }]);
  });

  test('names the allowed range and keeps what was typed', async () => {
    await openClassic();
    await fillClassic({ chain: '250' });
    await pressControl('Start');
    expect(screen.getByRole('alert')).toHaveTextContent('Chain must be from 1 to 200 m.');
    expect(screen.getByLabelText('Chain')).toHaveDisplayValue('250');
  });

  test('names each empty field when Start is pressed', async () => {
    await openClassic();
    await pressControl('Start');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('warns when the chain is not longer than the depth', async () => {
    await openClassic();
    await fillClassic({ chain: '8' });
    expect(screen.getByText(/the anchor lies straight below the boat/)).toBeOnTheScreen();
  });

  test('gives a radius of at least 10 m', async () => {
    const phone = await openClassic({ settings: { boatLengthM: 5 } });
    await fillClassic({ chain: '8' });
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ radiusM: 10 }]);
  });

  test('reads the bearing 360 as 0', async () => {
    const phone = await openClassic();
    await fillClassic({ bearing: '360' });
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ bearingDeg: 0 }]);
  });

  test("asks for the phone's distance from the bow, and adds it to the anchor's distance", async () => {
    const phone = await openClassic();
    await fillClassic();
    await pressControl('Where is the phone aboard?');
    await typeText('Phone to bow', '6');
    await pressControl('Save');
    await pressControl('Start');
    expect(computeDistanceM(CENTRE, phone.getWatch().circle.centre)).toBeCloseTo(28.3 + 6, 1);
  });

  describe('on the next night', () => {
    beforeEach(async () => {
      const phone = await openClassic();
      await fillClassic();
      await pressControl('Bearing: true or magnetic: True');
      await runWatch(phone);
      await pressControl('Set anchor watch');
    });

    test.each([
      ['Bearing', ''],
      ['Chain', '30'],
      ['Depth', '10'],
    ])('opens %s with "%s"', (label, expectedText) => {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
    });

    test('is still magnetic', () => {
      expect(screen.getByRole('button', { name: 'Bearing: true or magnetic: Magnetic' })).toBeOnTheScreen();
    });
  });

  test('shows the scope ratio for the depth plus the bow height', async () => {
    await openClassic({ settings: { bowHeightM: 2 } });
    await fillClassic({ chain: '54', depth: '10' });
    expect(screen.getByText(/scope 4\.5:1/)).toBeOnTheScreen();
  });

  test('stores lengths typed in feet as metres', async () => {
    const phone = await openClassic({ settings: { units: 'feet' } });
    await fillClassic({ chain: '100' });
    await pressControl('Start');
    expect(listWatches(phone)[0].chainM).toBeCloseTo(30.48);
  });

  test('converts a magnetic bearing to true', async () => {
    const phone = await openClassic();
    await fillClassic();
    await pressControl('Bearing: true or magnetic: True');
    await pressControl('Start');
    expect(computeVariationDeg(CENTRE)).toBeGreaterThan(3);
    expect(listWatches(phone)[0].bearingDeg).toBeCloseTo(90 + computeVariationDeg(CENTRE));
  });

  test('takes the bearing from the compass', async () => {
    await openClassic();
    await pressControl('Point the phone at the anchor');
    await pressControl('Use this bearing');
    expect(screen.getByLabelText('Bearing')).toHaveDisplayValue('315');
  });

  test('labels the compass bearing as magnetic when the phone knows no true heading', async () => {
    await openClassic({ phoneState: { heading: { trueDeg: null, magneticDeg: 200, isCalibrated: true } } });
    await pressControl('Point the phone at the anchor');
    await pressControl('Use this bearing');
    expect(screen.getByRole('button', { name: 'Bearing: true or magnetic: Magnetic' })).toBeOnTheScreen();
  });

  test('refuses the bearing of an uncalibrated compass', async () => {
    await openClassic({ phoneState: { heading: { trueDeg: 10, magneticDeg: 5, isCalibrated: false } } });
    await pressControl('Point the phone at the anchor');
    expect(screen.getByText(/needs calibrating/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this bearing' })).toBeDisabled();
  });

  test('says so when the phone has no compass', async () => {
    silenceConsole('warn');
    await openClassic({ phoneState: { heading: null } });
    await pressControl('Point the phone at the anchor');
    expect(screen.getByText(/gives no compass reading/)).toBeOnTheScreen();
  });
});
