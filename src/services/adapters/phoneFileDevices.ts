import type { FileDevices } from '../fileDevices';
import { createFilePicker } from './filePicker';
import { createFileSharer } from './fileSharer';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';

export function createPhoneFileDevices(): FileDevices {
  return {
    filePicker: createFilePicker(),
    photoPicker: createPhotoPicker(),
    photoStorage: createPhotoStorage(),
    fileSharer: createFileSharer(),
  };
}
