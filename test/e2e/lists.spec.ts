import { expect, test } from '@playwright/test';

import { createPreviewDriver } from './createPreviewDriver';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

async function openListWithItems(page, names) {
  const driver = await createPreviewDriver(page);
  await driver.pressButton('Create a list');
  await driver.submitText('List name', 'Weekly');
  await driver.submitText('New item', names.join('\n'));
  return driver;
}

async function dragItem({ page, getControl }, name, targetName) {
  // The list measures its rows in timers after each change.
  await page.clock.runFor(300);
  const target = await getControl('button', `Reorder ${targetName}`).boundingBox();
  await getControl('button', `Reorder ${name}`).hover();
  await page.mouse.down();
  await page.clock.runFor(300);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 3, { steps: 20 });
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

test('consecutive drags in a scrolled list move the dragged rows', async ({ page }) => {
  const driver = await openListWithItems(page, LETTERS);
  await driver.getControl('checkbox', 'Z').scrollIntoViewIfNeeded();
  await dragItem(driver, 'V', 'T');
  await expect.poll(() => getItemNames(page)).toEqual([...'ABCDEFGHIJKLMNOPQRSVTUWXYZ']);

  await dragItem(driver, 'U', 'S');

  await expect.poll(() => getItemNames(page)).toEqual([...'ABCDEFGHIJKLMNOPQRUSVTWXYZ']);
});

test('a drag to the bottom edge scrolls, also after a drag that moved nothing', async ({
  page,
}) => {
  const { getControl } = await openListWithItems(page, LETTERS);
  await getControl('button', 'Reorder C').click({ delay: 300 });
  await getControl('button', 'Reorder P').hover();

  await page.mouse.down();
  await page.clock.runFor(300);
  await page.mouse.move(346, 800, { steps: 20 });

  await expect(getControl('checkbox', 'Z')).toBeInViewport();
});

test('a drag passes a hidden checked item', async ({ page }) => {
  const driver = await openListWithItems(page, ['Milk', 'Bread', 'Eggs']);
  await driver.pressControl('checkbox', 'Bread');
  await driver.pressButton('List menu');
  await driver.pressButton('Hide checked items');

  await dragItem(driver, 'Eggs', 'Milk');

  await expect.poll(() => getItemNames(page)).toEqual(['Eggs', 'Milk']);
});

test('the entry field keeps focus after each item', async ({ page }) => {
  await openListWithItems(page, ['Milk']);

  await page.keyboard.type('Bread\nEggs\n');

  await expect.poll(() => getItemNames(page)).toEqual(['Milk', 'Bread', 'Eggs']);
});

test('an item added to a long list scrolls into view', async ({ page }) => {
  const driver = await openListWithItems(page, [...LETTERS, ...LETTERS]);

  await driver.submitText('New item', 'Milk');

  await expect(driver.getControl('checkbox', 'Milk')).toBeInViewport();
});
