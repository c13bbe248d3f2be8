import { createArchiveWriter, MAX_MEMBER_BYTES, type ArchiveWriter } from '../../lib/backup/archive';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  SETTINGS_PATH,
  type BackupEntry,
  type BackupPhoto,
  type BackupSettings,
} from '../../lib/backup/backupFormat';
import { readEntryIds, readPages, readStoredEntry, type StoredEntry } from '../../lib/db/backupQueries';
import { LAST_SETUP } from '../../lib/db/storedValues';
import type { LogService } from '../log/logService';
import type { ServiceDependencies } from '../serviceDependencies';
import type { Checkpoint } from './taskControl';

export interface BackupResult {
  /** The stored photos that were left out because they exceed `MAX_MEMBER_BYTES`. */
  readonly oversizedPhotoCount: number;
}

interface EntryOutput {
  readonly archive: ArchiveWriter;
  readonly directory: string;
  readonly passCheckpoint: () => Promise<void>;
  readonly onOversizedPhoto: () => void;
}

/** A photo whose file is missing or exceeds `MAX_MEMBER_BYTES` is left out. */
async function writePhotos(
  { devices }: ServiceDependencies,
  { archive, directory, passCheckpoint, onOversizedPhoto }: EntryOutput,
  storedPhotos: StoredEntry['photos'],
): Promise<BackupPhoto[]> {
  const photos: BackupPhoto[] = [];
  for (const { uri, ...photo } of storedPhotos) {
    if ((await devices.photoStorage.getSizeBytes(uri)) > MAX_MEMBER_BYTES) {
      onOversizedPhoto();
      continue;
    }
    const bytes = await devices.photoStorage.readFile(uri);
    if (!bytes) continue;
    const extension = /\.\w{1,8}$/.exec(uri)?.[0] ?? '';
    const path = `${directory}/${photo.id}${extension}`;
    archive.addBytes(path, bytes);
    photos.push({ ...photo, extension, path });
    await passCheckpoint();
  }
  return photos;
}

/** Resolves to the path of the entry's member, or to null if the entry has been deleted. */
async function writeEntry(
  dependencies: ServiceDependencies,
  output: EntryOutput,
  logEntryId: string,
): Promise<string | null> {
  const entry = await readStoredEntry(dependencies.database, logEntryId);
  if (!entry) return null;
  const { archive, directory, passCheckpoint } = output;
  const pagePaths: string[] = [];
  await readPages(dependencies.database, entry.watch.id, (page) => {
    const path = `${directory}/page-${pagePaths.length + 1}.json.gz`;
    archive.addJson(path, page);
    pagePaths.push(path);
    return passCheckpoint();
  });
  const photos = await writePhotos(dependencies, output, entry.photos);
  const entryPath = `${directory}/entry.json.gz`;
  archive.addJson(entryPath, { ...entry, photos, pagePaths } satisfies BackupEntry);
  return entryPath;
}

export async function writeBackup(
  dependencies: ServiceDependencies,
  log: LogService,
  appendBytes: (bytes: Uint8Array) => void,
  passCheckpointAt: Checkpoint,
): Promise<BackupResult> {
  const { database, devices, settings } = dependencies;
  const archive = createArchiveWriter(appendBytes);
  archive.addJson(SETTINGS_PATH, {
    settings: settings.getSettings(),
    lastSetup: await LAST_SETUP.read(database),
    language: settings.getLanguagePreference(),
  } satisfies BackupSettings);

  const logEntryIds = await readEntryIds(database);
  const entryPaths: string[] = [];
  let oversizedPhotoCount = 0;
  const onOversizedPhoto = (): void => void (oversizedPhotoCount += 1);
  for (const [index, logEntryId] of logEntryIds.entries()) {
    const passCheckpoint = (): Promise<void> => passCheckpointAt(index / logEntryIds.length);
    const output = { archive, directory: `stays/${index + 1}`, passCheckpoint, onOversizedPhoto };
    const entryPath = await log.runWithoutMaintenance(() => writeEntry(dependencies, output, logEntryId));
    if (entryPath) entryPaths.push(entryPath);
  }
  await passCheckpointAt(1);
  archive.finish({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAtMs: devices.clock.getTimeMs(),
    entryPaths,
  });
  return { oversizedPhotoCount };
}
