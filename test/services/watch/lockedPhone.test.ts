import { getStoredStatus, listPresented, listSoundTimesS } from '../../support/phoneQueries';
import { createHeadlessPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M, START_TIME_MS } from '../../support/watchConstants';

test('acceptance check 11: a drag with the app in the background posts the alarm notification and sounds', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(5, OUTSIDE_M);

  expect(listPresented(phone, 'drag')).toMatchObject([{ title: 'Anchor dragging', sound: 'siren' }]);
  expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
});

describe('on a locked Android phone with a new runtime for each fix', () => {
  test('acceptance check 11: the fifth outside fix posts the alarm notification and sounds', async () => {
    const phone = await createHeadlessPhone();
    const playLoop = jest.spyOn(phone.soundPlayer, 'playLoop');
    await phone.feedFixes(5, OUTSIDE_M);

    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
    expect(playLoop).toHaveBeenCalledWith('siren');
  });

  test('the alarm notification keeps looping', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(11, OUTSIDE_M);
    expect(phone.notifier.audio.getLoopingNotification()).toMatchObject({ kind: 'drag' });
  });

  test('a boat that holds makes no sound', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(40, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test('the watchdog sounds 60 s after the last fix and then every 65 s', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(2, INSIDE_M);
    await phone.advanceTimeWithDeliveries(190_000);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([70, 135, 200]);
  });

  test('the next fix logs the blind alarm with its true time', async () => {
    const phone = await createHeadlessPhone();
    phone.advanceTime(600_000);
    await phone.feedFixes(1, INSIDE_M);
    expect(phone.sqlite.selectRows('SELECT kind, t FROM AlarmEvent')).toEqual([
      { kind: 'blind', t: START_TIME_MS + 60_000 },
    ]);
  });

  test('the next fix removes the watchdog notification and returns to active', async () => {
    const phone = await createHeadlessPhone();
    phone.advanceTime(90_000);
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone, 'watchdog')).toEqual([]);
    expect(getStoredStatus(phone)).toBe('active');
  });

  test('inaccurate fixes sound the blind alarm after 2 minutes, and not the watchdog', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(25, INSIDE_M, { accuracyM: 80 });
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'blind', elapsedMs: 125_000 }]);
  });

  test('the notification action silences a drag for 2 minutes', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    await phone.feedFixes(24, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25, 145]);
  });

  test('the notification action removes the alarm notification', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    expect(listPresented(phone).map(({ kind }) => kind)).toEqual(['status']);
  });

  test('the approach warning chimes once', async () => {
    const phone = await createHeadlessPhone();
    await phone.feedFixes(10, 35);
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'approach', sound: 'chime' }]);
  });

  test('a low battery sounds', async () => {
    const phone = await createHeadlessPhone();
    phone.state.setState({ battery: { levelPct: 10, isCharging: false } });
    await phone.feedFixes(1, INSIDE_M);
    expect(phone.soundedNotifications).toMatchObject([{ kind: 'battery', sound: 'siren' }]);
  });

  test('the alarm uses the stored sound and units', async () => {
    const phone = await createWatchingPhone();
    await phone.getServices().settings.updateSettings({ soundId: 'horn', units: 'feet' });
    phone.enterHeadlessMode();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listPresented(phone, 'drag')).toMatchObject([{ sound: 'horn', body: expect.stringMatching(/197\sft/) }]);
  });
});
