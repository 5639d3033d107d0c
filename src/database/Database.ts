import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

/**
 * The app's only connection. It is synchronous, so every statement that runs inside a
 * `transaction` callback belongs to that transaction. Transactions do not nest.
 */
export type Database = ExpoSQLiteDatabase;
