import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import {
  feedFixes,
  flushUpdates,
  layOutChart,
  openAppWithWatch,
  pressControl,
  returnToForeground,
  waitSeconds,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { INSIDE_M, OUTSIDE_M } from '../support/watchConstants';
import { openDragAlarm, openWatch, queryHeading } from '../support/watchScreens';

describe('the drag alarm', () => {
  test('says how far outside the boat is', async () => {
    await openDragAlarm();
    expect(screen.getByText('10 m outside')).toBeOnTheScreen();
    expect(screen.getByText('60 m from the centre')).toBeOnTheScreen();
  });

  test('measures from the anchor if the centre is the anchor', async () => {
    await openDragAlarm({ centreSource: 'drop' });
    expect(screen.getByText('60 m from the anchor')).toBeOnTheScreen();
  });

  test('is announced to screen readers', async () => {
    await openDragAlarm();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Anchor dragging\. 10 m outside/),
    );
  });

  test('copies the position for a radio call', async () => {
    const phone = await openDragAlarm();
    await pressControl(/^Position 54°/);
    expect(phone.state.getState().clipboardText).toBe('54° 28.200′ N 011° 58.856′ E');
  });

  test('opens over another screen', async () => {
    const phone = await openAppWithWatch();
    await pressControl('More');
    await pressControl('Settings');
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('opens over a sheet', async () => {
    const phone = await openAppWithWatch();
    await pressControl('Stop');
    await feedFixes(phone, 5, OUTSIDE_M);
    expect(screen.getByRole('button', { name: "I'm on it" })).toBeOnTheScreen();
  });

  test('ignores the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openDragAlarm();
    const [[, navigateBack]] = addListener.mock.calls;
    act(() => void navigateBack());
    await flushUpdates();
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
  });

  test('returns after 2 minutes if the boat is still outside', async () => {
    const phone = await openDragAlarm();
    await pressControl("I'm on it");
    await feedFixes(phone, 23, OUTSIDE_M);
    expect(screen.getByText('Dragging · silent for 5 s')).toBeOnTheScreen();
    await feedFixes(phone, 1, OUTSIDE_M);
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
  });

  test('ends with a confirmed reset of the centre', async () => {
    await openDragAlarm();
    await pressControl('Reset centre here');
    await pressControl('Reset centre');
    expect(screen.getByLabelText('To centre 0 m')).toBeOnTheScreen();
  });

  test('ends with a confirmed stop', async () => {
    const phone = await openDragAlarm();
    await pressControl('Stop watch');
    await pressControl('Stop watch');
    expect(screen.getByRole('button', { name: 'Set anchor watch' })).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('sounds and shows a plot when the map throws', async () => {
    silenceConsole('error');
    const chartView = () => {
      throw new Error('map failed');
    };
    const phone = await openAppWithWatch({ chartView });
    await layOutChart();
    await feedFixes(phone, 5, OUTSIDE_M);
    await layOutChart();
    expect(screen.getByTestId('chart-plot')).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });
});

describe('the blind alarm', () => {
  test('refuses to reset the centre without a fresh position', async () => {
    const phone = await openAppWithWatch();
    await waitSeconds(phone, 60);
    await pressControl('Reset centre here');
    expect(screen.getByText('The centre cannot be reset without a fresh position.')).toBeOnTheScreen();
  });

  test.each([
    ['Location has been switched off on this phone.', { isServiceEnabled: false }],
    ['Swingroom is no longer allowed to use precise location all the time.', { foreground: 'blocked' }],
  ])('names its cause: %s', async (cause, access) => {
    const phone = await openAppWithWatch();
    phone.state.setState({ access: { ...FULL_ACCESS, ...access } });
    await returnToForeground();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });
});

test('the approach warning closes itself when the boat swings back', async () => {
  const phone = await openAppWithWatch();
  await feedFixes(phone, 3, 35);
  expect(queryHeading('Near the edge')).toBeOnTheScreen();
  await feedFixes(phone, 1, INSIDE_M);
  expect(queryHeading('Near the edge')).toBeNull();
});

test('the approach warning is a silent banner where the reach of the chain is known', async () => {
  const phone = await openWatch({ centreSource: 'classic', chainM: 35, depthM: 5 });
  await feedFixes(phone, 3, 33);
  expect(screen.getByText('Near the edge')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: "I'm on it" })).toBeNull();
});
