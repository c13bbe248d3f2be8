import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MAX_MEMBER_BYTES } from '../../src/lib/backup/archive';
import { openEntry, openRunningEntry } from '../support/logNavigation';
import { countRows } from '../support/phoneQueries';
import { feedFixes, openAppWithWatch, pressControl } from '../support/renderApp';
import { silenceConsole } from '../support/silenceConsole';
import { OUTSIDE_M } from '../support/watchConstants';

async function addPhoto(phone, sourceLabel) {
  phone.files.pickableUris.push('file:///cache/picked.jpg');
  await pressControl('Add photo');
  await pressControl(sourceLabel);
}

test.each(['Take a photo', 'Choose from the gallery'])('adds a photo with "%s"', async (sourceLabel) => {
  await addPhoto(await openEntry(), sourceLabel);
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('says that a cancelled pick added nothing', async () => {
  await openEntry();
  await pressControl('Add photo');
  await pressControl('Choose from the gallery');
  expect(screen.getByText('No photo was added.')).toBeOnTheScreen();
});

test('explains a refused camera, and offers the settings and the gallery', async () => {
  await addPhoto(await openEntry({}, { phoneState: { promptAnswer: 'blocked' } }), 'Take a photo');
  expect(screen.getByText('Swingroom may not use the camera')).toBeOnTheScreen();
  for (const name of ['Open settings', 'Choose from the gallery']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
});

test('explains a full disk, and keeps the earlier photos', async () => {
  silenceConsole('error');
  const phone = await openEntry({ photoCount: 1 });
  phone.state.setState({ storageFault: 'write' });
  await addPhoto(phone, 'Take a photo');
  expect(screen.getByText(/^A photo could not be added/)).toBeOnTheScreen();
  expect(countRows(phone, 'Photo')).toBe(1);
  expect(phone.files.storedPhotos.size).toBe(1);
});

test('refuses a file that is no image, and adds the other photos of the pick', async () => {
  const phone = await openEntry();
  phone.files.pickableUris.push('file:///cache/broken.jpg');
  phone.files.unreadableUris.push('file:///cache/broken.jpg');
  await addPhoto(phone, 'Choose from the gallery');
  expect(screen.getByText('A file could not be read as a photo and was not added.')).toBeOnTheScreen();
  expect([...phone.files.storedPhotos.values()]).toEqual(['file:///cache/picked.jpg']);
});

test('states the size limit when it refuses a large photo', async () => {
  const phone = await openEntry();
  // The fake stores the source URI as the content of the file.
  phone.files.pickableUris.push('x'.repeat(MAX_MEMBER_BYTES + 1));
  await addPhoto(phone, 'Choose from the gallery');
  expect(screen.getByText('A photo over 50 MB was not added.')).toBeOnTheScreen();
});

test('enlarges the viewed photo with a pinch', async () => {
  await openEntry({ photoCount: 1 });
  await pressControl('Photo 1 of 1');
  act(() => fireGestureHandler(getByGestureTestId('photo-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]));
  expect(screen.getByTestId('photo-zoom')).toHaveStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
  });
});

test('explains a missing file in the viewer', async () => {
  const phone = await openEntry({ photoCount: 1 });
  phone.files.storedPhotos.clear();
  await pressControl('Photo 1 of 1');
  expect(screen.getByText("This photo's file is missing or cannot be read.")).toBeOnTheScreen();
});

test('steps through the photos in the viewer', async () => {
  await openEntry({ photoCount: 2 });
  await pressControl('Photo 1 of 2');
  await pressControl('Next photo');
  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('removes the viewed photo and its file after a confirmation', async () => {
  const phone = await openEntry({ photoCount: 2 });
  await pressControl('Photo 2 of 2');
  await pressControl('Remove photo');
  await pressControl('Remove');
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect([...phone.files.storedPhotos.values()]).toEqual(['file:///cache/a-0.jpg']);
});

test('lets an alarm cover the viewer', async () => {
  const phone = await openAppWithWatch();
  await openRunningEntry();
  await addPhoto(phone, 'Take a photo');
  await pressControl('Photo 1 of 1');

  await feedFixes(phone, 5, OUTSIDE_M);

  expect(screen.getByRole('button', { name: "I'm on it" })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Photo 1 of 1' })).toBeNull();
});

describe('while the camera is open', () => {
  /** The pick never ends, as when iOS dismisses the camera. */
  async function openCamera() {
    const phone = await openAppWithWatch();
    jest.spyOn(phone.photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await openRunningEntry();
    await addPhoto(phone, 'Take a photo');
    return phone;
  }

  test('an approach warning does not open its screen', async () => {
    const phone = await openCamera();
    await feedFixes(phone, 3, 35);
    expect(phone.getWatch().alarms.approach).toBeDefined();
    expect(screen.queryByRole('heading', { name: 'Near the edge' })).toBeNull();
  });

  test('a drag alarm opens its screen', async () => {
    await feedFixes(await openCamera(), 5, OUTSIDE_M);
    expect(screen.getByRole('heading', { name: 'Anchor dragging' })).toBeOnTheScreen();
  });

  test('an alarm leaves the camera button usable', async () => {
    await feedFixes(await openCamera(), 5, OUTSIDE_M);
    await pressControl("I'm on it");
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeEnabled();
  });
});
