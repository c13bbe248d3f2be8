import { FULL_ACCESS } from '../../../dev/fakes/phoneState';
import { DAY_MS, HOUR_MS } from '../../../src/lib/time';
import { failDevice, rebootPhone, reopenApp } from '../../support/phoneFaults';
import { countRows, getOutputs, listSoundTimesS, NO_OUTPUTS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone } from '../../support/testPhone';

async function createPhoneWithDrop(phoneState = {}) {
  const phone = await createTestPhone();
  phone.state.setState(phoneState);
  await reopenApp(phone);
  await phone.getServices().drop.markDrop(phone.createFix(0));
  return phone;
}

async function countDropFixes(phone) {
  await reopenApp(phone);
  return phone.getServices().stores.watch.getState().drop.fixes.length;
}

test('records the fall-back with a new runtime for each fix', async () => {
  const phone = await createPhoneWithDrop();
  phone.enterHeadlessMode();
  await phone.feedFixes(4, 20);
  expect(await countDropFixes(phone)).toBe(5);
});

test('records no unusable fix', async () => {
  const phone = await createPhoneWithDrop();
  await phone.feedFixes(4, 20, { accuracyM: 80 });
  expect(await countDropFixes(phone)).toBe(1);
});

test('keeps recording after a future-dated fix', async () => {
  const phone = await createPhoneWithDrop();
  await phone.feedFixes(1, 10, { timeMs: phone.clock.getTimeMs() + 600_000 });
  await phone.feedFixes(3, 20);
  expect(await countDropFixes(phone)).toBe(5);
});

test('records the fixes of the open app without background permission', async () => {
  const phone = await createPhoneWithDrop({ access: { ...FULL_ACCESS, background: 'askable' } });
  phone.advanceTime(5000);
  await phone.getServices().drop.recordForegroundFix(phone.createFix(10));
  expect(await countDropFixes(phone)).toBe(2);
  expect(phone.fixSource.isUpdatingInBackground()).toBe(false);
});

test('stops the location task after 30 minutes', async () => {
  const phone = await createPhoneWithDrop();
  phone.advanceTime(1_795_000);
  await phone.feedFixes(1, 20);
  expect(phone.fixSource.isUpdatingInBackground()).toBe(false);
});

test.each([
  ['a kill', (phone) => phone.killProcess()],
  ['a restart of the app', reopenApp],
  ['a reboot', (phone) => rebootPhone(phone, 60_000)],
])('reminds once, 10 minutes after the mark, across %s', async (_name, interruptApp) => {
  const phone = await createPhoneWithDrop();
  await phone.feedFixes(10, 20);
  await interruptApp(phone);
  phone.advanceTime(HOUR_MS);
  expect(phone.soundedNotifications).toMatchObject([{ kind: 'reminder', elapsedMs: 600_000 }]);
});

test('does not remind again when the app opens later', async () => {
  const phone = await createPhoneWithDrop();
  phone.advanceTime(660_000);
  await reopenApp(phone);
  phone.advanceTime(HOUR_MS);
  expect(listSoundTimesS(phone, 'reminder')).toEqual([600]);
});

test('reminds within 10 minutes after a backward clock step', async () => {
  const phone = await createPhoneWithDrop();
  phone.clock.stepClock(-HOUR_MS);
  await reopenApp(phone);
  phone.advanceTime(600_000);
  expect(listSoundTimesS(phone, 'reminder')).toEqual([600]);
});

test('leaves nothing running when the mark is cleared', async () => {
  const phone = await createPhoneWithDrop();
  await phone.getServices().drop.clearDrop();
  await reopenApp(phone);
  expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  expect(phone.getServices().stores.watch.getState().drop).toBeNull();
});

test('keeps a drop that is a day old when the app opens', async () => {
  const phone = await createPhoneWithDrop();
  phone.advanceTime(DAY_MS);
  expect(await countDropFixes(phone)).toBe(1);
});

test('clears a drop that is older than a day when the app opens', async () => {
  const phone = await createPhoneWithDrop();
  phone.advanceTime(DAY_MS + 1000);
  await reopenApp(phone);
  expect(phone.getServices().stores.watch.getState().drop).toBeNull();
});

test('moves the manoeuvre into the log at Start', async () => {
  const phone = await createPhoneWithDrop();
  await phone.feedFixes(3, 20);
  phone.advanceTime(1000);
  await phone.startWatch();
  expect(countRows(phone, 'TrackPoint WHERE t < (SELECT startedAt FROM Watch)')).toBe(4);
});

test('cancels the reminder at Start', async () => {
  const phone = await createPhoneWithDrop();
  await phone.startWatch();
  expect(getOutputs(phone).scheduledKinds).toEqual(['watchdog']);
});

test('keeps the reminder and the recording, and no watchdog, when Start fails', async () => {
  const phone = await createPhoneWithDrop();
  silenceConsole('error');
  failDevice(phone.fixSource, 'startBackgroundUpdates');
  await expect(phone.startWatch()).rejects.toThrow('startBackgroundUpdates');
  expect(getOutputs(phone)).toMatchObject({ scheduledKinds: ['reminder'], isLocating: true });
});

test('leaves a fix at 0°, 0° out of the drop track', async () => {
  const phone = await createPhoneWithDrop();
  const expectedCount = await countDropFixes(phone);
  await phone.feedFixes(1, 0, { lat: 0, lon: 0 });
  expect(await countDropFixes(phone)).toBe(expectedCount);
});
