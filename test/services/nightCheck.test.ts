import { FULL_ACCESS } from '../../dev/fakes/phoneState';
import { scoreNightCheck } from '../../src/lib/nightCheck/scoreNightCheck';
import { silenceConsole } from '../support/silenceConsole';
import { createTestPhone, createWatchingPhone } from '../support/testPhone';
import { OUTSIDE_M } from '../support/watchConstants';

const FIXES_PER_MINUTE = 12;

const feedMinutes = (phone, minuteCount, overrides = {}) =>
  phone.feedFixes(minuteCount * FIXES_PER_MINUTE, 0, overrides);

async function startCheck() {
  const phone = await createTestPhone();
  await phone.getServices().foreground.openApp();
  await phone.getServices().nightCheck.startCheck();
  return phone;
}

async function startLockedCheck() {
  const phone = await startCheck();
  phone.state.setState({ isLocked: true });
  return phone;
}

/** Opens the app, as a user does to see the result. */
async function readCheck(phone) {
  const { foreground, stores } = phone.getServices();
  await foreground.openApp();
  return stores.nightCheck.getState().check;
}

const readScore = async (phone) => scoreNightCheck(await readCheck(phone));

function expectNothingLeftRunning(phone) {
  expect(phone.notifier.listScheduled()).toEqual([]);
  expect(phone.notifier.tray.getState().notifications).toEqual([]);
  expect(phone.fixSource.isUpdatingInBackground()).toBe(false);
}

describe.each([
  ['a live process', () => undefined],
  ['a new runtime for each event', (phone) => phone.enterHeadlessMode()],
])('a healthy phone with %s', (_name, preparePhone) => {
  async function runUntilMinute(minute) {
    const phone = await startLockedCheck();
    preparePhone(phone);
    await feedMinutes(phone, minute);
    return phone;
  }

  test('is silent while fixes are counted', async () => {
    const phone = await runUntilMinute(10);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test('sounds the watchdog a minute after fixes are withheld, labelled as a test', async () => {
    const phone = await runUntilMinute(11);
    expect(phone.soundedNotifications[0]).toMatchObject({ title: 'First-night check: backup alarm', sound: 'siren' });
  });

  test('passes once the action arrives', async () => {
    const phone = await runUntilMinute(11);
    await phone.pressAcknowledge();
    const check = await readCheck(phone);
    expect(check).toMatchObject({ lockedFixCount: 120, longestGapMs: 5_000 });
    expect(scoreNightCheck(check).verdict).toBe('passed');
  });

  test('leaves nothing running after the action', async () => {
    const phone = await runUntilMinute(11);
    await phone.pressAcknowledge();
    expectNothingLeftRunning(phone);
  });

  test('ends by itself if the action never arrives', async () => {
    const phone = await runUntilMinute(14);
    expectNothingLeftRunning(phone);
    expect(await readScore(phone)).toEqual({
      fixes: 'passed',
      watchdog: 'passed',
      action: 'failed',
      verdict: 'failed',
    });
  });
});

describe('the fixes', () => {
  test('fail when they stop, and the watchdog then sounds with no JavaScript running', async () => {
    const phone = await startLockedCheck();
    await feedMinutes(phone, 2);
    phone.killProcess();
    phone.advanceTime(70_000);
    await phone.pressAcknowledge();
    expect(await readScore(phone)).toEqual({
      fixes: 'failed',
      watchdog: 'passed',
      action: 'passed',
      verdict: 'failed',
    });
  });

  test('fail when they are too inaccurate', async () => {
    const phone = await startLockedCheck();
    await feedMinutes(phone, 1, { accuracyM: 80 });
    expect((await readScore(phone)).fixes).toBe('failed');
  });

  test('fail when one cached fix is repeated', async () => {
    const phone = await startLockedCheck();
    await feedMinutes(phone, 2, { timeMs: phone.clock.getTimeMs() });
    expect((await readScore(phone)).fixes).toBe('failed');
  });

  test('fail when only two arrive each minute', async () => {
    const phone = await startLockedCheck();
    for (let index = 0; index < 20; index += 1) {
      phone.advanceTime(25_000);
      await phone.feedFixes(1, 0);
    }
    expect((await readScore(phone)).fixes).toBe('failed');
  });

  test('are counted once per interval when they arrive each second', async () => {
    const phone = await startLockedCheck();
    for (let index = 0; index < 60; index += 1) {
      phone.advanceTime(1_000);
      await phone.deliverFixes([phone.createFix(0)]);
    }
    expect((await readCheck(phone)).lockedFixCount).toBe(12);
  });

  test('do not count while the app is open', async () => {
    const phone = await startCheck();
    await feedMinutes(phone, 1);
    expect(await readCheck(phone)).toMatchObject({ lockedFixCount: 0, lockedDurationMs: 0 });
  });
});

test('fails the watchdog that the phone does not present', async () => {
  const phone = await startLockedCheck();
  phone.state.setState({ notificationPermission: 'blocked' });
  await feedMinutes(phone, 14);
  expect(await readScore(phone)).toMatchObject({ watchdog: 'failed', action: 'incomplete' });
});

test('fails a late watchdog while the app is open', async () => {
  const phone = await startLockedCheck();
  await feedMinutes(phone, 10);
  phone.state.setState({ isLocked: false, notificationPermission: 'blocked' });
  await feedMinutes(phone, 2);
  phone.state.setState({ notificationPermission: 'granted' });
  await feedMinutes(phone, 1);
  await phone.pressAcknowledge();
  expect(await readScore(phone)).toMatchObject({ watchdog: 'failed', action: 'passed' });
});

test('does not fail the watchdog whose notification was tapped to open the app', async () => {
  const phone = await startLockedCheck();
  phone.state.setState({ isLocked: false });
  await phone.feedFixes(1, 0);
  phone.advanceTime(110_000);
  await phone.notifier.dismiss('nightCheck');
  expect((await readScore(phone)).watchdog).toBe('incomplete');
});

test('ends when the clock steps back while the watchdog is pending', async () => {
  const phone = await startLockedCheck();
  await feedMinutes(phone, 10);
  phone.clock.stepClock(-3_600_000);
  await phone.feedFixes(1, 0);
  expectNothingLeftRunning(phone);
});

test('passes the watchdog that a late action removed before the app could see it', async () => {
  const phone = await startLockedCheck();
  phone.advanceTime(110_000);
  await phone.notifier.dismiss('nightCheck');
  await phone.pressAcknowledge();
  expect((await readScore(phone)).watchdog).toBe('passed');
});

test('ends when the anchor is dropped, and leaves the drop its location task', async () => {
  const phone = await startCheck();
  await phone.getServices().drop.markDrop(phone.createFix(0));
  await feedMinutes(phone, 2);
  expect(phone.soundedNotifications).toEqual([]);
  expect(phone.fixSource.isUpdatingInBackground()).toBe(true);
});

test("does not count another notification's action", async () => {
  const phone = await startLockedCheck();
  await feedMinutes(phone, 1);
  await phone.pressAcknowledge();
  expect(await readCheck(phone)).toMatchObject({ phase: 'fixes', hasActionArrived: false });
  expect(phone.fixSource.isUpdatingInBackground()).toBe(true);
});

test('continues when the app is opened again after a kill', async () => {
  const phone = await startLockedCheck();
  await feedMinutes(phone, 5);
  phone.killProcess();
  await readCheck(phone);
  await feedMinutes(phone, 6);
  await phone.pressAcknowledge();
  expect((await readScore(phone)).verdict).toBe('passed');
});

test('ends when the app is opened long after its fixes stopped', async () => {
  const phone = await startLockedCheck();
  phone.killProcess();
  phone.advanceTime(600_000);
  await readCheck(phone);
  expectNothingLeftRunning(phone);
});

test('ends as incomplete after 30 minutes if the phone is never locked', async () => {
  const phone = await startCheck();
  await feedMinutes(phone, 30);
  expectNothingLeftRunning(phone);
  expect((await readScore(phone)).verdict).toBe('incomplete');
});

test('leaves nothing running when the user ends it', async () => {
  const phone = await startCheck();
  await phone.getServices().nightCheck.stopCheck();
  expectNothingLeftRunning(phone);
});

test.each([
  ['the disk is full', { storageFault: 'write' }],
  ['location is switched off', { access: { ...FULL_ACCESS, isServiceEnabled: false } }],
])('does not start when %s', async (_name, phoneState) => {
  silenceConsole('error');
  const phone = await createTestPhone();
  await phone.getServices().foreground.openApp();
  phone.state.setState(phoneState);
  await expect(phone.getServices().nightCheck.startCheck()).rejects.toThrow();
  expectNothingLeftRunning(phone);
  expect(await readCheck(phone)).toBeNull();
});

test('ignores a result that a system backup brought from another phone', async () => {
  const phone = await startCheck();
  await phone.getServices().nightCheck.stopCheck();
  phone.killProcess();
  jest.replaceProperty(phone.system, 'deviceDescription', 'iOS 26.0');
  expect(await readCheck(phone)).toBeNull();
});

describe('beside a watch', () => {
  test('does not start', async () => {
    const phone = await createWatchingPhone();
    const scheduled = phone.notifier.listScheduled();
    await expect(phone.getServices().nightCheck.startCheck()).rejects.toThrow();
    expect(phone.notifier.listScheduled()).toEqual(scheduled);
    expect(phone.fixSource.isUpdatingInBackground()).toBe(true);
  });

  test('is no watch and no log entry', async () => {
    const phone = await startLockedCheck();
    await feedMinutes(phone, 1);
    expect(phone.getWatch()).toBeNull();
    expect(phone.sqlite.selectRows('SELECT id FROM LogEntry')).toEqual([]);
  });

  test('ends when a watch starts, and its watchdog never sounds', async () => {
    const phone = await startCheck();
    await phone.startWatch();
    await feedMinutes(phone, 2);
    expect(phone.soundedNotifications).toEqual([]);
    expect((await readCheck(phone)).phase).toBe('finished');
  });

  test('leaves the new watch its location task', async () => {
    const phone = await startCheck();
    await phone.startWatch();
    await phone.getServices().nightCheck.stopCheck();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });
});
