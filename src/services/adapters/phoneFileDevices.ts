import type { FileDevices } from '../fileDevices';
import { createFileSharer } from './fileSharer';
import { createPhotoPicker } from './photoPicker';
import { createPhotoStorage } from './photoStorage';

export function createPhoneFileDevices(): FileDevices {
  return { photoPicker: createPhotoPicker(), photoStorage: createPhotoStorage(), fileSharer: createFileSharer() };
}
