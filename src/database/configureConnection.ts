import { sql } from 'drizzle-orm';

import type { Database } from './Database';

export function configureConnection(database: Database): void {
  // all() steps each statement to completion. run() would leave a pragma that returns a row
  // active, and an active statement can block COMMIT.
  database.all(sql`PRAGMA foreign_keys = ON`);
  database.all(sql`PRAGMA journal_mode = WAL`);
  database.all(sql`PRAGMA secure_delete = ON`);
}
