import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { MemoService } from '@/services/notes/createMemoService';
import type { QuoteService } from '@/services/notes/createQuoteService';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SearchRecords } from '@/utils/search/findSearchResults';

import { readBirthdayRecords, readListRecords } from './searchQueries';

export interface SearchService {
  /** Every record outside the vault, for `findSearchResults`. */
  store: ReadableStore<SearchRecords>;
}

interface SearchSources {
  /** The stores that notify after a write to a list, an item, a person or a gift idea. */
  tableStores: ReadableStore<unknown>[];
  memos: MemoService;
  quotes: QuoteService;
}

export function createSearchService(
  { database }: ServiceContext,
  { tableStores, memos, quotes }: SearchSources,
): SearchService {
  // Cached separately, so that a change to a note does not read these tables again.
  const tableRecords = createLazyStore(() => ({
    ...readListRecords(database),
    ...readBirthdayRecords(database),
  }));
  const store = createLazyStore<SearchRecords>(() => ({
    ...tableRecords.getState(),
    memos: memos.store.getState(),
    quotes: quotes.store.getState(),
  }));

  for (const source of tableStores) source.subscribe(tableRecords.invalidateState);
  for (const source of [tableRecords, memos.store, quotes.store])
    source.subscribe(store.invalidateState);

  return { store };
}
