import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '../../src/lib/time';
import { addEntry, createAlarmRecord, failStatements, SPECIAL_CHARACTER_NAME } from '../support/logFixtures';
import {
  flushUpdates,
  layOutChart,
  openApp,
  openAppWithWatch,
  pressControl,
  typeText,
  waitForTapGuard,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { CENTRE, START_TIME_MS } from '../support/watchConstants';

const HIDDEN = { includeHiddenElements: true };

async function openLog(entries) {
  const phone = await openApp();
  for (const [id, options] of Object.entries(entries)) await act(() => addEntry(phone, id, options));
  await pressControl('Log');
  return phone;
}

test('acceptance check 1: the log of a fresh install shows the empty-state text', async () => {
  await openLog({});
  expect(screen.getByText('No anchorages yet – start a watch to log one.')).toBeOnTheScreen();
});

test('groups the entries by month, newest first', async () => {
  await openLog({
    june: { startedAtMs: START_TIME_MS - 30 * DAY_MS, text: { placeName: 'Tern Spit' } },
    july: { text: { placeName: 'Heron Sound' } },
  });
  const texts = screen.getAllByText(/2026$|Tern Spit|Heron Sound/).map((element) => element.props.children);
  expect(texts).toEqual(['July 2026', 'Heron Sound', 'June 2026', 'Tern Spit']);
});

test('shows the position, the date, the duration and the outcome of an unnamed entry', async () => {
  const startedAtMs = Date.parse('2026-07-18T18:00+02:00');
  await openLog({
    a: {
      startedAtMs,
      durationMs: 13 * HOUR_MS,
      records: [createAlarmRecord('approach', startedAtMs, { sound: 'none' })],
    },
  });
  const name = /^54° 28.2′ N 011° 58.8′ E, Sat,? 18 Jul, 13\sh, Quiet night$/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('totals the nights, the hours and the places', async () => {
  const createNight = (day) => ({ startedAtMs: Date.parse(`2026-07-${day}T22:00+02:00`), durationMs: 6 * HOUR_MS });
  await openLog({ a: createNight(10), b: createNight(12) });
  for (const label of ['Nights 2', 'At anchor 12 h', 'Places 1'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('marks the running watch', async () => {
  await openAppWithWatch();
  await pressControl('More');
  await pressControl(/log/i);
  expect(screen.getByText('Watch running')).toBeOnTheScreen();
});

test('shows the first photo as the thumbnail, and otherwise the track', async () => {
  await openLog({ a: { photoCount: 2 }, b: {} });
  expect(screen.getAllByTestId('photo')).toHaveLength(1);
  expect(screen.getAllByTestId('track-thumbnail', HIDDEN)).toHaveLength(1);
});

test('narrows the list to the entries that match the search', async () => {
  await openLog({ a: { text: { placeName: SPECIAL_CHARACTER_NAME } }, b: { text: { placeName: 'Heron Sound' } } });
  await typeText('Search names and notes', '"%_"');
  expect(screen.getByText(SPECIAL_CHARACTER_NAME)).toBeOnTheScreen();
  expect(screen.queryByText('Heron Sound')).toBeNull();
});

describe('a search without a match', () => {
  beforeEach(async () => {
    await openLog({ a: { text: { placeName: 'Heron Sound' } } });
    await typeText('Search names and notes', 'tern');
  });

  test('says that nothing was found', () => {
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    await pressControl('Clear search');
    expect(screen.getByText('Heron Sound')).toBeOnTheScreen();
  });
});

test('offers to try again when the log cannot be read', async () => {
  silenceConsole('error');
  const phone = await openApp();
  const failure = failStatements(phone, 'query', /FROM LogEntry/);
  await pressControl('Log');
  expect(screen.getByText('The log could not be read')).toBeOnTheScreen();

  failure.mockRestore();
  await pressControl('Try again');
  expect(screen.getByText(/^No anchorages yet/)).toBeOnTheScreen();
});

test('shares the whole log as one file', async () => {
  const phone = await openLog({ a: {} });
  await pressControl('Share the whole log as GPX');
  expect(phone.files.sharedFiles).toMatchObject([{ name: expect.stringMatching(/^2026-07-2\d Anchor log\.gpx$/) }]);
});

test('says so when the file cannot be written', async () => {
  silenceConsole('error');
  const phone = await openLog({ a: {} });
  phone.state.setState({ storageFault: 'write' });
  await pressControl('Share the whole log as GPX');
  expect(screen.getByText(/^The GPX file could not be shared/)).toBeOnTheScreen();
});

test('opens an entry from its anchorage on the Map', async () => {
  let chartProps;
  const phone = await openApp({ chartView: (props) => ((chartProps = props), null) });
  await act(() => addEntry(phone, 'a', { text: { placeName: 'Heron Sound' } }));
  await layOutChart();
  await waitForTapGuard();

  act(() => chartProps.onPress(CENTRE));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Heron Sound' })).toBeOnTheScreen();
});

test('shows an anchorage on the Map as soon as its watch ends', async () => {
  let chartProps;
  await openAppWithWatch({ chartView: (props) => ((chartProps = props), null) });
  await pressControl('Stop');
  await pressControl('Stop watch');
  await layOutChart();
  expect(chartProps.sources.anchorages.features).toHaveLength(1);
});

test('opens an entry from the enlarged map of the log', async () => {
  let chartProps;
  const phone = await openApp({ chartView: (props) => ((chartProps = props), null) });
  await act(() => addEntry(phone, 'a', { text: { placeName: 'Heron Sound' } }));
  await pressControl('Log');
  await pressControl('Enlarge the map');
  await layOutChart();
  await waitForTapGuard();

  act(() => chartProps.onPress(CENTRE));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'Heron Sound' })).toBeOnTheScreen();
});

test('reads the log without a network', async () => {
  onlineManager.setOnline(false);
  await openLog({ a: { text: { placeName: 'Heron Sound' } } }).finally(() => onlineManager.setOnline(true));
  expect(screen.getByText('Heron Sound')).toBeOnTheScreen();
});
