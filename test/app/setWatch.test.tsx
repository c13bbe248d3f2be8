import { screen } from '@testing-library/react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import { computeVariationDeg } from '../../src/lib/geo/compass';
import {
  feedFixes,
  launchApp,
  openApp,
  openAppWithWatch,
  pressControl,
  pressTwice,
  tapChart,
  typeText,
  waitSeconds,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { CENTRE } from '../support/watchConstants';

const listWatches = (phone) => phone.sqlite.selectRows('SELECT * FROM Watch');

async function openSetWatch(options = {}) {
  const phone = await openApp(options);
  await pressControl('Set anchor watch');
  return phone;
}

async function openClassic(options = {}) {
  const phone = await openSetWatch(options);
  await pressControl('Classic', 'radio');
  return phone;
}

async function fillClassic({ bearing = '90', chain = '30', depth = '10' } = {}) {
  await typeText('Bearing', bearing);
  await typeText('Chain', chain);
  await typeText('Depth', depth);
}

describe('Simple mode', () => {
  test('starts with two taps from the Map, at 50 m', async () => {
    const phone = await openSetWatch();
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ mode: 'simple', radiusM: 50 }]);
  });

  test('states the distance at which the alarm really sounds', async () => {
    await openSetWatch();
    expect(screen.getByText('Alarm sounds at about 60 m')).toBeOnTheScreen();
  });

  test('opens with the last radius used', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Stop');
    await pressControl('Stop watch');
    await feedFixes(phone, 1, 0);
    await pressControl('Set anchor watch');
    expect(screen.getByLabelText('Room to swing 40 m')).toBeOnTheScreen();
  });

  test('asks for confirmation when the moved circle excludes the boat', async () => {
    const phone = await openSetWatch();
    await tapChart(5, 60);
    await pressControl('Start');
    expect(screen.getByRole('heading', { name: 'The boat is outside this circle' })).toBeOnTheScreen();
    expect(listWatches(phone)).toEqual([]);

    await pressControl('Start anyway');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('uses a boat length that was changed on the screen', async () => {
    const phone = await openSetWatch();
    await pressControl('Boat 10 m');
    await typeText('Boat length', '12,5');
    await pressControl('Save');
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ boatLengthM: 12.5 }]);
  });
});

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

  test('warns when the chain is no longer than the depth', async () => {
    await openClassic();
    await fillClassic({ chain: '8' });
    expect(screen.getByText(/the anchor lies straight below the boat/)).toBeOnTheScreen();
  });

  test('shows the scope ratio', async () => {
    await openClassic();
    await fillClassic({ chain: '45' });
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

describe('Start', () => {
  test('waits for a first fix', async () => {
    await openSetWatch({ hasFix: false });
    expect(screen.getByRole('button', { name: 'Waiting for GPS' })).toBeDisabled();
  });

  test('waits again once the fix is older than 15 s', async () => {
    const phone = await openSetWatch();
    await waitSeconds(phone, 16);
    expect(screen.getByRole('button', { name: 'Waiting for GPS' })).toBeDisabled();
  });

  test('starts one watch when tapped twice', async () => {
    const phone = await openSetWatch();
    await pressTwice('Start');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('is blocked without background location, with an explanation', async () => {
    const phone = await openSetWatch({ phoneState: { access: { ...FULL_ACCESS, background: 'blocked' } } });
    await pressControl('Start');
    expect(screen.getByRole('heading', { name: 'Allow location all the time' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(listWatches(phone)).toEqual([]);
  });

  test('works once background location is granted at the prompt', async () => {
    const phone = await openSetWatch({ phoneState: { access: { ...FULL_ACCESS, background: 'askable' } } });
    await pressControl('Start');
    await pressControl('Continue');
    await pressControl('Start');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('needs an explicit confirmation on a muted phone', async () => {
    const phone = await openSetWatch({ phoneState: { isMuted: true } });
    await pressControl('Start');
    expect(screen.getByRole('heading', { name: 'Will it wake you?' })).toBeOnTheScreen();
    expect(listWatches(phone)).toEqual([]);

    await pressControl('Start anyway');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('says that no watch started when the disk is full', async () => {
    silenceConsole('error');
    const phone = await openSetWatch({ phoneState: { storageFault: 'write' } });
    await pressControl('Start');
    expect(screen.getByText(/The watch did not start/)).toBeOnTheScreen();
    expect(phone.fixSource.isUpdatingInBackground()).toBe(false);
  });

  test('leads to a watch that the app returns to when it is reopened', async () => {
    const phone = await openAppWithWatch();
    screen.unmount();
    phone.killProcess();
    await launchApp(phone);
    expect(screen.getByLabelText('Room left 50 m')).toBeOnTheScreen();
  });
});
