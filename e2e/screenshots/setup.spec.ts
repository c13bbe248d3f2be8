import { ALL_VARIANTS, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('setup and chain helper', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await captureScreenshot('setup-simple');
  await preview.app.getByRole('slider').click({ position: { x: 70, y: 24 } });
  await captureScreenshot('setup-too-small');

  await press('chain.title');
  await captureScreenshot('chain-empty');
  await preview.typeText(t('chain.depth'), '6');
  await preview.typeText(t('chain.rise'), '3');
  await preview.typeText(t('chain.fall'), '1');
  await press('onboarding.boatTitle');
  await preview.typeText(t('boat.bowHeight'), '1');
  await preview.typeText(t('boat.draught'), '1.8');
  await preview.typeText(t('boat.chainOnBoard'), '60');
  await captureScreenshot('chain-boat');
  await press('settings.save');
  await captureScreenshot('chain');
  await preview.typeText(t('chain.fall'), '4.5');
  await preview.selectRadio('7:1');
  await captureScreenshot('chain-warnings');
  await preview.press(new RegExp(t('chain.useLength').replace('%{length}', '60.+')));

  await preview.selectRadio(t('setup.classic'));
  await preview.typeText(t('setup.bearing'), '112,5');
  await preview.typeText(t('setup.chain'), '112,5');
  await preview.typeText(t('setup.depth'), '22,5');
  await captureScreenshot('setup-classic');
});

defineScreenshotTest('setup from a mark', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Anchoring');
  await preview.waitForSimulatedSeconds(6);
  await press('map.anchorDown');
  await preview.setSpeed(60);
  await preview.waitForSimulatedSeconds(120);
  await preview.setSpeed(1);
  await captureScreenshot('map-mark');
  await press('map.setWatch');
  await captureScreenshot('setup-mark');
  await preview.selectRadio(t('setup.classic'));
  await captureScreenshot('setup-mark-classic');
  await preview.selectRadio(t('setup.simple'));
  await preview.tap(preview.app.getByTestId('chart').last(), { position: { x: 90, y: 150 } });
  await captureScreenshot('setup-mark-moved');
});

defineScreenshotTest('setup in a known bay', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await preview.tap(preview.app.getByTestId('chart').last(), { position: { x: 130, y: 110 } });
  await press('zones.title');
  await press('zones.addArea');
  await press('edit.apply');
  await press('setup.start');
  await press('watch.editRadius');
  await captureScreenshot('radius');
  await press('common.cancel');
  await press('watch.stop');
  await press('stop.confirm');
  await preview.waitForText(t('place.unnamed'));
  await captureScreenshot('map-known-bay');
  await press('map.setWatch');
  await captureScreenshot('setup-known-bay');
  await press('place.useLabel');
  await captureScreenshot('setup-known-bay-used');
});
