import { HOUR_MS } from '../../../src/lib/time';
import { addEntry, createAlarmRecord, failStatements } from '../../support/logFixtures';
import { countRows } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone } from '../../support/testPhone';
import { START_TIME_MS } from '../../support/watchConstants';

const TABLES = ['LogEntry', 'Watch', 'TrackPoint', 'AlarmEvent', 'WatchChange', 'Photo'];

let phone;
let log;

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
  const startedAtMs = START_TIME_MS - 10 * HOUR_MS;
  const records = [createAlarmRecord('drag', startedAtMs + HOUR_MS)];
  await addEntry(phone, 'a', { startedAtMs, durationMs: 8 * HOUR_MS, records, photoCount: 2 });
});

async function interruptDeletion() {
  silenceConsole('warn');
  failStatements(phone, 'run', /^DELETE FROM TrackPoint/, 1);
  await log.deleteEntry('a');
  phone.killProcess();
}

test('removes every row and file of the entry', async () => {
  await log.deleteEntry('a');
  expect(TABLES.filter((table) => countRows(phone, table) > 0)).toEqual([]);
  expect(phone.files.storedPhotos.size).toBe(0);
});

test('leaves other entries unchanged', async () => {
  await addEntry(phone, 'b', { photoCount: 1 });
  const expectedEntry = await log.readEntry('b');
  await log.deleteEntry('a');
  expect(await log.readEntry('b')).toEqual(expectedEntry);
  expect([...phone.files.storedPhotos.keys()]).toEqual([expectedEntry.firstPhotoPath]);
});

test('refuses the entry of the running watch', async () => {
  await phone.startWatch();
  const { logEntryId } = phone.getWatch();
  await expect(log.deleteEntry(logEntryId)).rejects.toThrow('is running');
  expect(await log.readEntry(logEntryId)).not.toBeNull();
});

test('keeps the entry unchanged if nothing can be written', async () => {
  const expectedEntry = await log.readEntry('a');
  phone.state.setState({ storageFault: 'write' });
  await expect(log.deleteEntry('a')).rejects.toThrow('SQLITE_FULL');
  expect(await log.readEntry('a')).toEqual(expectedEntry);
  expect(phone.files.storedPhotos.size).toBe(2);
});

test('shows no half-deleted entry after an interruption', async () => {
  await interruptDeletion();
  expect(countRows(phone, 'TrackPoint')).toBeGreaterThan(0);
  expect(await phone.getServices().log.listEntries()).toEqual([]);
  expect(await phone.getServices().log.readEntry('a')).toBeNull();
});

test('finishes an interrupted deletion in the next maintenance', async () => {
  await interruptDeletion();
  await phone.getServices().log.runMaintenance();
  expect(TABLES.filter((table) => countRows(phone, table) > 0)).toEqual([]);
  expect(phone.files.storedPhotos.size).toBe(0);
});
