import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../fileDevices';
import { writeFileContent } from './writeFileContent';

export function createFileSharer(): FileSharer {
  return {
    async shareFile({ name, mimeType, uti, writeContent }) {
      // The receiving app can still be reading after `shareAsync` resolves, so a file stays until the next export.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      directory.create();

      // On Android the URI goes to `java.net.URI`, which rejects these characters, and `File` does not encode them.
      const file = new File(directory, name.replace(/[[\]^]/g, '_'));
      await writeFileContent(file, writeContent);
      await shareAsync(file.uri, { mimeType, UTI: uti });
    },
  };
}
