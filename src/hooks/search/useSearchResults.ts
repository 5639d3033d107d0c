import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { findSearchResults, type SearchResult } from '@/utils/search/findSearchResults';

export function useSearchResults(query: string): SearchResult[] {
  const { store } = useServices().search;
  const [records, setRecords] = useState(store.getState);

  // Subscribes only with focus. Otherwise each edit in an opened result would read every table.
  useFocusEffect(
    useCallback(() => {
      const refreshRecords = (): void => setRecords(store.getState());
      refreshRecords();
      return store.subscribe(refreshRecords);
    }, [store]),
  );

  return useMemo(() => findSearchResults(records, query), [records, query]);
}
