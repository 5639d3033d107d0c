import { vaultEntriesTable, vaultRecoveryBlocksTable } from '@/database/tables/vault';
import type { KeySlotName } from '@/interfaces/KeyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { createDataKey } from './createDataKey';
import type { DataKeyResult } from './keySlots';
import { readDataKey } from './readDataKey';
import {
  type DecryptedRecoveryBlock,
  decryptRecoveryBlock,
  readRecoveryBlockRow,
  writeRecoveryBlock,
} from './recoveryBlock';
import { createVaultCipher } from './vaultCipher';
import { readVaultRow, writeEntryRows } from './vaultQueries';

export interface UnlockAttempt {
  hasBiometrics: boolean;
  /** True once the vault was locked after the attempt began. */
  isAborted: () => boolean;
}

/** A backup whose entries and passphrase a new vault starts with. */
export interface InitialContent {
  backup: DecryptedRecoveryBlock;
  /** Runs in the transaction that stores the new key, while the vault is still empty. */
  writeOtherData: () => void;
}

export type DataKeySourceResult = DataKeyResult | { status: 'wrongPassphrase' };

function writeBlockContent(
  { database, cryptoProvider }: ServiceContext,
  dataKey: Uint8Array,
  content: DecryptedRecoveryBlock,
): void {
  const dataCipher = createVaultCipher(cryptoProvider, dataKey);
  writeEntryRows(database, dataCipher, content.entries);
  writeRecoveryBlock(database, dataCipher, content);
}

/** Only a database without a vault gets a new key: an invalidated keystore looks like an empty one. */
export function getKeyFromKeyStore(
  context: ServiceContext,
  attempt: UnlockAttempt,
  preferredSlot: KeySlotName,
): Promise<DataKeyResult> {
  if (!readVaultRow(context.database)) return createKeyForNewVault(context, attempt);
  const otherSlot = preferredSlot === 'biometric' ? 'screenLock' : 'biometric';
  return readDataKey(
    context,
    attempt.hasBiometrics ? [preferredSlot, otherSlot] : ['screenLock'],
    attempt.isAborted,
  );
}

export function createKeyForNewVault(
  context: ServiceContext,
  attempt: UnlockAttempt,
  initialContent?: InitialContent,
): Promise<DataKeyResult> {
  const { database, cryptoProvider } = context;
  return createDataKey(context, {
    ...attempt,
    vaultId: cryptoProvider.createUuid(),
    writeContent(dataKey) {
      database.delete(vaultEntriesTable).run();
      database.delete(vaultRecoveryBlocksTable).run();
      if (!initialContent) return;
      initialContent.writeOtherData();
      writeBlockContent(context, dataKey, initialContent.backup);
    },
  });
}

export async function createKeyFromRecoveryBlock(
  context: ServiceContext,
  attempt: UnlockAttempt,
  passphrase: string,
): Promise<DataKeySourceResult> {
  const { database, cryptoProvider } = context;
  const vaultRow = readVaultRow(database);
  const block = readRecoveryBlockRow(database);
  if (!vaultRow || !block) return { status: 'failed' };
  const result = await decryptRecoveryBlock(cryptoProvider, block, passphrase);
  if (result.status === 'wrongPassphrase') return result;
  if (result.status === 'invalidContent') return { status: 'failed' };
  return createDataKey(context, {
    ...attempt,
    vaultId: vaultRow.id,
    writeContent: (dataKey) => writeBlockContent(context, dataKey, result),
  }).finally(() => result.backupKey.backupCipher.key.fill(0));
}
