import { gunzipSync, strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { createArchiveWriter, MAX_ARCHIVE_BYTES } from '../../../src/lib/backup/archive';
import { createBackupFile, createControl, dumpLog, pickBackupFile } from '../../support/backupFiles';
import { addEntry } from '../../support/logFixtures';
import { createTestPhone } from '../../support/testPhone';

const ENTRY_PATH = 'stays/1/entry.json.gz';
let file;

beforeAll(async () => {
  const phone = await createTestPhone();
  await addEntry(phone, 'entry', { photoCount: 1 });
  file = await createBackupFile(phone);
});

const readManifest = () => JSON.parse(strFromU8(unzipSync(file)['manifest.json']));
const replaceMembers = (members) => zipSync({ ...unzipSync(file), ...members }, { level: 0 });

/** The result has valid checksums. */
function changeEntry(change) {
  const { 'manifest.json': _manifest, [ENTRY_PATH]: entryBytes, ...otherMembers } = unzipSync(file);
  const entry = JSON.parse(strFromU8(gunzipSync(entryBytes)));
  change(entry);
  const chunks = [];
  const archive = createArchiveWriter((chunk) => chunks.push(chunk));
  for (const [path, bytes] of Object.entries(otherMembers)) archive.addBytes(path, bytes);
  archive.addJson(ENTRY_PATH, entry);
  archive.finish(readManifest());
  return Uint8Array.from(Buffer.concat(chunks));
}

function changePhotoByte() {
  const changedFile = file.slice();
  changedFile[Buffer.from(file).indexOf('file:///cache')] ^= 1;
  return changedFile;
}

describe.each([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a text file', 'foreign', () => strToU8('<gpx></gpx>')],
  ['another ZIP file', 'foreign', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['half a backup', 'damaged', () => file.slice(0, file.length / 2)],
  ['a backup without its last byte', 'damaged', () => file.slice(0, -1)],
  ['a changed photo', 'damaged', changePhotoByte],
  ['a latitude of 91', 'damaged', () => changeEntry((entry) => (entry.logEntry.startLat = 91))],
  ['a photo identifier with a path', 'damaged', () => changeEntry((entry) => (entry.photos[0].id = '../a'))],
  ['a member outside the archive', 'unsafePath', () => replaceMembers({ '../a.jpg': strToU8('a') })],
  ['an absolute member path', 'unsafePath', () => replaceMembers({ '/a.jpg': strToU8('a') })],
  [
    'a newer version',
    'newer',
    () => replaceMembers({ 'manifest.json': strToU8(JSON.stringify({ format: 'swingroom-backup', version: 2 })) }),
  ],
])('%s', (_name, expectedProblem, createFile) => {
  test(`is refused as ${expectedProblem}, with nothing changed`, async () => {
    const phone = await createTestPhone();
    await phone.getServices().foreground.openApp();
    const expectedLog = dumpLog(phone);
    await expect(pickBackupFile(phone, createFile())).rejects.toMatchObject({ problem: expectedProblem });
    expect(dumpLog(phone)).toEqual(expectedLog);
  });
});

test('a file past the size limit is refused before it is read', async () => {
  const phone = await createTestPhone();
  const readBytes = jest.fn();
  jest
    .spyOn(phone.filePicker, 'pickFile')
    .mockResolvedValue({ sizeBytes: MAX_ARCHIVE_BYTES + 1, readBytes, close: jest.fn() });
  await expect(phone.getServices().backup.pickBackup(createControl())).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});
