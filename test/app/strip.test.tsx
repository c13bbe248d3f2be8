import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toLatLon } from '../../src/features/chart/overlay/features';
import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { feedFixes, flushUpdates, layOutChart, pressControl, waitSeconds } from '../support/renderApp';
import { CENTRE } from '../support/watchConstants';
import { openDragAlarm, openWatch, restartApp } from '../support/watchScreens';

const STRIP_WIDTH = 300;
const getStrip = () => screen.getByRole('adjustable', { name: 'Replay the track' });
const layOutStrip = () => fireEvent(getStrip(), 'layout', { nativeEvent: { layout: { width: STRIP_WIDTH } } });

async function dragStripTo(fraction) {
  layOutStrip();
  await flushUpdates();
  const x = fraction * STRIP_WIDTH;
  act(() => fireGestureHandler(getByGestureTestId('strip-pan'), [{ x }, { x }, { x }]));
  await flushUpdates();
}

/** The boat lies 10 m from the centre for 2 minutes, then 20 m for 2 minutes. */
async function openShortWatch(options = {}) {
  const phone = await openWatch({}, options);
  await feedFixes(phone, 24, 10);
  await feedFixes(phone, 24, 20);
  return phone;
}

/** The drag alarm is over, and so is its silence. */
async function openWatchAfterAlarm() {
  const phone = await openDragAlarm();
  await pressControl("I'm on it");
  await feedFixes(phone, 25, 10);
  return phone;
}

test('a drag states the distance at that time', async () => {
  await openShortWatch();
  await dragStripTo(0.25);
  expect(screen.getByText(/ · 10 m from the centre$/)).toBeOnTheScreen();
});

test('a drag shows the boat on the chart where it lay at that time', async () => {
  const chartView = jest.fn(() => null);
  await openShortWatch({ chartView });
  await layOutChart();
  await dragStripTo(0.25);
  const { features } = chartView.mock.lastCall[0].sources.scene;
  const boat = features.find(({ properties }) => properties.role === 'boatDot');
  expect(computeDistanceM(CENTRE, toLatLon(boat.geometry.coordinates))).toBeCloseTo(10);
});

test('a replay ends with "Back to now"', async () => {
  await openShortWatch();
  await dragStripTo(0.25);
  await pressControl('Back to now');
  expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
});

test('a replay ends by itself', async () => {
  const phone = await openShortWatch();
  await dragStripTo(0.25);
  await waitSeconds(phone, 15);
  expect(screen.queryByRole('button', { name: 'Back to now' })).toBeNull();
});

test('a screen reader steps back in time', async () => {
  await openShortWatch();
  fireEvent(getStrip(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(getStrip()).toHaveAccessibilityValue({ text: /20\sm from the centre$/ });
});

test('a time in a pause gives no distance', async () => {
  const phone = await openWatch();
  await pressControl('Pause');
  await pressControl(/^Pause for 30\smin/);
  await feedFixes(phone, 12, 10);
  await dragStripTo(0.5);
  expect(screen.getByText(/ · Watch interrupted$/)).toBeOnTheScreen();
});

test('an alarm is marked', async () => {
  await openWatchAfterAlarm();
  layOutStrip();
  expect(screen.getAllByTestId('strip-danger-mark')).toHaveLength(1);
});

test('an alarm is still marked after a restart', async () => {
  await restartApp(await openWatchAfterAlarm());
  layOutStrip();
  expect(screen.getAllByTestId('strip-danger-mark')).toHaveLength(1);
});
