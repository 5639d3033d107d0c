import { desc, eq, sql } from 'drizzle-orm';

import { insertRows } from '@/database/insertRows';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import { type List, listSchema } from '@/schemas/lists';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import type { ListItemService } from './createListItemService';

type ListFields = Omit<List, 'id' | 'createdAt' | 'updatedAt'>;

const DEFAULT_LIST_FIELDS: Omit<ListFields, 'title'> = {
  kind: 'shopping',
  icon: 'cart',
  tint: 'green',
  budgetCents: null,
  hideChecked: false,
  isTemplate: false,
};

export interface ListService {
  /** Lists and templates, newest first. */
  store: ReadableStore<List[]>;
  createList: (fields: Pick<List, 'title'> & Partial<ListFields>) => List;
  updateList: (listId: string, changes: Partial<ListFields>) => void;
  deleteList: (listId: string) => void;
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

  function getList(listId: string): List {
    const list = store.getState().find(({ id }) => id === listId);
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

  function copyList(sourceListId: string, { isTemplate }: Pick<List, 'isTemplate'>): List {
    const list = buildList({ ...getList(sourceListId), isTemplate, hideChecked: false });
    const items = listItems.getItems(sourceListId).map((item) => ({
      ...item,
      id: cryptoProvider.createUuid(),
      listId: list.id,
      checked: false,
      reminderAt: null,
    }));
    database.transaction(() => {
      database.insert(listsTable).values(list).run();
      insertRows(database, listItemsTable, items);
    });
    store.updateState((lists) => [list, ...lists]);
    listItems.invalidateState();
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
      database.delete(listsTable).where(eq(listsTable.id, listId)).run();
      store.updateState((lists) => lists.filter(({ id }) => id !== listId));
      listItems.invalidateState();
    },
    saveAsTemplate: (listId) => copyList(listId, { isTemplate: true }),
    createFromTemplate: (templateId) => copyList(templateId, { isTemplate: false }),
    invalidateState: store.invalidateState,
  };
}
