import { createTestPhone } from './testPhone';

export const createControl = (overrides = {}) => ({
  signal: new AbortController().signal,
  onProgress: () => undefined,
  ...overrides,
});

export async function createBackupFile(phone) {
  await phone.getServices().backup.shareBackup(createControl());
  return Uint8Array.from(Buffer.concat(phone.files.sharedFiles.at(-1).chunks));
}

export function pickBackupFile(phone, file) {
  phone.files.pickableFiles.push(file);
  return phone.getServices().backup.pickBackup(createControl());
}

export async function restoreBackupFile(phone, file, control = createControl()) {
  return (await pickBackupFile(phone, file)).restore(true, control);
}

export async function createRestoredPhone(file) {
  const phone = await createTestPhone();
  await restoreBackupFile(phone, file);
  return phone;
}

/** Every row of every table of the log, without integer keys, and every photo file. */
export function dumpLog(phone) {
  const tables = phone.sqlite.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('Settings', 'AppValue')",
  );
  const dumpTable = (name) =>
    phone.sqlite
      .selectRows(`SELECT * FROM ${name}`)
      .map(({ id, ...row }) => JSON.stringify(typeof id === 'string' ? { id, ...row } : row))
      .sort();
  return {
    ...Object.fromEntries(tables.map(({ name }) => [name, dumpTable(name)])),
    photoFiles: Object.fromEntries(phone.files.storedPhotos),
  };
}
