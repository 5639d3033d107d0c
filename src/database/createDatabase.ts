import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { Database } from './Database';

/**
 * Drizzle prepares a statement for each query and never finalises it, and expo-sqlite does not free
 * one on garbage collection. Reusing statements keeps each query from leaking native memory, which
 * includes a copy of its parameters.
 */
export function createDatabase(connection: Pick<SQLiteDatabase, 'prepareSync'>): Database {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function getStatement(sqlText: string): SQLiteStatement {
    const statement = statementsBySql.get(sqlText) ?? connection.prepareSync(sqlText);
    statementsBySql.set(sqlText, statement);
    return statement;
  }

  // Drizzle's parameter type is the whole SQLiteDatabase class, but it calls only prepareSync.
  return drizzle({ prepareSync: getStatement } as SQLiteDatabase);
}
