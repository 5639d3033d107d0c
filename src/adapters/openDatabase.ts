import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '@/database/Database';

let database: Database | undefined;

/**
 * Drizzle prepares a statement for each query and never finalises it, and expo-sqlite does not free
 * one on garbage collection. Without reuse, each query would leak its statement and parameters.
 */
function createDatabase(connection: SQLiteDatabase): Database {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function getStatement(sqlText: string): SQLiteStatement {
    const statement = statementsBySql.get(sqlText) ?? connection.prepareSync(sqlText);
    statementsBySql.set(sqlText, statement);
    return statement;
  }

  // Drizzle's parameter type is the whole SQLiteDatabase class, but it calls only prepareSync.
  return drizzle({ prepareSync: getStatement } as SQLiteDatabase);
}

export function openDatabase(): Database {
  // Without useNewConnection, Android returns a closed handle after the JS runtime is recreated.
  database ??= createDatabase(openDatabaseSync('tuckbox.db', { useNewConnection: true }));
  return database;
}
