import { screen } from '@testing-library/react-native';

import { getRowNames, pressMenuAction, renderList } from '@test/support/renderList';
import { enterText, pressButton, submitText } from '@test/support/userActions';

const ITEMS = [{ name: 'Milk', quantity: 2, unitPrice: 3.49, checked: true }, 'Bread'];

test.each(['Hide checked items', 'Remove checked items'])(
  '"%s" leaves the unchecked rows',
  async (label) => {
    await renderList(ITEMS);

    await pressMenuAction(label);

    expect(getRowNames()).toEqual(['Bread']);
  },
);

test('hidden items still count in the totals', async () => {
  await renderList(ITEMS, { hideChecked: true });

  expect(screen.getByLabelText('Checked total $6.98')).toBeOnTheScreen();
});

test('the link under the list shows the hidden items', async () => {
  await renderList(ITEMS, { hideChecked: true });

  await pressButton('Show 1 checked item');

  expect(getRowNames()).toEqual(['Milk', 'Bread']);
});

test.each(['Uncheck all', 'Remove checked items'])('"%s" can be undone', async (label) => {
  await renderList(ITEMS);
  await pressMenuAction(label);

  await pressButton('Undo');

  expect(getRowNames({ checked: true })).toEqual(['Milk']);
});

test.each(['Uncheck all', 'Hide checked items', 'Remove checked items', 'Save as template'])(
  'with the disk full, "%s" shows an error and the saved rows',
  async (label) => {
    const { setDiskFull } = await renderList(ITEMS);
    setDiskFull();

    await pressMenuAction(label);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getRowNames({ checked: true })).toEqual(['Milk']);
  },
);

test.each([
  [false, 'Weekly:\n☑ Milk ×2 @ 3.49\n☐ Bread'],
  [true, 'Weekly:\n☐ Bread'],
])('shares the visible rows when hideChecked is %s', async (hideChecked, expected) => {
  const { device } = await renderList(ITEMS, { hideChecked });

  await pressMenuAction('Share as text');

  expect(device.fakes.latestCalls.getState().sharedText).toBe(expected);
});

test.each([
  ['49,99', 4999],
  ['', null],
])('saves the budget "%s" as %s', async (text, budgetCents) => {
  const { lists } = await renderList(ITEMS, { budgetCents: 1000 });
  await pressMenuAction('Change budget');

  await submitText('Budget', text);

  expect(lists.store.getState()).toMatchObject([{ budgetCents }]);
});

test('refuses a negative budget', async () => {
  await renderList(ITEMS);
  await pressMenuAction('Set a budget');

  await submitText('Budget', '-5');

  expect(screen.getByText('Enter more than 0, or leave it empty')).toBeOnTheScreen();
});

describe.each([
  ['list', false],
  ['template', true],
])('a %s', (noun, isTemplate) => {
  test('can be renamed', async () => {
    await renderList(['Bread'], { isTemplate });
    await pressMenuAction('Rename');

    await submitText('List name', 'Saturday');

    expect(screen.getByRole('heading', { name: 'Saturday' })).toBeOnTheScreen();
  });

  test('returns to Lists home when it is deleted, even with text in the entry field', async () => {
    await renderList(['Bread'], { isTemplate });
    await enterText('New item', 'Tea');
    await pressMenuAction(`Delete ${noun}`);

    await pressButton('Delete');

    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });

  test('is restored by Undo after its deletion', async () => {
    await renderList(['Bread'], { isTemplate });
    await pressMenuAction(`Delete ${noun}`);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByText('Weekly')).toBeOnTheScreen();
  });
});
