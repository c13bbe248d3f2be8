import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharer } from '../../src/services/adapters/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareFile = (name, writeContent = async (appendText) => appendText('text')) =>
  createFileSharer().shareFile({ name, mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx', writeContent });
const getSharedUri = () => jest.mocked(shareAsync).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('shares the chunks as one UTF-8 file', async () => {
  await shareFile('a.gpx', async (appendText) => ['Ö', '锚地'].forEach(appendText));
  expect(await new File(getSharedUri()).text()).toBe('Ö锚地');
});

test('passes the file type for both platforms', async () => {
  await shareFile('a.gpx');
  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

test('shares a URI with only the characters that java.net.URI accepts', async () => {
  await shareFile("Ö'Neil [2] ^ {x} `#` %_ 锚地.gpx");
  expect(getSharedUri()).toMatch(/^file:\/\/(?:[\w/.!~*'()&=+$,;:@-]|%[0-9A-F]{2})+$/);
});

test('removes the previous export', async () => {
  await shareFile('a.gpx');
  const firstUri = getSharedUri();
  await shareFile('b.gpx');
  expect(new File(firstUri).exists).toBe(false);
});

test('leaves no partial file if writing fails', async () => {
  await expect(shareFile('a.gpx', () => Promise.reject(new Error('ENOSPC')))).rejects.toThrow('ENOSPC');
  expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
});
