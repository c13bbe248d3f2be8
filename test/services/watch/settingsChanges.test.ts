import { sendCommand } from '../../support/phoneFaults';
import { listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

async function changeSettings(phone, changes) {
  const { foreground, settings, watch } = phone.getServices();
  const unsubscribe = foreground.subscribeToChanges();
  await settings.updateSettings(changes);
  // The tick is queued behind the change.
  await watch.handleTick();
  unsubscribe();
}

describe('a setting that changes during a watch', () => {
  test('converts the status notification to feet at once', async () => {
    const phone = await createWatchingPhone();
    await changeSettings(phone, { units: 'feet' });
    expect(listPresented(phone, 'status')[0].title).toMatch(/^Room left 164\sft$/);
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
    expect(phone.sqlite.selectRows('SELECT boatLengthM FROM WatchChange ORDER BY id DESC LIMIT 1')).toEqual([
      { boatLengthM: 14 },
    ]);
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
