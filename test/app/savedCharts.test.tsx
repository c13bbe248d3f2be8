import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createFakeOfflinePacks, FAKE_STEP_COUNT, FAKE_STEP_INTERVAL_MS } from '../../dev/chart/fakeOfflinePacks';
import {
  feedFixes,
  flushUpdates,
  layOutChart,
  openApp,
  pressControl,
  pressTwice,
  typeText,
} from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { CENTRE } from '../support/watchConstants';

const chartView = jest.fn(() => null);

async function launchWithPacks(phone, packStore) {
  screen.unmount();
  const packs = createFakeOfflinePacks(phone.state, packStore);
  render(<App services={phone.getServices()} chartView={chartView} loadOfflinePacks={async () => packs} />);
  await flushUpdates();
  return packs;
}

async function openList() {
  await pressControl('Chart layers');
  await pressControl('Saved charts');
}

async function openPicker(phoneState = {}) {
  const phone = await openApp();
  const packStore = {};
  await launchWithPacks(phone, packStore);
  await openList();
  await setPhoneState(phone, phoneState);
  await pressControl('Save an area');
  await layOutChart();
  return { phone, packStore };
}

const setPhoneState = (phone, state) => act(async () => phone.state.setState(state));
const moveCamera = (centre, zoom) => act(async () => chartView.mock.lastCall[0].onCameraChange({ centre, zoom }, true));
const waitForSteps = (stepCount) => act(() => jest.advanceTimersByTimeAsync(stepCount * FAKE_STEP_INTERVAL_MS));

async function startDownload() {
  const session = await openPicker();
  await pressControl('Save this area');
  await waitForSteps(5);
  return session;
}

async function saveArea() {
  const session = await startDownload();
  await waitForSteps(FAKE_STEP_COUNT);
  return session;
}

function expectRefusal(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save this area' })).toBeDisabled();
}

describe('framing an area', () => {
  test('estimates a larger size with imagery', async () => {
    await openPicker();
    const getMegabytes = () => Number(screen.getByLabelText(/^Estimated size/).props['aria-label'].match(/\d+/));
    const chartMegabytes = getMegabytes();
    await pressControl('Include satellite view', 'switch');
    expect(getMegabytes()).toBeGreaterThan(chartMegabytes);
  });

  test('refuses an area over the limit', async () => {
    await openPicker();
    await moveCamera(CENTRE, 4);
    expectRefusal('This area is too large to save. Zoom in.');
  });

  test('refuses without a network', async () => {
    await openPicker({ isOnline: false });
    expectRefusal('No network. Connect to save a chart.');
  });

  test('refuses on a full disk', async () => {
    await openPicker({ storageFault: 'write' });
    expectRefusal(/too full/);
  });

  test('saves once on a double tap', async () => {
    await openPicker();
    await pressTwice('Save this area');
    expect(screen.getAllByRole('progressbar')).toHaveLength(1);
  });
});

describe('a download', () => {
  test('shows its progress', async () => {
    await startDownload();
    expect(screen.getByRole('progressbar', { name: 'Area 1' })).toHaveAccessibilityValue({ now: 20 });
  });

  test('leaves nothing behind when cancelled', async () => {
    const { packStore } = await startDownload();
    await pressControl('Cancel');
    await waitForSteps(1);
    expect(screen.getByText('No saved charts yet')).toBeOnTheScreen();
    expect(packStore).toEqual({});
  });

  test.each([
    ['the network is lost', { isOnline: false }, /needs a network/],
    ['the disk fills', { storageFault: 'write' }, /almost full/],
  ])('stops when %s, and can be resumed', async (_name, fault, message) => {
    silenceConsole('warn');
    const { phone } = await startDownload();
    await setPhoneState(phone, fault);
    await waitForSteps(1);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await setPhoneState(phone, { isOnline: true, storageFault: 'none' });
    await pressControl('Resume');
    await waitForSteps(FAKE_STEP_COUNT);
    expect(screen.getByText(/Ready offline/)).toBeOnTheScreen();
  });

  test('does not delay a watch or its alarm', async () => {
    const { phone } = await startDownload();
    await pressControl('Back');
    await feedFixes(phone, 1, 0);
    await pressControl('Set anchor watch');
    await pressControl('Start');
    await feedFixes(phone, 5, 50);
    await feedFixes(phone, 5, 110);
    expect(screen.getByRole('button', { name: /^I'm on it/ })).toBeOnTheScreen();
    expect(phone.getServices().watch.getState().alarms.drag).toBeDefined();
  });
});

describe('a saved chart', () => {
  test('keeps its new name across a restart', async () => {
    const { phone, packStore } = await saveArea();
    await pressControl('Rename Area 1');
    await typeText('Name', " Ærø's bay ");
    await pressControl('Save');
    await launchWithPacks(phone, packStore);
    await openList();
    expect(screen.getByText("Ærø's bay")).toBeOnTheScreen();
    expect(screen.getByText(/Ready offline/)).toBeOnTheScreen();
  });

  test('is not called ready once its tiles are gone', async () => {
    const { phone } = await saveArea();
    await launchWithPacks(phone, {});
    await openList();
    expect(screen.getByText(/Not complete/)).toBeOnTheScreen();
  });

  test('is deleted with its tiles', async () => {
    const { packStore } = await saveArea();
    await pressControl('Delete Area 1');
    await pressControl('Delete');
    expect(screen.getByText('No saved charts yet')).toBeOnTheScreen();
    expect(packStore).toEqual({});
  });
});

describe('the offline banner', () => {
  async function openMapOffline() {
    const { phone } = await saveArea();
    await pressControl('Back');
    await layOutChart();
    await setPhoneState(phone, { isOnline: false });
    await flushUpdates();
  }

  test('names the saved chart in view', async () => {
    await openMapOffline();
    expect(screen.getByText('Offline – saved chart “Area 1”')).toBeOnTheScreen();
  });

  test('reports cached tiles outside it', async () => {
    await openMapOffline();
    await moveCamera({ ...CENTRE, lat: CENTRE.lat + 1 }, 15);
    expect(screen.getByText('Chart offline – cached tiles only')).toBeOnTheScreen();
  });

  test('says that imagery was not saved', async () => {
    await openMapOffline();
    await pressControl('Chart layers');
    await pressControl('Satellite', 'radio');
    await pressControl('Done');
    expect(screen.getByText(/not the satellite view/)).toBeOnTheScreen();
  });
});

describe('without a map', () => {
  test('the screen explains why no chart can be saved', async () => {
    await openApp();
    await pressControl('Settings');
    await pressControl(/^Saved charts/);
    expect(screen.getByText('No map available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save an area' })).toBeNull();
  });
});

describe("when the map's store cannot be read", () => {
  async function openFailingList() {
    silenceConsole('error');
    const { phone, packStore } = await saveArea();
    const packs = await launchWithPacks(phone, packStore);
    jest.spyOn(packs, 'listCompletePacks').mockRejectedValueOnce(new Error('TileStoreError'));
    await openList();
  }

  test('the screen reports the failure instead of an empty list', async () => {
    await openFailingList();
    expect(screen.getByText('Could not open the saved charts')).toBeOnTheScreen();
    expect(screen.queryByText('No saved charts yet')).toBeNull();
  });

  test('a retry shows the saved charts', async () => {
    await openFailingList();
    await pressControl('Try again');
    expect(screen.getByText(/Ready offline/)).toBeOnTheScreen();
  });
});
