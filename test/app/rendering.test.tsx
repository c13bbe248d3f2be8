import * as buttonModule from '../../src/ui/Button';
import * as statTileModule from '../../src/ui/StatTile';
import { feedFixes, layOutChart, openAppWithWatch, waitSeconds } from '../support/renderApp';

afterEach(() => jest.clearAllMocks());

const renderButton = jest.spyOn(buttonModule, 'Button');
const renderTile = jest.spyOn(statTileModule, 'StatTile');

/** A watch that has run for 12 minutes, so that its track has an older part. */
async function openRunningWatch() {
  const chartView = jest.fn(() => null);
  const phone = await openAppWithWatch({ chartView });
  await feedFixes(phone, 144, 20);
  await layOutChart();
  const [{ sources }] = chartView.mock.lastCall;
  jest.clearAllMocks();
  return { phone, chartView, sources };
}

test('the one-second clock does not render the chart', async () => {
  const { phone, chartView } = await openRunningWatch();
  await waitSeconds(phone, 3);
  expect(chartView).not.toHaveBeenCalled();
});

test('the one-second clock does not render the tiles', async () => {
  const { phone } = await openRunningWatch();
  await waitSeconds(phone, 3);
  expect(renderTile).not.toHaveBeenCalled();
});

test('a fix does not render the buttons', async () => {
  const { phone } = await openRunningWatch();
  await feedFixes(phone, 1, 22);
  expect(renderTile).toHaveBeenCalled();
  expect(renderButton).not.toHaveBeenCalled();
});

test('a fix does not rebuild the older track', async () => {
  const { phone, chartView, sources } = await openRunningWatch();
  await feedFixes(phone, 1, 22);
  const [{ sources: newSources }] = chartView.mock.lastCall;
  expect(sources.olderTrack.features).not.toEqual([]);
  expect(newSources.olderTrack).toBe(sources.olderTrack);
});
