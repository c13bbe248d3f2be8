import { DEFAULT_SETUP } from '../../../src/lib/lastSetup';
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

const BREAK_ENGINE_STATE = "UPDATE EngineState SET json = '{'";

beforeEach(() => {
  silenceConsole('error');
});

async function createDamagedPhone(...statements) {
  const phone = await createWatchingPhone();
  await phone.feedFixes(2, INSIDE_M);
  phone.killProcess();
  for (const statement of statements) phone.sqlite.selectRows(statement);
  return phone;
}

const createUnreadablePhone = () => createDamagedPhone(BREAK_ENGINE_STATE, "UPDATE Watch SET radiusM = 'damaged'");

describe.each([
  "UPDATE EngineState SET json = json_remove(json, '$.breaches')",
  "UPDATE EngineState SET json = json_remove(json, '$.settings.boatLengthM')",
  BREAK_ENGINE_STATE,
  'DELETE FROM EngineState',
  "UPDATE Watch SET zonesJson = 'x'",
])('after %s', (statement) => {
  test('a drag sounds at the fifth fix, with a new runtime for each', async () => {
    const phone = await createDamagedPhone(statement);
    phone.enterHeadlessMode();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([35]);
  });

  test('a notification tells the user', async () => {
    const phone = await createDamagedPhone(statement);
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone, 'reminder')).toMatchObject([{ title: 'Watch restored' }]);
  });
});

test('a rebuilt watch logs new alarms beside its earlier ones', async () => {
  const phone = await createWatchingPhone();
  await phone.feedFixes(5, OUTSIDE_M);
  phone.killProcess();
  phone.sqlite.selectRows(BREAK_ENGINE_STATE);
  await phone.feedFixes(5, OUTSIDE_M);
  expect(countRows(phone, "AlarmEvent WHERE kind = 'drag'")).toBe(2);
});

describe('a watch that cannot be rebuilt', () => {
  test('sounds the watchdog although fixes arrive', async () => {
    const phone = await createUnreadablePhone();
    await phone.feedFixes(12, INSIDE_M);
    expect(listSoundTimesS(phone, 'watchdog')).toEqual([70]);
  });

  test('keeps its watchdog when the app opens', async () => {
    const phone = await createUnreadablePhone();
    await reopenApp(phone);
    expect(getOutputs(phone).scheduledKinds).toContain('watchdog');
  });

  test('can be stopped', async () => {
    const phone = await createUnreadablePhone();
    await sendCommand(phone, 'stop');
    expect(getOutputs(phone)).toEqual(NO_OUTPUTS);
    expect(getStoredStatus(phone)).toBe('ended');
  });

  test('is replaced by a new watch', async () => {
    const phone = await createUnreadablePhone();
    await phone.startWatch();
    await reopenApp(phone);
    expect(phone.getWatch()).not.toBeNull();
  });
});

test('a damaged swing history starts again without a fault', async () => {
  const phone = await createDamagedPhone("UPDATE SwingHistory SET json = '[1]'");
  await phone.feedFixes(61, INSIDE_M);
  expect(listFaults(phone)).toEqual([]);
});

test('damaged form values fall back to their defaults', async () => {
  const phone = await createDamagedPhone("REPLACE INTO AppValue VALUES ('lastSetup', '{')");
  await reopenApp(phone);
  expect(phone.getServices().stores.watch.getState().lastSetup).toEqual(DEFAULT_SETUP);
});

test('only the damaged setting falls back to its default', async () => {
  const phone = await createWatchingPhone();
  await phone.getServices().settings.updateSettings({ units: 'feet', consecutiveFixes: 3 });
  phone.sqlite.selectRows("UPDATE Settings SET consecutiveFixes = 'many'");
  await reopenApp(phone);
  expect(phone.getServices().settings.getSettings()).toMatchObject({ units: 'feet', consecutiveFixes: 5 });
});

test.each(['anchorDrop', 'volumeBeforeAlarm', 'photoPickTarget'])('the app opens with a damaged %s', async (key) => {
  const phone = await createDamagedPhone(`REPLACE INTO AppValue VALUES ('${key}', 'null')`);
  await sendCommand(phone, 'stop');
  await reopenApp(phone);
  expect(listFaults(phone)).toEqual([]);
});

test('a rejected record blocks no other', async () => {
  const phone = await createDamagedPhone('CREATE UNIQUE INDEX OnlyOneKind ON WatchChange (watchId)');
  await sendCommand(phone, 'pause', { reason: 'pause' });
  await phone.feedFixes(2, INSIDE_M);
  expect(countRows(phone, 'TrackPoint')).toBe(5);
});
