import { expect } from '@playwright/test';

import { test } from './support/preview';

test('a default watch sounds when the anchor drags, is silenced and is stopped', async ({ preview }) => {
  const countPlayingAudio = await preview.trackAudio();
  await preview.startWatch();

  await preview.selectScenario('Drag');
  await preview.setSpeed(10);
  await preview.waitForText('Anchor dragging');
  await expect.poll(countPlayingAudio).toBeGreaterThan(0);

  await preview.press("I'm on it");
  await preview.waitForText(/^Dragging · silent for/);
  await expect.poll(countPlayingAudio).toBe(0);

  await preview.press('Stop');
  await preview.press('Stop watch');
  await expect(preview.getButton('Set anchor watch')).toBeVisible();
  await expect(preview.panel.getByText('None.')).toBeVisible();
});

test('the slider sets the radius', async ({ preview }) => {
  await preview.press('Set anchor watch');
  await preview.tap(preview.app.getByRole('slider', { name: 'Room to swing' }));
  await expect(preview.app.getByLabel(/^Room to swing 7\d m$/)).toBeVisible();
});

test('a reload returns to the running watch', async ({ preview }) => {
  await preview.startWatch();
  await preview.open();
  await preview.waitForText(/^Watching/);
});

test('dragging the anchor moves the centre away from the boat', async ({ preview }) => {
  await preview.press('Set anchor watch');
  await preview.dragHandle('anchor', -50, 0);
  await preview.press('Start');
  await expect(preview.app.getByLabel(/^To anchor (2|3|4)\d m$/)).toBeVisible();
});

test('steps aboard do not hide a drag', async ({ preview }) => {
  const countPlayingAudio = await preview.trackAudio();
  await preview.startWatch();
  await preview.selectScenario('Drag');
  await preview.toggleCondition('Steps aboard');
  await preview.setSpeed(10);
  await expect(preview.app.getByRole('heading', { name: /^(Anchor dragging|Phone is outside)/ })).toBeVisible({
    timeout: 120_000,
  });
  await expect.poll(countPlayingAudio).toBeGreaterThan(0);
});
