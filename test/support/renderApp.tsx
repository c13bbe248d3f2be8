// The whole app, rendered on a test phone. Importing this module gives each test of the file Jest's fake timers.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../App';
import { writeSettings } from '../../src/lib/db/settingsRepository';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { listRadiusStepsM } from '../../src/lib/setup/radiusSteps';
import { TAP_GUARD_DURATION_MS } from '../../src/theme/tokens';
import { createTestPhone } from './testPhone';

beforeEach(() => jest.useFakeTimers());

/** Lets the services' promises and React's updates finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the app in the phone's current process. */
export async function launchApp(phone, chartView = null) {
  render(<App services={phone.getServices()} chartView={chartView} />);
  await flushUpdates();
}

/** Opens the app past its first run, with a fix at `CENTRE` unless `hasFix` is false. */
export async function openApp({ settings = {}, phoneState = {}, hasFix = true, chartView = null } = {}) {
  const phone = await createTestPhone();
  phone.state.setState({ ...phoneState, storageFault: 'none' });
  await writeSettings(phone.getServices().database, { ...DEFAULT_SETTINGS, isOnboarded: true, ...settings });
  phone.state.setState(phoneState);
  await launchApp(phone, chartView);
  if (hasFix) await feedFixes(phone, 1, 0);
  return phone;
}

/** Opens the app and starts a 40 m Simple watch as a user would. */
export async function openAppWithWatch(options = {}) {
  const phone = await openApp(options);
  await pressControl('Set anchor watch');
  await setSliderValue('Room to swing', 40);
  await pressControl('Start');
  return phone;
}

/** Waits until the visible controls accept taps. The phone's clock stands still meanwhile. */
export async function waitForTapGuard() {
  await act(() => jest.advanceTimersByTimeAsync(TAP_GUARD_DURATION_MS));
}

export async function pressControl(name, role = 'button') {
  await waitForTapGuard();
  await pressImmediately(name, role);
}

/** Presses without waiting for the tap guard, like the second tap of a double tap. */
export async function pressImmediately(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Both taps land before the screen has reacted to the first. */
export async function pressTwice(name) {
  await waitForTapGuard();
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

/** For the radius slider, `value` is in metres. */
export async function setSliderValue(name, value) {
  const nativeValue = name === 'Room to swing' ? listRadiusStepsM('metres').indexOf(value) : value;
  fireEvent(screen.getByLabelText(name), 'valueChange', nativeValue);
  await flushUpdates();
}

export async function typeText(name, text) {
  fireEvent.changeText(screen.getByLabelText(name), text);
  await flushUpdates();
}

export async function feedFixes(phone, count, distanceM, overrides = {}) {
  await act(() => phone.feedFixes(count, distanceM, overrides));
  await flushUpdates();
}

/** Lets time pass with the app open and no fix arriving. */
export async function waitSeconds(phone, durationS) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    phone.advanceTime(1000);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

export async function returnToForeground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.calls.findLast(([type]) => type === 'change');
  await act(async () => listener('active'));
  await flushUpdates();
}

/** A chart draws nothing until it has a size. */
export async function layOutChart() {
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 390, height: 520 } } });
  await flushUpdates();
}

export async function tapChart(x, y) {
  await layOutChart();
  await waitForTapGuard();
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-plot-tap'), [
      { x, y },
      { x, y },
    ]),
  );
  await flushUpdates();
}

export async function panChart(translationX, translationY) {
  await layOutChart();
  act(() => fireGestureHandler(getByGestureTestId('chart-plot-pan'), [{}, {}, { translationX, translationY }]));
  await flushUpdates();
}
