import { insertRows } from '@/database/insertRows';
import {
  vaultEntriesTable,
  vaultRecoveryBlocksTable,
  vaultSecretsTable,
} from '@/database/tables/vault';
import type { VaultSnapshot } from '@/schemas/backupState';
import type { ServiceContext } from '@/services/ServiceContext';

import { createCiphertextCodec } from './createCiphertextCodec';

/** Copies the ciphertext of the entries, the backup key, the drafts and the recovery block. */
export function readVaultSnapshot({ database, cryptoProvider }: ServiceContext): VaultSnapshot {
  const { encodeValue, encodeBlock } = createCiphertextCodec(cryptoProvider);
  const entries = database.select().from(vaultEntriesTable).all();
  const secrets = database.select().from(vaultSecretsTable).all();
  const blocks = database.select().from(vaultRecoveryBlocksTable).all();
  return {
    entries: entries.map((row) => ({ ...row, ...encodeValue(row) })),
    secrets: secrets.map((row) => ({ ...row, ...encodeValue(row) })),
    blocks: blocks.map((row) => ({ ...row, ...encodeBlock(row) })),
  };
}

/** The caller supplies the transaction, and checks that the data key is unchanged. */
export function writeVaultSnapshot(
  { database, cryptoProvider }: ServiceContext,
  snapshot: VaultSnapshot,
): void {
  const { decodeValue, decodeBlock } = createCiphertextCodec(cryptoProvider);
  const entries = snapshot.entries.map((row) => ({ ...row, ...decodeValue(row) }));
  const secrets = snapshot.secrets.map((row) => ({ ...row, ...decodeValue(row) }));
  const blocks = snapshot.blocks.map((row) => ({ ...row, ...decodeBlock(row) }));
  for (const table of [vaultEntriesTable, vaultSecretsTable, vaultRecoveryBlocksTable])
    database.delete(table).run();
  insertRows(database, vaultEntriesTable, entries);
  insertRows(database, vaultSecretsTable, secrets);
  insertRows(database, vaultRecoveryBlocksTable, blocks);
}
