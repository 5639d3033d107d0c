import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';

interface NoteSearch {
  isOpen: boolean;
  query: string;
  setQuery: (query: string) => void;
  openSearch: () => void;
  closeSearch: () => void;
}

/** The state of the Notes tab's search field, which Android's back action closes. */
export function useNoteSearch(): NoteSearch {
  const { backButton } = useServices().adapters;
  const [query, setQuery] = useState<string | null>(null);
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
    setQuery,
    openSearch: () => setQuery(''),
    closeSearch: () => setQuery(null),
  };
}
