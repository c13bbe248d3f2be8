import { DEFAULT_VARIANT, defineScreenshotTest, selectVariants } from './screenshotTest';

const VARIANTS = selectVariants('phone', 'small', 'dark', 'night', 'contrast', 'de');

defineScreenshotTest('chart layers', VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await captureScreenshot('chart-setup');
  await press('chart.layers');
  await preview.selectRadio(t('chart.satellite'));
  await captureScreenshot('chart-layers');
  await press('common.done');
  await preview.toggleCondition('Offline');
  await captureScreenshot('chart-satellite-offline');
  await press('setup.start');
  await preview.setSpeed(60);
  await preview.waitForSimulatedSeconds(600);
  await preview.setSpeed(1);
  await captureScreenshot('chart-satellite-watch');
});

defineScreenshotTest('saved charts', VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('chart.layers');
  await press('savedCharts.title');
  await captureScreenshot('saved-empty');
  await press('savedCharts.add');
  await captureScreenshot('saved-frame');
  await press('savedCharts.save');
  await preview.waitForText(t('savedCharts.saved').split('%')[0]);

  await press('savedCharts.add');
  await preview.tap(preview.app.getByRole('switch'));
  await preview.app.getByTestId('chart').last().hover();
  for (let stepCount = 0; stepCount < 4; stepCount++) {
    await preview.page.mouse.wheel(0, 600);
    await preview.page.waitForTimeout(400);
  }
  await captureScreenshot('saved-too-large');
  await press('chart.locate');
  await press('savedCharts.save');
  await captureScreenshot('saved-progress');
  await preview.toggleCondition('Offline');
  await captureScreenshot('saved-stopped');
  await preview.press(
    t('savedCharts.renameLabel').replace('%{name}', t('savedCharts.defaultName').replace('%{number}', '2')),
  );
  await captureScreenshot('saved-rename');
  await press('common.cancel');
  await press('common.back');
  await captureScreenshot('saved-offline');
});

defineScreenshotTest(
  'saved charts on a full disk',
  [DEFAULT_VARIANT],
  async ({ preview, t, press, captureScreenshot }) => {
    await press('chart.layers');
    await press('savedCharts.title');
    await press('savedCharts.add');
    await preview.tap(preview.app.getByRole('switch'));
    await press('savedCharts.save');
    await preview.waitForText(t('savedCharts.defaultName').replace('%{number}', '1'));
    await preview.toggleCondition('Full disk');
    await preview.getButton(t('savedCharts.resume')).waitFor();
    await captureScreenshot('saved-disk-full');
    await press('savedCharts.add');
    await captureScreenshot('saved-frame-disk-full');
  },
);
