import { sql } from 'drizzle-orm';

import { createTestDevice } from '@test/support/createTestDevice';

/** SQLITE_FULL ends the transaction inside SQLite, so Drizzle's own ROLLBACK then fails too. */
async function createDatabaseAfterOverflow() {
  const { database } = await createTestDevice();
  database.run(sql`CREATE TABLE samples (value)`);
  database.all(sql`PRAGMA max_page_count = 10`);
  expect(() =>
    database.transaction(() => {
      database.run(sql`INSERT INTO samples VALUES ('before')`);
      database.run(sql`INSERT INTO samples VALUES (zeroblob(1000000))`);
    }),
  ).toThrow();
  return database;
}

test('a transaction that fills the database leaves none of its rows', async () => {
  const database = await createDatabaseAfterOverflow();

  expect(database.values(sql`SELECT value FROM samples`)).toEqual([]);
});

test('a transaction commits after an earlier one filled the database', async () => {
  const database = await createDatabaseAfterOverflow();

  database.transaction(() => database.run(sql`INSERT INTO samples VALUES ('after')`));

  expect(database.values(sql`SELECT value FROM samples`)).toEqual([['after']]);
});
