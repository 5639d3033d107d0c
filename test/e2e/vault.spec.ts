import { expect, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

test('a saved login is found after a reload', async ({ page }) => {
  const driver = await createPreviewDriver(page);
  await driver.openTab('Vault');
  await driver.pressButton('Approve');
  await driver.pressButton('Approve');
  await driver.pressButton('New entry');
  await driver.pressButton('Login');
  await driver.enterText('Title', 'Mail');
  await driver.pressButton('Save');
  await driver.pressButton('Not now');

  await page.reload();
  await driver.openTab('Vault');
  await driver.pressButton('Approve');
  await driver.enterText('Search the vault', 'mail');

  await expect(page.getByText('Mail', { exact: true })).toBeVisible();
});
