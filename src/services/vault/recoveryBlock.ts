import type { Database } from '@/database/Database';
import { vaultRecoveryBlocksTable } from '@/database/tables/vault';
import type { CryptoProvider } from '@/interfaces/CryptoProvider';
import { type VaultEntry, vaultEntrySchema } from '@/schemas/vault';
import { normalizePassphrase } from '@/utils/vault/normalizePassphrase';

import { createVaultCipher, type EncryptedValue, type VaultCipher } from './vaultCipher';
import { writeSecret } from './vaultQueries';

interface DerivationParameters {
  salt: Uint8Array;
  iterationCount: number;
}

/** The JSON array of all entries, encrypted under the key derived from the passphrase. */
export interface RecoveryBlock extends EncryptedValue, DerivationParameters {}

export interface BackupKey extends DerivationParameters {
  backupCipher: VaultCipher;
}

export interface DecryptedRecoveryBlock {
  entries: VaultEntry[];
  backupKey: BackupKey;
}

/** `invalidContent` means that the passphrase is correct and the plaintext is not an entry array. */
export type RecoveryBlockResult =
  | ({ status: 'success' } & DecryptedRecoveryBlock)
  | { status: 'wrongPassphrase' }
  | { status: 'invalidContent' };

export async function deriveBackupKey(
  cryptoProvider: CryptoProvider,
  passphrase: string,
  { salt, iterationCount }: DerivationParameters,
): Promise<BackupKey> {
  const key = await cryptoProvider.deriveKey(normalizePassphrase(passphrase), salt, iterationCount);
  return { salt, iterationCount, backupCipher: createVaultCipher(cryptoProvider, key) };
}

export async function decryptRecoveryBlock(
  cryptoProvider: CryptoProvider,
  block: RecoveryBlock,
  passphrase: string,
): Promise<RecoveryBlockResult> {
  const backupKey = await deriveBackupKey(cryptoProvider, passphrase, block);
  try {
    const content = backupKey.backupCipher.decryptJson<unknown>(block);
    if (content === null) return { status: 'wrongPassphrase' };
    return { status: 'success', entries: vaultEntrySchema.array().parse(content), backupKey };
  } catch {
    return { status: 'invalidContent' };
  }
}

export function readRecoveryBlockRow(
  database: Database,
): typeof vaultRecoveryBlocksTable.$inferSelect | undefined {
  return database.select().from(vaultRecoveryBlocksTable).get();
}

export function hasCurrentRecoveryBlock(database: Database): boolean {
  const { isStale } = vaultRecoveryBlocksTable;
  return database.select({ isStale }).from(vaultRecoveryBlocksTable).get()?.isStale === false;
}

/** Stores `backupKey` under the data key, and `entries` under it. The caller supplies the transaction. */
export function writeRecoveryBlock(
  database: Database,
  dataCipher: VaultCipher,
  { entries, backupKey }: DecryptedRecoveryBlock,
): void {
  const { salt, iterationCount, backupCipher } = backupKey;
  writeSecret(database, 'backupKey', dataCipher.encryptBytes(backupCipher.key, 'backupKey'));
  database.delete(vaultRecoveryBlocksTable).run();
  database
    .insert(vaultRecoveryBlocksTable)
    .values({ isStale: false, salt, iterationCount, ...backupCipher.encryptJson(entries) })
    .run();
}
