import { MAX_MEMBER_BYTES } from '../../../src/lib/backup/archive';
import { addEntry, failStatements } from '../../support/logFixtures';
import { countRows } from '../../support/phoneQueries';
import { silenceConsole } from '../../support/silenceConsole';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE } from '../../support/watchConstants';

let phone;
let log;
const readPhotoRows = () => phone.sqlite.selectRows('SELECT * FROM Photo');

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
  await addEntry(phone, 'a');
  phone.files.pickableUris.push('file:///cache/first.jpg');
});

test('stores the relative path of a copy, and not the picked URI', async () => {
  await log.pickPhotos('a', 'gallery');
  const [{ uri }] = readPhotoRows();
  expect(uri).toMatch(/^photos\//);
  expect(phone.files.storedPhotos.get(uri)).toBe('file:///cache/first.jpg');
});

test.each([
  ['camera', 0, expect.closeTo(CENTRE.lat)],
  ['camera', 60_000, null],
  ['gallery', 0, null],
])('gives a %s photo a position only if it is taken at a fresh fix (age %i ms)', async (source, ageMs, lat) => {
  phone.getServices().position.handleFix(phone.createFix(0));
  phone.advanceTime(ageMs);
  await log.pickPhotos('a', source);
  expect(readPhotoRows()).toMatchObject([{ lat }]);
});

test('keeps the photos that were stored before one fails', async () => {
  phone.files.pickableUris.push('file:///cache/second.jpg');
  failStatements(phone, 'run', /^INSERT INTO Photo/, 1);
  await expect(log.pickPhotos('a', 'gallery')).rejects.toThrow('SQLITE_IOERR');
  expect(countRows(phone, 'Photo')).toBe(1);
  expect([...phone.files.storedPhotos.values()]).toEqual(['file:///cache/first.jpg']);
});

describe('a pick that includes a photo over the size limit of a backup', () => {
  // The fake stores the source URI as the content of the file.
  beforeEach(() => phone.files.pickableUris.unshift('x'.repeat(MAX_MEMBER_BYTES + 1)));

  test('is reported', async () => {
    expect(await log.pickPhotos('a', 'gallery')).toBe('tooLarge');
  });

  test('adds only the other photos', async () => {
    await log.pickPhotos('a', 'gallery');
    expect(countRows(phone, 'Photo')).toBe(1);
  });

  test('leaves no copy of that photo', async () => {
    await log.pickPhotos('a', 'gallery');
    expect(phone.files.storedPhotos.size).toBe(1);
  });
});

test('adds a photo to its entry after the process died with the camera open', async () => {
  await new Promise((resolve) => {
    jest.spyOn(phone.photoPicker, 'pickPhotos').mockImplementation(() => new Promise(() => resolve(null)));
    void log.pickPhotos('a', 'camera');
  });
  phone.killProcess();
  phone.files.pendingUris.push('file:///cache/pending.jpg');

  await phone.getServices().log.runMaintenance();

  expect(readPhotoRows()).toMatchObject([{ logEntryId: 'a' }]);
});

test('removes a file that no row refers to', async () => {
  await log.pickPhotos('a', 'gallery');
  phone.files.storedPhotos.set('photos/orphan.jpg', '');
  await log.runMaintenance();
  expect([...phone.files.storedPhotos.values()]).toEqual(['file:///cache/first.jpg']);
});

test('removes no file if the rows cannot be read', async () => {
  silenceConsole('warn');
  await log.pickPhotos('a', 'gallery');
  failStatements(phone, 'query', /FROM Photo/);
  await log.runMaintenance();
  expect(phone.files.storedPhotos.size).toBe(1);
});

test('does not remove a file that is copied but not yet inserted', async () => {
  const { importFile } = phone.photoStorage;
  let maintenance;
  jest.spyOn(phone.photoStorage, 'importFile').mockImplementation(async (sourceUri, id) => {
    const path = await importFile(sourceUri, id);
    maintenance = log.runMaintenance();
    await new Promise((resolve) => setImmediate(resolve));
    return path;
  });
  await log.pickPhotos('a', 'gallery');
  await maintenance;
  expect(phone.files.storedPhotos.size).toBe(1);
});

test('keeps the row of a photo whose file is missing', async () => {
  await log.pickPhotos('a', 'gallery');
  phone.files.storedPhotos.clear();
  await log.runMaintenance();
  expect(countRows(phone, 'Photo')).toBe(1);
});
