import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { computeDestination } from '../../src/lib/geo/geodesy';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import { createAlarmRecord, createChangeRecord, createZone } from '../support/logFixtures';
import { openEntry, openRunningEntry } from '../support/logNavigation';
import { countRows } from '../support/phoneQueries';
import {
  feedFixes,
  flushUpdates,
  layOutChart,
  openApp,
  openAppWithWatch,
  pressControl,
  typeText,
} from '../support/renderApp';
import { CENTRE, OUTSIDE_M, START_TIME_MS } from '../support/watchConstants';

const HIDDEN = { includeHiddenElements: true };
const STARTED_AT_MS = START_TIME_MS - 2 * HOUR_MS;
const queryLayers = (pattern) => screen.queryAllByTestId(pattern, HIDDEN);
const getStrip = () => screen.getAllByRole('adjustable', { name: 'Replay the track' }).at(-1);

/** In an entry of one minute, one step reaches the start. */
async function rewindReplay() {
  fireEvent(getStrip(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  await flushUpdates();
}

test('acceptance check 10: deleting an entry with 2 photos removes it, its photos and their files', async () => {
  const phone = await openEntry({ photoCount: 2 });
  expect(screen.getAllByRole('button', { name: /^Photo \d of 2$/ })).toHaveLength(2);
  expect(phone.files.storedPhotos.size).toBe(2);

  await pressControl('Delete entry');
  await pressControl('Delete');

  expect(screen.getByText(/^No anchorages yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Heron Sound', HIDDEN)).toBeNull();
  expect(screen.queryByTestId('photo', HIDDEN)).toBeNull();
  for (const table of ['LogEntry', 'Watch', 'TrackPoint', 'Photo']) expect(countRows(phone, table)).toBe(0);
  expect(phone.files.storedPhotos.size).toBe(0);
});

test('keeps the entry when the deletion is cancelled', async () => {
  const phone = await openEntry();
  await pressControl('Delete entry');
  await pressControl('Cancel');
  expect(countRows(phone, 'LogEntry WHERE NOT isDeleted')).toBe(1);
});

test('does not offer to delete the entry of the running watch', async () => {
  await openAppWithWatch();
  await openRunningEntry();
  expect(screen.getByRole('button', { name: 'Delete entry' })).toBeDisabled();
  expect(screen.getByText('Stop the watch before you delete its entry.')).toBeOnTheScreen();
});

test('says so when the open entry no longer exists', async () => {
  const phone = await openEntry();
  await act(() => phone.getServices().log.deleteEntry('a'));
  expect(await screen.findByText('This entry has been deleted')).toBeOnTheScreen();
});

test('draws the start marker, the circle and the alarm position', async () => {
  await openEntry({ records: [createAlarmRecord('drag', STARTED_AT_MS + 30_000)] });
  await layOutChart();
  for (const pattern of [/^chart-start/, /^chart-circle/, /^chart-alarmPosition/]) {
    expect(queryLayers(pattern)).not.toHaveLength(0);
  }
});

test('replays the night: before an alarm, its marker is absent', async () => {
  await openEntry({ records: [createAlarmRecord('drag', STARTED_AT_MS + 30_000)] });
  await layOutChart();
  await rewindReplay();
  expect(queryLayers(/^chart-alarmPosition/)).toHaveLength(0);
});

test('frames the part of the track that lies far outside the final circle', async () => {
  let chartProps;
  const chartView = (props) => ((chartProps = props), null);
  await openEntry({ getDistanceM: (index) => (index < 4 ? 900 : 20) }, { chartView });
  await layOutChart();
  expect(chartProps.targetCamera.centre.lon).toBeGreaterThan(computeDestination(CENTRE, 300, 90).lon);
});

test('lists the alarms, the changes and the pauses of a watch in order', async () => {
  const phone = await openAppWithWatch();
  await feedFixes(phone, 5, OUTSIDE_M);
  await pressControl("I'm on it");
  await act(() => phone.getServices().watch.sendCommand({ type: 'resetCentre' }));
  await pressControl('Pause');
  await pressControl(/^Pause for/);
  await pressControl('Resume');
  await openRunningEntry();

  const pattern = /^(Watch (started|paused|resumed)|Anchor dragging|Centre (reset|moved).*)$/;
  expect(screen.getAllByText(pattern).map((element) => element.props.children)).toEqual([
    'Watch started',
    'Anchor dragging',
    'Centre reset to the boat',
    'Centre moved 60\u00a0m',
    'Watch paused',
    'Watch resumed',
  ]);
});

test('states the old and the new radius of an edit', async () => {
  const circle = { centre: CENTRE, radiusM: 55 };
  await openEntry({ records: [createChangeRecord('circleEdited', STARTED_AT_MS + MINUTE_MS, { circle })] });
  expect(screen.getByText('Radius changed from 40 m to 55 m')).toBeOnTheScreen();
});

test('shows the rest of a long timeline on request', async () => {
  await openEntry({
    records: Array.from({ length: 20 }, (_, index) => createAlarmRecord('blind', STARTED_AT_MS + index)),
  });
  expect(screen.queryByText('Watch ended')).toBeNull();
  await pressControl('Show all events');
  expect(screen.getByText('Watch ended')).toBeOnTheScreen();
});

test('shows the anchor drop and the drop track', async () => {
  const phone = await openApp();
  await pressControl('Anchor down');
  for (const distanceM of [10, 20, 28]) await feedFixes(phone, 4, distanceM);
  await pressControl('Set anchor watch');
  await pressControl('Start');
  await openRunningEntry();
  await layOutChart();

  expect(screen.getByText('Fell back 28 m in 1 min')).toBeOnTheScreen();
  expect(queryLayers(/^chart-dropTrack/)).not.toHaveLength(0);
});

test('shows the values of a Classic setup', async () => {
  await openApp();
  await pressControl('Set anchor watch');
  await pressControl('Classic', 'radio');
  await typeText('Bearing', '45');
  await typeText('Chain', '30');
  await typeText('Depth', '7.5');
  await pressControl('Start');
  await openRunningEntry();
  for (const text of ['Classic', '045° T', '30 m', '7.5 m']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('copies the anchor position on a tap', async () => {
  const phone = await openEntry();
  await pressControl(/^Anchor position/);
  expect(phone.state.getState().clipboardText).toBe('54° 28.200′ N 011° 58.800′ E');
});

test('shares the entry under its name', async () => {
  const phone = await openEntry();
  await pressControl('Share as GPX');
  expect(phone.files.sharedFiles).toMatchObject([{ name: expect.stringMatching(/ Heron Sound\.gpx$/) }]);
});

test('keeps the replay position when the chart is enlarged', async () => {
  await openEntry();
  await rewindReplay();
  const expectedText = getStrip().props['aria-valuetext'];
  await pressControl('Enlarge the chart');
  expect(getStrip().props['aria-valuetext']).toBe(expectedText);
});

test('draws an area only from the time at which it was added', async () => {
  const zones = [createZone('Rocks')];
  await openEntry({ records: [createChangeRecord('zonesEdited', STARTED_AT_MS + 30_000, { zones })] });
  await layOutChart();
  expect(queryLayers(/^chart-zone/)).not.toHaveLength(0);
  await rewindReplay();
  expect(queryLayers(/^chart-zone/)).toHaveLength(0);
});

describe('the timeline', () => {
  const getTimeMs = (minute) => STARTED_AT_MS + minute * MINUTE_MS;
  const circle = { centre: computeDestination(CENTRE, 80, 0), radiusM: 40 };

  test.each([
    [
      'Area added: Rocks',
      [createChangeRecord('zonesEdited', getTimeMs(1), { zones: [createZone('Rocks')], chainM: 30 })],
    ],
    ['Keep-out area: Rocks', [createAlarmRecord('zone', getTimeMs(1), { zone: { id: 'Rocks', name: 'Rocks' } })]],
    ['Chain from 30 m to 40 m', [createChangeRecord('chainAdded', getTimeMs(1), { chainM: 40 })]],
    [
      'Boat not watched for 3 min',
      [createChangeRecord('wentAshore', getTimeMs(4)), createChangeRecord('resumed', getTimeMs(7))],
    ],
    ['80 m N of the earlier spot', [createChangeRecord('reanchored', getTimeMs(1), { circle })]],
  ])('states "%s"', async (expectedText, records) => {
    await openEntry({ durationMs: 10 * MINUTE_MS, setup: { chainM: 30 }, records });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test("labels the strip's alarm line with the final boat length", async () => {
  const phone = await openAppWithWatch();
  await act(() => phone.getServices().settings.updateSettings({ boatLengthM: 30 }));
  await openRunningEntry();
  fireEvent(getStrip(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  // A radius of 40 m, half of the boat and an accuracy of 5 m.
  expect(within(getStrip()).getByText('60 m')).toBeOnTheScreen();
});

test('lists a changed boat length as an event, and keeps the first one in the setup', async () => {
  const phone = await openAppWithWatch();
  await act(() => phone.getServices().settings.updateSettings({ boatLengthM: 14 }));
  await openRunningEntry();
  expect(screen.getByText('Boat length changed from 10 m to 14 m')).toBeOnTheScreen();
  expect(screen.getByText('10 m')).toBeOnTheScreen();
});

test('does not call a centre on the boat the anchor', async () => {
  await openEntry({ setup: { centreSource: 'boat' }, records: [createAlarmRecord('drag', STARTED_AT_MS + 5_000)] });
  expect(screen.getByText('60 m from the centre')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Anchor position/ })).toBeNull();
});

test('shows the times of the anchorage', async () => {
  await openEntry({ centre: { lat: -17.52, lon: -149.57 }, startedAtMs: Date.parse('2026-07-18T19:20-10:00') });
  expect(screen.getByText(/^Sat,? 18 Jul 2026$/)).toBeOnTheScreen();
  expect(screen.getAllByText('19:20')).not.toHaveLength(0);
});

test('updates the open entry of a running watch', async () => {
  const phone = await openAppWithWatch();
  await openRunningEntry();
  await feedFixes(phone, 13, 25);
  expect(screen.getByLabelText('Farthest 25 m')).toBeOnTheScreen();
});
