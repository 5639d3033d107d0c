import { getTableColumns, type Placeholder, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './Database';

function createPlaceholders(table: SQLiteTable): Record<string, Placeholder> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]),
  );
}

/**
 * Inserts `rows` through one prepared statement, which is several times faster than Drizzle's
 * multi-row SQL builder. The caller supplies the transaction.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const statement = database.insert<SQLiteTable>(table).values(createPlaceholders(table)).prepare();
  for (const row of rows) statement.run(row);
}
