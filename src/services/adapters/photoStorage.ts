import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from '../fileDevices';
import { writeFileContent } from './writeFileContent';

export function createPhotoStorage(directoryName = 'photos'): PhotoStorage {
  const getDirectory = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (path: string): File => new File(Paths.document, path);

  return {
    async importFile(sourceUri, id) {
      const source = new File(sourceUri);
      const path = `${directoryName}/${id}${source.extension}`;
      getDirectory().create({ idempotent: true });
      await source.copy(getFile(path));
      return path;
    },
    async resolveUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async getSizeBytes(path) {
      const file = getFile(path);
      return file.exists ? file.size : 0;
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(name, bytes) {
      const path = `${directoryName}/${name}`;
      getDirectory().create({ idempotent: true });
      await writeFileContent(getFile(path), async (appendChunk) => appendChunk(bytes));
      return path;
    },
    async removeFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async listPaths() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => `${directoryName}/${file.name}`) : [];
    },
  };
}
