import { fireEvent, screen } from '@testing-library/react-native';

import { createItemNames } from '@test/support/listFixtures';
import { getRowNames, renderList } from '@test/support/renderList';
import { pressControl, runInApp } from '@test/support/userActions';

const ITEMS = ['Milk', { name: 'Bread', checked: true }, 'Eggs'];

function runAccessibilityAction(name, actionName) {
  return runInApp(() =>
    fireEvent(screen.getByLabelText(`Edit ${name}`), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

function dropRow(from, to) {
  return runInApp(() => fireEvent(screen.getByTestId('item-list'), 'dragEnd', { from, to }));
}

/** A host element receives a new props object each time that its row renders. */
function getRowProps() {
  return screen.getAllByLabelText(/^Edit Item/).map(({ props }) => props);
}

describe('reordering', () => {
  test.each([
    ['moveUp', ['Bread', 'Milk', 'Eggs']],
    ['moveDown', ['Milk', 'Eggs', 'Bread']],
  ])('the screen reader action %s moves a row', async (actionName, expected) => {
    await renderList(ITEMS);

    await runAccessibilityAction('Bread', actionName);

    expect(getRowNames()).toEqual(expected);
  });

  test.each([
    ['Milk', 'Move down'],
    ['Eggs', 'Move up'],
  ])('the end row %s offers only "%s"', async (name, label) => {
    await renderList(ITEMS);

    expect(screen.getByLabelText(`Edit ${name}`).props.accessibilityActions).toMatchObject([
      { label },
    ]);
  });

  test.each([
    [1, 0, ['Eggs', 'Milk', 'Bread']],
    [0, 1, ['Bread', 'Eggs', 'Milk']],
  ])('a drag from row %s to row %s passes a hidden item', async (from, to, expected) => {
    const { readSavedNames } = await renderList(ITEMS, { hideChecked: true });

    await dropRow(from, to);

    expect(readSavedNames()).toEqual(expected);
  });

  test('with the disk full, a drag shows an error and the saved order', async () => {
    const { setDiskFull } = await renderList(ITEMS);
    setDiskFull();

    await dropRow(2, 0);

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['Milk', 'Bread', 'Eggs']);
  });
});

describe('a list of 1,000 items', () => {
  test('mounts only the first rows', async () => {
    await renderList(createItemNames(1000));

    expect(getRowNames().length).toBeLessThan(50);
  });

  test('renders no other row when one is checked', async () => {
    await renderList(createItemNames(1000));
    const initialProps = getRowProps();

    await pressControl('checkbox', 'Item #3');

    const changedProps = getRowProps().filter((props) => !initialProps.includes(props));
    expect(changedProps.map((props) => props.accessibilityLabel)).toEqual(['Edit Item #3']);
  });
});

describe('footer', () => {
  const PRICED_ITEMS = [
    { name: 'Milk', unitPrice: 19.75, checked: true },
    { name: 'Tea', unitPrice: 10 },
  ];

  test.each([
    [5000, '$30.25 left of your $50.00 budget'],
    [2500, '$5.25 left of your $25.00 budget, but the whole list is $4.75 over'],
    [1500, '$4.75 over your $15.00 budget'],
  ])('a budget of %s cents shows "%s"', async (budgetCents, message) => {
    await renderList(PRICED_ITEMS, { budgetCents });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('counts the items without a price', async () => {
    await renderList([...PRICED_ITEMS, 'Bread', 'Eggs']);

    expect(screen.getByText('2 items have no price')).toBeOnTheScreen();
  });

  test('a to-do list shows no amounts', async () => {
    await renderList(PRICED_ITEMS, { kind: 'todo' });

    expect(screen.queryByText(/\$/)).toBeNull();
  });
});
