import { sendCommand } from '../../support/phoneFaults';
import { listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const getStatusNotification = (phone) => listPresented(phone, 'status')[0];
const formatTime = (phone, timeMs) =>
  phone.getServices().stores.settings.getState().translator.formatDate(timeMs, 'time');

async function changeSettings(phone, changes) {
  const { foreground, settings, watch } = phone.getServices();
  const unsubscribe = foreground.subscribeToChanges();
  await settings.updateSettings(changes);
  // The tick is queued behind the change.
  await watch.handleTick();
  unsubscribe();
}

describe('the status notification', () => {
  test('is one silent notification with the alarm margin', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(2, 20);
    expect(listPresented(phone)).toMatchObject([{ title: expect.stringMatching(/^Room left 30\sm$/), sound: null }]);
  });

  test('gives the distance outside the circle', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(1, OUTSIDE_M);
    expect(getStatusNotification(phone).title).toMatch(/^10\sm outside/);
  });

  test('gives the time of the last usable fix', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(13, INSIDE_M);
    const fixTimeMs = phone.clock.getTimeMs();
    await phone.feedFixes(20, INSIDE_M, { accuracyM: 80 });
    expect(getStatusNotification(phone).body).toBe(`Position at ${formatTime(phone, fixTimeMs)}`);
  });

  test('shows no alarm margin while the watch is blind', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(25, INSIDE_M, { accuracyM: 80 });
    expect(getStatusNotification(phone).title).toBe('No GPS');
  });

  test('gives the end of a pause', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    expect(getStatusNotification(phone).body).toContain(formatTime(phone, phone.clock.getTimeMs() + 1_800_000));
  });

  test('is not posted again while its text is unchanged', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(1, INSIDE_M);
    const notification = getStatusNotification(phone);
    await phone.feedFixes(3, INSIDE_M);
    expect(getStatusNotification(phone)).toBe(notification);
  });
});

describe('a setting that changes during a watch', () => {
  test('converts the status notification to feet at once', async () => {
    const phone = await createWatchingPhone();
    await changeSettings(phone, { units: 'feet' });
    expect(getStatusNotification(phone).title).toMatch(/^Room left 164\sft$/);
  });

  test('shortens the outside count, also after a kill', async () => {
    const phone = await createWatchingPhone();
    await changeSettings(phone, { consecutiveFixes: 3 });
    phone.enterHeadlessMode();
    await phone.feedFixes(3, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([15]);
  });

  test('stores the new boat length with the watch', async () => {
    const phone = await createWatchingPhone();
    await changeSettings(phone, { boatLengthM: 14 });
    expect(phone.sqlite.selectRows('SELECT boatLengthM FROM Watch')).toEqual([{ boatLengthM: 14 }]);
  });

  test('gives the watchdog the new sound at the next fix', async () => {
    const phone = await createWatchingPhone();
    await changeSettings(phone, { soundId: 'horn' });
    await phone.feedFixes(1, INSIDE_M);
    expect(phone.notifier.listScheduled()).toMatchObject([{ sound: 'horn' }]);
  });

  test('gives the watchdog of a pause the new sound at once', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    await changeSettings(phone, { soundId: 'horn' });
    expect(new Set(phone.notifier.listScheduled().map(({ sound }) => sound))).toEqual(new Set(['horn']));
  });
});
