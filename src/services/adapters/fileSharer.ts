import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer, SharedFile } from '../fileDevices';

/** Writes through a handle: on iOS, `File.write` appends with a call that raises a native exception on a full disk. */
async function writeFile(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  const encoder = new TextEncoder();
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((chunk) => handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk));
  } finally {
    handle.close();
  }
}

export function createFileSharer(): FileSharer {
  return {
    async shareFile({ name, mimeType, uti, writeContent }) {
      // The receiving app can still be reading after `shareAsync` resolves, so a file stays until the next export.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      directory.create();

      // On Android the URI goes to `java.net.URI`, which rejects these characters, and `File` does not encode them.
      const file = new File(directory, name.replace(/[[\]^]/g, '_'));
      try {
        await writeFile(file, writeContent);
      } catch (error) {
        // A partial file could keep the disk full, and the watch needs the space.
        directory.delete();
        throw error;
      }
      await shareAsync(file.uri, { mimeType, UTI: uti });
    },
  };
}
