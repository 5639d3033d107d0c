import { openDatabaseSync } from 'expo-sqlite';

import { createDatabase } from '@/database/createDatabase';
import type { Database } from '@/database/Database';

let database: Database | undefined;

export function openDatabase(): Database {
  // Without useNewConnection, Android returns a closed handle after the JS runtime is recreated.
  database ??= createDatabase(openDatabaseSync('tuckbox.db', { useNewConnection: true }));
  return database;
}
