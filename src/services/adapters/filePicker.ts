import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker } from '../fileDevices';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // A cloud provider may serve a stream, and reading by offset needs a file, so the picker copies it to the cache.
      // Providers also report a ZIP file under several MIME types, so none is filtered.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      if (!assets?.[0]) return null;
      const file = new File(assets[0].uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },
  };
}
