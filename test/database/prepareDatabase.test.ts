import { sql } from 'drizzle-orm';

import { prepareDatabase } from '@/database/prepareDatabase';
import { createTestDevice } from '@test/support/createTestDevice';

test.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
  ['secure_delete', 1],
])('sets the pragma %s to %s', async (pragmaName, expectedValue) => {
  const { database } = await createTestDevice();

  await prepareDatabase(database);

  expect(database.values(sql.raw(`PRAGMA ${pragmaName}`))).toEqual([[expectedValue]]);
});

test('a migration that fails at its last statement leaves no new table', async () => {
  const { database } = await createTestDevice();
  database.run(sql`CREATE TABLE vaults (id text)`);

  await expect(prepareDatabase(database)).rejects.toThrow('vaults');

  expect(
    database.values(
      sql`SELECT DISTINCT tbl_name FROM sqlite_master WHERE tbl_name != '__drizzle_migrations'`,
    ),
  ).toEqual([['vaults']]);
});
