import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createFixSource } from '../../src/services/adapters/fixSource';
import { DENIED, GRANTED, UNDETERMINED } from './platform';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const SERVICE_TEXT = { title: 'Anchor watch', body: 'Running' };
const LOCATION = { timestamp: 1000.4, coords: { latitude: 54, longitude: 10, accuracy: 4, speed: 0.2 } };
const FIX = { timeMs: 1000, lat: 54, lon: 10, accuracyM: 4, speedMps: 0.2 };
const fixSource = createFixSource();

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
});

describe('access', () => {
  test.each([
    ['Android fine', { ...GRANTED, android: { accuracy: 'fine' } }, true],
    ['Android coarse', { ...GRANTED, android: { accuracy: 'coarse' } }, false],
    ['iOS full', { ...GRANTED, ios: { accuracy: 'full' } }, true],
    ['iOS reduced', { ...GRANTED, ios: { accuracy: 'reduced' } }, false],
    ['iOS undetermined', { ...UNDETERMINED, ios: { accuracy: 'full' } }, false],
  ])('derives isPrecise for %s permission', async (_name, response, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await fixSource.getAccess()).toMatchObject({ isPrecise });
  });

  test('reports background access as blocked after "Allow Once"', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);
    expect(await fixSource.getAccess()).toMatchObject({ foreground: 'granted', background: 'blocked' });
  });
});

describe('background updates', () => {
  test('uses options that keep fixes arriving on a still boat with a locked phone', async () => {
    await fixSource.startBackgroundUpdates(SERVICE_TEXT);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('anchor-watch-location', {
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
      deferredUpdatesInterval: Number.MIN_SAFE_INTEGER,
      activityType: Location.ActivityType.OtherNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Anchor watch',
        notificationBody: 'Running',
        killServiceOnDestroy: false,
      },
    });
  });

  test('registers a running task again to restore its foreground service', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    await fixSource.startBackgroundUpdates(SERVICE_TEXT);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
  });

  test('rejects without replacing the request while location services are disabled', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(fixSource.startBackgroundUpdates(SERVICE_TEXT)).rejects.toThrow('disabled');
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test.each([true, false])('stops the task only if it is registered (%s)', async (isRegistered) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await fixSource.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(isRegistered ? [['anchor-watch-location']] : []);
  });
});

describe('background task', () => {
  const listener = { onFixes: jest.fn(), onError: jest.fn() };
  let runTask;

  beforeEach(() => {
    fixSource.setBackgroundListener(listener);
    runTask = defineTask.mock.calls.find(([name]) => name === 'anchor-watch-location')[1];
  });

  test('delivers a batch of locations as fixes', async () => {
    await runTask({ data: { locations: [LOCATION, { ...LOCATION, timestamp: 6000 }] }, error: null });
    expect(listener.onFixes).toHaveBeenCalledWith([FIX, { ...FIX, timeMs: 6000 }]);
  });

  test('settles with the listener', async () => {
    listener.onFixes.mockRejectedValue(new Error('Listener failed'));
    await expect(runTask({ data: { locations: [LOCATION] }, error: null })).rejects.toThrow('Listener failed');
  });

  test('delivers an error', async () => {
    await runTask({ data: null, error: { code: 1, message: 'Denied' } });
    expect(listener.onError.mock.calls[0][0].message).toContain('Denied');
  });

  test('ignores the transient iOS error for an unknown location', async () => {
    await runTask({ data: null, error: { code: 0, message: 'Unknown' } });
    expect(listener.onError).not.toHaveBeenCalled();
  });
});

test('subscribes to unfiltered foreground fixes without the network location dialog', async () => {
  await fixSource.subscribeToFixes(jest.fn());
  expect(Location.watchPositionAsync.mock.calls[0][0]).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});
