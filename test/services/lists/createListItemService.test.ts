import { sql } from 'drizzle-orm';

import { createItemNames, createListFixture } from '@test/support/listFixtures';

const MIXED_ITEMS = [
  { name: 'Milk', checked: true },
  'Bread',
  { name: 'Eggs', checked: true },
  'Tea',
];

function getChangedRowCount({ database }) {
  return database.get(sql`select total_changes() as rowCount`).rowCount;
}

const OPERATIONS = Object.entries({
  addItems: ({ listItems, list }) => listItems.addItems(list.id, [{ name: 'Rice' }]),
  updateItem: ({ listItems, getItem }) => listItems.updateItem(getItem('Tea'), { quantity: 3 }),
  setItemChecked: ({ listItems, getItem }) => listItems.setItemChecked(getItem('Tea'), true),
  moveItem: ({ listItems, getItem }) => listItems.moveItem(getItem('Tea'), 1),
  deleteCheckedItems: ({ listItems, list }) => listItems.deleteCheckedItems(list.id),
  uncheckAllItems: ({ listItems, list }) => listItems.uncheckAllItems(list.id),
});

describe.each(OPERATIONS)('%s', (_name, runOperation) => {
  test('keeps the store equal to the database', async () => {
    const fixture = await createListFixture(MIXED_ITEMS);

    runOperation(fixture);

    expect(fixture.listItems.getItems(fixture.list.id)).toEqual(fixture.readSavedItems());
  });

  test('leaves the store unchanged when the disk is full', async () => {
    const fixture = await createListFixture(MIXED_ITEMS);
    fixture.setDiskFull();

    expect(() => runOperation(fixture)).toThrow();
    expect(fixture.listItems.getItems(fixture.list.id)).toEqual(fixture.items);
  });
});

test('addItems saves none of 1,000 items when its second statement fails', async () => {
  const { listItems, list, device, readSavedItems } = await createListFixture();
  device.sqlite.subscribeToWrites(
    jest
      .fn()
      .mockReturnValueOnce(undefined)
      .mockImplementation(() => {
        throw new Error('disk I/O error');
      }),
  );

  expect(() =>
    listItems.addItems(
      list.id,
      createItemNames(1000).map((name) => ({ name })),
    ),
  ).toThrow('disk I/O error');
  expect(readSavedItems()).toEqual([]);
});

test('checking one of 1,000 items writes one row', async () => {
  const { listItems, getItem, device } = await createListFixture(createItemNames(1000));
  const initialRowCount = getChangedRowCount(device);

  listItems.setItemChecked(getItem('Item #500'), true);

  expect(getChangedRowCount(device) - initialRowCount).toBe(1);
});

test.each([
  ['Eggs', 0, ['Eggs', 'Milk', 'Bread', 'Tea']],
  ['Milk', 3, ['Bread', 'Eggs', 'Tea', 'Milk']],
])('moveItem moves %s to position %s', async (name, position, expected) => {
  const { listItems, getItem, readSavedNames } = await createListFixture(MIXED_ITEMS);

  listItems.moveItem(getItem(name), position);

  expect(readSavedNames()).toEqual(expected);
});

test('moveItem rejects a position past the end', async () => {
  const { listItems, getItem } = await createListFixture(MIXED_ITEMS);

  expect(() => listItems.moveItem(getItem('Milk'), 4)).toThrow(
    'targetPosition must be 0-3, received 4',
  );
});

test('a deletion renumbers the remaining items from 0', async () => {
  const { listItems, list, readSavedItems } = await createListFixture(MIXED_ITEMS);

  listItems.deleteCheckedItems(list.id);

  expect(readSavedItems()).toMatchObject([
    { name: 'Bread', position: 0 },
    { name: 'Tea', position: 1 },
  ]);
});

describe('undo', () => {
  test.each(['deleteCheckedItems', 'uncheckAllItems'])(
    'of %s restores every row',
    async (operation) => {
      const { listItems, list, items, readSavedItems } = await createListFixture(MIXED_ITEMS);
      const undoOperation = listItems[operation](list.id);

      undoOperation();

      expect(readSavedItems()).toEqual(items);
    },
  );

  test('of a deletion leaves no gap in the positions after the list became shorter', async () => {
    const { listItems, list, getItem, readSavedItems } = await createListFixture(MIXED_ITEMS);
    const undoDeletion = listItems.deleteItems(list.id, [getItem('Tea').id]);
    listItems.deleteCheckedItems(list.id);

    undoDeletion();

    expect(readSavedItems()).toMatchObject([
      { name: 'Bread', position: 0 },
      { name: 'Tea', position: 1 },
    ]);
  });

  test('of a deletion skips items that exist again', async () => {
    const { listItems, list, items, readSavedItems } = await createListFixture(MIXED_ITEMS);
    const undoDeletion = listItems.deleteCheckedItems(list.id);
    undoDeletion();

    undoDeletion();

    expect(readSavedItems()).toEqual(items);
  });

  test('of a deletion does nothing after the list was deleted', async () => {
    const { lists, listItems, list, readSavedItems } = await createListFixture(MIXED_ITEMS);
    const undoDeletion = listItems.deleteCheckedItems(list.id);
    lists.deleteList(list.id);

    undoDeletion();

    expect(readSavedItems()).toEqual([]);
  });
});
