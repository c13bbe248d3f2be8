import type { FileDevices } from '../../src/services/fileDevices';
import type { PhoneStore } from './phoneState';

/** Wraps working devices, and fails as the phone's `storageFault` and `promptAnswer` say. */
export function createFaultyFileDevices(phone: PhoneStore, devices: FileDevices): FileDevices {
  const { filePicker, photoPicker, photoStorage, fileSharer } = devices;

  function assertFreeSpace(): void {
    if (phone.getState().storageFault === 'write') throw new Error('ENOSPC: no space left on device');
  }

  return {
    filePicker,
    photoPicker: {
      ...photoPicker,
      pickPhotos: async (source) =>
        source === 'camera' && phone.getState().promptAnswer === 'blocked' ? 'refused' : photoPicker.pickPhotos(source),
    },
    photoStorage: {
      ...photoStorage,
      async writeFile(name, bytes) {
        assertFreeSpace();
        return photoStorage.writeFile(name, bytes);
      },
      async importFile(sourceUri, id) {
        assertFreeSpace();
        return photoStorage.importFile(sourceUri, id);
      },
    },
    fileSharer: {
      async shareFile(file) {
        assertFreeSpace();
        return fileSharer.shareFile(file);
      },
    },
  };
}
