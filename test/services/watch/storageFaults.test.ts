import { LAST_SETUP } from '../../../src/lib/db/storedValues';
import { reopenApp, sendCommand } from '../../support/phoneFaults';
import {
  countRows,
  getOutputs,
  getStoredStatus,
  listFaults,
  listPresented,
  listSoundTimesS,
  NO_OUTPUTS,
} from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

beforeEach(() => {
  silenceConsole('error');
  silenceConsole('warn');
});

async function createPhoneWithFault(storageFault) {
  const phone = await createWatchingPhone();
  phone.state.setState({ storageFault });
  if (storageFault === 'open') phone.killProcess();
  return phone;
}

describe('while writes fail', () => {
  test('a drag sounds on both paths', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
    expect(phone.soundPlayer.getLoopingSoundId()).toBe('siren');
  });

  test('the fault is a full disk', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(1, INSIDE_M);
    expect(listFaults(phone)).toEqual(['storageFull']);
  });

  test('the status notification says what is at risk', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone, 'status')[0].body).toContain('this watch is not being saved');
  });

  test.each([3, 5, 10])('a long-lived runtime that counts %i fixes postpones the watchdog', async (fixCount) => {
    const phone = await createWatchingPhone();
    await phone.getServices().settings.updateSettings({ consecutiveFixes: fixCount });
    await reopenApp(phone);
    phone.state.setState({ storageFault: 'write' });
    await phone.feedFixes(30, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test.each([1, 2, 4])('runtimes that each live for %i fixes let the watchdog sound', async (fixCount) => {
    const phone = await createPhoneWithFault('write');
    while (phone.clock.getElapsedMs() < 60_000) {
      phone.killProcess();
      await phone.feedFixes(fixCount, OUTSIDE_M);
    }
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
  });

  test('an acknowledged watchdog returns with a new runtime for each fix', async () => {
    const phone = await createPhoneWithFault('write');
    phone.enterHeadlessMode();
    await phone.feedFixes(12, OUTSIDE_M);
    await phone.pressAcknowledge();
    await phone.feedFixes(24, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'watchdog').length).toBeGreaterThan(1);
  });

  test('an acknowledgement silences the alarm', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.pressAcknowledge();
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('Stop leaves only the silent reminder to free some storage', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(5, OUTSIDE_M);
    await sendCommand(phone, 'stop');
    expect(getOutputs(phone)).toEqual({ ...NO_OUTPUTS, scheduledKinds: ['reminder'] });
  });
});

describe('once writes succeed again', () => {
  test('the next fix writes every record that failed', async () => {
    const phone = await createPhoneWithFault('write');
    await phone.feedFixes(5, OUTSIDE_M);
    phone.state.setState({ storageFault: 'none' });
    await phone.feedFixes(1, OUTSIDE_M);
    expect(countRows(phone, 'TrackPoint')).toBe(7);
    expect(countRows(phone, "AlarmEvent WHERE kind = 'drag'")).toBe(1);
  });

  test.each([
    ['pause', 'paused'],
    ['stop', 'ended'],
  ])('the next tick writes a %s that failed', async (type, expectedStatus) => {
    const phone = await createPhoneWithFault('write');
    await sendCommand(phone, type, { reason: 'pause' });
    phone.state.setState({ storageFault: 'none' });
    await phone.getServices().watch.handleTick();
    expect(getStoredStatus(phone)).toBe(expectedStatus);
  });

  test('a new watch can start after a Stop that failed', async () => {
    const phone = await createPhoneWithFault('write');
    await sendCommand(phone, 'stop');
    phone.state.setState({ storageFault: 'none' });
    await phone.startWatch();
    expect(phone.sqlite.selectRows('SELECT state FROM Watch')).toEqual([{ state: 'ended' }, { state: 'active' }]);
  });
});

test('an error in the engine is not reported as a storage fault', async () => {
  const phone = await createWatchingPhone();
  await phone.deliverFixes([null]);
  expect(listFaults(phone)).toEqual(['internal']);
});

test('the app opens on its running watch if the last setup cannot be read', async () => {
  const phone = await createWatchingPhone();
  jest.spyOn(LAST_SETUP, 'read').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await phone.getServices().foreground.openApp();
  expect(listFaults(phone)).toEqual(['storage']);
});

describe('while the database will not open', () => {
  test('the watchdog sounds although fixes arrive', async () => {
    const phone = await createPhoneWithFault('open');
    await phone.feedFixes(12, INSIDE_M);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
  });

  test('opening the app clears nothing as an orphan', async () => {
    const phone = await createPhoneWithFault('open');
    await expect(reopenApp(phone)).rejects.toThrow('SQLITE_CANTOPEN');
    expect(getOutputs(phone)).toMatchObject({ isLocating: true, scheduledKinds: ['watchdog'] });
  });

  test('the same runtime continues the watch once it opens', async () => {
    const phone = await createPhoneWithFault('open');
    await phone.feedFixes(2, INSIDE_M);
    phone.state.setState({ storageFault: 'none' });
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([35]);
  });

  test('the user can still stop all outputs', async () => {
    const phone = await createPhoneWithFault('open');
    await phone.getServices().watch.stopAllOutputs();
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });
});
