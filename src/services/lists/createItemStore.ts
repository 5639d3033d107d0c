import type { Database } from '@/database/Database';
import type { ListItem } from '@/schemas/lists';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';

import { countUncheckedItems, readListItems } from './listItemQueries';

/** Filled on demand by `getItems` and `getUncheckedCount`. */
interface ItemCache {
  itemsByListId: Map<string, ListItem[]>;
  uncheckedCount: number | null;
}

export interface ItemReader {
  store: ReadableStore<ItemCache>;
  /** Returns the items in position order. The array keeps its identity until one changes. */
  getItems: (listId: string) => ListItem[];
  getUncheckedCount: () => number;
  invalidateState: () => void;
}

interface ItemStore extends ItemReader {
  /** Replaces the cached items of `listId` after a committed write, and notifies subscribers. */
  publishItems: (listId: string, items: ListItem[]) => void;
}

export function createItemStore(database: Database): ItemStore {
  const store = createLazyStore<ItemCache>(() => ({
    itemsByListId: new Map(),
    uncheckedCount: null,
  }));
  return {
    store,
    getItems(listId) {
      const { itemsByListId } = store.getState();
      const items = itemsByListId.get(listId) ?? readListItems(database, listId);
      itemsByListId.set(listId, items);
      return items;
    },
    getUncheckedCount() {
      const cache = store.getState();
      cache.uncheckedCount ??= countUncheckedItems(database);
      return cache.uncheckedCount;
    },
    publishItems(listId, items) {
      store.updateState(({ itemsByListId }) => ({
        itemsByListId: new Map(itemsByListId).set(listId, items),
        uncheckedCount: null,
      }));
    },
    invalidateState: store.invalidateState,
  };
}
