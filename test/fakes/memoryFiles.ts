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
  /** What the document picker returns next. With none, the pick is cancelled. */
  readonly pickableFiles: Uint8Array<ArrayBuffer>[];
  /** The content of each stored photo, by path, as Latin-1 text. That of an imported photo is its source URI. */
  readonly storedPhotos: Map<string, string>;
  readonly sharedFiles: { readonly name: string; readonly chunks: readonly (string | Uint8Array)[] }[];
}

export function createMemoryFiles(): MemoryFiles {
  const files: MemoryFiles = {
    pickableUris: [],
    pendingUris: [],
    unreadableUris: [],
    pickableFiles: [],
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
        getSizeBytes: async (path) => files.storedPhotos.get(path)?.length ?? 0,
        async readFile(path) {
          const content = files.storedPhotos.get(path);
          return content === undefined ? null : Uint8Array.from(Buffer.from(content, 'latin1'));
        },
        async writeFile(name, bytes) {
          files.storedPhotos.set(`photos/${name}`, Buffer.from(bytes).toString('latin1'));
          return `photos/${name}`;
        },
        removeFile: async (path) => void files.storedPhotos.delete(path),
        listPaths: async () => [...files.storedPhotos.keys()],
      },
      filePicker: {
        async pickFile() {
          const bytes = files.pickableFiles.shift();
          if (!bytes) return null;
          return {
            sizeBytes: bytes.length,
            readBytes: async (offset, length) => bytes.slice(offset, offset + length),
            close: () => undefined,
          };
        },
      },
      fileSharer: {
        async shareFile({ name, writeContent }) {
          const chunks: (string | Uint8Array)[] = [];
          await writeContent((chunk) => chunks.push(chunk));
          files.sharedFiles.push({ name, chunks });
        },
      },
    },
  };
  return files;
}
