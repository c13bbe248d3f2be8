import { act, screen } from '@testing-library/react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import {
  feedFixes,
  launchApp,
  openAppWithWatch,
  pressControl,
  pressTwice,
  setSliderValue,
  tapChart,
  typeText,
  waitSeconds,
} from '../support/renderApp';
import { listWatches, openAppWithDrop, openSetWatch } from '../support/setupActions';
import { silenceConsole } from '../support/silenceConsole';

describe('Simple mode', () => {
  test('starts with two taps from the Map, at 9 boat lengths around the boat', async () => {
    const phone = await openSetWatch();
    await pressControl('Start');
    expect(listWatches(phone)).toMatchObject([{ mode: 'simple', radiusM: 90 }]);
    expect(phone.getWatch().anchoring.centreSource).toBe('boat');
  });

  test('states the distance at which the alarm really sounds', async () => {
    await openSetWatch();
    expect(screen.getByText('Alarm sounds at about 100 m')).toBeOnTheScreen();
  });

  test('says that a smaller circle around the boat is too small for a wind shift', async () => {
    await openSetWatch();
    await setSliderValue('Room to swing', 50);
    expect(screen.getByText('Too small for a wind shift. Allow 90 m.')).toBeOnTheScreen();
  });

  test('counts a centre that was moved by hand as the anchor', async () => {
    const phone = await openSetWatch();
    await tapChart(150, 250);
    await pressControl('Start');
    expect(phone.getWatch().anchoring.centreSource).toBe('hand');
  });

  test('restores the circle around the boat after a tap on the chart', async () => {
    await openSetWatch();
    await tapChart(150, 250);
    await pressControl('Centre on the boat');
    expect(screen.getByLabelText('Room to swing 90 m')).toBeOnTheScreen();
  });

  test('starts with a keep-out area that was added before Start', async () => {
    const phone = await openSetWatch();
    await pressControl('Keep-out areas');
    await pressControl('Add area');
    await pressControl('Apply');
    await pressControl('Start');
    expect(phone.getWatch().zones).toHaveLength(1);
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
    await setSliderValue('Room to swing', 40);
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
    expect(listWatches(phone)).toMatchObject([{ boatLengthM: 12.5, radiusM: 113 }]);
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

  test('continues once background location is granted at the prompt', async () => {
    const phone = await openSetWatch({ phoneState: { access: { ...FULL_ACCESS, background: 'askable' } } });
    await pressControl('Start');
    await pressControl('Continue');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('continues at the next fix if the last one expired while access was granted', async () => {
    const phone = await openSetWatch({ phoneState: { access: { ...FULL_ACCESS, background: 'blocked' } } });
    await pressControl('Start');
    await waitSeconds(phone, 16);
    await pressControl('Open settings');
    expect(screen.getByText('No watch running yet')).toBeOnTheScreen();

    await feedFixes(phone, 1, 0);
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('names location that was switched off, instead of advising a view of the sky', async () => {
    const phone = await openSetWatch();
    act(() => phone.state.setState({ access: { ...FULL_ACCESS, isServiceEnabled: false } }));
    await waitSeconds(phone, 17);
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen();
    expect(screen.queryByText(/on deck/)).toBeNull();
  });

  test('asks about a boat that left the circle while the readiness sheet was open', async () => {
    const phone = await openAppWithDrop({ phoneState: { isMuted: true } });
    await pressControl('Set anchor watch');
    await setSliderValue('Room to swing', 30);
    await pressControl('Start');
    await feedFixes(phone, 1, 45);
    await pressControl('Start anyway');
    expect(screen.getByRole('heading', { name: 'The boat is outside this circle' })).toBeOnTheScreen();
  });

  test('needs an explicit confirmation on a muted phone', async () => {
    const phone = await openSetWatch({ phoneState: { isMuted: true } });
    await pressControl('Start');
    expect(screen.getByRole('heading', { name: 'Will it wake you?' })).toBeOnTheScreen();
    expect(listWatches(phone)).toEqual([]);

    await pressControl('Start anyway');
    expect(listWatches(phone)).toHaveLength(1);
  });

  test('says that no watch started when background updates cannot start', async () => {
    silenceConsole('error');
    const phone = await openSetWatch();
    jest.spyOn(phone.fixSource, 'startBackgroundUpdates').mockRejectedValue(new Error('location task refused'));
    await pressControl('Start');
    expect(screen.getByText(/The watch did not start/)).toBeOnTheScreen();
    expect(listWatches(phone)).toEqual([]);
  });

  test('leads to a watch that the app returns to when it is reopened', async () => {
    const phone = await openAppWithWatch();
    screen.unmount();
    phone.killProcess();
    await launchApp(phone);
    expect(screen.getByLabelText('Room left 50 m')).toBeOnTheScreen();
  });
});
