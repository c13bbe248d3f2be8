// Steps that the tests of Watch Active and the Alarm screen share.
import { act, screen } from '@testing-library/react-native';

import { projectToLatLon } from '../../src/lib/geo/geodesy';
import { feedFixes, flushUpdates, launchApp, openApp } from './renderApp';
import { SETUP } from './testPhone';
import { CENTRE, OUTSIDE_M } from './watchConstants';

/** Its western edge lies 25 m east of `CENTRE`, so a 10 m boat touches it from 20 m on. */
export const ROCKS = {
  id: 'rocks',
  name: 'Rocks',
  corners: [
    { x: 25, y: -20 },
    { x: 45, y: -20 },
    { x: 45, y: 20 },
    { x: 25, y: 20 },
  ].map((point) => projectToLatLon(CENTRE, point)),
};

export const queryHeading = (name) => screen.queryByRole('heading', { name });

/** Opens Watch Active on a 40 m circle, without the setup screens. */
export async function openWatch(setup = {}, options = {}) {
  const phone = await openApp(options);
  await act(() => phone.startWatch({ ...SETUP, ...setup }));
  await flushUpdates();
  return phone;
}

export async function openDragAlarm(setup = {}, options = {}) {
  const phone = await openWatch(setup, options);
  await feedFixes(phone, 5, OUTSIDE_M);
  return phone;
}

/** Feeds one fix per element of `positions`. */
export async function feedPositions(phone, positions) {
  await act(async () => {
    for (const position of positions) await phone.feedFixes(1, 0, position);
  });
  await flushUpdates();
}

/** Carries the phone east from `CENTRE` at 1.2 m/s, with 5 steps per fix. */
export async function carryPhone(phone, distanceM) {
  for (let walkedM = 6; walkedM <= distanceM; walkedM += 6) {
    phone.stepSource.addSteps(5);
    await feedFixes(phone, 1, walkedM, { speedMps: 1.2 });
  }
}

/** Kills the process, and opens the app again. */
export async function restartApp(phone) {
  screen.unmount();
  await flushUpdates();
  phone.killProcess();
  await launchApp(phone);
}
