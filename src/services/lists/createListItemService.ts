import { and, between, eq, sql } from 'drizzle-orm';

import { insertRows } from '@/database/insertRows';
import { listItemsTable } from '@/database/tables/lists';
import { type ListItem, listItemSchema } from '@/schemas/lists';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { countUncheckedItems, readListItems } from './listItemQueries';

type ItemKey = Pick<ListItem, 'id' | 'listId'>;
type NewItem = Pick<ListItem, 'name'> & Partial<Omit<ListItem, keyof ItemKey | 'position'>>;

const DEFAULT_ITEM_FIELDS = {
  quantity: 1,
  unitPrice: null,
  checked: false,
  note: '',
  reminderAt: null,
};

/** Filled on demand by `getItems` and `getUncheckedCount`. */
interface ItemCache {
  itemsByListId: Map<string, ListItem[]>;
  uncheckedCount: number | null;
}

export interface ListItemService {
  store: ReadableStore<ItemCache>;
  /** Returns the items in position order. The array keeps its identity until one changes. */
  getItems: (listId: string) => ListItem[];
  getUncheckedCount: () => number;
  addItems: (listId: string, newItems: NewItem[]) => ListItem[];
  setItemChecked: (item: ItemKey, checked: boolean) => void;
  uncheckAllItems: (listId: string) => void;
  moveItem: (item: ItemKey, targetPosition: number) => void;
  invalidateState: () => void;
}

export function createListItemService({
  database,
  cryptoProvider,
}: ServiceContext): ListItemService {
  const store = createLazyStore<ItemCache>(() => ({
    itemsByListId: new Map(),
    uncheckedCount: null,
  }));

  function getItems(listId: string): ListItem[] {
    const { itemsByListId } = store.getState();
    const items = itemsByListId.get(listId) ?? readListItems(database, listId);
    itemsByListId.set(listId, items);
    return items;
  }

  function publishItems(listId: string, items: ListItem[]): void {
    store.updateState(({ itemsByListId }) => ({
      itemsByListId: new Map(itemsByListId).set(listId, items),
      uncheckedCount: null,
    }));
  }

  return {
    store,
    getItems,
    getUncheckedCount() {
      const cache = store.getState();
      cache.uncheckedCount ??= countUncheckedItems(database);
      return cache.uncheckedCount;
    },
    addItems(listId, newItems) {
      const items = getItems(listId);
      const addedItems = newItems.map((newItem, index) =>
        listItemSchema.parse({
          ...DEFAULT_ITEM_FIELDS,
          ...newItem,
          id: cryptoProvider.createUuid(),
          listId,
          position: items.length + index,
        }),
      );
      database.transaction(() => insertRows(database, listItemsTable, addedItems));
      publishItems(listId, [...items, ...addedItems]);
      return addedItems;
    },
    setItemChecked({ id, listId }, checked) {
      database.update(listItemsTable).set({ checked }).where(eq(listItemsTable.id, id)).run();
      publishItems(
        listId,
        getItems(listId).map((item) => (item.id === id ? { ...item, checked } : item)),
      );
    },
    uncheckAllItems(listId) {
      database
        .update(listItemsTable)
        .set({ checked: false })
        .where(eq(listItemsTable.listId, listId))
        .run();
      publishItems(listId, readListItems(database, listId));
    },
    moveItem({ id, listId }, targetPosition) {
      const sourcePosition = getItems(listId).findIndex((item) => item.id === id);
      const { position } = listItemsTable;
      const movedRange = between(
        position,
        Math.min(sourcePosition, targetPosition),
        Math.max(sourcePosition, targetPosition),
      );
      database.transaction(() => {
        database
          .update(listItemsTable)
          .set({ position: sql`${position} + ${Math.sign(sourcePosition - targetPosition)}` })
          .where(and(eq(listItemsTable.listId, listId), movedRange))
          .run();
        database
          .update(listItemsTable)
          .set({ position: targetPosition })
          .where(eq(listItemsTable.id, id))
          .run();
      });
      publishItems(listId, readListItems(database, listId));
    },
    invalidateState: store.invalidateState,
  };
}
