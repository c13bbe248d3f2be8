import { ALL_VARIANTS, DEFAULT_VARIANT, defineTour } from './tour';

defineTour('a night at anchor', ALL_VARIANTS, async ({ preview, t, press, capture }) => {
  await capture('map');
  await press('map.setWatch');
  await preview.choose(t('setup.classic'));
  await preview.typeText(t('setup.bearing'), '315');
  await preview.typeText(t('setup.chain'), '30');
  await preview.typeText(t('setup.depth'), '6,5');
  await capture('set-classic');
  await preview.choose(t('setup.simple'));
  await capture('set-simple');
  await press('setup.start');

  await preview.dismissWarnings(t('alarm.approachTitle'), t('alarm.acknowledge'));
  await preview.selectScenario('Wind shift');
  await preview.setSpeed(600);
  await preview.waitForText(t('offer.accept'));
  await capture('offer');
  await press('offer.accept');
  await preview.waitForText(t('watch.undo'));
  await capture('watch-undo');
  await preview.selectScenario('Holding');
  await preview.setSpeed(60);
  await preview.app.getByText(t('watch.circleChanged')).waitFor({ state: 'hidden' });
  await preview.setSpeed(1);
  await capture('watch');

  await preview.page.removeLocatorHandler(preview.app.getByRole('heading', { name: t('alarm.approachTitle') }));
  await preview.selectScenario('Drag');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.dragTitle'));
  await capture('alarm-drag');
  await press('alarm.acknowledge');
  await capture('watch-silenced');
  await press('watch.stop');
  await capture('stop');
  await press('stop.weigh');
  await capture('weigh-anchor');
});

defineTour('changing a watch', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await preview.selectScenario('Anchoring');
  await preview.waitForSimulatedSeconds(2);
  await press('map.anchorDown');
  await preview.setSpeed(60);
  await preview.waitForSimulatedSeconds(150);
  await preview.setSpeed(1);
  await capture('map-anchor-down');
  await press('drop.clear');
  await capture('clear-mark');
  await press('common.cancel');
  await press('map.setWatch');
  await capture('set-from-drop');
  await press('setup.start');
  await press('common.more');
  await capture('watch-menu');
  await preview.closeSheet();
  await press('watch.pause');
  await capture('watch-paused');
  await press('watch.resume');
  await press('watch.editRadius');
  await preview.app
    .getByTestId('chart')
    .last()
    .click({ position: { x: 60, y: 200 } });
  await capture('edit-circle');
  await press('edit.apply');
  await capture('edit-boat-outside');
  await press('edit.applyAnyway');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.dragTitle'));
  await press('alarm.reset');
  await capture('reset-centre');
});

defineTour('the other alarms', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await press('map.setWatch');
  await press('setup.start');
  await preview.waitForText(t('watch.noEstimate'));

  await preview.selectScenario('GPS loss');
  await preview.setSpeed(10);
  await preview.waitForText(/Position is/);
  await preview.setSpeed(1);
  await capture('watch-stale');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.noFix'));
  await capture('alarm-blind');
  await preview.selectScenario('Permission refused');
  await capture('alarm-permission');
  await press('alarm.acknowledge');
  await capture('watch-blind');

  await preview.selectScenario('Low battery');
  await preview.waitForText(t('alarm.batteryTitle'));
  await capture('alarm-battery');
  await press('alarm.acknowledge');

  await preview.selectScenario('Carried phone');
  await preview.setSpeed(10);
  await preview.waitForText(t('alarm.suspendedBody'));
  await capture('alarm-suspended');
  await press('alarm.acknowledge');
  await capture('watch-suspended');
  await preview.setSpeed(60);
  await preview.waitForText(t('alarm.recentreTitle'));
  await capture('alarm-recentre');
});

defineTour('a slowly moving anchor', [DEFAULT_VARIANT], async ({ preview, t, press, capture }) => {
  await press('map.setWatch');
  await press('setup.start');
  await preview.waitForText(t('watch.noEstimate'));
  await preview.selectScenario('Creep');
  await preview.setSpeed(600);
  await preview.waitForText(t('alarm.creepTitle'));
  await capture('alarm-creep');
  await press('alarm.acknowledge');

  await preview.selectScenario('Drag');
  await preview.setSpeed(1);
  await preview.waitForText(t('alarm.approachTitle'));
  await capture('alarm-approach');
});
