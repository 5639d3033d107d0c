import { fireEvent, screen } from '@testing-library/react-native';

import { createListFixture } from '@test/support/listFixtures';
import { renderApp } from '@test/support/renderApp';
import { getRowNames } from '@test/support/renderList';
import {
  enterText,
  pressButton,
  pressControl,
  runInApp,
  submitText,
} from '@test/support/userActions';

test.each([
  ['Weekly, No items yet', []],
  ['Weekly, All done', [{ name: 'Milk', checked: true }]],
  [
    'Weekly, 1 of 2 left, $6.98',
    [{ name: 'Milk', quantity: 2, unitPrice: 3.49, checked: true }, 'Bread'],
  ],
  [/^Weekly, 1 of 1 left, reminder 6:00\sPM$/, [{ name: 'Milk', reminderAt: '2027-01-08T18:00' }]],
  ['Weekly, 1 of 1 left, reminder Jan 12', [{ name: 'Milk', reminderAt: '2027-01-12T18:00' }]],
  ['Weekly, 1 of 1 left, 1 overdue', [{ name: 'Milk', reminderAt: '2027-01-07T18:00' }]],
])('a card reads "%s"', async (name, items) => {
  await renderApp(await createListFixture(items));

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('creates a list with the chosen type, icon and tint', async () => {
  const { lists } = await renderApp();
  await pressButton('New list');
  await enterText('List name', 'House');

  await pressControl('radio', 'To-do');
  await pressControl('radio', 'home icon');
  await pressControl('radio', 'amber');
  await pressButton('Create list');

  expect(lists.store.getState()).toMatchObject([
    { title: 'House', kind: 'todo', icon: 'home', tint: 'amber' },
  ]);
});

test('an invalid budget does not block a list that was changed to a to-do list', async () => {
  const { lists } = await renderApp();
  await pressButton('New list');
  await enterText('Budget', 'lots');
  await pressControl('radio', 'To-do');

  await submitText('List name', 'House');

  expect(lists.store.getState()).toMatchObject([{ title: 'House', budgetCents: null }]);
});

test('with the disk full, a new list stays in its sheet with an error', async () => {
  const { device } = await renderApp();
  await pressButton('New list');
  device.sqlite.store.setState({ isDiskFull: true });

  await submitText('List name', 'House');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('House');
});

test('a list started from an edited template has the added item', async () => {
  await renderApp(await createListFixture(['Milk'], { isTemplate: true }));
  await pressButton('Edit template Weekly');
  await submitText('New item', 'Bread');

  await pressButton('Start a list from it');

  expect(getRowNames()).toEqual(['Milk', 'Bread']);
});

test('a double tap on a template creates one list', async () => {
  const { lists } = await renderApp(await createListFixture(['Milk'], { isTemplate: true }));
  const button = screen.getByRole('button', { name: 'New list from Weekly' });

  await runInApp(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(lists.store.getState().filter((list) => !list.isTemplate)).toHaveLength(1);
});
