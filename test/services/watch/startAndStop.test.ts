import { FULL_ACCESS } from '../../../dev/fakes/phoneState';
import { failDevice, reopenApp, sendCommand } from '../../support/phoneFaults';
import { countRows, getOutputs, NO_OUTPUTS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone, createWatchingPhone, SETUP } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

async function createPhoneWithFix() {
  const phone = await createTestPhone();
  await reopenApp(phone);
  phone.getServices().position.handleFix(phone.createFix(0));
  return phone;
}

const startWatch = (phone) => phone.getServices().start.startWatch(SETUP);

async function createPhoneWithOrphans() {
  const phone = await createWatchingPhone();
  phone.sqlite.selectRows('DELETE FROM LogEntry');
  phone.killProcess();
  return phone;
}

describe('Start', () => {
  test('starts the location task, the watchdog and the status notification', async () => {
    expect(getOutputs(await createWatchingPhone())).toEqual({
      presentedKinds: ['status'],
      scheduledKinds: ['watchdog'],
      loopingSoundId: null,
      isLocating: true,
    });
  });

  test('tapped twice starts one watch', async () => {
    const phone = await createPhoneWithFix();
    await Promise.all([startWatch(phone), startWatch(phone)]);
    expect(countRows(phone, 'LogEntry')).toBe(1);
  });

  test.each([{ background: 'blocked' }, { isPrecise: false }, { isServiceEnabled: false }])(
    'is refused with %p',
    async (accessChange) => {
      const phone = await createPhoneWithFix();
      phone.state.setState({ access: { ...FULL_ACCESS, ...accessChange } });
      expect(await startWatch(phone)).toBe('noAccess');
      expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
    },
  );

  test.each([
    [15_000, 'started'],
    [15_001, 'noFix'],
  ])('with a fix %i ms old gives %s', async (ageMs, expectedResult) => {
    const phone = await createPhoneWithFix();
    phone.advanceTime(ageMs);
    expect(await startWatch(phone)).toBe(expectedResult);
  });

  test('refuses an old fix after a backward clock step', async () => {
    const phone = await createPhoneWithFix();
    phone.advanceTime(60_000);
    phone.clock.stepClock(-3_600_000);
    expect(await startWatch(phone)).toBe('noFix');
  });

  test('accepts a fix whose timestamp lags the device clock by 16 s', async () => {
    const phone = await createTestPhone();
    phone.getServices().position.handleFix(phone.createFix(0, { timeMs: phone.clock.getTimeMs() - 16_000 }));
    expect(await startWatch(phone)).toBe('started');
  });

  test('does not take a repeated cached fix for a new delivery', async () => {
    const phone = await createPhoneWithFix();
    const cachedFix = phone.createFix(0);
    phone.advanceTime(20_000);
    phone.getServices().position.handleFix(cachedFix);
    expect(await startWatch(phone)).toBe('noFix');
  });

  test('stores nothing if the location task cannot start', async () => {
    const phone = await createPhoneWithFix();
    failDevice(phone.fixSource, 'startBackgroundUpdates');
    await expect(startWatch(phone)).rejects.toThrow('startBackgroundUpdates');
    expect(countRows(phone, 'Watch')).toBe(0);
  });

  test('right after a Stop gives a watch that the clean-up does not affect', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'stop');
    await phone.startWatch();
    await phone.getServices().watch.handleTick();
    expect(getOutputs(phone)).toMatchObject({ presentedKinds: ['status'], scheduledKinds: ['watchdog'] });
  });
});

describe('Stop', () => {
  test.each([
    ['an alarm', (phone) => phone.feedFixes(5, OUTSIDE_M)],
    ['a pause', (phone) => sendCommand(phone, 'pause', { reason: 'weighAnchor' })],
    ['a watchdog alarm', (phone) => phone.advanceTime(60_000)],
  ])('during %s leaves nothing running', async (_name, preparePhone) => {
    const phone = await createWatchingPhone();
    await preparePhone(phone);
    await sendCommand(phone, 'stop');
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });

  test('stops the pedometer', async () => {
    const phone = await createWatchingPhone();
    const stop = jest.spyOn(phone.stepSource, 'stop');
    await sendCommand(phone, 'stop');
    expect(stop).toHaveBeenCalled();
  });

  test('tapped twice ends the watch once', async () => {
    const phone = await createWatchingPhone();
    await Promise.all([sendCommand(phone, 'stop'), sendCommand(phone, 'stop')]);
    expect(countRows(phone, "WatchChange WHERE kind = 'ended'")).toBe(1);
  });

  test('is not undone by a fix that was already queued', async () => {
    const phone = await createWatchingPhone();
    phone.advanceTime(5000);
    await Promise.all([sendCommand(phone, 'stop'), phone.deliverFixes([phone.createFix(INSIDE_M)])]);
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });

  test('removes a status notification that the system presents late', async () => {
    const phone = await createWatchingPhone();
    const schedule = jest.spyOn(phone.notifier, 'schedule');
    await phone.feedFixes(1, 30);
    await sendCommand(phone, 'stop');
    await phone.notifier.schedule(...schedule.mock.calls.findLast(([kind]) => kind === 'status'));
    await phone.getServices().watch.handleTick();
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });

  test('retries a cancellation that failed', async () => {
    silenceConsole('error');
    const phone = await createWatchingPhone();
    jest.spyOn(phone.notifier, 'cancelAll').mockRejectedValueOnce(new Error('cancelAll failed'));
    await sendCommand(phone, 'stop');
    await phone.getServices().watch.handleTick();
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });
});

describe('outputs without a stored watch', () => {
  test.each([
    ['the app opens', reopenApp],
    ['a fix arrives', (phone) => phone.feedFixes(1, INSIDE_M)],
    ['the notification action is pressed', (phone) => phone.pressAcknowledge()],
  ])('are cleared when %s', async (_name, runEvent) => {
    const phone = await createPhoneWithOrphans();
    await runEvent(phone);
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });

  test('stay until a read has succeeded', async () => {
    silenceConsole('error');
    const phone = await createPhoneWithOrphans();
    phone.state.setState({ storageFault: 'open' });
    await phone.feedFixes(1, INSIDE_M);
    await phone.pressAcknowledge();
    expect(getOutputs(phone)).toMatchObject({ isLocating: true, scheduledKinds: ['watchdog'] });
  });
});
