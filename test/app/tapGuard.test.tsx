import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  feedFixes,
  flushUpdates,
  openApp,
  openAppWithWatch,
  pressControl,
  pressImmediately,
  waitForTapGuard,
} from '../support/renderApp';

const queryButton = (name) => screen.queryByRole('button', { name });

const listAncestors = (element) => (element.parent ? [element.parent, ...listAncestors(element.parent)] : []);

const isSliderTouchable = () =>
  listAncestors(screen.getByLabelText('Room to swing')).every(
    ({ props }) => StyleSheet.flatten(props.style)?.pointerEvents !== 'none',
  );

async function touchButton(name, { pageX, timestamp }) {
  fireEvent(queryButton(name), 'pressIn', { nativeEvent: { pageX, pageY: 700, timestamp } });
  fireEvent.press(queryButton(name));
  await flushUpdates();
}

describe('the tap guard', () => {
  test('ignores a tap on a control that just appeared', async () => {
    await openAppWithWatch();
    await pressControl('Stop');
    await pressImmediately('Stop watch');
    expect(queryButton('Keep watching')).toBeOnTheScreen();
  });

  test('ignores a tap on a control that a closing sheet just uncovered', async () => {
    await openAppWithWatch();
    await pressControl('Stop');
    await pressControl('Keep watching');
    await pressImmediately('Stop');
    expect(queryButton('Stop watch')).toBeNull();
  });

  test('ignores a tap on a control that a closing screen just uncovered', async () => {
    await openAppWithWatch();
    await pressControl('Edit radius');
    await pressControl('Cancel');
    await pressImmediately('Stop');
    expect(queryButton('Stop watch')).toBeNull();
  });

  test('ignores a tap on a button whose label just changed', async () => {
    await openAppWithWatch();
    await pressControl('Pause');
    await pressControl(/^Pause for/);
    await pressControl('Resume');
    await pressImmediately('Pause');
    expect(queryButton(/^Pause for/)).toBeNull();
  });

  test('ignores a tap on an alarm that just opened', async () => {
    const phone = await openAppWithWatch();
    await feedFixes(phone, 5, 80);
    await pressImmediately("I'm on it");
    expect(queryButton("I'm on it")).toBeOnTheScreen();
  });

  test('ignores a late-delivered second touch at the same point on another control', async () => {
    await openAppWithWatch();
    await waitForTapGuard();
    await touchButton('Stop', { pageX: 300, timestamp: 10_000 });
    await waitForTapGuard();
    await touchButton('Stop watch', { pageX: 305, timestamp: 10_200 });
    expect(queryButton('Keep watching')).toBeOnTheScreen();
  });

  test.each([
    ['appeared', async () => undefined],
    [
      'was uncovered',
      async () => {
        await pressControl('Chart layers');
        await pressControl('Done');
      },
    ],
  ])('keeps touches from a slider that just %s', async (_name, changeScreen) => {
    await openApp();
    await pressControl('Set anchor watch');
    await changeScreen();
    expect(isSliderTouchable()).toBe(false);
  });

  test('passes touches to a slider after the guard duration', async () => {
    await openApp();
    await pressControl('Set anchor watch');
    await waitForTapGuard();
    expect(isSliderTouchable()).toBe(true);
  });

  test('accepts every rapid touch on a stepper', async () => {
    await openAppWithWatch();
    await pressControl('Edit radius');
    await waitForTapGuard();
    await touchButton('Increase Room to swing', { pageX: 300, timestamp: 20_000 });
    await touchButton('Increase Room to swing', { pageX: 300, timestamp: 20_150 });
    expect(screen.getByLabelText('Room to swing 42 m')).toBeOnTheScreen();
  });
});

describe('TalkBack', () => {
  const getCoveredButton = (name) => screen.getByLabelText(name, { includeHiddenElements: true });

  test('cannot reach a control behind a sheet', async () => {
    await openAppWithWatch();
    await pressControl('Stop');
    expect(getCoveredButton('Pause')).toHaveProp('aria-hidden', true);
  });

  test("cannot reach a screen's footer behind a sheet", async () => {
    await openApp({ hasFix: false, phoneState: { isMuted: true } });
    await pressControl('Settings');
    await pressControl(/^First-night check/);
    await pressControl('1 thing to check');
    const hiddenAncestors = listAncestors(
      screen.getByText(/^Waiting for GPS. The phone/, { includeHiddenElements: true }),
    ).filter(({ props }) => props['aria-hidden']);
    expect(hiddenAncestors).not.toHaveLength(0);
  });

  test('reaches the control again after the sheet closes', async () => {
    await openApp();
    await pressControl('Settings');
    await pressControl(/^Language/);
    await pressControl('Done');
    expect(queryButton(/^Language/)).toBeOnTheScreen();
  });
});
