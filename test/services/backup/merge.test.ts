import { MINUTE_MS } from '../../../src/lib/time';
import {
  createBackupFile,
  createControl,
  createRestoredPhone,
  dumpLog,
  pickBackupFile,
  restoreBackupFile,
} from '../../support/backupFiles';
import { addEntry, NO_TEXT } from '../../support/logFixtures';
import { sendCommand } from '../../support/phoneFaults';
import { countRows, listSoundTimesS } from '../../support/phoneQueries';
import { createTestPhone, createWatchingPhone } from '../../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

async function createPhoneWithEntries() {
  const phone = await createTestPhone();
  for (const id of ['first', 'second']) await addEntry(phone, id, { photoCount: 1, text: { notes: 'Original' } });
  return phone;
}

async function editNotes(phone, notes) {
  phone.advanceTime(MINUTE_MS);
  await phone.getServices().log.saveText('first', { ...NO_TEXT, notes });
}

const readNotes = async (phone) => (await phone.getServices().log.readEntry('first')).notes;

/** Aborts at the progress report of number `reportCount`. */
function createCancellingControl(reportCount) {
  const controller = new AbortController();
  let remainingCount = reportCount;
  return createControl({
    signal: controller.signal,
    onProgress: () => (remainingCount -= 1) === 0 && controller.abort(),
  });
}

test('the preview counts what the file holds and what is new', async () => {
  const file = await createBackupFile(await createPhoneWithEntries());
  const phone = await createTestPhone();
  await addEntry(phone, 'first');
  const { preview } = await pickBackupFile(phone, file);
  expect(preview).toMatchObject({ entryCount: 2, photoCount: 2, newEntryCount: 1, updatedEntryCount: 1 });
});

test('restoring into the same log changes nothing', async () => {
  const phone = await createPhoneWithEntries();
  const expectedLog = dumpLog(phone);
  await restoreBackupFile(phone, await createBackupFile(phone));
  expect(dumpLog(phone)).toEqual(expectedLog);
});

test('newer text on the phone is kept', async () => {
  const phone = await createPhoneWithEntries();
  const file = await createBackupFile(phone);
  await editNotes(phone, 'Newer');
  await restoreBackupFile(phone, file);
  expect(await readNotes(phone)).toBe('Newer');
});

test('newer text in the backup replaces older text', async () => {
  const oldPhone = await createPhoneWithEntries();
  const phone = await createRestoredPhone(await createBackupFile(oldPhone));
  await editNotes(oldPhone, 'Newer');
  await restoreBackupFile(phone, await createBackupFile(oldPhone));
  expect(await readNotes(phone)).toBe('Newer');
});

describe('after the old phone, and later the new one, edited different fields', () => {
  let oldPhone;

  beforeEach(async () => {
    oldPhone = await createPhoneWithEntries();
    const newPhone = await createRestoredPhone(await createBackupFile(oldPhone));
    await editNotes(oldPhone, 'Newer');
    newPhone.advanceTime(2 * MINUTE_MS);
    await newPhone.getServices().log.saveText('first', { ...NO_TEXT, placeName: 'Bay', notes: 'Original' });
    await newPhone.getServices().log.saveGround('first', { seabed: 'sand', holding: null });
    await restoreBackupFile(oldPhone, await createBackupFile(newPhone));
  });

  test('each field has its newest value', async () => {
    const entry = await oldPhone.getServices().log.readEntry('first');
    expect(entry).toMatchObject({ placeName: 'Bay', notes: 'Newer', seabed: 'sand' });
  });

  test('a search finds the merged text', async () => {
    expect(await oldPhone.getServices().log.listEntries('bay newer')).toMatchObject([{ id: 'first' }]);
  });
});

test('an entry that is deleted while the backup reads it is saved whole', async () => {
  const phone = await createTestPhone();
  await addEntry(phone, 'first', { durationMs: 85 * MINUTE_MS, photoCount: 1 });
  const expectedLog = dumpLog(phone);
  let deletion;
  const onProgress = () => (deletion ??= phone.getServices().log.deleteEntry('first'));
  await phone.getServices().backup.shareBackup(createControl({ onProgress }));
  const file = Uint8Array.from(Buffer.concat(phone.files.sharedFiles[0].chunks));
  await deletion;
  expect(dumpLog(await createRestoredPhone(file))).toEqual(expectedLog);
});

test('removing another photo during a restore keeps a restored file that has no row yet', async () => {
  const file = await createBackupFile(await createPhoneWithEntries());
  const phone = await createTestPhone();
  const { writeFile } = phone.photoStorage;
  jest.spyOn(phone.photoStorage, 'writeFile').mockImplementation(async (name, bytes) => {
    const path = await writeFile(name, bytes);
    void phone.getServices().log.removePhoto('other');
    await new Promise((resolve) => setImmediate(resolve));
    return path;
  });
  await restoreBackupFile(phone, file);
  expect(phone.files.storedPhotos.size).toBe(2);
});

test('a watch that was running in the backup is restored as ended', async () => {
  const phone = await createRestoredPhone(await createBackupFile(await createWatchingPhone()));
  expect(countRows(phone, 'Watch WHERE endedAt IS NOT NULL')).toBe(1);
});

test('a later backup completes a watch that was running in an earlier one', async () => {
  const oldPhone = await createWatchingPhone();
  await oldPhone.feedFixes(3, INSIDE_M);
  const phone = await createRestoredPhone(await createBackupFile(oldPhone));
  await oldPhone.feedFixes(6, OUTSIDE_M);
  await sendCommand(oldPhone, 'stop');
  await restoreBackupFile(phone, await createBackupFile(oldPhone));
  expect(dumpLog(phone)).toEqual(dumpLog(oldPhone));
});

test('a later backup adds the acknowledgement of an alarm that was sounding in an earlier one', async () => {
  const oldPhone = await createWatchingPhone();
  await oldPhone.feedFixes(6, OUTSIDE_M);
  const phone = await createRestoredPhone(await createBackupFile(oldPhone));
  await oldPhone.pressAcknowledge();
  await oldPhone.feedFixes(1, OUTSIDE_M);
  await restoreBackupFile(phone, await createBackupFile(oldPhone));
  expect(countRows(phone, "AlarmEvent WHERE kind = 'drag' AND acknowledgedAt IS NOT NULL")).toBe(1);
});

describe('during a watch', () => {
  test('a restore leaves the settings unchanged', async () => {
    const oldPhone = await createTestPhone();
    await oldPhone.getServices().settings.updateSettings({ boatLengthM: 30 });
    const phone = await createWatchingPhone();
    await restoreBackupFile(phone, await createBackupFile(oldPhone));
    expect(phone.getServices().settings.getSettings().boatLengthM).toBe(10);
  });

  test('a backup of that watch does not end it', async () => {
    const phone = await createWatchingPhone();
    await restoreBackupFile(phone, await createBackupFile(phone));
    expect(countRows(phone, 'Watch WHERE endedAt IS NULL')).toBe(1);
  });

  test('a drag sounds while a restore waits for a photo file', async () => {
    const file = await createBackupFile(await createPhoneWithEntries());
    const phone = await createWatchingPhone();
    await new Promise((notifyWaiting) => {
      jest.spyOn(phone.photoStorage, 'writeFile').mockImplementation(() => new Promise(() => notifyWaiting()));
      void restoreBackupFile(phone, file);
    });
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
  });
});

describe.each([1, 2, 3, 4, 5, 6])('a restore that is cancelled at step %i', (reportCount) => {
  async function cancelRestore() {
    const oldPhone = await createPhoneWithEntries();
    const file = await createBackupFile(oldPhone);
    const phone = await createTestPhone();
    await expect(restoreBackupFile(phone, file, createCancellingControl(reportCount))).rejects.toThrow('cancelled');
    return { oldPhone, phone, file };
  }

  test('leaves only whole entries', async () => {
    const { phone } = await cancelRestore();
    await phone.getServices().log.runMaintenance();
    expect(phone.files.storedPhotos.size).toBe(countRows(phone, 'LogEntry'));
  });

  test('is completed by the next', async () => {
    const { oldPhone, phone, file } = await cancelRestore();
    await restoreBackupFile(phone, file);
    expect(dumpLog(phone)).toEqual(dumpLog(oldPhone));
  });
});

test('a restore that meets a full disk shows no partial entry', async () => {
  const file = await createBackupFile(await createPhoneWithEntries());
  const phone = await createTestPhone();
  jest.spyOn(phone.photoStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(restoreBackupFile(phone, file)).rejects.toThrow('ENOSPC');
  expect(await phone.getServices().log.listEntries()).toEqual([]);
});

test('a restore whose process was killed is completed by the next', async () => {
  const oldPhone = await createPhoneWithEntries();
  const file = await createBackupFile(oldPhone);
  const phone = await createTestPhone();
  await new Promise((notifyWaiting) => {
    jest.spyOn(phone.photoStorage, 'writeFile').mockImplementationOnce(() => new Promise(() => notifyWaiting()));
    void restoreBackupFile(phone, file);
  });
  phone.killProcess();
  await restoreBackupFile(phone, file);
  expect(dumpLog(phone)).toEqual(dumpLog(oldPhone));
});

test('a cancelled backup shares no file', async () => {
  const phone = await createPhoneWithEntries();
  await expect(phone.getServices().backup.shareBackup(createCancellingControl(1))).rejects.toThrow('cancelled');
  expect(phone.files.sharedFiles).toEqual([]);
});
