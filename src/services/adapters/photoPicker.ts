import { Image } from 'expo-image';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker } from '../fileDevices';

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 0.8 };
/** Decoding at full size could exhaust the memory of the process that runs the watch. */
const PROBE_SIZE = { maxWidth: 64, maxHeight: 64 };

function listUris({ assets }: ImagePickerResult): string[] {
  return (assets ?? []).map((asset) => asset.uri);
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhotos(source) {
      // The system's photo picker runs outside the app and needs no media-library permission.
      if (source === 'gallery') {
        return listUris(await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true }));
      }
      // On iOS, `launchCameraAsync` rejects without the permission and shows no prompt.
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? listUris(await launchCameraAsync(OPTIONS)) : 'refused';
    },
    async takePendingPhotos() {
      const result = await getPendingResultAsync();
      if (result === null) return [];
      if ('code' in result) throw new Error(`the pending pick failed with ${result.code}: ${result.message}`);
      return listUris(result);
    },
    async isReadableImage(uri) {
      try {
        await Image.loadAsync(uri, PROBE_SIZE);
        return true;
      } catch (error) {
        console.warn(`decoding ${uri} failed`, error);
        return false;
      }
    },
  };
}
