import { act, screen } from '@testing-library/react-native';

import { simulateNight } from '../../dev/simulator/simulateNight';
import { computeDestination, computeDistanceM, projectToLatLon } from '../../src/lib/geo/geodesy';
import { feedFixes, flushUpdates, openApp, openAppWithWatch, pressControl, setSliderValue } from '../support/renderApp';
import { CENTRE, OUTSIDE_M } from '../support/watchConstants';

const ANCHOR = computeDestination(CENTRE, 12, 315);
const getCentre = (phone) => phone.getWatch().circle.centre;

/** A 120° swing of 18 m radius round `ANCHOR`, over 35 minutes. */
async function openOffer() {
  const phone = await openAppWithWatch();
  await act(async () => {
    for (let index = 1; index <= 420; index += 1) {
      await phone.feedFixes(1, 0, computeDestination(ANCHOR, 18, 75 + (120 * index) / 420));
    }
  });
  await flushUpdates();
  return phone;
}

describe('the centre offer', () => {
  test('acceptance check 5: it states 12 m, and "Keep current" leaves the centre unchanged', async () => {
    const phone = await openOffer();
    expect(screen.getByRole('heading', { name: 'Your anchor seems to lie 12 m away' })).toBeOnTheScreen();

    await pressControl('Keep current');
    expect(computeDistanceM(getCentre(phone), CENTRE)).toBeCloseTo(0);
    expect(screen.getByText('The swing puts the anchor 12 m NW of the centre')).toBeOnTheScreen();
  });

  test('shows the increase and the decrease of the alarm margin', async () => {
    await openOffer();
    expect(screen.getByLabelText('Room to the NW +12 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Room to the SE −12 m')).toBeOnTheScreen();
  });

  test('makes no sound', async () => {
    const phone = await openOffer();
    expect([...phone.soundedNotifications, ...phone.soundPlayer.playedOnceIds]).toEqual([]);
  });

  test('moves the centre when accepted', async () => {
    const phone = await openOffer();
    await pressControl('Accept');
    expect(computeDistanceM(getCentre(phone), ANCHOR)).toBeLessThan(0.5);
  });

  test('can be undone after it was accepted', async () => {
    const phone = await openOffer();
    await pressControl('Accept');
    await pressControl('More');
    await pressControl('Undo the last change');
    expect(computeDistanceM(getCentre(phone), CENTRE)).toBeCloseTo(0);
  });

  test('says so if the boat would lie outside the moved circle', async () => {
    const phone = await openOffer();
    await feedFixes(phone, 1, 31);
    expect(screen.getByText(/would lie outside the moved circle/)).toBeOnTheScreen();
  });

  test('is hidden during an alarm', async () => {
    const phone = await openOffer();
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept', includeHiddenElements: true })).toBeNull();
  });
});

test('the creep alarm says how far, which way and over how long', async () => {
  const night = simulateNight({
    seed: 3,
    weatherKind: 'steady',
    failureKind: 'creep',
    failureTimeS: 1800,
    failureSpeedMps: 20 / 3600,
    durationS: 4 * 3600,
  });
  const phone = await openApp();
  await pressControl('Set anchor watch');
  await setSliderValue('Room to swing', 300);
  await pressControl('Start');

  await act(async () => {
    for (const fix of night.fixes) {
      if (!phone.getWatch().alarms.creep) await phone.feedFixes(1, 0, projectToLatLon(CENTRE, fix));
    }
  });
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Anchor creeping' })).toBeOnTheScreen();
  expect(screen.getByText(/^The anchor has moved about \d+ m to the [NESW]{1,2} in .*\d+ min\.$/)).toBeOnTheScreen();
});
