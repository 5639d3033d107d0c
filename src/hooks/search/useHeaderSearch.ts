import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

export interface HeaderSearch {
  isOpen: boolean;
  query: string;
  /** The trimmed `query`, updated at low priority so that filtering does not delay typing. */
  deferredQuery: string;
  setQuery: (query: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The state of a search field that opens in a tab's header. Android's back action closes it. */
export function useHeaderSearch(): HeaderSearch {
  const { backButton } = useServices().adapters;
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query?.trim() ?? '');
  const isOpen = query !== null;

  useFocusEffect(
    useCallback(
      () => (isOpen ? backButton.subscribe(() => setQuery(null)) : undefined),
      [backButton, isOpen],
    ),
  );

  return {
    isOpen,
    query: query ?? '',
    deferredQuery,
    setQuery,
    openSearch: () => setQuery(''),
    closeSearch: () => setQuery(null),
  };
}
