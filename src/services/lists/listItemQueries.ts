import { and, count, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/database/Database';
import { listItemsTable, listsTable } from '@/database/tables/lists';
import type { List, ListItem } from '@/schemas/lists';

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

/** Matches the rows of `itemIds`. One JSON parameter avoids SQLite's limit on bound parameters. */
export function createItemIdCondition(itemIds: string[]): SQL {
  return sql`${listItemsTable.id} in (select value from json_each(${JSON.stringify(itemIds)}))`;
}

/** Sets the position of each row to its index in `items`, in one statement. */
export function writeItemPositions(database: Database, items: ListItem[]): void {
  const changes = items.flatMap(({ id, position }, index) =>
    position === index ? [] : [[id, index]],
  );
  if (changes.length === 0) return;
  database
    .update(listItemsTable)
    .set({ position: sql`positions.value` })
    .from(sql`json_each(${JSON.stringify(Object.fromEntries(changes))}) as positions`)
    .where(eq(listItemsTable.id, sql`positions.key`))
    .run();
}

export function readList(database: Database, listId: string): List | undefined {
  return database.select().from(listsTable).where(eq(listsTable.id, listId)).get();
}
