import type { GiftIdea, Person } from '@/schemas/birthdays';
import type { List, ListItem } from '@/schemas/lists';
import type { Memo, Quote } from '@/schemas/notes';
import { createSearchFilter } from '@/utils/createSearchFilter';
import { getQueryWords } from '@/utils/getQueryWords';
import { filterMemos, filterQuotes } from '@/utils/notes/noteFilters';

type SearchableItem = Pick<ListItem, 'id' | 'name' | 'note' | 'checked'> & { list: List };
type SearchableGiftIdea = GiftIdea & { person: Person };

export interface SearchRecords {
  lists: List[];
  items: SearchableItem[];
  people: Person[];
  giftIdeas: SearchableGiftIdea[];
  memos: Memo[];
  quotes: Quote[];
}

export type SearchKind = SearchResult['kind'];

export type SearchResult =
  | { kind: 'list'; record: List }
  | { kind: 'item'; record: SearchableItem }
  | { kind: 'person'; record: Person }
  | { kind: 'giftIdea'; record: SearchableGiftIdea }
  | { kind: 'memo'; record: Memo }
  | { kind: 'quote'; record: Quote };

const filterLists = createSearchFilter<List>(({ title }) => [title]);
const filterItems = createSearchFilter<SearchableItem>(({ name, note }) => [name, note]);
const filterPeople = createSearchFilter<Person>(({ name }) => [name]);
const filterGiftIdeas = createSearchFilter<SearchableGiftIdea>(({ text }) => [text]);

/** Returns the records that match `query`, ordered by kind. Without a word, nothing matches. */
export function findSearchResults(records: SearchRecords, query: string): SearchResult[] {
  if (getQueryWords(query).length === 0) return [];
  return [
    ...tagRecords('list', filterLists(records.lists, query)),
    ...tagRecords('item', filterItems(records.items, query)),
    ...tagRecords('person', filterPeople(records.people, query)),
    ...tagRecords('giftIdea', filterGiftIdeas(records.giftIdeas, query)),
    ...tagRecords('memo', filterMemos(records.memos, query)),
    ...tagRecords('quote', filterQuotes(records.quotes, query)),
  ];
}

function tagRecords<Kind extends SearchKind, Row>(
  kind: Kind,
  records: Row[],
): { kind: Kind; record: Row }[] {
  return records.map((record) => ({ kind, record }));
}
