import { ALL_VARIANTS, DEFAULT_VARIANT, defineScreenshotTest, selectVariants } from './screenshotTest';

const MAIN_VARIANTS = selectVariants('phone', 'small', 'dark', 'night', 'de');

defineScreenshotTest('a night at anchor', ALL_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await captureScreenshot('map');
  await press('map.setWatch');
  await press('setup.start');

  await preview.selectScenario('Wind shift');
  await preview.setSpeed(600);
  await preview.waitForText(t('offer.accept'));
  await captureScreenshot('offer');
  await press('offer.accept');
  await preview.waitForText(t('watch.undo'));
  await captureScreenshot('watch-undo');
  await preview.selectScenario('Holding');
  await preview.setSpeed(60);
  await preview.app.getByText(t('watch.circleChanged')).waitFor({ state: 'hidden' });
  await preview.setSpeed(1);
  await captureScreenshot('watch');
  await preview.app.getByRole('slider', { name: t('entry.replay') }).click();
  await captureScreenshot('watch-replay');
  await press('watch.backToNow');

  await preview.selectScenario('Drag');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.dragTitle'));
  await preview.waitForText(t('alarm.outside'));
  await preview.setSpeed(1);
  await captureScreenshot('alarm-drag');
  await press('alarm.acknowledge');
  await captureScreenshot('watch-silenced');
  await preview.selectScenario('Re-anchoring');
  await press('reanchor.title');
  await preview.skipSimulatedSeconds(90);
  await captureScreenshot('reanchor');
  await press('map.anchorDown');
  await preview.skipSimulatedSeconds(60);
  await captureScreenshot('reanchor-circle');
  await press('reanchor.confirm');
  await press('watch.stop');
  await captureScreenshot('stop');
  await press('stop.weigh');
  await captureScreenshot('weigh-anchor');
});

defineScreenshotTest('changing a watch', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await preview.selectScenario('Anchoring');
  await preview.waitForSimulatedSeconds(2);
  await press('map.anchorDown');
  await preview.skipSimulatedSeconds(150);
  await captureScreenshot('map-anchor-down');
  await press('drop.clear');
  await captureScreenshot('clear-mark');
  await press('common.cancel');
  await press('map.setWatch');
  await captureScreenshot('set-from-drop');
  await press('setup.start');
  await press('common.more');
  await captureScreenshot('watch-menu');
  await preview.closeSheet();
  await press('watch.pause');
  await preview.press(/^Pause for/);
  await captureScreenshot('watch-paused');
  await press('watch.resume');
  await press('watch.editRadius');
  await preview.app
    .getByTestId('chart')
    .last()
    .click({ position: { x: 12, y: 330 } });
  await captureScreenshot('edit-circle');
  await press('edit.apply');
  await captureScreenshot('edit-boat-outside');
  await press('edit.applyAnyway');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.dragTitle'));
  await press('alarm.reset');
  await captureScreenshot('reset-centre');
});

defineScreenshotTest('the other alarms', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await press('setup.start');
  await preview.waitForText(t('verdict.tooEarly'));

  await preview.selectScenario('GPS loss');
  await preview.setSpeed(10);
  await preview.waitForText(/Position is/);
  await preview.setSpeed(1);
  await captureScreenshot('watch-stale');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.noFix'));
  await captureScreenshot('alarm-blind');
  await preview.selectScenario('Permission refused');
  await captureScreenshot('alarm-permission');
  await press('alarm.acknowledge');
  await captureScreenshot('watch-blind');

  await preview.selectScenario('Low battery');
  await preview.waitForText(t('alarm.batteryTitle'));
  await captureScreenshot('alarm-battery');
  await press('alarm.acknowledge');
});

defineScreenshotTest('going ashore', MAIN_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await press('setup.start');
  await press('watch.pause');
  await captureScreenshot('pause');
  await press('stop.keep');

  await preview.selectScenario('Carried phone');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.suspendedBody'));
  await captureScreenshot('alarm-suspended');
  await preview.toggleCondition('Low battery');
  await preview.waitForText(t('alarm.also').replace('%{title}', t('alarm.recentreTitle')));
  await captureScreenshot('alarm-two-kinds');
  await preview.toggleCondition('Low battery');
  await preview.waitForText(t('alarm.carriedQuestion'));
  await preview.setSpeed(1);
  await captureScreenshot('alarm-carried');
  await press('alarm.goingAshore');
  await captureScreenshot('go-ashore');
  const decreaseButton = preview.getButton(t('common.decrease').replace(/%\{\w+\}/, t('away.duration')));
  await decreaseButton.click({ clickCount: 5, delay: 50 });
  await press('away.confirm');
  await captureScreenshot('ashore');
  await preview.setSpeed(600);
  await preview.waitForText(t('alarm.overdueTitle'));
  await preview.setSpeed(1);
  await captureScreenshot('alarm-overdue');
});

defineScreenshotTest('a keep-out area', MAIN_VARIANTS, async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await press('setup.start');
  await preview.selectScenario('Rocks');
  await captureScreenshot('watch-rocks');
  await preview.setSpeed(60);
  await preview.waitForText(t('alarm.zoneTouched'));
  await preview.setSpeed(1);
  await captureScreenshot('alarm-zone');
  await press('alarm.acknowledge');
  await captureScreenshot('watch-zone-silenced');
});

defineScreenshotTest('a slowly moving anchor', [DEFAULT_VARIANT], async ({ preview, t, press, captureScreenshot }) => {
  await press('map.setWatch');
  await press('setup.start');
  await preview.waitForText(t('verdict.tooEarly'));
  await preview.selectScenario('Creep');
  await preview.setSpeed(600);
  await preview.waitForText(t('alarm.creepTitle'));
  await captureScreenshot('alarm-creep');
  await press('alarm.acknowledge');
  await captureScreenshot('watch-crept');
});
