import { FULL_VOLUME } from '../../../src/lib/readiness';
import { HOUR_MS } from '../../../src/lib/time';
import { failDevice, sendCommand } from '../../support/phoneFaults';
import { getOutputs, listFaults, listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone, createWatchingIphone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const ORIGINAL_VOLUME = { media: 0.4, alarm: 0.7 };

async function createAlarmingPhone(settings = {}) {
  const phone = await createWatchingPhone();
  await phone.getServices().settings.updateSettings(settings);
  await phone.feedFixes(5, OUTSIDE_M);
  return phone;
}

test('reposts the alarm notification every 10 s on iOS, where it cannot loop', async () => {
  const phone = await createWatchingIphone();
  await phone.feedFixes(11, OUTSIDE_M);
  expect(listSoundTimesS(phone, 'drag')).toEqual([25, 35, 45, 55]);
});

test('keeps reposting the alarm notification on iOS after a forward clock step is reversed', async () => {
  const phone = await createWatchingIphone();
  phone.clock.stepClock(HOUR_MS);
  await phone.feedFixes(5, OUTSIDE_M);
  phone.clock.stepClock(-HOUR_MS);
  await phone.feedFixes(5, OUTSIDE_M);
  expect(listSoundTimesS(phone, 'drag')).toEqual([25, 30, 40, 50]);
});

test('ends a sound preview', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(4, OUTSIDE_M);
  await phone.soundPlayer.playOnce('bell');
  await phone.feedFixes(1, OUTSIDE_M);
  expect(phone.soundPlayer.getOneShotSoundId()).toBeNull();
});

test('vibrates with the alarm', async () => {
  const phone = await createWatchingPhone();
  const vibrateAlarm = jest.spyOn(phone.haptics, 'vibrateAlarm');
  await phone.feedFixes(5, OUTSIDE_M);
  expect(vibrateAlarm).toHaveBeenCalledTimes(1);
});

test('resumes interrupted audio at the next fix', async () => {
  const phone = await createAlarmingPhone();
  phone.soundPlayer.interruptLoop();
  await phone.feedFixes(1, OUTSIDE_M);
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

test('stops the audio at the notification action', async () => {
  const phone = await createAlarmingPhone();
  await phone.pressAcknowledge();
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
});

test('stores the acknowledgement time at the notification action', async () => {
  const phone = await createAlarmingPhone();
  await phone.pressAcknowledge();
  const [{ acknowledgedAt }] = phone.sqlite.selectRows("SELECT acknowledgedAt FROM AlarmEvent WHERE kind = 'drag'");
  expect(acknowledgedAt).toBe(phone.clock.getTimeMs());
});

test('the battery alarm sounds while no fix arrives', async () => {
  const phone = await createWatchingPhone();
  phone.state.setState({ battery: { levelPct: 9, isCharging: false } });
  phone.advanceTime(90_000);
  await phone.getServices().watch.handleTick();
  expect(phone.getWatch().alarms.battery.sound).toBe('repeating');
});

test('plays the audio when notifications are refused', async () => {
  const phone = await createWatchingPhone();
  phone.state.setState({ notificationPermission: 'blocked' });
  await phone.feedFixes(5, OUTSIDE_M);
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

test('plays one chime and no loop for the approach warning', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(10, 35);
  expect(phone.soundPlayer.playedOnceIds).toEqual(['chime']);
  expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
});

test('removes the approach notification when the warning re-arms', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(3, 35);
  await phone.feedFixes(1, INSIDE_M);
  expect(listPresented(phone, 'approach')).toEqual([]);
});

describe('when a device throws', () => {
  beforeEach(() => {
    silenceConsole('error');
  });

  test('a failing audio player leaves the notification to sound', async () => {
    const phone = await createWatchingPhone();
    failDevice(phone.soundPlayer, 'playLoop');
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
    expect(listFaults(phone)).toEqual(['sound']);
  });

  test('a failing notifier leaves the audio to sound', async () => {
    const phone = await createWatchingPhone();
    for (const name of ['schedule', 'cancel', 'dismiss', 'listScheduledIds']) failDevice(phone.notifier, name);
    await phone.feedFixes(5, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
    expect(listFaults(phone)).toEqual(['notification']);
  });

  test.each([
    ['haptics', 'vibrateAlarm'],
    ['volume', 'setLevels'],
    ['stepSource', 'countRecentSteps'],
    ['power', 'getBatteryStatus'],
    ['soundPlayer', 'playOnce'],
    ['soundPlayer', 'stopOnce'],
  ])('a failing %s.%s leaves both paths to sound', async (deviceName, methodName) => {
    const phone = await createWatchingPhone();
    failDevice(phone[deviceName], methodName);
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test.each([0, 1])('the default sound replaces a chosen one that fails after %i calls', async (callCount) => {
    const phone = await createWatchingPhone();
    await phone.getServices().settings.updateSettings({ soundId: 'bell' });
    const { playLoop } = phone.soundPlayer;
    let bellCallCount = 0;
    jest.spyOn(phone.soundPlayer, 'playLoop').mockImplementation(async (soundId) => {
      if (soundId === 'bell' && bellCallCount++ >= callCount) throw new Error('bell failed to load');
      await playLoop(soundId);
    });
    await phone.feedFixes(6, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('the volume is raised although it cannot be read', async () => {
    const phone = await createWatchingPhone();
    failDevice(phone.volume, 'getLevels');
    await phone.feedFixes(5, OUTSIDE_M);
    expect(phone.state.getState().volume).toEqual(FULL_VOLUME);
  });

  test('audio that failed to stop is stopped at the next fix', async () => {
    const phone = await createAlarmingPhone();
    jest.spyOn(phone.soundPlayer, 'stopLoop').mockRejectedValueOnce(new Error('stopLoop failed'));
    await phone.pressAcknowledge();
    await phone.feedFixes(1, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });
});

describe('the volume override', () => {
  test.each([
    [true, FULL_VOLUME],
    [false, ORIGINAL_VOLUME],
  ])('set to %p gives an alarm the volume %p', async (isVolumeOverridden, expectedVolume) => {
    const phone = await createAlarmingPhone({ isVolumeOverridden });
    expect(phone.state.getState().volume).toEqual(expectedVolume);
  });

  test.each(['acknowledge', 'stop'])('restores the volume at %s', async (type) => {
    const phone = await createAlarmingPhone();
    await sendCommand(phone, type, { kinds: ['drag'] });
    expect(phone.state.getState().volume).toEqual(ORIGINAL_VOLUME);
  });

  test('raises a volume that is lowered to zero during the alarm', async () => {
    const phone = await createAlarmingPhone();
    phone.state.setState({ volume: { media: 0, alarm: 0 } });
    await phone.feedFixes(1, OUTSIDE_M);
    expect(phone.state.getState().volume).toEqual(FULL_VOLUME);
  });

  test.each([false, true])(
    'restores the volume from before the alarm, not the lowered one (kill: %p)',
    async (isKilled) => {
      const phone = await createAlarmingPhone();
      phone.state.setState({ volume: { media: 0, alarm: 0 } });
      if (isKilled) phone.killProcess();
      await phone.feedFixes(1, OUTSIDE_M);
      await phone.pressAcknowledge();
      expect(phone.state.getState().volume).toEqual(ORIGINAL_VOLUME);
    },
  );

  test('restores the volume after several kills', async () => {
    const phone = await createAlarmingPhone();
    phone.enterHeadlessMode();
    await phone.feedFixes(3, OUTSIDE_M);
    await phone.pressAcknowledge();
    expect(phone.state.getState().volume).toEqual(ORIGINAL_VOLUME);
  });

  test('leaves a volume that the user sets after the alarm', async () => {
    const phone = await createAlarmingPhone();
    await phone.pressAcknowledge();
    phone.state.setState({ volume: { media: 0.9, alarm: 0.9 } });
    phone.enterHeadlessMode();
    await phone.feedFixes(2, INSIDE_M);
    expect(phone.state.getState().volume).toEqual({ media: 0.9, alarm: 0.9 });
  });
});

describe('the test alarm', () => {
  test('uses both paths', async () => {
    const phone = await createTestPhone();
    await phone.getServices().testAlarm.setTestAlarm(true);
    expect(getOutputs(phone)).toMatchObject({ presentedKinds: ['test'], loopingSoundId: 'siren' });
  });

  test('stops at the notification action', async () => {
    const phone = await createTestPhone();
    await phone.getServices().testAlarm.setTestAlarm(true);
    await phone.pressAcknowledge();
    expect(getOutputs(phone)).toMatchObject({ presentedKinds: [], loopingSoundId: null });
  });

  test('does not stop a real alarm when it is switched off', async () => {
    const phone = await createWatchingPhone();
    await phone.getServices().testAlarm.setTestAlarm(true);
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.getServices().testAlarm.setTestAlarm(false);
    expect(listPresented(phone, 'drag')).toHaveLength(1);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });
});
