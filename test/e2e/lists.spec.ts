import { expect, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

async function openListWithItems(page, names) {
  const driver = await createPreviewDriver(page);
  await driver.pressButton('Create a list');
  await driver.submitText('List name', 'Weekly');
  for (const name of names) await driver.submitText('New item', name);
  return driver;
}

async function dragItem({ page, getControl }, name, targetName) {
  const target = await getControl('button', `Reorder ${targetName}`).boundingBox();
  await getControl('button', `Reorder ${name}`).hover();
  await page.mouse.down();
  await page.clock.runFor(300);
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 20 });
  await page.clock.runFor(300);
  await page.mouse.up();
}

function getItemNames(page) {
  return page
    .locator('body')
    .getByRole('checkbox')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
}

test('check 6: the third item, dragged to the top, is still there after a reload', async ({
  page,
}) => {
  const driver = await openListWithItems(page, ['Milk', 'Bread', 'Eggs']);

  await dragItem(driver, 'Eggs', 'Milk');
  await expect.poll(() => getItemNames(page)).toEqual(['Eggs', 'Milk', 'Bread']);
  await driver.pressButton('Back');
  await page.reload();
  await driver.pressButton(/^Weekly/);

  await expect.poll(() => getItemNames(page)).toEqual(['Eggs', 'Milk', 'Bread']);
});
