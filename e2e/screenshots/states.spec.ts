import { ALL_VARIANTS, DEFAULT_VARIANT, defineTour } from './tour';

defineTour('settings and first run', ALL_VARIANTS, async ({ preview, t, press, capture }) => {
  await preview.selectScenario('Not ready');
  await press('settings.title');
  await capture('settings');
  await press('readiness.title');
  await capture('readiness');
  await press('common.done');
  await press('settings.language');
  await capture('settings-language');
  await press('common.done');
  await capture('settings-end');
  await press('common.back');

  await preview.selectScenario('First run');
  await capture('first-run-welcome');
  await press('onboarding.accept');
  await capture('first-run-boat');
  await press('common.continue');
  await capture('first-run-permissions');
  await press('common.continue');
  await preview.waitForText(t('onboarding.testTitle'));
  await capture('first-run-test');
});

defineTour('sheets and information', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await press('settings.title');
  await press('settings.boatLength');
  await preview.typeText(t('settings.boatLength'), '55');
  await capture('settings-boat-invalid');
  await press('common.cancel');
  await press('settings.sound');
  await capture('settings-sound');
  await press('common.done');
  await press('settings.theme');
  await capture('settings-theme');
  await press('common.done');
  await press('about.title');
  await capture('about');
  await press('about.licences');
  await capture('licences');
  await press('common.back');
  await press('common.back');
  await preview.selectScenario('Screen crash');
  await press('about.title');
  await preview.waitForText(t('failure.crashTitle'));
  await capture('crash');
});

defineTour('obstacles to a watch', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await preview.selectScenario('Offline');
  await capture('map-offline');
  await preview.selectScenario('GPS loss');
  await preview.restartApp();
  await capture('map-waiting');
  await press('map.setWatch');
  await capture('set-waiting');
  await press('common.back');
  await preview.selectScenario('Permission refused');
  await capture('map-permission');

  await preview.selectScenario('While-in-use only');
  await press('map.setWatch');
  await press('setup.start');
  await capture('set-background-permission');
  await press('common.notNow');

  await preview.choose(t('setup.classic'));
  await capture('set-classic-empty');
  await preview.typeText(t('setup.bearing'), '400');
  await preview.typeText(t('setup.chain'), '5');
  await preview.typeText(t('setup.depth'), '8');
  await capture('set-classic-invalid');
  for (const [scenario, name] of [
    ['Holding', 'compass'],
    ['Uncalibrated compass', 'compass-uncalibrated'],
    ['No compass', 'compass-absent'],
  ]) {
    await preview.selectScenario(scenario);
    await press('setup.pointPhone');
    await capture(name);
    await press('common.cancel');
  }

  await preview.choose(t('setup.simple'));
  await preview.selectScenario('Not ready');
  await press('setup.start');
  await capture('set-readiness');
  await press('setup.startAnyway');
  await capture('watch-not-ready');
  await preview.selectScenario('Full disk');
  await preview.waitForText(t('fault.storage'));
  await capture('watch-storage-fault');
  await preview.selectScenario('Database failure');
  await capture('database-failure');
});
