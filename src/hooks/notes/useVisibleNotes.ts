import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import type { Memo, Quote } from '@/schemas/notes';
import type { Book } from '@/utils/notes/groupQuotesByBook';
import { filterMemos, filterQuotes } from '@/utils/notes/noteFilters';
import { sortByPage } from '@/utils/notes/pages';

interface VisibleNotes {
  memos: Memo[];
  quotes: Quote[];
}

/** Returns the notes that match `query`. With `book`, the quotes are that book's, in page order. */
export function useVisibleNotes(query: string, book: Book | undefined): VisibleNotes {
  const services = useServices();
  const allMemos = useStoreState(services.memos.store, (state) => state);
  const allQuotes = useStoreState(services.quotes.store, (state) => state);
  const memos = useMemo(() => filterMemos(allMemos, query), [allMemos, query]);
  const quotes = useMemo(
    // Reversed first, so quotes from one page stay in the order that they were added.
    () => (book ? sortByPage(book.quotes.toReversed()) : filterQuotes(allQuotes, query)),
    [allQuotes, book, query],
  );
  return { memos, quotes };
}
