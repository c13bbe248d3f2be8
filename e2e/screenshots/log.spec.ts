import { ALL_VARIANTS, DEFAULT_VARIANT, defineTour } from './tour';

defineTour('the log', ALL_VARIANTS, async ({ preview, press, capture }) => {
  await preview.selectScenario('Demo log');
  await press('map.log');
  await capture('log');
  await preview.press(/^Heron Sound/);
  await capture('log-entry');
  await preview.scrollToEnd();
  await capture('log-entry-end');
  await press('entry.edit');
  await capture('log-editor');
});

defineTour('states of the log', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await press('map.log');
  await capture('log-empty');
  await press('common.back');
  await preview.selectScenario('Demo log');
  await capture('map-anchorages');
  await press('map.log');
  await preview.app.getByRole('searchbox').fill('reef');
  await capture('log-no-match');
  await press('log.clearSearch');

  await preview.press(/^Heron Sound.*drag/);
  await capture('log-entry-drag');
  await press('entry.enlargeChart');
  await preview.app
    .getByRole('slider')
    .last()
    .click({ position: { x: 90, y: 24 } });
  await capture('log-replay');
  await press('common.back');
  await press('entry.delete');
  await capture('log-delete');
  await press('common.cancel');
  await press('common.back');

  await preview.press(/^Lantern Cove.*1.d/);
  await preview.scrollToEnd();
  await capture('log-photos');
  await preview.press('Photo 1 of 3');
  await capture('photo-viewer');
  await press('photo.remove');
  await capture('photo-remove');
  await press('common.cancel');
  await press('common.back');
  await preview.selectScenario('Camera refused');
  await press('photo.add');
  await capture('photo-add');
  await press('photo.camera');
  await capture('photo-camera-refused');
  await preview.closeSheet();

  await press('entry.edit');
  await preview.typeText(t('entry.placeName'), 'x'.repeat(201));
  await capture('log-editor-too-long');
  await preview.selectScenario('Full disk');
  await preview.typeText(t('entry.placeName'), 'Lantern Cove, north end');
  await capture('log-editor-unsaved');
});
