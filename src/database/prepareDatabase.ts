import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import { configureConnection } from './configureConnection';
import type { Database } from './Database';
import migrations from './migrations/migrations';

/** Applies all pending migrations in one transaction, so a failure leaves the data unchanged. */
export async function prepareDatabase(database: Database): Promise<void> {
  configureConnection(database);
  await migrate(database, migrations);
}
