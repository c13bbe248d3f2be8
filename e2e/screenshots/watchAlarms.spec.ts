// The alarms and faults that the tests of watch.spec.ts do not reach.
import { DEFAULT_VARIANT, defineScreenshotTest, selectVariants } from './screenshotTest';

defineScreenshotTest('a wind reversal', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await preview.tap(preview.app.getByRole('slider'), { position: { x: 70, y: 24 } });
  await press('setup.start');
  await preview.selectScenario('Wind reversal');
  await preview.setSpeed(60);
  await preview.waitForText(t('alarm.approachTitle'));
  await preview.setSpeed(1);
  await captureScreenshot('alarm-approach');
});

defineScreenshotTest(
  'a swing out of the circle',
  [DEFAULT_VARIANT],
  async ({ preview, t, press, captureScreenshot }) => {
    await press('map.setWatch');
    await preview.tap(preview.app.getByRole('slider'), { position: { x: 70, y: 24 } });
    await press('setup.start');
    await preview.selectScenario('Wind shift');
    await preview.setSpeed(600);
    await preview.waitForText(t('alarm.swingTitle'));
    await captureScreenshot('alarm-swing');
  },
);

defineScreenshotTest('a drag in a wide circle', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.startWatch();
  await preview.selectScenario('Drag in a wide circle');
  await preview.setSpeed(600);
  await preview.waitForText(t('alarm.outward'));
  await captureScreenshot('alarm-outward');
  await press('alarm.acknowledge');
  await captureScreenshot('watch-dragged');
});

defineScreenshotTest(
  'a position jump and a weak charger',
  [DEFAULT_VARIANT],
  async ({ preview, t, press, captureScreenshot }) => {
    await preview.startWatch();
    await preview.selectScenario('Position jump');
    await preview.skipSimulatedSeconds(60);
    await captureScreenshot('watch-after-jump');

    await preview.selectScenario('Weak charger');
    await preview.setSpeed(600);
    await preview.waitForText(t('alarm.batteryTitle'));
    await preview.setSpeed(1);
    await captureScreenshot('alarm-weak-charger');

    await preview.selectScenario('Lasting jump');
    await preview.setSpeed(10);
    await preview.waitForText(t('alarm.jump'));
    await captureScreenshot('alarm-jump');
    await press('alarm.acknowledge');
    await captureScreenshot('watch-jump');
  },
);

defineScreenshotTest('a full disk', selectVariants('phone', 'de'), async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Full disk');
  await press('map.setWatch');
  await press('setup.start');
  await preview.waitForText(t('fault.storageFullWatching'));
  await captureScreenshot('watch-full-disk');
  await preview.restartApp();
  await preview.waitForText(t('fault.watchLost'));
  await captureScreenshot('map-lost-watch');
});
