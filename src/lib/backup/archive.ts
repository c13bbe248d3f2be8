// The ZIP container, one member in memory at a time. Members are stored, and JSON is gzipped inside its member. fflate
// can read a streamed archive only by scanning for signatures, which photos can contain, so unzipit reads by offset.
// unzipit stays at version 1, because Metro cannot resolve the `node:worker_threads` import of version 2.
import { buf as computeCrc32 } from 'crc-32';
import { gunzipSync, gzipSync, strFromU8, strToU8, Zip, ZipPassThrough } from 'fflate';
import { unzipRaw, type ZipEntry } from 'unzipit';
import type { z } from 'zod/v3';

import { BACKUP_VERSION, headerSchema, MANIFEST_PATH, manifestSchema, type Manifest } from './backupFormat';

/** The limits of a ZIP file without the Zip64 extension. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
const MAX_MEMBER_COUNT = 65_000;
/** A member is in memory as a whole, so this is also the largest photo. */
export const MAX_MEMBER_BYTES = 50_000_000;
const MAX_JSON_BYTES = 16_000_000;

export type BackupProblem = 'foreign' | 'damaged' | 'newer' | 'unsafePath' | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
    this.name = 'BackupError';
  }
}

export interface ByteSource {
  readonly sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

/** Each method throws a `BackupError` if the archive would pass a limit. */
export interface ArchiveWriter {
  addBytes(path: string, bytes: Uint8Array): void;
  addJson(path: string, value: unknown): void;
  finish(manifest: Omit<Manifest, 'checksums'>): void;
}

export function createArchiveWriter(appendBytes: (bytes: Uint8Array) => void): ArchiveWriter {
  const checksums: Record<string, number> = {};
  const pendingChunks: Uint8Array[] = [];
  let memberCount = 0;
  let sizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  function flushChunks(): void {
    for (const chunk of pendingChunks.splice(0)) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_ARCHIVE_BYTES)
        throw new BackupError('tooLarge', `archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
      appendBytes(chunk);
    }
  }

  /** Returns the CRC-32 of `bytes`. */
  function addMember(path: string, bytes: Uint8Array): number {
    memberCount += 1;
    if (memberCount > MAX_MEMBER_COUNT || bytes.length > MAX_MEMBER_BYTES) {
      throw new BackupError('tooLarge', `member ${memberCount}, ${path}, with ${bytes.length} bytes exceeds a limit`);
    }
    const member = new ZipPassThrough(path);
    zip.add(member);
    member.push(bytes, true);
    flushChunks();
    return member.crc;
  }

  function addBytes(path: string, bytes: Uint8Array): void {
    checksums[path] = addMember(path, bytes);
  }

  return {
    addBytes,
    addJson(path, value) {
      const bytes = strToU8(JSON.stringify(value));
      if (bytes.length > MAX_JSON_BYTES) throw new BackupError('tooLarge', `${path} exceeds ${MAX_JSON_BYTES} bytes`);
      addBytes(path, gzipSync(bytes, { level: 1 }));
    },
    finish(manifest) {
      addMember(MANIFEST_PATH, strToU8(JSON.stringify({ ...manifest, checksums })));
      zip.end();
      flushChunks();
    },
  };
}

/** Each method rejects with a `BackupError` if the member is missing, changed or invalid. */
export interface ArchiveReader {
  readonly manifest: Manifest;
  readBytes(path: string): Promise<Uint8Array>;
  readJson<Value>(path: string, schema: z.ZodType<Value, z.ZodTypeDef, unknown>): Promise<Value>;
}

async function runWithBackupError<Result>(
  problem: BackupProblem,
  message: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError(problem, message, error);
  }
}

function isUnsafePath(path: string): boolean {
  return /^\/|^\w:|\\/.test(path) || path.split('/').includes('..');
}

async function listMembers(source: ByteSource): Promise<Map<string, ZipEntry>> {
  if (source.sizeBytes > MAX_ARCHIVE_BYTES) throw new BackupError('tooLarge', `archive has ${source.sizeBytes} bytes`);
  // A truncated archive has lost its directory, and keeps its first signature.
  const signature = strFromU8(await source.readBytes(0, Math.min(2, source.sizeBytes)), true);
  const { entries } = await runWithBackupError(signature === 'PK' ? 'damaged' : 'foreign', 'no ZIP directory', () =>
    unzipRaw({
      getLength: async () => source.sizeBytes,
      read(offset, length) {
        if (length > MAX_MEMBER_BYTES) throw new BackupError('tooLarge', `a member has ${length} bytes`);
        return source.readBytes(offset, length);
      },
    }),
  );
  const unsafeEntry = entries.find(({ name }) => isUnsafePath(name));
  if (unsafeEntry) throw new BackupError('unsafePath', `member ${unsafeEntry.name} leaves the archive`);
  return new Map(entries.map((entry) => [entry.name, entry]));
}

async function readMember(members: ReadonlyMap<string, ZipEntry>, path: string): Promise<Uint8Array> {
  const member = members.get(path);
  if (!member || member.size !== member.compressedSize) throw new Error(`member ${path} is missing or compressed`);
  return new Uint8Array(await member.arrayBuffer());
}

async function readManifest(members: ReadonlyMap<string, ZipEntry>): Promise<Manifest> {
  const { json, version } = await runWithBackupError('foreign', `no valid ${MANIFEST_PATH}`, async () => {
    const value: unknown = JSON.parse(strFromU8(await readMember(members, MANIFEST_PATH)));
    return { json: value, version: headerSchema.parse(value).version };
  });
  if (version > BACKUP_VERSION) throw new BackupError('newer', `version ${version} is newer than ${BACKUP_VERSION}`);
  return runWithBackupError('damaged', `${MANIFEST_PATH} is invalid`, async () => manifestSchema.parse(json));
}

export async function openArchive(source: ByteSource): Promise<ArchiveReader> {
  const members = await listMembers(source);
  const manifest = await readManifest(members);
  // A fixed buffer bounds what a member can expand to; fflate cuts the excess, and the JSON then fails to parse.
  const jsonBuffer = new Uint8Array(MAX_JSON_BYTES);

  function readBytes(path: string): Promise<Uint8Array> {
    return runWithBackupError('damaged', `member ${path} is unreadable`, async () => {
      const bytes = await readMember(members, path);
      if (computeCrc32(bytes) !== manifest.checksums[path]) throw new Error(`member ${path} fails its checksum`);
      return bytes;
    });
  }

  return {
    manifest,
    readBytes,
    readJson: (path, schema) =>
      runWithBackupError('damaged', `member ${path} is invalid`, async () =>
        schema.parse(JSON.parse(strFromU8(gunzipSync(await readBytes(path), { out: jsonBuffer })))),
      ),
  };
}
