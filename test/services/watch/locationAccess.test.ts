import { FULL_ACCESS } from '../../../dev/fakes/phoneState';
import { reopenApp } from '../../support/phoneFaults';
import { getStoredStatus, listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M } from '../../support/watchConstants';

beforeEach(() => {
  silenceConsole('error');
});

describe.each([
  [{ foreground: 'blocked', background: 'blocked' }, 'no longer allowed'],
  [{ background: 'blocked' }, 'no longer allowed'],
  [{ isPrecise: false }, 'no longer allowed'],
  [{ isServiceEnabled: false }, 'switched off'],
])('after access changes to %p', (accessChange, causeText) => {
  const expectedNotifications = [{ sound: 'siren', body: expect.stringContaining(causeText) }];

  async function createPhoneWithoutAccess() {
    const phone = await createWatchingPhone();
    phone.state.setState({ access: { ...FULL_ACCESS, ...accessChange } });
    return phone;
  }

  test('opening the app sounds the blind alarm with the cause', async () => {
    const phone = await createPhoneWithoutAccess();
    await reopenApp(phone);
    expect(listPresented(phone, 'blind')).toMatchObject(expectedNotifications);
  });

  test('an error of the location task sounds the blind alarm with the cause', async () => {
    const phone = await createPhoneWithoutAccess();
    await phone.fixSource.deliverError(new Error('location denied'));
    expect(listPresented(phone, 'blind')).toMatchObject(expectedNotifications);
  });

  test('the open app sounds the blind alarm with the cause once the fix is stale', async () => {
    const phone = await createPhoneWithoutAccess();
    phone.advanceTime(16_000);
    await phone.getServices().watch.handleTick();
    expect(listPresented(phone, 'blind')).toMatchObject(expectedNotifications);
  });
});

test('the watchdog sounds when revoking the permission kills the process', async () => {
  const phone = await createWatchingPhone();
  phone.state.setState({ access: { ...FULL_ACCESS, foreground: 'blocked' } });
  phone.killProcess();
  await phone.feedFixes(12, INSIDE_M);
  expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
});

test('an error of the location task with access intact raises no alarm', async () => {
  const phone = await createWatchingPhone();
  await phone.fixSource.deliverError(new Error('transient failure'));
  expect(getStoredStatus(phone)).toBe('active');
});

test('each return to the foreground starts the location task again', async () => {
  const phone = await createWatchingPhone();
  const startBackgroundUpdates = jest.spyOn(phone.fixSource, 'startBackgroundUpdates');
  await phone.getServices().foreground.refreshApp();
  await phone.getServices().foreground.refreshApp();
  expect(startBackgroundUpdates).toHaveBeenCalledTimes(2);
});

test('the location task starts when location is switched on with the app in the foreground', async () => {
  const phone = await createWatchingPhone();
  await phone.fixSource.stopBackgroundUpdates();
  phone.state.setState({ access: { ...FULL_ACCESS, isServiceEnabled: false } });
  phone.advanceTime(120_000);
  await reopenApp(phone);

  phone.state.setState({ access: FULL_ACCESS });
  await phone.getServices().watch.handleTick();
  await phone.feedFixes(1, INSIDE_M);
  expect(getStoredStatus(phone)).toBe('active');
});

test('a readiness check that never resolves does not block the watch', async () => {
  const phone = await createWatchingPhone();
  jest.spyOn(phone.volume, 'isMuted').mockReturnValue(new Promise(() => undefined));
  void phone.getServices().foreground.refreshApp();
  await phone.feedFixes(5, 60);
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});
