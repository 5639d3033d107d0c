import { useMemo } from 'react';

import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { type Book, groupQuotesByBook } from '@/utils/notes/groupQuotesByBook';

/** Returns the books that have quotes, most recently used first. */
export function useBooks(): Book[] {
  const quotes = useStoreState(useServices().quotes.store, (state) => state);
  return useMemo(() => groupQuotesByBook(quotes), [quotes]);
}
