import { count, eq, sql } from 'drizzle-orm';

import type { Database } from '@/database/Database';
import { vaultEntriesTable, vaultSecretsTable, vaultsTable } from '@/database/tables/vault';
import type { VaultEntry } from '@/schemas/vault';

import type { EncryptedValue, VaultCipher } from './vaultCipher';

type SecretName = typeof vaultSecretsTable.$inferSelect.name;

export function readVaultRow(database: Database): typeof vaultsTable.$inferSelect | undefined {
  return database.select().from(vaultsTable).get();
}

export function countEntryRows(database: Database): number {
  return database.select({ rowCount: count() }).from(vaultEntriesTable).get()?.rowCount ?? 0;
}

export function writeEntryRows(
  database: Database,
  dataCipher: VaultCipher,
  entries: VaultEntry[],
): void {
  const statement = database
    .insert(vaultEntriesTable)
    .values({
      id: sql.placeholder('id'),
      iv: sql.placeholder('iv'),
      cipher: sql.placeholder('cipher'),
    })
    .onConflictDoUpdate({
      target: vaultEntriesTable.id,
      set: { iv: sql`excluded.iv`, cipher: sql`excluded.cipher` },
    })
    .prepare();
  for (const entry of entries)
    statement.run({ id: entry.id, ...dataCipher.encryptJson(entry, entry.id) });
}

export function deleteEntryRows(database: Database, entryIds: string[]): void {
  const statement = database
    .delete(vaultEntriesTable)
    .where(eq(vaultEntriesTable.id, sql.placeholder('id')))
    .prepare();
  for (const id of entryIds) statement.run({ id });
}

export function readSecret(database: Database, name: SecretName): EncryptedValue | undefined {
  return database.select().from(vaultSecretsTable).where(eq(vaultSecretsTable.name, name)).get();
}

export function writeSecret(database: Database, name: SecretName, value: EncryptedValue): void {
  database
    .insert(vaultSecretsTable)
    .values({ name, ...value })
    .onConflictDoUpdate({ target: vaultSecretsTable.name, set: value })
    .run();
}
