import type { SearchService } from '@/services/search/createSearchService';
import { findSearchResults } from '@/utils/search/findSearchResults';
import { createMemo, createQuote } from '@test/support/noteFixtures';
import { createSearchableServices } from '@test/support/searchFixtures';
import { createUnlockedVault } from '@test/support/vaultFixtures';

type SearchableServices = Awaited<ReturnType<typeof createSearchableServices>>;

function findKinds(search: SearchService, query: string) {
  return findSearchResults(search.store.getState(), query).map(({ kind }) => kind);
}

test.each([
  ['LÉMON', ['list', 'item', 'person', 'giftIdea', 'memo', 'quote']],
  ['unwaxed', ['item']],
  ['goethe mignon', ['quote']],
  ['%', []],
  [' ', []],
  ['´', []],
])('the query "%s" finds %j', async (query, expectedKinds) => {
  const { search } = await createSearchableServices();

  expect(findKinds(search, query)).toEqual(expectedKinds);
});

test('does not search the vault, even while it is unlocked', async () => {
  const { search } = await createUnlockedVault(['Lemon Bank']);

  expect(findKinds(search, 'lemon')).toEqual([]);
});

test.each<[string, (services: SearchableServices) => unknown]>([
  ['list', ({ lists }) => lists.createList({ title: 'Lime' })],
  ['item', ({ listItems, list }) => listItems.addItems(list.id, [{ name: 'Lime' }])],
  ['person', ({ birthdays, person }) => birthdays.updatePerson({ ...person, name: 'Lime' })],
  [
    'giftIdea',
    ({ birthdays, person }) =>
      birthdays.updatePerson({ ...person, giftIdeas: [{ text: 'Lime', given: false }] }),
  ],
  ['memo', ({ memos }) => memos.saveMemo(createMemo({ body: 'Lime' }))],
  ['quote', ({ quotes }) => quotes.addQuote(createQuote({ text: 'Lime' }))],
])('finds a %s that was written after an earlier search', async (expectedKind, writeRecord) => {
  const services = await createSearchableServices();
  findKinds(services.search, 'lime');

  writeRecord(services);

  expect(findKinds(services.search, 'lime')).toEqual([expectedKind]);
});

test('does not find the items of a deleted list', async () => {
  const { search, lists, list } = await createSearchableServices();
  findKinds(search, 'unwaxed');

  lists.deleteList(list.id);

  expect(findKinds(search, 'unwaxed')).toEqual([]);
});

test('a change to a memo does not read the items again', async () => {
  const { search, memos } = await createSearchableServices();
  const expectedItems = search.store.getState().items;

  memos.saveMemo(createMemo({ body: 'Lime' }));

  expect(search.store.getState().items).toBe(expectedItems);
});
