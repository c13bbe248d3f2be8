import { ALL_VARIANTS, defineScreenshotTest, selectVariants } from './screenshotTest';

defineScreenshotTest('readiness and privacy', ALL_VARIANTS, async ({ preview, press, captureScreenshot }) => {
  await preview.selectScenario('Not ready');
  await press('settings.title');
  await press('readiness.title');
  await captureScreenshot('readiness-failing');
  await preview.app
    .getByRole('dialog')
    .getByRole('heading')
    .last()
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreenshot('readiness-caveats');
  await press('common.done');
  await press('about.title');
  await preview.scrollToEnd();
  await captureScreenshot('about-privacy');
});

defineScreenshotTest(
  'first-night check',
  selectVariants('phone', 'de', 'night'),
  async ({ preview, t, press, captureScreenshot }) => {
    const pressPanelControl = (label) => preview.panel.getByText(label, { exact: true }).click();

    await press('settings.title');
    await press('nightCheck.title');
    await captureScreenshot('night-check-intro');
    await press('nightCheck.start');
    await pressPanelControl('Phone locked');
    await preview.waitForSimulatedSeconds(6);
    await captureScreenshot('night-check-running');

    await preview.setSpeed(60);
    await preview.waitForText(t('nightCheck.actionPrompt'));
    await captureScreenshot('night-check-alarm');
    await pressPanelControl('Notification action');
    await preview.waitForText(t('nightCheck.passedTitle'));
    await captureScreenshot('night-check-passed');

    await press('nightCheck.repeat');
    await preview.toggleCondition('GPS loss');
    await preview.setSpeed(60);
    await preview.waitForText(t('nightCheck.actionPrompt'));
    await pressPanelControl('Notification action');
    await preview.waitForText(t('nightCheck.failedTitle'));
    await captureScreenshot('night-check-failed');
  },
);
