import { expect, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

test('check 12: a lifetime purchase still removes the ad after a reload', async ({ page }) => {
  const { getControl, openTab, pressButton } = await createPreviewDriver(page);
  await expect(getControl('img', 'Advertisement')).toBeVisible();
  await openTab('Settings');
  await pressButton(/^Remove ads/);
  await pressButton('Buy for $14.99');
  await pressButton('Done');

  await page.reload();
  await openTab('Settings');
  await getControl('button', 'You’re ad-free. Lifetime plan').waitFor();
  await openTab('Lists');

  await expect(page.getByLabel('Advertisement')).toHaveCount(0);
});

test('the purchase button stays on a small screen beside an error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { getControl, openTab, pressButton, selectPanelOption } = await createPreviewDriver(page);
  await openTab('Settings');
  await pressButton(/^Remove ads/);
  await getControl('button', 'Buy for $14.99').waitFor();
  await selectPanelOption('Billing calls', 'fail');

  await pressButton('Buy for $14.99');
  await page.getByText(/^The store didn’t confirm/).waitFor();

  await expect(getControl('button', 'Buy for $14.99')).toBeInViewport({ ratio: 1 });
});

test('an ad that is still loading takes no space', async ({ page }) => {
  const { openTab, selectPanelOption } = await createPreviewDriver(page);
  await selectPanelOption('Ad loads', 'slow');
  await page.clock.pauseAt('2027-01-08T09:00:00-05:00');

  await openTab('Notes');

  await expect(page.getByLabel('Advertisement').locator('..')).toHaveCSS('height', '0px');
});
