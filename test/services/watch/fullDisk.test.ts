import { getFaultKey } from '../../../src/i18n/describeFault';
import { createWatchRecorder, MAX_BACKLOG_RECORD_COUNT } from '../../../src/services/watch/watchRecorder';
import { reopenApp, sendCommand, startKillableProcess } from '../../support/phoneFaults';
import { countRows, getOutputs, listFaults, listSoundTimesS, NO_OUTPUTS } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

beforeEach(() => {
  silenceConsole('error');
});

const fillDisk = (phone) => phone.state.setState({ storageFault: 'write' });
const freeDisk = (phone) => phone.state.setState({ storageFault: 'none' });
const listStoredStatuses = (phone) => phone.sqlite.selectRows('SELECT state FROM Watch').map(({ state }) => state);

async function createPhoneStartedOnFullDisk() {
  const phone = await createTestPhone();
  await reopenApp(phone);
  fillDisk(phone);
  await phone.startWatch();
  return phone;
}

async function createPhoneStoppedOnFullDisk() {
  const phone = await createWatchingPhone();
  await phone.feedFixes(5, OUTSIDE_M);
  fillDisk(phone);
  await sendCommand(phone, 'stop');
  return phone;
}

test('a tick costs as many statements after an hour as after 5 minutes', async () => {
  const phone = await createWatchingPhone();
  const { openDatabase } = phone;
  const statements = [];
  phone.openDatabase = async () => {
    const connection = await openDatabase();
    return { ...connection, run: (sql, parameters) => statements.push(sql) && connection.run(sql, parameters) };
  };
  await reopenApp(phone);
  fillDisk(phone);
  async function countTickStatementsAfter(fixCount) {
    await phone.feedFixes(fixCount, INSIDE_M);
    statements.length = 0;
    await phone.getServices().watch.handleTick();
    return statements.length;
  }
  const earlyCount = await countTickStatementsAfter(60);
  expect(await countTickStatementsAfter(660)).toBe(earlyCount);
});

test('the backlog stays within its bound', async () => {
  const phone = await createWatchingPhone();
  const state = phone.getWatch();
  const recorder = createWatchRecorder(phone.getServices(), state, true);
  const records = [{ type: 'trackPoint', fix: state.fix }];
  for (let index = 0; index <= MAX_BACKLOG_RECORD_COUNT; index += 1) recorder.addTransition({ state, records });
  while (recorder.hasBacklog()) await recorder.saveBacklog();
  expect(countRows(phone, 'TrackPoint')).toBeLessThanOrEqual(MAX_BACKLOG_RECORD_COUNT);
});

describe('a watch that starts on a full disk', () => {
  test('sounds for a drag', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
  });

  test('is silent while the boat holds', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    await phone.feedFixes(40, INSIDE_M);
    expect(phone.soundedNotifications).toEqual([]);
  });

  test('sounds the watchdog after a kill, although fixes arrive', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    phone.enterHeadlessMode();
    await phone.feedFixes(12, INSIDE_M);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([60]);
  });

  test('is shown as lost after a kill', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    await reopenApp(phone);
    expect(phone.getServices().stores.watch.getState().isWatchLost).toBe(true);
  });

  test('is saved whole once writes succeed', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    await phone.feedFixes(300, INSIDE_M);
    freeDisk(phone);
    await phone.feedFixes(2, INSIDE_M);
    expect(countRows(phone, 'TrackPoint')).toBe(303);
  });

  test('has no fault once writes succeed', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    freeDisk(phone);
    await phone.feedFixes(1, INSIDE_M);
    expect(listFaults(phone)).toEqual([]);
  });

  test('is not shown as lost after Stop and a kill', async () => {
    const phone = await createPhoneStartedOnFullDisk();
    await sendCommand(phone, 'stop');
    await reopenApp(phone);
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });
});

describe('after a kill, the watchdog sounds for an unsaved', () => {
  async function expectWatchdogAfterKill(phone, type, fields) {
    fillDisk(phone);
    await sendCommand(phone, type, fields);
    phone.killProcess();
    await phone.feedFixes(12, INSIDE_M);
    expect(listSoundTimesS(phone, 'watchdog')).toHaveLength(1);
  }

  test.each([
    ['pause', { reason: 'pause' }],
    ['goAshore', { durationMs: 3_600_000 }],
  ])('end of %s', async (type, fields) => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, type, fields);
    await expectWatchdogAfterKill(phone, 'resume');
  });

  test('change of the circle', async () => {
    const phone = await createWatchingPhone();
    await expectWatchdogAfterKill(phone, 'editCircle', { circle: { ...phone.getWatch().circle, radiusM: 20 } });
  });
});

describe('a Stop that could not be saved', () => {
  test('holds after two restarts on a disk that is still full', async () => {
    const phone = await createPhoneStoppedOnFullDisk();
    await reopenApp(phone);
    await reopenApp(phone);
    expect(phone.getWatch()).toBeNull();
    expect(phone.soundPlayer.getLoopingSoundId()).toBeNull();
  });

  test('holds after a kill at any point of the next start of the app', async () => {
    for (let callCount = 0; ; callCount += 1) {
      const phone = await createPhoneStoppedOnFullDisk();
      const { services, runUntilKilled } = startKillableProcess(phone);
      if (!(await runUntilKilled(callCount, () => services.watch.resumeWatch()))) return;
      await reopenApp(phone);
      expect(phone.getWatch()).toBeNull();
    }
  });

  test('is saved by a later process', async () => {
    const phone = await createPhoneStoppedOnFullDisk();
    freeDisk(phone);
    await reopenApp(phone);
    expect(listStoredStatuses(phone)).toEqual(['ended']);
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
  });

  test('is saved with the next watch, which also began on the full disk', async () => {
    const phone = await createPhoneStoppedOnFullDisk();
    await phone.startWatch();
    freeDisk(phone);
    await phone.feedFixes(1, INSIDE_M);
    expect(listStoredStatuses(phone)).toEqual(['ended', 'active']);
  });
});

test.each(['storage', 'storageFull'])('the %s message names no watch while none runs', async (kind) => {
  const { t } = (await createTestPhone()).getServices().settings.getTranslator();
  expect(t(getFaultKey(kind, false))).not.toMatch(/watch/i);
});
