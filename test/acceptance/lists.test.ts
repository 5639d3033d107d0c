import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { getRowNames, pressMenuAction } from '@test/support/renderList';
import { enterText, pressButton, pressControl, submitText } from '@test/support/userActions';

async function createWeeklyList(...lines) {
  await pressButton('Create a list');
  await enterText('List name', 'Weekly');
  await pressButton('Create list');
  for (const line of lines) await submitText('New item', line);
}

test('check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No lists yet')).toBeOnTheScreen();
});

test('check 1: a created list appears on Lists home', async () => {
  await renderApp();

  await createWeeklyList();
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Weekly/ })).toBeOnTheScreen();
});

test.each(['Milk', '×2'])('check 2: "Milk x2 3.49" adds a row that shows %s', async (text) => {
  await renderApp();

  await createWeeklyList('Milk x2 3.49');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('check 2: an unchecked line counts in the list total only', async () => {
  await renderApp();

  await createWeeklyList('Milk x2 3.49');

  expect(screen.getByLabelText('List total $6.98')).toBeOnTheScreen();
  expect(screen.getByLabelText('Checked total $0.00')).toBeOnTheScreen();
});

test('check 2: a checked line counts in the checked total', async () => {
  await renderApp();
  await createWeeklyList('Milk x2 3.49');

  await pressControl('checkbox', 'Milk');

  expect(screen.getByLabelText('Checked total $6.98')).toBeOnTheScreen();
});

test('check 3: an item without a price leaves the total unchanged', async () => {
  await renderApp();

  await createWeeklyList('Milk x2 3.49', 'Bread');

  expect(getRowNames({ checked: false })).toEqual(['Milk', 'Bread']);
  expect(screen.getByLabelText('List total $6.98')).toBeOnTheScreen();
});

test('check 4: Uncheck all unchecks every item and keeps the order', async () => {
  await renderApp();
  await createWeeklyList('Milk', 'Bread', 'Eggs');
  await pressControl('checkbox', 'Eggs');
  await pressControl('checkbox', 'Milk');
  await pressControl('checkbox', 'Bread');

  await pressMenuAction('Uncheck all');

  expect(getRowNames({ checked: false })).toEqual(['Milk', 'Bread', 'Eggs']);
});

test('check 5: a list created from a template has the same items, unchecked', async () => {
  await renderApp();
  await createWeeklyList('Milk x2 3.49', 'Bread');
  await pressControl('checkbox', 'Milk');
  await pressMenuAction('Save as template');
  await pressButton('Back');

  await pressButton('New list from Weekly');

  expect(getRowNames({ checked: false })).toEqual(['Milk', 'Bread']);
});
