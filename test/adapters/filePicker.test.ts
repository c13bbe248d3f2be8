import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFilePicker } from '../../src/services/adapters/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickCachedFile() {
  const cachedFile = new File(Paths.cache, 'picked.zip');
  cachedFile.write(Uint8Array.of(1, 2, 3, 4));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: cachedFile.uri }] });
  return { cachedFile, pickedFile: await createFilePicker().pickFile() };
}

test('resolves to null if the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await createFilePicker().pickFile()).toBeNull();
});

test('reads a range of the picked file', async () => {
  const { pickedFile } = await pickCachedFile();
  expect([...(await pickedFile.readBytes(1, 2))]).toEqual([2, 3]);
});

test('removes the cached copy when it is closed', async () => {
  const { cachedFile, pickedFile } = await pickCachedFile();
  pickedFile.close();
  expect(cachedFile.exists).toBe(false);
});
