import { and, count, eq } from 'drizzle-orm';

import type { Database } from '@/database/Database';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import type { ListItem } from '@/schemas/lists';

export function readListItems(database: Database, listId: string): ListItem[] {
  return database
    .select()
    .from(listItemsTable)
    .where(eq(listItemsTable.listId, listId))
    .orderBy(listItemsTable.position)
    .all();
}

/** Counts the unchecked items of all lists, without templates. */
export function countUncheckedItems(database: Database): number {
  const row = database
    .select({ itemCount: count() })
    .from(listsTable)
    .innerJoin(listItemsTable, eq(listItemsTable.listId, listsTable.id))
    .where(and(eq(listsTable.isTemplate, false), eq(listItemsTable.checked, false)))
    .get();
  return row?.itemCount ?? 0;
}
