// A file is copied before its row is inserted, and removed after its row is deleted. An interruption can therefore
// leave an orphaned file, but never a row without one.
import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { z } from 'zod/v3';

import { MAX_MEMBER_BYTES } from '../../lib/backup/archive';
import { defineAppValue } from '../../lib/db/appValues';
import { deletePhoto, insertPhoto, readPhotoPaths } from '../../lib/db/photoRepository';
import { latLonSchema, type LatLon } from '../../lib/geo/geodesy';
import type { PhotoSource } from '../fileDevices';
import type { ServiceDependencies } from '../serviceDependencies';
import { runBestEffort } from './runBestEffort';

export interface PhotoTarget {
  readonly logEntryId: string;
  readonly position: LatLon | null;
}

/** The target of the latest pick, because Android can destroy the app while the camera is open. */
const PICK_TARGET = defineAppValue(
  'photoPickTarget',
  z.object({ logEntryId: z.string(), position: latLonSchema.nullable() }),
);

/** `unreadable`: a file was no image. `tooLarge`: a backup could not hold a photo. The other photos are added. */
type ImportResult = 'added' | 'unreadable' | 'tooLarge';

export interface PhotoLibrary {
  /** Opens the camera or the gallery. Rejects at the first photo that cannot be stored; earlier ones stay. */
  pickPhotos(logEntryId: string, source: PhotoSource): Promise<ImportResult | 'cancelled' | 'refused'>;
  importPhotos(target: PhotoTarget, sourceUris: readonly string[]): Promise<ImportResult>;
  removePhoto(photoId: string): Promise<void>;
  recoverPendingPhotos(): Promise<void>;
  removeOrphanedFiles(): Promise<void>;
  /** No file is imported or removed during `work`. */
  runWithFileLock<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createPhotoLibrary(
  { devices, database }: ServiceDependencies,
  getCurrentPosition: () => LatLon | null,
  onChange: () => void,
): PhotoLibrary {
  const { clock, photoPicker, photoStorage } = devices;
  // Without it, a file that is copied but not yet inserted would count as orphaned.
  const fileLock = new Mutex();

  function removeOrphanedFiles(): Promise<void> {
    return fileLock.runExclusive(async () => {
      const referencedPaths = await readPhotoPaths(database);
      for (const path of await photoStorage.listPaths()) {
        if (!referencedPaths.has(path)) await photoStorage.removeFile(path);
      }
    });
  }

  async function importPhotos(target: PhotoTarget, sourceUris: readonly string[]): Promise<ImportResult> {
    try {
      return await fileLock.runExclusive(async () => {
        let result: ImportResult = 'added';
        for (const sourceUri of sourceUris) {
          const id = uuid.v4();
          const path = await photoStorage.importFile(sourceUri, id);
          if ((await photoStorage.getSizeBytes(path)) > MAX_MEMBER_BYTES) {
            await photoStorage.removeFile(path);
            result = 'tooLarge';
          } else {
            await insertPhoto(database, { ...target, id, path, takenAtMs: clock.getTimeMs() });
          }
        }
        return result;
      });
    } catch (error) {
      await runBestEffort(removeOrphanedFiles);
      throw error;
    } finally {
      onChange();
    }
  }

  async function importReadablePhotos(target: PhotoTarget, sourceUris: readonly string[]): Promise<ImportResult> {
    const readableUris: string[] = [];
    for (const uri of sourceUris) if (await photoPicker.isReadableImage(uri)) readableUris.push(uri);
    const result = await importPhotos(target, readableUris);
    return readableUris.length === sourceUris.length ? result : 'unreadable';
  }

  return {
    importPhotos,
    removeOrphanedFiles,
    runWithFileLock: (work) => fileLock.runExclusive(work),
    async pickPhotos(logEntryId, source) {
      const target = { logEntryId, position: source === 'camera' ? getCurrentPosition() : null };
      await PICK_TARGET.write(database, target);
      const sourceUris = await photoPicker.pickPhotos(source);
      if (sourceUris === 'refused') return 'refused';
      if (sourceUris.length === 0) return 'cancelled';
      return importReadablePhotos(target, sourceUris);
    },
    async removePhoto(photoId) {
      await deletePhoto(database, photoId);
      onChange();
      await runBestEffort(removeOrphanedFiles);
    },
    async recoverPendingPhotos() {
      const target = await PICK_TARGET.read(database);
      if (!target) return;
      const sourceUris = await photoPicker.takePendingPhotos();
      if (sourceUris.length > 0) await importReadablePhotos(target, sourceUris);
    },
  };
}
