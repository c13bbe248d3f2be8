import { File, Paths } from 'expo-file-system';

import { createPhotoStorage } from '../../src/services/adapters/photoStorage';

// jest-expo replaces the native module with the in-memory file system that expo-file-system ships.
let storage;
let directoryName;
let directoryCount = 0;

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('pixels');
  return file;
}

beforeEach(() => {
  directoryName = `photos${(directoryCount += 1)}`;
  storage = createPhotoStorage(directoryName);
});

test('copies a picked file into the document directory and returns its relative path', async () => {
  const path = await storage.importFile(createPickedFile().uri, 'a');
  expect(path).toBe(`${directoryName}/a.jpg`);
  expect(await new File(Paths.document, path).text()).toBe('pixels');
});

test('lists files by the paths that it returned', async () => {
  const { uri } = createPickedFile();
  const paths = [await storage.importFile(uri, 'a'), await storage.importFile(uri, 'b')];
  expect(await storage.listPaths()).toEqual(paths);
});

test('lists nothing before the first photo', async () => {
  expect(await storage.listPaths()).toEqual([]);
});

test('resolves a path against the current document directory', async () => {
  const path = await storage.importFile(createPickedFile().uri, 'a');
  expect(await storage.resolveUri(path)).toBe(new File(Paths.document, path).uri);
});

test('resolves a removed file to null', async () => {
  const path = await storage.importFile(createPickedFile().uri, 'a');
  await storage.removeFile(path);
  expect(await storage.resolveUri(path)).toBeNull();
});

test('accepts the removal of a missing file', async () => {
  await expect(storage.removeFile(`${directoryName}/missing.jpg`)).resolves.toBeUndefined();
});

test('reads back the bytes that it wrote', async () => {
  const path = await storage.writeFile('a.jpg', Uint8Array.of(255, 0, 7));
  expect([...(await storage.readFile(path))]).toEqual([255, 0, 7]);
});

test('reports the size of a file', async () => {
  expect(await storage.getSizeBytes(await storage.writeFile('a.jpg', Uint8Array.of(255, 0, 7)))).toBe(3);
});

test('reports a size of 0 for a missing file', async () => {
  expect(await storage.getSizeBytes(`${directoryName}/missing.jpg`)).toBe(0);
});

test('replaces a longer file completely', async () => {
  await storage.writeFile('a.jpg', Uint8Array.of(1, 2, 3));
  const path = await storage.writeFile('a.jpg', Uint8Array.of(9));
  expect([...(await storage.readFile(path))]).toEqual([9]);
});

describe('on a full disk', () => {
  beforeEach(() => {
    jest.spyOn(File.prototype, 'open').mockReturnValueOnce({
      writeBytes() {
        throw new Error('ENOSPC');
      },
      close: jest.fn(),
    });
  });

  test('writing rejects', async () => {
    await expect(storage.writeFile('a.jpg', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  });

  test('writing leaves no partial file', async () => {
    await Promise.allSettled([storage.writeFile('a.jpg', Uint8Array.of(1))]);
    expect(await storage.listPaths()).toEqual([]);
  });
});
