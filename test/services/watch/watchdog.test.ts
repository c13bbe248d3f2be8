import { max, pairs } from 'd3-array';

import { HOUR_MS } from '../../../src/lib/time';
import { failDevice, reopenApp, sendCommand } from '../../support/phoneFaults';
import { listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createHeadlessPhone, createWatchingIphone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

async function createPausedPhone(createPhone = createWatchingPhone) {
  const phone = await createPhone();
  await sendCommand(phone, 'pause', { reason: 'pause' });
  return phone;
}

async function createPhoneWithSilencedWatchdog() {
  const phone = await createHeadlessPhone();
  phone.advanceTime(60_000);
  await phone.pressAcknowledge();
  return phone;
}

test('is one repeating 60 s notification from Start on iOS', async () => {
  const phone = await createWatchingIphone();
  expect(phone.notifier.listAllScheduled()).toMatchObject([{ sound: 'siren', trigger: { delayS: 60, repeats: true } }]);
});

test('is postponed without being cancelled first', async () => {
  const phone = await createWatchingPhone();
  const cancel = jest.spyOn(phone.notifier, 'cancel');
  await phone.feedFixes(2, INSIDE_M);
  expect(cancel).not.toHaveBeenCalledWith('watchdog');
});

test('sounds 60 s after the last fix', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(2, INSIDE_M);
  phone.advanceTime(60_000);
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([70]);
});

test('is not postponed by repeats of a cached fix', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(1, INSIDE_M);
  await phone.feedFixes(12, INSIDE_M, { timeMs: phone.clock.getTimeMs() });
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([65]);
});

test.each(['handleTick', 'refreshApp'])('is not postponed by %s', async (methodName) => {
  const phone = await createWatchingPhone();
  phone.advanceTime(50_000);
  await phone.getServices().foreground[methodName]();
  phone.advanceTime(10_000);
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
});

test('is not postponed by an event at which the engine throws', async () => {
  silenceConsole('error');
  const phone = await createWatchingPhone();
  phone.advanceTime(50_000);
  await phone.deliverFixes([null]);
  phone.advanceTime(10_000);
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
});

test('is postponed even if the scheduled notifications cannot be listed', async () => {
  silenceConsole('error');
  const phone = await createHeadlessPhone();
  failDevice(phone.notifier, 'listScheduledIds');
  await phone.feedFixes(14, INSIDE_M);
  expect(phone.soundedNotifications).toEqual([]);
});

test('is removed once the open app sounds the blind alarm itself', async () => {
  const phone = await createWatchingPhone();
  for (let second = 0; second < 200; second += 1) {
    phone.advanceTime(1000);
    await phone.getServices().watch.handleTick();
  }
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
  expect(listPresented(phone, 'watchdog')).toEqual([]);
});

test.each([
  ['a backward clock step', 0],
  ['a reversed forward clock step', HOUR_MS],
])('is removed by the first fix after a gap that includes %s', async (_name, forwardStepMs) => {
  const phone = await createWatchingPhone();
  phone.clock.stepClock(forwardStepMs);
  await phone.feedFixes(1, INSIDE_M);
  phone.advanceTime(70_000);
  phone.clock.stepClock(-HOUR_MS);
  await phone.feedFixes(1, INSIDE_M);
  expect(listPresented(phone, 'watchdog')).toEqual([]);
});

describe('through a pause', () => {
  test('repeats from 60 s after its end on iOS', async () => {
    const phone = await createPausedPhone(createWatchingIphone);
    phone.killProcess();
    phone.advanceTime(2_000_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([1860, 1922, 1984]);
  });

  test.each([
    ['iOS', createWatchingIphone],
    ['Android', createWatchingPhone],
  ])('never leaves 10 minutes without a sound in a night with no JavaScript on %s', async (_name, createPhone) => {
    const phone = await createPausedPhone(createPhone);
    phone.killProcess();
    phone.advanceTime(12 * HOUR_MS);
    const gapsS = pairs([...listSoundTimesS(phone, 'watchdog'), 12 * 3600], (earlierS, laterS) => laterS - earlierS);
    expect(max(gapsS)).toBeLessThan(600);
  });

  test('is not scheduled again by each new runtime', async () => {
    const phone = await createPausedPhone();
    phone.enterHeadlessMode();
    const schedule = jest.spyOn(phone.notifier, 'schedule');
    await phone.feedFixes(3, INSIDE_M);
    expect(schedule).not.toHaveBeenCalledWith('watchdog', expect.anything(), expect.anything());
  });

  test('never sounds while fixes arrive', async () => {
    const phone = await createPausedPhone();
    await phone.feedFixes(400, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test('returns to one 60 s notification at Resume, also in a new runtime', async () => {
    const phone = await createPausedPhone(createWatchingIphone);
    phone.killProcess();
    await sendCommand(phone, 'resume');
    expect(phone.notifier.listAllScheduled()).toMatchObject([{ trigger: { delayS: 60 } }]);
  });

  test('stays within the 64 notifications that iOS keeps while one series replaces another', async () => {
    const phone = await createPausedPhone(createWatchingIphone);
    const { standard } = phone.notifier.libraries;
    const { schedule } = standard;
    let maxScheduledCount = 0;
    jest.spyOn(standard, 'schedule').mockImplementation(async (...parameters) => {
      await schedule(...parameters);
      maxScheduledCount = Math.max(maxScheduledCount, phone.notifier.listAllScheduled().length);
    });
    phone.advanceTime(5000);
    await sendCommand(phone, 'pause', { reason: 'weighAnchor' });
    expect(maxScheduledCount).toBeLessThanOrEqual(64);
  });

  test('is scheduled again when the app opens, because a force-stop leaves it listed but inactive', async () => {
    const phone = await createPausedPhone();
    const scheduledIds = await phone.notifier.listScheduledIds();
    await phone.notifier.cancelAll();
    jest.spyOn(phone.notifier, 'listScheduledIds').mockResolvedValue(scheduledIds);
    await reopenApp(phone);
    phone.advanceTime(1_860_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([1860]);
  });
});

describe('through a silence', () => {
  test('of the blind alarm repeats from its end', async () => {
    const phone = await createPhoneWithSilencedWatchdog();
    await phone.advanceTimeWithDeliveries(190_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60, 180, 245]);
  });

  test('of the blind alarm returns to 60 s at the next fix', async () => {
    const phone = await createPhoneWithSilencedWatchdog();
    await phone.feedFixes(1, INSIDE_M);
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60, 125]);
  });

  test('that was unacknowledged for an hour is removed from the tray by the next fix', async () => {
    const phone = await createPhoneWithSilencedWatchdog();
    phone.advanceTime(3_600_000);
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone, 'watchdog')).toEqual([]);
  });

  test('of the blind alarm does not claim missing fixes while inaccurate ones arrive', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(25, INSIDE_M, { accuracyM: 80 });
    await phone.pressAcknowledge();
    await phone.feedFixes(30, INSIDE_M, { accuracyM: 80 });
    expect(phone.soundedNotifications.map(({ kind }) => kind)).toEqual(['blind', 'blind']);
  });

  test('of the drag alarm sounds 60 s after the last fix', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([85]);
  });

  test('of both alarms sounds when the earlier silence ends', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    phone.advanceTime(60_000);
    await phone.pressAcknowledge();
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([85, 145]);
  });
});
