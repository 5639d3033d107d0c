import { count, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/database/Database';
import { insertRows } from '@/database/insertRows';
import { giftIdeasTable, peopleTable } from '@/database/tables/birthdays';
import { itemHistoryTable, listItemsTable, listsTable } from '@/database/tables/lists';
import { memosTable, quotesTable } from '@/database/tables/notes';
import { vaultEntriesTable, vaultRecoveryBlocksTable } from '@/database/tables/vault';
import type { BackupData } from '@/schemas/backup';
import type { ServiceContext } from '@/services/ServiceContext';
import { readPreferences, writePreferences } from '@/services/settings/preferenceQueries';

// Rows with equal sort keys are shown in insertion order, which a restore must reproduce.
const INSERTION_ORDER = sql`rowid`;

export interface DataCounts {
  listCount: number;
  itemCount: number;
  personCount: number;
  noteCount: number;
  vaultEntryCount: number;
}

export function readBackupData(database: Database): BackupData {
  return {
    lists: database.select().from(listsTable).orderBy(INSERTION_ORDER).all(),
    items: database.select().from(listItemsTable).orderBy(INSERTION_ORDER).all(),
    itemHistory: database.select().from(itemHistoryTable).orderBy(INSERTION_ORDER).all(),
    persons: database.select().from(peopleTable).orderBy(INSERTION_ORDER).all(),
    gifts: database.select().from(giftIdeasTable).orderBy(INSERTION_ORDER).all(),
    memos: database.select().from(memosTable).orderBy(INSERTION_ORDER).all(),
    quotes: database.select().from(quotesTable).orderBy(INSERTION_ORDER).all(),
    preferences: readPreferences(database),
  };
}

/** The caller supplies the transaction. */
export function replaceBackupData(database: Database, data: BackupData): void {
  // Deletion cascades to list items and gift ideas.
  for (const table of [listsTable, itemHistoryTable, peopleTable, memosTable, quotesTable])
    database.delete(table).run();
  insertRows(database, listsTable, data.lists);
  insertRows(database, listItemsTable, data.items);
  insertRows(database, itemHistoryTable, data.itemHistory);
  insertRows(database, peopleTable, data.persons);
  insertRows(database, giftIdeasTable, data.gifts);
  insertRows(database, memosTable, data.memos);
  insertRows(database, quotesTable, data.quotes);
  writePreferences(database, data.preferences);
}

export function countLocalData(database: Database): DataCounts {
  function countRows(table: SQLiteTable): number {
    return database.select({ rowCount: count() }).from(table).get()?.rowCount ?? 0;
  }

  return {
    listCount: countRows(listsTable),
    itemCount: countRows(listItemsTable),
    personCount: countRows(peopleTable),
    noteCount: countRows(memosTable) + countRows(quotesTable),
    vaultEntryCount: countRows(vaultEntriesTable),
  };
}

/** Returns the current passphrase's salt in base64, without loading the recovery block. */
export function readVaultSalt({ database, cryptoProvider }: ServiceContext): string | null {
  const { salt, isStale } = vaultRecoveryBlocksTable;
  const row = database.select({ salt, isStale }).from(vaultRecoveryBlocksTable).get();
  return row && !row.isStale ? cryptoProvider.convertBytesToText(row.salt, 'base64') : null;
}
