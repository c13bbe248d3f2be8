import type { ArchiveReader } from '../../lib/backup/archive';
import { backupSettingsSchema, entrySchema, pageSchema, SETTINGS_PATH } from '../../lib/backup/backupFormat';
import type { SqlExecutor } from '../../lib/db/connection';
import { planMerge } from '../../lib/db/restoreQueries';
import type { Checkpoint } from './taskControl';

export interface BackupPreview {
  readonly createdAtMs: number;
  readonly entryCount: number;
  readonly photoCount: number;
  /** Entries that this log lacks. */
  readonly newEntryCount: number;
  /** Entries of this log that would gain newer text, photos or track. */
  readonly updatedEntryCount: number;
}

/** Reads and checks every member and writes nothing, so that a bad file is refused with the log unchanged. */
export async function inspectBackup(
  sql: SqlExecutor,
  archive: ArchiveReader,
  passCheckpointAt: Checkpoint,
): Promise<BackupPreview> {
  const { createdAtMs, entryPaths } = archive.manifest;
  const preview = { createdAtMs, entryCount: entryPaths.length, photoCount: 0, newEntryCount: 0, updatedEntryCount: 0 };
  await archive.readJson(SETTINGS_PATH, backupSettingsSchema);

  for (const [index, entryPath] of entryPaths.entries()) {
    const entry = await archive.readJson(entryPath, entrySchema);
    for (const path of entry.pagePaths) {
      await archive.readJson(path, pageSchema);
      await passCheckpointAt(index / entryPaths.length);
    }
    for (const { path } of entry.photos) {
      await archive.readBytes(path);
      await passCheckpointAt(index / entryPaths.length);
    }
    const plan = await planMerge(sql, entry);
    preview.photoCount += entry.photos.length;
    if (plan?.isNew) preview.newEntryCount += 1;
    else if (plan) preview.updatedEntryCount += 1;
  }
  return preview;
}
