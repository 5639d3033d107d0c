import { and, desc, eq, notInArray, type SQL, sql } from 'drizzle-orm';

import { MAX_HISTORY_ENTRY_COUNT, MAX_SUGGESTION_COUNT } from '@/constants/lists';
import type { Database } from '@/database/Database';
import { itemHistoryTable, listItemsTable } from '@/database/tables/lists';
import type { ItemHistoryEntry, List, ListItem } from '@/schemas/lists';
import { getQueryWords } from '@/utils/getQueryWords';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { readList } from './listItemQueries';

const MOST_RECENT_FIRST = [desc(itemHistoryTable.lastUsedAt), desc(sql`rowid`)];

function deleteOldestEntries(database: Database): void {
  const retainedRowIds = database
    .select({ rowId: sql`rowid` })
    .from(itemHistoryTable)
    .orderBy(...MOST_RECENT_FIRST)
    .limit(MAX_HISTORY_ENTRY_COUNT);
  database
    .delete(itemHistoryTable)
    .where(notInArray(sql`rowid`, retainedRowIds))
    .run();
}

/** An item without a price keeps the price recorded earlier. The caller supplies the transaction. */
export function recordItemHistory(database: Database, listId: string, items: ListItem[]): void {
  const list = readList(database, listId);
  if (!list || items.length === 0) return;
  const lastUsedAt = new Date().toISOString();
  const upsertStatement = database
    .insert(itemHistoryTable)
    .values({
      normalizedName: sql.placeholder('normalizedName'),
      name: sql.placeholder('name'),
      unitPrice: sql.placeholder('unitPrice'),
      listKind: list.kind,
      lastUsedAt,
    })
    .onConflictDoUpdate({
      target: itemHistoryTable.normalizedName,
      set: {
        name: sql`excluded.name`,
        unitPrice: sql`coalesce(excluded.unit_price, ${itemHistoryTable.unitPrice})`,
        listKind: list.kind,
        lastUsedAt,
      },
      // A name has one entry, so a task must not replace the shopping entry and hide its price.
      setWhere: eq(itemHistoryTable.listKind, 'todo').if(list.kind === 'todo'),
    })
    .prepare();
  for (const { name, unitPrice } of items.slice(-MAX_HISTORY_ENTRY_COUNT)) {
    upsertStatement.run({ normalizedName: normalizeSearchText(name), name, unitPrice });
  }
  deleteOldestEntries(database);
}

/** The SQL form of `createSearchFilter`. One JSON parameter avoids SQLite's expression limit. */
function createQueryCondition(query: string): SQL {
  return sql`not exists (
    select 1 from json_each(${JSON.stringify(getQueryWords(query))})
    where instr(${itemHistoryTable.normalizedName}, value) = 0
  )`;
}

/**
 * Returns the entries that contain every word of `query`: prefix matches first, then the most
 * recent. Names on `list` are left out, except that a query also finds the checked ones.
 */
export function readSuggestions(
  database: Database,
  list: Pick<List, 'id' | 'kind'>,
  query: string,
): ItemHistoryEntry[] {
  const { normalizedName, name, listKind } = itemHistoryTable;
  const normalizedQuery = normalizeSearchText(query).trim();
  const excludedNames = database
    .select({ name: sql`lower(${listItemsTable.name})` })
    .from(listItemsTable)
    .where(
      and(
        eq(listItemsTable.listId, list.id),
        eq(listItemsTable.checked, false).if(normalizedQuery !== ''),
      ),
    );
  return database
    .select()
    .from(itemHistoryTable)
    .where(
      and(
        eq(listKind, list.kind),
        createQueryCondition(query),
        notInArray(sql`lower(${name})`, excludedNames),
      ),
    )
    .orderBy(desc(sql`instr(${normalizedName}, ${normalizedQuery}) = 1`), ...MOST_RECENT_FIRST)
    .limit(MAX_SUGGESTION_COUNT)
    .all();
}
