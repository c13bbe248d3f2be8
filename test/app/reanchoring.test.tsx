import { screen } from '@testing-library/react-native';

import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { MAX_PAUSE_MS } from '../../src/lib/watch/rules/pause';
import { feedFixes, pressControl, pressImmediately, setSliderValue, waitSeconds } from '../support/renderApp';
import { CENTRE } from '../support/watchConstants';
import { openDragAlarm, openWatch, queryHeading, restartApp } from '../support/watchScreens';

const CLASSIC_SETUP = { centreSource: 'classic', chainM: 30, depthM: 10 };
const DROP_M = 90;
const getCentreOffsetM = (phone) => computeDistanceM(phone.getWatch().circle.centre, CENTRE);

async function silenceDragAlarm(setup = CLASSIC_SETUP, options = {}) {
  const phone = await openDragAlarm(setup, options);
  await pressControl("I'm on it");
  return phone;
}

describe('more chain', () => {
  test('enlarges the circle by the horizontal length, and states the new chain', async () => {
    const phone = await silenceDragAlarm();
    await pressControl('20 m more chain');
    expect(phone.getWatch().circle.radiusM).toBeCloseTo(60.7, 1);
    expect(screen.getByText('Chain 50 m, radius 61 m')).toBeOnTheScreen();
  });

  test('ends the alarm if the boat is then inside', async () => {
    await silenceDragAlarm();
    await pressControl('20 m more chain');
    expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
  });

  test('adds one length on a double tap', async () => {
    const phone = await silenceDragAlarm();
    await pressControl('5 m more chain');
    await pressImmediately('5 m more chain');
    expect(phone.getWatch().anchoring.chainM).toBe(35);
  });

  test('can be undone', async () => {
    const phone = await silenceDragAlarm();
    await pressControl('20 m more chain');
    await pressControl('Undo');
    await pressControl('Apply anyway');
    expect(phone.getWatch()).toMatchObject({ circle: { radiusM: 40 }, anchoring: { chainM: 30 } });
  });

  test('has round figures in feet', async () => {
    await silenceDragAlarm(CLASSIC_SETUP, { settings: { units: 'feet' } });
    expect(screen.getByText('+30 ft')).toBeOnTheScreen();
  });
});

describe('re-anchoring', () => {
  /** Drops the anchor 90 m east of the old centre, and falls back by `fallBackM`. */
  async function dropAnchor(phone, fallBackM) {
    await pressControl('Re-anchor');
    await feedFixes(phone, 1, DROP_M);
    await pressControl('Anchor down');
    await feedFixes(phone, 1, DROP_M + fallBackM);
    return phone;
  }

  async function letPauseExpire(phone) {
    phone.advanceTime(MAX_PAUSE_MS);
    await feedFixes(phone, 5, DROP_M + 30);
  }

  test('takes three taps from the silenced dock', async () => {
    const phone = await dropAnchor(await silenceDragAlarm(), 30);
    await pressControl('Watch here');
    expect(getCentreOffsetM(phone)).toBeCloseTo(DROP_M);
    expect(screen.getByLabelText('To anchor 30 m')).toBeOnTheScreen();
  });

  test('takes four taps from Stop, and keeps the log entry', async () => {
    const phone = await openWatch();
    await pressControl('Stop');
    await dropAnchor(phone, 30);
    await pressControl('Watch here');
    expect(screen.getByText(/^Watching/)).toBeOnTheScreen();
    expect(phone.sqlite.selectRows('SELECT id FROM LogEntry')).toHaveLength(1);
  });

  test('shows its controls when it starts on an Alarm screen above Settings', async () => {
    const phone = await openWatch();
    await pressControl('More');
    await pressControl('Settings');
    await feedFixes(phone, 5, DROP_M);
    await pressControl('Stop watch');
    await pressControl('Re-anchor');
    expect(screen.getByRole('button', { name: 'Anchor down' })).toBeOnTheScreen();
  });

  test('widens the circle as the boat falls back', async () => {
    await dropAnchor(await silenceDragAlarm(), 48);
    expect(screen.getByLabelText('Room to swing 60 m')).toBeOnTheScreen();
  });

  test('keeps the earlier radius while the boat is still above the anchor', async () => {
    await dropAnchor(await silenceDragAlarm(), 0);
    expect(screen.getByLabelText('Room to swing 40 m')).toBeOnTheScreen();
  });

  test("corrects the mark for the phone's distance from the bow", async () => {
    const phone = await dropAnchor(await silenceDragAlarm(CLASSIC_SETUP, { settings: { bowOffsetM: 7 } }), 30);
    await pressControl('Watch here');
    expect(getCentreOffsetM(phone)).toBeCloseTo(DROP_M - 7);
  });

  test('refuses "Anchor down" without a current position', async () => {
    const phone = await silenceDragAlarm();
    await pressControl('Re-anchor');
    await waitSeconds(phone, 16);
    expect(screen.getByRole('button', { name: 'Anchor down' })).toBeDisabled();
  });

  test('offers no undo of an earlier change, which would discard the mark', async () => {
    const phone = await silenceDragAlarm();
    await pressControl('5 m more chain');
    await dropAnchor(phone, 30);
    await pressControl('More');
    expect(screen.queryAllByText(/^Undo/, { includeHiddenElements: true })).toEqual([]);
  });

  test('arms the old circle again when it is abandoned', async () => {
    await letPauseExpire(await dropAnchor(await silenceDragAlarm(), 30));
    expect(queryHeading('Anchor dragging')).toBeOnTheScreen();
  });

  test('keeps the radius that was set when the pause expires', async () => {
    const phone = await dropAnchor(await silenceDragAlarm(), 30);
    await setSliderValue('Room to swing', 70);
    await letPauseExpire(phone);
    await pressControl("I'm on it");
    await pressControl('Finish re-anchoring');
    await pressControl('Watch here');
    expect(phone.getWatch().circle.radiusM).toBe(70);
  });

  test('keeps the mark when the pause expires and the app restarts', async () => {
    const phone = await dropAnchor(await silenceDragAlarm(), 30);
    await letPauseExpire(phone);
    await restartApp(phone);
    await pressControl("I'm on it");
    await pressControl('Finish re-anchoring');
    await pressControl('Watch here');
    expect(getCentreOffsetM(phone)).toBeCloseTo(DROP_M);
  });
});
