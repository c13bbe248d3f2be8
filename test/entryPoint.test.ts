import { registerRootComponent } from 'expo';

import { createPhoneDevices } from '../src/services/adapters/phoneDevices';
import { createTestPhone } from './support/testPhone';

const mockLoadMapbox = jest.fn();
jest.mock('@rnmapbox/maps', () => mockLoadMapbox());
const mockLoadApp = jest.fn(() => jest.requireActual('../App'));
jest.mock('../App', () => mockLoadApp());
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../src/services/adapters/phoneDevices', () => ({ createPhoneDevices: jest.fn() }));

let setBackgroundListener;
let hasEntryLoadedApp;

const renderRoot = () => jest.mocked(registerRootComponent).mock.lastCall[0]();

beforeAll(async () => {
  const phone = await createTestPhone();
  setBackgroundListener = jest.spyOn(phone.fixSource, 'setBackgroundListener');
  jest.mocked(createPhoneDevices).mockReturnValue(phone);
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.token';
  jest.requireActual('../index');
  hasEntryLoadedApp = mockLoadApp.mock.calls.length > 0;
});

test('defines the location task while the entry module loads', () => {
  expect(setBackgroundListener).toHaveBeenCalledTimes(1);
});

test('does not load the screens before the first render', () => {
  expect(hasEntryLoadedApp).toBe(false);
});

test('does not load Mapbox with the screens', () => {
  renderRoot();
  expect(mockLoadMapbox).not.toHaveBeenCalled();
});

test('passes the chart view and the offline pack loader to App when a token is set', () => {
  expect(renderRoot().props).toMatchObject({ chartView: expect.anything(), loadOfflinePacks: expect.any(Function) });
});
