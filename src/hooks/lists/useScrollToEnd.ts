import { type RefObject, useRef } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

import type { ListItem } from '@/schemas/lists';

const SCROLL_TIMEOUT_MS = 1500;

interface ScrollToEnd {
  listRef: RefObject<FlatList<ListItem> | null>;
  requestScrollToEnd: () => void;
  handleContentSizeChange: (width: number, height: number) => void;
}

/**
 * A virtualised list grows as it measures further rows, so one scroll can stop before the end.
 * After a request, each content size change within SCROLL_TIMEOUT_MS scrolls again.
 */
export function useScrollToEnd(): ScrollToEnd {
  const listRef = useRef<FlatList<ListItem>>(null);
  const deadlineMsRef = useRef(0);
  return {
    listRef,
    requestScrollToEnd() {
      deadlineMsRef.current = Date.now() + SCROLL_TIMEOUT_MS;
      listRef.current?.scrollToEnd({ animated: false });
    },
    handleContentSizeChange(_width, height) {
      if (Date.now() > deadlineMsRef.current) return;
      listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
  };
}
