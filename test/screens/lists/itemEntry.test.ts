import { fireEvent, screen } from '@testing-library/react-native';

import { createItemNames } from '@test/support/listFixtures';
import { getRowNames, pressMenuAction, renderList } from '@test/support/renderList';
import {
  enterText,
  pressButton,
  pressControl,
  runInApp,
  submitText,
} from '@test/support/userActions';

function getEntryField() {
  return screen.getByLabelText('New item');
}

describe('typing', () => {
  test('previews the parsed line', async () => {
    await renderList();

    await enterText('New item', 'Eggs x2 4.25');

    expect(screen.getByText('Eggs · 2 × $4.25 = $8.50')).toBeOnTheScreen();
  });

  test('previews only the end of a long name', async () => {
    await renderList();

    await enterText('New item', 'Hand-finished solid oak worktop with a sink 149');

    expect(screen.getByText('…solid oak worktop with a sink · $149.00')).toBeOnTheScreen();
  });

  test('clears the field after adding an item', async () => {
    await renderList();

    await submitText('New item', 'Milk');

    expect(getEntryField()).toHaveDisplayValue('');
  });

  test('a line break from the keyboard adds the item', async () => {
    await renderList();
    await enterText('New item', 'Oat milk');

    await enterText('New item', 'Oat\n milk');

    expect(getRowNames()).toEqual(['Oat milk']);
  });

  test('return adds the last keystroke too, when both arrive before a render', async () => {
    const { readSavedItems } = await renderList();
    await enterText('New item', 'Milk 3.4');

    await runInApp(() => {
      fireEvent.changeText(getEntryField(), 'Milk 3.49');
      fireEvent(getEntryField(), 'submitEditing');
    });

    expect(readSavedItems()).toMatchObject([{ unitPrice: 3.49 }]);
  });

  test('return adds one item, when it arrives twice before a render', async () => {
    await renderList();
    await enterText('New item', 'Milk');

    await runInApp(() => {
      fireEvent(getEntryField(), 'submitEditing');
      fireEvent(getEntryField(), 'submitEditing');
    });

    expect(getRowNames()).toEqual(['Milk']);
  });

  test('"Keep in name" keeps the number in the name', async () => {
    const { readSavedItems } = await renderList();
    await enterText('New item', 'Nappies size 4');

    await pressControl('checkbox', 'Keep in name');
    await pressButton('Add item');

    expect(readSavedItems()).toMatchObject([{ name: 'Nappies size 4', unitPrice: null }]);
  });

  test('a price typed after "Keep in name" is read as the price', async () => {
    const { readSavedItems } = await renderList();
    await enterText('New item', 'Nappies size 4');
    await pressControl('checkbox', 'Keep in name');

    await submitText('New item', 'Nappies size 4 9.99');

    expect(readSavedItems()).toMatchObject([{ name: 'Nappies size 4', unitPrice: 9.99 }]);
  });

  test('a quantity over 999 shows a hint', async () => {
    await renderList();

    await enterText('New item', 'Nails x1000');

    expect(screen.getByText(/999/)).toBeOnTheScreen();
  });

  test('leaving with typed text asks first', async () => {
    await renderList();
    await enterText('New item', 'Milk');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('pasting', () => {
  test('adds one item per line', async () => {
    await renderList();

    await enterText('New item', '- Milk x2 3.49\n- Bread');

    expect(getRowNames()).toEqual(['Milk', 'Bread']);
  });

  test('can be undone', async () => {
    await renderList(['Tea']);
    await enterText('New item', 'Milk\nBread');

    await pressButton('Undo');

    expect(getRowNames()).toEqual(['Tea']);
  });
});

test.each([
  ['That’s 1,001 lines. Paste up to 1,000 at a time.', createItemNames(1001).join('\n')],
  ['Prices go up to 999,999,999.', 'Yacht 1000000000'],
  ['Prices go up to 999,999,999. Check “Yacht”.', 'Milk\nYacht 1000000000'],
])('refuses input with "%s" and keeps it', async (message, text) => {
  const { readSavedItems } = await renderList();

  await submitText('New item', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getEntryField()).toHaveDisplayValue(text);
  expect(readSavedItems()).toEqual([]);
});

test.each(['Milk', 'Milk\nBread'])(
  'with the disk full, %j stays in the field with an error',
  async (text) => {
    const { setDiskFull } = await renderList();
    setDiskFull();

    await submitText('New item', text);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getEntryField()).toHaveDisplayValue(text);
    expect(getRowNames()).toEqual([]);
  },
);

describe('a suggestion', () => {
  async function renderMilkSuggestion() {
    await renderList([{ name: 'Milk', unitPrice: 3.49, checked: true }]);
    await pressMenuAction('Remove checked items');
    await enterText('New item', 'mi');
  }

  test('adds its item with the last price in one tap', async () => {
    await renderMilkSuggestion();

    await pressButton('Add Milk, $3.49');

    expect(screen.getByLabelText('List total $3.49')).toBeOnTheScreen();
  });

  test('is removed by a long press', async () => {
    await renderMilkSuggestion();

    await runInApp(() => fireEvent(screen.getByLabelText('Add Milk, $3.49'), 'longPress'));

    expect(screen.queryByLabelText('Add Milk, $3.49')).toBeNull();
  });
});
