import { expect } from '@playwright/test';

import { test, type Preview } from './support/preview';

/** Points of a full-width or half-width button that lie above the left and the right button of the next row. */
const LEFT = { x: 0.2 };
const RIGHT = { x: 0.85 };

async function expectWatching(preview: Preview) {
  await expect(preview.getButton('Pause')).toBeVisible();
}

test('a double tap on Set anchor watch starts no watch', async ({ preview }) => {
  await preview.doubleTap('Set anchor watch', RIGHT);
  await expect(preview.getButton('Start')).toBeVisible();
});

test('a double tap on Start does not pause', async ({ preview }) => {
  await preview.press('Set anchor watch');
  await preview.doubleTap('Start', LEFT);
  await expectWatching(preview);
});

test('a double tap on Start does not skip the readiness sheet', async ({ preview }) => {
  await preview.selectScenario('Not ready');
  await preview.press('Set anchor watch');
  await preview.doubleTap('Start', RIGHT);
  await expect(preview.getButton('Start anyway')).toBeVisible();
});

test('a double tap on Stop does not end the watch', async ({ preview }) => {
  await preview.startWatch();
  await preview.doubleTap('Stop');
  await expect(preview.getButton('Stop watch')).toBeVisible();
});

test('a double tap on Keep watching does not pause', async ({ preview }) => {
  await preview.startWatch();
  await preview.press('Stop');
  await preview.doubleTap('Keep watching', LEFT);
  await expectWatching(preview);
});

test('a double tap on Cancel does not pause', async ({ preview }) => {
  await preview.startWatch();
  await preview.press('Edit radius');
  await preview.doubleTap('Cancel', LEFT);
  await expectWatching(preview);
});

test('a double tap on Resume does not pause again', async ({ preview }) => {
  await preview.startWatch();
  await preview.press('Pause');
  await preview.press(/^Pause for/);
  await preview.doubleTap('Resume');
  await expectWatching(preview);
});

test('a double tap on Keep current does not pause', async ({ preview }) => {
  await preview.startWatch();
  await preview.selectScenario('Wind shift');
  await preview.setSpeed(600);
  await preview.waitForText(/^Your anchor seems to lie/);
  await preview.doubleTap('Keep current', LEFT);
  await expectWatching(preview);
});

test('a double tap on Delete entry does not delete it', async ({ preview }) => {
  await preview.startWatch();
  await preview.press('Stop');
  await preview.press('Stop watch');
  await preview.press('Log');
  await preview.press(/No alarms/);
  await preview.scrollToEnd();
  await preview.doubleTap('Delete entry', RIGHT);
  await expect(preview.app.getByRole('dialog')).toBeVisible();
});

test('a double tap skips no first-run step', async ({ preview }) => {
  await preview.selectScenario('First run');
  await preview.doubleTap(/^I understand/);
  await expect(preview.app.getByRole('progressbar', { name: /^Step 2 of/ })).toBeVisible();
});

test('both taps of a double tap on a stepper count', async ({ preview }) => {
  await preview.press('Set anchor watch');
  await preview.doubleTap('Decrease Room to swing');
  await expect(preview.app.getByLabel('Room to swing 88 m')).toBeVisible();
});
