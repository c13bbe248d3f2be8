import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '../../src/services/adapters/photoPicker';
import { silenceConsole } from '../support/silenceConsole';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const library = jest.mocked(ImagePicker);
const picker = createPhotoPicker();
const PICKED = { canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] };

beforeEach(() => jest.resetAllMocks());

test('opens the gallery without requesting any permission', async () => {
  library.launchImageLibraryAsync.mockResolvedValue(PICKED);
  expect(await picker.pickPhotos('gallery')).toEqual(['file:///cache/a.jpg']);
  expect(library.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(library.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('returns no URI for a cancelled pick', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.pickPhotos('gallery')).toEqual([]);
});

test.each([
  [true, ['file:///cache/a.jpg']],
  [false, 'refused'],
])('with camera permission %s, returns %j', async (granted, expectedResult) => {
  library.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  library.launchCameraAsync.mockResolvedValue(PICKED);
  expect(await picker.pickPhotos('camera')).toEqual(expectedResult);
});

test.each([
  [PICKED, ['file:///cache/a.jpg']],
  [null, []],
])('turns the pending result %j into %j', async (result, expectedUris) => {
  library.getPendingResultAsync.mockResolvedValue(result);
  expect(await picker.takePendingPhotos()).toEqual(expectedUris);
});

test('rejects if the pending pick failed', async () => {
  library.getPendingResultAsync.mockResolvedValue({ code: 'ERR_FAILED_TO_WRITE_FILE', message: 'no space' });
  await expect(picker.takePendingPhotos()).rejects.toThrow('ERR_FAILED_TO_WRITE_FILE');
});

test('accepts a file that expo-image decodes', async () => {
  jest.spyOn(Image, 'loadAsync').mockResolvedValue({ width: 64, height: 48 });
  expect(await createPhotoPicker().isReadableImage('file:///cache/a.jpg')).toBe(true);
});

test('refuses a file that expo-image cannot decode', async () => {
  silenceConsole('warn');
  jest.spyOn(Image, 'loadAsync').mockRejectedValue(new Error('Failed to load the image'));
  expect(await createPhotoPicker().isReadableImage('file:///cache/a.jpg')).toBe(false);
});
