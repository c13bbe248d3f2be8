import { HOUR_MS } from '../../../src/lib/time';
import { failDevice, rebootPhone, sendCommand } from '../../support/phoneFaults';
import { getOutputs, listFaults, listSoundTimesS, NO_OUTPUTS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createHeadlessPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const getLoopingKind = (phone) => phone.notifier.audio.getLoopingNotification()?.kind ?? null;

describe('the alarm notification', () => {
  test('sounds on the alarm stream during Do Not Disturb', async () => {
    const phone = await createHeadlessPhone();
    phone.state.setState({ isDoNotDisturbOn: true });
    await phone.feedFixes(5, OUTSIDE_M);
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'drag', stream: 'alarm', isLowered: false }]);
  });

  test('is restarted by new runtimes only outside the cooldown', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(31, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25, 90, 155]);
  });

  test("loops again after another app's notification ended the loop", async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    phone.notifier.audio.interruptLoop();
    await phone.feedFixes(13, OUTSIDE_M);
    expect(getLoopingKind(phone)).toBe('drag');
  });

  test('keeps looping when a warning and then a second alarm are raised', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(12, OUTSIDE_M);
    for (const levelPct of [20, 20, 9, 9, 9, 9]) {
      phone.state.setState({ battery: { levelPct, isCharging: false } });
      await phone.feedFixes(1, OUTSIDE_M);
      expect(getLoopingKind(phone)).toBe('drag');
    }
  });

  test('is not restarted at a lowered volume for an approach warning', async () => {
    const phone = await createHeadlessPhone();
    phone.state.setState({ battery: { levelPct: 9, isCharging: false } });
    await phone.feedFixes(1, INSIDE_M);
    await phone.feedFixes(6, 35);
    expect(listSoundTimesS(phone, 'battery')).toEqual([5]);
  });

  test('stops when the alarm is acknowledged in the app', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await sendCommand(phone, 'acknowledge', { kinds: ['drag'] });
    expect(getLoopingKind(phone)).toBeNull();
  });
});

describe('the watchdog', () => {
  test('loops at full volume for an hour, and its backstop never sounds', async () => {
    const phone = await createHeadlessPhone();
    await phone.advanceTimeWithDeliveries(HOUR_MS);
    expect(getLoopingKind(phone)).toBe('watchdog');
    expect(phone.soundedNotifications.filter(({ stream, isLowered }) => stream !== 'alarm' || isLowered)).toEqual([]);
  });

  test('after a pause is not ended by its backstop', async () => {
    const phone = await createHeadlessPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    await phone.advanceTimeWithDeliveries(HOUR_MS);
    expect(new Set(phone.soundedNotifications.map(({ stream }) => stream))).toEqual(new Set(['alarm']));
  });

  test('passes to the repeating backstop after 2 minutes if the app cannot start', async () => {
    const phone = await createHeadlessPhone();
    phone.advanceTime(540_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60, 180, 360, 540]);
  });

  test('loops at boot if it fell due while the phone was off', async () => {
    const phone = await createHeadlessPhone();
    await rebootPhone(phone, HOUR_MS);
    expect(getLoopingKind(phone)).toBe('watchdog');
  });

  test('stops looping at the next fix', async () => {
    const phone = await createHeadlessPhone();
    await phone.advanceTimeWithDeliveries(200_000);
    await phone.feedFixes(1, INSIDE_M);
    expect(getLoopingKind(phone)).toBeNull();
  });

  describe('with a delivery that is reported late', () => {
    async function createPhoneWithPendingDelivery() {
      const phone = await createWatchingPhone();
      phone.clock.advanceTime(60_000);
      const [reportDelivery] = phone.notifier.presentDueNotifications();
      return { phone, reportDelivery };
    }

    test('stays cancelled after Stop', async () => {
      const { phone, reportDelivery } = await createPhoneWithPendingDelivery();
      await sendCommand(phone, 'stop');
      await reportDelivery();
      expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
    });

    test('stays silent during a pause', async () => {
      const { phone, reportDelivery } = await createPhoneWithPendingDelivery();
      await sendCommand(phone, 'pause', { reason: 'pause' });
      await reportDelivery();
      phone.advanceTime(600_000);
      expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
    });
  });
});

describe.each(['loop', 'standard'])('when the %s library rejects every call', (libraryName) => {
  async function createPhoneWithFailingLibrary() {
    silenceConsole('error');
    const phone = await createWatchingPhone();
    const library = phone.notifier.libraries[libraryName];
    await library.cancelAll();
    for (const name of ['schedule', 'cancel', 'dismiss', 'listScheduledIds']) failDevice(library, name);
    return phone;
  }

  test('the alarm notification sounds', async () => {
    const phone = await createPhoneWithFailingLibrary();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
  });

  test('the watchdog sounds 60 s after the last fix and repeats', async () => {
    const phone = await createPhoneWithFailingLibrary();
    await phone.feedFixes(20, INSIDE_M);
    await phone.advanceTimeWithDeliveries(130_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([160, expect.any(Number)]);
  });

  test('a pause stays silent', async () => {
    const phone = await createPhoneWithFailingLibrary();
    await phone.feedFixes(1, INSIDE_M);
    await sendCommand(phone, 'pause', { reason: 'pause' });
    phone.advanceTime(600_000);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test('the user is told', async () => {
    const phone = await createPhoneWithFailingLibrary();
    await phone.feedFixes(1, INSIDE_M);
    expect(listFaults(phone)).toEqual(['notification']);
  });
});

test('a loop that can no longer be postponed does not sound while fixes arrive', async () => {
  silenceConsole('error');
  const phone = await createWatchingPhone();
  failDevice(phone.notifier.libraries.loop, 'schedule');
  await phone.feedFixes(20, INSIDE_M);
  expect(phone.soundedNotifications).toEqual([]);
});
