import { expect } from '@playwright/test';

import { test } from './support/preview';

test('saves an area despite a lost network, and uses it offline after a reload', async ({ preview }) => {
  await preview.press('Chart layers');
  await preview.press('Saved charts');
  await preview.press('Save an area');
  await expect(preview.app.getByLabel(/^Estimated size \d+ MB$/)).toBeVisible();
  await preview.tap(preview.app.getByRole('switch', { name: 'Include satellite view' }));
  await preview.press('Save this area');
  await preview.waitForText(/^Saving/);

  await preview.toggleCondition('Offline');
  await expect(preview.getButton('Resume')).toBeDisabled();
  await preview.toggleCondition('Offline');
  await preview.press('Resume');
  await preview.waitForText(/^Ready offline · \d+\sMB$/);

  await preview.press('Rename Area 1');
  await preview.typeText('Name', 'Demo Bay');
  await preview.press('Save');
  await preview.waitForText('Demo Bay');

  await preview.open();
  await preview.toggleCondition('Offline');
  await preview.waitForText('Offline – saved chart “Demo Bay”');
});
