// The part of `Devices` that picks, stores and shares files.
import type { ByteSource } from '../lib/backup/archive';

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoPicker {
  /** Resolves to the URIs of temporary files, which is an empty list if the user cancels. */
  pickPhotos(source: PhotoSource): Promise<readonly string[] | 'refused'>;
  /** Returns, once, the result of a pick during which Android destroyed the activity. */
  takePendingPhotos(): Promise<readonly string[]>;
  /** False if the file at `uri` cannot be decoded as an image. */
  isReadableImage(uri: string): Promise<boolean>;
}

/** A `path` is relative to the document directory. */
export interface PhotoStorage {
  /** Copies `sourceUri` to a file named after `id`, and resolves to its path. */
  importFile(sourceUri: string, id: string): Promise<string>;
  /** Resolves to a URI that an image can load, or to null if the file is missing. */
  resolveUri(path: string): Promise<string | null>;
  /** Resolves to 0 if the file is missing. */
  getSizeBytes(path: string): Promise<number>;
  /** Resolves to null if the file is missing. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates or replaces the file `name`, and resolves to its path. */
  writeFile(name: string, bytes: Uint8Array): Promise<string>;
  /** A missing file is no error. */
  removeFile(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export interface SharedFile {
  readonly name: string;
  readonly mimeType: string;
  /** The uniform type identifier, for iOS. */
  readonly uti: string;
  /** Produces the content in chunks, so that it is never in memory as a whole. */
  writeContent(appendChunk: (chunk: string | Uint8Array) => void): Promise<void>;
}

export interface FileSharer {
  /** Writes a temporary file and opens the share sheet. Dismissing the sheet is no error. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface PickedFile extends ByteSource {
  /** Also removes the app's temporary copy. */
  close(): void;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface FileDevices {
  readonly filePicker: FilePicker;
  readonly photoPicker: PhotoPicker;
  readonly photoStorage: PhotoStorage;
  readonly fileSharer: FileSharer;
}
