import { itemHistoryTable } from '@/database/tables/lists';
import { itemHistorySchema } from '@/schemas/lists';
import { createItemNames, createListFixture } from '@test/support/listFixtures';

/** Adds each of `newItems` a second after the previous one, then creates an empty second list. */
async function createHistory(...newItems) {
  const fixture = await createListFixture();
  for (const item of newItems) {
    jest.advanceTimersByTime(1000);
    fixture.listItems.addItems(fixture.list.id, [item].flat());
  }
  const otherList = fixture.lists.createList({ title: 'Other' });
  const getSuggestions = (query) => fixture.listItems.getSuggestions(otherList, query);
  return { ...fixture, getSuggestions };
}

test('suggests an item with its latest price', async () => {
  const { getSuggestions } = await createHistory(
    { name: 'milk', unitPrice: 3.29 },
    { name: 'Milk', unitPrice: 3.49 },
  );

  expect(getSuggestions('mi')).toMatchObject([{ name: 'Milk', unitPrice: 3.49 }]);
});

test('an item without a price keeps the earlier price', async () => {
  const { getSuggestions } = await createHistory(
    { name: 'Milk', unitPrice: 3.49 },
    { name: 'Milk' },
  );

  expect(getSuggestions('mi')).toMatchObject([{ unitPrice: 3.49 }]);
});

test('an edited price replaces the suggested price', async () => {
  const { listItems, list, getItem } = await createListFixture([
    { name: 'Milk', unitPrice: 3.49, checked: true },
  ]);

  listItems.updateItem(getItem('Milk'), { unitPrice: 3.79 });

  expect(listItems.getSuggestions(list, 'mi')).toMatchObject([{ unitPrice: 3.79 }]);
});

test('editing the note of an older item keeps the latest price', async () => {
  const { listItems, readSavedItems, getSuggestions } = await createHistory(
    { name: 'Milk', unitPrice: 3.29 },
    { name: 'Milk', unitPrice: 3.49 },
  );

  listItems.updateItem(readSavedItems()[0]!, { note: 'Whole' });

  expect(getSuggestions('mi')).toMatchObject([{ unitPrice: 3.49 }]);
});

test('a suggestion remains after its list is deleted', async () => {
  const { lists, list, getSuggestions } = await createHistory({ name: 'Milk' });

  lists.deleteList(list.id);

  expect(getSuggestions('')).toMatchObject([{ name: 'Milk' }]);
});

test('ranks prefix matches first, then by recency', async () => {
  const { getSuggestions } = await createHistory(
    { name: 'Milk' },
    { name: 'Oat milk' },
    { name: 'Soy milk' },
    { name: 'Tea' },
  );

  expect(getSuggestions('mil').map(({ name }) => name)).toEqual(['Milk', 'Soy milk', 'Oat milk']);
});

test.each([
  ['FRAICHE creme', 'Crème fraîche'],
  ['%', '2% milk'],
  ["'s", 'Baker’s yeast'],
])('the query "%s" finds only "%s"', async (query, name) => {
  const { getSuggestions } = await createHistory(
    { name: 'Crème fraîche' },
    { name: '2% milk' },
    { name: 'Baker’s yeast' },
  );

  expect(getSuggestions(query)).toMatchObject([{ name }]);
});

test('does not suggest an item that is unchecked on the list', async () => {
  const { listItems, list } = await createListFixture(['Milk']);

  expect(listItems.getSuggestions(list, 'mi')).toEqual([]);
});

test('does not suggest shopping items on a to-do list', async () => {
  const { lists, listItems } = await createListFixture(['Milk']);

  expect(listItems.getSuggestions(lists.createList({ title: 'Jobs', kind: 'todo' }), '')).toEqual(
    [],
  );
});

test('a task with the same name leaves the shopping suggestion', async () => {
  const { lists, listItems, getSuggestions } = await createHistory({ name: 'Soap', unitPrice: 2 });

  listItems.addItems(lists.createList({ title: 'Packing', kind: 'todo' }).id, [{ name: 'Soap' }]);

  expect(getSuggestions('so')).toMatchObject([{ name: 'Soap', unitPrice: 2 }]);
});

test('a query of 2,000 words finds nothing', async () => {
  const { getSuggestions } = await createHistory({ name: 'Milk' });

  expect(getSuggestions(createItemNames(2000).join(' '))).toEqual([]);
});

test('deletes the oldest entry past 2,000', async () => {
  const { getSuggestions } = await createHistory(
    { name: 'Milk' },
    createItemNames(2000).map((name) => ({ name })),
  );

  expect(getSuggestions('milk')).toEqual([]);
});

test('stored entries satisfy itemHistorySchema', async () => {
  const { device } = await createHistory({ name: 'Coupon', unitPrice: -1.5 }, { name: '\u0301' });

  const entries = device.database.select().from(itemHistoryTable).all();

  expect(itemHistorySchema.array().length(2).parse(entries)).toEqual(entries);
});
