import { FileMode, type File } from 'expo-file-system';

import type { SharedFile } from '../fileDevices';

/**
 * Creates or replaces `file`, and deletes it if writing fails, because a partial file could keep the disk full.
 *
 * It writes through a handle, which throws on a full disk. `File.write` ignores a short write of bytes on Android
 * (`FileSystemFile.kt`), and on iOS it appends with a call that raises a native exception.
 */
export async function writeFileContent(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  const encoder = new TextEncoder();
  file.create({ overwrite: true });
  try {
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(typeof chunk === 'string' ? encoder.encode(chunk) : chunk));
    } finally {
      handle.close();
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}
