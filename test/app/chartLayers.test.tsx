import { act, screen } from '@testing-library/react-native';

import { readSettings } from '../../src/lib/db/settingsRepository';
import { isSunDown } from '../../src/lib/sun';
import { HOUR_MS } from '../../src/lib/time';
import { PALETTES } from '../../src/theme/palettes';
import { feedFixes, layOutChart, openApp, pressControl, returnToForeground } from '../support/renderApp';
import { CENTRE } from '../support/watchConstants';

async function openLayers(options = {}) {
  const chartView = jest.fn(() => null);
  const phone = await openApp({ chartView, ...options });
  await layOutChart();
  await pressControl('Chart layers');
  return { phone, getBaseMap: () => chartView.mock.lastCall[0].baseMap };
}

describe('the layers sheet', () => {
  test('switches the map to imagery', async () => {
    const { getBaseMap } = await openLayers();
    await pressControl('Satellite', 'radio');
    expect(getBaseMap().chartLayer).toBe('satellite');
  });

  test('hides the sea marks', async () => {
    const { getBaseMap } = await openLayers();
    await pressControl('Sea marks', 'switch');
    expect(getBaseMap().areSeamarksShown).toBe(false);
  });

  test('stores the choice', async () => {
    const { phone } = await openLayers();
    await pressControl('Satellite', 'radio');
    expect((await readSettings(phone.getServices().database)).chartLayer).toBe('satellite');
  });

  test('explains itself without a map', async () => {
    await openLayers({ chartView: null });
    expect(screen.getByText(/has no map/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Satellite' })).toBeNull();
  });
});

describe('night mode from sunset', () => {
  const settings = { isNightModeFromSunset: true, theme: 'dark' };
  const expectTheme = (themeName) =>
    expect(screen.getByTestId('chart')).toHaveStyle({ backgroundColor: PALETTES[themeName].water });

  async function advanceUntil(phone, isNight) {
    while (isSunDown(phone.clock.getTimeMs(), CENTRE) !== isNight) act(() => phone.advanceTime(HOUR_MS));
    await returnToForeground();
  }

  test('turns on at sunset', async () => {
    const phone = await openApp({ settings });
    await advanceUntil(phone, false);
    await advanceUntil(phone, true);
    expectTheme('night');
  });

  test('returns to the chosen theme at sunrise', async () => {
    const phone = await openApp({ settings });
    await advanceUntil(phone, true);
    await advanceUntil(phone, false);
    expectTheme('dark');
  });

  test('stays off for the night once the user turns it off', async () => {
    const phone = await openApp({ settings });
    await advanceUntil(phone, true);
    await pressControl('Turn off night mode');
    await feedFixes(phone, 2, 0);
    expectTheme('dark');
  });

  test('does nothing unless it is chosen', async () => {
    const phone = await openApp({ settings: { theme: 'dark' } });
    await advanceUntil(phone, true);
    expectTheme('dark');
  });

  test('says that it needs a position', async () => {
    await openLayers({ settings, hasFix: false });
    expect(screen.getByText('Starts once the phone has a position.')).toBeOnTheScreen();
  });
});
