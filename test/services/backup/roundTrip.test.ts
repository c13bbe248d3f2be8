import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';

import { MAX_MEMBER_BYTES } from '../../../src/lib/backup/archive';
import { HOLDINGS, SEABEDS } from '../../../src/lib/log/types';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time';
import {
  createBackupFile,
  createControl,
  createRestoredPhone,
  dumpLog,
  restoreBackupFile,
} from '../../support/backupFiles';
import { addEntry, createAlarmRecord, createChangeRecord, createZone } from '../../support/logFixtures';
import { countRows } from '../../support/phoneQueries';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 30 });
const entryArbitrary = fc.record({
  text: fc.record({ placeName: textArbitrary, manoeuvre: textArbitrary, notes: textArbitrary }),
  ground: fc.record({ seabed: fc.constantFrom(null, ...SEABEDS), holding: fc.constantFrom(null, ...HOLDINGS) }),
  // The longest has two pages of track.
  durationMs: fc.constantFrom(0, MINUTE_MS, 85 * MINUTE_MS),
  photoCount: fc.nat(2),
  zoneNames: fc.uniqueArray(textArbitrary, { maxLength: 2 }),
  alarmKinds: fc.subarray(['drag', 'zone', 'blind', 'approach']),
});

async function createPhoneWithLog(entries) {
  const phone = await createTestPhone();
  for (const [index, { ground, zoneNames, alarmKinds, ...options }] of entries.entries()) {
    const startedAtMs = START_TIME_MS - (index + 1) * 2 * HOUR_MS;
    const estimate = {
      id: `estimate${index}`,
      timeMs: startedAtMs,
      position: CENTRE,
      fitRadiusM: 9,
      sweepDeg: 99,
      residualM: 1,
    };
    const records = [
      { type: 'anchorDrop', timeMs: startedAtMs - 1, position: CENTRE },
      { type: 'estimate', estimate, isOffered: true },
      createChangeRecord('chainAdded', startedAtMs, { chainM: 30 }),
      ...alarmKinds.map((kind) => createAlarmRecord(kind, startedAtMs)),
    ];
    const setup = { zones: zoneNames.map((name) => createZone(name)) };
    await addEntry(phone, `entry${index}`, { ...options, startedAtMs, records, setup });
    await phone.getServices().log.saveGround(`entry${index}`, ground);
  }
  return phone;
}

test('a backup restored into an empty app equals the original', () =>
  fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { maxLength: 3 }), async (entries) => {
      const phone = await createPhoneWithLog(entries);
      expect(dumpLog(await createRestoredPhone(await createBackupFile(phone)))).toEqual(dumpLog(phone));
    }),
    { seed: 20270110, numRuns: 15 },
  ));

test('a log of format 1 is restored unchanged', async () => {
  const phone = await createTestPhone(readFileSync(path.join(__dirname, '../../fixtures/database-v1.sqlite')));
  await phone.getServices().watch.sendCommand({ type: 'stop' });
  for (const { uri } of phone.sqlite.selectRows('SELECT uri FROM Photo')) phone.files.storedPhotos.set(uri, uri);
  expect(dumpLog(await createRestoredPhone(await createBackupFile(phone)))).toEqual(dumpLog(phone));
});

test('a photo that contains ZIP signatures is restored unchanged', async () => {
  const phone = await createTestPhone();
  await addEntry(phone, 'entry', { photoCount: 1 });
  const [photoPath] = phone.files.storedPhotos.keys();
  phone.files.storedPhotos.set(photoPath, '\xff\xd8PK\x07\x08PK\x03\x04PK\x05\x06\xff\xd9');
  const restoredPhone = await createRestoredPhone(await createBackupFile(phone));
  expect(restoredPhone.files.storedPhotos).toEqual(phone.files.storedPhotos);
});

test('a photo whose file is missing is left out', async () => {
  const phone = await createTestPhone();
  await addEntry(phone, 'entry', { photoCount: 1 });
  phone.files.storedPhotos.clear();
  expect(dumpLog(await createRestoredPhone(await createBackupFile(phone))).Photo).toEqual([]);
});

test('the settings and the language are restored', async () => {
  const phone = await createTestPhone();
  await phone.getServices().settings.updateSettings({ units: 'feet', draughtM: 1.8 });
  await phone.getServices().settings.setLanguage('fi');
  const { settings } = (await createRestoredPhone(await createBackupFile(phone))).getServices();
  expect(settings.getSettings()).toEqual(phone.getServices().settings.getSettings());
  expect(settings.getLanguagePreference()).toBe('fi');
});

describe('with a stored photo over the size limit', () => {
  let phone;

  beforeEach(async () => {
    phone = await createTestPhone();
    await addEntry(phone, 'entry', { photoCount: 2 });
    const [photoPath] = phone.files.storedPhotos.keys();
    phone.files.storedPhotos.set(photoPath, 'x'.repeat(MAX_MEMBER_BYTES + 1));
  });

  test('the rest of the log is restored', async () => {
    const restoredPhone = await createRestoredPhone(await createBackupFile(phone));
    expect([...restoredPhone.files.storedPhotos.values()]).toEqual(['file:///cache/entry-1.jpg']);
  });

  test('the backup reports the omission', async () => {
    expect(await phone.getServices().backup.shareBackup(createControl())).toEqual({ oversizedPhotoCount: 1 });
  });

  test('a restore into the same log keeps that photo', async () => {
    await restoreBackupFile(phone, await createBackupFile(phone));
    expect(countRows(phone, 'Photo')).toBe(2);
  });
});
