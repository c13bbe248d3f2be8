import { screen } from '@testing-library/react-native';

import { feedFixes, pressControl, pressImmediately, waitForTapGuard, waitSeconds } from '../support/renderApp';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../support/watchConstants';
import { carryPhone, openDragAlarm, openWatch, queryHeading, ROCKS } from '../support/watchScreens';

const LOW_BATTERY = { battery: { levelPct: 9, isCharging: false } };

async function openBatteryAlarm() {
  const phone = await openWatch();
  phone.state.setState(LOW_BATTERY);
  await feedFixes(phone, 13, INSIDE_M);
  return phone;
}

describe('two alarms at once', () => {
  async function openBothAlarms() {
    const phone = await openBatteryAlarm();
    await feedFixes(phone, 5, OUTSIDE_M);
    return phone;
  }

  test('are both named, the more severe in the headline', async () => {
    await openBothAlarms();
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
    expect(screen.getByText('Also: Phone battery low')).toBeOnTheScreen();
  });

  test('are silenced by one tap, whose caption promises no duration', async () => {
    const phone = await openBothAlarms();
    expect(screen.getByText('Silence all of these for now')).toBeOnTheScreen();
    await pressControl("I'm on it");
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('keep sounding if the second appears under the finger', async () => {
    const phone = await openBatteryAlarm();
    await waitForTapGuard();
    await feedFixes(phone, 5, OUTSIDE_M);
    await pressImmediately("I'm on it");
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('close a sheet that was opened for the less severe one', async () => {
    const phone = await openBatteryAlarm();
    await pressControl('Reset centre here');
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(queryHeading('Reset the centre here?')).toBeNull();
  });
});

describe('the battery alarm', () => {
  test('shows the level', async () => {
    await openBatteryAlarm();
    expect(screen.getByText('9%')).toBeOnTheScreen();
  });

  test('says that it returns only at a lower level', async () => {
    await openBatteryAlarm();
    expect(screen.getByText('Silent until the battery drops further')).toBeOnTheScreen();
  });

  test('says that a reset of the centre does not end it', async () => {
    await openBatteryAlarm();
    await pressControl('Reset centre here');
    expect(screen.getByText(/^This does not end the alarm/)).toBeOnTheScreen();
  });
});

describe('a carried phone', () => {
  async function openCarriedPhone(distanceM) {
    const phone = await openWatch();
    await carryPhone(phone, distanceM);
    return phone;
  }

  test('inside the circle leaves a banner after its notice is closed', async () => {
    await openCarriedPhone(24);
    await pressControl("I'm on it");
    expect(screen.getByText(/^Watch suspended/)).toBeOnTheScreen();
    expect(screen.queryByText('Ready for the night')).toBeNull();
  });

  test('outside the circle asks which of the two is moving', async () => {
    await openCarriedPhone(84);
    expect(screen.getByText('Are you going ashore, or is the boat moving?')).toBeOnTheScreen();
  });

  test('becomes a drag alarm with "The boat is moving"', async () => {
    await openCarriedPhone(84);
    await pressControl('The boat is moving');
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
  });

  test('leads back to where the boat lay with "I\'m going ashore"', async () => {
    await openCarriedPhone(84);
    await pressControl("I'm going ashore");
    await pressControl('Go ashore');
    expect(screen.getByLabelText(/^Back to the boat 6\d m/)).toBeOnTheScreen();
  });

  test('says that a reset moves the circle to the phone', async () => {
    await openCarriedPhone(84);
    await pressControl('Reset centre here');
    expect(screen.getByText(/^The circle moves to where this phone is now/)).toBeOnTheScreen();
  });

  test('is no longer called outside once it is back', async () => {
    const phone = await openCarriedPhone(84);
    await feedFixes(phone, 2, INSIDE_M);
    expect(queryHeading('Phone is back inside')).toBeOnTheScreen();
  });
});

describe('a keep-out area', () => {
  test('is named beside the room left when it is the nearest limit', async () => {
    const phone = await openWatch({ zones: [ROCKS] });
    await feedFixes(phone, 1, 12);
    expect(screen.getByLabelText('Room left 8 m')).toBeOnTheScreen();
    expect(screen.getByText('to “Rocks”')).toBeOnTheScreen();
  });

  test('gives the room left in the approach warning when it is the nearest limit', async () => {
    const phone = await openWatch({ zones: [ROCKS], circle: { centre: CENTRE, radiusM: 20 } });
    await feedFixes(phone, 3, 18);
    expect(queryHeading('Near the edge')).toBeOnTheScreen();
    expect(screen.getByText('Room left 2 m to “Rocks”')).toBeOnTheScreen();
  });

  test('is named by its alarm', async () => {
    const phone = await openWatch({ zones: [ROCKS] });
    await feedFixes(phone, 5, 23);
    expect(queryHeading('Keep out: Rocks')).toBeOnTheScreen();
  });

  test('is numbered by its alarm if it has no name', async () => {
    const phone = await openWatch({ zones: [{ ...ROCKS, name: '' }] });
    await feedFixes(phone, 5, 23);
    expect(queryHeading('Keep out: Area 1')).toBeOnTheScreen();
  });

  test('stays in the status while its alarm is silenced', async () => {
    const phone = await openWatch({ zones: [ROCKS] });
    await feedFixes(phone, 5, 23);
    await pressControl("I'm on it");
    expect(screen.getByText('Keep-out area · silent for 2 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Too close by 3 m')).toBeOnTheScreen();
  });
});

test('a lasting position jump is named as the cause of the alarm', async () => {
  const phone = await openWatch();
  await feedFixes(phone, 26, 1_000);
  expect(queryHeading('Position jumped')).toBeOnTheScreen();
});

test('a drag alarm states the time of a position that is old', async () => {
  const phone = await openDragAlarm();
  await waitSeconds(phone, 20);
  expect(screen.getByText(/^Position at \d/)).toBeOnTheScreen();
});

test('a drag alarm gives speed and direction on the screen and in the notification', async () => {
  const phone = await openWatch();
  for (let distanceM = 2; distanceM <= 62; distanceM += 2) await feedFixes(phone, 1, distanceM);
  expect(screen.getByText('Moving E at 0.8 kn')).toBeOnTheScreen();
  expect(phone.soundedNotifications.at(-1).body).toMatch(/Moving E at 0\.8\skn/);
});
