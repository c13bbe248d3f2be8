import { act, screen } from '@testing-library/react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { feedFixes, openApp, pressControl, waitSeconds } from '../support/renderApp';
import { CENTRE } from '../support/watchConstants';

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

test('shows the offline banner when the network disconnects', async () => {
  const phone = await openApp();
  act(() => phone.state.setState({ isOnline: false }));
  expect(screen.getByText('Chart offline – cached tiles only')).toBeOnTheScreen();
});

describe('Anchor down', () => {
  async function openAppWithDrop() {
    const phone = await openApp();
    await pressControl('Anchor down');
    for (const distanceM of [10, 20, 28]) await feedFixes(phone, 1, distanceM);
    return phone;
  }

  test('states that no watch is running', async () => {
    await openAppWithDrop();
    expect(screen.getByText('No watch running yet')).toBeOnTheScreen();
  });

  test('shows the distance from the mark', async () => {
    await openAppWithDrop();
    expect(screen.getByLabelText('From the mark 28 m')).toBeOnTheScreen();
  });

  test('centres the watch on the mark, with a radius from the distance run', async () => {
    const phone = await openAppWithDrop();
    await pressControl('Set anchor watch');
    await pressControl('Start');
    expect(computeDistanceM(phone.getWatch().circle.centre, CENTRE)).toBeCloseTo(0);
    expect(phone.getWatch().circle.radiusM).toBe(40);
  });

  describe('more than 300 m from the boat', () => {
    async function startWatchFarFromDrop() {
      const phone = await openAppWithDrop();
      await feedFixes(phone, 1, 310);
      await pressControl('Set anchor watch');
      await pressControl('Start');
      return phone;
    }

    test('leaves the watch centred on the boat', async () => {
      const phone = await startWatchFarFromDrop();
      expect(computeDistanceM(phone.getWatch().circle.centre, phone.createFix(310))).toBeCloseTo(0);
    });

    test('is not part of the new log entry', async () => {
      const phone = await startWatchFarFromDrop();
      const entry = await phone.getServices().log.readEntry(phone.getWatch().logEntryId);
      expect(entry).toMatchObject({ changes: [{ kind: 'started' }], dropTrack: [] });
    });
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
