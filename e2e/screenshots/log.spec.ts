import { ALL_VARIANTS, DEFAULT_VARIANT, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('the log', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Demo log');
  await press('map.log');
  await preview.app.getByTestId('track-thumbnail').locator('path[d^=M]').first().waitFor();
  await captureScreenshot('log');
  await preview.tap(preview.app.getByRole('button', { name: /^Demo Bay/ }).first());
  await captureScreenshot('log-entry');
  await preview.app
    .getByText(t('timeline.started'), { exact: true })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreenshot('log-entry-middle');
  await preview.scrollToEnd();
  await captureScreenshot('log-entry-end');
  await press('entry.edit');
  await captureScreenshot('log-editor');
});

defineScreenshotTest('states of the log', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await press('map.log');
  await captureScreenshot('log-empty');
  await press('common.back');
  await preview.selectScenario('Demo log');
  await captureScreenshot('map-anchorages');
  await press('map.log');
  await preview.app.getByRole('searchbox').fill('reef');
  await captureScreenshot('log-no-match');
  await press('log.clearSearch');
  await press('log.enlargeMap');
  await captureScreenshot('log-map');
  await press('common.back');

  await preview.press(/^Heron Sound.*drag/);
  await captureScreenshot('log-entry-drag');
  await press('entry.enlargeChart');
  await preview.tap(preview.app.getByRole('slider').last());
  await captureScreenshot('log-replay');
  await press('common.back');
  await preview.app
    .getByText('Anchored again', { exact: true })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreenshot('log-events');
  await press('entry.delete');
  await captureScreenshot('log-delete');
  await press('common.cancel');
  await press('common.back');

  await preview.press(/^Lantern Cove.*1.d/);
  await preview.getButton('Add photo').scrollIntoViewIfNeeded();
  await captureScreenshot('log-photos');
  await preview.press('Photo 1 of 3');
  await captureScreenshot('photo-viewer');
  await press('photo.remove');
  await captureScreenshot('photo-remove');
  await press('common.cancel');
  await press('common.back');
  await preview.selectScenario('Camera refused');
  await press('photo.add');
  await captureScreenshot('photo-add');
  await press('photo.camera');
  await captureScreenshot('photo-camera-refused');
  await preview.closeSheet();

  await press('entry.edit');
  await preview.typeText(t('entry.placeName'), 'x'.repeat(201));
  await captureScreenshot('log-editor-too-long');
  await preview.selectScenario('Full disk');
  await preview.typeText(t('entry.placeName'), 'Lantern Cove, north end');
  await captureScreenshot('log-editor-unsaved');
});
