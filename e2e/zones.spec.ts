import { expect } from '@playwright/test';

import { test } from './support/preview';

test('a drawn area sounds when the boat swings into it, and both are in the log after a restart', async ({
  preview,
}) => {
  const countPlayingAudio = await preview.trackAudio();
  await preview.press('Set anchor watch');
  await preview.press(/^Keep-out areas/);
  await preview.press('Add area');
  // From the south-west rim to the north-west of the anchor, where the scenario swings the boat.
  await preview.dragHandle('zone', 10, -205);
  await preview.dragHandle('vertex0', -10, -20);
  await preview.press(/^Rename Area 1/);
  await preview.typeText('Name', 'Black Rock');
  await preview.press('Done');
  await preview.press('Apply');
  await preview.press('Start');
  await preview.waitForText(/^Watching/);

  await preview.selectScenario('Rocks');
  await preview.setSpeed(60);
  await expect(preview.app.getByRole('heading', { name: 'Keep out: Black Rock' })).toBeVisible({ timeout: 120_000 });
  await expect.poll(countPlayingAudio).toBeGreaterThan(0);
  await preview.press("I'm on it");
  await expect.poll(countPlayingAudio).toBe(0);
  await preview.press('Stop');
  await preview.press('Stop watch');
  await expect(preview.getButton('Set anchor watch')).toBeVisible();

  await preview.open();
  await preview.press('Log');
  await preview.press(/1 keep-out alarm/);
  await expect(preview.app.getByTestId('chart').last().getByText('Black Rock')).toBeVisible();
  await preview.waitForText('Keep-out area: Black Rock', 20_000);
});
