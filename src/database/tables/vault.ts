import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { KeySlotName } from '@/interfaces/KeyStore';

// Drizzle's blob() converts through the global Buffer, which Hermes lacks.
const createBytesColumn = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** One row once the vault exists. Its id identifies the vault in backups. */
export const vaultsTable = sqliteTable('vaults', {
  id: text('id').primaryKey(),
  /** Changes with the data key. Ciphertext saved under another value is unreadable. */
  dataKeyId: text('data_key_id').notNull(),
});

/** The data key, wrapped by the keystore key stored under `alias`. */
export const vaultKeySlotsTable = sqliteTable('vault_key_slots', {
  name: text('name').$type<KeySlotName>().primaryKey(),
  alias: text('alias').notNull(),
  iv: createBytesColumn('iv').notNull(),
  cipher: createBytesColumn('cipher').notNull(),
});

/** Each entry's JSON, encrypted under the data key with `id` as associated data. */
export const vaultEntriesTable = sqliteTable('vault_entries', {
  id: text('id').primaryKey(),
  iv: createBytesColumn('iv').notNull(),
  cipher: createBytesColumn('cipher').notNull(),
});

/** Single values, encrypted under the data key with `name` as associated data. */
export const vaultSecretsTable = sqliteTable('vault_secrets', {
  name: text('name', { enum: ['draft', 'backupKey'] }).primaryKey(),
  iv: createBytesColumn('iv').notNull(),
  cipher: createBytesColumn('cipher').notNull(),
});

/** One row once a recovery passphrase is set: all entries, encrypted under the backup key. */
export const vaultRecoveryBlocksTable = sqliteTable('vault_recovery_blocks', {
  /** True when the backup key is damaged, so the block no longer follows the entries. */
  isStale: integer('is_stale', { mode: 'boolean' }).notNull(),
  salt: createBytesColumn('salt').notNull(),
  iterationCount: integer('iteration_count').notNull(),
  iv: createBytesColumn('iv').notNull(),
  cipher: createBytesColumn('cipher').notNull(),
});
