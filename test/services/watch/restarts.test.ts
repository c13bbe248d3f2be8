import { HOUR_MS } from '../../../src/lib/time';
import { rebootPhone, reopenApp, sendCommand } from '../../support/phoneFaults';
import { countRows, getOutputs, getStoredStatus, listSoundTimesS } from '../../support/phoneQueries';
import { createHeadlessPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

describe('a kill', () => {
  test('during an outside count does not delay the alarm', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(3, OUTSIDE_M);
    phone.killProcess();
    await phone.feedFixes(2, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
  });

  test('during an alarm leaves it to sound at the next fix, even one inside', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    phone.killProcess();
    await phone.feedFixes(1, INSIDE_M);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('during an alarm leaves it to sound when the app opens', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await reopenApp(phone);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('during an alarm leaves the watchdog to sound if no fix follows', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    phone.killProcess();
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([85]);
  });

  test('during a silence neither shortens nor extends it', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    await phone.feedFixes(10, OUTSIDE_M);
    phone.killProcess();
    await phone.feedFixes(14, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25, 145]);
  });

  test('during a pause neither shortens nor extends it', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    await phone.feedFixes(100, OUTSIDE_M);
    phone.killProcess();
    await phone.feedFixes(264, OUTSIDE_M);
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'drag', elapsedMs: 1_820_000 }]);
  });
});

describe('a reboot', () => {
  test.each([20_000, 150_000, HOUR_MS])('of %i ms is followed by the watchdog within 60 s', async (downtimeMs) => {
    const phone = await createWatchingPhone();
    await rebootPhone(phone, downtimeMs);
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')[0]).toBe(Math.max(60, downtimeMs / 1000));
  });

  test('that outlasts a pause is followed by the watchdog within 60 s', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    await rebootPhone(phone, 2_130_000);
    phone.advanceTime(60_000);
    expect(listSoundTimesS(phone, 'watchdog')[0]).toBe(2130);
  });

  test('that outlasts the whole watchdog series of a pause is still followed by the watchdog', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    await rebootPhone(phone, HOUR_MS);
    phone.advanceTime(HOUR_MS);
    expect(listSoundTimesS(phone, 'watchdog')).not.toEqual([]);
  });

  test('leaves a watch that detects a drag once the app is opened', async () => {
    const phone = await createWatchingPhone();
    await rebootPhone(phone, 150_000);
    await reopenApp(phone);
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([175]);
  });

  test('is logged as a blind alarm with its true time', async () => {
    const phone = await createWatchingPhone();
    await rebootPhone(phone, HOUR_MS);
    await reopenApp(phone);
    expect(phone.sqlite.selectRows('SELECT kind, t FROM AlarmEvent')).toEqual([
      { kind: 'blind', t: START_TIME_MS + 60_000 },
    ]);
  });
});

test('a late batch of outside fixes sounds the alarm', async () => {
  const phone = await createWatchingPhone();
  const fixes = Array.from({ length: 6 }, () => {
    phone.advanceTime(5000);
    return phone.createFix(OUTSIDE_M);
  });
  await phone.deliverFixes(fixes);
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

describe.each([HOUR_MS, -HOUR_MS])('with a new runtime for each fix, a clock step of %i ms', (stepMs) => {
  test('does not delay a drag alarm', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(2, OUTSIDE_M);
    phone.clock.stepClock(stepMs);
    await phone.feedFixes(3, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')[0]).toBeLessThanOrEqual(25);
  });

  test('leaves a silent, running watch on a boat that holds', async () => {
    const phone = await createHeadlessPhone();
    phone.clock.stepClock(stepMs);
    await phone.feedFixes(20, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
    expect(getStoredStatus(phone)).toBe('active');
  });

  test('does not delay the watchdog after a pause', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    phone.enterHeadlessMode();
    phone.clock.stepClock(stepMs);
    await phone.feedFixes(1, INSIDE_M);
    phone.advanceTime(1_855_000);
    expect(listSoundTimesS(phone, 'watchdog')[0]).toBeLessThanOrEqual(1860);
  });
});

test('a kill and a backward clock step do not extend a pause that has had only ticks', async () => {
  const phone = await createWatchingPhone();
  await sendCommand(phone, 'pause', { reason: 'pause' });
  phone.advanceTime(1_795_000);
  await phone.getServices().watch.handleTick();
  phone.killProcess();
  phone.clock.stepClock(-HOUR_MS);
  await phone.feedFixes(1, INSIDE_M);
  expect(getStoredStatus(phone)).toBe('active');
});

test('opening the app after a force-stop restores the location task and the watchdog', async () => {
  const phone = await createWatchingPhone();
  await phone.fixSource.stopBackgroundUpdates();
  await phone.notifier.cancelAll();
  await reopenApp(phone);
  expect(getOutputs(phone)).toMatchObject({ isLocating: true, scheduledKinds: ['watchdog'] });
});

test('a long late batch is saved whole by one short-lived runtime', async () => {
  const phone = await createWatchingPhone();
  const fixes = Array.from({ length: 600 }, () => {
    phone.clock.advanceTime(5000);
    return phone.createFix(INSIDE_M);
  });
  phone.enterHeadlessMode();
  await phone.deliverFixes(fixes);
  expect(countRows(phone, 'TrackPoint')).toBe(601);
});
