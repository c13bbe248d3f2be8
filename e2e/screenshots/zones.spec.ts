import { ALL_VARIANTS, defineScreenshotTest } from './screenshotTest';

defineScreenshotTest('keep-out editor', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  const pressForName = (key, name) => preview.press(new RegExp(`^${t(key).replace('%{name}', name)}`));
  await press('map.setWatch');
  await press('zones.title');
  await captureScreenshot('zones-empty');
  await press('zones.addArea');
  await pressForName('zones.rename', '.*');
  await captureScreenshot('zones-name');
  await press('zones.names.rocks');
  await captureScreenshot('zones-area');
  await preview.tap(preview.app.getByTestId('chart-vertex2-handle'));
  await captureScreenshot('zones-corner');
  await press('common.done');
  await preview.dragHandle('vertex0', 170, 40);
  await captureScreenshot('zones-crossing');
  await press('watch.undo');
  await press('zones.addSector');
  await captureScreenshot('zones-sector');
});
