import type { FileDevices } from '../../src/services/fileDevices';

/** A picker, a photo directory and a share sheet in memory. A test fills and reads the collections. */
export interface MemoryFiles {
  readonly devices: FileDevices;
  /** What the user picks next. With none, the pick is cancelled. */
  readonly pickableUris: string[];
  /** The result of a pick that outlived the process. */
  readonly pendingUris: string[];
  /** The picked files that are no images. */
  readonly unreadableUris: string[];
  /** The source URI of each stored photo, by path. */
  readonly storedPhotos: Map<string, string>;
  readonly sharedFiles: { readonly name: string; readonly chunks: readonly string[] }[];
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    pickableUris: [],
    pendingUris: [],
    unreadableUris: [],
    storedPhotos: new Map(),
    sharedFiles: [],
    devices: {
      photoPicker: {
        pickPhotos: async () => files.pickableUris.splice(0),
        takePendingPhotos: async () => files.pendingUris.splice(0),
        isReadableImage: async (uri) => !files.unreadableUris.includes(uri),
      },
      photoStorage: {
        async importFile(sourceUri, id) {
          const path = `photos/${id}.jpg`;
          files.storedPhotos.set(path, sourceUri);
          return path;
        },
        resolveUri: async (path) => (files.storedPhotos.has(path) ? `file:///documents/${path}` : null),
        removeFile: async (path) => void files.storedPhotos.delete(path),
        listPaths: async () => [...files.storedPhotos.keys()],
      },
      fileSharer: {
        async shareFile({ name, writeContent }) {
          const chunks: string[] = [];
          await writeContent((text) => chunks.push(text));
          files.sharedFiles.push({ name, chunks });
        },
      },
    },
  };
  return files;
}
