// The steps of a stay that the tests of watch.spec.ts do not reach.
import { DEFAULT_VARIANT, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('coming back aboard', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.startWatch();
  await preview.selectScenario('Ashore');
  await press('watch.pause');
  await press('away.title');
  await press('away.confirm');
  await captureScreenshot('ashore-departing');
  await preview.skipSimulatedSeconds(180);
  await press('away.back');
  await captureScreenshot('ashore-return-outside');
  await press('common.cancel');

  await preview.selectScenario('Coming back');
  await preview.setSpeed(60);
  await preview.waitForText(t('alarm.rearmedBody'));
  await preview.setSpeed(1);
  await captureScreenshot('watch-rearmed');
});

defineScreenshotTest('more chain and weighing', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.startWatch();
  await press('watch.editRadius');
  await preview.press(/^10\sm more chain/);
  await preview.waitForText(t('watch.undo'));
  await captureScreenshot('watch-more-chain');

  await press('watch.stop');
  await press('stop.weigh');
  await captureScreenshot('weigh-unknown-anchor');
  await press('weigh.finish');
  await captureScreenshot('weigh-finish');
});

defineScreenshotTest('unfinished re-anchoring', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.startWatch();
  await press('watch.stop');
  await press('reanchor.title');
  await press('map.anchorDown');
  await preview.setSpeed(600);
  await preview.waitForText(t('reanchor.finish'));
  await preview.setSpeed(1);
  await captureScreenshot('reanchor-unfinished');
});

defineScreenshotTest('an area over the boat', [DEFAULT_VARIANT], async ({ preview, press, captureScreenshot }) => {
  await preview.startWatch();
  await press('common.more');
  await press('zones.title');
  await press('zones.addArea');
  await preview.dragHandle('zone', 95, -95);
  await press('edit.apply');
  await captureScreenshot('zones-boat-inside');
  await press('common.cancel');
  await press('common.cancel');
  await captureScreenshot('zones-discard');
});
