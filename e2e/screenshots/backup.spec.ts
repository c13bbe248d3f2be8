import { chooseFile, downloadBackup } from '../support/backup';
import { ALL_VARIANTS, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('backup', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Demo log');
  await press('settings.title');
  await press('settings.backup');
  await captureScreenshot('backup');
  const path = await downloadBackup(preview, () => press('backup.create'));
  await chooseFile(preview, () => press('backup.chooseFile'), 'package.json');
  await captureScreenshot('backup-refused');
  await chooseFile(preview, () => press('backup.chooseFile'), path);
  await preview.waitForText(t('backup.mergeHint'));
  await captureScreenshot('backup-preview');
  await press('backup.restore');
  await preview.waitForText(t('backup.nothingNew'));
  await captureScreenshot('backup-restored');
  await preview.toggleCondition('Full disk');
  await press('backup.create');
  await preview.waitForText(t('backup.createFailed'));
  await captureScreenshot('backup-failed');
});
