import { createListFixture } from '@test/support/listFixtures';

const MILK = {
  name: 'Milk',
  quantity: 2,
  unitPrice: 3.49,
  checked: true,
  reminderAt: '2027-01-09T09:00',
};

test('a template has copies of the items, unchecked and without reminders', async () => {
  const { lists, listItems, list } = await createListFixture([MILK]);

  const template = lists.saveAsTemplate(list.id);

  expect(listItems.getItems(template.id)).toMatchObject([
    { ...MILK, checked: false, reminderAt: null },
  ]);
});

test('a list created from a template has its kind, icon, tint and budget', async () => {
  const fields = { kind: 'todo', icon: 'home', tint: 'amber', budgetCents: 5000 } as const;
  const { lists, list } = await createListFixture([], { ...fields, isTemplate: true });

  expect(lists.createFromTemplate(list.id)).toMatchObject({ ...fields, isTemplate: false });
});

test('the unchecked count leaves out templates', async () => {
  const { lists, listItems, list } = await createListFixture([MILK, 'Bread']);

  lists.saveAsTemplate(list.id);

  expect(listItems.getUncheckedCount()).toBe(1);
});

test('deleting a list deletes its items', async () => {
  const { lists, list, readSavedItems } = await createListFixture([MILK]);

  lists.deleteList(list.id);

  expect(readSavedItems()).toEqual([]);
});

test('undoing a list deletion restores its items', async () => {
  const { lists, list, items, readSavedItems } = await createListFixture([MILK, 'Bread']);
  const undoDeletion = lists.deleteList(list.id);

  undoDeletion();

  expect(readSavedItems()).toEqual(items);
});

test('undoing a list deletion does nothing when the list exists again', async () => {
  const { lists, list } = await createListFixture([MILK]);
  const undoDeletion = lists.deleteList(list.id);
  undoDeletion();

  undoDeletion();

  expect(lists.store.getState()).toEqual([list]);
});
