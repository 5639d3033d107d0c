import { expect, type Page, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

/** Shows the home screen with a widget for the list "Shopping", which has the item "Milk". */
async function openHomeScreen(page: Page) {
  const driver = await createPreviewDriver(page);
  await driver.selectPanelOption('Phone shows', 'configuration');
  await driver.pressButton('New shopping list');
  await driver.pressButton('Add an item to Shopping');
  await driver.submitText('New item', 'Milk');
  await driver.selectPanelOption('Phone shows', 'home screen');
  return driver;
}

test('an item checked in the widget is checked in the app', async ({ page }) => {
  const driver = await openHomeScreen(page);

  await driver.pressButton('Check Milk');
  await driver.pressButton('Open Shopping, 0 left');

  await expect(driver.getControl('checkbox', /^Milk/)).toBeChecked();
});

test('the plus focuses the entry field of a list that is open already', async ({ page }) => {
  const driver = await openHomeScreen(page);

  await driver.pressButton('Add an item to Shopping');

  await expect(driver.getControl('textbox', 'New item')).toBeFocused();
});
