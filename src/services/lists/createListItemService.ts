import { eq } from 'drizzle-orm';

import { insertRows } from '@/database/insertRows';
import { itemHistoryTable, listItemsTable } from '@/database/tables/lists';
import { type ItemHistoryEntry, type List, type ListItem, listItemSchema } from '@/schemas/lists';
import type { ServiceContext } from '@/services/ServiceContext';

import { createItemStore, type ItemReader } from './createItemStore';
import { readSuggestions, recordItemHistory } from './itemHistoryQueries';
import { createItemIdCondition, readList, writeItemPositions } from './listItemQueries';

type ItemKey = Pick<ListItem, 'id' | 'listId'>;
type ItemFields = Omit<ListItem, keyof ItemKey | 'position'>;
type UndoFunction = () => void;
export type NewItem = Pick<ListItem, 'name'> & Partial<ItemFields>;

const DEFAULT_ITEM_FIELDS = {
  quantity: 1,
  unitPrice: null,
  checked: false,
  note: '',
  reminderAt: null,
};

export interface ListItemService extends ItemReader {
  addItems: (listId: string, newItems: NewItem[]) => ListItem[];
  updateItem: (item: ItemKey, changes: Partial<ItemFields>) => void;
  setItemChecked: (item: ItemKey, checked: boolean) => void;
  moveItem: (item: ItemKey, targetPosition: number) => void;
  deleteItems: (listId: string, itemIds: string[]) => UndoFunction;
  deleteCheckedItems: (listId: string) => UndoFunction;
  uncheckAllItems: (listId: string) => UndoFunction;
  /** Queries the database on each call. `store` notifies when the result may have changed. */
  getSuggestions: (list: List, query: string) => ItemHistoryEntry[];
  deleteSuggestion: (suggestion: ItemHistoryEntry) => UndoFunction;
}

export function createListItemService({
  database,
  cryptoProvider,
}: ServiceContext): ListItemService {
  const { publishItems, ...itemReader } = createItemStore(database);
  const { getItems, invalidateState } = itemReader;

  function getItem({ id, listId }: ItemKey): ListItem {
    const item = getItems(listId).find((candidate) => candidate.id === id);
    if (!item) throw new RangeError(`List ${listId} has no item with id ${id}`);
    return item;
  }

  function getCheckedItemIds(listId: string): string[] {
    return getItems(listId).flatMap(({ id, checked }) => (checked ? [id] : []));
  }

  function setItemsChecked(listId: string, itemIds: string[], checked: boolean): void {
    database.update(listItemsTable).set({ checked }).where(createItemIdCondition(itemIds)).run();
    const changedIds = new Set(itemIds);
    publishItems(
      listId,
      getItems(listId).map((item) => (changedIds.has(item.id) ? { ...item, checked } : item)),
    );
  }

  /** Runs `writeRows` and renumbers `items` as 0..n-1, in one transaction. */
  function saveItemOrder(listId: string, items: ListItem[], writeRows?: () => void): void {
    database.transaction(() => {
      writeRows?.();
      writeItemPositions(database, items);
    });
    publishItems(
      listId,
      items.map((item, position) => (item.position === position ? item : { ...item, position })),
    );
  }

  /** Skips what a later change made invalid: the list was deleted, or a restore recreated an item. */
  function reinsertItems(listId: string, deletedItems: ListItem[]): void {
    if (!readList(database, listId)) return;
    const items = [...getItems(listId)];
    const existingIds = new Set(items.map(({ id }) => id));
    const missingItems = deletedItems.filter(({ id }) => !existingIds.has(id));
    for (const item of missingItems) items.splice(item.position, 0, item);
    saveItemOrder(listId, items, () => insertRows(database, listItemsTable, missingItems));
  }

  function deleteItems(listId: string, itemIds: string[]): UndoFunction {
    const deletedIds = new Set(itemIds);
    const deletedItems = getItems(listId).filter(({ id }) => deletedIds.has(id));
    const remainingItems = getItems(listId).filter(({ id }) => !deletedIds.has(id));
    saveItemOrder(listId, remainingItems, () =>
      database.delete(listItemsTable).where(createItemIdCondition(itemIds)).run(),
    );
    return () => reinsertItems(listId, deletedItems);
  }

  return {
    ...itemReader,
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
      database.transaction(() => {
        insertRows(database, listItemsTable, addedItems);
        recordItemHistory(database, listId, addedItems);
      });
      publishItems(listId, [...items, ...addedItems]);
      return addedItems;
    },
    updateItem({ id, listId }, changes) {
      const savedItem = getItem({ id, listId });
      const updatedItem = listItemSchema.parse({ ...savedItem, ...changes });
      const isHistoryChanged =
        updatedItem.name !== savedItem.name || updatedItem.unitPrice !== savedItem.unitPrice;
      database.transaction(() => {
        database.update(listItemsTable).set(updatedItem).where(eq(listItemsTable.id, id)).run();
        if (isHistoryChanged) recordItemHistory(database, listId, [updatedItem]);
      });
      publishItems(
        listId,
        getItems(listId).map((item) => (item.id === id ? updatedItem : item)),
      );
    },
    setItemChecked: ({ id, listId }, checked) => setItemsChecked(listId, [id], checked),
    moveItem(itemKey, targetPosition) {
      const movedItem = getItem(itemKey);
      const items = getItems(itemKey.listId).filter((item) => item !== movedItem);
      if (targetPosition < 0 || targetPosition > items.length) {
        throw new RangeError(
          `targetPosition must be 0-${items.length}, received ${targetPosition}`,
        );
      }
      items.splice(targetPosition, 0, movedItem);
      saveItemOrder(itemKey.listId, items);
    },
    deleteItems,
    deleteCheckedItems: (listId) => deleteItems(listId, getCheckedItemIds(listId)),
    uncheckAllItems(listId) {
      const itemIds = getCheckedItemIds(listId);
      setItemsChecked(listId, itemIds, false);
      return () => setItemsChecked(listId, itemIds, true);
    },
    getSuggestions: (list, query) => readSuggestions(database, list, query),
    deleteSuggestion(suggestion) {
      const condition = eq(itemHistoryTable.normalizedName, suggestion.normalizedName);
      database.delete(itemHistoryTable).where(condition).run();
      invalidateState();
      return () => {
        database.insert(itemHistoryTable).values(suggestion).onConflictDoNothing().run();
        invalidateState();
      };
    },
  };
}
