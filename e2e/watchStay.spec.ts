import { expect } from '@playwright/test';

import { chooseFile, downloadBackup, openBackupScreen } from './support/backup';
import { test } from './support/preview';

test('a whole stay, from the first run to a restored backup', async ({ preview }) => {
  test.setTimeout(600_000);
  const countPlayingAudio = await preview.trackAudio();
  const logEntry = preview.app.getByRole('button', { name: /^Demo Bay.*drag alarm/ });

  await test.step('first run', async () => {
    await preview.selectScenario('First run');
    await preview.press('I understand');
    await preview.press('Continue');
    await preview.press('Continue');
    await preview.press('Go to the chart');
  });

  await test.step('chain helper and anchor down', async () => {
    await preview.selectScenario('Anchoring');
    await preview.press('Set anchor watch');
    await preview.press(/^How much chain/);
    await preview.typeText('Depth now', '3,5');
    await preview.press(/^Use \d+\sm/);
    await preview.press('Back');
    await preview.press('Anchor down');
    await preview.waitForText('No watch running yet');
    await preview.skipSimulatedSeconds(150);
  });

  await test.step('an area, and a double tap on Start', async () => {
    await preview.press('Set anchor watch');
    await preview.waitForText(/^Centred on your mark/);
    await preview.press(/^Keep-out areas/);
    await preview.press('Add area');
    await preview.press('Apply');
    await preview.doubleTap('Start', { x: 0.2 });
    await preview.waitForText(/^Watching/);
  });

  await test.step('ashore, a restart, and back', async () => {
    await preview.selectScenario('Ashore');
    await preview.press('Pause');
    await preview.press(/^Going ashore/);
    await preview.press('Go ashore');
    await preview.skipSimulatedSeconds(180);
    await preview.restartApp();
    await expect(preview.app.getByLabel(/^Back to the boat 1\d\d m$/)).toBeVisible();
    await preview.selectScenario('Coming back');
    await preview.setSpeed(60);
    await preview.waitForText(/^Watching/);
  });

  await test.step('a wind shift and more chain', async () => {
    await preview.selectScenario('Wind shift');
    await preview.setSpeed(600);
    await preview.waitForText(/^Your anchor seems to lie/);
    await preview.selectScenario('Holding');
    await preview.press('Accept');
    await preview.press('Edit radius');
    await preview.press(/^10\sm more chain/);
    await preview.waitForText(/radius (is now )?\d+\sm$/i);
  });

  await test.step('a drag with a full disk and a low battery', async () => {
    await preview.selectScenario('Drag');
    await preview.toggleCondition('Full disk');
    await preview.setSpeed(10);
    await preview.waitForText('Anchor dragging');
    await preview.toggleCondition('Low battery');
    await preview.waitForText('Also: Phone battery low');
    await expect.poll(countPlayingAudio).toBeGreaterThan(0);
    await preview.press("I'm on it");
    await expect.poll(countPlayingAudio).toBe(0);
    await preview.waitForText(/^Storage is full/);
  });

  await test.step('re-anchor', async () => {
    await preview.selectScenario('Re-anchoring');
    await preview.press('Re-anchor');
    await preview.skipSimulatedSeconds(120);
    await preview.press('Anchor down');
    await preview.skipSimulatedSeconds(120);
    await preview.press('Watch here');
    await preview.waitForText(/^Watching/);
  });

  await test.step('weigh anchor', async () => {
    await preview.selectScenario('Weighing');
    await preview.press('Stop');
    await preview.press('Weigh anchor');
    await preview.skipSimulatedSeconds(90);
    await expect(preview.app.getByLabel(/^To anchor 1?\d m$/)).toBeVisible();
    await preview.press('Anchor is up');
    await preview.press('Stop watch');
  });

  await test.step('the log', async () => {
    await preview.press('Log');
    await preview.press(/drag alarm/);
    await preview.press('Edit entry');
    await preview.typeText('Place name', 'Demo Bay');
    await preview.press('Done');
    await preview.waitForText(/^Fell back \d+\sm/);
    await preview.press('Back');
    await expect(logEntry).toBeVisible();
    await preview.press('Back');
  });

  await test.step('a backup restores the deleted entry', async () => {
    await openBackupScreen(preview);
    const backupPath = await downloadBackup(preview, () => preview.press('Create backup'));
    await preview.restartApp();
    await preview.press('Log');
    await preview.tap(logEntry);
    await preview.scrollToEnd();
    await preview.press('Delete entry');
    await preview.press('Delete');
    await expect(logEntry).toBeHidden();

    await preview.restartApp();
    await openBackupScreen(preview);
    await chooseFile(preview, () => preview.press('Choose file'), backupPath);
    await preview.press('Restore');
    await preview.waitForText(/^1 entry restored/);
    await preview.restartApp();
    await preview.press('Log');
    await expect(logEntry).toBeVisible();
  });
});
