import { configureConnection } from '@/database/configureConnection';
import type { Database } from '@/database/Database';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { SqlJsStatic, SqlValue, Statement } from 'sql.js';
import { createStore, type StoreApi } from 'zustand/vanilla';

const WRITE_STATEMENT_PATTERN =
  /^\s*(insert|update|delete|create(?! table if not exists)|alter|drop)/i;

export interface SqlJsDatabase {
  store: StoreApi<{ isDiskFull: boolean; isOpenFailing: boolean }>;
  openDatabase: () => Database;
  exportBytes: () => Uint8Array;
  /** `listener` runs before each write statement, and can throw to make that statement fail. */
  subscribeToWrites: (listener: (sqlText: string) => void) => () => void;
}

/** Real SQLite in WebAssembly, behind the part of expo-sqlite's API that Drizzle calls. */
export function createSqlJsDatabase(sqlJs: SqlJsStatic, bytes?: Uint8Array): SqlJsDatabase {
  const connection = new sqlJs.Database(bytes);
  const store = createStore(() => ({ isDiskFull: false, isOpenFailing: false }));
  const writeListeners = new Set<(sqlText: string) => void>();

  let latestStatement: { sqlText: string; statement: Statement } | null = null;

  // Drizzle never finalises a statement, and sql.js does not free one on garbage collection.
  // Keeping only the latest compiles a statement once for a loop, as expo-sqlite does.
  function getStatement(sqlText: string): Statement {
    if (latestStatement?.sqlText !== sqlText) {
      const statement = connection.prepare(sqlText);
      latestStatement?.statement.free();
      latestStatement = { sqlText, statement };
    }
    return latestStatement.statement;
  }

  function executeStatement<Row>(
    sqlText: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): object {
    if (parameters.some((parameter) => parameter?.constructor.name === 'Buffer'))
      throw new TypeError('parameters contains a Buffer, which crashes expo-sqlite on iOS');
    if (WRITE_STATEMENT_PATTERN.test(sqlText)) {
      if (store.getState().isDiskFull) throw new Error('database or disk is full');
      for (const listener of writeListeners) listener(sqlText);
    }
    const statement = getStatement(sqlText);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return {
        changes: connection.getRowsModified(),
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.reset();
    }
  }

  const client = {
    prepareSync: (sqlText: string) => ({
      executeSync: (parameters: SqlValue[]) =>
        executeStatement(sqlText, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeStatement(sqlText, parameters, (statement) => statement.get()),
    }),
  };
  // Drizzle's parameter type is the whole SQLiteDatabase class, but it calls only prepareSync.
  const database = drizzle(client as unknown as SQLiteDatabase);

  return {
    store,
    openDatabase() {
      if (store.getState().isOpenFailing) throw new Error('unable to open database file');
      return database;
    },
    exportBytes() {
      const exportedBytes = connection.export();
      // export() reopens the connection, which frees its statements and resets its pragmas.
      latestStatement = null;
      configureConnection(database);
      return exportedBytes;
    },
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
