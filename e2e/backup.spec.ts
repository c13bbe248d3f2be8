import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { gunzipSync, strFromU8, unzipSync } from 'fflate';

import { chooseFile, downloadBackup, openBackupScreen } from './support/backup';
import { Preview, test } from './support/preview';

/** Every member of the stays, with JSON as text and photos as Base64. */
async function readStays(path: string) {
  const members = Object.entries(unzipSync(await readFile(path))).filter(([name]) => name.startsWith('stays/'));
  const decodeMember = (name, bytes) =>
    name.endsWith('.gz') ? strFromU8(gunzipSync(bytes)) : Buffer.from(bytes).toString('base64');
  return Object.fromEntries(members.map(([name, bytes]) => [name, decodeMember(name, bytes)]));
}

test('a backup restored on a new phone equals the original, with its photos', async ({ preview, browser }) => {
  await preview.selectScenario('Demo log');
  await openBackupScreen(preview);
  const originalPath = await downloadBackup(preview, () => preview.press('Create backup'));
  // Two open pages would compete for the software WebGL renderer.
  await preview.page.close();

  const newPreview = new Preview(await browser.newPage());
  await newPreview.open();
  await openBackupScreen(newPreview);
  await chooseFile(newPreview, () => newPreview.press('Choose file'), originalPath);
  await newPreview.press('Restore');
  await newPreview.waitForText(/^\d+ entries restored/);
  const restoredPath = await downloadBackup(newPreview, () => newPreview.press('Create backup'));
  expect(await readStays(restoredPath)).toEqual(await readStays(originalPath));

  await newPreview.open();
  await newPreview.press('Log');
  await newPreview.app.getByRole('searchbox').fill('lantern');
  await newPreview.press(/^Lantern Cove.*1.d/);
  await expect(newPreview.getButton('Photo 1 of 3').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await newPreview.page.close();
});
