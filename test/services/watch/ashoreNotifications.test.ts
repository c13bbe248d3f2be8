import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import { sendCommand } from '../../support/phoneFaults';
import { listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { createWatchingIphone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const listSounds = (phone) =>
  phone.soundedNotifications.map(({ kind, sound, elapsedMs }) => ({ kind, sound, timeS: elapsedMs / 1000 }));

describe.each([
  ['Android', createWatchingPhone],
  ['iOS', createWatchingIphone],
])('on %s', (_name, createPhone) => {
  /** The phone has left the circle, and 30 s have passed. */
  async function createPhoneAshore(durationMs = HOUR_MS) {
    const phone = await createPhone();
    phone.enterHeadlessMode();
    await sendCommand(phone, 'goAshore', { durationMs });
    await phone.feedFixes(6, OUTSIDE_M);
    return phone;
  }

  describe('with no JavaScript running', () => {
    test('missing fixes sound nothing before the time to be back', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(59 * MINUTE_MS);
      expect(listSounds(phone)).toEqual([]);
    });

    test('it chimes at the time to be back, and sounds the alarm 10 minutes later', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(70 * MINUTE_MS);
      expect(listSounds(phone)).toEqual([
        { kind: 'overdue', sound: 'chime', timeS: 3610 },
        { kind: 'overdue', sound: 'siren', timeS: 4210 },
      ]);
    });

    test('the alarm repeats', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(80 * MINUTE_MS);
      expect(listSoundTimesS(phone, 'overdue').length).toBeGreaterThan(8);
    });

    test('the notifications say that the boat is not watched', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(70 * MINUTE_MS);
      const expectedNotification = { body: expect.stringContaining('not watched') };
      expect(phone.soundedNotifications).toMatchObject([expectedNotification, expectedNotification]);
    });

    test('a phone that has not left sounds the watchdog 60 s after the watch re-arms', async () => {
      const phone = await createPhone();
      await sendCommand(phone, 'goAshore', { durationMs: HOUR_MS });
      phone.advanceTime(16 * MINUTE_MS);
      expect(listSounds(phone)).toEqual([{ kind: 'watchdog', sound: 'siren', timeS: 960 }]);
    });

    test('more time moves the chime', async () => {
      const phone = await createPhoneAshore();
      await sendCommand(phone, 'extendAway', { durationMs: HOUR_MS });
      phone.advanceTime(2 * HOUR_MS);
      expect(listSoundTimesS(phone, 'overdue')).toEqual([7210]);
    });

    test('a forward clock step that was reversed leaves the chime at its time', async () => {
      const phone = await createPhoneAshore(3 * HOUR_MS);
      for (const stepMs of [HOUR_MS, -HOUR_MS]) {
        phone.clock.stepClock(stepMs);
        await phone.feedFixes(1, OUTSIDE_M);
      }
      phone.advanceTime(3 * HOUR_MS);
      expect(listSoundTimesS(phone, 'overdue')).toEqual([10_810]);
    });

    test('the action of the alarm silences it for 2 minutes', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(70 * MINUTE_MS);
      await phone.pressAcknowledge();
      phone.advanceTime(130_000);
      expect(listSoundTimesS(phone, 'overdue')).toEqual([3610, 4210, 4360]);
    });

    test('the action of the chime leaves the alarm scheduled', async () => {
      const phone = await createPhoneAshore();
      phone.advanceTime(HOUR_MS);
      await phone.pressAcknowledge();
      phone.advanceTime(10 * MINUTE_MS);
      expect(listSoundTimesS(phone, 'overdue')).toEqual([3610, 4210]);
    });
  });

  test('while fixes arrive, the chime and the alarm each come from the app alone', async () => {
    const phone = await createPhoneAshore(MINUTE_MS);
    await phone.feedFixes(140, OUTSIDE_M);
    expect(listSounds(phone).slice(0, 2)).toEqual([
      { kind: 'overdue', sound: 'chime', timeS: 60 },
      { kind: 'overdue', sound: 'siren', timeS: 660 },
    ]);
    expect(phone.soundedNotifications.filter(({ trigger }) => trigger)).toEqual([]);
  });

  test('a fix after the scheduled chime does not chime again', async () => {
    const phone = await createPhoneAshore();
    phone.advanceTime(HOUR_MS);
    await phone.feedFixes(1, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'overdue')).toEqual([3610]);
    expect(phone.soundPlayer.playedOnceIds).toEqual([]);
  });

  test('the return aboard chimes once', async () => {
    const phone = await createPhoneAshore();
    await phone.feedFixes(60, INSIDE_M);
    expect(listSounds(phone)).toMatchObject([{ kind: 'rearmed', sound: 'chime' }]);
  });

  test('the return aboard leaves only the 60 s watchdog', async () => {
    const phone = await createPhoneAshore();
    await phone.feedFixes(26, INSIDE_M);
    expect(phone.notifier.listScheduled()).toMatchObject([{ kind: 'watchdog', trigger: { delayS: 60 } }]);
  });

  test('ending the time ashore removes a chime that fired with no JavaScript running', async () => {
    const phone = await createPhoneAshore();
    phone.advanceTime(70 * MINUTE_MS);
    await sendCommand(phone, 'resume');
    expect(listPresented(phone, 'overdue')).toEqual([]);
  });
});
