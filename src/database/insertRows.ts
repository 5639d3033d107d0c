import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './Database';

// SQLite binds at most 32,766 parameters to one statement.
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of `rows`, including zero. The caller supplies the transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): void {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    database
      .insert(table)
      .values(rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT))
      .run();
  }
}
