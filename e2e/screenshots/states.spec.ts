import { ALL_VARIANTS, DEFAULT_VARIANT, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('settings and first run', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Not ready');
  await press('settings.title');
  await captureScreenshot('settings');
  await press('settings.language');
  await captureScreenshot('settings-language');
  await press('common.done');
  await captureScreenshot('settings-end');
  await press('common.back');

  await preview.selectScenario('First run');
  await captureScreenshot('first-run-welcome');
  await press('onboarding.accept');
  await captureScreenshot('first-run-boat');
  await press('common.continue');
  await captureScreenshot('first-run-permissions');
  await press('common.continue');
  await preview.waitForText(t('onboarding.testTitle'));
  await captureScreenshot('first-run-test');
});

defineScreenshotTest('sheets and information', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await press('settings.title');
  await press('settings.boatLength');
  await preview.typeText(t('settings.boatLength'), '55');
  await captureScreenshot('settings-boat-invalid');
  await press('common.cancel');
  await press('settings.sound');
  await captureScreenshot('settings-sound');
  await press('common.done');
  await press('settings.theme');
  await captureScreenshot('settings-theme');
  await press('common.done');
  await press('about.title');
  await captureScreenshot('about');
  await press('about.licences');
  await captureScreenshot('licences');
  await press('common.back');
  await press('common.back');
  await preview.selectScenario('Screen crash');
  await press('about.title');
  await preview.waitForText(t('failure.crashTitle'));
  await captureScreenshot('crash');
});

defineScreenshotTest('obstacles to a watch', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Offline');
  await captureScreenshot('map-offline');
  await preview.selectScenario('GPS loss');
  await preview.restartApp();
  await captureScreenshot('map-waiting');
  await press('map.setWatch');
  await captureScreenshot('set-waiting');
  await press('common.back');
  await preview.selectScenario('Permission refused');
  await captureScreenshot('map-permission');

  await preview.selectScenario('While-in-use only');
  await press('map.setWatch');
  await press('setup.start');
  await captureScreenshot('set-background-permission');
  await press('common.notNow');

  await preview.selectRadio(t('setup.classic'));
  await captureScreenshot('set-classic-empty');
  await preview.typeText(t('setup.bearing'), '400');
  await preview.typeText(t('setup.chain'), '5');
  await preview.typeText(t('setup.depth'), '8');
  await captureScreenshot('set-classic-invalid');
  for (const [scenario, name] of [
    ['Holding', 'compass'],
    ['Uncalibrated compass', 'compass-uncalibrated'],
    ['No compass', 'compass-absent'],
  ]) {
    await preview.selectScenario(scenario);
    await press('setup.pointPhone');
    await captureScreenshot(name);
    await press('common.cancel');
  }

  await preview.selectRadio(t('setup.simple'));
  await preview.selectScenario('Not ready');
  await press('setup.start');
  await captureScreenshot('set-readiness');
  await press('setup.startAnyway');
  await captureScreenshot('watch-not-ready');
  await preview.selectScenario('Database failure');
  await captureScreenshot('database-failure');
});
