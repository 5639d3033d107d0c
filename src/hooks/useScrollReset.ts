import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** Returns a ref for a list, and scrolls that list to its top whenever `resetKey` changes. */
export function useScrollReset(resetKey: string | undefined): RefObject<FlatList | null> {
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
