import { Platform } from 'react-native';

import { createFilePicker } from '../../src/services/adapters/filePicker';
import { createFileSharer } from '../../src/services/adapters/fileSharer';
import { createPhotoPicker } from '../../src/services/adapters/photoPicker';
import { createPhotoStorage } from '../../src/services/adapters/photoStorage';
import { createBrowserFilePicker, createBrowserFileSharer, createBrowserPhotoStorage } from './browserFiles';
import type { FileDevices } from '../../src/services/fileDevices';

/** Its own directory: on a development build, the simulated log would remove the real log's photos as orphans. */
const PHOTO_DIRECTORY_NAME = 'simulated-photos';

/** The photo picker is the real adapter everywhere. A browser has no document directory and no share sheet. */
export function createHostFileDevices(): FileDevices {
  const photoPicker = createPhotoPicker();
  return Platform.OS === 'web'
    ? {
        filePicker: createBrowserFilePicker(),
        photoPicker,
        photoStorage: createBrowserPhotoStorage(),
        fileSharer: createBrowserFileSharer(),
      }
    : {
        filePicker: createFilePicker(),
        photoPicker,
        photoStorage: createPhotoStorage(PHOTO_DIRECTORY_NAME),
        fileSharer: createFileSharer(),
      };
}
