import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import { feedFixes, pressControl, waitSeconds } from '../support/renderApp';
import { INSIDE_M, OUTSIDE_M } from '../support/watchConstants';
import { openWatch, queryHeading, restartApp } from '../support/watchScreens';

const SHORE_M = 90;
const getRemainingMs = (phone) => phone.getWatch().away.returnByMs - phone.getWatch().nowMs;

async function openAshoreSheet() {
  const phone = await openWatch();
  await pressControl('Pause');
  await pressControl(/^Going ashore/);
  return phone;
}

/** The phone is 90 m east of the boat. */
async function goAshore() {
  const phone = await openAshoreSheet();
  await pressControl('Go ashore');
  await feedFixes(phone, 6, SHORE_M);
  return phone;
}

async function becomeOverdue() {
  const phone = await goAshore();
  phone.advanceTime(3 * HOUR_MS);
  await feedFixes(phone, 1, SHORE_M);
  return phone;
}

const setHeading = (phone, heading) => act(() => phone.state.setState({ heading }));

describe('going ashore', () => {
  test('lasts as long as the user sets', async () => {
    const phone = await openAshoreSheet();
    await pressControl('Decrease Time ashore');
    await pressControl('Go ashore');
    expect(getRemainingMs(phone)).toBe(150 * MINUTE_MS);
  });

  test('says that the boat is not watched', async () => {
    await goAshore();
    expect(screen.getByText('Boat not watched')).toBeOnTheScreen();
  });

  test('gives the distance and the bearing to where the boat was left', async () => {
    await goAshore();
    expect(screen.getByLabelText('Back to the boat 90 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bearing 270° T')).toBeOnTheScreen();
  });

  test('shows the age of a stale position, and sounds nothing', async () => {
    const phone = await goAshore();
    await waitSeconds(phone, 70);
    expect(screen.getByLabelText('GPS age 1 min')).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('offers no further hour beyond the limit of 12', async () => {
    await goAshore();
    for (let hourCount = 3; hourCount < 12; hourCount += 1) await pressControl('One more hour');
    expect(screen.getByRole('button', { name: 'One more hour' })).toBeDisabled();
  });

  test('continues after a restart', async () => {
    await restartApp(await goAshore());
    expect(screen.getByLabelText('Back to the boat 90 m')).toBeOnTheScreen();
  });
});

describe('the arrow', () => {
  test('follows the compass', async () => {
    const phone = await goAshore();
    setHeading(phone, { trueDeg: 180, magneticDeg: 175, isCalibrated: true });
    expect(screen.getByLabelText("The boat is at 3 o'clock")).toBeOnTheScreen();
  });

  test('is north up while the compass is not calibrated', async () => {
    const phone = await goAshore();
    setHeading(phone, { trueDeg: 180, magneticDeg: 175, isCalibrated: false });
    expect(screen.getByText('North up')).toBeOnTheScreen();
  });
});

describe('coming back', () => {
  test('re-arms the watch after 2 minutes, with a notice and a chime', async () => {
    const phone = await goAshore();
    await feedFixes(phone, 25, INSIDE_M);
    expect(screen.getByText(/^The watch has started again/)).toBeOnTheScreen();
    expect(phone.soundPlayer.playedOnceIds).toEqual(['chime']);
  });

  test('re-arms the watch at once with "I\'m back"', async () => {
    const phone = await goAshore();
    await feedFixes(phone, 2, INSIDE_M);
    await pressControl("I'm back");
    expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
  });

  test('asks first if the phone is outside the circle', async () => {
    const phone = await goAshore();
    await pressControl("I'm back");
    await pressControl('Cancel');
    expect(phone.getWatch().away).not.toBeNull();
  });

  test('stops asking once the phone is inside the circle', async () => {
    const phone = await goAshore();
    await pressControl("I'm back");
    await feedFixes(phone, 1, INSIDE_M);
    expect(queryHeading('Are you aboard?')).toBeNull();
  });

  test('to a boat outside her circle is a drag alarm', async () => {
    const phone = await goAshore();
    await feedFixes(phone, 1, OUTSIDE_M);
    await pressControl("I'm back");
    await pressControl("I'm aboard");
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
  });
});

describe('the overdue alarm', () => {
  test('says when the siren follows its chime', async () => {
    await becomeOverdue();
    expect(queryHeading('Back aboard?')).toBeOnTheScreen();
    expect(screen.getByText(/^The alarm still sounds at \d/)).toBeOnTheScreen();
  });

  test('offers no reset of the centre', async () => {
    await becomeOverdue();
    expect(screen.queryByRole('button', { name: 'Reset centre here' })).toBeNull();
  });

  test('ends with "One more hour"', async () => {
    const phone = await becomeOverdue();
    await pressControl('One more hour');
    expect(queryHeading('Back aboard?')).toBeNull();
    expect(getRemainingMs(phone)).toBe(HOUR_MS);
  });
});
