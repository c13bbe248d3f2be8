import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test, type Preview } from './support/preview';

const PLACE_NAME = `Ö'Neil <Bay> & "%_" 锚地/..`;
const PHOTO_PATH = 'assets/splash.png';
const DEMO_STAY_COUNT = 11;

const countPhotoFiles = ({ page }: Preview) =>
  page.evaluate(async () => (await (await caches.open('simulated-photos')).keys()).length);

/** Downloads the whole log as GPX, and returns the name of each track in the file. */
async function downloadTrackNames(preview: Preview) {
  await preview.press('Log');
  const download = preview.page.waitForEvent('download');
  await preview.press('Share the whole log as GPX');
  const xml = await readFile(await (await download).path(), 'utf8');
  return preview.page.evaluate((text) => {
    const gpx = new DOMParser().parseFromString(text, 'application/xml');
    return Array.from(gpx.querySelectorAll('trk > name'), (element) => element.textContent);
  }, xml);
}

test.beforeEach(({ preview }) => preview.selectScenario('Demo log'));

test('an edited entry and its new photo survive a reload, and are removed when the entry is deleted', async ({
  preview,
}) => {
  const initialFileCount = await countPhotoFiles(preview);
  await preview.press('Log');
  await preview.press(/^Heron Sound.*1 drag alarm$/);
  await preview.press('Edit entry');
  await preview.typeText('Place name', PLACE_NAME);
  await preview.typeText('Notes', 'Weed over sand.');
  await preview.press('Done');

  await preview.press('Add photo');
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.press('Choose from the gallery');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(preview.getButton('Photo 1 of 1')).toBeVisible();

  await preview.open();
  await preview.press('Log');
  await preview.app.getByRole('searchbox').fill('"%_" 锚');
  await preview.press(/^Ö'Neil/);
  await expect(preview.app.getByRole('heading', { name: PLACE_NAME })).toBeVisible();
  await preview.waitForText('Weed over sand.');
  await expect(preview.getButton('Photo 1 of 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await preview.press('Delete entry');
  await preview.press('Delete');
  await preview.waitForText('Nothing found');
  expect(await countPhotoFiles(preview)).toBe(initialFileCount);
});

test('the whole log downloads as GPX, with one track for each stay', async ({ preview }) => {
  const trackNames = await downloadTrackNames(preview);
  expect(trackNames).toHaveLength(DEMO_STAY_COUNT);
  expect(trackNames).toContain('Sælø North');
});

test('selecting the demo log twice adds each stay once', async ({ preview }) => {
  await preview.selectScenario('Demo log');
  expect(await downloadTrackNames(preview)).toHaveLength(DEMO_STAY_COUNT);
});
