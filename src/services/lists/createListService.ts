import { desc, eq, sql } from 'drizzle-orm';

import { DEFAULT_LIST_FIELDS } from '@/constants/lists';
import { insertRows } from '@/database/insertRows';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import { type List, type ListItem, listSchema } from '@/schemas/lists';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import type { ListItemService } from './createListItemService';

type ListFields = Omit<List, 'id' | 'createdAt' | 'updatedAt'>;

export interface ListService {
  /** Lists and templates, newest first. */
  store: ReadableStore<List[]>;
  createList: (fields: Pick<List, 'title'> & Partial<ListFields>) => List;
  updateList: (listId: string, changes: Partial<ListFields>) => void;
  /** Returns the undo function. */
  deleteList: (listId: string) => () => void;
  saveAsTemplate: (listId: string) => List;
  createFromTemplate: (templateId: string) => List;
  invalidateState: () => void;
}

export function createListService(
  { database, cryptoProvider }: ServiceContext,
  listItems: ListItemService,
): ListService {
  const store = createLazyStore<List[]>(() =>
    database
      .select()
      .from(listsTable)
      .orderBy(desc(listsTable.createdAt), desc(sql`rowid`))
      .all(),
  );

  function findList(listId: string): List | undefined {
    return store.getState().find(({ id }) => id === listId);
  }

  function getList(listId: string): List {
    const list = findList(listId);
    if (!list) throw new RangeError(`No list has listId ${listId}`);
    return list;
  }

  function buildList(fields: ListFields): List {
    const createdAt = new Date().toISOString();
    return listSchema.parse({
      ...fields,
      id: cryptoProvider.createUuid(),
      createdAt,
      updatedAt: createdAt,
    });
  }

  function insertList(list: List, items: ListItem[]): void {
    database.transaction(() => {
      database.insert(listsTable).values(list).run();
      insertRows(database, listItemsTable, items);
    });
    store.invalidateState();
    listItems.invalidateState();
  }

  function copyList(sourceListId: string, { isTemplate }: Pick<List, 'isTemplate'>): List {
    const list = buildList({ ...getList(sourceListId), isTemplate, hideChecked: false });
    const items = listItems.getItems(sourceListId).map((item) => ({
      ...item,
      id: cryptoProvider.createUuid(),
      listId: list.id,
      checked: false,
      reminderAt: null,
    }));
    insertList(list, items);
    return list;
  }

  return {
    store,
    createList(fields) {
      const list = buildList({ ...DEFAULT_LIST_FIELDS, ...fields });
      database.insert(listsTable).values(list).run();
      store.updateState((lists) => [list, ...lists]);
      return list;
    },
    updateList(listId, changes) {
      const updatedAt = new Date().toISOString();
      const updatedList = listSchema.parse({ ...getList(listId), ...changes, updatedAt });
      database.update(listsTable).set(updatedList).where(eq(listsTable.id, listId)).run();
      store.updateState((lists) => lists.map((list) => (list.id === listId ? updatedList : list)));
    },
    deleteList(listId) {
      const list = findList(listId);
      const items = listItems.getItems(listId);
      database.delete(listsTable).where(eq(listsTable.id, listId)).run();
      store.updateState((lists) => lists.filter(({ id }) => id !== listId));
      listItems.invalidateState();
      return () => {
        // A restore may have recreated the list since the deletion.
        if (list && !findList(listId)) insertList(list, items);
      };
    },
    saveAsTemplate: (listId) => copyList(listId, { isTemplate: true }),
    createFromTemplate: (templateId) => copyList(templateId, { isTemplate: false }),
    invalidateState: store.invalidateState,
  };
}
