import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database } from '@/database/Database';

let database: Database | undefined;

export function openDatabase(): Database {
  // Without useNewConnection, Android returns a closed handle after the JS runtime is recreated.
  database ??= drizzle(openDatabaseSync('tuckbox.db', { useNewConnection: true }));
  return database;
}
