// Backup and restore. They never enter the watch's queue, and each of their database calls is short.
import { isLanguage } from '../../i18n/languages';
import { openArchive, type ArchiveReader } from '../../lib/backup/archive';
import { backupSettingsSchema, entrySchema, SETTINGS_PATH } from '../../lib/backup/backupFormat';
import { LAST_SETUP } from '../../lib/db/storedValues';
import { lastSetupSchema } from '../../lib/lastSetup';
import { formatIsoDate } from '../../lib/log/timeZone';
import { settingsSchema } from '../../lib/settings';
import type { PickedFile } from '../fileDevices';
import type { LogService } from '../log/logService';
import type { ServiceDependencies } from '../serviceDependencies';
import type { StartService } from '../watch/startService';
import type { WatchService } from '../watch/watchService';
import { inspectBackup, type BackupPreview } from './inspectBackup';
import { restoreEntry } from './restoreEntry';
import { createCheckpoint, type TaskControl } from './taskControl';
import { writeBackup, type BackupResult } from './writeBackup';

export interface RestoreResult {
  /** The entries that were added or updated. */
  readonly entryCount: number;
  readonly hasRestoredSettings: boolean;
}

/** A file that has passed every check. Close it, restored or not. */
export interface OpenBackup {
  readonly preview: BackupPreview;
  /** Settings are unchanged while a watch runs. After a cancellation or a failure, the finished entries stay. */
  restore(includesSettings: boolean, control: TaskControl): Promise<RestoreResult>;
  close(): void;
}

/** A method rejects with a `BackupError` for a refusal, and with a `CancellationError` when cancelled. */
export interface BackupService {
  shareBackup(control: TaskControl): Promise<BackupResult>;
  /** Opens the document picker. Resolves to null if the user picks nothing. */
  pickBackup(control: TaskControl): Promise<OpenBackup | null>;
}

interface BackupParts {
  readonly log: LogService;
  readonly watch: WatchService;
  readonly start: StartService;
}

export function createBackupService(
  dependencies: ServiceDependencies,
  { log, watch, start }: BackupParts,
): BackupService {
  const { database, devices, settings } = dependencies;

  async function restoreEntries(archive: ArchiveReader, control: TaskControl): Promise<number> {
    const { entryPaths } = archive.manifest;
    const passCheckpointAt = createCheckpoint(control);
    let entryCount = 0;
    try {
      for (const [index, path] of entryPaths.entries()) {
        const passCheckpoint = (): Promise<void> => passCheckpointAt(index / entryPaths.length);
        await passCheckpoint();
        const entry = await archive.readJson(path, entrySchema);
        if (await log.runWithoutMaintenance(() => restoreEntry(dependencies, archive, entry, passCheckpoint)))
          entryCount += 1;
      }
      return entryCount;
    } finally {
      log.publishChange();
      // It removes the rows and files of an unfinished entry.
      void log.runMaintenance();
    }
  }

  async function restoreSettings(archive: ArchiveReader): Promise<boolean> {
    const backup = await archive.readJson(SETTINGS_PATH, backupSettingsSchema);
    if (watch.getState()) return false;
    const { isOnboarded: _isOnboarded, ...restoredSettings } = settingsSchema.parse(backup.settings);
    await settings.updateSettings(restoredSettings);
    await settings.setLanguage(isLanguage(backup.language) ? backup.language : 'system');
    if (backup.lastSetup) await LAST_SETUP.write(database, lastSetupSchema.parse(backup.lastSetup));
    await start.loadLastSetup();
    return true;
  }

  async function openBackup(file: PickedFile, inspectionControl: TaskControl): Promise<OpenBackup> {
    const archive = await openArchive(file);
    return {
      preview: await inspectBackup(database, archive, createCheckpoint(inspectionControl)),
      async restore(includesSettings, control) {
        const entryCount = await restoreEntries(archive, control);
        return { entryCount, hasRestoredSettings: includesSettings && (await restoreSettings(archive)) };
      },
      close: () => file.close(),
    };
  }

  return {
    async shareBackup(control) {
      let result: BackupResult = { oversizedPhotoCount: 0 };
      await devices.fileSharer.shareFile({
        name: `Swingroom ${formatIsoDate(devices.clock.getTimeMs(), undefined)}.zip`,
        mimeType: 'application/zip',
        uti: 'public.zip-archive',
        async writeContent(appendChunk) {
          result = await writeBackup(dependencies, log, appendChunk, createCheckpoint(control));
        },
      });
      return result;
    },
    async pickBackup(control) {
      const file = await devices.filePicker.pickFile();
      if (!file) return null;
      try {
        return await openBackup(file, control);
      } catch (error) {
        file.close();
        throw error;
      }
    },
  };
}
