import { VolumeManager } from 'react-native-volume-manager';

import { createVolumeControl } from '../../src/services/adapters/volumeControl';
import { mockAppState, setPlatform } from './platform';

jest.mock('react-native-volume-manager', () => ({
  RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
  VolumeManager: {
    getVolume: jest.fn(),
    setVolume: jest.fn(),
    getRingerMode: jest.fn(),
    addSilentListener: jest.fn(),
    setNativeSilenceCheckInterval: jest.fn(),
  },
}));

let volume;

beforeEach(() => jest.resetAllMocks());

describe('Android', () => {
  beforeEach(() => {
    setPlatform('android');
    volume = createVolumeControl();
  });

  test('reads the media and alarm streams', async () => {
    VolumeManager.getVolume.mockResolvedValue({ volume: 0.2, music: 0.2, alarm: 0.6 });
    expect(await volume.getLevels()).toEqual({ media: 0.2, alarm: 0.6 });
  });

  test('sets the alarm and media streams', async () => {
    await volume.setLevels({ media: 1, alarm: 1 });
    expect(VolumeManager.setVolume.mock.calls).toEqual([
      [1, { type: 'alarm', showUI: false }],
      [1, { type: 'music', showUI: false }],
    ]);
  });

  test.each([7, 15, 25, 150])('restores every one of %d volume steps despite truncation', async (stepCount) => {
    for (let step = 0; step <= stepCount; step++) {
      await volume.setLevels({ media: Math.fround(step / stepCount), alarm: null });
      expect(Math.trunc(Math.fround(Math.fround(VolumeManager.setVolume.mock.lastCall[0]) * stepCount))).toBe(step);
    }
  });

  test.each([
    [0, true],
    [1, true],
    [2, false],
  ])('maps ringer mode %d to isMuted %s', async (ringerMode, expected) => {
    VolumeManager.getRingerMode.mockResolvedValue(ringerMode);
    expect(await volume.isMuted()).toBe(expected);
  });
});

describe('iOS', () => {
  let setAppState;

  /** `isMuted` is what the probe emits during the read, if anything. */
  async function readMuteSwitch(isMuted) {
    const result = volume.isMuted();
    await jest.advanceTimersByTimeAsync(1000);
    if (isMuted !== undefined) VolumeManager.addSilentListener.mock.calls[0][0]({ isMuted });
    await jest.runAllTimersAsync();
    return result;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    setPlatform('ios');
    setAppState = mockAppState();
    volume = createVolumeControl();
  });

  afterEach(() => jest.useRealTimers());

  test('has no alarm level', async () => {
    VolumeManager.getVolume.mockResolvedValue({ volume: 0.5 });
    expect(await volume.getLevels()).toEqual({ media: 0.5, alarm: null });
  });

  test('sets the media level and keeps the system volume indicator', async () => {
    await volume.setLevels({ media: 0.5, alarm: null });
    expect(VolumeManager.setVolume.mock.calls).toEqual([[0.5, { showUI: true }]]);
  });

  test('reads the mute switch from the first probe', async () => {
    expect(await readMuteSwitch(true)).toBe(true);
  });

  test('returns the last result when the library emits no change', async () => {
    await readMuteSwitch(true);
    expect(await readMuteSwitch()).toBe(true);
  });

  test('waits for a new probe after returning to the foreground', async () => {
    await readMuteSwitch(true);
    setAppState('background');
    setAppState('active');
    expect(await readMuteSwitch(false)).toBe(false);
  });

  test('rejects if the probe never reports', async () => {
    await Promise.all([expect(volume.isMuted()).rejects.toThrow('no result'), jest.runAllTimersAsync()]);
  });
});
