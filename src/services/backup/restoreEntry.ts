import type { ArchiveReader } from '../../lib/backup/archive';
import { pageSchema, type BackupEntry } from '../../lib/backup/backupFormat';
import { insertPhoto } from '../../lib/db/photoRepository';
import {
  completeMerge,
  insertHiddenEntry,
  insertPage,
  planMerge,
  readLatestTimesMs,
} from '../../lib/db/restoreQueries';
import type { ServiceDependencies } from '../serviceDependencies';

/** Resolves to whether the log changed. It can be repeated after an interruption. */
export async function restoreEntry(
  { database, devices }: ServiceDependencies,
  archive: ArchiveReader,
  entry: BackupEntry,
  passCheckpoint: () => Promise<void>,
): Promise<boolean> {
  const plan = await planMerge(database, entry);
  if (!plan) return false;
  if (plan.isNew) await database.runTransaction((sql) => insertHiddenEntry(sql, entry));

  const latestTimesMs = await readLatestTimesMs(database, entry.watch.id);
  for (const path of plan.hasNewRows ? entry.pagePaths : []) {
    await passCheckpoint();
    const page = await archive.readJson(path, pageSchema);
    await database.runTransaction((sql) => insertPage(sql, entry.watch.id, page, latestTimesMs));
  }
  for (const { id, extension, takenAt, lat, lon, path: memberPath } of plan.newPhotos) {
    await passCheckpoint();
    const path = await devices.photoStorage.writeFile(id + extension, await archive.readBytes(memberPath));
    const position = lat === null || lon === null ? null : { lat, lon };
    await insertPhoto(database, { id, path, logEntryId: entry.logEntry.id, takenAtMs: takenAt, position });
  }
  await database.runTransaction((sql) => completeMerge(sql, entry, plan));
  return true;
}
