import { Pedometer } from 'expo-sensors';

import { createStepSource } from '../../src/services/adapters/stepSource';
import { GRANTED, mockAppState, setPlatform, UNDETERMINED } from './platform';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

const NOW_MS = 1_800_000_000_000;
const WINDOW_MS = 20_000;
let stepSource;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  Pedometer.getPermissionsAsync.mockResolvedValue(GRANTED);
});

afterEach(() => jest.useRealTimers());

test('reports a phone without a pedometer as unavailable', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);
  expect(await createStepSource().getPermission()).toBe('unavailable');
});

describe('iOS', () => {
  beforeEach(() => {
    setPlatform('ios');
    stepSource = createStepSource();
  });

  test('queries the step history for the window', async () => {
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 18 });
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(18);
    expect(Pedometer.getStepCountAsync).toHaveBeenCalledWith(new Date(NOW_MS - WINDOW_MS), new Date(NOW_MS));
  });

  test('counts 0 without a query if permission is missing', async () => {
    Pedometer.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(0);
    expect(Pedometer.getStepCountAsync).not.toHaveBeenCalled();
  });

  test('rejects if the query does not settle', async () => {
    Pedometer.getStepCountAsync.mockReturnValue(new Promise(() => {}));
    await Promise.all([
      expect(stepSource.countRecentSteps(WINDOW_MS)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(1000),
    ]);
  });
});

describe('Android', () => {
  const listeners = new Set();
  const emitTotals = (...totals) => totals.forEach((steps) => listeners.forEach((listener) => listener({ steps })));
  let setAppState;

  beforeEach(async () => {
    listeners.clear();
    Pedometer.watchStepCount.mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    setPlatform('android');
    setAppState = mockAppState();
    stepSource = createStepSource();
    await stepSource.countRecentSteps(WINDOW_MS);
  });

  test('counts the increase since the first event', async () => {
    emitTotals(1, 6, 21);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(20);
  });

  test('excludes steps before the window', async () => {
    emitTotals(1, 11);
    jest.setSystemTime(NOW_MS + WINDOW_MS + 1);
    emitTotals(14);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(3);
  });

  test('excludes the jump after a return to the foreground', async () => {
    emitTotals(1);
    setAppState('background');
    setAppState('active');
    await stepSource.countRecentSteps(WINDOW_MS);
    emitTotals(500, 502);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(2);
  });

  test('excludes future-dated steps after the clock steps back', async () => {
    emitTotals(1, 21);
    jest.setSystemTime(NOW_MS - 3_600_000);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(0);
  });

  test.each([
    ['pauses', () => setAppState('background')],
    ['is destroyed, within a minute', () => jest.setSystemTime(NOW_MS + 60_000)],
  ])('counts steps again after the activity %s', async (_name, changeActivity) => {
    // The library stops the sensor of the existing subscription.
    listeners.clear();
    changeActivity();
    await stepSource.countRecentSteps(WINDOW_MS);
    emitTotals(1, 19);
    expect(await stepSource.countRecentSteps(WINDOW_MS)).toBe(18);
  });

  test('stop releases the sensor', () => {
    stepSource.stop();
    expect(listeners.size).toBe(0);
  });
});
