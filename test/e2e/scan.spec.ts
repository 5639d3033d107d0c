import { expect, type Page, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

// The first recognition loads and compiles the Tesseract engine.
test.use({ actionTimeout: 90_000 });

async function openBankScanner(page: Page) {
  const driver = await createPreviewDriver(page);
  await driver.selectPanelOption('Prompts', 'approve');
  await driver.openTab('Vault');
  await driver.pressButton('New entry');
  await driver.pressButton('Bank account');
  await driver.pressButton('Scan a card or statement');
  return driver;
}

test('check 9: a card image fills the card number without a network', async ({ page, context }) => {
  const externalUrls: string[] = [];
  await context.route(
    ({ hostname }) => hostname !== 'localhost',
    (route) => {
      externalUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  const driver = await openBankScanner(page);

  await driver.pressButton('Take photo');
  await driver.pressButton('Fill 3 fields');

  await expect(page.getByLabel('Card number', { exact: true })).toHaveValue('4242 4242 4242 4242');
  expect(externalUrls).toEqual([]);
});

test('a statement image from the gallery fills the IBAN', async ({ page }) => {
  await page.setContent('<p style="font: 20px sans-serif">IBAN DE89 3704 0044 0532 0130 00</p>');
  const buffer = await page.screenshot();
  const driver = await openBankScanner(page);
  const fileChooserPromise = page.waitForEvent('filechooser');

  await driver.pressButton('Choose a photo');
  await (
    await fileChooserPromise
  ).setFiles({ name: 'statement.png', mimeType: 'image/png', buffer });
  await driver.pressButton('Fill 1 field');

  await expect(page.getByLabel('IBAN', { exact: true })).toHaveValue('DE89 3704 0044 0532 0130 00');
});

test('a page image fills the quote without its hyphenation', async ({ page }) => {
  const driver = await createPreviewDriver(page);
  await driver.selectPanelOption('Camera scene', 'book page');
  await driver.openTab('Notes');
  await driver.pressControl('radio', 'Quotes');
  await driver.pressButton('New quote');
  await driver.pressButton('Scan a page');

  await driver.pressButton('Take photo');
  await driver.pressControl('checkbox', /went to the woods/);
  await driver.pressControl('checkbox', /not lived/);
  await driver.pressButton('Use 6 lines');

  await expect(driver.getControl('textbox', 'Quote')).toHaveValue(/only the essential facts/);
});
