import { act, screen } from '@testing-library/react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import { feedFixes, openApp, pressControl, returnToForeground, waitSeconds } from '../support/renderApp';
import { openAppWithDrop } from '../support/setupActions';

describe('position', () => {
  test('is copied in degrees and decimal minutes', async () => {
    const phone = await openApp();
    await pressControl(/^Position 54° 28.200′ N/);
    expect(phone.state.getState().clipboardText).toBe('54° 28.200′ N 011° 58.800′ E');
    expect(screen.getByText('Position copied')).toBeOnTheScreen();
  });

  test('states its age once it is stale', async () => {
    const phone = await openApp();
    await waitSeconds(phone, 20);
    expect(screen.getByText('Position is 20 s old')).toBeOnTheScreen();
  });

  test('is reported as weak while fixes are too inaccurate', async () => {
    const phone = await openApp({ hasFix: false });
    await feedFixes(phone, 1, 0, { accuracyM: 80 });
    expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
  });
});

describe('location access', () => {
  test.each([{ foreground: 'blocked' }, { isServiceEnabled: false }])(
    'shows no accuracy with %o, although the last fix is current',
    async (access) => {
      const phone = await openApp();
      act(() => phone.state.setState({ access: { ...FULL_ACCESS, ...access } }));
      await returnToForeground();
      expect(screen.getByText('No location')).toBeOnTheScreen();
    },
  );

  test.each([
    ['Swingroom needs your location', 'Continue', { foreground: 'askable' }],
    ['Swingroom needs your location', 'Open settings', { foreground: 'blocked' }],
    ['Turn on precise location', 'Open settings', { isPrecise: false }],
    ['Location is switched off', 'Open settings', { isServiceEnabled: false }],
  ])('explains "%s" and recovers through "%s"', async (title, buttonLabel, access) => {
    const phone = await openApp({ phoneState: { access: { ...FULL_ACCESS, ...access } }, hasFix: false });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressControl(buttonLabel);
    await feedFixes(phone, 1, 0);
    expect(screen.getByText('GPS ±5 m')).toBeOnTheScreen();
  });
});

test('names location that is switched off while the Map is open', async () => {
  const phone = await openApp();
  act(() => phone.state.setState({ access: { ...FULL_ACCESS, isServiceEnabled: false } }));
  await waitSeconds(phone, 17);
  expect(screen.getByRole('heading', { name: 'Location is switched off' })).toBeOnTheScreen();
});

test('shows the offline banner when the network disconnects', async () => {
  const phone = await openApp();
  act(() => phone.state.setState({ isOnline: false }));
  expect(screen.getByText('Chart offline – cached tiles only')).toBeOnTheScreen();
});

describe('Anchor down', () => {
  test('states that no watch is running', async () => {
    await openAppWithDrop();
    expect(screen.getByText('No watch running yet')).toBeOnTheScreen();
  });

  test('shows the distance from the mark', async () => {
    await openAppWithDrop();
    expect(screen.getByLabelText('From the mark 28 m')).toBeOnTheScreen();
  });

  test('reminds after 10 minutes without a watch', async () => {
    const phone = await openAppWithDrop();
    phone.advanceTime(10 * 60_000);
    expect(phone.soundedNotifications).toMatchObject([{ title: 'No anchor watch is running' }]);
  });

  test('leaves nothing running once the mark is cleared', async () => {
    const phone = await openAppWithDrop();
    await pressControl('Clear mark');
    await pressControl('Clear mark');
    expect(phone.notifier.listScheduled()).toEqual([]);
    expect(phone.fixSource.isUpdatingInBackground()).toBe(false);
  });
});
